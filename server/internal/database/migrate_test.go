package database_test

import (
	"io/fs"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
	"tallyvan/migrations"
)

func createEmptyDB(t *testing.T) *database.DB {
	db := dbtest.CreateIsolatedDB(t)
	_, err := db.Pool().Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public; GRANT USAGE ON SCHEMA public TO PUBLIC")
	require.NoError(t, err)
	return db
}

// golang-migrate skips a misnamed file without an error.
func TestEveryMigrationFileIsNamedAsOne(t *testing.T) {
	t.Parallel()
	fileNames, err := fs.Glob(migrations.Files, "*")

	require.NoError(t, err)
	for _, fileName := range fileNames {
		require.Regexp(t, `^\d{4}_[a-z_]+\.up\.sql$`, fileName)
	}
}

func TestConcurrentMigrationsOfAnEmptyDatabaseAllSucceed(t *testing.T) {
	t.Parallel()
	db := createEmptyDB(t)
	require.ErrorContains(t, db.VerifySchema(t.Context()), "run tallyvan migrate")

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error { return db.Migrate(t.Context()) })
	}

	require.NoError(t, instances.Wait())
	require.NoError(t, db.VerifySchema(t.Context()))
}

func TestMigrationThatChangesAViewRebuildsItsDocuments(t *testing.T) {
	t.Parallel()
	db := dbtest.CreateIsolatedDB(t)
	organisation := dbtest.CreateOrganisation(t, db)
	organisation.CreateClient()
	_, err := db.Pool().Exec(t.Context(), `
		CREATE OR REPLACE VIEW client_documents WITH (security_invoker = true) AS
			SELECT org_id, id, created_at, to_json(name) AS document FROM clients;
		UPDATE sync_state SET stored_documents_version = stored_documents_version - 1`)
	require.NoError(t, err)

	require.NoError(t, db.Migrate(t.Context()))

	require.Equal(t, `"Dana Reyes"`, dbtest.QueryValue[string](organisation, "SELECT document::text FROM stored_documents"))
}
