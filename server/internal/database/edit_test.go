package database_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/queries"
)

func TestFailedEditIsUndoneAlone(t *testing.T) {
	t.Parallel()
	queryRow := func(tx *database.Tx, query string, arguments ...any) error {
		return tx.Conn().QueryRow(t.Context(), query, arguments...).Scan(nil)
	}
	for name, failingEdit := range map[string]func(*database.Tx) error{
		"before any statement":       func(*database.Tx) error { return errAction },
		"in its first query":         func(tx *database.Tx) error { return queryRow(tx, "SELECT 1 / length($1)", "") },
		"on a missing row":           func(tx *database.Tx) error { return queryRow(tx, "SELECT 1 WHERE $1", false) },
		"on an unencodable argument": func(tx *database.Tx) error { return queryRow(tx, "SELECT $1::integer", struct{}{}) },
		"in its first write": func(tx *database.Tx) error {
			_, err := tx.Conn().Exec(t.Context(), "INSERT INTO clients (id, name) VALUES ($1, $2)", uuid.New(), "NUL \x00")
			return err
		},
		"after a write in its first query": func(tx *database.Tx) error {
			require.NoError(t, queryRow(tx, "INSERT INTO clients (id, name) VALUES ($1, 'Sam') RETURNING id", uuid.New()))
			return errAction
		},
		"after a write in its first statement": func(tx *database.Tx) error {
			require.NoError(t, execute(t, tx, insertClientSQL))
			return errAction
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			db := dbtest.GetSharedDB(t)
			organisation := dbtest.CreateOrganisation(t, db)

			err := db.WriteEdits(t.Context(), organisation.Owner.Principal, func(tx *database.Tx) error {
				insertClient := func() error { return execute(t, tx, insertClientSQL) }
				require.NoError(t, tx.RunEdit(t.Context(), tx.Now, insertClient))
				editErr := tx.RunEdit(t.Context(), tx.Now, func() error { return failingEdit(tx) })
				require.Error(t, editErr)
				require.False(t, database.IsTransient(editErr), editErr)
				return tx.RunEdit(t.Context(), tx.Now, insertClient)
			})

			require.NoError(t, err)
			require.Equal(t, 2, countClients(organisation))
		})
	}
}

func TestFailureAmongDelayedWritesUndoesOnlyItsEdit(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		clientName string
		editErr    error
	}{
		"the write fails":                {clientName: "NUL \x00"},
		"the edit fails after its write": {clientName: "Refused", editErr: errAction},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			db := dbtest.GetSharedDB(t)
			organisation := dbtest.CreateOrganisation(t, db)
			clientIDs := []uuid.UUID{organisation.CreateClient(), organisation.CreateClient(), organisation.CreateClient()}
			organisation.Exec("UPDATE clients SET name = 'Unchanged'")
			var failingEditErr error

			err := db.WriteEdits(t.Context(), organisation.Owner.Principal, func(tx *database.Tx) error {
				renameClient := func(id uuid.UUID, name string, editErr error) error {
					return tx.RunEdit(t.Context(), tx.Now, func() error {
						params := queries.UpdateClientParams{ID: id, Name: name, Tags: []string{}, Now: tx.Now}
						return errors.Join(tx.Delayed.UpdateClient(t.Context(), params), editErr)
					})
				}
				firstErr := renameClient(clientIDs[0], "First", nil)
				failingEditErr = renameClient(clientIDs[1], testCase.clientName, testCase.editErr)
				return errors.Join(firstErr, renameClient(clientIDs[2], "Third", nil))
			})

			require.NoError(t, err)
			require.Error(t, failingEditErr)
			require.False(t, database.IsTransient(failingEditErr), failingEditErr)
			require.Equal(t, []string{"First", "Third", "Unchanged"},
				dbtest.QueryValue[[]string](organisation, "SELECT array_agg(name ORDER BY name) FROM clients"))
		})
	}
}
