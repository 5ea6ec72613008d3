package billing

import (
	"context"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

const lateDepositMessage = "This job's invoice has been issued, so it can't take another deposit."

// prepareDeposit validates a new deposit and makes its line non-taxable.
func prepareDeposit(ctx context.Context, tx *database.Tx, jobID *uuid.UUID, lines []openapi.LineItemInput) error {
	if jobID == nil {
		return apperror.NewValidation("jobId", "Choose the job that this deposit is for.")
	}
	if len(lines) != 1 {
		return apperror.NewValidation("lineItems", "A deposit has exactly one line.")
	}
	lines[0].Taxable = new(false)
	_, err := findCreditingDraft(ctx, tx, jobID, lateDepositMessage)
	return err
}

// findCreditingDraft returns the job's standard invoice while it is a draft, or nil when the job has none.
// Once that invoice is issued its deposit credit is fixed, and the result is a refusal with refusalMessage.
func findCreditingDraft(ctx context.Context, tx *database.Tx, jobID *uuid.UUID, refusalMessage string) (*queries.Invoice, error) {
	standard, err := findStandardInvoice(ctx, tx, jobID)
	if standard != nil && standard.Status != StatusDraft {
		return nil, apperror.NewConflict(refusalMessage)
	}
	return standard, err
}

// updateDepositCredit follows the issue or the void of a deposit.
func updateDepositCredit(ctx context.Context, tx *database.Tx, deposit queries.Invoice, refusalMessage string) error {
	draft, err := findCreditingDraft(ctx, tx, deposit.JobID, refusalMessage)
	if err != nil || draft == nil {
		return err
	}
	return RecalculateInvoice(ctx, tx, draft.ID)
}
