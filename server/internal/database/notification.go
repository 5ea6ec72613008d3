package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const notificationChannel = "tallyvan_events"

// Notification tells every instance what to do with the sockets of some members.
type Notification struct {
	MemberIDs  []uuid.UUID     `json:"memberIds"`
	Records    []ChangedRecord `json:"records"`
	Disconnect bool            `json:"disconnect"`
}

// ChangedRecord is the payload of a record:changed event.
type ChangedRecord struct {
	Table     string `json:"table"`
	ID        string `json:"id"`
	UpdatedAt string `json:"updatedAt"`
}

func queueNotifications(batch *pgx.Batch, tx *Tx) {
	for _, memberID := range tx.disconnectedMemberIDs {
		batch.Queue("SELECT pg_notify($1, json_build_object('memberIds', ARRAY[$2::uuid], 'disconnect', true)::text)",
			notificationChannel, memberID)
	}
	if tx.syncedAt != nil {
		batch.Queue("SELECT notify_changed_records($1, $2, $3)", notificationChannel, tx.OrgID, tx.syncedAt)
	}
}
