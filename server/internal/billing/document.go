package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/queries"
)

// The rules in this file apply to invoices and estimates alike.

const (
	minYear = 2000
	maxYear = 2200
)

// GetSettings returns the organisation's currency and terms, and the time of the current edit.
func GetSettings(ctx context.Context, tx *database.Tx) (queries.GetBillingSettingsRow, error) {
	settings, err := tx.GetBillingSettings(ctx, tx.Now)
	if err != nil {
		return settings, fmt.Errorf("read billing settings: %w", err)
	}
	return settings, nil
}

// ResolveDefaultTaxRate checks that the caller may make a document for the client and the job, which may be nil,
// and returns the rate that it starts with.
func ResolveDefaultTaxRate(ctx context.Context, tx *database.Tx, clientID uuid.UUID, jobID *uuid.UUID) (decimal.Decimal, error) {
	defaults, err := tx.GetDocumentDefaults(ctx, queries.GetDocumentDefaultsParams{ClientID: clientID, JobID: jobID})
	switch {
	case err != nil:
		err = database.WrapLookupError(err, "client")
	case jobID == nil:
		err = tx.RequireManager("create an invoice or estimate without a job")
	case !defaults.IsJobVisible:
		err = apperror.NewNotFound("job")
	case !defaults.IsJobOfClient:
		err = apperror.NewValidation("clientId", "That job belongs to another client.")
	}
	return defaults.TaxRate, err
}

// ValidateDiscount refuses a discount that the user entered above the subtotal. discountCents may be nil.
func ValidateDiscount(discountCents *int64, subtotalCents int64) error {
	if discountCents != nil && *discountCents > subtotalCents {
		return apperror.NewValidation("discountCents", "The discount can't be more than the subtotal.")
	}
	return nil
}

// ValidateYear refuses a date that is outside any plausible range.
func ValidateYear(field string, date time.Time) error {
	if date.Year() < minYear || date.Year() > maxYear {
		return apperror.NewValidation(field, fmt.Sprintf("Choose a date between %d and %d.", minYear, maxYear))
	}
	return nil
}

// ResolveDate returns the validated value of a nullable date field, or current when the field is absent.
func ResolveDate(field string, value nullable.Nullable[types.Date], current *time.Time) (*time.Time, error) {
	if !value.IsSpecified() {
		return current, nil
	}
	if value.IsNull() {
		return nil, nil
	}
	date := value.MustGet().Time
	return &date, ValidateYear(field, date)
}

// ResolveIssueDate returns the day of the tap that issued a document. requested may be nil.
// A date after today can only come from a wrong device clock, and becomes today.
func ResolveIssueDate(requested *types.Date, settings queries.GetBillingSettingsRow) (time.Time, error) {
	switch {
	case requested == nil:
		return settings.EditDate, nil
	case requested.After(settings.Today):
		return settings.Today, nil
	default:
		return requested.Time, ValidateYear("issueDate", requested.Time)
	}
}
