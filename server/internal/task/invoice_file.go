package task

import "github.com/google/uuid"

// StoreInvoiceFile renders and stores the PDF of an invoice that was just issued.
type StoreInvoiceFile struct {
	OrgID     uuid.UUID `json:"orgId"`
	InvoiceID uuid.UUID `json:"invoiceId"`
}

// Kind implements river.JobArgs.
func (StoreInvoiceFile) Kind() string { return "store_invoice_file" }
