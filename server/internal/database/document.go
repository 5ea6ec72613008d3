package database

import (
	"context"
	"encoding/json"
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
	return "SELECT document FROM " + r.View + " WHERE org_id = (SELECT get_org_id()) AND id = $1"
}

// GetDocument returns one record's JSON, or a not-found refusal.
func (tx *Tx) GetDocument(ctx context.Context, recordType RecordType, id uuid.UUID) (jsondocument.Document, error) {
	var data []byte
	err := tx.connection.QueryRow(ctx, recordType.buildDocumentSQL(), id).Scan(&data)
	return jsondocument.New(data), WrapLookupError(err, recordType.Name)
}

// EditedRow is a row of a table that has enable_field_edits. Both maps are keyed by column name.
type EditedRow struct {
	Values    map[string]json.RawMessage
	EditTimes map[string]time.Time
}

// GetEditedRow returns one row's values and the time of each one's last edit, or a not-found refusal.
func (tx *Tx) GetEditedRow(ctx context.Context, recordType RecordType, id uuid.UUID) (EditedRow, error) {
	var row EditedRow
	statement := "SELECT to_json(source), field_edited_at FROM " + recordType.Table + " source WHERE id = $1"
	err := tx.connection.QueryRow(ctx, statement, id).Scan(&row.Values, &row.EditTimes)
	return row, WrapLookupError(err, recordType.Name)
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
