package httpapi

import (
	"context"

	"github.com/google/uuid"

	"tallyvan/internal/billing"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
)

// ListInvoices implements GET /invoices.
func (s *Server) ListInvoices(ctx context.Context, request openapi.ListInvoicesRequestObject) (openapi.ListInvoicesResponseObject, error) {
	return s.readPage(ctx, billing.InvoiceRecord, request.Params.ClientID, request.Params.Cursor, request.Params.Limit)
}

// CreateInvoice implements POST /invoices.
func (s *Server) CreateInvoice(ctx context.Context, request openapi.CreateInvoiceRequestObject) (openapi.CreateInvoiceResponseObject, error) {
	document, err := s.writeDocument(ctx, billing.InvoiceRecord, func(tx *database.Tx) (uuid.UUID, error) {
		return billing.CreateInvoice(ctx, tx, *request.Body)
	})
	return openapi.CreateInvoice201JSONResponse(document), err
}

// GetInvoice implements GET /invoices/{id}.
func (s *Server) GetInvoice(ctx context.Context, request openapi.GetInvoiceRequestObject) (openapi.GetInvoiceResponseObject, error) {
	document, err := s.readDocument(ctx, billing.InvoiceRecord, request.ID)
	return openapi.GetInvoice200JSONResponse(document), err
}

// UpdateInvoice implements PATCH /invoices/{id}.
func (s *Server) UpdateInvoice(ctx context.Context, request openapi.UpdateInvoiceRequestObject) (openapi.UpdateInvoiceResponseObject, error) {
	document, err := s.writeDocument(ctx, billing.InvoiceRecord, func(tx *database.Tx) (uuid.UUID, error) {
		return request.ID, billing.UpdateInvoice(ctx, tx, request.ID, *request.Body)
	})
	return openapi.UpdateInvoice200JSONResponse(document), err
}

// ReduceDeposits implements POST /invoices/{id}/deposit-reduction.
func (s *Server) ReduceDeposits(ctx context.Context, request openapi.ReduceDepositsRequestObject) (openapi.ReduceDepositsResponseObject, error) {
	document, err := s.writeDocument(ctx, billing.InvoiceRecord, func(tx *database.Tx) (uuid.UUID, error) {
		return request.ID, billing.ReduceDeposits(ctx, tx, request.ID)
	})
	return openapi.ReduceDeposits200JSONResponse(document), err
}

// CreateInvoiceEmail implements POST /invoices/{id}/emails.
func (s *Server) CreateInvoiceEmail(ctx context.Context, request openapi.CreateInvoiceEmailRequestObject) (openapi.CreateInvoiceEmailResponseObject, error) {
	if !s.Config.SMTP.IsConfigured() {
		return nil, billing.ErrMailNotConfigured
	}
	if err := requireSameParent("invoiceId", request.Body.InvoiceID, request.ID); err != nil {
		return nil, err
	}
	document, err := s.writeDocument(ctx, billing.EmailRecord, func(tx *database.Tx) (uuid.UUID, error) {
		id := fields.GetOrNewID(request.Body.ID)
		return id, billing.QueueEmail(ctx, tx, id, request.ID)
	})
	return openapi.CreateInvoiceEmail201JSONResponse(document), err
}
