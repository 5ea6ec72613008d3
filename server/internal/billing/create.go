package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/lineitem"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// CreateInvoice numbers and stores a draft. An id that exists changes nothing.
func CreateInvoice(ctx context.Context, tx *database.Tx, input openapi.InvoiceInput) (uuid.UUID, error) {
	id := fields.GetOrNewID(input.ID)
	var exists bool
	err := tx.RunAsSystem(ctx, func() (err error) {
		exists, err = tx.HasInvoice(ctx, id)
		return err
	})
	if err != nil || exists {
		return id, err
	}

	params, lines, err := prepareInvoice(ctx, tx, input)
	if err != nil {
		return id, err
	}
	params.ID = id
	invoice, err := tx.InsertInvoice(ctx, params)
	if err != nil {
		return id, fmt.Errorf("insert invoice %s: %w", id, err)
	}
	if err := lineitem.InsertAll(ctx, tx, lineitem.NewInvoiceParent(id), lines); err != nil {
		return id, err
	}
	if err := deriveTotals(ctx, tx, &invoice); err != nil {
		return id, err
	}
	if err := ValidateDiscount(input.DiscountCents, invoice.SubtotalCents); err != nil {
		return id, err
	}
	// An estimate's discount can exceed what is left of its lines.
	invoice.DiscountCents = min(invoice.DiscountCents, invoice.SubtotalCents)
	return id, saveInvoice(ctx, tx, invoice)
}

// prepareInvoice validates input and fills in its defaults.
func prepareInvoice(ctx context.Context, tx *database.Tx, input openapi.InvoiceInput) (queries.InsertInvoiceParams, []openapi.LineItemInput, error) {
	params := queries.InsertInvoiceParams{
		ClientID:    input.ClientID,
		JobID:       fields.ToPointer(input.JobID),
		InvoiceType: string(fields.GetOr(input.InvoiceType, TypeStandard)),
		Message:     fields.GetOrZero(input.Message),
		Now:         tx.Now,
	}
	lines := fields.GetOrZero(input.LineItems)
	var err error
	if params.DueDate, err = ResolveDate("dueDate", input.DueDate, nil); err != nil {
		return params, nil, err
	}
	if params.TaxRate, err = ResolveDefaultTaxRate(ctx, tx, params.ClientID, params.JobID); err != nil {
		return params, nil, err
	}
	if params.InvoiceType == TypeDeposit {
		params.TaxRate = decimal.Zero
		return params, lines, prepareDeposit(ctx, tx, params.JobID, lines)
	}

	if params.JobID != nil {
		if err := requireJobNotInvoiced(ctx, tx, params.JobID); err != nil {
			return params, nil, err
		}
		if err := copyEstimateTerms(ctx, tx, &params); err != nil {
			return params, nil, err
		}
		if input.LineItems == nil {
			lines, err = lineitem.ListCopies(ctx, tx, lineitem.NewJobParent(*params.JobID))
		}
	}
	fields.Assign(&params.TaxRate, (*decimal.Decimal)(input.TaxRate))
	fields.Assign(&params.DiscountCents, input.DiscountCents)
	return params, lines, err
}

// requireJobNotInvoiced needs no lock of its own: the organisation's write lock serialises it with the insert.
func requireJobNotInvoiced(ctx context.Context, tx *database.Tx, jobID *uuid.UUID) error {
	existing, err := findStandardInvoice(ctx, tx, jobID)
	if err != nil || existing == nil {
		return err
	}
	refusal := apperror.NewConflict("This job already has an invoice.")
	refusal.ExistingInvoiceID = &existing.ID
	return refusal
}

// copyEstimateTerms takes the tax rate and the discount from the job's estimate, if it has one.
func copyEstimateTerms(ctx context.Context, tx *database.Tx, params *queries.InsertInvoiceParams) error {
	estimate, err := findJobEstimate(ctx, tx, *params.JobID)
	if err != nil || estimate == nil {
		return err
	}
	params.TaxRate, params.DiscountCents = estimate.TaxRate, estimate.DiscountCents
	return nil
}
