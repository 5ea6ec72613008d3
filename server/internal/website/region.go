package website

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/bojanz/currency"
	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"golang.org/x/text/language/display"

	"tallyvan/internal/database"
	"tallyvan/internal/webpage"
)

var listCountryOptions = sync.OnceValue(func() []webpage.Option {
	var options []webpage.Option
	for code := range phonenumbers.GetSupportedRegions() {
		options = append(options, webpage.Option{Value: code, Label: display.English.Regions().Name(language.MustParseRegion(code))})
	}
	collator := collate.New(language.English)
	slices.SortFunc(options, func(first, second webpage.Option) int { return collator.CompareString(first.Label, second.Label) })
	return options
})

var listCurrencyOptions = sync.OnceValue(func() []webpage.Option {
	var options []webpage.Option
	for _, code := range slices.Sorted(slices.Values(currency.GetCurrencyCodes())) {
		option := webpage.Option{Value: code, Label: code}
		if symbol, ok := currency.GetSymbol(code, currency.NewLocale("en")); ok && symbol != code {
			option.Label += " (" + symbol + ")"
		}
		options = append(options, option)
	}
	return options
})

// getCurrenciesJSON returns an object from country code to currency code.
var getCurrenciesJSON = sync.OnceValue(func() string {
	currencyByCountry := map[string]string{}
	for _, option := range listCountryOptions() {
		currencyByCountry[option.Value], _ = currency.ForCountryCode(option.Value)
	}
	encoded, _ := json.Marshal(currencyByCountry) // A map of strings always encodes.
	return string(encoded)
})

// cachedTimezoneNames keeps the first result, because PostgreSQL reads every zone file to list them.
var cachedTimezoneNames atomic.Pointer[[]string]

// listTimezoneNames asks PostgreSQL, because Go has no list of zones. The caller may modify the result.
func listTimezoneNames(ctx context.Context, tx *database.Tx) ([]string, error) {
	if cachedTimezoneNames.Load() == nil {
		names, err := tx.ListTimezoneNames(ctx)
		if err != nil {
			return nil, err
		}
		cachedTimezoneNames.Store(&names)
	}
	return slices.Clone(*cachedTimezoneNames.Load()), nil
}

// listTimezoneOptions always includes selectedName, so that saving the form cannot change it unnoticed.
func listTimezoneOptions(ctx context.Context, tx *database.Tx, selectedName string) ([]webpage.Option, error) {
	names, err := listTimezoneNames(ctx, tx)
	if err != nil {
		return nil, fmt.Errorf("list time zones: %w", err)
	}
	if !slices.Contains(names, selectedName) {
		names = append(names, selectedName)
	}
	labelReplacer := strings.NewReplacer("_", " ", "/", " / ")
	options := make([]webpage.Option, len(names))
	for index, name := range names {
		options[index] = webpage.Option{Value: name, Label: labelReplacer.Replace(name)}
	}
	return options, nil
}
