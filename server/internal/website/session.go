package website

import (
	"net/http"
	"strings"
	"time"

	"tallyvan/internal/account"
	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
)

// session adds what templates ask about the signed-in member.
type session struct {
	account.Session
	location *time.Location
}

func (s *session) IsManager() bool { return s.Member.Role != database.RoleTechnician }

func (s *session) IsOwner() bool { return s.Member.Role == database.RoleOwner }

// CanManage decides only which controls are shown. The services enforce the rule.
func (s *session) CanManage(role string) bool { return s.IsOwner() || role != database.RoleOwner }

func (s *session) FormatTime(value time.Time) string {
	return value.In(s.location).Format("Mon, Jan 2, 2006, 3:04 PM")
}

// buildCookie marks the cookie Secure unless the server is reached over plain HTTP, where browsers would drop it.
func (s *server) buildCookie(value string, maxAge int) *http.Cookie {
	cookie := &http.Cookie{ //nolint:gosec // Secure is cleared only for plain HTTP.
		Name: "__Host-session", Value: value, Path: "/", MaxAge: maxAge,
		Secure: true, HttpOnly: true, SameSite: http.SameSiteLaxMode,
	}
	if strings.HasPrefix(s.Config.PublicURL, "http:") {
		cookie.Name, cookie.Secure = "tallyvan_session", false
	}
	return cookie
}

func (s *server) getSessionToken(r *request) string {
	cookie, err := r.Cookie(s.buildCookie("", 0).Name)
	if err != nil {
		return ""
	}
	return cookie.Value
}

func (s *server) startSession(r *request, principal database.Principal, nextPath string) error {
	token, err := account.CreateSession(r.Context(), s.DB, principal)
	if err == nil {
		http.SetCookie(r.writer, s.buildCookie(token, int(account.SessionLifetime.Seconds())))
	}
	return r.redirectUnless(err, nextPath)
}

func (s *server) signOut(r *request) error {
	http.SetCookie(r.writer, s.buildCookie("", -1))
	return r.redirectUnless(account.DeleteSession(r.Context(), s.DB, s.getSessionToken(r)), "/sign-in")
}

func (s *server) requireSession(next handler) handler {
	return func(r *request) error {
		storedSession, err := account.GetSession(r.Context(), s.DB, s.getSessionToken(r))
		if err != nil {
			return err
		}
		location, err := time.LoadLocation(storedSession.Organisation.Timezone)
		if err != nil {
			return err
		}
		r.session = &session{Session: storedSession, location: location}
		return next(r)
	}
}

func requireManager(next handler) handler {
	return func(r *request) error {
		if !r.session.IsManager() {
			return apperror.NewForbidden("Only an owner or admin can open that page.")
		}
		return next(r)
	}
}
