package money_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/money"
)

func TestCalculateTotalsMatchesSharedCases(t *testing.T) {
	data, err := os.ReadFile("../../../test/cases/invoice-totals.json")
	require.NoError(t, err)
	var testCases []struct {
		money.Adjustments
		Name      string
		LineItems []money.Line
		Expected  money.Totals
	}
	require.NoError(t, json.Unmarshal(data, &testCases))
	require.NotEmpty(t, testCases)

	for _, testCase := range testCases {
		t.Run(testCase.Name, func(t *testing.T) {
			expected := testCase.Expected
			expected.DiscountCents = testCase.DiscountCents

			assert.Equal(t, expected, money.CalculateTotals(testCase.LineItems, testCase.Adjustments))
		})
	}
}

func TestCalculateTotalsAdjustments(t *testing.T) {
	lines := []money.Line{{Quantity: decimal.NewFromInt(1), UnitPriceCents: 100_000, Taxable: true}}
	taxRate := decimal.NewFromInt(10)

	for name, testCase := range map[string]struct {
		adjustments money.Adjustments
		expected    money.Totals
	}{
		"a deposit is credited after tax": {
			money.Adjustments{TaxRate: taxRate, DepositCents: 40_000},
			money.Totals{SubtotalCents: 100_000, TaxCents: 10_000, DepositCreditCents: 40_000, TotalCents: 70_000},
		},
		"the deposit credit is capped at the taxed amount": {
			money.Adjustments{TaxRate: taxRate, DepositCents: 150_000},
			money.Totals{SubtotalCents: 100_000, TaxCents: 10_000, DepositCreditCents: 110_000},
		},
		"the discount is capped at the subtotal": {
			money.Adjustments{TaxRate: taxRate, DiscountCents: 150_000},
			money.Totals{SubtotalCents: 100_000, DiscountCents: 100_000},
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, money.CalculateTotals(lines, testCase.adjustments))
		})
	}
}

func TestFormatCents(t *testing.T) {
	for _, testCase := range []struct {
		currencyCode, country string
		cents                 int64
		expected              string
	}{
		{"USD", "US", 125_000, "$1,250.00"},
		{"USD", "US", -4_000, "-$40.00"},
		{"CAD", "CA", 8_950, "$89.50"},
		{"JPY", "JP", 8_800, "¥8,800"},
		{"HUF", "US", 125_050, "HUF\u00a01,250.50"},
		{"KWD", "KW", 1_250, "KWD\u00a01.250"},
		{"DEM", "DE", 100, "100 minor units of DEM"},
	} {
		t.Run(testCase.expected, func(t *testing.T) {
			formatter := money.NewFormatter(testCase.currencyCode, testCase.country)

			assert.Equal(t, testCase.expected, formatter.FormatCents(testCase.cents))
		})
	}
}

func TestFormatNumberUsesTheSeparatorsOfAmounts(t *testing.T) {
	number := decimal.RequireFromString("1250.500")

	assert.Equal(t, "1,250.5", money.NewFormatter("USD", "US").FormatNumber(number))
	assert.Equal(t, "1.250,5", money.NewFormatter("EUR", "DE").FormatNumber(number))
}
