package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/queries"
)

// ReserveCardPayment inserts a pending payment by the transaction's member, and issues a draft.
// Until it is settled or cancelled, its amount is not payable, and the invoice takes no other card and no void.
func ReserveCardPayment(ctx context.Context, tx *database.Tx, paymentID, invoiceID uuid.UUID, amountCents int64) error {
	location, err := locatePayment(ctx, tx, paymentID)
	switch {
	case err != nil:
		return err
	case location.IsApplied || location.WasUnapplied:
		return apperror.NewConflict("That payment has already been recorded.")
	case amountCents <= 0:
		return apperror.NewValidation("amountCents", "Enter an amount above zero.")
	}
	return insertPayment(ctx, tx, queries.InsertPaymentParams{
		ID:          paymentID,
		InvoiceID:   invoiceID,
		AmountCents: amountCents,
		Method:      methodCard,
		Status:      PaymentPending,
		ReceivedAt:  tx.Now,
		RecordedBy:  tx.MemberID,
		RecordedAt:  tx.Now,
	})
}

// SettleCardPayment makes a pending payment succeeded or failed, and leaves any other as it is.
// The caller authorises it: it also reaches a payment that the member can no longer see.
func SettleCardPayment(ctx context.Context, tx *database.Tx, paymentID uuid.UUID, isApproved bool, processorRef *string) error {
	return changeCardPayment(ctx, tx, paymentID, PaymentPending, func(payment queries.Payment) error {
		params := queries.SettlePaymentParams{ID: paymentID, Status: PaymentFailed, ProcessorRef: processorRef, Now: tx.Now}
		if isApproved {
			params.Status = PaymentSucceeded
		}
		if err := tx.SettlePayment(ctx, params); err != nil {
			return fmt.Errorf("settle payment %s: %w", paymentID, err)
		}
		return updatePaidCents(ctx, tx, payment.InvoiceID)
	})
}

// RefundCardPayment records a refund that the processor has confirmed. The caller authorises it.
func RefundCardPayment(ctx context.Context, tx *database.Tx, paymentID uuid.UUID, reason string, refundedBy uuid.UUID) error {
	return changeCardPayment(ctx, tx, paymentID, PaymentSucceeded, func(payment queries.Payment) error {
		return markRefunded(ctx, tx, payment, reason, refundedBy)
	})
}

// CancelCardPayment deletes a pending payment for which no card was read. The caller authorises it.
func CancelCardPayment(ctx context.Context, tx *database.Tx, paymentID uuid.UUID) error {
	return tx.RunAsSystem(ctx, func() error {
		if err := tx.DeletePendingPayment(ctx, paymentID); err != nil {
			return fmt.Errorf("delete pending payment %s: %w", paymentID, err)
		}
		return nil
	})
}

// changeCardPayment runs change under the system role if the payment has expectedStatus.
func changeCardPayment(ctx context.Context, tx *database.Tx, paymentID uuid.UUID, expectedStatus string, change func(queries.Payment) error) error {
	return tx.RunAsSystem(ctx, func() error {
		payment, err := tx.GetPayment(ctx, paymentID)
		if err != nil || payment.Status != expectedStatus {
			return database.WrapLookupError(err, PaymentRecord.Name)
		}
		return change(payment)
	})
}
