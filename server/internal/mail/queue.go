package mail

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tallyvan/internal/database"
	"tallyvan/internal/queries"
	"tallyvan/internal/task"
)

// Enqueue stores message for delivery after tx commits.
func Enqueue(ctx context.Context, tx *database.Tx, message Message) error {
	encoded, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode message: %w", err)
	}
	id := uuid.New()
	if err := tx.InsertMail(ctx, queries.InsertMailParams{ID: id, Message: encoded}); err != nil {
		return fmt.Errorf("insert mail %s: %w", id, err)
	}
	return tx.Enqueue(ctx, task.SendMail{MailID: id}, nil)
}

// IsFinal reports whether a delivery attempt that ended with sendErr must not be repeated.
func IsFinal(sendErr error, isLastAttempt bool) bool {
	return sendErr == nil || isLastAttempt || errors.Is(sendErr, ErrRejected)
}

// SendQueued delivers a message that Enqueue stored, and deletes it unless another attempt follows.
func (sender *Sender) SendQueued(ctx context.Context, db *database.DB, id uuid.UUID, isLastAttempt bool) error {
	var message Message
	err := db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		encoded, err := tx.GetMail(ctx, id)
		if err != nil {
			return err
		}
		return json.Unmarshal(encoded, &message)
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read mail %s: %w", id, err)
	}

	sendErr := sender.Send(ctx, id, message)
	if !IsFinal(sendErr, isLastAttempt) {
		return sendErr
	}
	// The row must be deleted even during shutdown, or a delivered message would be sent again.
	ctx = context.WithoutCancel(ctx)
	if err := db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error { return tx.DeleteMail(ctx, id) }); err != nil {
		return fmt.Errorf("delete mail %s: %w", id, err)
	}
	return sendErr
}
