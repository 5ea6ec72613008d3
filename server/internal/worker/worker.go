// Package worker runs queued and periodic background tasks on River. Each task's arguments are in package task.
package worker

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"tallyvan/internal/config"
	"tallyvan/internal/database"
	"tallyvan/internal/document"
)

const (
	maxConcurrentTasks = 4
	taskTimeout        = 2 * time.Minute
	// River's default leaves a task that a crash interrupted waiting for an hour.
	rescueDelay     = taskTimeout + 30*time.Second
	softStopTimeout = 10 * time.Second
)

// Dependencies holds what the tasks need.
type Dependencies struct {
	Config  config.Config
	Logger  *slog.Logger
	DB      *database.DB
	Printer *document.Printer
}

// registry collects the workers and their schedules.
type registry struct {
	Dependencies
	workers *river.Workers
	// queues separates slow kinds of task from the others.
	queues       map[string]river.QueueConfig
	periodicJobs []*river.PeriodicJob
}

// NewClient returns a River client with every task registered. The caller starts and stops it.
func NewClient(dependencies Dependencies) (*river.Client[pgx.Tx], error) {
	r := &registry{
		Dependencies: dependencies,
		workers:      river.NewWorkers(),
		queues:       map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: maxConcurrentTasks}},
	}
	registerCards(r)
	registerImports(r)
	registerInvoiceFiles(r)
	registerPurge(r)
	registerSeriesExtension(r)
	if err := registerMail(r); err != nil {
		return nil, err
	}

	client, err := river.NewClient(riverpgxv5.New(r.DB.Pool()), &river.Config{
		Logger:               r.Logger,
		Queues:               r.queues,
		Workers:              r.workers,
		PeriodicJobs:         r.periodicJobs,
		JobTimeout:           taskTimeout,
		RescueStuckJobsAfter: rescueDelay,
		SoftStopTimeout:      softStopTimeout,
	})
	if err != nil {
		return nil, fmt.Errorf("create River client: %w", err)
	}
	return client, nil
}

// addWorker makes work handle every task of T's kind.
func addWorker[T river.JobArgs](r *registry, work func(context.Context, *river.Job[T]) error) {
	river.AddWorker(r.workers, river.WorkFunc(work))
}

// addPeriodicWorker runs work at start-up and then every interval, on one instance. The schedule is kept in memory
// and can repeat or skip a run, so work must query for what is due.
func addPeriodicWorker[T river.JobArgs](r *registry, interval time.Duration, arguments T, work func(context.Context) error) {
	addWorker(r, func(ctx context.Context, _ *river.Job[T]) error { return work(ctx) })
	r.periodicJobs = append(r.periodicJobs, river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		// The next run is the retry.
		func() (river.JobArgs, *river.InsertOpts) { return arguments, &river.InsertOpts{MaxAttempts: 1} },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}
