// Package website serves the pages on which a business manages its accounts, settings, imports and exports.
package website

import (
	"embed"
	"log/slog"
	"net/http"

	"tallyvan/internal/apperror"
	"tallyvan/internal/auth"
	"tallyvan/internal/config"
	"tallyvan/internal/database"
	"tallyvan/internal/filestore"
	"tallyvan/internal/webpage"
)

//go:embed templates/*.html
var templateFiles embed.FS

var templates = webpage.MustParse(templateFiles, "templates/*.html", templateFunctions)

// Dependencies holds what the pages need.
type Dependencies struct {
	Config config.Config
	Logger *slog.Logger
	DB     *database.DB
	Auth   *auth.Service
	Files  *filestore.Store
}

type server struct {
	Dependencies
}

// NewHandler returns the handler of every path that the API does not serve.
func NewHandler(dependencies Dependencies) http.Handler {
	s := &server{dependencies}
	mux := http.NewServeMux()
	mux.HandleFunc(webpage.StaticPattern, webpage.ServeStatic)
	for pattern, handle := range s.listPublicRoutes() {
		mux.Handle(pattern, s.adapt(handle))
	}
	for pattern, handle := range s.listManagerRoutes() {
		mux.Handle(pattern, s.adapt(s.requireSession(requireManager(handle))))
	}
	mux.Handle("GET /{$}", s.adapt(s.requireSession(s.showHome)))
	mux.Handle("/", s.adapt(func(*request) error { return apperror.NewNotFound("page") }))
	return webpage.Secure(mux)
}

func (s *server) listPublicRoutes() map[string]handler {
	return map[string]handler{
		"GET /sign-in":                 s.showSignIn,
		"POST /sign-in":                submitForm(s.signIn, s.showSignIn),
		"POST /sign-out":               s.signOut,
		"GET /app/sign-in":             s.showAppSignIn,
		"POST /app/sign-in":            submitForm(s.signInToApp, s.showAppSignIn),
		"GET /forgot-password":         s.showForgotPassword,
		"POST /forgot-password":        submitForm(s.sendResetLink, s.showForgotPassword),
		"GET /reset-password/{token}":  s.showResetPassword,
		"POST /reset-password/{token}": submitForm(s.resetPassword, s.showResetPassword),
		"GET /invitations/{token}":     s.showInvitation,
		"POST /invitations/{token}":    submitForm(s.acceptInvitation, s.showInvitation),
		"GET /setup/{token}":           s.showSetup,
		"POST /setup/{token}":          submitForm(s.completeSetup, s.showSetup),
	}
}

func (s *server) listManagerRoutes() map[string]handler {
	return map[string]handler{
		"GET /team":                          s.showTeam,
		"POST /team/invitations":             submitForm(s.inviteMember, s.showTeam),
		"POST /team/invitations/{id}/cancel": submitForm(s.cancelInvitation, s.showTeam),
		"GET /team/members/{id}":             s.showMember,
		"POST /team/members/{id}":            submitForm(s.updateMember, s.showMember),
		"GET /team/members/{id}/deactivate":  s.showDeactivation,
		"POST /team/members/{id}/deactivate": submitForm(s.deactivateMember, s.showDeactivation),
		"POST /team/members/{id}/reactivate": submitForm(s.reactivateMember, s.showMember),
		"POST /team/members/{id}/reset-link": submitForm(s.createResetLink, s.showMember),
		"POST /team/members/{id}/sign-out":   submitForm(s.signOutMember, s.showMember),

		"GET /business":              s.showBusiness,
		"POST /business":             submitForm(s.updateBusiness, s.showBusiness),
		"GET /business/logo":         s.serveLogo,
		"POST /business/logo":        showRefusal(s.uploadLogo, s.showBusiness),
		"POST /business/logo/remove": s.removeLogo,

		"GET /imports":               s.showImports,
		"POST /imports":              showRefusal(s.uploadImport, s.showImports),
		"GET /imports/{id}":          s.showImport,
		"POST /imports/{id}":         submitForm(s.submitPreview, s.showImport),
		"POST /imports/{id}/discard": s.discardImport,
		"POST /imports/{id}/stop":    s.stopImport,
		"POST /imports/{id}/undo":    submitForm(s.undoImport, s.showImport),
		"GET /imports/{id}/progress": s.serveImportProgress,
		"GET /imports/{id}/report":   s.serveImportReport,

		"GET /exports":          s.showExports,
		"GET /exports/download": submitForm(s.serveTable, s.showExports),
		"GET /exports/archive":  s.serveArchive,
	}
}
