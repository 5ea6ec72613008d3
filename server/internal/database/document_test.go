package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apperror"
	"tallyvan/internal/client"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
)

func TestMissingDocumentRollsBackTheWrite(t *testing.T) {
	t.Parallel()
	db := dbtest.GetSharedDB(t)
	organisation := dbtest.CreateOrganisation(t, db)

	_, err := db.WriteDocument(t.Context(), organisation.Owner.Principal, client.Record, func(tx *database.Tx) (uuid.UUID, error) {
		return uuid.New(), execute(t, tx, insertClientSQL)
	})

	require.True(t, apperror.HasCode(err, apperror.CodeNotFound), err)
	require.Zero(t, countClients(organisation))
}

func TestWriteOfMoreRowsThanAreListedStoresEveryDocument(t *testing.T) {
	t.Parallel()
	organisation := dbtest.CreateOrganisation(t, dbtest.CreateIsolatedDB(t))

	organisation.Exec("INSERT INTO clients (id, name) SELECT gen_random_uuid(), 'Dana Reyes' FROM generate_series(1, 2500)")

	require.Equal(t, 2500, dbtest.QueryValue[int](organisation, "SELECT count(*) FROM stored_documents"))
}

func TestRowWrittenAgainAfterARollbackIsStored(t *testing.T) {
	t.Parallel()
	db := dbtest.GetSharedDB(t)
	organisation := dbtest.CreateOrganisation(t, db)
	clientID := organisation.CreateClient()

	document, err := db.WriteDocument(t.Context(), organisation.Owner.Principal, client.Record, func(tx *database.Tx) (uuid.UUID, error) {
		require.Error(t, tx.RunInSavepoint(t.Context(), func() error {
			require.NoError(t, execute(t, tx, "UPDATE clients SET name = 'Undone'"))
			return errAction
		}))
		return clientID, execute(t, tx, "UPDATE clients SET name = 'Kept'")
	})

	require.NoError(t, err)
	require.Contains(t, string(document.RawMessage), `"name":"Kept"`)
}

func TestJobDescriptionUpdateWritesNoIndexEntry(t *testing.T) {
	t.Parallel()
	db := dbtest.CreateIsolatedDB(t)
	organisation := dbtest.CreateOrganisation(t, db)
	organisation.CreateJob(organisation.CreateClient(), organisation.Technician)
	var countBefore, countAfter int

	err := db.Write(t.Context(), organisation.Owner.Principal, func(tx *database.Tx) error {
		const countSQL = "SELECT pg_stat_get_xact_tuples_hot_updated('jobs'::regclass)"
		require.NoError(t, tx.Conn().QueryRow(t.Context(), countSQL).Scan(&countBefore))
		require.NoError(t, execute(t, tx, "UPDATE jobs SET description = 'Done'"))
		return tx.Conn().QueryRow(t.Context(), countSQL).Scan(&countAfter)
	})

	require.NoError(t, err)
	require.Equal(t, countBefore+1, countAfter)
}
