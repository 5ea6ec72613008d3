package worker

import (
	"context"

	"github.com/riverqueue/river"

	"tallyvan/internal/task"
)

func registerInvoiceFiles(r *registry) {
	r.queues[task.PDFQueue] = river.QueueConfig{MaxWorkers: 2}
	addWorker(r, func(ctx context.Context, job *river.Job[task.StoreInvoiceFile]) error {
		return r.Printer.StoreIssuedInvoice(ctx, r.DB, job.Args.OrgID, job.Args.InvoiceID)
	})
}
