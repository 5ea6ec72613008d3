package changes

import (
	"context"
	"encoding/json"

	"tallyvan/internal/apperror"
	"tallyvan/internal/estimate"
	"tallyvan/internal/fields"
	"tallyvan/internal/job"
	"tallyvan/internal/openapi"
)

const lineItemsField = "lineItems"

var jobGroups = []fieldGroup{
	locationGroup,
	{fields: []string{"startAt", "endAt"}},
	{fields: []string{"status"}, derivedFields: []string{"startedAt", "completedAt"}},
}

func insertJob(ctx context.Context, c *change) error {
	input, err := decodeInsert[openapi.JobInput](c)
	if err != nil {
		return err
	}
	input.CreatedAt = c.getEventTime(input.CreatedAt)
	_, err = estimate.CreateJob(ctx, c.tx, input)
	return err
}

func updateJob(ctx context.Context, c *change) error {
	requested, err := decodeUpdate[openapi.JobUpdate](c)
	if err != nil {
		return err
	}
	edit := job.Edit{MadeAt: c.editedAt, FromStatus: getPreviousStatus(requested.PreviousValues)}
	// An invalid transition is rejected even when it would lose the conflict.
	if requested.values.Status != nil && edit.FromStatus != "" {
		if err := job.ValidateTransition(c.tx, edit.FromStatus, *requested.values.Status); err != nil {
			return err
		}
	}
	stored, isVisible := c.jobRows.takeRow(requested.ID)
	if !isVisible {
		return apperror.NewNotFound(job.Record.Name)
	}
	winning, err := resolveAgainstRow(c, stored.RowJson, requested, jobGroups)
	if err != nil || winning.isEmpty() {
		return err
	}
	edit.JobUpdate = winning.values
	edit.StartedAt = fields.ToNullable(c.getEventTime(fields.ToPointer(edit.StartedAt)))
	edit.CompletedAt = fields.ToNullable(c.getEventTime(fields.ToPointer(edit.CompletedAt)))
	return job.UpdateRow(ctx, c.tx, stored.Job, edit)
}

// updateJobSeries resolves conflicts against the visit that the user edited.
func updateJobSeries(ctx context.Context, c *change) error {
	requested, err := decodeUpdate[openapi.JobUpdate](c)
	if err != nil {
		return err
	}
	if requested.FromJobID == nil {
		return apperror.NewValidation("fromJobId", "Choose the first visit to change.")
	}
	seriesID, fromJobID, lines := requested.ID, *requested.FromJobID, requested.values.LineItems
	if fields.GetOrZero(requested.values.Status) == openapi.JobStatusCancelled {
		return job.CancelSeries(ctx, c.tx, seriesID, fromJobID, c.editedAt)
	}

	// The lines are those of the later visits, so they cannot conflict with this one's.
	requested.ID = fromJobID
	delete(requested.ChangedFields, lineItemsField)
	winning, err := resolveDecodedUpdate(ctx, c, job.Record, requested, jobGroups)
	if err != nil {
		return err
	}
	winning.values.LineItems = lines
	return job.UpdateSeries(ctx, c.tx, seriesID, fromJobID, winning.values)
}

func insertNote(ctx context.Context, c *change) error {
	input, err := decodeInsert[openapi.JobNoteInput](c)
	if err != nil {
		return err
	}
	if input.JobID == nil {
		return apperror.NewValidation("jobId", "Job is required.")
	}
	input.CreatedAt = c.getEventTime(input.CreatedAt)
	return job.RunAsContributor(ctx, c.tx, *input.JobID, func() error {
		_, err := job.AddNote(ctx, c.tx, *input.JobID, input)
		return err
	})
}

// getPreviousStatus returns "" unless previousValues holds a job status.
func getPreviousStatus(previousValues fieldValues) openapi.JobStatus {
	var status openapi.JobStatus
	if json.Unmarshal(previousValues["status"], &status) != nil || !status.Valid() {
		return ""
	}
	return status
}
