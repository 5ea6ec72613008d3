package webpage

import "net/http"

const contentSecurityPolicy = "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; " +
	"connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors "

// Secure sets the security headers and rejects cross-origin requests that are not GET, HEAD or OPTIONS.
// The content security policy forbids inline scripts and styles.
func Secure(next http.Handler) http.Handler {
	protection := http.NewCrossOriginProtection()
	protection.SetDenyHandler(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		RenderError(w, http.StatusForbidden, ErrorPage{
			Title:   "Nothing was changed",
			Message: "That form was sent from another website. Open the page here and try again.",
		})
	}))
	protectedHandler := protection.Handler(next)

	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		header := w.Header()
		header.Set("Content-Security-Policy", contentSecurityPolicy+"'none'")
		header.Set("Cache-Control", "no-store")
		header.Set("Cross-Origin-Opener-Policy", "same-origin")
		// URLs hold link tokens. "no-referrer" would also blank the Origin header, which the cross-origin check reads.
		header.Set("Referrer-Policy", "same-origin")
		header.Set("X-Content-Type-Options", "nosniff")
		protectedHandler.ServeHTTP(w, r)
	})
}

// AllowSameOriginFraming relaxes the policy set by Secure for one response.
func AllowSameOriginFraming(w http.ResponseWriter) {
	w.Header().Set("Content-Security-Policy", contentSecurityPolicy+"'self'")
}
