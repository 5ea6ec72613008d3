package estimate

import (
	"context"
	"crypto/rand"
	"fmt"
	"reflect"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tallyvan/internal/apperror"
	"tallyvan/internal/billing"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/lineitem"
	"tallyvan/internal/openapi"
	"tallyvan/internal/pdf"
	"tallyvan/internal/queries"
)

const defaultValidityDayCount = 30

// IsExpired reports whether a sent estimate's expiry date is before today, a date in the organisation's time zone.
func IsExpired(estimate queries.Estimate, today time.Time) bool {
	return estimate.Status == StatusSent && estimate.ExpiryDate != nil && estimate.ExpiryDate.Before(today)
}

// Update edits an estimate, then applies the status change if update has one.
func Update(ctx context.Context, tx *database.Tx, id uuid.UUID, update openapi.EstimateUpdate) error {
	estimate, err := Get(ctx, tx, id)
	if err != nil {
		return err
	}
	if update.AddedToJobAt != nil {
		err := markAddedToJob(ctx, tx, estimate, *update.AddedToJobAt)
		if update.AddedToJobAt = nil; err != nil || reflect.ValueOf(update).IsZero() {
			return err
		}
	}
	status := string(fields.GetOrZero(update.Status))
	if estimate.Status == StatusApproved {
		// A second approval, or a Send that arrives late, keeps the first signature.
		if status == StatusApproved || status == StatusSent {
			return nil
		}
		return apperror.NewConflict("This estimate has been approved, so it can't be changed.")
	}
	if err := editFields(ctx, tx, &estimate, update); err != nil {
		return err
	}
	if status != "" {
		if err := changeStatus(ctx, tx, &estimate, status, update); err != nil {
			return err
		}
	}
	return save(ctx, tx, estimate)
}

// Answer is a client's reply on their page. Unlike a member, a client may answer only once, and only before expiry.
func Answer(ctx context.Context, tx *database.Tx, id uuid.UUID, answer openapi.EstimateUpdate) error {
	estimate, err := Get(ctx, tx, id)
	if err != nil {
		return err
	}
	settings, err := billing.GetSettings(ctx, tx)
	switch {
	case err != nil || estimate.Status == string(*answer.Status):
		return err
	case estimate.Status != StatusSent:
		return apperror.NewConflict("This estimate has already been " + estimate.Status + ".")
	case IsExpired(estimate, settings.Today):
		return apperror.NewConflict("This estimate has expired.")
	default:
		return Update(ctx, tx, id, answer)
	}
}

func markAddedToJob(ctx context.Context, tx *database.Tx, estimate queries.Estimate, addedAt time.Time) error {
	if estimate.JobID == nil {
		return apperror.NewValidation("addedToJobAt", "This estimate wasn't made from a job.")
	}
	if err := billing.ValidateYear("addedToJobAt", addedAt); err != nil {
		return err
	}
	if err := tx.MarkEstimateAddedToJob(ctx, queries.MarkEstimateAddedToJobParams{ID: estimate.ID, AddedAt: addedAt, Now: tx.Now}); err != nil {
		return fmt.Errorf("mark estimate %s as added to its job: %w", estimate.ID, err)
	}
	return nil
}

func editFields(ctx context.Context, tx *database.Tx, estimate *queries.Estimate, update openapi.EstimateUpdate) error {
	var err error
	if estimate.ExpiryDate, err = billing.ResolveDate("expiryDate", update.ExpiryDate, estimate.ExpiryDate); err != nil {
		return err
	}
	fields.Assign(&estimate.Title, update.Title)
	fields.Assign(&estimate.Message, update.Message)
	fields.Assign(&estimate.DiscountCents, update.DiscountCents)
	fields.Assign(&estimate.TaxRate, (*decimal.Decimal)(update.TaxRate))
	if update.LineItems != nil {
		if err := lineitem.ReplaceAll(ctx, tx, lineitem.NewEstimateParent(estimate.ID), *update.LineItems); err != nil {
			return err
		}
	}
	if err := deriveTotals(ctx, tx, estimate); err != nil {
		return err
	}
	return billing.ValidateDiscount(update.DiscountCents, estimate.SubtotalCents)
}

func changeStatus(ctx context.Context, tx *database.Tx, estimate *queries.Estimate, status string, update openapi.EstimateUpdate) error {
	settings, err := billing.GetSettings(ctx, tx)
	if err != nil {
		return err
	}
	if status == StatusSent || estimate.IssueDate == nil {
		issueDate, err := billing.ResolveIssueDate(update.IssueDate, settings)
		if err != nil {
			return err
		}
		estimate.IssueDate = &issueDate
	}
	if estimate.PublicToken == nil {
		estimate.PublicToken = new(rand.Text())
	}
	estimate.Status = status
	if status == StatusSent {
		estimate.DecidedAt = nil
		// A stored date that has passed would make the estimate expire on arrival.
		if estimate.ExpiryDate == nil || (!update.ExpiryDate.IsSpecified() && estimate.ExpiryDate.Before(*estimate.IssueDate)) {
			estimate.ExpiryDate = new(estimate.IssueDate.AddDate(0, 0, defaultValidityDayCount))
		}
		return nil
	}

	estimate.DecidedAt = &settings.EditedAt
	// An implausible time comes from a wrong device clock, and must not cost the signature.
	if decidedAt := update.DecidedAt; decidedAt != nil && decidedAt.Before(tx.Now) && billing.ValidateYear("decidedAt", *decidedAt) == nil {
		estimate.DecidedAt = decidedAt
	}
	if status == StatusApproved {
		return recordApproval(estimate, update)
	}
	return nil
}

func recordApproval(estimate *queries.Estimate, update openapi.EstimateUpdate) error {
	signerName := strings.TrimSpace(fields.GetOrZero(fields.ToPointer(update.SignerName)))
	signaturePath := fields.ToPointer(update.SignaturePath)
	switch {
	case fields.GetOr(update.SignedTotalCents, estimate.TotalCents) != estimate.TotalCents:
		return apperror.NewConflict("The total of this estimate changed before the approval arrived. Check it and approve again.")
	case signerName == "":
		return apperror.NewValidation("signerName", "Enter the name of the person who approves.")
	case signaturePath != nil && !pdf.IsValidSignaturePath(*signaturePath):
		return apperror.NewValidation("signaturePath", "That signature couldn't be read. Sign again.")
	}
	estimate.SignerName, estimate.SignaturePath = &signerName, signaturePath
	estimate.DiscountCents = min(estimate.DiscountCents, estimate.SubtotalCents)
	return nil
}
