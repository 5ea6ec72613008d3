package httpapi

import (
	"context"

	"github.com/google/uuid"

	"tallyvan/internal/client"
	"tallyvan/internal/database"
	"tallyvan/internal/openapi"
)

// ListClients implements GET /clients.
func (s *Server) ListClients(ctx context.Context, request openapi.ListClientsRequestObject) (openapi.ListClientsResponseObject, error) {
	return s.readPage(ctx, client.Record, nil, request.Params.Cursor, request.Params.Limit)
}

// CreateClient implements POST /clients.
func (s *Server) CreateClient(ctx context.Context, request openapi.CreateClientRequestObject) (openapi.CreateClientResponseObject, error) {
	document, err := s.writeDocument(ctx, client.Record, func(tx *database.Tx) (uuid.UUID, error) {
		return client.Create(ctx, tx, *request.Body)
	})
	return openapi.CreateClient201JSONResponse(document), err
}

// GetClient implements GET /clients/{id}.
func (s *Server) GetClient(ctx context.Context, request openapi.GetClientRequestObject) (openapi.GetClientResponseObject, error) {
	document, err := s.readDocument(ctx, client.Record, request.ID)
	return openapi.GetClient200JSONResponse(document), err
}

// UpdateClient implements PATCH /clients/{id}.
func (s *Server) UpdateClient(ctx context.Context, request openapi.UpdateClientRequestObject) (openapi.UpdateClientResponseObject, error) {
	document, err := s.writeDocument(ctx, client.Record, func(tx *database.Tx) (uuid.UUID, error) {
		return request.ID, client.Update(ctx, tx, request.ID, *request.Body)
	})
	return openapi.UpdateClient200JSONResponse(document), err
}

// DeleteClient implements DELETE /clients/{id}.
func (s *Server) DeleteClient(ctx context.Context, request openapi.DeleteClientRequestObject) (openapi.DeleteClientResponseObject, error) {
	err := s.DB.Write(ctx, getPrincipal(ctx), func(tx *database.Tx) error {
		return client.Delete(ctx, tx, request.ID)
	})
	return openapi.DeleteClient204Response{}, err
}
