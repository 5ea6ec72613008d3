package importer

import (
	"cmp"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// shortZIPCodePattern matches a US ZIP code that lost its leading zeros in a numeric cell.
var shortZIPCodePattern = regexp.MustCompile(`^\d{3,4}$`)

// Address is one of a client's addresses.
type Address struct {
	Label       string   `json:"label"`
	Text        string   `json:"address"`
	AccessNotes string   `json:"accessNotes"`
	Lat         *float64 `json:"lat"`
	Lng         *float64 `json:"lng"`
}

func (reader *rowReader) readAddresses(clientName string) []Address {
	var addresses []Address
	addressCount := reader.file.Mapping.countAddresses()
	for addressNumber := 1; addressNumber <= addressCount; addressNumber++ {
		address := reader.readAddress(addressNumber, clientName)
		switch {
		case !reader.isVerbatim():
			addresses = mergeAddress(addresses, address)
		case addressNumber == 1 || address.Text != "":
			addresses = append(addresses, address)
		}
	}
	return addresses
}

func (reader *rowReader) readAddress(addressNumber int, clientName string) Address {
	getValue := func(addressField field) string {
		return strings.Join(reader.values[newAddressTarget(addressField, addressNumber)], "\n")
	}
	address := Address{Label: getValue(fieldAddressLabel), Text: getValue(fieldStreet), AccessNotes: getValue(fieldAccessNotes)}
	address.Lat, address.Lng = reader.readCoordinates(getValue(fieldLatitude), getValue(fieldLongitude))
	if reader.isVerbatim() {
		return address
	}

	postalCode, country := removeZeroFraction(getValue(fieldPostalCode)), getValue(fieldCountry)
	if shortZIPCodePattern.MatchString(postalCode) && isUnitedStates(cmp.Or(country, reader.country)) {
		postalCode = strings.Repeat("0", 5-len(postalCode)) + postalCode
	}
	// Exports fill in the country even where the address is empty.
	text := joinNonEmpty("\n", address.Text, getValue(fieldCity), joinNonEmpty(" ", getValue(fieldRegion), postalCode))
	if text != "" {
		text = joinNonEmpty("\n", text, country)
	}
	address.Text = joinAddressLines(cmp.Or(getValue(fieldFormattedAddress), text), clientName, reader.getFirstValue(fieldCompany))
	if address.Text != "" {
		address.Label = cmp.Or(collapseSpaces(strings.TrimPrefix(address.Label, "* ")), reader.getDefaultLabel(addressNumber))
	}
	return address
}

func isUnitedStates(country string) bool {
	return slices.Contains([]string{"us", "usa", "unitedstates", "unitedstatesofamerica"}, removeSpaces(normaliseText(country)))
}

// joinAddressLines returns text on one line. It drops the addressee, whom QuickBooks puts on the first line.
func joinAddressLines(text string, addressees ...string) string {
	var lines []string
	for line := range strings.Lines(text) {
		lines = append(lines, strings.Trim(collapseSpaces(line), ", "))
	}
	isAddressee := func(addressee string) bool { return getNameKey(addressee) == getNameKey(lines[0]) }
	if len(lines) > 1 && slices.ContainsFunc(addressees, isAddressee) {
		lines = lines[1:]
	}
	return joinNonEmpty(", ", lines...)
}

// getDefaultLabel returns the label that the header of the address's street implies, such as "Billing".
func (reader *rowReader) getDefaultLabel(addressNumber int) string {
	columnIndex := slices.Index(reader.file.Mapping, newAddressTarget(fieldStreet, addressNumber))
	if columnIndex < 0 {
		return ""
	}
	return reader.file.addressLabels[columnIndex]
}

func (reader *rowReader) readCoordinates(latText, lngText string) (lat, lng *float64) {
	if latText == "" && lngText == "" {
		return nil, nil
	}
	lat, lng = parseDegrees(latText, 90), parseDegrees(lngText, 180)
	if lat == nil || lng == nil {
		reader.keepInNotes("Coordinates", joinNonEmpty(", ", latText, lngText), "isn't a latitude and longitude")
		return nil, nil
	}
	return lat, lng
}

// parseDegrees accepts a decimal point or a decimal comma, and returns nil unless the magnitude is within limit.
func parseDegrees(text string, limit float64) *float64 {
	degrees, err := strconv.ParseFloat(strings.NewReplacer(",", ".", "−", "-").Replace(text), 64)
	if err != nil || math.IsNaN(degrees) || math.Abs(degrees) > limit {
		return nil
	}
	return &degrees
}

// mergeAddress returns a copy of addresses that includes address. An address without text completes the primary one.
func mergeAddress(addresses []Address, address Address) []Address {
	if address.Text == "" && address.AccessNotes == "" && address.Lat == nil {
		return addresses
	}
	index := slices.IndexFunc(addresses, func(other Address) bool {
		return address.Text == "" || other.Text == "" || normaliseText(other.Text) == normaliseText(address.Text)
	})
	addresses = slices.Clone(addresses)
	if index < 0 {
		return append(addresses, address)
	}
	existing := &addresses[index]
	existing.Text, existing.Label = cmp.Or(existing.Text, address.Text), cmp.Or(existing.Label, address.Label)
	existing.AccessNotes = mergeNotes(existing.AccessNotes, address.AccessNotes)
	existing.Lat, existing.Lng = cmp.Or(existing.Lat, address.Lat), cmp.Or(existing.Lng, address.Lng)
	return addresses
}
