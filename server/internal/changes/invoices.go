package changes

import (
	"context"

	"tallyvan/internal/apperror"
	"tallyvan/internal/billing"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
)

// resolveDocumentUpdate resolves conflicts unless the update changes the status. The rules of an invoice or an
// estimate decide a status change, whichever edit came later.
func resolveDocumentUpdate[T any](ctx context.Context, c *change, recordType database.RecordType) (update[T], error) {
	decoded, err := decodeUpdate[T](c)
	if _, hasStatus := decoded.ChangedFields["status"]; err != nil || hasStatus {
		return decoded, err
	}
	return resolveDecodedUpdate(ctx, c, recordType, decoded, nil)
}

func insertInvoice(ctx context.Context, c *change) error {
	input, err := decodeInsert[openapi.InvoiceInput](c)
	if err != nil {
		return err
	}
	_, err = billing.CreateInvoice(ctx, c.tx, input)
	return err
}

func updateInvoice(ctx context.Context, c *change) error {
	update, err := resolveDocumentUpdate[openapi.InvoiceUpdate](ctx, c, billing.InvoiceRecord)
	if err != nil || update.isEmpty() {
		return err
	}
	return billing.UpdateInvoice(ctx, c.tx, update.ID, update.values)
}

func insertInvoiceEmail(ctx context.Context, c *change) error {
	input, err := decodeInsert[openapi.InvoiceEmailInput](c)
	switch {
	case err != nil:
		return err
	case input.InvoiceID == nil:
		return apperror.NewValidation("invoiceId", "Choose the invoice to email.")
	case !c.config.SMTP.IsConfigured():
		return billing.ErrMailNotConfigured
	}
	return billing.QueueEmail(ctx, c.tx, fields.GetOrNewID(input.ID), *input.InvoiceID)
}
