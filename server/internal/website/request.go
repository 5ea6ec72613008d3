package website

import (
	"errors"
	"net/http"
	"net/url"
	"strings"

	"github.com/google/uuid"

	"tallyvan/internal/account"
	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/webpage"
)

// notices maps the notice query parameter to its text, so that a link cannot put other text on a page.
var notices = map[string]string{
	"saved":               "Changes saved.",
	"password-reset":      "Your password is changed. Sign in with it here or in the app.",
	"business-created":    "Your business is ready.",
	"joined":              "Welcome to the team. Your account is ready.",
	"invited":             "Invitation sent. The link works for 7 days.",
	"invitation-canceled": "Invitation cancelled.",
	"signed-out":          "Their devices are signed out.",
	"reactivated":         "They can sign in again.",
}

// request is one HTTP exchange.
type request struct {
	*http.Request
	writer http.ResponseWriter
	// session is nil on a public page.
	session    *session
	form       webpage.Form
	statusCode int
}

type handler func(*request) error

// page is the data of every template.
type page struct {
	Title   string
	TabPath string
	Notice  string
	Session *session
	Form    webpage.Form
	Data    any
}

func (s *server) adapt(handle handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, httpRequest *http.Request) {
		r := &request{Request: httpRequest, writer: w, form: webpage.Form{Values: url.Values{}}, statusCode: http.StatusOK}
		if err := handle(r); err != nil {
			s.renderError(r, err)
		}
	})
}

func (s *server) renderError(r *request, err error) {
	appError, isRefusal := apperror.As(err)
	if !isRefusal {
		s.logFailure(r, err)
		appError = apperror.ErrInternal
	}
	errorPage := webpage.ErrorPage{Title: "That didn't work", Message: appError.Message, LinkURL: "/", LinkText: "Go to the home page"}
	switch {
	case appError.HTTPStatus() == http.StatusUnauthorized, appError.Code == apperror.CodeInactive:
		http.Redirect(r.writer, r.Request, "/sign-in", http.StatusSeeOther)
		return
	case errors.Is(err, account.ErrInvalidLink):
		errorPage.Title = "This link no longer works"
		errorPage.Message += " " + getNewLinkAdvice(r.URL.Path)
	case appError.Code == apperror.CodeNotFound:
		errorPage.Title = "Not found"
	}
	webpage.RenderError(r.writer, appError.HTTPStatus(), errorPage)
}

func getNewLinkAdvice(path string) string {
	switch {
	case strings.HasPrefix(path, "/setup/"):
		return "If no business exists yet, restart the server and use the link in its log."
	case strings.HasPrefix(path, "/invitations/"):
		return "If you haven't joined yet, ask for a new invitation."
	default:
		return "Use Forgot password on the sign-in page to get a new one."
	}
}

func (s *server) logFailure(r *request, err error) {
	if r.Context().Err() == nil {
		s.Logger.ErrorContext(r.Context(), "page request failed", "route", r.Pattern, "error", err)
	}
}

func (r *request) render(templateName, title string, data any) error {
	section, _, _ := strings.Cut(strings.TrimPrefix(r.URL.Path, "/"), "/")
	view := page{Title: title, TabPath: "/" + section, Session: r.session, Form: r.form, Data: data}
	if r.Method == http.MethodGet {
		view.Notice = notices[r.URL.Query().Get("notice")]
	}
	templates.Render(r.writer, r.statusCode, templateName, view)
	return nil
}

// redirectUnless returns err when it is not nil, and otherwise redirects to path.
func (r *request) redirectUnless(err error, path string) error {
	if err == nil {
		http.Redirect(r.writer, r.Request, path, http.StatusSeeOther)
	}
	return err
}

// getID returns the id in the path. A malformed one gives uuid.Nil, which no record has.
func (r *request) getID() uuid.UUID {
	id, err := uuid.Parse(r.PathValue("id"))
	if err != nil {
		return uuid.Nil
	}
	return id
}

func (s *server) read(r *request, action func(*database.Tx) error) error {
	return s.DB.Read(r.Context(), r.session.GetPrincipal(), action)
}

func (s *server) write(r *request, action func(*database.Tx) error) error {
	return s.DB.Write(r.Context(), r.session.GetPrincipal(), action)
}
