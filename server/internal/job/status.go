package job

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"time"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

var nextStatuses = map[openapi.JobStatus][]openapi.JobStatus{
	openapi.JobStatusScheduled:  {openapi.JobStatusInProgress, openapi.JobStatusCancelled},
	openapi.JobStatusInProgress: {openapi.JobStatusCompleted, openapi.JobStatusCancelled},
	openapi.JobStatusCompleted:  {openapi.JobStatusInProgress},
}

// ValidateTransition refuses a status change that the status table or the caller's role does not allow.
func ValidateTransition(tx *database.Tx, from, to openapi.JobStatus) error {
	switch {
	case from == to:
		return nil
	case !slices.Contains(nextStatuses[from], to):
		return apperror.NewConflict(fmt.Sprintf("A job that is %s can't be marked %s.", describeStatus(from), describeStatus(to)))
	case from == openapi.JobStatusCompleted:
		return tx.RequireManager("reopen a job")
	}
	return nil
}

// applyStatus takes startedAt and completedAt from the edit only when the transition sets them.
func applyStatus(tx *database.Tx, row *queries.Job, edit Edit) error {
	from := cmp.Or(edit.FromStatus, openapi.JobStatus(row.Status))
	if edit.Status == nil || *edit.Status == from || string(*edit.Status) == row.Status {
		return nil
	}
	if err := ValidateTransition(tx, from, *edit.Status); err != nil {
		return err
	}
	getTapTime := func(sent *time.Time) *time.Time { return new(fields.GetPastTime(cmp.Or(sent, &edit.MadeAt), tx.Now)) }

	row.Status, row.CompletedAt = string(*edit.Status), nil
	row.StatusChangedAt, row.StatusChangedBy = &edit.MadeAt, &tx.MemberID
	if *edit.Status != openapi.JobStatusCancelled && row.StartedAt == nil {
		row.StartedAt = getTapTime(fields.ToPointer(edit.StartedAt))
	}
	if *edit.Status == openapi.JobStatusCompleted {
		row.CompletedAt = getTapTime(fields.ToPointer(edit.CompletedAt))
		if row.CompletedAt.Before(*row.StartedAt) {
			row.CompletedAt = row.StartedAt
		}
	}
	return nil
}

func describeStatus(status openapi.JobStatus) string {
	return strings.ReplaceAll(string(status), "_", " ")
}
