package syncfeed

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/queries"
)

var errInvalidCursor = apperror.NewValidation("since", "Since must be a sync cursor or a date and time.")

// position is a key in the feed's order. A timestamp alone would skip rows when a page ends inside one transaction.
type position struct {
	SyncedAt   time.Time `json:"t"`
	ID         uuid.UUID `json:"i"`
	TableIndex int32     `json:"x"`
}

// newPositionAfter returns the position that follows every record up to syncedAt.
func newPositionAfter(syncedAt time.Time) position {
	return position{SyncedAt: syncedAt, ID: uuid.Max, TableIndex: tombstoneTableIndex}
}

// hasPassed reports whether no record up to syncedAt can follow p.
func (p position) hasPassed(syncedAt time.Time) bool {
	return p.SyncedAt.After(syncedAt) || (p.SyncedAt.Equal(syncedAt) && p == newPositionAfter(p.SyncedAt))
}

// cursor is not signed: a forged one only selects among the rows that the member may see.
type cursor struct {
	position
	Epoch    uuid.UUID `json:"e"`
	MemberID uuid.UUID `json:"m"`
	Role     string    `json:"r"`
	// CompleteAt is when the device last had every record, or when its full sync began.
	CompleteAt time.Time `json:"c"`
	// FullSyncAt is the organisation's last_synced_at when the full sync began, and zero once that has ended.
	FullSyncAt time.Time `json:"f,omitzero"`
}

// newCursorAfter returns the cursor of a device that has every record up to syncedAt.
func newCursorAfter(syncedAt time.Time, tx *database.Tx, header queries.GetSyncHeaderRow) cursor {
	return cursor{
		position: newPositionAfter(syncedAt),
		Epoch:    header.SyncEpoch, MemberID: tx.MemberID, Role: tx.Role, CompleteAt: tx.Now,
	}
}

// parseCursor reads the since parameter, which is empty, an RFC 3339 timestamp or an encoded cursor.
func parseCursor(since string, tx *database.Tx, header queries.GetSyncHeaderRow) (cursor, error) {
	if since == "" {
		start := newCursorAfter(time.Time{}, tx, header)
		start.FullSyncAt = header.LastSyncedAt
		return start, nil
	}
	if timestamp, err := time.Parse(time.RFC3339, since); err == nil {
		if timestamp.After(header.LastSyncedAt) {
			timestamp = header.LastSyncedAt
		}
		return newCursorAfter(timestamp, tx, header), nil
	}
	var parsed cursor
	data, err := base64.RawURLEncoding.DecodeString(since)
	if err != nil || json.Unmarshal(data, &parsed) != nil {
		return cursor{}, errInvalidCursor
	}
	return parsed, nil
}

// isUsable is false when the device's cache may differ from the server in ways that the feed does not list.
func (c cursor) isUsable(tx *database.Tx, header queries.GetSyncHeaderRow) bool {
	return c.Epoch == header.SyncEpoch && c.MemberID == tx.MemberID && c.Role == tx.Role &&
		!c.SyncedAt.After(header.LastSyncedAt) && tx.Now.Sub(c.CompleteAt) <= CursorLifetime
}

func (c cursor) encode() (string, error) {
	data, err := json.Marshal(c)
	if err != nil {
		return "", fmt.Errorf("encode sync cursor: %w", err)
	}
	return base64.RawURLEncoding.EncodeToString(data), nil
}
