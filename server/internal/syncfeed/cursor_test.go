package syncfeed_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/syncfeed"
)

func TestUnusableCursorRequiresAFullSync(t *testing.T) {
	t.Parallel()
	for name, invalidate := range map[string]func(*apitest.Server){
		"role change": func(server *apitest.Server) {
			server.Owner.Patch("/members/"+server.Admin.MemberID.String(), object{"role": "technician"}).Expect(http.StatusOK)
		},
		"expiry": func(server *apitest.Server) { server.Clock.Advance(syncfeed.CursorLifetime + time.Minute) },
		"restore without a new epoch": func(server *apitest.Server) {
			server.Organisation.Exec("UPDATE organisation_counters SET last_synced_at = last_synced_at - interval '1 day'")
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.Start(t)
			cursor := server.Admin.GetSyncCursor()

			invalidate(server)

			require.Equal(t, true, server.Admin.Sync(cursor)["requiresFullSync"])
		})
	}
}

func TestNewSyncEpochRequiresAFullSync(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{DB: dbtest.CreateIsolatedDB(t)})
	cursor := server.Owner.GetSyncCursor()

	server.Organisation.Exec("UPDATE sync_state SET sync_epoch = gen_random_uuid()")

	require.Equal(t, true, server.Owner.Sync(cursor)["requiresFullSync"])
}

func TestCursorOfAnotherMemberRequiresAFullSync(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	require.Equal(t, true, server.AddMember("technician").Sync(server.Technician.GetSyncCursor())["requiresFullSync"])
}

func TestRegularSyncsKeepTheCursorOfAnIdleOrganisationUsable(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	cursor := server.Owner.GetSyncCursor()
	server.Clock.Advance(syncfeed.CursorLifetime - time.Hour)
	cursor = server.Owner.Sync(cursor).GetString("cursor")

	server.Clock.Advance(syncfeed.CursorLifetime - time.Hour)

	require.Equal(t, false, server.Owner.Sync(cursor)["requiresFullSync"])
}
