package worker

import (
	"context"
	"errors"
	"fmt"
	"time"

	"tallyvan/internal/database"
	"tallyvan/internal/job"
	"tallyvan/internal/queries"
	"tallyvan/internal/task"
)

const seriesExtensionInterval = time.Hour

func registerSeriesExtension(r *registry) {
	addPeriodicWorker(r, seriesExtensionInterval, task.ExtendJobSeries{}, func(ctx context.Context) error {
		return ExtendDueSeries(ctx, r.DB)
	})
}

// ExtendDueSeries extends each series in a transaction of its own, least advanced first,
// so neither a failure nor the task timeout keeps the others from being extended.
func ExtendDueSeries(ctx context.Context, db *database.DB) error {
	var dueSeries []queries.ListSeriesToExtendRow
	err := db.RunAcrossOrganisations(ctx, func(tx *database.Tx) (err error) {
		// One day less, because an organisation's local date can be behind the UTC date.
		dueSeries, err = tx.ListSeriesToExtend(ctx, tx.Now.AddDate(0, job.SeriesHorizonMonths, -1))
		return err
	})
	if err != nil {
		return fmt.Errorf("list series to extend: %w", err)
	}
	var failures []error
	for _, series := range dueSeries {
		err := db.WriteAsSystem(ctx, series.OrgID, func(tx *database.Tx) error { return job.ExtendSeries(ctx, tx, series.ID) })
		if ctx.Err() != nil {
			return ctx.Err()
		}
		if err != nil {
			failures = append(failures, fmt.Errorf("extend series %s: %w", series.ID, err))
		}
	}
	return errors.Join(failures...)
}
