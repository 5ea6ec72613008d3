package importer

import (
	"regexp"
	"strings"
)

// The patterns match a header after normaliseText.
var (
	phoneHeaderPattern = regexp.MustCompile(`^(?:(?:main|primary|customer|client|contact) )?` +
		`(?:(?:mobile|cell|cellular)(?: ?phone)?|phone|phones|telephone|tel|ph|telefono|telefon|contact number)` +
		`(?: ?(?:s|no|nr|numbers?))?(?: ?\d+)?(?: value)?$`)
	otherPhoneHeaderPattern = regexp.MustCompile(`^(?:landline|(?:home|work|business|office|other|alt|alternate|` +
		`secondary|second|company main|car) ?(?:phone|telephone|tel|number)(?: s| numbers?)?(?: \d+)?)$`)
	emailHeaderPattern = regexp.MustCompile(`^(?:(?:main|primary|customer|client|contact|additional|other|work|home|cc) )?` +
		`(?:e ?mails?|correo|courriel)(?: ?\d+)?(?: ?address(?:es)?| value)?$`)
	// addressHeaderPattern captures the name of an address, the word that marks it as one, and the part of it.
	addressHeaderPattern = regexp.MustCompile(`^((?:additional )?address \d+|service|shipping|ship|property|site|job|` +
		`customer|client|home|business|work|other|mailing|billing|bill)( address| to)?(?: (.+))?$`)
	numberSuffixPattern = regexp.MustCompile(` ?\d+$`)
	// contactPattern matches a cell with an email address or a phone number, which a header never has.
	contactPattern = regexp.MustCompile(`\S@\S|(?:\d[ ().-]{0,2}){9,}`)
)

// addressKind orders the addresses of a row, so that the primary address is where work is done, and labels the others.
type addressKind struct {
	rank  int
	label string
}

var addressKinds = map[string]addressKind{
	"service": {-1, ""}, "property": {-1, ""}, "site": {-1, ""}, "job": {-1, ""},
	"shipping": {-1, "Shipping"}, "ship": {-1, "Shipping"},
	"home": {1, "Home"}, "business": {2, "Business"}, "work": {2, "Work"}, "other": {3, "Other"},
	"mailing": {4, "Mailing"}, "billing": {4, "Billing"}, "bill": {4, "Billing"},
}

var (
	clientFieldsByHeader  = indexByHeader(clientFields)
	addressFieldsByHeader = indexByHeader(addressFields)
	// namedAddressFields are parts that mean something else without an address name before them.
	namedAddressFields = map[string]field{"label": fieldAddressLabel, "type": fieldAddressLabel, "notes": fieldAccessNotes}
)

// indexByHeader omits spaces from the keys, so that "FirstName" matches "first name".
func indexByHeader(definitions []fieldDefinition) map[string]field {
	index := map[string]field{}
	for _, definition := range definitions {
		for header := range strings.FieldsFuncSeq(definition.headers, func(character rune) bool { return character == ',' }) {
			index[removeSpaces(header)] = definition.field
		}
	}
	return index
}

func removeSpaces(text string) string {
	return strings.ReplaceAll(text, " ", "")
}

// column is the meaning of one header. addressName is "" for the client's only or unnamed address.
type column struct {
	field       field
	isAddress   bool
	addressName string
}

func parseHeader(header string) column {
	text := normaliseText(header)
	if clientField, ok := clientFieldsByHeader[removeSpaces(text)]; ok {
		return column{field: clientField}
	}
	switch {
	case phoneHeaderPattern.MatchString(text):
		return column{field: fieldPhone}
	case otherPhoneHeaderPattern.MatchString(text):
		return column{field: fieldOtherPhone}
	case emailHeaderPattern.MatchString(text):
		return column{field: fieldEmail}
	default:
		return parseAddressHeader(text)
	}
}

func parseAddressHeader(text string) column {
	if addressField, ok := findAddressField(text); ok {
		return column{field: addressField, isAddress: true}
	}
	match := addressHeaderPattern.FindStringSubmatch(text)
	if match == nil {
		return column{field: fieldIgnored}
	}
	addressName, part := match[1], match[3]
	isMarkedAsAddress := match[2] != "" || strings.Contains(addressName, "address")
	addressField, ok := findAddressField(part)
	switch {
	case ok:
	case isMarkedAsAddress && numberSuffixPattern.ReplaceAllString(part, "") == "":
		addressField = fieldStreet
	case isMarkedAsAddress && namedAddressFields[part] != "":
		addressField = namedAddressFields[part]
	default:
		return column{field: fieldIgnored}
	}
	return column{field: addressField, isAddress: true, addressName: addressName}
}

func findAddressField(part string) (field, bool) {
	addressField, ok := addressFieldsByHeader[removeSpaces(numberSuffixPattern.ReplaceAllString(part, ""))]
	return addressField, ok
}

// scoreHeader counts the known column names in cells. One known name among many other cells is more likely data.
func scoreHeader(cells []string) int {
	knownCount, nonBlankCount := 0, 0
	for _, cell := range cells {
		if contactPattern.MatchString(cell) {
			return 0
		}
		if strings.TrimSpace(cell) == "" {
			continue
		}
		nonBlankCount++
		if parseHeader(cell).field != fieldIgnored {
			knownCount++
		}
	}
	if knownCount == 1 && nonBlankCount > 4 {
		return 0
	}
	return knownCount
}
