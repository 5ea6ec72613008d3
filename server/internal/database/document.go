package database

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tallyvan/internal/jsondocument"
)

// RecordType names a table and the view (org_id, id, document) that builds its JSON.
// Table and View are written into SQL, so they must be constants.
type RecordType struct {
	// Name is the noun in a not-found message.
	Name  string
	Table string
	View  string
}

func (r RecordType) buildDocumentSQL() string {
	return "SELECT document FROM " + r.View + " WHERE org_id = get_org_id() AND id = $1"
}

// GetDocument returns one record's JSON, or a not-found refusal.
func (tx *Tx) GetDocument(ctx context.Context, recordType RecordType, id uuid.UUID) (jsondocument.Document, error) {
	var data []byte
	err := tx.connection.QueryRow(ctx, recordType.buildDocumentSQL(), id).Scan(&data)
	return jsondocument.New(data), WrapLookupError(err, recordType.Name)
}

// GetEditedDocument also returns the time of each column's last edit. The table needs enable_field_edits.
func (tx *Tx) GetEditedDocument(ctx context.Context, recordType RecordType, id uuid.UUID) (jsondocument.Document, map[string]time.Time, error) {
	statement := fmt.Sprintf("SELECT (%s), field_edited_at FROM %s WHERE id = $1", recordType.buildDocumentSQL(), recordType.Table)
	var data []byte
	var editTimes map[string]time.Time
	err := tx.connection.QueryRow(ctx, statement, id).Scan(&data, &editTimes)
	return jsondocument.New(data), editTimes, WrapLookupError(err, recordType.Name)
}

// ReadDocument is Read and GetDocument in one round trip.
func (db *DB) ReadDocument(ctx context.Context, principal Principal, recordType RecordType, id uuid.UUID) (jsondocument.Document, error) {
	var data []byte
	var lookupErr error
	// A batch without BEGIN runs as one implicit transaction.
	batch := &pgx.Batch{}
	batch.Queue(enterMemberSQL, principal.OrgID, principal.MemberID, principal.TokenVersion, nil)
	batch.Queue(recordType.buildDocumentSQL(), id).QueryRow(func(row pgx.Row) error {
		lookupErr = row.Scan(&data)
		return nil
	})
	err := db.useConnection(ctx, db.readerLimiter, principal.OrgID, func(connection *pgx.Conn) error {
		return connection.SendBatch(ctx, batch).Close()
	})
	if err != nil {
		return jsondocument.Document{}, translateBeginError(err)
	}
	return jsondocument.New(data), WrapLookupError(lookupErr, recordType.Name)
}
