package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/auth"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/organisation"
)

// startSession returns the technician's refresh token.
func startSession(server *apitest.Server) string {
	return logIn(server, server.Technician.Email, dbtest.Password).Expect(http.StatusOK).GetString("refreshToken")
}

func refresh(server *apitest.Server, refreshToken string) *apitest.Response {
	return server.Anonymous.Post("/auth/refresh", object{"refreshToken": refreshToken})
}

func rotateToken(server *apitest.Server, refreshToken string) string {
	return refresh(server, refreshToken).Expect(http.StatusOK).GetString("refreshToken")
}

func TestRefreshReplacesAnExpiredAccessToken(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	tokens := logIn(server, server.Owner.Email, dbtest.Password).Expect(http.StatusOK)
	server.Clock.Advance(16 * time.Minute)
	server.NewClientWithToken(tokens.GetString("accessToken")).Get("/sync").ExpectError(http.StatusUnauthorized, "unauthorized")

	tokens = refresh(server, tokens.GetString("refreshToken")).Expect(http.StatusOK)

	server.NewClientWithToken(tokens.GetString("accessToken")).Get("/sync").Expect(http.StatusOK)
}

func TestRefreshTokenStaysValidUntilASuccessorIsUsed(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	token := startSession(server)
	rotateToken(server, token) // The response is lost.

	successor := rotateToken(server, token)

	refresh(server, successor).Expect(http.StatusOK)
}

func TestReuseAfterASuccessorEndsOnlyThatSession(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	first, otherDevice := startSession(server), startSession(server)
	third := rotateToken(server, rotateToken(server, first))

	refresh(server, first).ExpectError(http.StatusUnauthorized, "unauthorized")

	refresh(server, third).ExpectError(http.StatusUnauthorized, "unauthorized")
	refresh(server, otherDevice).Expect(http.StatusOK)
}

func TestSiblingOfAUsedTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	parent := startSession(server)
	used, sibling := rotateToken(server, parent), rotateToken(server, parent)
	rotateToken(server, used)

	refresh(server, sibling).ExpectError(http.StatusUnauthorized, "unauthorized")
}

func TestSessionExpiresOnlyWhenIdle(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	idle, active := startSession(server), startSession(server)
	server.Clock.Advance(auth.SessionIdleLifetime - time.Hour)
	active = rotateToken(server, active)

	server.Clock.Advance(2 * time.Hour)

	refresh(server, idle).ExpectError(http.StatusUnauthorized, "unauthorized")
	refresh(server, active).Expect(http.StatusOK)
}

func TestLogoutEndsTheSessionAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	token := startSession(server)

	for range 2 {
		server.Anonymous.Post("/auth/logout", object{"refreshToken": token}).Expect(http.StatusNoContent)
	}

	refresh(server, token).ExpectError(http.StatusUnauthorized, "unauthorized")
}

func TestInactiveMemberIsRefusedAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	token := startSession(server)

	setActive(server, server.Technician, false)

	server.Technician.Get("/sync").ExpectError(http.StatusForbidden, "inactive")
	server.Technician.Get("/organisation").ExpectError(http.StatusForbidden, "inactive")
	server.Technician.Post("/changes", object{"sentAt": time.Now(), "changes": []object{}}).ExpectError(http.StatusForbidden, "inactive")
	refresh(server, token).ExpectError(http.StatusForbidden, "inactive")
}

func TestRevocationRefusesOldTokensAndAllowsANewSignIn(t *testing.T) {
	t.Parallel()
	for name, revoke := range map[string]func(*testing.T, *apitest.Server){
		"reactivation": func(_ *testing.T, server *apitest.Server) {
			setActive(server, server.Technician, false)
			setActive(server, server.Technician, true)
		},
		"new password": func(t *testing.T, server *apitest.Server) { setPassword(t, server, server.Technician, dbtest.Password) },
		"devices signed out": func(t *testing.T, server *apitest.Server) {
			require.NoError(t, server.DB.Write(t.Context(), server.Owner.Principal, func(tx *database.Tx) error {
				return organisation.SignOutDevices(t.Context(), tx, server.Technician.MemberID)
			}))
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.Start(t)
			token := startSession(server)

			revoke(t, server)

			server.Technician.Get("/sync").ExpectError(http.StatusUnauthorized, "session_revoked")
			refresh(server, token).ExpectError(http.StatusUnauthorized, "session_revoked")
			refresh(server, startSession(server)).Expect(http.StatusOK)
		})
	}
}

func TestAccessTokenNeedsTheRightMethodSecretAndClaims(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	secret := []byte(server.Config.JWTSecret)
	getStatus := func(method jwt.SigningMethod, key any, omittedClaim string) int {
		claims := jwt.MapClaims{
			"iss": "tallyvan", "aud": "tallyvan-api", "exp": time.Now().Add(time.Hour).Unix(),
			"sub": server.Owner.MemberID, "org": server.Organisation.ID, "ver": 1,
		}
		delete(claims, omittedClaim)
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return server.NewClientWithToken(token).Get("/organisation").Status
	}

	require.Equal(t, http.StatusOK, getStatus(jwt.SigningMethodHS256, secret, ""))
	require.Equal(t, http.StatusUnauthorized, getStatus(jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, ""))
	require.Equal(t, http.StatusUnauthorized, getStatus(jwt.SigningMethodHS256, []byte("another secret"), ""))
	for _, claim := range []string{"iss", "aud", "exp", "sub", "org", "ver"} {
		require.Equal(t, http.StatusUnauthorized, getStatus(jwt.SigningMethodHS256, secret, claim), "without %s", claim)
	}
}
