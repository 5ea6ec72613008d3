package importer

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
)

var lastNumberPattern = regexp.MustCompile(`(\d+)\D*$`)

// suggestMapping derives the target of each column from its header.
func suggestMapping(headers []string) Mapping {
	columns := make([]column, len(headers))
	for index, header := range headers {
		columns[index] = parseHeader(header)
	}
	addressNames := orderAddressNames(columns)
	mapping := make(Mapping, len(columns))
	for index, column := range columns {
		mapping[index] = Target(column.field)
		if column.isAddress {
			mapping[index] = newAddressTarget(column.field, slices.Index(addressNames, column.addressName)+1)
		}
	}

	// Beside only one half of a name, as in "Name, Surname", a name column is the other half.
	nameIndex := slices.IndexFunc(headers, func(header string) bool {
		return slices.Contains([]string{"name", "nom", "nombre"}, normaliseText(header))
	})
	if hasFirstName := mapping.hasAnyField(fieldFirstName); nameIndex >= 0 && hasFirstName != mapping.hasAnyField(fieldLastName) {
		mapping[nameIndex] = Target(fieldFirstName)
		if hasFirstName {
			mapping[nameIndex] = Target(fieldLastName)
		}
	}
	return mapping
}

// orderAddressNames returns the names of the addresses that have a street, primary first. It assigns every other
// address column, such as "City" after "Service address", to the first of them.
func orderAddressNames(columns []column) []string {
	var addressNames []string
	for _, column := range columns {
		isStreet := column.field == fieldStreet || column.field == fieldFormattedAddress
		if isStreet && !slices.Contains(addressNames, column.addressName) {
			addressNames = append(addressNames, column.addressName)
		}
	}
	if len(addressNames) == 0 {
		addressNames = []string{""}
	}
	for index, column := range columns {
		if !slices.Contains(addressNames, column.addressName) {
			columns[index].addressName = addressNames[0]
		}
	}
	slices.SortStableFunc(addressNames, func(first, second string) int {
		return cmp.Or(
			cmp.Compare(addressKinds[first].rank, addressKinds[second].rank),
			cmp.Compare(getHeaderNumber(first), getHeaderNumber(second)))
	})
	return addressNames
}

// getHeaderNumber returns the last number in header, or 0.
func getHeaderNumber(header string) int {
	match := lastNumberPattern.FindStringSubmatch(header)
	if match == nil {
		return 0
	}
	number, _ := strconv.Atoi(match[1])
	return number
}

// orderColumns returns the column indexes with "Street 1" before "Street 2", wherever the columns stand.
func orderColumns(headers []string) []int {
	indexes := make([]int, len(headers))
	for index := range indexes {
		indexes[index] = index
	}
	slices.SortStableFunc(indexes, func(first, second int) int {
		return cmp.Compare(getHeaderNumber(headers[first]), getHeaderNumber(headers[second]))
	})
	return indexes
}
