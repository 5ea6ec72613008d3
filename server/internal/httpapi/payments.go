package httpapi

import (
	"context"

	"github.com/google/uuid"

	"tallyvan/internal/billing"
	"tallyvan/internal/database"
	"tallyvan/internal/openapi"
)

// CreatePayment implements POST /invoices/{id}/payments.
func (s *Server) CreatePayment(ctx context.Context, request openapi.CreatePaymentRequestObject) (openapi.CreatePaymentResponseObject, error) {
	if err := requireSameParent("invoiceId", request.Body.InvoiceID, request.ID); err != nil {
		return nil, err
	}
	document, err := s.writeDocument(ctx, billing.PaymentRecord, func(tx *database.Tx) (uuid.UUID, error) {
		return billing.RecordPayment(ctx, tx, request.ID, *request.Body)
	})
	return openapi.CreatePayment201JSONResponse(document), err
}

// UpdatePayment implements PATCH /payments/{id}.
func (s *Server) UpdatePayment(ctx context.Context, request openapi.UpdatePaymentRequestObject) (openapi.UpdatePaymentResponseObject, error) {
	document, err := s.writeDocument(ctx, billing.PaymentRecord, func(tx *database.Tx) (uuid.UUID, error) {
		return request.ID, billing.ReversePayment(ctx, tx, request.ID, request.Body.ReversalReason)
	})
	return openapi.UpdatePayment200JSONResponse(document), err
}
