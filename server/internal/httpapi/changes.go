package httpapi

import (
	"context"

	"tallyvan/internal/database"
	"tallyvan/internal/openapi"
)

// ApplyChanges implements POST /changes.
func (s *Server) ApplyChanges(ctx context.Context, request openapi.ApplyChangesRequestObject) (openapi.ApplyChangesResponseObject, error) {
	receivedAt := s.DB.Now() // Before the wait for the write lock, which would count as clock skew.
	var response openapi.ApplyChanges200JSONResponse
	err := s.DB.WriteEdits(ctx, getPrincipal(ctx), func(tx *database.Tx) (err error) {
		response.Results, err = s.changes.Apply(ctx, tx, *request.Body, receivedAt)
		return err
	})
	return response, err
}
