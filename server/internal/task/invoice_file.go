package task

import (
	"github.com/google/uuid"
	"github.com/riverqueue/river"
)

// PDFQueue keeps the rendering of many invoices from delaying other tasks.
const PDFQueue = "pdf"

// StoreInvoiceFile renders and stores the PDF of an invoice that was just issued.
type StoreInvoiceFile struct {
	OrgID     uuid.UUID `json:"orgId"`
	InvoiceID uuid.UUID `json:"invoiceId"`
}

// Kind implements river.JobArgs.
func (StoreInvoiceFile) Kind() string { return "store_invoice_file" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (StoreInvoiceFile) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: PDFQueue} }
