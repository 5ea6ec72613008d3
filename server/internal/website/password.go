package website

import (
	"time"

	"tallyvan/internal/account"
)

// minResetResponseTime hides the extra work that a known email causes.
const minResetResponseTime = 250 * time.Millisecond

func (s *server) showForgotPassword(r *request) error {
	data := struct{ IsMailConfigured, IsSent bool }{s.Config.SMTP.IsConfigured(), r.URL.Query().Has("sent")}
	return r.render("forgot-password.html", "Forgot password", data)
}

func (s *server) sendResetLink(r *request) error {
	if !s.Config.SMTP.IsConfigured() {
		return s.showForgotPassword(r)
	}
	responseTime := time.After(minResetResponseTime)
	err := account.SendResetLink(r.Context(), s.DB, s.Config.PublicURL, r.form.Get("email"))
	<-responseTime
	return r.redirectUnless(err, "/forgot-password?sent")
}

func (s *server) showResetPassword(r *request) error {
	member, err := account.GetResetMember(r.Context(), s.DB, r.PathValue("token"))
	if err != nil {
		return err
	}
	return r.render("reset-password.html", "Choose a new password", member.Email)
}

func (s *server) resetPassword(r *request) error {
	err := account.ResetPassword(r.Context(), s.DB, r.PathValue("token"), r.form.Get("password"))
	return r.redirectUnless(err, "/sign-in?notice=password-reset")
}
