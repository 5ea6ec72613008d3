package worker_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/worker"
)

func TestPurgeRemovesBookkeepingOnlyAfterItsLifetime(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{DB: dbtest.CreateIsolatedDB(t)})
	server.Owner.ExpectApplied(server.BuildDelete("clients", server.Organisation.CreateClient()))
	server.Anonymous.Post("/auth/login", apitest.Object{"email": server.Owner.Email, "password": dbtest.Password}).Expect(http.StatusOK)
	server.Anonymous.Post("/auth/login", apitest.Object{"email": server.Admin.Email, "password": uuid.New()}).Expect(http.StatusUnauthorized)
	createdAt := time.Now()

	for _, step := range []struct {
		dayCount       int
		expectedTables []string
	}{
		{0, []string{"applied_changes", "device_sessions", "sign_in_attempts", "sync_tombstones"}},
		{179, []string{"applied_changes", "device_sessions", "sync_tombstones"}},
		{181, []string{"device_sessions"}},
		{460, []string{}},
	} {
		server.Clock.Set(createdAt.AddDate(0, 0, step.dayCount))

		require.NoError(t, worker.PurgeExpiredRows(t.Context(), server.DB))

		require.ElementsMatch(t, step.expectedTables, dbtest.QueryValue[[]string](server.Organisation, `SELECT ARRAY(
			SELECT 'applied_changes' FROM applied_changes UNION SELECT 'device_sessions' FROM device_sessions
			UNION SELECT 'sign_in_attempts' FROM sign_in_attempts UNION SELECT 'sync_tombstones' FROM sync_tombstones)`), "day %d", step.dayCount)
	}
}

func TestPurgeKeepsTheValidRefreshTokensOfAnIdleSession(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{DB: dbtest.CreateIsolatedDB(t)})
	tokens, err := server.App.Auth.IssueTokens(t.Context(), server.Owner.Principal)
	require.NoError(t, err)
	for range 3 {
		tokens, err = server.App.Auth.Refresh(t.Context(), tokens.RefreshToken)
		require.NoError(t, err)
	}
	server.Clock.Advance(60 * 24 * time.Hour)

	require.NoError(t, worker.PurgeExpiredRows(t.Context(), server.DB))

	require.Equal(t, 2, dbtest.QueryValue[int](server.Organisation, "SELECT count(*) FROM refresh_tokens"))
	_, err = server.App.Auth.Refresh(t.Context(), tokens.RefreshToken)
	require.NoError(t, err)
}
