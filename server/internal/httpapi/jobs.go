package httpapi

import (
	"context"

	"github.com/google/uuid"

	"tallyvan/internal/database"
	"tallyvan/internal/estimate"
	"tallyvan/internal/fields"
	"tallyvan/internal/job"
	"tallyvan/internal/openapi"
)

// ListJobs implements GET /jobs.
func (s *Server) ListJobs(ctx context.Context, request openapi.ListJobsRequestObject) (openapi.ListJobsResponseObject, error) {
	return s.readPage(ctx, job.Record, request.Params.ClientID, request.Params.Cursor, request.Params.Limit)
}

// CreateJob implements POST /jobs.
func (s *Server) CreateJob(ctx context.Context, request openapi.CreateJobRequestObject) (openapi.CreateJobResponseObject, error) {
	document, err := s.writeDocument(ctx, job.Record, func(tx *database.Tx) (uuid.UUID, error) {
		return estimate.CreateJob(ctx, tx, *request.Body)
	})
	return openapi.CreateJob201JSONResponse(document), err
}

// GetJob implements GET /jobs/{id}.
func (s *Server) GetJob(ctx context.Context, request openapi.GetJobRequestObject) (openapi.GetJobResponseObject, error) {
	document, err := s.readDocument(ctx, job.Record, request.ID)
	return openapi.GetJob200JSONResponse(document), err
}

// UpdateJob implements PATCH /jobs/{id}.
func (s *Server) UpdateJob(ctx context.Context, request openapi.UpdateJobRequestObject) (openapi.UpdateJobResponseObject, error) {
	document, err := s.writeDocument(ctx, job.Record, func(tx *database.Tx) (uuid.UUID, error) {
		return request.ID, job.Update(ctx, tx, request.ID, job.Edit{JobUpdate: *request.Body, MadeAt: tx.Now})
	})
	return openapi.UpdateJob200JSONResponse(document), err
}

// ChangeJobRecurrence implements POST /jobs/{id}/recurrence.
func (s *Server) ChangeJobRecurrence(ctx context.Context, request openapi.ChangeJobRecurrenceRequestObject) (openapi.ChangeJobRecurrenceResponseObject, error) {
	document, err := s.writeDocument(ctx, job.Record, func(tx *database.Tx) (uuid.UUID, error) {
		return request.ID, job.ChangeRecurrence(ctx, tx, request.ID, fields.ToPointer(request.Body.Recurrence))
	})
	return openapi.ChangeJobRecurrence200JSONResponse(document), err
}

// CreateJobNote implements POST /jobs/{id}/notes.
func (s *Server) CreateJobNote(ctx context.Context, request openapi.CreateJobNoteRequestObject) (openapi.CreateJobNoteResponseObject, error) {
	if err := requireSameParent("jobId", request.Body.JobID, request.ID); err != nil {
		return nil, err
	}
	document, err := s.writeDocument(ctx, job.NoteRecord, func(tx *database.Tx) (uuid.UUID, error) {
		if _, err := job.Get(ctx, tx, request.ID); err != nil {
			return uuid.Nil, err
		}
		return job.AddNote(ctx, tx, request.ID, *request.Body)
	})
	return openapi.CreateJobNote201JSONResponse(document), err
}
