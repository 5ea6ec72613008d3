package changes

import "context"

const (
	opInsert = "insert"
	opUpdate = "update"
	opDelete = "delete"
)

type operation struct {
	table string
	op    string
}

// handlers holds every supported change. Each runs in its own savepoint, and an error rejects that change alone.
var handlers = map[operation]func(context.Context, *change) error{
	{"organisations", opUpdate}:      updateOrganisation,
	{"clients", opInsert}:            insertClient,
	{"clients", opUpdate}:            updateClient,
	{"clients", opDelete}:            deleteClient,
	{"client_addresses", opInsert}:   insertClientAddress,
	{"client_addresses", opUpdate}:   updateClientAddress,
	{"client_addresses", opDelete}:   deleteClientAddress,
	{"jobs", opInsert}:               insertJob,
	{"jobs", opUpdate}:               updateJob,
	{"job_series", opUpdate}:         updateJobSeries,
	{"notes", opInsert}:              insertNote,
	{"invoices", opInsert}:           insertInvoice,
	{"invoices", opUpdate}:           updateInvoice,
	{"invoice_emails", opInsert}:     insertInvoiceEmail,
	{"payments", opInsert}:           insertPayment,
	{"payments", opUpdate}:           updatePayment,
	{"unapplied_payments", opUpdate}: updateUnappliedPayment,
	{"line_items", opInsert}:         insertLineItem,
	{"line_items", opUpdate}:         updateLineItem,
	{"line_items", opDelete}:         deleteLineItem,
	{"estimates", opInsert}:          insertEstimate,
	{"estimates", opUpdate}:          updateEstimate,
	{"price_book_items", opInsert}:   insertPriceBookItem,
	{"price_book_items", opUpdate}:   updatePriceBookItem,
	{"price_book_items", opDelete}:   deletePriceBookItem,
}
