package httpapi_test

import (
	"cmp"
	"errors"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
)

// Every member of an organisation sees all its rows of these tables. In any other table, a technician without
// jobs must see nothing, so a new table is covered without a change here.
var sharedRelations = []string{
	"organisations", "organisation_documents", "organisation_counters", "members", "member_documents",
	"price_book_items", "price_book_item_documents", "stored_sync_headers",
}

type relation struct {
	Name, OrgColumn string
	IsView          bool
	IsProtected     bool
}

// listTenantRelations returns every table and view that has an organisation column.
func listTenantRelations(t *testing.T, db *database.DB) []relation {
	rows, _ := db.Pool().Query(t.Context(), `
		SELECT relname::text, attname::text, relkind = 'v', CASE relkind
			WHEN 'v' THEN coalesce('security_invoker=true' = ANY (reloptions), false)
			ELSE relrowsecurity AND relforcerowsecurity END
		FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
		WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'v')
			AND attname = CASE relname WHEN 'organisations' THEN 'id' ELSE 'org_id' END`)
	relations, err := pgx.CollectRows(rows, pgx.RowToStructByPos[relation])
	require.NoError(t, err)
	require.Greater(t, len(relations), 25)
	return relations
}

// countRows returns how many rows the statement reads or writes, and undoes it. A missing privilege counts as none.
func countRows(t *testing.T, tx *database.Tx, statement string, arguments ...any) int64 {
	var tag pgconn.CommandTag
	errUndo := errors.New("undo")
	err := tx.RunInSavepoint(t.Context(), func() (err error) {
		tag, err = tx.Conn().Exec(t.Context(), statement, arguments...)
		return cmp.Or(err, errUndo)
	})
	if pgError, ok := errors.AsType[*pgconn.PgError](err); !ok || pgError.Code != pgerrcode.InsufficientPrivilege {
		require.ErrorIs(t, err, errUndo, statement)
	}
	return tag.RowsAffected()
}

func TestTestsRunAsAnOrdinaryDatabaseOwner(t *testing.T) {
	t.Parallel()
	var bypassesPolicies bool

	err := dbtest.GetSharedDB(t).Pool().QueryRow(t.Context(),
		"SELECT rolsuper OR rolbypassrls FROM pg_roles WHERE rolname = current_user").Scan(&bypassesPolicies)

	require.NoError(t, err)
	require.False(t, bypassesPolicies)
}

func TestEveryTenantTableForcesRowSecurityAndEveryViewAppliesIt(t *testing.T) {
	t.Parallel()
	for _, relation := range listTenantRelations(t, dbtest.GetSharedDB(t)) {
		require.True(t, relation.IsProtected, relation.Name)
	}
}

func TestQueryWithoutWhereClauseStaysInItsOrganisation(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	other := dbtest.CreateOrganisation(t, f.DB)
	relations := listTenantRelations(t, f.DB)
	requireNoForeignRows := func(tx *database.Tx) error {
		for _, relation := range relations {
			require.Zero(t, countRows(t, tx, "SELECT FROM "+relation.Name+" EXCEPT ALL SELECT FROM "+relation.Name+
				" WHERE "+relation.OrgColumn+" = $1", other.ID), "%s reads %s", tx.Role, relation.Name)
		}
		return nil
	}

	require.NoError(t, f.DB.Read(t.Context(), other.Owner.Principal, requireNoForeignRows))
	require.NoError(t, f.DB.ReadAsSystem(t.Context(), other.ID, requireNoForeignRows))
}

func TestQueryWithoutWhereClauseGivesATechnicianNothingOfOtherJobs(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	relations := listTenantRelations(t, f.DB)

	err := f.DB.Write(t.Context(), f.outsiders["another technician"].Principal, func(tx *database.Tx) error {
		for _, relation := range relations {
			if !slices.Contains(sharedRelations, relation.Name) {
				require.Zero(t, countRows(t, tx, "SELECT FROM "+relation.Name), "reads %s", relation.Name)
			}
			if !relation.IsView {
				require.Zero(t, countRows(t, tx, "DELETE FROM "+relation.Name), "deletes from %s", relation.Name)
			}
		}
		for _, update := range []string{
			"clients SET name = 'x'", "jobs SET title = 'x'", "invoices SET message = 'x'", "members SET role = 'owner'", "organisations SET name = 'x'",
		} {
			require.Zero(t, countRows(t, tx, "UPDATE "+update), update)
		}
		return nil
	})

	require.NoError(t, err)
}

func TestAssigneeCannotWidenTheirAccessInSQL(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	hiddenClientID := f.Organisation.CreateClient()

	err := f.DB.Write(t.Context(), f.Technician.Principal, func(tx *database.Tx) error {
		require.EqualValues(t, 1, countRows(t, tx, "UPDATE jobs SET description = 'allowed'"))
		require.Zero(t, countRows(t, tx, "UPDATE jobs SET assignee_id = $1", f.Admin.MemberID))
		require.Zero(t, countRows(t, tx, `INSERT INTO jobs (id, client_id, assignee_id, title, start_at, end_at)
			VALUES ($1, $2, get_member_id(), 'x', now(), now() + interval '1 hour')`, uuid.New(), hiddenClientID))
		require.Zero(t, countRows(t, tx, "INSERT INTO sync_tombstones (member_id, table_name, record_id) VALUES (get_member_id(), 'jobs', $1)", uuid.New()))
		require.Zero(t, countRows(t, tx, "SELECT FROM users"))
		return nil
	})

	require.NoError(t, err)
}

func TestConnectionOutsideATransactionSeesNoTenantRow(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	for _, relation := range listTenantRelations(t, f.DB) {
		tag, err := f.DB.Pool().Exec(t.Context(), "SELECT FROM "+relation.Name)

		require.NoError(t, err)
		require.Zero(t, tag.RowsAffected(), relation.Name)
	}
}
