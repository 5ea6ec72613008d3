package billing

import (
	"context"
	"crypto/rand"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/lineitem"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
	"tallyvan/internal/task"
)

var (
	errInvoiceVoid    = apperror.NewConflict("This invoice is void.")
	errCardInProgress = apperror.NewConflict("A card payment is in progress on this invoice. Wait for it to finish.")
)

// UpdateInvoice edits an invoice, then applies the status change if update has one.
func UpdateInvoice(ctx context.Context, tx *database.Tx, id uuid.UUID, update openapi.InvoiceUpdate) error {
	invoice, err := GetInvoice(ctx, tx, id)
	if err != nil {
		return err
	}
	status := string(fields.GetOrZero(update.Status))
	if status == StatusVoid {
		return voidInvoice(ctx, tx, invoice)
	}
	switch invoice.Status {
	case StatusVoid:
		return errInvoiceVoid
	case StatusDraft:
		if err := editDraft(ctx, tx, &invoice, update); err != nil {
			return err
		}
		if status == StatusSent {
			return issueInvoice(ctx, tx, &invoice, update.IssueDate)
		}
		return saveInvoice(ctx, tx, invoice)
	default:
		return editIssuedInvoice(ctx, tx, invoice, update)
	}
}

func editDraft(ctx context.Context, tx *database.Tx, draft *queries.Invoice, update openapi.InvoiceUpdate) error {
	var err error
	if draft.DueDate, err = ResolveDate("dueDate", update.DueDate, draft.DueDate); err != nil {
		return err
	}
	fields.Assign(&draft.Message, update.Message)
	fields.Assign(&draft.DiscountCents, update.DiscountCents)
	fields.Assign(&draft.TaxRate, (*decimal.Decimal)(update.TaxRate))
	if draft.InvoiceType == TypeDeposit && !draft.TaxRate.IsZero() {
		return apperror.NewValidation("taxRate", "A deposit isn't taxed. The job's invoice carries all the tax.")
	}
	if update.LineItems != nil {
		if err := lineitem.ReplaceAll(ctx, tx, lineitem.NewInvoiceParent(draft.ID), *update.LineItems); err != nil {
			return err
		}
	}
	if err := deriveTotals(ctx, tx, draft); err != nil {
		return err
	}
	return ValidateDiscount(update.DiscountCents, draft.SubtotalCents)
}

func editIssuedInvoice(ctx context.Context, tx *database.Tx, invoice queries.Invoice, update openapi.InvoiceUpdate) error {
	if update.LineItems != nil ||
		fields.GetOr(update.Message, invoice.Message) != invoice.Message ||
		fields.GetOr(update.DiscountCents, invoice.DiscountCents) != invoice.DiscountCents ||
		!fields.GetOr((*decimal.Decimal)(update.TaxRate), invoice.TaxRate).Equal(invoice.TaxRate) {
		return apperror.NewConflict("This invoice has been issued, so only its due date can be changed.")
	}
	// A second Send keeps the dates of the first.
	if update.Status != nil {
		return nil
	}
	var err error
	if invoice.DueDate, err = ResolveDate("dueDate", update.DueDate, invoice.DueDate); err != nil {
		return err
	}
	if invoice.DueDate == nil {
		return apperror.NewValidation("dueDate", "Choose a due date.")
	}
	return saveInvoice(ctx, tx, invoice)
}

// issueInvoice fixes the dates, the amounts and the parties of a draft. issueDate may be nil.
func issueInvoice(ctx context.Context, tx *database.Tx, draft *queries.Invoice, issueDate *types.Date) error {
	settings, err := GetSettings(ctx, tx)
	if err != nil {
		return err
	}
	date, err := ResolveIssueDate(issueDate, settings)
	if err != nil {
		return err
	}
	draft.IssueDate = &date
	if draft.DueDate == nil {
		draft.DueDate = new(date.AddDate(0, 0, int(settings.PaymentTermsDays)))
	}
	draft.DiscountCents = min(draft.DiscountCents, draft.SubtotalCents)
	draft.Status = deriveIssuedStatus(*draft)
	draft.PublicToken = new(rand.Text())
	if err := saveInvoice(ctx, tx, *draft); err != nil {
		return err
	}
	if draft.InvoiceType == TypeDeposit {
		if err := updateDepositCredit(ctx, tx, *draft, lateDepositMessage); err != nil {
			return err
		}
	}
	return tx.Enqueue(ctx, task.StoreInvoiceFile{OrgID: tx.OrgID, InvoiceID: draft.ID}, nil)
}

// getIssuedInvoice returns an invoice that is not void, and issues it first if it is a draft.
func getIssuedInvoice(ctx context.Context, tx *database.Tx, id uuid.UUID) (queries.Invoice, error) {
	invoice, err := GetInvoice(ctx, tx, id)
	switch {
	case err != nil:
	case invoice.Status == StatusVoid:
		err = errInvoiceVoid
	case invoice.Status == StatusDraft:
		err = issueWithoutSend(ctx, tx, &invoice)
	}
	return invoice, err
}

// issueWithoutSend issues a draft today. A due date that has passed gives way to the payment terms, as in the app's Send.
func issueWithoutSend(ctx context.Context, tx *database.Tx, draft *queries.Invoice) error {
	settings, err := GetSettings(ctx, tx)
	if err != nil {
		return err
	}
	if draft.DueDate != nil && draft.DueDate.Before(settings.EditDate) {
		draft.DueDate = nil
	}
	return issueInvoice(ctx, tx, draft, nil)
}

func voidInvoice(ctx context.Context, tx *database.Tx, invoice queries.Invoice) error {
	if err := tx.RequireManager("void an invoice"); err != nil {
		return err
	}
	sums, err := tx.SumPayments(ctx, invoice.ID)
	switch {
	case err != nil:
		return fmt.Errorf("sum payments of invoice %s: %w", invoice.ID, err)
	case invoice.Status == StatusVoid:
		return nil
	case sums.ReservedCents > 0:
		return errCardInProgress
	case sums.PaidCents > 0:
		return apperror.NewConflict("Reverse the payments on this invoice first.")
	}
	isIssuedDeposit := invoice.InvoiceType == TypeDeposit && invoice.Status != StatusDraft
	invoice.Status = StatusVoid
	if err := saveInvoice(ctx, tx, invoice); err != nil || !isIssuedDeposit {
		return err
	}
	return updateDepositCredit(ctx, tx, invoice, "This deposit is credited on the job's invoice. Void that invoice first.")
}
