package document

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"tallyvan/internal/apperror"
	"tallyvan/internal/billing"
	"tallyvan/internal/database"
	"tallyvan/internal/lineitem"
	"tallyvan/internal/money"
	"tallyvan/internal/pdf"
	"tallyvan/internal/queries"
)

// TermsHeading is the heading of the section that states the payment terms.
const TermsHeading = "Terms"

var invoiceStatuses = map[string]pdf.Status{
	billing.StatusDraft:         {Text: "Draft", Tone: pdf.ToneNeutral},
	billing.StatusPartiallyPaid: {Text: "Partially paid", Tone: pdf.ToneWarning},
	billing.StatusPaid:          {Text: "Paid", Tone: pdf.ToneSuccess},
	billing.StatusVoid:          {Text: "Void", Tone: pdf.ToneDanger},
}

var paymentMethodLabels = map[string]string{"card_present": "Card", "cash": "Cash", "check": "Check", "other": "Other"}

// BuildInvoice presents invoice as it stands, with its succeeded payments.
func BuildInvoice(ctx context.Context, tx *database.Tx, invoice queries.Invoice) (*Document, error) {
	// A deposit's discount can be added after its PDF was stored.
	isDiscountedDeposit := invoice.InvoiceType == billing.TypeDeposit && invoice.DiscountCents > 0
	if invoice.Status != billing.StatusSent || isDiscountedDeposit {
		return buildInvoiceContent(ctx, tx, invoice)
	}
	d, err := BuildIssuedInvoice(ctx, tx, invoice)
	// A file with missing glyphs is rendered again, because a fallback font may have been configured since.
	if err == nil && d.storedFile != nil && (d.storedFile.MissingGlyphCount > 0 || !d.storedFile.DueDate.Equal(*invoice.DueDate)) {
		d.storedFile = nil
	}
	return d, err
}

// BuildIssuedInvoice presents invoice as it was issued, before any payment or void.
func BuildIssuedInvoice(ctx context.Context, tx *database.Tx, invoice queries.Invoice) (*Document, error) {
	if invoice.IssueDate == nil {
		return nil, apperror.NewConflict("This invoice hasn't been issued.")
	}
	invoice.Status, invoice.PaidCents = billing.StatusSent, 0
	d, err := buildInvoiceContent(ctx, tx, invoice)
	if err != nil {
		return nil, err
	}
	file, err := tx.GetInvoiceFile(ctx, invoice.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return d, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read file metadata of invoice %s: %w", invoice.ID, err)
	}
	d.storedFile = &file
	return d, nil
}

func buildInvoiceContent(ctx context.Context, tx *database.Tx, invoice queries.Invoice) (*Document, error) {
	d, err := startDocument(ctx, tx, queries.GetDocumentHeadingParams{
		Prefix: "INV", Number: invoice.Number, StoredParties: invoice.Parties, ClientID: invoice.ClientID, JobID: invoice.JobID,
	}, lineitem.NewInvoiceParent(invoice.ID), !invoice.TaxRate.IsZero())
	if err != nil {
		return nil, err
	}
	d.Heading, d.Status = "Invoice", invoiceStatuses[invoice.Status]
	if invoice.InvoiceType == billing.TypeDeposit {
		d.Heading = "Deposit invoice"
	}
	d.addParties("Bill to", d.Names.JobTitle)
	d.addDate("Issue date", invoice.IssueDate)
	d.addDate("Due date", invoice.DueDate)
	d.addTotals(money.Totals{
		SubtotalCents:      invoice.SubtotalCents,
		DiscountCents:      invoice.DiscountCents,
		TaxCents:           invoice.TaxCents,
		DepositCreditCents: invoice.DepositCreditCents,
		TotalCents:         invoice.TotalCents,
	}, invoice.TaxRate)

	balanceCents := invoice.TotalCents - invoice.PaidCents
	if invoice.Status == billing.StatusVoid {
		balanceCents = 0
	}
	d.Amount = pdf.Row{Label: "Balance due", Value: d.FormatCents(balanceCents)}
	d.addSection("Message", invoice.Message)
	if balanceCents > 0 {
		d.addSection("How to pay", d.Names.PaymentInstructions)
		d.addSection(TermsHeading, describeTerms(invoice))
	}
	if invoice.PaidCents == 0 {
		return d, nil
	}
	d.addTotal("Paid", -invoice.PaidCents, false)
	d.addTotal(d.Amount.Label, balanceCents, true)
	return d, d.addPayments(ctx, tx, invoice)
}

// describeTerms returns "" unless the invoice has both of its dates, in order.
func describeTerms(invoice queries.Invoice) string {
	if invoice.IssueDate == nil || invoice.DueDate == nil || invoice.DueDate.Before(*invoice.IssueDate) {
		return ""
	}
	switch dayCount := int(invoice.DueDate.Sub(*invoice.IssueDate) / (24 * time.Hour)); dayCount {
	case 0:
		return "Payment is due on receipt."
	case 1:
		return "Payment is due within 1 day."
	default:
		return fmt.Sprintf("Payment is due within %d days.", dayCount)
	}
}

func (d *Document) addPayments(ctx context.Context, tx *database.Tx, invoice queries.Invoice) error {
	payments, err := tx.ListPaymentsOfInvoice(ctx, invoice.ID)
	if err != nil {
		return fmt.Errorf("list payments of invoice %s: %w", invoice.ID, err)
	}
	for _, payment := range payments {
		if payment.Status != billing.PaymentSucceeded {
			continue
		}
		parts := []string{d.FormatDate(payment.ReceivedAt.In(d.location)), paymentMethodLabels[payment.Method]}
		if payment.Reference != nil {
			parts = append(parts, *payment.Reference)
		}
		d.Payments = append(d.Payments, pdf.Row{Label: strings.Join(omitBlank(parts...), " · "), Value: d.FormatCents(payment.AmountCents)})
	}
	return nil
}
