// Package spreadsheet reads CSV and XLSX files into tables of text, and writes CSV that is safe to open.
package spreadsheet

import (
	"bytes"
	"fmt"
	"slices"
	"strings"

	"tallyvan/internal/apperror"
)

// Limits of an input file.
const (
	MaxFileSize    = 20 << 20
	MaxRowCount    = 100_000
	MaxColumnCount = 500
	// maxHeaderIndex bounds how many non-empty rows may precede the header.
	maxHeaderIndex = 30
)

// Errors for a file past a limit.
var (
	ErrFileTooLarge   = NewFileError("That file is over 20 MB. Split it into smaller files and import each.")
	ErrTooManyRows    = NewFileError("That file has more than 100,000 rows. Split it into smaller files and import each.")
	errTooManyColumns = NewFileError("That file has more than %d columns. Delete the ones you don't need.", MaxColumnCount)
)

var (
	zipSignature          = []byte("PK\x03\x04")
	compoundFileSignature = []byte("\xd0\xcf\x11\xe0")
)

// Row is a row that has at least one non-blank cell.
type Row struct {
	// Line is the 1-based line of a CSV file on which the row starts, or the row number in a worksheet.
	Line  int
	Cells []string
}

// GetCell returns the cell at columnIndex, or "" when the row is shorter.
func (row Row) GetCell(columnIndex int) string {
	if columnIndex >= len(row.Cells) {
		return ""
	}
	return row.Cells[columnIndex]
}

// Table is the content of a CSV file or of one worksheet.
type Table struct {
	// SheetName is "" for a CSV file.
	SheetName string
	// HeaderIndex is the index in Rows of the row with the highest header score, or -1 when no row scores.
	HeaderIndex int
	Rows        []Row

	headerScore int
}

// HeaderScorer returns how many of cells are known column names.
type HeaderScorer func(cells []string) int

// NewFileError returns a validation error of the field "file".
func NewFileError(format string, arguments ...any) error {
	return apperror.NewValidation("file", fmt.Sprintf(format, arguments...))
}

// Read parses content as XLSX or, in the encoding encodingName, as CSV. scoreHeader selects the separator of a CSV
// file, the worksheet of a workbook, and the header row.
func Read(content []byte, encodingName string, scoreHeader HeaderScorer) (Table, error) {
	switch {
	case len(content) > MaxFileSize:
		return Table{}, ErrFileTooLarge
	case bytes.HasPrefix(content, zipSignature):
		return readXLSX(content, scoreHeader)
	case bytes.HasPrefix(content, compoundFileSignature):
		return Table{}, NewFileError("That's an old .xls workbook, or one with a password. " +
			"Save it as .xlsx or CSV, with no password.")
	default:
		return readCSV(content, encodingName, scoreHeader)
	}
}

func (table *Table) appendRow(line int, cells []string) error {
	if !slices.ContainsFunc(cells, func(cell string) bool { return strings.TrimSpace(cell) != "" }) {
		return nil
	}
	if len(cells) > MaxColumnCount {
		return errTooManyColumns
	}
	if len(table.Rows) > MaxRowCount+maxHeaderIndex {
		return ErrTooManyRows
	}
	table.Rows = append(table.Rows, Row{Line: line, Cells: cells})
	return nil
}

func (table *Table) findHeader(scoreHeader HeaderScorer) {
	table.HeaderIndex, table.headerScore = -1, 0
	for index, row := range table.Rows[:min(len(table.Rows), maxHeaderIndex+1)] {
		if score := scoreHeader(row.Cells); score > table.headerScore {
			table.HeaderIndex, table.headerScore = index, score
		}
	}
}

// isBetterThan prefers the table with more known column names and, when neither has any, the one with more cells.
func (table *Table) isBetterThan(other Table) bool {
	if table.headerScore > 0 || other.headerScore > 0 {
		return table.headerScore > other.headerScore
	}
	return table.countCells() > other.countCells()
}

func (table *Table) countCells() int {
	cellCount := 0
	for _, row := range table.Rows {
		cellCount += len(row.Cells)
	}
	return cellCount
}
