package money

import (
	"fmt"

	"github.com/bojanz/currency"
	"github.com/shopspring/decimal"
)

// GetCurrencyDigits returns the number of minor-unit digits of an ISO 4217 code, and false for an unknown code.
func GetCurrencyDigits(currencyCode string) (int, bool) {
	digits, isKnown := currency.GetDigits(currencyCode)
	return int(digits), isKnown
}

// Formatter writes amounts of one currency.
type Formatter struct {
	currencyCode string
	formatter    *currency.Formatter
}

// NewFormatter returns a Formatter with the English conventions of country, an ISO 3166-1 alpha-2 code.
func NewFormatter(currencyCode, country string) Formatter {
	return Formatter{currencyCode, currency.NewFormatter(currency.Locale{Language: "en", Territory: country})}
}

// FormatCents returns cents with the currency's symbol and digits, such as "$1,250.00" or "¥8,800".
func (f Formatter) FormatCents(cents int64) string {
	amount, err := currency.NewAmountFromInt64(cents, f.currencyCode)
	if err != nil {
		// A code can leave ISO 4217 after an organisation chose it. Its digits are then unknown.
		return fmt.Sprintf("%d minor units of %s", cents, f.currencyCode)
	}
	return f.formatter.Format(amount)
}

// FormatNumber returns a quantity or a rate with the separators that FormatCents uses, and no trailing zeros.
func (f Formatter) FormatNumber(number decimal.Decimal) string {
	amount, err := currency.NewAmount(number.String(), f.currencyCode)
	if err != nil {
		return number.String()
	}
	formatter := currency.NewFormatter(f.formatter.Locale())
	formatter.CurrencyDisplay, formatter.MinDigits = currency.DisplayNone, 0
	return formatter.Format(amount)
}
