// Package job holds the rules for jobs, their notes and repeating series of them.
package job

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/lineitem"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// Record describes the jobs table.
var Record = database.RecordType{Name: "job", Table: "jobs", View: "job_documents", IsStored: true}

// Edit is a change to a job.
type Edit struct {
	openapi.JobUpdate
	// MadeAt is when the user made the edit.
	MadeAt time.Time
	// FromStatus is the status that the editor saw. It defaults to the stored status.
	FromStatus openapi.JobStatus
}

// Get returns a job that the caller may see.
func Get(ctx context.Context, tx *database.Tx, id uuid.UUID) (queries.Job, error) {
	row, err := tx.GetJob(ctx, id)
	return row, database.WrapLookupError(err, Record.Name)
}

// Create inserts a job, and with a recurrence its later visits, and returns its id. An id that exists changes nothing.
func Create(ctx context.Context, tx *database.Tx, input openapi.JobInput) (uuid.UUID, error) {
	if err := tx.RequireManager("create a job"); err != nil {
		return uuid.Nil, err
	}
	if input.ID != nil {
		if _, err := Get(ctx, tx, *input.ID); !apperror.HasCode(err, apperror.CodeNotFound) {
			return *input.ID, err
		}
	}
	row, err := buildRow(ctx, tx, input)
	if err != nil {
		return uuid.Nil, err
	}
	lines := fields.GetOrZero(input.LineItems)
	if recurrence := fields.ToPointer(input.Recurrence); recurrence != nil {
		return row.ID, createSeries(ctx, tx, row, lines, *recurrence)
	}
	return row.ID, insertRow(ctx, tx, row, lines)
}

// Update applies edit to one job. Moving a visit of a series exempts it from later edits of the series.
func Update(ctx context.Context, tx *database.Tx, id uuid.UUID, edit Edit) error {
	stored, err := Get(ctx, tx, id)
	if err != nil {
		return err
	}
	return UpdateRow(ctx, tx, stored, edit)
}

// UpdateRow is Update for a caller that has just read the job.
func UpdateRow(ctx context.Context, tx *database.Tx, stored queries.Job, edit Edit) error {
	row := stored
	if err := applyFields(&row, edit.JobUpdate); err != nil {
		return err
	}
	if err := authoriseUpdate(tx, stored, row); err != nil {
		return err
	}
	if err := applyStatus(tx, &row, edit); err != nil {
		return err
	}
	row.IndividuallyMoved = row.IndividuallyMoved || (row.SeriesID != nil && !haveSameTimes(row, stored))
	return saveRow(ctx, tx, stored, row, edit.LineItems)
}

func buildRow(ctx context.Context, tx *database.Tx, input openapi.JobInput) (queries.Job, error) {
	row := queries.Job{ID: fields.GetOrNewID(input.ID), CreatedAt: fields.GetPastTime(input.CreatedAt, tx.Now)}
	client, err := getClient(ctx, tx, input.ClientID)
	if err != nil {
		return row, err
	}
	if input.Address == nil {
		row.Address, row.AccessNotes, row.Lat, row.Lng = fields.GetOrZero(client.Address), client.AccessNotes, client.Lat, client.Lng
	}
	err = applyFields(&row, openapi.JobUpdate{
		ClientID: &input.ClientID, AssigneeID: input.AssigneeID, Title: &input.Title, Description: input.Description,
		ServiceType: input.ServiceType, Address: input.Address, AccessNotes: input.AccessNotes, Lat: input.Lat, Lng: input.Lng,
		StartAt: &input.StartAt, EndAt: &input.EndAt,
	})
	if err != nil {
		return row, err
	}
	return row, validateAssignee(ctx, tx, row.AssigneeID)
}

// insertRow does nothing when the series already has a visit for the row's occurrence date.
func insertRow(ctx context.Context, tx *database.Tx, row queries.Job, lines []openapi.LineItemInput) error {
	insertedCount, err := tx.InsertJob(ctx, queries.InsertJobParams{
		ID: row.ID, ClientID: row.ClientID, AssigneeID: row.AssigneeID, Title: row.Title, Description: row.Description,
		ServiceType: row.ServiceType, Address: row.Address, AccessNotes: row.AccessNotes, Lat: row.Lat, Lng: row.Lng,
		StartAt: row.StartAt, EndAt: row.EndAt, SeriesID: row.SeriesID, Recurrence: row.Recurrence,
		OccurrenceDate: row.OccurrenceDate, CreatedAt: row.CreatedAt, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("insert job %s: %w", row.ID, err)
	}
	if insertedCount == 0 {
		return nil
	}
	return lineitem.InsertAll(ctx, tx, lineitem.NewJobParent(row.ID), lines)
}

// saveRow writes row over stored, and replaces the job's lines unless lines is nil.
func saveRow(ctx context.Context, tx *database.Tx, stored, row queries.Job, lines *[]openapi.LineItemInput) error {
	if err := validateChangedReferences(ctx, tx, stored, row); err != nil {
		return err
	}
	statements := tx.Delayed
	if row.ClientID != stored.ClientID {
		statements = tx.Queries // A foreign key may refuse the new client.
	}
	err := statements.UpdateJob(ctx, queries.UpdateJobParams{
		ID: row.ID, ClientID: row.ClientID, AssigneeID: row.AssigneeID, Title: row.Title, Description: row.Description,
		ServiceType: row.ServiceType, Address: row.Address, AccessNotes: row.AccessNotes, Lat: row.Lat, Lng: row.Lng,
		StartAt: row.StartAt, EndAt: row.EndAt, Status: row.Status, StartedAt: row.StartedAt, CompletedAt: row.CompletedAt,
		StatusChangedAt: row.StatusChangedAt, StatusChangedBy: row.StatusChangedBy, InvoiceWaived: row.InvoiceWaived,
		Recurrence: row.Recurrence, IndividuallyMoved: row.IndividuallyMoved, Now: tx.Now,
	})
	switch {
	case database.IsForeignKeyViolation(err):
		return apperror.NewValidation("clientId", "This job has an invoice or an estimate, so its client can't be changed.")
	case err != nil:
		return fmt.Errorf("update job %s: %w", row.ID, err)
	case lines != nil:
		return lineitem.ReplaceAll(ctx, tx, lineitem.NewJobParent(row.ID), *lines)
	}
	return nil
}
