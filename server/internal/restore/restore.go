// Package restore makes a database that was restored from a backup safe to serve.
package restore

import (
	"context"
	"fmt"

	"tallyvan/internal/database"
	"tallyvan/internal/queries"
)

const maxSkippedCount = 1_000_000

// Finish makes every device reload its cache, and skips skippedCount invoice and estimate numbers in each organisation,
// because documents issued after the backup hold numbers that the database no longer knows. It also deletes sessions
// and links, because the backup revives those that were revoked or used after it. It returns the next numbers.
func Finish(ctx context.Context, db *database.DB, skippedCount int) ([]queries.AdvanceDocumentNumbersRow, error) {
	if skippedCount < 0 || skippedCount > maxSkippedCount {
		return nil, fmt.Errorf("the count of skipped numbers must be from 0 to %d, got %d", maxSkippedCount, skippedCount)
	}
	// pg_restore leaves the planner without statistics.
	if _, err := db.Pool().Exec(ctx, "ANALYZE"); err != nil {
		return nil, fmt.Errorf("analyse database: %w", err)
	}
	var nextNumbers []queries.AdvanceDocumentNumbersRow
	err := db.RunAcrossOrganisations(ctx, func(tx *database.Tx) (err error) {
		if err := tx.RotateSyncEpoch(ctx); err != nil {
			return fmt.Errorf("rotate sync epoch: %w", err)
		}
		if err := tx.DeleteSessionsAndLinks(ctx); err != nil {
			return fmt.Errorf("delete sessions and links: %w", err)
		}
		if nextNumbers, err = tx.AdvanceDocumentNumbers(ctx, int32(skippedCount)); err != nil { //nolint:gosec // The range is checked above.
			return fmt.Errorf("advance document numbers by %d: %w", skippedCount, err)
		}
		return nil
	})
	return nextNumbers, err
}
