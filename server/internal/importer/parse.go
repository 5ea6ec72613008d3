package importer

import (
	"fmt"
	"runtime"
	"runtime/debug"

	"golang.org/x/sync/errgroup"
)

const rowsPerGoroutine = 250

// parsedRow is the result of one row, independent of the other rows.
type parsedRow struct {
	client        Client
	warnings      []string
	invalidReason string
}

// parseRows returns one result for each row of file. Reading and validating rows is most of a plan's CPU time, so it
// runs in parallel, on all processors but one, which stays free for requests.
func parseRows(file *File, country string) ([]parsedRow, error) {
	parsedRows := make([]parsedRow, len(file.Rows))
	var group errgroup.Group
	group.SetLimit(max(1, runtime.GOMAXPROCS(0)-1))
	for startIndex := 0; startIndex < len(file.Rows); startIndex += rowsPerGoroutine {
		group.Go(func() (err error) {
			// The recovery of the HTTP server and of the worker does not cover this goroutine.
			defer func() {
				if cause := recover(); cause != nil {
					err = fmt.Errorf("panic while parsing rows from index %d: %v\n%s", startIndex, cause, debug.Stack())
				}
			}()
			for index := startIndex; index < min(startIndex+rowsPerGoroutine, len(file.Rows)); index++ {
				client, warnings := readClient(file, file.Rows[index], country)
				parsedRows[index] = parsedRow{client, warnings, getInvalidReason(addContactNotes(client))}
			}
			return nil
		})
	}
	return parsedRows, group.Wait()
}
