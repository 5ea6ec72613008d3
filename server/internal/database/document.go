package database

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tallyvan/internal/apperror"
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
	return queryDocument(ctx, tx.pipeline, recordType.buildViewQuery(), recordType, id)
}

// GetRowJSON returns one row as a JSON object that is keyed by column name, or a not-found refusal.
func (tx *Tx) GetRowJSON(ctx context.Context, recordType RecordType, id uuid.UUID) ([]byte, error) {
	var data []byte
	err := tx.pipeline.QueryRow(ctx, "SELECT to_json(source) FROM "+recordType.Table+" source WHERE id = $1", id).Scan(&data)
	return data, WrapLookupError(err, recordType.Name)
}

// ReadDocument returns one record's JSON, or a not-found refusal, in one round trip.
func (db *DB) ReadDocument(
	ctx context.Context, principal Principal, recordType RecordType, id uuid.UUID,
) (document jsondocument.Document, err error) {
	err = db.useConnection(ctx, db.readerLimiter, principal.OrgID, func(connection *pgx.Conn) error {
		// A batch without BEGIN runs as one implicit transaction.
		statements := &pipeline{connection: connection}
		statements.delayStatement(enterMemberSQL, principal.OrgID, principal.MemberID, principal.TokenVersion, nil)
		document, err = queryDocument(ctx, statements, recordType.buildCommittedQuery(), recordType, id)
		return err
	})
	return document, cmp.Or(findMemberRefusal(err), err)
}

// WriteDocument is Write for an action that returns a record's id, and returns that record's JSON.
func (db *DB) WriteDocument(
	ctx context.Context, principal Principal, recordType RecordType, action func(*Tx) (uuid.UUID, error),
) (jsondocument.Document, error) {
	var data []byte
	err := db.Write(ctx, principal, func(tx *Tx) error {
		id, err := action(tx)
		if err != nil {
			return err
		}
		// This runs the commit's trigger now, so that the JSON is built once. No write may follow it.
		tx.pipeline.delayStatement("SET CONSTRAINTS store_changed_documents IMMEDIATE")
		tx.finalQuery = &finalQuery{"SELECT require_document((" + recordType.buildCommittedQuery() + "))", id, &data}
		return nil
	})
	if getSQLState(err) == documentMissingCode {
		err = apperror.NewNotFound(recordType.Name)
	}
	return jsondocument.New(data), err
}

func queryDocument(ctx context.Context, statements *pipeline, query string, recordType RecordType, id uuid.UUID) (jsondocument.Document, error) {
	var data []byte
	err := statements.QueryRow(ctx, query, id).Scan(&data)
	return jsondocument.New(data), WrapLookupError(err, recordType.Name)
}
