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
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// SeriesHorizonMonths is how far ahead the visits of a series exist.
const SeriesHorizonMonths = 12

// createSeries inserts first as the first visit of a series that has the same id, then the later visits.
func createSeries(ctx context.Context, tx *database.Tx, first queries.Job, lines []openapi.LineItemInput, recurrence openapi.Recurrence) error {
	if err := insertSeries(ctx, tx, first.ID, &first, lines, recurrence); err != nil {
		return err
	}
	if err := insertRow(ctx, tx, first, lines); err != nil {
		return err
	}
	return ExtendSeries(ctx, tx, first.ID)
}

// insertSeries inserts a series that has first and lines as its template, and sets the series fields of first.
func insertSeries(
	ctx context.Context, tx *database.Tx, seriesID uuid.UUID, first *queries.Job, lines []openapi.LineItemInput, recurrence openapi.Recurrence,
) error {
	location, err := loadLocation(ctx, tx)
	if err != nil {
		return err
	}
	firstDate := getLocalDate(first.StartAt, location)
	if until := fields.ToPointer(recurrence.Until); until != nil && until.Before(firstDate) {
		return apperror.NewValidation("recurrence.until", "The repeat must end after the first visit.")
	}
	if first.StartAt.Before(tx.Now.AddDate(0, -SeriesHorizonMonths, 0)) {
		return apperror.NewValidation("startAt", "A repeating job can start at most a year ago.")
	}
	recurrence.Interval = new(fields.GetOr(recurrence.Interval, 1))
	first.SeriesID, first.OccurrenceDate = &seriesID, &firstDate
	if first.Recurrence, err = json.Marshal(recurrence); err != nil {
		return fmt.Errorf("encode recurrence of series %s: %w", seriesID, err)
	}
	template, err := json.Marshal(openapi.JobUpdate{
		ClientID: &first.ClientID, AssigneeID: fields.ToNullable(first.AssigneeID), Title: &first.Title,
		Description: &first.Description, ServiceType: &first.ServiceType, Address: &first.Address, AccessNotes: &first.AccessNotes,
		Lat: fields.ToNullable(first.Lat), Lng: fields.ToNullable(first.Lng), LineItems: omitLineIDs(&lines),
	})
	if err != nil {
		return fmt.Errorf("encode template of series %s: %w", seriesID, err)
	}
	err = tx.InsertJobSeries(ctx, queries.InsertJobSeriesParams{
		ID: seriesID, Recurrence: first.Recurrence, FirstDate: firstDate, Template: template,
		StartSecond: getLocalSecond(first.StartAt, location), DurationMs: first.EndAt.Sub(first.StartAt).Milliseconds(),
	})
	if err != nil {
		return fmt.Errorf("insert series %s: %w", seriesID, err)
	}
	return nil
}

// ExtendSeries inserts the missing visits up to SeriesHorizonMonths after today, or after a later first visit.
func ExtendSeries(ctx context.Context, tx *database.Tx, seriesID uuid.UUID) error {
	series, err := tx.GetJobSeries(ctx, seriesID)
	if err != nil || series.Ended {
		return database.WrapLookupError(err, "series")
	}
	location, err := loadLocation(ctx, tx)
	if err != nil {
		return err
	}
	recurrence, err := decodeRecurrence(series.Recurrence)
	if err != nil {
		return err
	}
	horizon := getLaterDate(getLocalDate(tx.Now, location), series.FirstDate).AddDate(0, SeriesHorizonMonths, 0)
	dates, hasEnded, err := listOccurrences(recurrence, series.FirstDate, horizon)
	if err != nil {
		return err
	}
	dates = slices.DeleteFunc(dates, func(date time.Time) bool { return !date.After(series.GeneratedThrough) })
	if err := insertVisits(ctx, tx, series, dates, location); err != nil {
		return err
	}
	err = tx.AdvanceJobSeries(ctx, queries.AdvanceJobSeriesParams{
		ID: seriesID, GeneratedThrough: getLaterDate(horizon, series.GeneratedThrough), Ended: hasEnded,
	})
	if err != nil {
		return fmt.Errorf("advance series %s: %w", seriesID, err)
	}
	return nil
}

func insertVisits(ctx context.Context, tx *database.Tx, series queries.JobSeries, dates []time.Time, location *time.Location) error {
	if len(dates) == 0 {
		return nil
	}
	template, err := loadTemplate(ctx, tx, series)
	if err != nil {
		return err
	}
	recurrence, err := shiftEncodedWeekdays(series.Recurrence, int(series.DayOffset))
	if err != nil {
		return err
	}
	for _, date := range dates {
		visit := queries.Job{ID: uuid.New(), SeriesID: &series.ID, OccurrenceDate: &date, Recurrence: recurrence, CreatedAt: tx.Now}
		visitDate, err := getVisitDate(series, date)
		if err != nil {
			return err
		}
		visit.StartAt, visit.EndAt = getVisitTimes(series, visitDate, location)
		if err := applyFields(&visit, template); err != nil {
			return err
		}
		if err := insertRow(ctx, tx, visit, fields.GetOrZero(template.LineItems)); err != nil {
			return err
		}
	}
	return nil
}

// loadTemplate returns the series' template without the references that have become invalid since it was saved.
func loadTemplate(ctx context.Context, tx *database.Tx, series queries.JobSeries) (openapi.JobUpdate, error) {
	var template openapi.JobUpdate
	if err := json.Unmarshal(series.Template, &template); err != nil {
		return template, fmt.Errorf("decode template of series %s: %w", series.ID, err)
	}
	// A visit that nobody can see would be missed, while an unassigned one needs the owner's attention.
	if err := validateAssignee(ctx, tx, fields.ToPointer(template.AssigneeID)); apperror.HasCode(err, apperror.CodeValidation) {
		template.AssigneeID.SetNull()
	} else if err != nil {
		return template, err
	}
	if _, err := getClient(ctx, tx, *template.ClientID); !apperror.HasCode(err, apperror.CodeValidation) {
		return template, err
	}
	// A client can be deleted only after every visit has moved to another one, so the series follows its last visit.
	last, err := tx.GetLastVisit(ctx, &series.ID)
	if err != nil {
		return template, fmt.Errorf("read last visit of series %s: %w", series.ID, err)
	}
	template.ClientID, template.Address, template.AccessNotes = &last.ClientID, &last.Address, &last.AccessNotes
	template.Lat, template.Lng = fields.ToNullable(last.Lat), fields.ToNullable(last.Lng)
	return template, nil
}

func getVisitDate(series queries.JobSeries, occurrenceDate time.Time) (time.Time, error) {
	recurrence, err := decodeRecurrence(series.Recurrence)
	if err != nil {
		return time.Time{}, err
	}
	return followMove(recurrence, series.AnchorDate, int(series.DayOffset), occurrenceDate)
}

func getVisitTimes(series queries.JobSeries, date time.Time, location *time.Location) (startAt, endAt time.Time) {
	startAt = getInstant(date, series.StartSecond, location)
	return startAt, startAt.Add(time.Duration(series.DurationMs) * time.Millisecond)
}

func decodeRecurrence(encoded []byte) (openapi.Recurrence, error) {
	var recurrence openapi.Recurrence
	if err := json.Unmarshal(encoded, &recurrence); err != nil {
		return recurrence, fmt.Errorf("decode recurrence: %w", err)
	}
	return recurrence, nil
}

func shiftEncodedWeekdays(encoded []byte, dayCount int) ([]byte, error) {
	recurrence, err := decodeRecurrence(encoded)
	if err != nil {
		return nil, err
	}
	return json.Marshal(shiftWeekdays(recurrence, dayCount))
}

// omitLineIDs returns lines that can be inserted under any number of visits.
func omitLineIDs(lines *[]openapi.LineItemInput) *[]openapi.LineItemInput {
	if lines == nil {
		return nil
	}
	copies := make([]openapi.LineItemInput, len(*lines))
	for index, line := range *lines {
		line.ID = nil
		copies[index] = line
	}
	return &copies
}

func getLaterDate(left, right time.Time) time.Time {
	if left.After(right) {
		return left
	}
	return right
}

func loadLocation(ctx context.Context, tx *database.Tx) (*time.Location, error) {
	organisation, err := tx.GetOrganisation(ctx)
	if err != nil {
		return nil, fmt.Errorf("read organisation time zone: %w", err)
	}
	return time.LoadLocation(organisation.Timezone)
}
