package httpapi

import (
	"context"

	"github.com/google/uuid"

	"tallyvan/internal/database"
	"tallyvan/internal/estimate"
	"tallyvan/internal/openapi"
)

// ListEstimates implements GET /estimates.
func (s *Server) ListEstimates(ctx context.Context, request openapi.ListEstimatesRequestObject) (openapi.ListEstimatesResponseObject, error) {
	return s.readPage(ctx, estimate.Record, request.Params.ClientID, request.Params.Cursor, request.Params.Limit)
}

// CreateEstimate implements POST /estimates.
func (s *Server) CreateEstimate(ctx context.Context, request openapi.CreateEstimateRequestObject) (openapi.CreateEstimateResponseObject, error) {
	document, err := s.writeDocument(ctx, estimate.Record, func(tx *database.Tx) (uuid.UUID, error) {
		return estimate.Create(ctx, tx, *request.Body)
	})
	return openapi.CreateEstimate201JSONResponse(document), err
}

// GetEstimate implements GET /estimates/{id}.
func (s *Server) GetEstimate(ctx context.Context, request openapi.GetEstimateRequestObject) (openapi.GetEstimateResponseObject, error) {
	document, err := s.readDocument(ctx, estimate.Record, request.ID)
	return openapi.GetEstimate200JSONResponse(document), err
}

// UpdateEstimate implements PATCH /estimates/{id}.
func (s *Server) UpdateEstimate(ctx context.Context, request openapi.UpdateEstimateRequestObject) (openapi.UpdateEstimateResponseObject, error) {
	document, err := s.writeDocument(ctx, estimate.Record, func(tx *database.Tx) (uuid.UUID, error) {
		return request.ID, estimate.Update(ctx, tx, request.ID, *request.Body)
	})
	return openapi.UpdateEstimate200JSONResponse(document), err
}
