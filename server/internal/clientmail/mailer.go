// Package clientmail writes to clients: invoices, overdue reminders and visit reminders.
// A message is composed at delivery, so one that waited through an outage is never stale.
package clientmail

import (
	"embed"
	"fmt"
	"strings"
	"text/template"

	"tallyvan/internal/database"
	"tallyvan/internal/document"
	"tallyvan/internal/mail"
)

//go:embed templates/*.txt
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*.txt"))

// Mailer queues and delivers mail to clients.
type Mailer struct {
	DB      *database.DB
	Sender  *mail.Sender
	Printer *document.Printer
	// PublicURL is the origin of the links to the client's page.
	PublicURL string
}

// composeMessage renders the file "<templateName>.txt" and the template "<templateName> subject" that it defines.
func composeMessage(templateName, recipient string, names document.Parties, data any) (mail.Message, error) {
	var subject, text strings.Builder
	if err := templates.ExecuteTemplate(&subject, templateName+" subject", data); err != nil {
		return mail.Message{}, fmt.Errorf("compose subject of %s: %w", templateName, err)
	}
	if err := templates.ExecuteTemplate(&text, templateName+".txt", data); err != nil {
		return mail.Message{}, fmt.Errorf("compose text of %s: %w", templateName, err)
	}
	return mail.Message{
		To:       recipient,
		ToName:   names.ClientName,
		FromName: names.BusinessName,
		ReplyTo:  names.BusinessEmail,
		Subject:  subject.String(),
		Text:     strings.TrimSpace(text.String()) + "\n",
	}, nil
}
