// Package syncfeed pages through the records that a member's device caches, in commit order.
package syncfeed

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"tallyvan/internal/database"
	"tallyvan/internal/jsondocument"
	"tallyvan/internal/openapi"
)

const (
	// PageSize is the largest number of records and tombstones on one page.
	PageSize = 500
	// A full sync leaves out closed jobs and settled invoices that are older than this.
	historyWindow       = 90 * 24 * time.Hour
	tombstoneTableIndex = 7
)

// ReadPage returns the page after since. tx must come from DB.Read, so that the page and its cursor share a snapshot.
func ReadPage(ctx context.Context, tx *database.Tx, since string) (openapi.SyncPage, error) {
	header, err := tx.GetSyncHeader(ctx)
	if err != nil {
		return openapi.SyncPage{}, fmt.Errorf("read sync header: %w", err)
	}
	page := openapi.SyncPage{Organisation: jsondocument.New(header.Organisation), Members: jsondocument.NewList(header.Members)}
	for _, list := range getListsByTableIndex(&page) {
		*list = []jsondocument.Document{}
	}
	current, err := parseCursor(since, tx, header)
	if err != nil {
		return page, err
	}
	if !current.isUsable(tx, header) {
		page.RequiresFullSync = true
		return page, nil
	}

	next := newCursorAfter(header.LastSyncedAt, tx, header)
	isUpToDate := current.SyncedAt.Equal(next.SyncedAt) && current.ID == next.ID && current.TableIndex == next.TableIndex
	if !isUpToDate {
		if current.position, err = readRecords(ctx, tx, current, &page); err != nil {
			return page, err
		}
	}
	if page.HasMore {
		next = current
	}
	if since == "" {
		if page.TotalCount, err = countRecords(ctx, tx, &page); err != nil {
			return page, err
		}
	}
	page.Cursor, err = next.encode()
	return page, err
}

// readRecords fills the page's lists and HasMore, and returns the position of the last row.
func readRecords(ctx context.Context, tx *database.Tx, after cursor, page *openapi.SyncPage) (position, error) {
	rows, _ := tx.Conn().Query(ctx, "SELECT * FROM read_sync_page($1, $2, $3, $4, $5, $6)",
		after.SyncedAt, after.ID, after.TableIndex, PageSize, after.FullSyncAt, after.CompleteAt.Add(-historyWindow))
	lists := getListsByTableIndex(page)
	var last position
	var document []byte
	tag, err := pgx.ForEachRow(rows, []any{&last.SyncedAt, &last.ID, &last.TableIndex, &document}, func() error {
		list := lists[last.TableIndex]
		*list = append(*list, jsondocument.New(document))
		return nil
	})
	if err != nil {
		return position{}, fmt.Errorf("read sync page after %s: %w", after.SyncedAt, err)
	}
	page.HasMore = tag.RowsAffected() == PageSize
	return last, nil
}

// countRecords returns the size of the full sync that firstPage begins.
func countRecords(ctx context.Context, tx *database.Tx, firstPage *openapi.SyncPage) (*int, error) {
	if !firstPage.HasMore {
		recordCount := 0
		for _, list := range getListsByTableIndex(firstPage) {
			recordCount += len(*list)
		}
		return &recordCount, nil
	}
	recordCount, err := tx.CountSyncRecords(ctx, tx.Now.Add(-historyWindow))
	if err != nil {
		return nil, fmt.Errorf("count sync records: %w", err)
	}
	return new(int(recordCount)), nil
}

// getListsByTableIndex follows the table indexes of the SQL function list_sync_keys.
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
