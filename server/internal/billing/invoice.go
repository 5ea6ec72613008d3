// Package billing holds the rules of invoices and payments.
package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tallyvan/internal/database"
	"tallyvan/internal/lineitem"
	"tallyvan/internal/money"
	"tallyvan/internal/queries"
)

// The values of invoices.status.
const (
	StatusDraft         = "draft"
	StatusSent          = "sent"
	StatusPartiallyPaid = "partially_paid"
	StatusPaid          = "paid"
	StatusVoid          = "void"
)

// The values of invoices.invoice_type.
const (
	TypeStandard = "standard"
	TypeDeposit  = "deposit"
)

// InvoiceRecord locates an invoice's document.
var InvoiceRecord = database.RecordType{Name: "invoice", Table: "invoices", View: "invoice_documents", IsStored: true}

// GetInvoice returns an invoice that the caller may see.
func GetInvoice(ctx context.Context, tx *database.Tx, id uuid.UUID) (queries.Invoice, error) {
	invoice, err := tx.GetInvoice(ctx, id)
	return invoice, database.WrapLookupError(err, InvoiceRecord.Name)
}

// IsUnpaid reports whether an invoice with status is issued and has a balance.
func IsUnpaid(status string) bool { return status == StatusSent || status == StatusPartiallyPaid }

// IsOverdue reports whether invoice is unpaid and due before today, a date in the organisation's time zone.
func IsOverdue(invoice queries.Invoice, today time.Time) bool {
	return IsUnpaid(invoice.Status) && invoice.DueDate.Before(today)
}

// RecalculateInvoice stores the totals of a draft after a change to its lines.
func RecalculateInvoice(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	invoice, err := GetInvoice(ctx, tx, id)
	if err != nil || invoice.Status != StatusDraft {
		return err
	}
	if err := deriveTotals(ctx, tx, &invoice); err != nil {
		return err
	}
	return saveInvoice(ctx, tx, invoice)
}

// deriveTotals leaves DiscountCents as entered, so that it survives while a phone replaces the lines one at a time.
func deriveTotals(ctx context.Context, tx *database.Tx, draft *queries.Invoice) error {
	adjustments := money.Adjustments{TaxRate: draft.TaxRate, DiscountCents: draft.DiscountCents}
	if draft.InvoiceType == TypeStandard && draft.JobID != nil {
		var err error
		if adjustments.DepositCents, err = tx.SumIssuedDeposits(ctx, draft.JobID); err != nil {
			return fmt.Errorf("sum deposits of job %s: %w", draft.JobID, err)
		}
	}
	totals, err := lineitem.CalculateTotals(ctx, tx, lineitem.NewInvoiceParent(draft.ID), adjustments)
	draft.SubtotalCents = totals.SubtotalCents
	draft.TaxCents = totals.TaxCents
	draft.DepositCreditCents = totals.DepositCreditCents
	draft.DepositExcessCents = adjustments.DepositCents - totals.DepositCreditCents
	draft.TotalCents = totals.TotalCents
	return err
}

// deriveIssuedStatus returns the status of an invoice that is neither a draft nor void.
func deriveIssuedStatus(invoice queries.Invoice) string {
	switch {
	case invoice.PaidCents >= invoice.TotalCents:
		return StatusPaid
	case invoice.PaidCents > 0:
		return StatusPartiallyPaid
	default:
		return StatusSent
	}
}

func saveInvoice(ctx context.Context, tx *database.Tx, invoice queries.Invoice) error {
	err := tx.UpdateInvoice(ctx, queries.UpdateInvoiceParams{
		ID:                 invoice.ID,
		Status:             invoice.Status,
		IssueDate:          invoice.IssueDate,
		DueDate:            invoice.DueDate,
		TaxRate:            invoice.TaxRate,
		SubtotalCents:      invoice.SubtotalCents,
		DiscountCents:      invoice.DiscountCents,
		TaxCents:           invoice.TaxCents,
		DepositCreditCents: invoice.DepositCreditCents,
		DepositExcessCents: invoice.DepositExcessCents,
		TotalCents:         invoice.TotalCents,
		PaidCents:          invoice.PaidCents,
		Message:            invoice.Message,
		PublicToken:        invoice.PublicToken,
		Now:                tx.Now,
	})
	if err != nil {
		return fmt.Errorf("update invoice %s: %w", invoice.ID, err)
	}
	return nil
}

// findStandardInvoice returns the non-void standard invoice of a job, or nil. jobID may be nil.
func findStandardInvoice(ctx context.Context, tx *database.Tx, jobID *uuid.UUID) (*queries.Invoice, error) {
	if jobID == nil {
		return nil, nil
	}
	invoice, err := tx.GetStandardInvoiceOfJob(ctx, jobID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read standard invoice of job %s: %w", jobID, err)
	}
	return &invoice, nil
}
