package assistant

import (
	"strconv"
	"strings"
	"time"

	"tallyvan/internal/billing"
	"tallyvan/internal/fields"
	"tallyvan/internal/money"
	"tallyvan/internal/queries"
)

const (
	dateLayout     = "Mon 2 Jan 2006"
	timeLayout     = "3:04 PM"
	dateTimeLayout = dateLayout + " " + timeLayout
)

// recordFormatter turns rows into prompt fields, in the organisation's currency and time zone.
type recordFormatter struct {
	money.Formatter
	// now is in the organisation's time zone.
	now time.Time
}

func (f recordFormatter) formatTime(instant time.Time) string {
	return instant.In(f.now.Location()).Format(dateTimeLayout)
}

func (f recordFormatter) describeJob(job queries.Job, clientName string, assigneeName *string) recordFields {
	return recordFields{
		"title":      job.Title,
		"type":       job.ServiceType,
		"status":     formatStatus(job.Status),
		"time":       f.formatTime(job.StartAt) + " to " + job.EndAt.In(f.now.Location()).Format(timeLayout),
		"address":    job.Address,
		"client":     clientName,
		"technician": fields.GetOrZero(assigneeName),
	}
}

func (f recordFormatter) describeInvoice(invoice queries.Invoice, number, clientName string) recordFields {
	values := recordFields{
		"number": number,
		"client": clientName,
		"status": formatStatus(invoice.Status),
		"total":  f.FormatCents(invoice.TotalCents),
	}
	if invoice.Status == billing.StatusVoid {
		return values
	}
	values["balance"] = f.FormatCents(invoice.TotalCents - invoice.PaidCents)
	if invoice.DueDate != nil {
		values["due"] = invoice.DueDate.Format(dateLayout)
		today := time.Date(f.now.Year(), f.now.Month(), f.now.Day(), 0, 0, 0, 0, time.UTC)
		if billing.IsOverdue(invoice, today) {
			values["daysOverdue"] = strconv.Itoa(int(today.Sub(*invoice.DueDate) / (24 * time.Hour)))
		}
	}
	return values
}

func formatStatus(status string) string { return strings.ReplaceAll(status, "_", " ") }
