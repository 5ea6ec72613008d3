package job

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// The limit is elapsed time, so a local day that has 25 hours exceeds it.
const maxDuration = 24 * time.Hour

// applyFields copies everything except the status fields and the line items, and validates the result.
func applyFields(row *queries.Job, update openapi.JobUpdate) error {
	previousAddress := row.Address
	fields.Assign(&row.ClientID, update.ClientID)
	fields.AssignNullable(&row.AssigneeID, update.AssigneeID)
	fields.AssignTrimmed(&row.Title, update.Title)
	fields.Assign(&row.Description, update.Description)
	fields.AssignTrimmed(&row.ServiceType, update.ServiceType)
	fields.AssignTrimmed(&row.Address, update.Address)
	fields.Assign(&row.AccessNotes, update.AccessNotes)
	fields.Assign(&row.StartAt, update.StartAt)
	fields.Assign(&row.EndAt, update.EndAt)
	fields.Assign(&row.InvoiceWaived, update.InvoiceWaived)
	row.StartAt, row.EndAt = row.StartAt.Truncate(time.Millisecond), row.EndAt.Truncate(time.Millisecond)
	switch {
	case row.Title == "":
		return apperror.NewValidation("title", "Title is required.")
	case !row.EndAt.After(row.StartAt):
		return apperror.NewValidation("endAt", "End must be after start.")
	case row.EndAt.Sub(row.StartAt) > maxDuration:
		return apperror.NewValidation("endAt", "A job can last at most 24 hours.")
	}
	return fields.Coordinates{Lat: &row.Lat, Lng: &row.Lng}.Assign(update.Lat, update.Lng, row.Address != previousAddress)
}

// authoriseUpdate leaves a technician the description, the coordinates, the status and the line items.
func authoriseUpdate(tx *database.Tx, stored, updated queries.Job) error {
	switch {
	case !fields.IsEqual(updated.AssigneeID, stored.AssigneeID):
		return tx.RequireManager("reassign a job")
	case !haveSameTimes(updated, stored):
		return tx.RequireManager("reschedule a job")
	case updated.InvoiceWaived != stored.InvoiceWaived:
		return tx.RequireManager("decide that a job needs no invoice")
	case updated.ClientID != stored.ClientID, updated.Title != stored.Title, updated.ServiceType != stored.ServiceType,
		updated.Address != stored.Address, updated.AccessNotes != stored.AccessNotes:
		return tx.RequireManager("change a job's client, title, service type or address")
	}
	return nil
}

func haveSameTimes(left, right queries.Job) bool {
	return left.StartAt.Equal(right.StartAt) && left.EndAt.Equal(right.EndAt)
}

func validateChangedReferences(ctx context.Context, tx *database.Tx, stored, updated queries.Job) error {
	if updated.ClientID != stored.ClientID {
		if _, err := getClient(ctx, tx, updated.ClientID); err != nil {
			return err
		}
	}
	if fields.IsEqual(updated.AssigneeID, stored.AssigneeID) {
		return nil
	}
	return validateAssignee(ctx, tx, updated.AssigneeID)
}

func getClient(ctx context.Context, tx *database.Tx, clientID uuid.UUID) (queries.Client, error) {
	client, err := tx.GetClient(ctx, clientID)
	if errors.Is(err, pgx.ErrNoRows) {
		return client, apperror.NewValidation("clientId", "That client doesn't exist. Choose another.")
	}
	return client, database.WrapLookupError(err, "client")
}

func validateAssignee(ctx context.Context, tx *database.Tx, assigneeID *uuid.UUID) error {
	if assigneeID == nil {
		return nil
	}
	member, err := tx.GetMember(ctx, *assigneeID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("read assignee %s: %w", assigneeID, err)
	}
	if !member.Active {
		return apperror.NewValidation("assigneeId", "That person isn't an active member. Choose someone else.")
	}
	return nil
}
