package worker

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"

	"tallyvan/internal/clientmail"
	"tallyvan/internal/mail"
	"tallyvan/internal/task"
)

const (
	reminderInterval   = 15 * time.Minute
	maxMailRetryDelay  = 15 * time.Minute
	maxMailConnections = 2
)

// registerMail leaves the mail queue unserved when no mail server is configured.
func registerMail(r *registry) error {
	if !r.Config.SMTP.IsConfigured() {
		return nil
	}
	sender, err := mail.NewSender(r.Config.SMTP)
	if err != nil {
		return err
	}
	mailer := &clientmail.Mailer{DB: r.DB, Sender: sender, Printer: r.Printer, PublicURL: r.Config.PublicURL}

	r.queues[task.MailQueue] = river.QueueConfig{MaxWorkers: maxMailConnections}
	addMailWorker(r, func(ctx context.Context, arguments task.SendMail, isLastAttempt bool) error {
		return sender.SendQueued(ctx, r.DB, arguments.MailID, isLastAttempt)
	})
	addMailWorker(r, func(ctx context.Context, arguments task.SendInvoiceEmail, isLastAttempt bool) error {
		return mailer.SendInvoiceEmail(ctx, arguments.OrgID, arguments.EmailID, isLastAttempt)
	})
	addMailWorker(r, func(ctx context.Context, arguments task.SendVisitReminder, _ bool) error {
		return mailer.SendVisitReminder(ctx, arguments.OrgID, arguments.ReminderID)
	})
	addPeriodicWorker(r, reminderInterval, task.QueueReminders{}, mailer.QueueReminders)
	return nil
}

func addMailWorker[T river.JobArgs](r *registry, send func(ctx context.Context, arguments T, isLastAttempt bool) error) {
	river.AddWorker(r.workers, &mailWorker[T]{send: send})
}

type mailWorker[T river.JobArgs] struct {
	river.WorkerDefaults[T]
	send func(ctx context.Context, arguments T, isLastAttempt bool) error
}

func (w *mailWorker[T]) Work(ctx context.Context, job *river.Job[T]) error {
	err := w.send(ctx, job.Args, job.Attempt >= job.MaxAttempts)
	if errors.Is(err, mail.ErrRejected) {
		return river.JobCancel(err)
	}
	return err
}

// NextRetry caps the delay. River's default grows to days, long past the end of an outage.
func (w *mailWorker[T]) NextRetry(job *river.Job[T]) time.Time {
	return time.Now().Add(min(time.Duration(job.Attempt*job.Attempt)*time.Second, maxMailRetryDelay))
}
