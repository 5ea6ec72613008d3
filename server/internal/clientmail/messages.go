package clientmail

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"tallyvan/internal/billing"
	"tallyvan/internal/document"
	"tallyvan/internal/mail"
	"tallyvan/internal/queries"
)

const timeLayout = "3:04 PM"

func composeInvoiceMessage(email invoiceEmail, publicURL string) mail.Message {
	printed := email.document
	invoiceName := strings.ToLower(printed.Heading) + " " + printed.Number
	description := invoiceName
	if printed.Names.JobTitle != "" {
		description += " for “" + printed.Names.JobTitle + "”"
	}
	subject := fmt.Sprintf("%s %s from %s", printed.Heading, printed.Number, printed.Names.BusinessName)
	content := mail.Content{
		Introduction: "Thank you for your business. Your " + description + " is attached.",
		Link:         &mail.Link{Label: "View invoice", URL: publicURL + "/documents/" + *email.invoice.PublicToken},
	}
	if billing.IsUnpaid(email.invoice.Status) {
		content.Details = []mail.Field{
			{Label: printed.Amount.Label, Value: printed.Amount.Value},
			{Label: "Due date", Value: printed.FormatDate(*email.invoice.DueDate)},
		}
	} else {
		content.Introduction += " It is paid in full."
	}
	if email.ReminderDay != nil {
		subject = fmt.Sprintf("Reminder: %s from %s is overdue", invoiceName, printed.Names.BusinessName)
		content.Introduction = "This is a reminder that your " + description + " is past its due date. A copy is attached."
		content.Closing = "If you have just paid it, thank you, and please ignore this message."
	}
	for _, section := range printed.Sections {
		// "Due within 14 days" would read as counted from this mail, and the due date is already shown.
		if section.Heading != document.TermsHeading {
			content.Sections = append(content.Sections, mail.Field{Label: section.Heading, Value: section.Text})
		}
	}
	return buildMessage(email.Recipient, subject, printed.Names, content)
}

func composeVisitMessage(reminder queries.GetUnsentVisitReminderRow) (mail.Message, error) {
	var names document.Parties
	if err := json.Unmarshal(reminder.Parties, &names); err != nil {
		return mail.Message{}, fmt.Errorf("decode parties: %w", err)
	}
	dateLayout := "Monday, " + document.GetDateLayout(reminder.Country)
	date, endLayout := reminder.LocalStartAt.Format(dateLayout), timeLayout
	if reminder.LocalEndAt.Format(dateLayout) != date {
		endLayout += " on Monday"
	}
	content := mail.Content{
		Introduction: "This is a reminder of our visit for “" + names.JobTitle + "”.",
		Details: []mail.Field{
			{Label: "Date", Value: date},
			{Label: "Time", Value: reminder.LocalStartAt.Format(timeLayout) + " to " + reminder.LocalEndAt.Format(endLayout)},
		},
		Closing: "If that time no longer suits you, please " + describeContact(names) + ".",
	}
	if names.JobAddress != "" {
		content.Details = append(content.Details, mail.Field{Label: "Address", Value: names.JobAddress})
	}
	return buildMessage(reminder.Recipient, "Reminder: "+names.BusinessName+" is visiting on "+date, names, content), nil
}

// describeContact offers a reply only when Reply-To leads to the business.
func describeContact(names document.Parties) string {
	switch {
	case names.BusinessPhone != "":
		return "call us at " + names.BusinessPhone
	case names.BusinessEmail != "":
		return "reply to this email"
	default:
		return "let us know"
	}
}

// buildMessage addresses content from the business to the client.
func buildMessage(recipient, subject string, names document.Parties, content mail.Content) mail.Message {
	content.Heading, content.RecipientName = names.BusinessName, names.ClientName
	content.Signature = slices.DeleteFunc([]string{names.BusinessName, names.BusinessPhone, names.BusinessEmail},
		func(line string) bool { return line == "" })
	return mail.Message{
		To: recipient, ToName: names.ClientName, FromName: names.BusinessName, ReplyTo: names.BusinessEmail,
		Subject: subject, Content: &content,
	}
}
