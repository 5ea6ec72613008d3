package website

import (
	"html/template"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"tallyvan/internal/database"
)

type tab struct{ Path, Icon, Label string }

var tabs = []tab{
	{"/", "home-outline", "Home"},
	{"/team", "account-multiple", "Team"},
	{"/business", "storefront-outline", "Business"},
	{"/imports", "tray-arrow-up", "Import"},
	{"/exports", "tray-arrow-down", "Export"},
}

type role struct{ Value, Label, Description string }

var roles = []role{
	{database.RoleTechnician, "Technician", "Sees their own jobs, with those jobs' clients and invoices."},
	{database.RoleAdmin, "Admin", "Runs the office: every job, client, invoice and setting."},
	{database.RoleOwner, "Owner", "An admin who also manages owners and the payment account."},
}

var templateFunctions = template.FuncMap{
	"listTabs":            func() []tab { return tabs },
	"listRoles":           func() []role { return roles },
	"listCountryOptions":  listCountryOptions,
	"listCurrencyOptions": listCurrencyOptions,
	"listEncodingOptions": listEncodingOptions,
	"limitRemarks":        limitRemarks,
	"getRoleLabel":        getRoleLabel,
	"getInitials":         getInitials,
	"formatNumber":        formatNumber,
	"formatCount":         formatCount,
}

func getRoleLabel(value string) string {
	return roles[slices.IndexFunc(roles, func(role role) bool { return role.Value == value })].Label
}

// getInitials returns the first letter or digit of each of the first two words.
func getInitials(name string) string {
	var initials []rune
	for word := range strings.FieldsSeq(name) {
		word = strings.TrimLeftFunc(word, func(character rune) bool { return !unicode.In(character, unicode.Letter, unicode.Digit) })
		if word != "" && len(initials) < 2 {
			initials = append(initials, unicode.ToUpper([]rune(word)[0]))
		}
	}
	return string(initials)
}

// formatNumber takes any integer type, because templates pass both lengths and database counts.
func formatNumber(number any) string {
	return message.NewPrinter(language.English).Sprintf("%d", number)
}

// formatCount returns "1 row" or "2,500 rows".
func formatCount(count any, noun string) string {
	number := formatNumber(count)
	if number != "1" {
		noun += "s"
	}
	return number + " " + noun
}
