package database

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tallyvan/internal/paging"
	"tallyvan/internal/queries"
)

// ListPage returns one page of the visible records of a stored type, of one client unless clientID is nil.
// Each case has a query of its own, because a generic plan cannot choose an index by its parameters.
func (tx *Tx) ListPage(ctx context.Context, recordType RecordType, clientID *uuid.UUID, request paging.Request) (paging.Page, error) {
	params := queries.ListDocumentsParams{
		TableName: recordType.Table, BeforePosition: request.BeforePosition, BeforeID: request.BeforeID, RowLimit: request.RowLimit,
	}
	switch {
	case clientID != nil:
		rows, err := tx.ListDocumentsOfClient(ctx, queries.ListDocumentsOfClientParams{
			ClientID: *clientID, TableName: params.TableName, BeforePosition: params.BeforePosition, BeforeID: params.BeforeID,
			RowLimit: params.RowLimit,
		})
		return paging.BuildPage(request, rows), wrapListError(err, recordType)
	case tx.IsManager():
		rows, err := tx.ListDocuments(ctx, params)
		return paging.BuildPage(request, rows), wrapListError(err, recordType)
	default:
		rows, err := tx.ListAssignedDocuments(ctx, queries.ListAssignedDocumentsParams(params))
		return paging.BuildPage(request, rows), wrapListError(err, recordType)
	}
}

func wrapListError(err error, recordType RecordType) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("list %s: %w", recordType.Table, err)
}
