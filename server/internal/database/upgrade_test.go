package database_test

import (
	"encoding/base64"
	"io/fs"
	"log/slog"
	"slices"
	"testing"
	"testing/fstest"

	"github.com/google/uuid"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/openapi"
	"tallyvan/internal/syncfeed"
	"tallyvan/migrations"
)

// createFirstReleaseDB returns a database with the schema of version 1.0.
func createFirstReleaseDB(t *testing.T) *database.DB { return createDBAt(t, "0115_backup.up.sql") }

func createDBAt(t *testing.T, lastFileName string) *database.DB {
	db := createEmptyDB(t)
	riverMigrator, err := rivermigrate.New(riverpgxv5.New(db.Pool()), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
	require.NoError(t, err)
	_, err = riverMigrator.Migrate(t.Context(), rivermigrate.DirectionUp, nil)
	require.NoError(t, err)
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	files := fstest.MapFS{}
	for _, fileName := range fileNames[:slices.Index(fileNames, lastFileName)+1] {
		content, err := migrations.Files.ReadFile(fileName)
		require.NoError(t, err)
		files[fileName] = &fstest.MapFile{Data: content}
	}
	require.NoError(t, db.ApplyMigrations(files))
	return db
}

// buildFirstReleaseCursor returns the cursor that version 1.0 gives an owner who has every record.
func buildFirstReleaseCursor(organisation *dbtest.Organisation) string {
	cursorJSON := dbtest.QueryValue[[]byte](organisation, `
		SELECT json_build_object('t', last_synced_at, 'i', $1::uuid, 'x', 7, 'e', sync_epoch, 'm', $2::uuid, 'r', 'owner', 'c', now())
		FROM organisation_counters, sync_state`, uuid.Max, organisation.Owner.MemberID)
	return base64.RawURLEncoding.EncodeToString(cursorJSON)
}

func readSyncPage(t *testing.T, db *database.DB, member dbtest.Member, cursor string) (page openapi.SyncPage) {
	require.NoError(t, db.Read(t.Context(), member.Principal, func(tx *database.Tx) (err error) {
		page, err = syncfeed.ReadPage(t.Context(), tx, cursor)
		return err
	}))
	return page
}

func TestUpgradeStoresTheDocumentsOfExistingRecords(t *testing.T) {
	t.Parallel()
	db := createFirstReleaseDB(t)
	organisation := dbtest.CreateOrganisation(t, db)
	organisation.CreateJob(organisation.CreateClient(), organisation.Technician)
	organisation.Exec("INSERT INTO invoices (id, number, client_id, job_id) SELECT gen_random_uuid(), 1, client_id, id FROM jobs")

	require.NoError(t, db.Migrate(t.Context()))

	require.Equal(t, 3, dbtest.QueryValue[int](organisation, "SELECT count(*) FROM stored_documents"))
	organisation.VerifyStoredDocuments()
}

func TestUpgradeFromSecondReleaseKeepsDocumentsAndStoresLaterWrites(t *testing.T) {
	t.Parallel()
	db := createDBAt(t, "0123_resync_series_visits.up.sql")
	organisation := dbtest.CreateOrganisation(t, db)
	organisation.CreateJob(organisation.CreateClient(), organisation.Technician)
	earlierPage := readSyncPage(t, db, organisation.Technician, "")

	require.NoError(t, db.Migrate(t.Context()))

	require.Equal(t, earlierPage.Jobs, readSyncPage(t, db, organisation.Technician, "").Jobs)
	organisation.Exec("UPDATE jobs SET title = 'After the upgrade'")
	page := readSyncPage(t, db, organisation.Technician, earlierPage.Cursor)
	require.Empty(t, page.Clients)
	require.Len(t, page.Jobs, 1)
	require.Contains(t, string(page.Jobs[0].RawMessage), "After the upgrade")
}

func TestSchemaIsOutdatedUntilTheDocumentsAreStored(t *testing.T) {
	t.Parallel()
	db := createFirstReleaseDB(t)
	require.ErrorContains(t, db.VerifySchema(t.Context()), "run tallyvan migrate")

	require.NoError(t, db.ApplyMigrations(migrations.Files))

	require.ErrorContains(t, db.VerifySchema(t.Context()), "run tallyvan migrate")
}

func TestFirstReleaseCursorContinuesAfterTheUpgrade(t *testing.T) {
	t.Parallel()
	db := createFirstReleaseDB(t)
	organisation := dbtest.CreateOrganisation(t, db)
	organisation.CreateJob(organisation.CreateClient(), organisation.Technician)
	cursor := buildFirstReleaseCursor(organisation)
	laterClientID := organisation.CreateClient()

	require.NoError(t, db.Migrate(t.Context()))

	page := readSyncPage(t, db, organisation.Owner, cursor)
	require.False(t, page.RequiresFullSync)
	require.Empty(t, page.Jobs)
	require.Len(t, page.Clients, 1)
	require.Contains(t, string(page.Clients[0].RawMessage), laterClientID.String())
}

func TestUpgradeSendsTheScheduledVisitsOfEverySeriesAgain(t *testing.T) {
	t.Parallel()
	db := createFirstReleaseDB(t)
	cursors := map[*dbtest.Organisation]string{}
	for range 2 {
		organisation := dbtest.CreateOrganisation(t, db)
		clientID := organisation.CreateClient()
		visitID := organisation.CreateJob(clientID, organisation.Technician)
		organisation.CreateJob(clientID, organisation.Technician)
		organisation.Exec(`INSERT INTO job_series (id, recurrence, first_date, template, anchor_date, start_second, duration_ms, generated_through)
			VALUES ($1, '{}', '2027-03-09', '{}', '2027-03-09', 0, 1, '2027-03-09')`, visitID)
		organisation.Exec("UPDATE jobs SET series_id = id, occurrence_date = '2027-03-09', updated_at = '2027-01-01Z' WHERE id = $1", visitID)
		cursors[organisation] = buildFirstReleaseCursor(organisation)
	}

	require.NoError(t, db.Migrate(t.Context()))

	for organisation, cursor := range cursors {
		page := readSyncPage(t, db, organisation.Owner, cursor)
		require.Len(t, page.Jobs, 1)
		require.Contains(t, string(page.Jobs[0].RawMessage), `"occurrenceDate":"2027-03-09"`)
		require.Contains(t, string(page.Jobs[0].RawMessage), `"updatedAt":"2027-01-01T00:00:00.000Z"`)
	}
}
