package website

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/oapi-codegen/nullable"

	"tallyvan/internal/apperror"
	"tallyvan/internal/contract"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/jsondecimal"
	"tallyvan/internal/openapi"
	"tallyvan/internal/organisation"
	"tallyvan/internal/queries"
	"tallyvan/internal/webpage"
)

const maxInvoiceNumber = 999_999_999

func (s *server) showBusiness(r *request) error {
	ctx, business := r.Context(), r.session.Organisation
	data := struct {
		Timezones                                                           []webpage.Option
		IsCurrencyFixed, HasLogo, IsMailConfigured, IsCardGatewayConfigured bool
	}{
		HasLogo:          business.LogoFileName != nil,
		IsMailConfigured: s.Config.SMTP.IsConfigured(), IsCardGatewayConfigured: s.Config.CardGateway.IsConfigured(),
	}
	err := s.read(r, func(tx *database.Tx) error {
		nextInvoiceNumber, err := tx.GetNextInvoiceNumber(ctx)
		if err != nil {
			return err
		}
		fillBusinessForm(r.form, business, nextInvoiceNumber)
		if data.IsCurrencyFixed, err = tx.HasNumberedDocuments(ctx); err != nil {
			return err
		}
		data.Timezones, err = listTimezoneOptions(ctx, tx, r.form.Get("timezone"))
		return err
	})
	if err != nil {
		return err
	}
	return r.render("business.html", "Business", data)
}

// fillBusinessForm sets the fields that were not submitted. A browser omits disabled fields and unchecked boxes.
func fillBusinessForm(form webpage.Form, business queries.Organisation, nextInvoiceNumber int64) {
	if isSubmitted := form.Has("name"); !isSubmitted {
		form.SetChecked("overdueRemindersEnabled", business.OverdueRemindersEnabled)
		form.SetChecked("visitRemindersEnabled", business.VisitRemindersEnabled)
		form.SetChecked("cardAcceptanceEnabled", business.CardAcceptanceEnabled)
	}
	for name, value := range map[string]any{
		"name": business.Name, "address": fields.GetOrZero(business.Address), "phone": fields.GetOrZero(business.Phone),
		"email": fields.GetOrZero(business.Email), "licenceNumber": fields.GetOrZero(business.LicenceNumber),
		"country": business.Country, "currency": business.Currency, "timezone": business.Timezone,
		"defaultTaxRate": business.DefaultTaxRate, "paymentTermsDays": business.PaymentTermsDays,
		"paymentInstructions": business.PaymentInstructions, "paymentAccountId": fields.GetOrZero(business.PaymentAccountID),
		"nextInvoiceNumber": nextInvoiceNumber, "shownInvoiceNumber": nextInvoiceNumber,
	} {
		if !form.Has(name) {
			form.Set(name, fmt.Sprint(value))
		}
	}
}

func (s *server) updateBusiness(r *request) error {
	update, err := parseBusinessForm(r.form)
	if err != nil {
		return err
	}
	err = s.write(r, func(tx *database.Tx) error {
		if err := organisation.Update(r.Context(), tx, update); err != nil {
			return err
		}
		// An invoice created while the form was open must not make the untouched number an error.
		if r.form.Get("nextInvoiceNumber") == r.form.Get("shownInvoiceNumber") {
			return nil
		}
		return raiseNextInvoiceNumber(r.Context(), tx, r.form.Get("nextInvoiceNumber"))
	})
	return r.redirectUnless(err, "/business?notice=saved")
}

func parseBusinessForm(form webpage.Form) (openapi.OrganisationUpdate, error) {
	getText := func(name string) (text nullable.Nullable[string]) {
		if form.Has(name) {
			text.Set(form.Get(name))
		}
		return text
	}
	update := openapi.OrganisationUpdate{
		Name: new(form.Get("name")), Country: new(form.Get("country")), Timezone: new(form.Get("timezone")),
		Currency: fields.ToPointer(getText("currency")), PaymentInstructions: new(form.Get("paymentInstructions")),
		Address: getText("address"), Phone: getText("phone"), Email: getText("email"),
		LicenceNumber: getText("licenceNumber"), PaymentAccountID: getText("paymentAccountId"),
		OverdueRemindersEnabled: new(form.IsChecked("overdueRemindersEnabled")),
		VisitRemindersEnabled:   new(form.IsChecked("visitRemindersEnabled")),
		CardAcceptanceEnabled:   new(form.IsChecked("cardAcceptanceEnabled")),
		DefaultTaxRate:          new(jsondecimal.Decimal),
	}
	taxRate := strings.NewReplacer(",", ".", "%", "", " ", "").Replace(form.Get("defaultTaxRate"))
	if update.DefaultTaxRate.UnmarshalJSON([]byte("0"+taxRate)) != nil {
		return update, apperror.NewValidation("defaultTaxRate", "Enter a rate from 0 to 30, with up to 3 decimal places.")
	}
	paymentTermsDays, err := strconv.ParseInt(strings.TrimSpace(form.Get("paymentTermsDays")), 10, 32)
	if err != nil {
		return update, apperror.NewValidation("paymentTermsDays", "Enter a whole number of days.")
	}
	update.PaymentTermsDays = new(int32(paymentTermsDays))
	return update, contract.Validate(update)
}

func raiseNextInvoiceNumber(ctx context.Context, tx *database.Tx, text string) error {
	nextNumber, err := strconv.ParseInt(strings.TrimPrefix(strings.ToUpper(strings.TrimSpace(text)), "INV-"), 10, 64)
	if err != nil || nextNumber < 1 || nextNumber > maxInvoiceNumber {
		return apperror.NewValidation("nextInvoiceNumber", "Enter a whole number of up to 9 digits.")
	}
	rowCount, err := tx.RaiseNextInvoiceNumber(ctx, nextNumber)
	if err == nil && rowCount == 0 {
		return apperror.NewValidation("nextInvoiceNumber", "The next invoice number can only go up, so that no number is used twice.")
	}
	return err
}
