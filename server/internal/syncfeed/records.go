package syncfeed

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tallyvan/internal/database"
	"tallyvan/internal/jsondocument"
	"tallyvan/internal/openapi"
)

const tombstoneTableIndex = 7

// recordList is one list of a page, and the view that builds its documents.
type recordList struct {
	view      string
	documents *[]jsondocument.Document
}

// getListsByTableIndex follows the table indexes of the SQL function list_sync_keys.
func getListsByTableIndex(page *openapi.SyncPage) map[int32]recordList {
	return map[int32]recordList{
		1:                   {"client_documents", &page.Clients},
		2:                   {"job_documents", &page.Jobs},
		3:                   {"invoice_documents", &page.Invoices},
		4:                   {"estimate_documents", &page.Estimates},
		5:                   {"price_book_item_documents", &page.PriceBookItems},
		6:                   {"unapplied_payment_documents", &page.UnappliedPayments},
		tombstoneTableIndex: {documents: &page.Tombstones},
	}
}

// readRecords fills the page's lists and HasMore, and returns the position of the last row.
func readRecords(ctx context.Context, tx *database.Tx, after cursor, page *openapi.SyncPage) (position, error) {
	rows, _ := tx.Conn().Query(ctx, "SELECT * FROM list_sync_keys($1, $2, $3, $4, $5, $6)",
		after.SyncedAt, after.ID, after.TableIndex, PageSize, after.FullSyncAt, after.CompleteAt.Add(-historyWindow))
	idsByTableIndex := map[int32][]uuid.UUID{}
	var last position
	var tombstone []byte
	tag, err := pgx.ForEachRow(rows, []any{&last.SyncedAt, &last.ID, &last.TableIndex, &tombstone}, func() error {
		if last.TableIndex == tombstoneTableIndex {
			page.Tombstones = append(page.Tombstones, jsondocument.New(tombstone))
		} else {
			idsByTableIndex[last.TableIndex] = append(idsByTableIndex[last.TableIndex], last.ID)
		}
		return nil
	})
	if err != nil {
		return position{}, fmt.Errorf("list sync keys after %s: %w", after.SyncedAt, err)
	}
	page.HasMore = tag.RowsAffected() == PageSize
	return last, readDocuments(ctx, tx, idsByTableIndex, page)
}

// readDocuments queries only the views that have ids, because starting a view's plan costs more than reading a few rows.
func readDocuments(ctx context.Context, tx *database.Tx, idsByTableIndex map[int32][]uuid.UUID, page *openapi.SyncPage) error {
	if len(idsByTableIndex) == 0 {
		return nil
	}
	lists := getListsByTableIndex(page)
	batch := &pgx.Batch{}
	for tableIndex, ids := range idsByTableIndex {
		list := lists[tableIndex]
		statement := "SELECT (SELECT document FROM " + list.view + " WHERE id = key_id) FROM unnest((SELECT $1::uuid[])) key_id"
		batch.Queue(statement, ids).Query(func(rows pgx.Rows) error {
			documents, err := pgx.CollectRows(rows, pgx.RowTo[[]byte])
			*list.documents = jsondocument.NewList(documents)
			return err
		})
	}
	if err := tx.Conn().SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("read sync documents: %w", err)
	}
	return nil
}
