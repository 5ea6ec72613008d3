package document

import (
	"cmp"
	"context"

	"tallyvan/internal/database"
	"tallyvan/internal/estimate"
	"tallyvan/internal/fields"
	"tallyvan/internal/lineitem"
	"tallyvan/internal/money"
	"tallyvan/internal/pdf"
	"tallyvan/internal/queries"
)

var estimateStatuses = map[string]pdf.Status{
	estimate.StatusDraft:    {Text: "Draft", Tone: pdf.ToneNeutral},
	estimate.StatusApproved: {Text: "Approved", Tone: pdf.ToneSuccess},
	estimate.StatusDeclined: {Text: "Declined", Tone: pdf.ToneDanger},
}

// BuildEstimate presents an estimate, with the client's signature once it is approved.
func BuildEstimate(ctx context.Context, tx *database.Tx, row queries.Estimate) (*Document, error) {
	d, err := startDocument(ctx, tx, queries.GetDocumentHeadingParams{
		Prefix: "EST", Number: row.Number, StoredParties: row.Parties, ClientID: row.ClientID, JobID: row.JobID,
	}, lineitem.NewEstimateParent(row.ID), !row.TaxRate.IsZero())
	if err != nil {
		return nil, err
	}
	d.Heading, d.Status = "Estimate", estimateStatuses[row.Status]
	if estimate.IsExpired(row, d.Today) {
		d.Status = pdf.Status{Text: "Expired", Tone: pdf.ToneWarning}
	}
	d.addParties("Prepared for", cmp.Or(row.Title, d.Names.JobTitle))
	d.addDate("Issue date", row.IssueDate)
	d.addDate("Valid until", row.ExpiryDate)
	d.addTotals(money.Totals{
		SubtotalCents: row.SubtotalCents, DiscountCents: row.DiscountCents, TaxCents: row.TaxCents, TotalCents: row.TotalCents,
	}, row.TaxRate)
	d.Amount = pdf.Row{Label: "Total", Value: d.FormatCents(row.TotalCents)}
	d.addSection("Message", row.Message)
	if row.Status == estimate.StatusApproved {
		d.Signature = &pdf.Signature{
			Path:    fields.GetOrZero(row.SignaturePath),
			Name:    *row.SignerName,
			Caption: d.FormatDate(row.DecidedAt.In(d.location)),
		}
	}
	return d, nil
}
