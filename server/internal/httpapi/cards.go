package httpapi

import (
	"context"

	"github.com/oapi-codegen/nullable"

	"tallyvan/internal/card"
	"tallyvan/internal/fields"
	"tallyvan/internal/gateway"
	"tallyvan/internal/openapi"
)

// CreateCardSession implements POST /payments/card-sessions.
func (s *Server) CreateCardSession(ctx context.Context, request openapi.CreateCardSessionRequestObject) (openapi.CreateCardSessionResponseObject, error) {
	session, readerData, err := s.newCardService().CreateSession(ctx, getPrincipal(ctx), card.Creation{
		ID:          fields.GetOrNewID(request.Body.ID),
		InvoiceID:   request.Body.InvoiceID,
		AmountCents: request.Body.AmountCents,
		ReaderType:  fields.GetOr(request.Body.ReaderType, card.ReaderProximity),
	})
	response := buildCardSession(session)
	response.ReaderData = toNullableString(readerData)
	return openapi.CreateCardSession201JSONResponse(response), err
}

// GetCardSession implements GET /payments/card-sessions/{id}.
func (s *Server) GetCardSession(ctx context.Context, request openapi.GetCardSessionRequestObject) (openapi.GetCardSessionResponseObject, error) {
	session, err := s.newCardService().GetSession(ctx, getPrincipal(ctx), request.ID)
	return openapi.GetCardSession200JSONResponse(buildCardSession(session)), err
}

// ReportCardReaderReady implements POST /payments/card-sessions/{id}/ready.
func (s *Server) ReportCardReaderReady(ctx context.Context, request openapi.ReportCardReaderReadyRequestObject) (openapi.ReportCardReaderReadyResponseObject, error) {
	session, err := s.newCardService().ReportReaderReady(ctx, getPrincipal(ctx), request.ID)
	return openapi.ReportCardReaderReady200JSONResponse(buildCardSession(session)), err
}

// SubmitCardRead implements POST /payments/card-sessions/{id}/read.
func (s *Server) SubmitCardRead(ctx context.Context, request openapi.SubmitCardReadRequestObject) (openapi.SubmitCardReadResponseObject, error) {
	cardRead := gateway.CardRead{PaymentCardData: request.Body.PaymentCardData, GeneralCardData: request.Body.GeneralCardData}
	session, err := s.newCardService().SubmitRead(ctx, getPrincipal(ctx), request.ID, cardRead)
	return openapi.SubmitCardRead200JSONResponse(buildCardSession(session)), err
}

// CancelCardSession implements POST /payments/card-sessions/{id}/cancel.
func (s *Server) CancelCardSession(ctx context.Context, request openapi.CancelCardSessionRequestObject) (openapi.CancelCardSessionResponseObject, error) {
	session, err := s.newCardService().CancelSession(ctx, getPrincipal(ctx), request.ID, request.Body.Reason)
	return openapi.CancelCardSession200JSONResponse(buildCardSession(session)), err
}

// RefundCardPayment implements POST /payments/{id}/refund.
func (s *Server) RefundCardPayment(ctx context.Context, request openapi.RefundCardPaymentRequestObject) (openapi.RefundCardPaymentResponseObject, error) {
	status, err := s.newCardService().RequestRefund(ctx, getPrincipal(ctx), request.ID, request.Body.Reason)
	return openapi.RefundCardPayment200JSONResponse{Status: status}, err
}

// newCardService is cheap: the service holds no state, and gateway clients share one connection pool.
func (s *Server) newCardService() *card.Service {
	settings := s.Config.CardGateway
	return card.NewService(s.DB, gateway.NewClient(settings.URL, settings.APIKey), settings, s.Logger)
}

func buildCardSession(session card.Session) openapi.CardSession {
	return openapi.CardSession{
		ID:            session.ID,
		InvoiceID:     session.InvoiceID,
		AmountCents:   session.AmountCents,
		State:         session.State,
		DeclineReason: toNullableString(session.DeclineReason),
		ReaderData:    toNullableString(nil),
		ExpiresAt:     session.ExpiresAt,
		UpdatedAt:     session.UpdatedAt,
	}
}

func toNullableString(value *string) nullable.Nullable[string] {
	if value == nil {
		return nullable.NewNullNullable[string]()
	}
	return nullable.NewNullableWithValue(*value)
}
