package spreadsheet

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"
)

const (
	separators = ",;\t|"
	// sampleSize is how many bytes of a file decide its separator.
	sampleSize = 64 << 10
)

func readCSV(content []byte, encodingName string, scoreHeader HeaderScorer) (Table, error) {
	text, err := decodeText(content, encodingName)
	if err != nil {
		return Table{}, err
	}
	separator := chooseSeparator(text[:min(len(text), sampleSize)], scoreHeader)
	if err := validateQuotes(text, separator); err != nil {
		return Table{}, err
	}
	return parseCSV(text, separator, scoreHeader)
}

func chooseSeparator(sample string, scoreHeader HeaderScorer) rune {
	bestSeparator, bestTable := ',', Table{}
	for _, separator := range separators {
		if table, err := parseCSV(sample, separator, scoreHeader); err == nil && table.isBetterThan(bestTable) {
			bestSeparator, bestTable = separator, table
		}
	}
	return bestSeparator
}

func newCSVReader(text string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	// With a tab separator, trimming would also remove empty cells.
	reader.TrimLeadingSpace = separator != '\t'
	return reader
}

// validateQuotes rejects an unterminated quoted cell, which under LazyQuotes would absorb the rows after it.
func validateQuotes(text string, separator rune) error {
	reader := newCSVReader(text, separator)
	reader.ReuseRecord = true
	for {
		_, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok && errors.Is(err, csv.ErrQuote) {
			return NewFileError("Line %d has a cell that starts with a quotation mark but doesn't end with one. "+
				"Fix that line and try again.", parseError.StartLine)
		}
	}
}

func parseCSV(text string, separator rune, scoreHeader HeaderScorer) (Table, error) {
	reader := newCSVReader(text, separator)
	// Accepts a quotation mark inside an unquoted cell, as in: 3/4" pipe.
	reader.LazyQuotes = true
	var table Table
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			table.findHeader(scoreHeader)
			return table, nil
		}
		if err != nil {
			return Table{}, fmt.Errorf("parse CSV with separator %q: %w", separator, err)
		}
		for index, cell := range cells {
			cells[index] = unescapeCell(cell)
		}
		line, _ := reader.FieldPos(0)
		if err := table.appendRow(line, cells); err != nil {
			return Table{}, err
		}
	}
}
