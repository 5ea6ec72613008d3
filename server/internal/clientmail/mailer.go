// Package clientmail writes to clients: invoices, overdue reminders and visit reminders.
// A message is composed at delivery, so one that waited through an outage is never stale.
package clientmail

import (
	"tallyvan/internal/database"
	"tallyvan/internal/document"
	"tallyvan/internal/mail"
)

// Mailer queues and delivers mail to clients.
type Mailer struct {
	DB      *database.DB
	Sender  *mail.Sender
	Printer *document.Printer
	// PublicURL is the origin of the links to the client's page.
	PublicURL string
}
