package website_test

import (
	"encoding/json"
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/account"
	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
)

func TestWrongPasswordKeepsTheEmail(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	page := openBrowser(t, server).post("/sign-in", formValues{"email": server.Organisation.Owner.Email, "password": "wrong"})

	assert.Contains(t, page.text, "That email and password don't match.")
	assert.Contains(t, page.text, server.Organisation.Owner.Email)
}

func TestCookieIsSecureOverHTTPS(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{Environment: map[string]string{"PUBLIC_URL": "https://tallyvan.example"}})
	b := openBrowser(t, server)
	b.client.CheckRedirect = func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }

	page := b.post("/sign-in", formValues{"email": server.Organisation.Owner.Email, "password": dbtest.Password})

	assert.Regexp(t, `^__Host-session=\w+; Path=/; Max-Age=\d+; HttpOnly; Secure; SameSite=Lax$`, page.header.Get("Set-Cookie"))
}

func TestSignOutEndsTheStoredSession(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	signIn(t, server, server.Organisation.Owner).post("/sign-out", nil)

	assert.Zero(t, dbtest.QueryValue[int](server.Organisation, "SELECT count(*) FROM website_sessions"))
}

func TestSessionExpires(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	owner := signIn(t, server, server.Organisation.Owner)

	server.Clock.Advance(account.SessionLifetime)

	assert.Equal(t, "/sign-in", owner.get("/").path)
}

func TestHostedPageReturnsWorkingTokensAndNoCookie(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	page := openBrowser(t, server).post("/app/sign-in", formValues{"email": server.Organisation.Technician.Email, "password": dbtest.Password})

	var tokens apitest.Object
	require.NoError(t, json.Unmarshal([]byte(regexp.MustCompile(`data-tokens="(\{.*\})"`).FindStringSubmatch(page.text)[1]), &tokens))
	server.NewClientWithToken(tokens.GetString("accessToken")).Get("/organisation").Expect(http.StatusOK)
	assert.Empty(t, page.header.Get("Set-Cookie"))
}

func TestOnlyHostedPageAllowsSameOriginFraming(t *testing.T) {
	t.Parallel()
	b := openBrowser(t, apitest.Start(t))

	assert.Contains(t, b.get("/app/sign-in").header.Get("Content-Security-Policy"), "frame-ancestors 'self'")
	assert.Contains(t, b.get("/sign-in").header.Get("Content-Security-Policy"), "frame-ancestors 'none'")
}

func TestUnstorableTextIsRefused(t *testing.T) {
	t.Parallel()
	b := openBrowser(t, apitest.Start(t))

	for _, email := range []string{"a\x00@example.com", "a\xff@example.com"} {
		assert.Equal(t, http.StatusUnprocessableEntity, b.post("/sign-in", formValues{"email": email}).statusCode)
	}
}
