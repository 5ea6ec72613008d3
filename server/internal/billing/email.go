package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/queries"
	"tallyvan/internal/task"
)

const maxEmailsPerInvoice = 20

// EmailRecord locates the document of an invoice's mail.
var EmailRecord = database.RecordType{Name: "email", Table: "invoice_emails", View: "invoice_email_documents"}

// ErrMailNotConfigured refuses a mail on a server without SMTP settings.
var ErrMailNotConfigured = apperror.NewConflict("Email isn't set up on this server. Share the PDF instead.")

// QueueEmail has the invoice mailed to its client after tx commits, and issues a draft. An id that exists changes nothing.
func QueueEmail(ctx context.Context, tx *database.Tx, id, invoiceID uuid.UUID) error {
	target, err := tx.GetInvoiceEmailTarget(ctx, queries.GetInvoiceEmailTargetParams{EmailID: id, InvoiceID: invoiceID})
	recipient := fields.GetOrZero(target.Email)
	switch {
	case err != nil || target.IsRepeated:
		return database.WrapLookupError(err, InvoiceRecord.Name)
	case recipient == "":
		return apperror.NewConflict("This client has no email address. Add one, then try again.")
	case target.EmailCount >= maxEmailsPerInvoice:
		return apperror.NewConflict(fmt.Sprintf("An invoice can be emailed at most %d times.", maxEmailsPerInvoice))
	}
	if _, err := getIssuedInvoice(ctx, tx, invoiceID); err != nil {
		return err
	}
	params := queries.InsertInvoiceEmailParams{ID: id, InvoiceID: invoiceID, Recipient: recipient, Now: tx.Now}
	if err := tx.InsertInvoiceEmail(ctx, params); err != nil {
		return fmt.Errorf("insert email for invoice %s: %w", invoiceID, err)
	}
	return tx.Enqueue(ctx, task.SendInvoiceEmail{OrgID: tx.OrgID, EmailID: id}, nil)
}
