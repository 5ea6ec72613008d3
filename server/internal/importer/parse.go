package importer

import (
	"fmt"
	"runtime"
	"runtime/debug"

	"golang.org/x/sync/errgroup"

	"tallyvan/internal/spreadsheet"
)

const rowsPerGoroutine = 250

// parsedRow is the result of one row, independent of the other rows.
type parsedRow struct {
	client        Client
	warnings      []string
	invalidReason string
}

// parseRows returns one result for each of rows. Reading and validating rows is most of a plan's CPU time, so it
// runs in parallel, on all processors but one, which stays free for requests.
func parseRows(file *File, rows []spreadsheet.Row, country string) ([]parsedRow, error) {
	parsedRows := make([]parsedRow, len(rows))
	var group errgroup.Group
	group.SetLimit(max(1, runtime.GOMAXPROCS(0)-1))
	for startIndex := 0; startIndex < len(rows); startIndex += rowsPerGoroutine {
		group.Go(func() (err error) {
			// The recovery of the HTTP server and of the worker does not cover this goroutine.
			defer func() {
				if cause := recover(); cause != nil {
					err = fmt.Errorf("panic while parsing rows from line %d: %v\n%s", rows[startIndex].Line, cause, debug.Stack())
				}
			}()
			for index := startIndex; index < min(startIndex+rowsPerGoroutine, len(rows)); index++ {
				client, warnings := readClient(file, rows[index], country)
				parsedRows[index] = parsedRow{client, warnings, getInvalidReason(addContactNotes(client))}
			}
			return nil
		})
	}
	return parsedRows, group.Wait()
}
