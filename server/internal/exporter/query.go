package exporter

import (
	"context"
	"embed"
	"fmt"
	"io"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tallyvan/internal/database"
	"tallyvan/internal/spreadsheet"
)

// Each file is a query for one page of one CSV file. Its first two columns are the cursor (@after_key, @after_id).
// The other columns are the cells, and their names are the header.
//
// The planner expects an organisation of average size, which fits one page, and would read all of a large one's rows for
// every page. Subqueries therefore hide the page size and the filters from it, and OFFSET 0 keeps each join a lookup.
//
//go:embed tables/*.sql
var tableQueries embed.FS

const cursorColumnCount = 2

type queryPage struct {
	header []string
	rows   [][]string
}

func (e *Exporter) writeQuery(ctx context.Context, output io.Writer, tableName string, dateRange DateRange) error {
	query, err := tableQueries.ReadFile("tables/" + tableName + ".sql")
	if err != nil {
		return fmt.Errorf("read query of table %q: %w", tableName, err)
	}
	arguments := pgx.NamedArgs{
		"from": dateRange.From, "to": dateRange.To, "after_key": nil, "after_id": uuid.Nil, "page_size": pageSize,
		"timezone": e.organisation.Timezone, "currency": e.organisation.Currency, "digits": e.organisation.CurrencyDigits,
	}
	var writer *spreadsheet.Writer
	for {
		page, err := e.readPage(ctx, string(query), arguments)
		if err != nil {
			return fmt.Errorf("read table %q after id %v: %w", tableName, arguments["after_id"], err)
		}
		if writer == nil {
			if writer, err = spreadsheet.NewWriter(output, page.header[cursorColumnCount:]); err != nil {
				return err
			}
		}
		for _, row := range page.rows {
			if err := writer.WriteRow(row[cursorColumnCount:]); err != nil {
				return err
			}
			arguments["after_key"], arguments["after_id"] = row[0], row[1]
		}
		if len(page.rows) < pageSize {
			return writer.Flush()
		}
	}
}

func (e *Exporter) readPage(ctx context.Context, query string, arguments pgx.NamedArgs) (page queryPage, err error) {
	err = e.db.Read(ctx, e.principal, func(tx *database.Tx) error {
		rows, err := tx.Conn().Query(ctx, query, pgx.QueryResultFormats{pgx.TextFormatCode}, arguments)
		if err != nil {
			return err
		}
		for _, column := range rows.FieldDescriptions() {
			page.header = append(page.header, column.Name)
		}
		page.rows, err = pgx.CollectRows(rows, func(row pgx.CollectableRow) (cells []string, _ error) {
			for _, value := range row.RawValues() {
				cells = append(cells, string(value))
			}
			return cells, nil
		})
		return err
	})
	return page, err
}
