package clientmail

import (
	"context"
	"errors"
	"fmt"

	"tallyvan/internal/database"
	"tallyvan/internal/queries"
	"tallyvan/internal/task"
)

// Hours are local to the organisation, and each end is exclusive.
const (
	reminderStartHour      = 8
	overdueReminderEndHour = 12
	// Late enough for a visit that is booked or moved during the day before.
	visitReminderEndHour = 20
)

// overdueReminderDays are the steps, in days past the due date.
var overdueReminderDays = []int32{1, 7, 14, 30}

// QueueReminders queues the reminders that are due in every organisation. Unique constraints make it safe to repeat.
func (m *Mailer) QueueReminders(ctx context.Context) error {
	var organisations []queries.ListReminderOrganisationsRow
	err := m.DB.RunAcrossOrganisations(ctx, func(tx *database.Tx) (err error) {
		organisations, err = tx.ListReminderOrganisations(ctx, tx.Now)
		return err
	})
	if err != nil {
		return fmt.Errorf("list organisations with reminders: %w", err)
	}
	var failures []error
	for _, organisation := range organisations {
		if organisation.LocalHour < reminderStartHour {
			continue
		}
		if organisation.OverdueRemindersEnabled && organisation.LocalHour < overdueReminderEndHour {
			failures = append(failures, m.queueOverdueReminders(ctx, organisation))
		}
		if organisation.VisitRemindersEnabled && organisation.LocalHour < visitReminderEndHour {
			failures = append(failures, m.queueVisitReminders(ctx, organisation))
		}
	}
	return errors.Join(failures...)
}

func (m *Mailer) queueOverdueReminders(ctx context.Context, organisation queries.ListReminderOrganisationsRow) error {
	return m.DB.WriteAsSystem(ctx, organisation.ID, func(tx *database.Tx) error {
		ids, err := tx.InsertOverdueReminders(ctx, queries.InsertOverdueRemindersParams{
			Now: tx.Now, Today: organisation.Today, ReminderDays: overdueReminderDays,
		})
		if err != nil {
			return fmt.Errorf("insert overdue reminders of organisation %s: %w", organisation.ID, err)
		}
		for _, id := range ids {
			if err := tx.Enqueue(ctx, task.SendInvoiceEmail{OrgID: organisation.ID, EmailID: id}, nil); err != nil {
				return err
			}
		}
		return nil
	})
}

func (m *Mailer) queueVisitReminders(ctx context.Context, organisation queries.ListReminderOrganisationsRow) error {
	return m.DB.WriteAsSystem(ctx, organisation.ID, func(tx *database.Tx) error {
		ids, err := tx.InsertVisitReminders(ctx, queries.InsertVisitRemindersParams{
			VisitDate: organisation.Today.AddDate(0, 0, 1), Timezone: organisation.Timezone,
		})
		if err != nil {
			return fmt.Errorf("insert visit reminders of organisation %s: %w", organisation.ID, err)
		}
		for _, id := range ids {
			if err := tx.Enqueue(ctx, task.SendVisitReminder{OrgID: organisation.ID, ReminderID: id}, nil); err != nil {
				return err
			}
		}
		return nil
	})
}
