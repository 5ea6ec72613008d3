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
	return s.db.ReadDocument(ctx, getPrincipal(ctx), recordType, id)
}

// writeDocument runs write as the caller and returns the record whose id it returns.
func (s *Server) writeDocument(
	ctx context.Context, recordType database.RecordType, write func(*database.Tx) (uuid.UUID, error),
) (jsondocument.Document, error) {
	var document jsondocument.Document
	err := s.db.Write(ctx, getPrincipal(ctx), func(tx *database.Tx) error {
		id, err := write(tx)
		if err != nil {
			return err
		}
		document, err = tx.GetDocument(ctx, recordType, id)
		return err
	})
	return document, err
}

// readPage runs list as the caller for the page that cursor and limit select.
func (s *Server) readPage(
	ctx context.Context, cursor *string, limit *int32, list func(*database.Tx, paging.Request) (paging.Page, error),
) (paging.Page, error) {
	request, err := paging.ParseRequest(cursor, limit)
	if err != nil {
		return paging.Page{}, err
	}
	var page paging.Page
	err = s.db.Read(ctx, getPrincipal(ctx), func(tx *database.Tx) (err error) {
		page, err = list(tx, request)
		return err
	})
	return page, err
}
