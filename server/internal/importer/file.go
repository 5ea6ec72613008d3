// Package importer adds clients from the files of other products and from hand-made spreadsheets.
package importer

import (
	"cmp"
	"fmt"
	"slices"

	"tallyvan/internal/apperror"
	"tallyvan/internal/spreadsheet"
)

// File is a parsed file of clients.
type File struct {
	Source    Source
	SheetName string
	// Headers has one entry per column, which is "" for a column without a name.
	Headers []string
	// Rows are the rows below the header.
	Rows    []spreadsheet.Row
	Mapping Mapping

	// addressLabels has, for each column, the address label that its header implies.
	addressLabels []string
	columnOrder   []int
}

// ParseFile reads content as XLSX, or as CSV in encodingName, and suggests a mapping.
func ParseFile(content []byte, encodingName string) (*File, error) {
	table, err := spreadsheet.Read(content, encodingName, scoreHeader)
	if err != nil {
		return nil, err
	}
	headerIndex := table.HeaderIndex
	if headerIndex < 0 {
		headerIndex = findUnknownHeader(table.Rows)
	}
	file := &File{SheetName: table.SheetName, Rows: table.Rows[headerIndex+1:]}
	if len(file.Rows) == 0 {
		return nil, spreadsheet.NewFileError("That file has no rows of clients in it.")
	}
	if len(file.Rows) > spreadsheet.MaxRowCount {
		return nil, spreadsheet.ErrTooManyRows
	}
	if headerIndex >= 0 {
		for _, header := range table.Rows[headerIndex].Cells {
			file.Headers = append(file.Headers, collapseSpaces(header))
		}
	}
	// Only in a CSV file with a header does a longer row indicate an unquoted separator.
	if headerIndex < 0 || table.SheetName != "" {
		file.Headers = append(file.Headers, make([]string, max(0, countColumns(file.Rows)-len(file.Headers)))...)
	}
	file.Source = recogniseSource(file.Headers)
	file.Mapping = suggestMapping(file.Headers)
	file.columnOrder = orderColumns(file.Headers)
	for _, header := range file.Headers {
		file.addressLabels = append(file.addressLabels, addressKinds[parseHeader(header).addressName].label)
	}
	return file, nil
}

// findUnknownHeader returns the index of the first row with several values, or -1 when that row is already a client.
func findUnknownHeader(rows []spreadsheet.Row) int {
	index := slices.IndexFunc(rows, func(row spreadsheet.Row) bool { return countValues(row.Cells) > 1 })
	if index < 0 || slices.ContainsFunc(rows[index].Cells, contactPattern.MatchString) {
		return -1
	}
	return index
}

func countColumns(rows []spreadsheet.Row) int {
	columnCount := 0
	for _, row := range rows {
		columnCount = max(columnCount, len(row.Cells))
	}
	return columnCount
}

func countValues(cells []string) int {
	valueCount := 0
	for _, cell := range cells {
		if collapseSpaces(cell) != "" {
			valueCount++
		}
	}
	return valueCount
}

// ListTargetOptions returns the targets that a column of file can have.
func (file *File) ListTargetOptions() []TargetOption {
	return listTargetOptions(max(2, suggestMapping(file.Headers).countAddresses()))
}

// SetMapping replaces the suggested mapping with the user's.
func (file *File) SetMapping(targets []string) error {
	mapping := make(Mapping, len(targets))
	for index, target := range targets {
		mapping[index] = Target(target)
	}
	options := file.ListTargetOptions()
	isUnknown := func(target Target) bool {
		return !slices.ContainsFunc(options, func(option TargetOption) bool { return option.Target == target })
	}
	if len(mapping) != len(file.Headers) || slices.ContainsFunc(mapping, isUnknown) {
		return apperror.NewValidation("mapping", "Those choices don't fit this file's columns. Check them and try again.")
	}
	file.Mapping = mapping
	return nil
}

// ListSamples returns up to sampleCount distinct values of the column at columnIndex.
func (file *File) ListSamples(columnIndex, sampleCount int) []string {
	var samples []string
	for _, row := range file.Rows {
		if samples = appendUnique(samples, collapseSpaces(row.GetCell(columnIndex))); len(samples) == sampleCount {
			break
		}
	}
	return samples
}

// ListIgnoredHeaders returns the names of the columns that hold data and are not imported.
func (file *File) ListIgnoredHeaders() []string {
	var headers []string
	for index, target := range file.Mapping {
		if target == targetIgnored && len(file.ListSamples(index, 1)) > 0 {
			headers = append(headers, file.GetColumnName(index))
		}
	}
	return headers
}

// GetColumnName returns the header at columnIndex, or the column's number when it has none.
func (file *File) GetColumnName(columnIndex int) string {
	return cmp.Or(file.Headers[columnIndex], fmt.Sprintf("Column %d", columnIndex+1))
}
