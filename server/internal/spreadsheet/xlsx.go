package spreadsheet

import (
	"archive/zip"
	"bytes"
	"io"
	"path"
	"regexp"
	"strings"

	"github.com/shopspring/decimal"
	"github.com/xuri/excelize/v2"
)

const maxUnzippedSize = 200 << 20

var (
	errUnreadableWorkbook = NewFileError("That workbook is damaged, too large, or isn't an .xlsx file. " +
		"Open it and save it again as .xlsx or CSV.")
	// exponentPattern matches how some writers store a long number such as a phone: 5.125550123E9.
	exponentPattern = regexp.MustCompile(`^\d\.\d{1,16}E\+?1?\d$`)
)

func readXLSX(content []byte, scoreHeader HeaderScorer) (Table, error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedSize})
	if err != nil {
		return Table{}, errUnreadableWorkbook
	}
	defer workbook.Close()
	if !hasCompleteWorksheets(content) {
		return Table{}, errUnreadableWorkbook
	}

	bestTable := Table{HeaderIndex: -1}
	for _, sheetName := range workbook.GetSheetList() {
		if isVisible, err := workbook.GetSheetVisible(sheetName); err != nil || !isVisible {
			continue
		}
		table, err := readWorksheet(workbook, sheetName)
		if err != nil {
			return Table{}, err
		}
		if table.findHeader(scoreHeader); table.isBetterThan(bestTable) {
			bestTable = table
		}
	}
	return bestTable, nil
}

func readWorksheet(workbook *excelize.File, sheetName string) (Table, error) {
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return Table{}, errUnreadableWorkbook
	}
	defer rows.Close()

	table := Table{SheetName: sheetName}
	for line := 1; rows.Next(); line++ {
		// A formatted value would round a long number to six digits.
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return Table{}, errUnreadableWorkbook
		}
		for index, cell := range cells {
			cells[index] = expandExponent(unescapeCell(lineEndingReplacer.Replace(cell)))
		}
		if err := table.appendRow(line, cells); err != nil {
			return Table{}, err
		}
	}
	if rows.Error() != nil {
		return Table{}, errUnreadableWorkbook
	}
	return table, nil
}

func expandExponent(cell string) string {
	if !exponentPattern.MatchString(cell) {
		return cell
	}
	return decimal.RequireFromString(cell).String()
}

// hasCompleteWorksheets checks the closing tags, because excelize reports no error for a truncated worksheet.
func hasCompleteWorksheets(content []byte) bool {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return false
	}
	for _, file := range archive.File {
		if isWorksheet, _ := path.Match("xl/worksheets/*.xml", file.Name); isWorksheet && !hasClosingTag(file) {
			return false
		}
	}
	return true
}

func hasClosingTag(worksheet *zip.File) bool {
	const suffixSize = 256
	reader, err := worksheet.Open()
	if err != nil {
		return false
	}
	defer reader.Close()
	if _, err := io.CopyN(io.Discard, reader, max(0, worksheet.FileInfo().Size()-suffixSize)); err != nil {
		return false
	}
	suffix, err := io.ReadAll(reader)
	return err == nil && strings.HasSuffix(strings.TrimSpace(string(suffix)), "worksheet>")
}
