package billing

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// The values of unapplied_payments.status.
const (
	unappliedOpen      = "open"
	unappliedApplied   = "applied"
	unappliedDismissed = "dismissed"
)

// RecordQueuedPayment is RecordPayment for money that was taken before the server could refuse it.
// A payment that the invoice cannot take is kept as an unapplied payment.
func RecordQueuedPayment(ctx context.Context, tx *database.Tx, input openapi.PaymentInput) (isUnapplied bool, err error) {
	if input.InvoiceID == nil {
		return false, apperror.NewValidation("invoiceId", "Choose the invoice for this payment.")
	}
	// A device clock that was reset must not cost the payment.
	if input.ReceivedAt != nil && ValidateYear("receivedAt", *input.ReceivedAt) != nil {
		input.ReceivedAt = &tx.Now
	}
	payment, err := buildPayment(ctx, tx, *input.InvoiceID, input)
	if err != nil {
		return false, err
	}
	location, err := locatePayment(ctx, tx, payment.ID)
	if err != nil || location.IsApplied || location.WasUnapplied {
		return !location.IsApplied, err
	}

	err = tx.RunInSavepoint(ctx, func() error { return insertPayment(ctx, tx, payment) })
	refusal, isRefused := apperror.As(err)
	if !isRefused {
		return false, err
	}
	return true, tx.RunAsSystem(ctx, func() error {
		return insertUnappliedPayment(ctx, tx, payment, fields.ToPointer(input.ClientID), refusal)
	})
}

func insertUnappliedPayment(ctx context.Context, tx *database.Tx, payment queries.InsertPaymentParams, clientID *uuid.UUID, refusal *apperror.Error) error {
	invoiceExists, err := tx.HasInvoice(ctx, payment.InvoiceID)
	if err != nil {
		return fmt.Errorf("find invoice %s: %w", payment.InvoiceID, err)
	}
	params := queries.InsertUnappliedPaymentParams{
		ID:          payment.ID,
		ClientID:    clientID,
		AmountCents: payment.AmountCents,
		Method:      payment.Method,
		Reference:   payment.Reference,
		ReceivedAt:  payment.ReceivedAt,
		RecordedBy:  payment.RecordedBy,
		RecordedAt:  payment.RecordedAt,
		Reason:      "Its invoice couldn't be saved. The job may have been invoiced on another phone.",
		Now:         tx.Now,
	}
	if invoiceExists {
		params.InvoiceID, params.Reason = &payment.InvoiceID, describeRefusal(refusal)
	}
	if err := tx.InsertUnappliedPayment(ctx, params); err != nil {
		return fmt.Errorf("insert unapplied payment %s: %w", payment.ID, err)
	}
	return nil
}

// describeRefusal rewords a refusal for the owner, who reads it later and did not enter the payment.
func describeRefusal(refusal *apperror.Error) string {
	switch {
	case refusal.Code == apperror.CodeNotFound:
		return "The job was reassigned before this payment arrived."
	case refusal.Field == "amountCents":
		return "It was more than the invoice's balance when it arrived."
	case refusal == errCardInProgress:
		return "A card payment was in progress on the invoice when it arrived."
	default:
		return refusal.Message
	}
}

// ResolveUnappliedPayment applies an unapplied payment to an invoice under the same id, or dismisses it.
// Repeating a resolution changes nothing.
func ResolveUnappliedPayment(ctx context.Context, tx *database.Tx, id uuid.UUID, update openapi.UnappliedPaymentUpdate) error {
	if err := tx.RequireManager("apply or dismiss an unapplied payment"); err != nil {
		return err
	}
	return tx.RunAsSystem(ctx, func() error {
		unapplied, err := tx.GetUnappliedPayment(ctx, id)
		switch {
		case err != nil || unapplied.Status == string(update.Status):
			return database.WrapLookupError(err, PaymentRecord.Name)
		case unapplied.Status != unappliedOpen:
			return apperror.NewConflict("This payment has already been " + unapplied.Status + ".")
		case update.Status == unappliedApplied:
			return applyUnappliedPayment(ctx, tx, unapplied, update.InvoiceID)
		case strings.TrimSpace(fields.GetOrZero(update.DismissalReason)) == "":
			return apperror.NewValidation("dismissalReason", "Enter a reason.")
		default:
			return saveResolution(ctx, tx, id, unappliedDismissed, update.DismissalReason)
		}
	})
}

func applyUnappliedPayment(ctx context.Context, tx *database.Tx, unapplied queries.UnappliedPayment, invoiceID *uuid.UUID) error {
	// A phone leaves an unchanged invoiceId out of its update.
	if invoiceID = cmp.Or(invoiceID, unapplied.InvoiceID); invoiceID == nil {
		return apperror.NewValidation("invoiceId", "Choose the invoice for this payment.")
	}
	err := insertPayment(ctx, tx, queries.InsertPaymentParams{
		ID:          unapplied.ID,
		InvoiceID:   *invoiceID,
		AmountCents: unapplied.AmountCents,
		Method:      unapplied.Method,
		Reference:   unapplied.Reference,
		Status:      PaymentSucceeded,
		ReceivedAt:  unapplied.ReceivedAt,
		RecordedBy:  unapplied.RecordedBy,
		RecordedAt:  unapplied.RecordedAt,
	})
	if err != nil {
		return err
	}
	return saveResolution(ctx, tx, unapplied.ID, unappliedApplied, nil)
}

func reverseUnappliedPayment(ctx context.Context, tx *database.Tx, id uuid.UUID, reason string) error {
	return tx.RunAsSystem(ctx, func() error {
		unapplied, err := tx.GetUnappliedPayment(ctx, id)
		if err != nil || unapplied.Status != unappliedOpen {
			return database.WrapLookupError(err, PaymentRecord.Name)
		}
		if err := authoriseReversal(ctx, tx, unapplied.RecordedBy, unapplied.RecordedAt); err != nil {
			return err
		}
		return saveResolution(ctx, tx, id, unappliedDismissed, &reason)
	})
}

func saveResolution(ctx context.Context, tx *database.Tx, id uuid.UUID, status string, dismissalReason *string) error {
	err := tx.ResolveUnappliedPayment(ctx, queries.ResolveUnappliedPaymentParams{
		ID: id, Status: status, DismissalReason: dismissalReason, ResolvedBy: &tx.MemberID, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("mark unapplied payment %s as %s: %w", id, status, err)
	}
	return nil
}
