package job

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/lineitem"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// seriesEdit is an edit of one visit, in the form in which it applies to the later ones.
type seriesEdit struct {
	// series has the new anchor, start time and duration.
	series   queries.JobSeries
	location *time.Location
	// template holds the changed fields except the times.
	template openapi.JobUpdate
	// lines replace those of the later visits, unless nil.
	lines         *[]openapi.LineItemInput
	isRescheduled bool
	isDateChanged bool
}

// CancelSeries cancels the scheduled visits from fromJobID on, individually moved ones included, and ends the series.
func CancelSeries(ctx context.Context, tx *database.Tx, seriesID, fromJobID uuid.UUID, cancelledAt time.Time) error {
	_, visits, err := listVisitsFrom(ctx, tx, seriesID, fromJobID)
	if err != nil {
		return err
	}
	edit := Edit{JobUpdate: openapi.JobUpdate{Status: new(openapi.JobStatusCancelled)}, MadeAt: cancelledAt}
	for _, visit := range visits {
		if err := UpdateRow(ctx, tx, visit, edit); err != nil {
			return err
		}
	}
	if err := tx.EndJobSeries(ctx, seriesID); err != nil {
		return fmt.Errorf("end series %s: %w", seriesID, err)
	}
	return nil
}

// UpdateSeries applies update to the visit fromJobID, to the later visits and to those not yet created. Only scheduled
// visits change, and a later visit that was moved individually does not. New times apply the local time to each visit,
// and a new date moves each as followMove describes. update.LineItems applies only to the visits after fromJobID.
func UpdateSeries(ctx context.Context, tx *database.Tx, seriesID, fromJobID uuid.UUID, update openapi.JobUpdate) error {
	from, visits, err := listVisitsFrom(ctx, tx, seriesID, fromJobID)
	if err != nil {
		return err
	}
	if update.Status != nil || update.InvoiceWaived != nil {
		return apperror.NewValidation("status", "That change can only be made to one visit at a time.")
	}
	edit, err := buildSeriesEdit(ctx, tx, from, update)
	if err != nil {
		return err
	}
	for _, visit := range visits {
		if visit.ID == from.ID || !visit.IndividuallyMoved {
			if err := edit.applyToVisit(ctx, tx, visit, visit.ID != from.ID); err != nil {
				return err
			}
		}
	}
	changedFields, err := json.Marshal(edit.template)
	if err != nil {
		return fmt.Errorf("encode template of series %s: %w", seriesID, err)
	}
	err = tx.UpdateJobSeriesTemplate(ctx, queries.UpdateJobSeriesTemplateParams{
		ID: seriesID, ChangedFields: changedFields, StartSecond: edit.series.StartSecond, DurationMs: edit.series.DurationMs,
		AnchorDate: edit.series.AnchorDate, DayOffset: edit.series.DayOffset,
	})
	if err != nil {
		return fmt.Errorf("update series %s: %w", seriesID, err)
	}
	return nil
}

// listVisitsFrom returns the visit fromJobID, and the scheduled visits among it and the later ones.
func listVisitsFrom(ctx context.Context, tx *database.Tx, seriesID, fromJobID uuid.UUID) (queries.Job, []queries.Job, error) {
	from, err := Get(ctx, tx, fromJobID)
	if err != nil {
		return from, nil, err
	}
	if err := tx.RequireManager("change a repeating job's later visits"); err != nil {
		return from, nil, err
	}
	if !fields.IsEqual(from.SeriesID, &seriesID) {
		return from, nil, apperror.NewValidation("fromJobId", "That job isn't part of this series.")
	}
	visits, err := tx.ListScheduledVisits(ctx, queries.ListScheduledVisitsParams{SeriesID: &seriesID, FromDate: from.OccurrenceDate})
	if err != nil {
		return from, nil, fmt.Errorf("list visits of series %s: %w", seriesID, err)
	}
	return from, visits, nil
}

func buildSeriesEdit(ctx context.Context, tx *database.Tx, from queries.Job, update openapi.JobUpdate) (seriesEdit, error) {
	edited := from
	if err := applyFields(&edited, update); err != nil {
		return seriesEdit{}, err
	}
	if err := validateTemplate(ctx, tx, from, edited, fields.GetOrZero(update.LineItems)); err != nil {
		return seriesEdit{}, err
	}
	edit := seriesEdit{template: update, lines: update.LineItems, isRescheduled: !haveSameTimes(edited, from)}
	edit.template.StartAt, edit.template.EndAt, edit.template.LineItems = nil, nil, omitLineIDs(update.LineItems)
	if update.Address != nil || update.Lat.IsSpecified() || update.Lng.IsSpecified() {
		edit.template.Address, edit.template.Lat, edit.template.Lng = &edited.Address, fields.ToNullable(edited.Lat), fields.ToNullable(edited.Lng)
	}

	var err error
	if edit.series, err = tx.GetJobSeries(ctx, *from.SeriesID); err != nil {
		return edit, database.WrapLookupError(err, "series")
	}
	if edit.location, err = loadLocation(ctx, tx); err != nil {
		return edit, err
	}
	if edit.isRescheduled {
		edit.series.StartSecond = getLocalSecond(edited.StartAt, edit.location)
		edit.series.DurationMs = edited.EndAt.Sub(edited.StartAt).Milliseconds()
	}
	date := getLocalDate(edited.StartAt, edit.location)
	if edit.isDateChanged = !date.Equal(getLocalDate(from.StartAt, edit.location)); edit.isDateChanged {
		edit.series.AnchorDate = *from.OccurrenceDate
		edit.series.DayOffset = int32(countDaysBetween(*from.OccurrenceDate, date)) //nolint:gosec // The contract bounds the years.
	}
	return edit, nil
}

// validateTemplate checks what would otherwise fail only when the series is next extended.
func validateTemplate(ctx context.Context, tx *database.Tx, from, edited queries.Job, lines []openapi.LineItemInput) error {
	validator, err := lineitem.NewValidator(ctx, tx)
	if err != nil {
		return err
	}
	if err := validator.ValidateLines(lines); err != nil {
		return err
	}
	return validateChangedReferences(ctx, tx, from, edited)
}

func (e seriesEdit) applyToVisit(ctx context.Context, tx *database.Tx, stored queries.Job, includesLines bool) (err error) {
	visit := stored
	date := getLocalDate(stored.StartAt, e.location)
	if e.isDateChanged {
		if date, err = getVisitDate(e.series, *stored.OccurrenceDate); err != nil {
			return err
		}
		if visit.Recurrence, err = shiftEncodedWeekdays(e.series.Recurrence, int(e.series.DayOffset)); err != nil {
			return err
		}
	}
	if e.isRescheduled {
		visit.StartAt, visit.EndAt = getVisitTimes(e.series, date, e.location)
	}
	if err := applyFields(&visit, e.template); err != nil {
		return err
	}
	if !includesLines || e.lines == nil {
		return saveRow(ctx, tx, stored, visit, nil)
	}
	isInvoiced, err := tx.IsJobInvoiced(ctx, visit.ID)
	if err != nil {
		return fmt.Errorf("read invoice state of job %s: %w", visit.ID, err)
	}
	if isInvoiced {
		return saveRow(ctx, tx, stored, visit, nil)
	}
	return saveRow(ctx, tx, stored, visit, new(copyLinesToVisit(*e.lines, visit.ID)))
}

// copyLinesToVisit gives each copy the first half of visitID and the second half of its line's id. The phone derives
// the same ids in src/Core/overlay/seriesUpdate.js, so it can queue an edit of a copy that the server has yet to make.
func copyLinesToVisit(lines []openapi.LineItemInput, visitID uuid.UUID) []openapi.LineItemInput {
	const halfLength = len(uuid.UUID{}) / 2
	copies := slices.Clone(lines)
	for index, line := range lines {
		id := fields.GetOrNewID(line.ID)
		copy(id[:halfLength], visitID[:halfLength])
		copies[index].ID = &id
	}
	return copies
}
