package spreadsheet

import (
	"archive/zip"
	"bytes"
	"io"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding/htmlindex"
	"pgregory.net/rapid"

	"tallyvan/internal/apperror"
)

func scoreNameHeader(cells []string) int {
	if slices.Contains(cells, "Name") {
		return 1
	}
	return 0
}

func readRows(t *testing.T, content []byte) []Row {
	t.Helper()
	table, err := Read(content, DefaultEncoding, scoreNameHeader)
	require.NoError(t, err)
	return table.Rows[table.HeaderIndex+1:]
}

func buildWorkbook(t *testing.T, fill func(workbook *excelize.File) error) []byte {
	t.Helper()
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A1", &[]any{"Name", "Phone"}))
	require.NoError(t, fill(workbook))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.Bytes()
}

func TestReadParsesCSVForms(t *testing.T) {
	for name, testCase := range map[string]struct {
		content     string
		expectedRow Row
	}{
		"semicolon":          {"Name;Note\nAna;a, b, c\n", Row{2, []string{"Ana", "a, b, c"}}},
		"tab and empty cell": {"Name\tA\tB\nAna\t\tx\n", Row{2, []string{"Ana", "", "x"}}},
		"carriage returns":   {"Name|Note\rAna|x\r", Row{2, []string{"Ana", "x"}}},
		"separator hint":     {"sep=;\r\nName;Note\r\n\r\nAna;x", Row{4, []string{"Ana", "x"}}},
		"bare quote":         {"Name,Note\nAna,3/4\" pipe\n", Row{2, []string{"Ana", "3/4\" pipe"}}},
		"text formula":       {"Name,Zip\nAna,=\"07601\"\n", Row{2, []string{"Ana", "07601"}}},
		"space before quote": {"Name, Note\nAna, \"a, b\"\n", Row{2, []string{"Ana", "a, b"}}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []Row{testCase.expectedRow}, readRows(t, []byte(testCase.content)))
		})
	}
}

func TestReadCountsLinesInsideQuotedCells(t *testing.T) {
	rows := readRows(t, []byte("Name,Note\nAna,\"one\ntwo\"\nLee,x\n"))

	assert.Equal(t, 4, rows[1].Line)
}

func TestReadRefusesFileWithCause(t *testing.T) {
	for name, testCase := range map[string]struct{ content, expectedField, expectedText string }{
		"Windows-1252":       {"Name\nN\xfa\xf1ez\n", "encoding", "isn't UTF-8"},
		"UTF-16":             {"N\x00a\x00m\x00e\x00", "encoding", "isn't UTF-8"},
		"unterminated quote": {"Name,Note\nAna,\"open\nLee,x\n", "file", "Line 2"},
		"old workbook":       {"\xd0\xcf\x11\xe0\xa1\xb1", "file", ".xls"},
		"damaged workbook":   {"PK\x03\x04damaged", "file", "damaged"},
		"too many bytes":     {strings.Repeat("a", MaxFileSize+1), "file", "20 MB"},
		"too many rows":      {strings.Repeat("a\n", MaxRowCount+100), "file", "100,000 rows"},
		"too many columns":   {"Name\n" + strings.Repeat("a,b;c\td|", MaxColumnCount), "file", "500 columns"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := Read([]byte(testCase.content), DefaultEncoding, scoreNameHeader)

			appError, ok := apperror.As(err)
			require.True(t, ok, "error: %v", err)
			assert.Equal(t, testCase.expectedField, appError.Field)
			assert.Contains(t, appError.Message, testCase.expectedText)
		})
	}
}

func TestReadDecodesEveryListedEncoding(t *testing.T) {
	for _, encoding := range Encodings {
		codec, err := htmlindex.Get(encoding.Name)
		require.NoError(t, err)
		content, err := codec.NewEncoder().String("Name\n§ 5\n")
		require.NoError(t, err, encoding.Name)

		table, err := Read([]byte(content), encoding.Name, scoreNameHeader)

		require.NoError(t, err, encoding.Name)
		assert.Equal(t, "§ 5", table.Rows[1].Cells[0], encoding.Name)
	}
}

func TestReadKeepsAllDigitsOfNumericCells(t *testing.T) {
	content := buildWorkbook(t, func(workbook *excelize.File) error {
		return workbook.SetSheetRow("Sheet1", "A4", &[]any{447911123456, "5.125550123E9"})
	})

	assert.Equal(t, []Row{{4, []string{"447911123456", "5125550123"}}}, readRows(t, content))
}

func TestReadChoosesWorksheetWithHeader(t *testing.T) {
	content := buildWorkbook(t, func(workbook *excelize.File) error {
		if _, err := workbook.NewSheet("Cover"); err != nil {
			return err
		}
		if err := workbook.SetSheetRow("Cover", "A1", &[]any{"Read", "me", "first"}); err != nil {
			return err
		}
		return workbook.MoveSheet("Cover", "Sheet1")
	})

	table, err := Read(content, DefaultEncoding, scoreNameHeader)

	require.NoError(t, err)
	assert.Equal(t, "Sheet1", table.SheetName)
}

func TestReadRefusesTruncatedWorksheet(t *testing.T) {
	content := buildWorkbook(t, func(workbook *excelize.File) error { return workbook.SetCellStr("Sheet1", "A2", "Ana") })
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	var truncatedContent bytes.Buffer
	writer := zip.NewWriter(&truncatedContent)
	for _, file := range archive.File {
		reader, err := file.Open()
		require.NoError(t, err)
		data, err := io.ReadAll(reader)
		require.NoError(t, err)
		entry, err := writer.Create(file.Name)
		require.NoError(t, err)
		data, _, _ = bytes.Cut(data, []byte(`<row r="2"`))
		_, err = entry.Write(data)
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())

	_, err = Read(truncatedContent.Bytes(), DefaultEncoding, scoreNameHeader)

	assert.ErrorIs(t, err, errUnreadableWorkbook)
}

func TestEscapeCellNeutralisesFormulas(t *testing.T) {
	for cell, expectedCell := range map[string]string{
		"=1+2": "'=1+2", "+1 937": "'+1 937", "-2+3": "'-2+3", "@SUM(A1)": "'@SUM(A1)", " =1": "' =1", "\t1": "'\t1",
		"-84.19": "-84.19", "'t Hooft": "'t Hooft", "a=b": "a=b",
	} {
		assert.Equal(t, expectedCell, escapeCell(cell))
	}
}

func TestWrittenCellsAreReadBackUnchanged(t *testing.T) {
	cellGenerator := rapid.StringOfN(rapid.RuneFrom([]rune("='\"+-@,; \t\n1.aé")), 0, 8, -1)
	for seed := range 500 {
		cells := append(rapid.SliceOfN(cellGenerator, 2, 2).Example(seed), "end")
		var content bytes.Buffer
		writer, err := NewWriter(&content, []string{"Name", "A", "B"})
		require.NoError(t, err)
		require.NoError(t, writer.WriteRow(cells))
		require.NoError(t, writer.Flush())

		assert.Equal(t, cells, readRows(t, content.Bytes())[0].Cells, "seed %d", seed)
	}
}
