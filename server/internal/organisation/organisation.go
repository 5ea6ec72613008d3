// Package organisation holds the rules for a business's settings and its members.
package organisation

import (
	"context"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/nyaruka/phonenumbers"
	"github.com/shopspring/decimal"

	"tallyvan/internal/apperror"
	"tallyvan/internal/contract"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/money"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// Record describes the organisations table.
var Record = database.RecordType{Name: "business", Table: "organisations", View: "organisation_documents"}

var timezonePattern = regexp.MustCompile(`^(UTC|[A-Z][A-Za-z]+(/[A-Z][A-Za-z0-9_+-]*)+)$`)

// Input holds the settings that a new organisation needs.
type Input struct {
	Name     string
	Currency string
	Timezone string
	Country  string
}

// Create inserts an organisation without members. tx must come from DB.RunAcrossOrganisations.
func Create(ctx context.Context, tx *database.Tx, input Input) (uuid.UUID, error) {
	update := openapi.OrganisationUpdate{Name: &input.Name, Currency: &input.Currency, Timezone: &input.Timezone, Country: &input.Country}
	if err := contract.Validate(update); err != nil {
		return uuid.Nil, err
	}
	row := queries.Organisation{ID: uuid.New()}
	if err := applyUpdate(&row, update); err != nil {
		return uuid.Nil, err
	}
	err := tx.InsertOrganisation(ctx, queries.InsertOrganisationParams{
		ID: row.ID, Name: row.Name, Currency: row.Currency, CurrencyDigits: row.CurrencyDigits,
		Timezone: row.Timezone, Country: row.Country, Now: tx.Now,
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert organisation %q: %w", row.Name, err)
	}
	return row.ID, nil
}

// Update changes the settings that update holds.
func Update(ctx context.Context, tx *database.Tx, update openapi.OrganisationUpdate) error {
	if err := tx.RequireManager("change the business settings"); err != nil {
		return err
	}
	stored, err := tx.GetOrganisation(ctx)
	if err != nil {
		return database.WrapLookupError(err, Record.Name)
	}
	row := stored
	if err := applyUpdate(&row, update); err != nil {
		return err
	}
	if !fields.IsEqual(row.PaymentAccountID, stored.PaymentAccountID) {
		if err := tx.RequireOwner("change the payment account"); err != nil {
			return err
		}
	}
	if row.Currency != stored.Currency {
		if err := validateCurrencyChange(ctx, tx); err != nil {
			return err
		}
	}
	err = tx.UpdateOrganisation(ctx, queries.UpdateOrganisationParams{
		Name: row.Name, Currency: row.Currency, CurrencyDigits: row.CurrencyDigits, Timezone: row.Timezone, Country: row.Country,
		DefaultTaxRate: row.DefaultTaxRate, CardAcceptanceEnabled: row.CardAcceptanceEnabled, PaymentAccountID: row.PaymentAccountID,
		Address: row.Address, Phone: row.Phone, Email: row.Email, LicenceNumber: row.LicenceNumber,
		PaymentTermsDays: row.PaymentTermsDays, PaymentInstructions: row.PaymentInstructions, ServiceTypes: row.ServiceTypes,
		OverdueRemindersEnabled: row.OverdueRemindersEnabled, VisitRemindersEnabled: row.VisitRemindersEnabled, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("update organisation %s: %w", row.ID, err)
	}
	return nil
}

func applyUpdate(row *queries.Organisation, update openapi.OrganisationUpdate) error {
	fields.AssignTrimmed(&row.Name, update.Name)
	fields.AssignTrimmed(&row.Currency, update.Currency)
	fields.AssignTrimmed(&row.Timezone, update.Timezone)
	fields.AssignTrimmed(&row.Country, update.Country)
	fields.Assign(&row.DefaultTaxRate, (*decimal.Decimal)(update.DefaultTaxRate))
	fields.Assign(&row.CardAcceptanceEnabled, update.CardAcceptanceEnabled)
	fields.AssignOptionalText(&row.PaymentAccountID, update.PaymentAccountID)
	fields.AssignOptionalText(&row.Address, update.Address)
	fields.AssignOptionalText(&row.Phone, update.Phone)
	fields.AssignOptionalText(&row.Email, update.Email)
	fields.AssignOptionalText(&row.LicenceNumber, update.LicenceNumber)
	fields.Assign(&row.PaymentTermsDays, update.PaymentTermsDays)
	fields.AssignTrimmed(&row.PaymentInstructions, update.PaymentInstructions)
	fields.Assign(&row.ServiceTypes, update.ServiceTypes)
	fields.Assign(&row.OverdueRemindersEnabled, update.OverdueRemindersEnabled)
	fields.Assign(&row.VisitRemindersEnabled, update.VisitRemindersEnabled)
	row.Currency, row.Country = strings.ToUpper(row.Currency), strings.ToUpper(row.Country)
	row.ServiceTypes = fields.NormaliseList(row.ServiceTypes)

	currencyDigits, isKnownCurrency := money.GetCurrencyDigits(row.Currency)
	row.CurrencyDigits = int32(currencyDigits) //nolint:gosec // A currency has at most four digits.
	switch {
	case row.Name == "":
		return apperror.NewValidation("name", "Name is required.")
	case !isKnownCurrency:
		return apperror.NewValidation("currency", "Use a three-letter currency code, such as USD.")
	case !isKnownTimezone(row.Timezone):
		return apperror.NewValidation("timezone", "Use a time zone name, such as America/Chicago.")
	case !phonenumbers.GetSupportedRegions()[row.Country]:
		return apperror.NewValidation("country", "Use a two-letter country code, such as US.")
	}
	return nil
}

// isKnownTimezone accepts only Area/Location names and UTC. time.LoadLocation also accepts "", "Local" and
// host files such as "posix/UTC", which the app cannot resolve.
func isKnownTimezone(name string) bool {
	_, err := time.LoadLocation(name)
	return err == nil && timezonePattern.MatchString(name)
}

// validateCurrencyChange refuses once amounts were billed, because they are stored without their currency.
func validateCurrencyChange(ctx context.Context, tx *database.Tx) error {
	hasDocuments, err := tx.HasNumberedDocuments(ctx)
	if err != nil {
		return fmt.Errorf("look for invoices and estimates: %w", err)
	}
	if hasDocuments {
		return apperror.NewValidation("currency", "The currency can't be changed once there is an invoice or an estimate.")
	}
	return nil
}
