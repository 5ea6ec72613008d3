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
	// IsStored is true when stored_documents holds the view's committed result.
	IsStored bool
}

func (r RecordType) buildViewQuery() string {
	return "SELECT document FROM " + r.View + " WHERE org_id = (SELECT get_org_id()) AND id = $1"
}

// buildCommittedQuery does not see the writes of a transaction that has not stored its documents.
func (r RecordType) buildCommittedQuery() string {
	if !r.IsStored {
		return r.buildViewQuery()
	}
	return "SELECT document FROM stored_documents WHERE org_id = (SELECT get_org_id()) AND id = $1 AND table_name = '" + r.Table + "'"
}

// GetDocument builds one record's JSON, or returns a not-found refusal.
func (tx *Tx) GetDocument(ctx context.Context, recordType RecordType, id uuid.UUID) (jsondocument.Document, error) {
	var data []byte
	err := tx.connection.QueryRow(ctx, recordType.buildViewQuery(), id).Scan(&data)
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

// ReadDocument returns one record's JSON, or a not-found refusal, in one round trip.
func (db *DB) ReadDocument(ctx context.Context, principal Principal, recordType RecordType, id uuid.UUID) (jsondocument.Document, error) {
	connection, release, err := db.acquireConnection(ctx, db.readerLimiter, principal.OrgID)
	if err != nil {
		return jsondocument.Document{}, err
	}
	defer release()
	// A batch without BEGIN runs as one implicit transaction.
	batch := &pgx.Batch{}
	batch.Queue(enterMemberSQL, principal.OrgID, principal.MemberID, principal.TokenVersion, nil)
	return readDocumentAfter(ctx, connection, batch, recordType, id)
}

// WriteDocument is Write for an action that returns a record's id, and returns that record's JSON.
func (db *DB) WriteDocument(
	ctx context.Context, principal Principal, recordType RecordType, action func(*Tx) (uuid.UUID, error),
) (document jsondocument.Document, err error) {
	err = db.Write(ctx, principal, func(tx *Tx) error {
		id, err := action(tx)
		if err != nil {
			return err
		}
		// This runs the commit's trigger now, so that the JSON is built once. No write may follow it.
		batch := &pgx.Batch{}
		batch.Queue("SET CONSTRAINTS store_changed_documents IMMEDIATE")
		document, err = readDocumentAfter(ctx, tx.connection, batch, recordType, id)
		return err
	})
	return document, err
}

// readDocumentAfter sends the statements of batch and the record's query in one round trip.
func readDocumentAfter(
	ctx context.Context, connection *pgx.Conn, batch *pgx.Batch, recordType RecordType, id uuid.UUID,
) (jsondocument.Document, error) {
	var data []byte
	var lookupErr error
	batch.Queue(recordType.buildCommittedQuery(), id).QueryRow(func(row pgx.Row) error {
		lookupErr = row.Scan(&data)
		return nil
	})
	if err := connection.SendBatch(ctx, batch).Close(); err != nil {
		return jsondocument.Document{}, translateBeginError(err)
	}
	return jsondocument.New(data), WrapLookupError(lookupErr, recordType.Name)
}
