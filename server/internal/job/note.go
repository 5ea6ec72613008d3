package job

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// NoteRecord describes the job_notes table.
var NoteRecord = database.RecordType{Name: "note", Table: "job_notes", View: "job_note_documents"}

// AddNote adds a note to a job of any status and returns its id. An id that exists changes nothing.
// The caller has checked access to the job, with Get or RunAsContributor.
func AddNote(ctx context.Context, tx *database.Tx, jobID uuid.UUID, input openapi.JobNoteInput) (uuid.UUID, error) {
	params := queries.InsertJobNoteParams{
		ID: fields.GetOrNewID(input.ID), JobID: jobID, Body: strings.TrimSpace(input.Body),
		CreatedAt: fields.GetPastTime(input.CreatedAt, tx.Now),
	}
	if params.Body == "" {
		return uuid.Nil, apperror.NewValidation("body", "Note is required.")
	}
	if err := tx.Delayed.InsertJobNote(ctx, params); err != nil {
		return uuid.Nil, fmt.Errorf("insert note for job %s: %w", jobID, err)
	}
	return params.ID, nil
}

// RunAsContributor runs action for a member who sees the job or was its assignee. A previous assignee may have
// made notes and photos while offline; for them action runs under the system role, so it must touch only this job.
func RunAsContributor(ctx context.Context, tx *database.Tx, jobID uuid.UUID, action func() error) error {
	access, err := tx.GetJobAccess(ctx, jobID)
	switch {
	case err != nil:
		return fmt.Errorf("read access to job %s: %w", jobID, err)
	case access.IsVisible:
		return action()
	case access.WasAssigned:
		return tx.RunAsSystem(ctx, action)
	default:
		return apperror.NewNotFound(Record.Name)
	}
}
