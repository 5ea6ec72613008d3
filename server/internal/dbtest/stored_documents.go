package dbtest

import (
	"context"
	_ "embed"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/puddle/v2"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/database"
)

//go:embed stale_documents.sql
var staleDocumentsSQL string

const (
	// This is begin_member_transaction without its refusal of an inactive member.
	switchMemberSQL = `SELECT set_config('app.member_id', id::text, true), set_config('app.role', role, true),
		set_config('role', 'app_member', true) FROM members WHERE id = $1`
	visibleRecordsSQL = `SELECT 'clients ' || id FROM clients UNION ALL SELECT 'jobs ' || id FROM jobs
		UNION ALL SELECT 'invoices ' || id FROM invoices UNION ALL SELECT 'estimates ' || id FROM estimates
		UNION ALL SELECT 'price_book_items ' || id FROM price_book_items
		UNION ALL SELECT 'unapplied_payments ' || id FROM unapplied_payments ORDER BY 1`
	visibleDocumentsSQL = "SELECT table_name || ' ' || id FROM stored_documents ORDER BY 1"
)

// VerifyStoredDocuments fails the test unless the stored documents equal newly built ones, and each member sees the
// documents of exactly the records that they see. It runs at the end of every test that calls CreateOrganisation.
func (o *Organisation) VerifyStoredDocuments() {
	o.t.Helper()
	ctx := context.WithoutCancel(o.t.Context())
	err := o.db.ReadAsSystem(ctx, o.ID, func(tx *database.Tx) error {
		listValues := func(query string) []string {
			rows, _ := tx.Conn().Query(ctx, query)
			values, err := pgx.CollectRows(rows, pgx.RowTo[string])
			require.NoError(o.t, err)
			return values
		}
		require.Empty(o.t, listValues(staleDocumentsSQL))
		for _, memberID := range listValues("SELECT id::text FROM members") {
			if _, err := tx.Conn().Exec(ctx, switchMemberSQL, memberID); err != nil {
				return err
			}
			require.Equal(o.t, listValues(visibleRecordsSQL), listValues(visibleDocumentsSQL), "documents of member %s", memberID)
		}
		return nil
	})
	if !errors.Is(err, puddle.ErrClosedPool) { // A test of an outage closes its database.
		require.NoError(o.t, err)
	}
}
