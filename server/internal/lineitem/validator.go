package lineitem

import (
	"context"
	"fmt"
	"strings"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/money"
	"tallyvan/internal/openapi"
)

const maxUnitPriceMajorUnits = 1_000_000

// Validator checks the rules of a line or a price book item that the API contract cannot express.
type Validator struct {
	maxUnitPriceCents int64
	formatter         money.Formatter
}

// NewValidator returns the Validator for the organisation's currency.
func NewValidator(ctx context.Context, tx *database.Tx) (Validator, error) {
	settings, err := tx.GetBillingSettings(ctx, tx.Now)
	if err != nil {
		return Validator{}, fmt.Errorf("read billing settings: %w", err)
	}
	validator := Validator{maxUnitPriceMajorUnits, money.NewFormatter(settings.Currency, settings.Country)}
	for range settings.CurrencyDigits {
		validator.maxUnitPriceCents *= 10
	}
	return validator, nil
}

// ValidateLines validates the lineItems field of a request.
func (v Validator) ValidateLines(lines []openapi.LineItemInput) error {
	for index, line := range lines {
		if err := v.ValidateItem(fmt.Sprintf("lineItems.%d.", index), line.Description, line.UnitPriceCents); err != nil {
			return err
		}
	}
	return nil
}

// ValidateItem prepends fieldPrefix to the field of its error.
func (v Validator) ValidateItem(fieldPrefix, description string, unitPriceCents int64) error {
	if strings.TrimSpace(description) == "" {
		return apperror.NewValidation(fieldPrefix+"description", "Enter a description.")
	}
	if unitPriceCents > v.maxUnitPriceCents {
		return apperror.NewValidation(fieldPrefix+"unitPriceCents",
			"Enter a price of "+v.formatter.FormatCents(v.maxUnitPriceCents)+" or less.")
	}
	return nil
}
