package spreadsheet

import (
	"encoding/csv"
	"regexp"
	"strings"
)

var (
	// formulaPattern includes leading apostrophes, so that escaping is reversible for a cell that starts with one.
	formulaPattern = regexp.MustCompile(`^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])`)
	// textFormulaPattern matches ="07601", which some exports use to keep a leading zero.
	textFormulaPattern = regexp.MustCompile(`^="([^"]*)"$`)
	negativePattern    = regexp.MustCompile(`^-\d+(\.\d+)?$`)
)

// escapeCell prefixes an apostrophe to text that a spreadsheet would evaluate. A negative number stays a number.
func escapeCell(cell string) string {
	if formulaPattern.MatchString(cell) && !negativePattern.MatchString(cell) {
		return "'" + cell
	}
	return cell
}

func unescapeCell(cell string) string {
	switch {
	case strings.HasPrefix(cell, "'") && formulaPattern.MatchString(cell):
		return cell[1:]
	case strings.HasPrefix(cell, "="):
		return textFormulaPattern.ReplaceAllString(cell, "$1")
	default:
		return cell
	}
}

// JoinList returns items as one cell, in CSV syntax so that an item may contain a comma.
func JoinList(items []string) string {
	var cell strings.Builder
	_ = csv.NewWriter(&cell).WriteAll([][]string{items}) // A strings.Builder never fails.
	return strings.TrimSuffix(cell.String(), "\n")
}

// SplitList reverses JoinList.
func SplitList(cell string) []string {
	reader := newCSVReader(cell, ',')
	reader.LazyQuotes = true
	records, _ := reader.ReadAll() // Under LazyQuotes, every text parses.
	var items []string
	for _, record := range records {
		items = append(items, record...)
	}
	return items
}
