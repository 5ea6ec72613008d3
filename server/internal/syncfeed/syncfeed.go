// Package syncfeed pages through the records that a member's device caches, in commit order.
package syncfeed

import (
	"context"
	"fmt"
	"time"

	"tallyvan/internal/database"
	"tallyvan/internal/jsondocument"
	"tallyvan/internal/openapi"
)

const (
	// PageSize is the largest number of records and tombstones on one page.
	PageSize = 500
	// A full sync leaves out closed jobs and settled invoices that are older than this.
	historyWindow = 90 * 24 * time.Hour
)

// ReadPage returns the page after since. tx must come from DB.Read, so that the page and its cursor share a snapshot.
func ReadPage(ctx context.Context, tx *database.Tx, since string) (openapi.SyncPage, error) {
	header, err := tx.GetSyncHeader(ctx)
	if err != nil {
		return openapi.SyncPage{}, fmt.Errorf("read sync header: %w", err)
	}
	page := openapi.SyncPage{Organisation: jsondocument.New(header.Organisation), Members: jsondocument.New(header.Members)}
	lists := getListsByTableIndex(&page)
	for _, list := range lists {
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

	records, err := listRecords(ctx, tx, current, header.LastSyncedAt)
	if err != nil {
		return page, err
	}
	for _, record := range records {
		list := lists[record.TableIndex]
		*list = append(*list, jsondocument.New(record.Document))
	}
	next := newCursorAfter(header.LastSyncedAt, tx, header)
	if page.HasMore = len(records) == PageSize; page.HasMore {
		last := records[PageSize-1]
		next = current
		next.position = position{SyncedAt: last.SyncedAt, ID: last.ID, TableIndex: last.TableIndex}
	}
	if since == "" {
		if page.TotalCount, err = estimateRecordCount(ctx, tx, len(records)); err != nil {
			return page, err
		}
	}
	page.Cursor, err = next.encode()
	return page, err
}

// estimateRecordCount returns the approximate size of a full sync whose first page has recordCount records.
func estimateRecordCount(ctx context.Context, tx *database.Tx, recordCount int) (*int, error) {
	if recordCount < PageSize {
		return &recordCount, nil
	}
	estimate, err := tx.EstimateSyncRecordCount(ctx, tx.Now.Add(-historyWindow))
	if err != nil {
		return nil, fmt.Errorf("estimate sync record count: %w", err)
	}
	return new(max(recordCount, int(estimate))), nil
}
