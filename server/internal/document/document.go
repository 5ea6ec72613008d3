// Package document presents an invoice or an estimate to the client. The PDF, the client's page and the mails
// all take their wording and figures from a Document.
package document

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/shopspring/decimal"

	"tallyvan/internal/database"
	"tallyvan/internal/lineitem"
	"tallyvan/internal/money"
	"tallyvan/internal/pdf"
	"tallyvan/internal/queries"
)

// Parties is the JSON of the SQL function build_document_parties.
type Parties struct {
	BusinessName        string `json:"businessName"`
	BusinessAddress     string `json:"businessAddress"`
	BusinessPhone       string `json:"businessPhone"`
	BusinessEmail       string `json:"businessEmail"`
	LicenceNumber       string `json:"licenceNumber"`
	PaymentInstructions string `json:"paymentInstructions"`
	ClientName          string `json:"clientName"`
	ClientAddress       string `json:"clientAddress"`
	JobTitle            string `json:"jobTitle"`
	JobAddress          string `json:"jobAddress"`
}

// Document is printable content, with the settings that formatted it.
type Document struct {
	pdf.Document
	Names Parties
	// LogoFileName is nil when the organisation has no logo.
	LogoFileName *string
	// Today is the current date in the organisation's time zone.
	Today time.Time

	formatter money.Formatter
	location  *time.Location
	// storedFile is nil unless a stored PDF shows this content.
	storedFile *queries.InvoiceFile
}

// GetFileName returns the name of the document's PDF.
func (d *Document) GetFileName() string { return d.Number + ".pdf" }

// GetContentDisposition returns the header value that has a browser show the PDF, and save it under its file name.
func (d *Document) GetContentDisposition() string {
	return `inline; filename="` + d.GetFileName() + `"`
}

// FormatCents formats an amount in the organisation's currency.
func (d *Document) FormatCents(cents int64) string { return d.formatter.FormatCents(cents) }

// FormatDate spells out the month, in the order that is usual in the organisation's country.
func (d *Document) FormatDate(date time.Time) string { return date.Format(GetDateLayout(d.Country)) }

// GetDateLayout returns the time.Format layout of a date in country, an ISO 3166-1 alpha-2 code.
func GetDateLayout(country string) string {
	if slices.Contains([]string{"US", "CA", "PH"}, country) {
		return "January 2, 2006"
	}
	return "2 January 2006"
}

// startDocument fills in everything that invoices and estimates have in common above the totals.
func startDocument(ctx context.Context, tx *database.Tx, params queries.GetDocumentHeadingParams, parent lineitem.Parent, isTaxed bool) (*Document, error) {
	params.Now = tx.Now
	heading, err := tx.GetDocumentHeading(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("read heading of %s %s: %w", parent.Type, parent.ID, err)
	}
	d := &Document{
		Document:     pdf.Document{Number: heading.Number, Country: heading.Country},
		LogoFileName: heading.LogoFileName,
		Today:        heading.Today,
		formatter:    money.NewFormatter(heading.Currency, heading.Country),
	}
	if d.location, err = time.LoadLocation(heading.Timezone); err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", heading.Timezone, err)
	}
	if err := json.Unmarshal(heading.Parties, &d.Names); err != nil {
		return nil, fmt.Errorf("decode parties of %s: %w", d.Number, err)
	}
	d.addBusiness()
	lines, err := lineitem.List(ctx, tx, parent)
	for _, line := range lines {
		d.addLine(line, isTaxed)
	}
	return d, err
}

func (d *Document) addBusiness() {
	names := d.Names
	d.Business = pdf.Party{Name: names.BusinessName, Details: omitBlank(names.BusinessAddress, names.BusinessPhone, names.BusinessEmail)}
	if names.LicenceNumber != "" {
		label := "Licence "
		if d.Country == "US" {
			label = "License "
		}
		d.Business.Details = append(d.Business.Details, label+names.LicenceNumber)
	}
}

func (d *Document) addParties(clientLabel, jobTitle string) {
	d.Parties = []pdf.Party{{Label: clientLabel, Name: d.Names.ClientName, Details: omitBlank(d.Names.ClientAddress)}}
	if jobTitle != "" {
		d.Parties = append(d.Parties, pdf.Party{Label: "Job", Name: jobTitle, Details: omitBlank(d.Names.JobAddress)})
	}
}

func (d *Document) addLine(line queries.LineItem, isTaxed bool) {
	printed := pdf.Line{
		Description: line.Description,
		Quantity:    d.formatter.FormatNumber(line.Quantity),
		UnitPrice:   d.FormatCents(line.UnitPriceCents),
		Amount:      d.FormatCents(lineitem.ToMoneyLine(line).AmountCents()),
	}
	if isTaxed && !line.Taxable {
		printed.Note = "Not taxed"
	}
	d.Lines = append(d.Lines, printed)
}

// addDate ignores a nil date.
func (d *Document) addDate(label string, date *time.Time) {
	if date != nil {
		d.Dates = append(d.Dates, pdf.Row{Label: label, Value: d.FormatDate(*date)})
	}
}

func (d *Document) addTotals(totals money.Totals, taxRate decimal.Decimal) {
	d.addTotal("Subtotal", totals.SubtotalCents, false)
	if discountCents := min(totals.DiscountCents, totals.SubtotalCents); discountCents > 0 {
		d.addTotal("Discount", -discountCents, false)
	}
	if !taxRate.IsZero() {
		d.addTotal("Tax ("+d.formatter.FormatNumber(taxRate)+"%)", totals.TaxCents, false)
	}
	if totals.DepositCreditCents > 0 {
		d.addTotal("Deposit", -totals.DepositCreditCents, false)
	}
	d.addTotal("Total", totals.TotalCents, true)
}

func (d *Document) addTotal(label string, cents int64, isEmphasised bool) {
	d.Totals = append(d.Totals, pdf.Row{Label: label, Value: d.FormatCents(cents), IsEmphasised: isEmphasised})
}

// addSection ignores blank text.
func (d *Document) addSection(heading, text string) {
	if text = strings.TrimSpace(text); text != "" {
		d.Sections = append(d.Sections, pdf.Section{Heading: heading, Text: text})
	}
}

func omitBlank(values ...string) []string {
	return slices.DeleteFunc(values, func(value string) bool { return strings.TrimSpace(value) == "" })
}
