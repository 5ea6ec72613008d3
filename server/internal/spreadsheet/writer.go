package spreadsheet

import (
	"encoding/csv"
	"io"
)

// Writer streams CSV in which no cell is a formula. Read restores the original text.
type Writer struct {
	csvWriter *csv.Writer
}

// NewWriter writes a byte-order mark, without which Excel misreads UTF-8, and then header.
func NewWriter(output io.Writer, header []string) (*Writer, error) {
	if _, err := io.WriteString(output, "\ufeff"); err != nil {
		return nil, err
	}
	writer := &Writer{csvWriter: csv.NewWriter(output)}
	return writer, writer.WriteRow(header)
}

// WriteRow escapes and writes cells.
func (writer *Writer) WriteRow(cells []string) error {
	escapedCells := make([]string, len(cells))
	for index, cell := range cells {
		escapedCells[index] = escapeCell(cell)
	}
	return writer.csvWriter.Write(escapedCells)
}

// Flush writes the buffered rows.
func (writer *Writer) Flush() error {
	writer.csvWriter.Flush()
	return writer.csvWriter.Error()
}
