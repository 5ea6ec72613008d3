package syncfeed

import (
	"context"
	"fmt"
	"time"

	"tallyvan/internal/database"
	"tallyvan/internal/jsondocument"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

const tombstoneTableIndex = 7

// record is a document or a tombstone of the feed.
type record = queries.ListChangedRecordsRow

// getListsByTableIndex follows stored_documents.table_index.
func getListsByTableIndex(page *openapi.SyncPage) map[int32]*[]jsondocument.Document {
	return map[int32]*[]jsondocument.Document{
		1:                   &page.Clients,
		2:                   &page.Jobs,
		3:                   &page.Invoices,
		4:                   &page.Estimates,
		5:                   &page.PriceBookItems,
		6:                   &page.UnappliedPayments,
		tombstoneTableIndex: &page.Tombstones,
	}
}

// listRecords returns at most PageSize records after the cursor. The history window filters only the records from before
// the full sync began, so a record that leaves the window between two pages is still delivered.
func listRecords(ctx context.Context, tx *database.Tx, after cursor, lastSyncedAt time.Time) ([]record, error) {
	var records []record
	start := after.position
	if !start.hasPassed(after.FullSyncAt) {
		rows, err := tx.ListRetainedRecords(ctx, queries.ListRetainedRecordsParams{
			AfterSyncedAt: start.SyncedAt, AfterID: start.ID, AfterTableIndex: start.TableIndex,
			FullSyncAt: after.FullSyncAt, WindowStart: after.CompleteAt.Add(-historyWindow), RowLimit: PageSize,
		})
		if err != nil {
			return nil, fmt.Errorf("list retained records after %s: %w", start.SyncedAt, err)
		}
		records = make([]record, len(rows))
		for index, row := range rows {
			records[index] = record(row)
		}
		start = newPositionAfter(after.FullSyncAt)
	}
	if len(records) == PageSize || start.hasPassed(lastSyncedAt) {
		return records, nil
	}
	rows, err := tx.ListChangedRecords(ctx, queries.ListChangedRecordsParams{
		AfterSyncedAt: start.SyncedAt, AfterID: start.ID, AfterTableIndex: start.TableIndex,
		RowLimit: int32(PageSize - len(records)), //nolint:gosec // The difference is from 1 to PageSize.
	})
	if err != nil {
		return nil, fmt.Errorf("list changed records after %s: %w", start.SyncedAt, err)
	}
	return append(records, rows...), nil
}
