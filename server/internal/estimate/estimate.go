// Package estimate holds the rules of estimates. Their lines, arithmetic and validation are those of invoices.
package estimate

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tallyvan/internal/apperror"
	"tallyvan/internal/billing"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/job"
	"tallyvan/internal/lineitem"
	"tallyvan/internal/money"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// The values of estimates.status.
const (
	StatusDraft    = "draft"
	StatusSent     = "sent"
	StatusApproved = "approved"
	StatusDeclined = "declined"
)

// Record locates an estimate's document.
var Record = database.RecordType{Name: "estimate", Table: "estimates", View: "estimate_documents", IsStored: true}

// Get returns an estimate that the caller may see.
func Get(ctx context.Context, tx *database.Tx, id uuid.UUID) (queries.Estimate, error) {
	estimate, err := tx.GetEstimate(ctx, id)
	return estimate, database.WrapLookupError(err, Record.Name)
}

// Create numbers and stores a draft. An id that exists changes nothing.
func Create(ctx context.Context, tx *database.Tx, input openapi.EstimateInput) (uuid.UUID, error) {
	id := fields.GetOrNewID(input.ID)
	var exists bool
	err := tx.RunAsSystem(ctx, func() (err error) {
		exists, err = tx.HasEstimate(ctx, id)
		return err
	})
	if err != nil || exists {
		return id, err
	}

	jobID := fields.ToPointer(input.JobID)
	defaultTaxRate, err := billing.ResolveDefaultTaxRate(ctx, tx, input.ClientID, jobID)
	if err != nil {
		return id, err
	}
	expiryDate, err := billing.ResolveDate("expiryDate", input.ExpiryDate, nil)
	if err != nil {
		return id, err
	}
	estimate, err := tx.InsertEstimate(ctx, queries.InsertEstimateParams{
		ID:            id,
		ClientID:      input.ClientID,
		JobID:         jobID,
		Title:         fields.GetOrZero(input.Title),
		ExpiryDate:    expiryDate,
		TaxRate:       fields.GetOr((*decimal.Decimal)(input.TaxRate), defaultTaxRate),
		DiscountCents: fields.GetOrZero(input.DiscountCents),
		Message:       fields.GetOrZero(input.Message),
		Now:           tx.Now,
	})
	if err != nil {
		return id, fmt.Errorf("insert estimate %s: %w", id, err)
	}
	if err := lineitem.InsertAll(ctx, tx, lineitem.NewEstimateParent(id), fields.GetOrZero(input.LineItems)); err != nil {
		return id, err
	}
	if err := deriveTotals(ctx, tx, &estimate); err != nil {
		return id, err
	}
	if err := billing.ValidateDiscount(input.DiscountCents, estimate.SubtotalCents); err != nil {
		return id, err
	}
	return id, save(ctx, tx, estimate)
}

// Recalculate stores the totals of an estimate after a change to its lines.
func Recalculate(ctx context.Context, tx *database.Tx, id uuid.UUID) error {
	estimate, err := Get(ctx, tx, id)
	if err != nil || estimate.Status == StatusApproved {
		return err
	}
	if err := deriveTotals(ctx, tx, &estimate); err != nil {
		return err
	}
	return save(ctx, tx, estimate)
}

// CreateJob is job.Create that also links the job to input.EstimateID, if it has one.
func CreateJob(ctx context.Context, tx *database.Tx, input openapi.JobInput) (uuid.UUID, error) {
	jobID, err := job.Create(ctx, tx, input)
	if estimateID := fields.ToPointer(input.EstimateID); err == nil && estimateID != nil {
		err = linkJob(ctx, tx, *estimateID, jobID)
	}
	return jobID, err
}

// linkJob records that an estimate became a job. A job without lines receives copies of the estimate's.
func linkJob(ctx context.Context, tx *database.Tx, id, jobID uuid.UUID) error {
	estimate, err := Get(ctx, tx, id)
	switch {
	case err != nil || (estimate.IsConverted && *estimate.JobID == jobID):
		return err
	case estimate.IsConverted:
		return apperror.NewConflict("This estimate has already been turned into a job.")
	}
	updatedCount, err := tx.ConvertEstimate(ctx, queries.ConvertEstimateParams{ID: id, JobID: jobID, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("link estimate %s to job %s: %w", id, jobID, err)
	}
	if updatedCount == 0 {
		return apperror.NewValidation("clientId", "That estimate belongs to another client.")
	}

	parent := lineitem.NewJobParent(jobID)
	if jobLines, err := lineitem.List(ctx, tx, parent); err != nil || len(jobLines) > 0 {
		return err
	}
	copies, err := lineitem.ListCopies(ctx, tx, lineitem.NewEstimateParent(id))
	if err != nil {
		return err
	}
	return lineitem.InsertAll(ctx, tx, parent, copies)
}

func deriveTotals(ctx context.Context, tx *database.Tx, estimate *queries.Estimate) error {
	adjustments := money.Adjustments{TaxRate: estimate.TaxRate, DiscountCents: estimate.DiscountCents}
	totals, err := lineitem.CalculateTotals(ctx, tx, lineitem.NewEstimateParent(estimate.ID), adjustments)
	estimate.SubtotalCents, estimate.TaxCents, estimate.TotalCents = totals.SubtotalCents, totals.TaxCents, totals.TotalCents
	return err
}

func save(ctx context.Context, tx *database.Tx, estimate queries.Estimate) error {
	err := tx.UpdateEstimate(ctx, queries.UpdateEstimateParams{
		ID:            estimate.ID,
		Title:         estimate.Title,
		Status:        estimate.Status,
		IssueDate:     estimate.IssueDate,
		ExpiryDate:    estimate.ExpiryDate,
		TaxRate:       estimate.TaxRate,
		SubtotalCents: estimate.SubtotalCents,
		DiscountCents: estimate.DiscountCents,
		TaxCents:      estimate.TaxCents,
		TotalCents:    estimate.TotalCents,
		Message:       estimate.Message,
		SignerName:    estimate.SignerName,
		SignaturePath: estimate.SignaturePath,
		DecidedAt:     estimate.DecidedAt,
		PublicToken:   estimate.PublicToken,
		Now:           tx.Now,
	})
	if err != nil {
		return fmt.Errorf("update estimate %s: %w", estimate.ID, err)
	}
	return nil
}
