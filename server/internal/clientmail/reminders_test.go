package clientmail_test

import (
	"testing"
	"time"

	"github.com/riverqueue/river"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/dbtest"
	"tallyvan/internal/mail/mailtest"
	"tallyvan/internal/task"
)

func (f fixture) queueReminders(localTime string) {
	f.SetLocalTime(localTime)
	require.NoError(f.t, f.mailer.QueueReminders(f.t.Context()))
}

// deliverReminders runs every mail task that was ever queued, so it also shows that a repeated task sends nothing.
func (f fixture) deliverReminders() []mailtest.Message {
	for _, arguments := range listTasks[task.SendInvoiceEmail](f) {
		require.NoError(f.t, f.mailer.SendInvoiceEmail(f.t.Context(), arguments.OrgID, arguments.EmailID, false))
	}
	for _, arguments := range listTasks[task.SendVisitReminder](f) {
		require.NoError(f.t, f.mailer.SendVisitReminder(f.t.Context(), arguments.OrgID, arguments.ReminderID))
	}
	return f.smtp.ListMessages(recipient)
}

func listTasks[T river.JobArgs](f fixture) []T {
	var arguments T
	return dbtest.QueryValue[[]T](f.Organisation, "SELECT coalesce(json_agg(args), '[]') FROM river_job WHERE kind = $1", arguments.Kind())
}

// countMessagesAt runs the reminders at each time, and returns the running count of messages.
func (f fixture) countMessagesAt(localTimes ...string) (counts []int) {
	for _, localTime := range localTimes {
		f.queueReminders(localTime)
		counts = append(counts, len(f.deliverReminders()))
	}
	return counts
}

// startWithInvoice has an invoice that is due on 15 June 2027.
func startWithInvoice(t *testing.T) (fixture, string) {
	f := startFixture(t)
	f.Organisation.Exec("UPDATE organisations SET overdue_reminders_enabled = true")
	return f, f.CreateSentInvoice()
}

func TestOverdueRemindersGoOutInTheLocalMorningOncePerStep(t *testing.T) {
	f, _ := startWithInvoice(t)

	counts := f.countMessagesAt("2027-06-15 09:00", "2027-06-16 07:59", "2027-06-16 08:00", "2027-06-21 09:00", "2027-06-22 12:00", "2027-06-23 11:59")

	assert.Equal(t, []int{0, 0, 1, 1, 1, 2}, counts)
}

func TestLongOverdueInvoiceGetsOneReminderWithItsBalance(t *testing.T) {
	f, id := startWithInvoice(t)
	f.PayCash(id, 5000)

	require.Equal(t, []int{1, 1}, f.countMessagesAt("2027-09-01 09:00", "2027-09-02 09:00"))

	assert.Contains(t, f.smtp.WaitForMessage(t, recipient).Text, "Balance due: $60.00\nDue date: June 15, 2027")
	assert.Equal(t, []string{"reminder"}, f.GetInvoice(id).Pluck("emails", "kind"))
}

func TestNoOverdueReminderIsSentEvenIfAlreadyQueued(t *testing.T) {
	for name, interfere := range map[string]func(fixture, string){
		"paid":     func(f fixture, id string) { f.PayCash(id, 11000) },
		"void":     func(f fixture, id string) { f.SetStatus(id, "void") },
		"extended": func(f fixture, id string) { f.Owner.Patch("/invoices/"+id, object{"dueDate": "2027-08-01"}) },
		"turned off": func(f fixture, _ string) {
			f.Organisation.Exec("UPDATE organisations SET overdue_reminders_enabled = false")
		},
	} {
		t.Run(name, func(t *testing.T) {
			f, id := startWithInvoice(t)
			f.queueReminders("2027-06-16 09:00")
			require.Len(t, f.listEmailStatuses(id), 1)

			interfere(f, id)

			assert.Equal(t, []int{0, 0}, f.countMessagesAt("2027-06-16 09:15", "2027-06-22 09:00"))
			assert.Empty(t, f.listEmailStatuses(id))
		})
	}
}

func TestRemindersAreOffByDefault(t *testing.T) {
	f := startFixture(t)
	f.CreateSentInvoice()
	f.moveJob("2027-06-17 09:00")

	assert.Equal(t, []int{0}, f.countMessagesAt("2027-06-16 09:00"))
}

func (f fixture) moveJob(localTime string) {
	startAt := f.ParseLocalTime(localTime)
	f.Organisation.Exec("UPDATE jobs SET start_at = $1, end_at = $2", startAt, startAt.Add(time.Hour))
}

// startWithVisit has a job at 22:30 on 10 June 2027, which is 11 June in UTC.
func startWithVisit(t *testing.T) fixture {
	f := startFixture(t)
	f.Organisation.Exec("UPDATE organisations SET visit_reminders_enabled = true")
	f.moveJob("2027-06-10 22:30")
	return f
}

func TestVisitReminderGoesOutOnceOnTheDayBefore(t *testing.T) {
	f := startWithVisit(t)

	counts := f.countMessagesAt("2027-06-08 09:00", "2027-06-09 07:59", "2027-06-09 08:00", "2027-06-09 15:00", "2027-06-10 09:00")

	assert.Equal(t, []int{0, 0, 1, 1, 1}, counts)
	assert.Contains(t, f.smtp.WaitForMessage(t, recipient).Text, "Date: Thursday, June 10, 2027\nTime: 10:30 PM to 11:30 PM")
}

func TestVisitReminderFollowsAReschedule(t *testing.T) {
	f := startWithVisit(t)
	f.queueReminders("2027-06-09 09:00")

	f.moveJob("2027-06-14 09:00")

	assert.Equal(t, []int{0, 1}, f.countMessagesAt("2027-06-09 09:15", "2027-06-13 09:00"))
	assert.Contains(t, f.smtp.WaitForMessage(t, recipient).Subject, "Monday, June 14, 2027")
}

func TestCancelledJobGetsNoReminderEvenIfAlreadyQueued(t *testing.T) {
	f := startWithVisit(t)
	f.queueReminders("2027-06-09 09:00")

	f.Organisation.Exec("UPDATE jobs SET status = 'cancelled'")

	assert.Equal(t, []int{0, 0}, f.countMessagesAt("2027-06-09 09:15", "2027-06-09 09:30"))
}

func TestWorkerSendsDueRemindersAtStartUp(t *testing.T) {
	f := startWithVisit(t)
	f.SetLocalTime("2027-06-09 09:00")

	f.StartWorker()

	assert.Contains(t, f.smtp.WaitForMessage(t, recipient).Subject, "is visiting")
}
