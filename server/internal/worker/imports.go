package worker

import (
	"context"
	"errors"

	"github.com/riverqueue/river"

	"tallyvan/internal/importer"
	"tallyvan/internal/task"
)

func registerImports(r *registry) {
	addWorker(r, func(ctx context.Context, job *river.Job[task.ImportClients]) error {
		err := importer.Run(ctx, r.DB, job.Args.OrgID, job.Args.ImportID)
		if err != nil && job.Attempt >= job.MaxAttempts {
			return errors.Join(err, importer.Stop(context.WithoutCancel(ctx), r.DB, job.Args.OrgID, job.Args.ImportID))
		}
		return err
	})
}
