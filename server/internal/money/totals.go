// Package money holds the exact arithmetic and the formatting of amounts in a currency's minor unit.
package money

import "github.com/shopspring/decimal"

var percentDivisor = decimal.NewFromInt(100)

// Line is the part of a line item that contributes to totals.
type Line struct {
	Quantity       decimal.Decimal
	UnitPriceCents int64
	Taxable        bool
}

// AmountCents returns Quantity × UnitPriceCents, rounded half up.
func (line Line) AmountCents() int64 {
	return line.Quantity.Mul(decimal.NewFromInt(line.UnitPriceCents)).Round(0).IntPart()
}

// Adjustments are the document-level inputs of CalculateTotals.
type Adjustments struct {
	// TaxRate is a percentage.
	TaxRate       decimal.Decimal
	DiscountCents int64
	// DepositCents is the sum of the deposits that the document may credit.
	DepositCents int64
}

// Totals are the derived amounts of an invoice or an estimate.
type Totals struct {
	SubtotalCents      int64
	DiscountCents      int64
	TaxCents           int64
	DepositCreditCents int64
	TotalCents         int64
}

// CalculateTotals prorates the discount over the taxable lines, then adds tax and credits deposits.
// The discount is capped at the subtotal and the credit at the taxed amount, so TotalCents is never negative.
func CalculateTotals(lines []Line, adjustments Adjustments) Totals {
	var subtotalCents, taxableCents int64
	for _, line := range lines {
		amountCents := line.AmountCents()
		subtotalCents += amountCents
		if line.Taxable {
			taxableCents += amountCents
		}
	}
	if subtotalCents == 0 {
		return Totals{}
	}

	discountCents := min(adjustments.DiscountCents, subtotalCents)
	taxBaseCents := taxableCents - scaleCents(discountCents, decimal.NewFromInt(taxableCents), decimal.NewFromInt(subtotalCents))
	taxCents := scaleCents(taxBaseCents, adjustments.TaxRate, percentDivisor)
	taxedCents := subtotalCents - discountCents + taxCents
	depositCreditCents := min(adjustments.DepositCents, taxedCents)
	return Totals{
		SubtotalCents:      subtotalCents,
		DiscountCents:      discountCents,
		TaxCents:           taxCents,
		DepositCreditCents: depositCreditCents,
		TotalCents:         taxedCents - depositCreditCents,
	}
}

// scaleCents returns cents × numerator / denominator, rounded half up.
func scaleCents(cents int64, numerator, denominator decimal.Decimal) int64 {
	return decimal.NewFromInt(cents).Mul(numerator).DivRound(denominator, 0).IntPart()
}
