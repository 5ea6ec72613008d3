// Package exporter streams an organisation's records as CSV files and as one archive.
//
// It reads one page per transaction and writes it afterwards, so memory is constant and a slow download holds no
// database connection.
package exporter

import (
	"context"
	"io"
	"time"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/queries"
)

const pageSize = 500

// Table is a CSV file that the user can download for a date range.
type Table struct {
	Name        string
	Label       string
	Description string
}

// Tables lists the files that WriteTable accepts from users.
var Tables = []Table{
	{"clients", "Clients", "By the day they were added. This file imports back unchanged."},
	{"jobs", "Jobs", "By start date."},
	{"invoices", "Invoices", "By issue date, with one row for each line."},
	{"payments", "Payments", "By the day they were received."},
}

// DateRange is the half-open interval [From, To).
type DateRange struct {
	From time.Time
	To   time.Time
}

var unboundedRange = DateRange{To: time.Date(10000, time.January, 1, 0, 0, 0, 0, time.UTC)}

// Exporter reads as one manager.
type Exporter struct {
	db           *database.DB
	principal    database.Principal
	organisation queries.Organisation
}

// New returns an Exporter, or a refusal when principal is not a manager.
func New(ctx context.Context, db *database.DB, principal database.Principal) (*Exporter, error) {
	exporter := &Exporter{db: db, principal: principal}
	return exporter, db.Read(ctx, principal, func(tx *database.Tx) (err error) {
		if err := tx.RequireManager("export records"); err != nil {
			return err
		}
		exporter.organisation, err = tx.GetOrganisation(ctx)
		return database.WrapLookupError(err, "business")
	})
}

// ParseDateRange converts the first and last day (YYYY-MM-DD in the organisation's time zone; "" for no bound).
func (e *Exporter) ParseDateRange(firstDay, lastDay string) (DateRange, error) {
	location, err := time.LoadLocation(e.organisation.Timezone)
	if err != nil {
		return DateRange{}, err
	}
	dateRange := unboundedRange
	if firstDay != "" {
		if dateRange.From, err = time.ParseInLocation(time.DateOnly, firstDay, location); err != nil {
			return DateRange{}, apperror.NewValidation("from", "Enter a date such as 2027-03-09.")
		}
	}
	if lastDay != "" {
		if dateRange.To, err = time.ParseInLocation(time.DateOnly, lastDay, location); err != nil {
			return DateRange{}, apperror.NewValidation("to", "Enter a date such as 2027-03-09.")
		}
		dateRange.To = dateRange.To.AddDate(0, 0, 1)
	}
	if !dateRange.From.Before(dateRange.To) {
		return DateRange{}, apperror.NewValidation("to", "The last day can't be before the first.")
	}
	return dateRange, nil
}

// WriteTable writes the records of tableName in dateRange as CSV.
func (e *Exporter) WriteTable(ctx context.Context, output io.Writer, tableName string, dateRange DateRange) error {
	if tableName == "clients" {
		return e.writeClients(ctx, output, dateRange)
	}
	return e.writeQuery(ctx, output, tableName, dateRange)
}
