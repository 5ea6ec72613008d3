package restore_test

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/dbtest"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

// listRelations returns the tables and sequences that pg_dump reads and that satisfy the SQL condition on pg_class.
func listRelations(t *testing.T, condition string) []string {
	rows, err := dbtest.GetSharedDB(t).Pool().Query(t.Context(), `
		SELECT relname::text FROM pg_class
		WHERE relnamespace::regnamespace::text !~ '^(pg_|information_schema$)' AND relkind IN ('r', 'p', 'S') AND `+condition)
	require.NoError(t, err)
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return names
}

func TestBackupRoleCanSelectEveryTableAndSequence(t *testing.T) {
	t.Parallel()
	require.Contains(t, listRelations(t, "true"), "clients")

	assert.Empty(t, listRelations(t, "NOT has_table_privilege('app_system', oid, 'SELECT')"))
}

// Without a policy for the role, pg_dump --enable-row-security succeeds and writes the table empty.
func TestBackupRoleHasSystemPolicyOnEveryTenantTable(t *testing.T) {
	t.Parallel()

	assert.Equal(t, listRelations(t, "relrowsecurity ORDER BY 1"), listRelations(t, `EXISTS (
		SELECT FROM pg_policy WHERE polrelid = pg_class.oid AND polname = 'system_access' AND polpermissive AND polcmd = '*'
			AND 'app_system'::regrole = ANY (polroles)) ORDER BY 1`))
}

func TestNoRestrictivePolicyHidesRowsFromBackupRole(t *testing.T) {
	t.Parallel()

	// Role 0 is PUBLIC.
	assert.Empty(t, listRelations(t, `EXISTS (
		SELECT FROM pg_policy, unnest(polroles) role_id WHERE polrelid = pg_class.oid AND NOT polpermissive AND polcmd IN ('r', '*')
			AND CASE role_id WHEN 0 THEN true ELSE pg_has_role('app_system', role_id, 'USAGE') END)`))
}
