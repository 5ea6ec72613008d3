package task

import (
	"github.com/google/uuid"
	"github.com/riverqueue/river"
)

// MailQueue keeps a slow mail server from delaying other tasks.
const MailQueue = "mail"

// With the worker's back-off, 300 attempts span about three days.
var mailOptions = river.InsertOpts{Queue: MailQueue, MaxAttempts: 300}

// SendMail delivers a row of mails.
type SendMail struct {
	MailID uuid.UUID `json:"mailId"`
}

// Kind implements river.JobArgs.
func (SendMail) Kind() string { return "send_mail" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (SendMail) InsertOpts() river.InsertOpts { return mailOptions }

// SendInvoiceEmail composes and delivers a row of invoice_emails.
type SendInvoiceEmail struct {
	OrgID   uuid.UUID `json:"orgId"`
	EmailID uuid.UUID `json:"emailId"`
}

// Kind implements river.JobArgs.
func (SendInvoiceEmail) Kind() string { return "send_invoice_email" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (SendInvoiceEmail) InsertOpts() river.InsertOpts { return mailOptions }

// SendVisitReminder composes and delivers a row of visit_reminders.
type SendVisitReminder struct {
	OrgID      uuid.UUID `json:"orgId"`
	ReminderID uuid.UUID `json:"reminderId"`
}

// Kind implements river.JobArgs.
func (SendVisitReminder) Kind() string { return "send_visit_reminder" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (SendVisitReminder) InsertOpts() river.InsertOpts { return mailOptions }

// QueueReminders finds the overdue and visit reminders that are due in every organisation.
type QueueReminders struct{}

// Kind implements river.JobArgs.
func (QueueReminders) Kind() string { return "queue_reminders" }
