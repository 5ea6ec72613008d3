package clientmail

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tallyvan/internal/database"
	"tallyvan/internal/queries"
)

// SendVisitReminder delivers a queued reminder. If the job has been cancelled, started or moved to another day,
// it deletes the reminder instead, so that a job that returns to that day is still announced.
func (m *Mailer) SendVisitReminder(ctx context.Context, orgID, reminderID uuid.UUID) error {
	var reminder queries.GetUnsentVisitReminderRow
	err := m.DB.ReadAsSystem(ctx, orgID, func(tx *database.Tx) (err error) {
		reminder, err = tx.GetUnsentVisitReminder(ctx, queries.GetUnsentVisitReminderParams{ID: reminderID, Now: tx.Now})
		return err
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("read visit reminder %s: %w", reminderID, err)
	}
	if !reminder.IsCurrent {
		return m.DB.WriteAsSystem(ctx, orgID, func(tx *database.Tx) error { return tx.DeleteVisitReminder(ctx, reminderID) })
	}

	message, err := composeVisitMessage(reminder)
	if err != nil {
		return err
	}
	if err := m.Sender.Send(ctx, reminderID, message); err != nil {
		return err
	}
	// The delivery must be recorded even during shutdown, or the message would be sent again.
	ctx = context.WithoutCancel(ctx)
	return m.DB.WriteAsSystem(ctx, orgID, func(tx *database.Tx) error {
		return tx.MarkVisitReminderSent(ctx, queries.MarkVisitReminderSentParams{ID: reminderID, Now: &tx.Now})
	})
}
