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
	page := openapi.SyncPage{Organisation: jsondocument.New(header.Organisation), Members: jsondocument.NewList(header.Members)}
	for _, list := range getListsByTableIndex(&page) {
		*list.documents = []jsondocument.Document{}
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
		if page.TotalCount, err = estimateRecordCount(ctx, tx, &page); err != nil {
			return page, err
		}
	}
	page.Cursor, err = next.encode()
	return page, err
}

// estimateRecordCount returns the approximate size of the full sync that firstPage begins.
func estimateRecordCount(ctx context.Context, tx *database.Tx, firstPage *openapi.SyncPage) (*int, error) {
	recordCount := 0
	for _, list := range getListsByTableIndex(firstPage) {
		recordCount += len(*list.documents)
	}
	if !firstPage.HasMore {
		return &recordCount, nil
	}
	estimate, err := tx.EstimateSyncRecordCount(ctx, tx.Now.Add(-historyWindow))
	if err != nil {
		return nil, fmt.Errorf("estimate sync record count: %w", err)
	}
	return new(max(recordCount, int(estimate))), nil
}
