package worker

import (
	"context"
	"log/slog"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"

	"tallyvan/internal/card"
	"tallyvan/internal/gateway"
	"tallyvan/internal/task"
)

const (
	minCardRetryDelay = time.Second
	maxCardRetryDelay = 10 * time.Minute
)

func registerCards(r *registry) {
	settings := r.Config.CardGateway
	service := card.NewService(r.DB, gateway.NewClient(settings.URL, settings.APIKey), settings, r.Logger)

	addWorker(r, func(ctx context.Context, job *river.Job[task.ReconcileCardSession]) error {
		isFinal, err := service.Reconcile(ctx, job.Args.CardSessionKey)
		if err == nil && !isFinal {
			return river.JobSnooze(card.ReconciliationInterval)
		}
		return retryWithoutLimit(ctx, r.Logger, job.JobRow, err)
	})
	addWorker(r, func(ctx context.Context, job *river.Job[task.ReverseCardCharge]) error {
		return retryWithoutLimit(ctx, r.Logger, job.JobRow, service.ReverseCharge(ctx, job.Args.CardSessionKey))
	})
	addWorker(r, func(ctx context.Context, job *river.Job[task.RefundCardCharge]) error {
		return retryWithoutLimit(ctx, r.Logger, job.JobRow, service.CompleteRefund(ctx, job.Args.CardSessionKey))
	})
}

// retryWithoutLimit snoozes a failed task, which uses no attempt: River must never discard a task that owes money.
func retryWithoutLimit(ctx context.Context, logger *slog.Logger, job *rivertype.JobRow, err error) error {
	if err == nil {
		return nil
	}
	delay := min(max(time.Since(job.CreatedAt)/2, minCardRetryDelay), maxCardRetryDelay)
	logger.ErrorContext(ctx, "card task failed", "kind", job.Kind, "task_id", job.ID, "retry_delay", delay, "error", err)
	return river.JobSnooze(delay)
}
