package httpapi

import (
	"bytes"
	"context"

	"tallyvan/internal/billing"
	"tallyvan/internal/database"
	"tallyvan/internal/document"
	"tallyvan/internal/estimate"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
)

// GetInvoicePdf implements GET /invoices/{id}/pdf.
func (s *Server) GetInvoicePdf(ctx context.Context, request openapi.GetInvoicePdfRequestObject) (openapi.GetInvoicePdfResponseObject, error) {
	response, err := s.printDocument(ctx, func(tx *database.Tx) (*document.Document, error) {
		invoice, err := billing.GetInvoice(ctx, tx, request.ID)
		if err != nil {
			return nil, err
		}
		if fields.GetOrZero(request.Params.Version) == openapi.GetInvoicePdfParamsVersionIssued {
			return document.BuildIssuedInvoice(ctx, tx, invoice)
		}
		return document.BuildInvoice(ctx, tx, invoice)
	})
	return openapi.GetInvoicePdf200ApplicationPdfResponse{DocumentFileApplicationPdfResponse: response}, err
}

// GetEstimatePdf implements GET /estimates/{id}/pdf.
func (s *Server) GetEstimatePdf(ctx context.Context, request openapi.GetEstimatePdfRequestObject) (openapi.GetEstimatePdfResponseObject, error) {
	response, err := s.printDocument(ctx, func(tx *database.Tx) (*document.Document, error) {
		row, err := estimate.Get(ctx, tx, request.ID)
		if err != nil {
			return nil, err
		}
		return document.BuildEstimate(ctx, tx, row)
	})
	return openapi.GetEstimatePdf200ApplicationPdfResponse{DocumentFileApplicationPdfResponse: response}, err
}

// printDocument runs build as the caller, and prints after the connection is released.
func (s *Server) printDocument(
	ctx context.Context, build func(*database.Tx) (*document.Document, error),
) (openapi.DocumentFileApplicationPdfResponse, error) {
	var content *document.Document
	err := s.DB.Read(ctx, getPrincipal(ctx), func(tx *database.Tx) (err error) {
		content, err = build(tx)
		return err
	})
	if err != nil {
		return openapi.DocumentFileApplicationPdfResponse{}, err
	}
	file, err := s.Printer.Print(content)
	return openapi.DocumentFileApplicationPdfResponse{
		Body:          bytes.NewReader(file.Content),
		ContentLength: int64(len(file.Content)),
		Headers: openapi.DocumentFileResponseHeaders{
			ContentDisposition: content.GetContentDisposition(),
			XMissingGlyphCount: file.MissingGlyphCount,
		},
	}, err
}
