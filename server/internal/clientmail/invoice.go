package clientmail

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tallyvan/internal/billing"
	"tallyvan/internal/database"
	"tallyvan/internal/document"
	"tallyvan/internal/mail"
	"tallyvan/internal/queries"
)

// invoiceEmail is a queued mail with the current state of its invoice.
type invoiceEmail struct {
	queries.GetQueuedInvoiceEmailRow
	id       uuid.UUID
	invoice  queries.Invoice
	document *document.Document
}

// SendInvoiceEmail delivers a queued invoice or overdue reminder, and records the outcome unless another attempt follows.
func (m *Mailer) SendInvoiceEmail(ctx context.Context, orgID, emailID uuid.UUID, isLastAttempt bool) error {
	email, err := m.readInvoiceEmail(ctx, orgID, emailID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read invoice email %s: %w", emailID, err)
	}
	if email.isObsoleteReminder() {
		return m.DB.WriteAsSystem(ctx, orgID, func(tx *database.Tx) error { return tx.DeleteInvoiceEmail(ctx, emailID) })
	}

	sendErr := m.deliverInvoice(ctx, email)
	if !mail.IsFinal(sendErr, isLastAttempt) {
		return sendErr
	}
	// The outcome must be recorded even during shutdown, or a delivered message would be sent again.
	ctx = context.WithoutCancel(ctx)
	err = m.DB.WriteAsSystem(ctx, orgID, func(tx *database.Tx) error {
		outcome := queries.FinishInvoiceEmailParams{ID: emailID, Recipient: email.Recipient, Status: "failed"}
		if sendErr == nil {
			outcome.Status, outcome.SentAt = "sent", &tx.Now
		}
		return tx.FinishInvoiceEmail(ctx, outcome)
	})
	if err != nil {
		return fmt.Errorf("record outcome of invoice email %s: %w", emailID, err)
	}
	return sendErr
}

func (m *Mailer) readInvoiceEmail(ctx context.Context, orgID, emailID uuid.UUID) (invoiceEmail, error) {
	email := invoiceEmail{id: emailID}
	err := m.DB.ReadAsSystem(ctx, orgID, func(tx *database.Tx) (err error) {
		if email.GetQueuedInvoiceEmailRow, err = tx.GetQueuedInvoiceEmail(ctx, emailID); err != nil {
			return err
		}
		if email.invoice, err = tx.GetInvoice(ctx, email.InvoiceID); err != nil {
			return err
		}
		email.document, err = document.BuildInvoice(ctx, tx, email.invoice)
		return err
	})
	return email, err
}

func (email invoiceEmail) isObsoleteReminder() bool {
	return email.ReminderDay != nil && (!email.OverdueRemindersEnabled || !billing.IsOverdue(email.invoice, email.document.Today))
}

func (m *Mailer) deliverInvoice(ctx context.Context, email invoiceEmail) error {
	if email.invoice.Status == billing.StatusVoid {
		return fmt.Errorf("%w: invoice %s is void", mail.ErrRejected, email.invoice.ID)
	}
	file, err := m.Printer.Print(email.document)
	if err != nil {
		return err
	}
	attachment := mail.Attachment{FileName: email.document.GetFileName(), Content: file.Content}
	return m.Sender.Send(ctx, email.id, composeInvoiceMessage(email, m.PublicURL), attachment)
}
