package httpapi

import (
	"context"

	"github.com/google/uuid"

	"tallyvan/internal/database"
	"tallyvan/internal/jsondocument"
	"tallyvan/internal/paging"
)

// readDocument returns one record that the caller may see.
func (s *Server) readDocument(ctx context.Context, recordType database.RecordType, id uuid.UUID) (jsondocument.Document, error) {
	return s.DB.ReadDocument(ctx, getPrincipal(ctx), recordType, id)
}

// writeDocument runs write as the caller and returns the record whose id it returns.
func (s *Server) writeDocument(
	ctx context.Context, recordType database.RecordType, write func(*database.Tx) (uuid.UUID, error),
) (jsondocument.Document, error) {
	return s.DB.WriteDocument(ctx, getPrincipal(ctx), recordType, write)
}

// readPage returns the page that cursor and limit select of the records that the caller may see.
func (s *Server) readPage(
	ctx context.Context, recordType database.RecordType, clientID *uuid.UUID, cursor *string, limit *int32,
) (pageResponse, error) {
	request, err := paging.ParseRequest(cursor, limit)
	if err != nil {
		return nil, err
	}
	var page paging.Page
	err = s.DB.Read(ctx, getPrincipal(ctx), func(tx *database.Tx) (err error) {
		page, err = tx.ListPage(ctx, recordType, clientID, request)
		return err
	})
	return pageResponse{"items": page.Items, "nextCursor": page.NextCursor}, err
}
