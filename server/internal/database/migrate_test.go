package database_test

import (
	"io/fs"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tallyvan/internal/dbtest"
	"tallyvan/migrations"
)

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
	db := dbtest.CreateIsolatedDB(t)
	_, err := db.Pool().Exec(t.Context(), "DROP SCHEMA public CASCADE; CREATE SCHEMA public; GRANT USAGE ON SCHEMA public TO PUBLIC")
	require.NoError(t, err)
	require.ErrorContains(t, db.VerifySchema(t.Context()), "run tallyvan migrate")

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error { return db.Migrate(t.Context()) })
	}

	require.NoError(t, instances.Wait())
	require.NoError(t, db.VerifySchema(t.Context()))
}
