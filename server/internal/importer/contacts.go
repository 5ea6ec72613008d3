package importer

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/unicode/norm"

	"tallyvan/internal/fields"
)

const (
	// maxListLength bounds how many values one cell is split into. The remainder stays in the last value.
	maxListLength      = 100
	minPhoneDigitCount = 5
	maxPhoneLength     = 50
	// localDigitCount is how many trailing digits every spelling of one number shares.
	localDigitCount = 7
)

var (
	// phoneSeparatorPattern also matches the labels in QuickBooks' "Phone: ... Mobile: ..." cells.
	phoneSeparatorPattern = regexp.MustCompile(`:::|[;\n]| / |, +| or |(?i:\b(?:phone|mobile|cell|tel|home|work|other): *)`)
	faxPattern            = regexp.MustCompile(`(?i)\bfax: *[\d ().+-]*`)
	// exponentPattern matches a long number as a spreadsheet saves it to CSV: 9.37555E+09.
	exponentPattern       = regexp.MustCompile(`^(\d)[.,](\d+)[Ee]\+?(\d+)$`)
	zeroFractionPattern   = regexp.MustCompile(`^(\d+)[.,]00?$`)
	emailSeparatorPattern = regexp.MustCompile(`:::|[;,\n]| / `)
)

func (reader *rowReader) readPhones() []string {
	values := slices.Concat(reader.values[Target(fieldPhone)], reader.values[Target(fieldOtherPhone)])
	if reader.isVerbatim() {
		return values
	}
	var phones []string
	for _, value := range values {
		// NFKC turns full-width digits into ones that a phone can dial.
		value, isComplete := expandExponent(norm.NFKC.String(value))
		if !isComplete {
			reader.keepInNotes("Phone", value, "is a phone number that a spreadsheet has shortened")
			continue
		}
		for _, part := range phoneSeparatorPattern.Split(faxPattern.ReplaceAllString(value, ""), maxListLength) {
			phone := removeZeroFraction(strings.TrimPrefix(collapseSpaces(part), "'"))
			switch {
			case phone == "":
			case len(extractDigits(phone)) < minPhoneDigitCount || len(phone) > maxPhoneLength:
				reader.keepInNotes("Phone", phone, "isn't a phone number")
			default:
				phones = appendPhone(phones, phone, reader.country)
			}
		}
	}
	return phones
}

func (reader *rowReader) readEmails() []string {
	var emails []string
	for _, value := range reader.values[Target(fieldEmail)] {
		parts := []string{value}
		if !reader.isVerbatim() {
			parts = emailSeparatorPattern.Split(value, maxListLength)
		}
		for _, part := range parts {
			switch email := strings.TrimPrefix(strings.TrimSpace(part), "mailto:"); {
			case email == "":
			case !fields.IsEmail(email):
				reader.keepInNotes("Email", email, "isn't an email address")
			default:
				emails = appendEmail(emails, email)
			}
		}
	}
	return emails
}

// expandExponent returns the digits of a number with an exponent. isComplete is false when rounding has dropped some.
func expandExponent(value string) (result string, isComplete bool) {
	match := exponentPattern.FindStringSubmatch(value)
	if match == nil {
		return value, true
	}
	if exponent, _ := strconv.Atoi(match[3]); exponent != len(match[2]) {
		return value, false
	}
	return match[1] + match[2], true
}

// removeZeroFraction undoes the formatting of a phone number or postal code as a decimal number: 45402.0.
func removeZeroFraction(value string) string {
	return zeroFractionPattern.ReplaceAllString(value, "$1")
}

func extractDigits(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsDigit(character) {
			return character
		}
		return -1
	}, text)
}

// getPhoneKey returns the same text for every spelling of one number in country.
func getPhoneKey(phone, country string) string {
	number, err := phonenumbers.Parse(phone, country)
	if err != nil {
		return normaliseText(phone)
	}
	return strconv.FormatUint(number.GetNationalNumber(), 10)
}

func appendPhone(phones []string, phone, country string) []string {
	digits := extractDigits(phone)
	lastDigits := digits[max(0, len(digits)-localDigitCount):]
	isSamePhone := func(other string) bool {
		// Comparing the last digits first avoids most parsing.
		return other == phone || (strings.HasSuffix(extractDigits(other), lastDigits) && getPhoneKey(other, country) == getPhoneKey(phone, country))
	}
	if phone == "" || slices.ContainsFunc(phones, isSamePhone) {
		return phones
	}
	return append(phones, phone)
}

func appendEmail(emails []string, email string) []string {
	if email == "" || slices.ContainsFunc(emails, func(other string) bool { return strings.EqualFold(other, email) }) {
		return emails
	}
	return append(emails, email)
}

// addContactNotes appends the phones and emails after the first to the notes.
func addContactNotes(client Client) Client {
	lines := []string{client.Notes}
	for _, phone := range client.otherPhones {
		lines = append(lines, "Other phone: "+phone)
	}
	for _, email := range client.otherEmails {
		lines = append(lines, "Other email: "+email)
	}
	client.Notes, client.otherPhones, client.otherEmails = joinNonEmpty("\n", lines...), nil, nil
	return client
}
