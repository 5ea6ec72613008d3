package website

import (
	"encoding/json"
	"fmt"

	"tallyvan/internal/middleware"
	"tallyvan/internal/webpage"
)

func (s *server) showSignIn(r *request) error {
	return r.render("sign-in.html", "Sign in", nil)
}

func (s *server) signIn(r *request) error {
	ctx := r.Context()
	principal, err := s.Auth.VerifyCredentials(ctx, r.form.Get("email"), r.form.Get("password"), middleware.GetClientAddress(ctx))
	if err != nil {
		return err
	}
	return s.startSession(r, principal, "/")
}

func (s *server) showAppSignIn(r *request) error {
	return renderAppSignIn(r, "")
}

// signInToApp sets no cookie: the page hands the API's tokens to the app.
func (s *server) signInToApp(r *request) error {
	ctx := r.Context()
	tokens, err := s.Auth.Login(ctx, r.form.Get("email"), r.form.Get("password"), middleware.GetClientAddress(ctx))
	if err != nil {
		return err
	}
	tokensJSON, err := json.Marshal(tokens) //nolint:gosec // The tokens are the response.
	if err != nil {
		return fmt.Errorf("encode tokens: %w", err)
	}
	return renderAppSignIn(r, string(tokensJSON))
}

func renderAppSignIn(r *request, tokensJSON string) error {
	webpage.AllowSameOriginFraming(r.writer)
	return r.render("app-sign-in.html", "Sign in", struct{ Appearance, TokensJSON string }{r.URL.Query().Get("appearance"), tokensJSON})
}
