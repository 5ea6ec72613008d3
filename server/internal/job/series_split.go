package job

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/lineitem"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// plannedVisit is a visit of the series that ChangeRecurrence ends.
type plannedVisit struct {
	queries.Job
	// plannedDate is the visit's local date, or for an individually moved visit the date that it was moved from.
	plannedDate time.Time
}

// ChangeRecurrence ends the job's series, if it has one, and makes the job the first visit of a new series with its
// fields and lines. A later visit on one of the new dates joins that series as it is, and so does an individually moved
// one. The other scheduled ones are cancelled. Earlier visits that are still ahead join it too, so that an edit from one
// of them reaches the rest. With a nil recurrence, every later scheduled visit is cancelled.
func ChangeRecurrence(ctx context.Context, tx *database.Tx, id uuid.UUID, recurrence *openapi.Recurrence) error {
	first, err := Get(ctx, tx, id)
	if err != nil {
		return err
	}
	if err := tx.RequireManager("change how a job repeats"); err != nil {
		return err
	}
	if !isScheduled(first) {
		return apperror.NewConflict("This job is no longer scheduled. Change the repeat on the next visit.")
	}
	earlierVisits, laterVisits, err := endSeriesAt(ctx, tx, first)
	if err != nil {
		return err
	}
	first.SeriesID, first.Recurrence, first.OccurrenceDate, first.IndividuallyMoved = nil, nil, nil, false
	if recurrence == nil {
		if err := saveSeriesFields(ctx, tx, first); err != nil {
			return err
		}
		return cancelVisits(ctx, tx, laterVisits)
	}
	return continueSeries(ctx, tx, first, *recurrence, earlierVisits, laterVisits)
}

// endSeriesAt ends the series of job, which is scheduled, and returns its other visits from the first scheduled one on.
// Cancelled visits at the end are left out: they are the rest of a stopped series, and must not hold their dates.
func endSeriesAt(ctx context.Context, tx *database.Tx, job queries.Job) (earlierVisits, laterVisits []plannedVisit, err error) {
	if job.SeriesID == nil {
		return nil, nil, nil
	}
	series, err := tx.GetJobSeries(ctx, *job.SeriesID)
	if err != nil {
		return nil, nil, database.WrapLookupError(err, "series")
	}
	if err := tx.EndJobSeries(ctx, series.ID); err != nil {
		return nil, nil, fmt.Errorf("end series %s: %w", series.ID, err)
	}
	rows, err := tx.ListVisitsFromFirstScheduled(ctx, job.SeriesID)
	if err != nil {
		return nil, nil, fmt.Errorf("list visits of series %s: %w", series.ID, err)
	}
	for len(rows) > 0 && rows[len(rows)-1].Status == string(openapi.JobStatusCancelled) {
		rows = rows[:len(rows)-1]
	}
	location, err := loadLocation(ctx, tx)
	if err != nil {
		return nil, nil, err
	}
	visits := make([]plannedVisit, len(rows))
	for index, row := range rows {
		visits[index] = plannedVisit{Job: row, plannedDate: getLocalDate(row.StartAt, location)}
		if row.IndividuallyMoved {
			if visits[index].plannedDate, err = getVisitDate(series, *row.OccurrenceDate); err != nil {
				return nil, nil, err
			}
		}
	}
	index := slices.IndexFunc(visits, func(visit plannedVisit) bool { return visit.ID == job.ID })
	return visits[:index], visits[index+1:], nil
}

func continueSeries(
	ctx context.Context, tx *database.Tx, first queries.Job, recurrence openapi.Recurrence, earlierVisits, laterVisits []plannedVisit,
) error {
	lines, err := lineitem.ListCopies(ctx, tx, lineitem.NewJobParent(first.ID))
	if err != nil {
		return err
	}
	if err := insertSeries(ctx, tx, uuid.New(), &first, lines, recurrence); err != nil {
		return err
	}
	if err := saveSeriesFields(ctx, tx, first); err != nil {
		return err
	}
	lastDate := *first.OccurrenceDate
	for _, visit := range laterVisits {
		lastDate = getLaterDate(lastDate, visit.plannedDate)
	}
	dates, _, err := listOccurrences(recurrence, *first.OccurrenceDate, lastDate)
	if err != nil {
		return err
	}

	takenDates := []time.Time{*first.OccurrenceDate}
	isTaken := func(visit plannedVisit) bool { return slices.ContainsFunc(takenDates, visit.plannedDate.Equal) }
	var keptVisits, droppedVisits []plannedVisit
	for _, visit := range earlierVisits {
		if visit.plannedDate.Before(*first.OccurrenceDate) && !isTaken(visit) {
			keptVisits, takenDates = append(keptVisits, visit), append(takenDates, visit.plannedDate)
		}
	}
	for _, visit := range laterVisits {
		if (visit.IndividuallyMoved || slices.ContainsFunc(dates, visit.plannedDate.Equal)) && !isTaken(visit) {
			visit.Recurrence = first.Recurrence
			keptVisits, takenDates = append(keptVisits, visit), append(takenDates, visit.plannedDate)
		} else {
			droppedVisits = append(droppedVisits, visit)
		}
	}
	for _, visit := range keptVisits {
		visit.SeriesID, visit.OccurrenceDate = first.SeriesID, &visit.plannedDate
		if err := saveSeriesFields(ctx, tx, visit.Job); err != nil {
			return err
		}
	}
	if err := cancelVisits(ctx, tx, droppedVisits); err != nil {
		return err
	}
	return ExtendSeries(ctx, tx, *first.SeriesID)
}

// cancelVisits skips the visits that are no longer scheduled.
func cancelVisits(ctx context.Context, tx *database.Tx, visits []plannedVisit) error {
	edit := Edit{JobUpdate: openapi.JobUpdate{Status: new(openapi.JobStatusCancelled)}, MadeAt: tx.Now}
	for _, visit := range visits {
		if !isScheduled(visit.Job) {
			continue
		}
		if err := Update(ctx, tx, visit.ID, edit); err != nil {
			return err
		}
	}
	return nil
}

func saveSeriesFields(ctx context.Context, tx *database.Tx, job queries.Job) error {
	err := tx.SetJobSeries(ctx, queries.SetJobSeriesParams{
		ID: job.ID, SeriesID: job.SeriesID, Recurrence: job.Recurrence, OccurrenceDate: job.OccurrenceDate,
		IndividuallyMoved: job.IndividuallyMoved, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("set series of job %s: %w", job.ID, err)
	}
	return nil
}

func isScheduled(job queries.Job) bool { return job.Status == string(openapi.JobStatusScheduled) }
