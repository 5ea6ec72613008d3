// Package lineitem stores the line items of jobs, invoices and estimates.
package lineitem

import (
	"context"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// Parent is the record that a line item belongs to.
type Parent struct {
	Type openapi.LineParentType
	ID   uuid.UUID
}

// NewJobParent refers to a job.
func NewJobParent(id uuid.UUID) Parent { return Parent{openapi.LineParentTypeJob, id} }

// NewInvoiceParent refers to an invoice.
func NewInvoiceParent(id uuid.UUID) Parent { return Parent{openapi.LineParentTypeInvoice, id} }

// NewEstimateParent refers to an estimate.
func NewEstimateParent(id uuid.UUID) Parent { return Parent{openapi.LineParentTypeEstimate, id} }

func getParent(line queries.LineItem) Parent {
	switch {
	case line.JobID != nil:
		return NewJobParent(*line.JobID)
	case line.InvoiceID != nil:
		return NewInvoiceParent(*line.InvoiceID)
	default:
		return NewEstimateParent(*line.EstimateID)
	}
}

// getColumns returns the three parent columns, of which two are nil.
func (parent Parent) getColumns() (columns queries.ListLineItemsParams) {
	switch parent.Type {
	case openapi.LineParentTypeJob:
		columns.JobID = &parent.ID
	case openapi.LineParentTypeInvoice:
		columns.InvoiceID = &parent.ID
	case openapi.LineParentTypeEstimate:
		columns.EstimateID = &parent.ID
	}
	return columns
}

// requireEditable refuses a parent that is hidden from the caller or whose lines are frozen.
func (parent Parent) requireEditable(ctx context.Context, tx *database.Tx) error {
	var isFrozen bool
	var message string
	var err error
	switch parent.Type {
	case openapi.LineParentTypeJob:
		isFrozen, err = tx.IsJobInvoiced(ctx, parent.ID)
		message = "This job has been invoiced. Change the lines on its invoice."
	case openapi.LineParentTypeInvoice:
		var invoice queries.Invoice
		invoice, err = tx.GetInvoice(ctx, parent.ID)
		isFrozen = invoice.Status != string(openapi.InvoiceStatusDraft)
		message = "This invoice is no longer a draft, so its lines can't be changed."
	case openapi.LineParentTypeEstimate:
		var estimate queries.Estimate
		estimate, err = tx.GetEstimate(ctx, parent.ID)
		isFrozen = estimate.Status == string(openapi.EstimateUpdateStatusApproved)
		message = "This estimate has been approved, so its lines can't be changed."
	}
	if err == nil && isFrozen {
		return apperror.NewConflict(message)
	}
	return database.WrapLookupError(err, string(parent.Type))
}
