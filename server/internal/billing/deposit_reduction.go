package billing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/money"
	"tallyvan/internal/queries"
)

var errDepositPaidByCard = apperror.NewConflict(
	"This deposit was paid by card, and a card is refunded only in full. Refund the card payment on the deposit, reduce the deposit here, then take what is due.")

// ReduceDeposits lowers the deposits that an issued invoice credits by its excess, as discounts on them, newest first.
// Unpaid amounts go first. The rest is recorded as returned to the client. Without an excess it changes nothing.
func ReduceDeposits(ctx context.Context, tx *database.Tx, invoiceID uuid.UUID) error {
	invoice, err := GetInvoice(ctx, tx, invoiceID)
	if err != nil {
		return err
	}
	if err := tx.RequireManager("reduce a deposit"); err != nil {
		return err
	}
	switch {
	case invoice.Status == StatusVoid:
		return errInvoiceVoid
	case invoice.Status == StatusDraft:
		return apperror.NewConflict("Send this invoice first, so that its total is final.")
	case invoice.DepositExcessCents == 0:
		return nil
	}
	deposits, err := tx.ListIssuedDeposits(ctx, invoice.JobID)
	if err != nil {
		return fmt.Errorf("list deposits of job %s: %w", invoice.JobID, err)
	}
	refundCents := invoice.DepositExcessCents
	for _, deposit := range deposits {
		refundCents -= deposit.TotalCents - deposit.PaidCents
	}
	for _, deposit := range deposits {
		if refundCents, err = refundPayments(ctx, tx, deposit.ID, refundCents); err != nil {
			return err
		}
	}
	if refundCents > 0 {
		return errDepositPaidByCard
	}
	for _, deposit := range deposits {
		if invoice.DepositExcessCents, err = discountBalance(ctx, tx, deposit.ID, invoice.DepositExcessCents); err != nil {
			return err
		}
	}
	return saveInvoice(ctx, tx, invoice)
}

// refundPayments takes up to refundCents off the deposit's payments other than by card, and returns the remainder.
// A payment's amount is immutable, so it is reversed, and the part that the business keeps is recorded on its date.
func refundPayments(ctx context.Context, tx *database.Tx, depositID uuid.UUID, refundCents int64) (int64, error) {
	payments, err := tx.ListPaymentsOfInvoice(ctx, depositID)
	if err != nil {
		return 0, fmt.Errorf("list payments of invoice %s: %w", depositID, err)
	}
	settings, err := GetSettings(ctx, tx)
	if err != nil {
		return 0, err
	}
	for _, payment := range slices.Backward(payments) {
		if payment.Status == PaymentPending {
			return 0, errCardInProgress
		}
		if refundCents <= 0 || payment.Status != PaymentSucceeded || payment.Method == methodCard {
			continue
		}
		returnedCents := min(refundCents, payment.AmountCents)
		refundCents -= returnedCents
		reason := money.NewFormatter(settings.Currency, settings.Country).FormatCents(returnedCents) + " returned to the client"
		if err := markRefunded(ctx, tx, payment, reason, tx.MemberID); err != nil {
			return 0, err
		}
		if returnedCents == payment.AmountCents {
			continue
		}
		err := insertPayment(ctx, tx, queries.InsertPaymentParams{
			ID: uuid.New(), InvoiceID: depositID, AmountCents: payment.AmountCents - returnedCents, Method: payment.Method,
			Reference: payment.Reference, Status: PaymentSucceeded, ReceivedAt: payment.ReceivedAt,
			RecordedBy: payment.RecordedBy, RecordedAt: payment.RecordedAt,
		})
		if err != nil {
			return 0, err
		}
	}
	return refundCents, nil
}

// discountBalance takes up to excessCents off the deposit's balance, and returns the remainder.
func discountBalance(ctx context.Context, tx *database.Tx, depositID uuid.UUID, excessCents int64) (int64, error) {
	deposit, err := GetInvoice(ctx, tx, depositID)
	discountCents := min(excessCents, deposit.TotalCents-deposit.PaidCents)
	if err != nil || discountCents == 0 {
		return excessCents, err
	}
	deposit.DiscountCents += discountCents
	deposit.TotalCents -= discountCents
	deposit.Status = deriveIssuedStatus(deposit)
	return excessCents - discountCents, saveInvoice(ctx, tx, deposit)
}
