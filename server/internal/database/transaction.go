package database

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"

	"tallyvan/internal/apperror"
	"tallyvan/internal/queries"
)

const (
	beginSnapshotSQL = "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY"
	beginWriteSQL    = "BEGIN ISOLATION LEVEL READ COMMITTED"
	enterMemberSQL   = "SELECT begin_member_transaction($1, $2, $3, $4), get_synced_at()"
	enterSystemSQL   = "SELECT begin_system_transaction($1, $2), get_synced_at()"
)

// Principal identifies the member on whose behalf a transaction runs.
type Principal struct {
	OrgID    uuid.UUID
	MemberID uuid.UUID
	// TokenVersion is members.token_version at sign-in. A transaction is refused once the two differ.
	TokenVersion int32
}

// transactionOptions describes one of the five kinds of transaction below.
type transactionOptions struct {
	principal  Principal
	isSystem   bool
	isReadOnly bool
	takesLock  bool
}

// Read runs action in a read-only snapshot that holds only the rows that the member may see.
func (db *DB) Read(ctx context.Context, principal Principal, action func(*Tx) error) error {
	return db.run(ctx, transactionOptions{principal: principal, isReadOnly: true}, action)
}

// Write runs action as the member, holding the organisation's write lock. It commits when action returns nil,
// then announces the changed records. action must not make a network call or open another transaction.
func (db *DB) Write(ctx context.Context, principal Principal, action func(*Tx) error) error {
	return db.run(ctx, transactionOptions{principal: principal, takesLock: true}, action)
}

// ReadAsSystem is Read with access to every row of one organisation.
func (db *DB) ReadAsSystem(ctx context.Context, orgID uuid.UUID, action func(*Tx) error) error {
	return db.run(ctx, transactionOptions{principal: Principal{OrgID: orgID}, isSystem: true, isReadOnly: true}, action)
}

// WriteAsSystem is Write with access to every row of one organisation.
func (db *DB) WriteAsSystem(ctx context.Context, orgID uuid.UUID, action func(*Tx) error) error {
	return db.run(ctx, transactionOptions{principal: Principal{OrgID: orgID}, isSystem: true, takesLock: true}, action)
}

// RunAcrossOrganisations runs action with access to every row and no write lock, so it cannot write a synced table.
// It serves sign-in, token lookups and the search for due work.
func (db *DB) RunAcrossOrganisations(ctx context.Context, action func(*Tx) error) error {
	return db.run(ctx, transactionOptions{isSystem: true}, action)
}

func (db *DB) run(ctx context.Context, options transactionOptions, action func(*Tx) error) error {
	tx, err := db.runOnConnection(ctx, options, action)
	if err == nil {
		db.notifier.announce(tx)
	}
	return err
}

func (db *DB) runOnConnection(ctx context.Context, options transactionOptions, action func(*Tx) error) (*Tx, error) {
	limiter := db.readerLimiter
	if options.takesLock {
		limiter = db.writerLimiter
	}
	connection, release, err := db.acquireConnection(ctx, limiter, options.principal.OrgID)
	if err != nil {
		return nil, err
	}
	defer db.endTransaction(ctx, connection, release)
	tx, err := db.begin(ctx, connection, options)
	if err != nil {
		return nil, err
	}
	if err := action(tx); err != nil {
		return nil, err
	}
	if !tx.isOpen() {
		return nil, fmt.Errorf("commit after a failed statement: %w", pgx.ErrTxCommitRollback)
	}
	if options.isReadOnly {
		return tx, nil
	}
	// A caller that disconnects now must not interrupt a commit, which would then not be announced.
	if _, err := connection.Exec(context.WithoutCancel(ctx), "COMMIT"); err != nil {
		return nil, fmt.Errorf("commit: %w", err)
	}
	return tx, nil
}

// acquireConnection waits for a slot of the organisation, then for a connection. release returns both.
func (db *DB) acquireConnection(
	ctx context.Context, limiter *organisationLimiter, orgID uuid.UUID,
) (connection *pgx.Conn, release func(), err error) {
	releaseSlot, err := limiter.acquireSlot(ctx, orgID)
	if err != nil {
		return nil, nil, err
	}
	pooled, err := db.pool.Acquire(ctx)
	if err != nil {
		releaseSlot()
		return nil, nil, fmt.Errorf("acquire a connection: %w", err)
	}
	return pooled.Conn(), func() { pooled.Release(); releaseSlot() }, nil
}

// begin opens the transaction and switches to the restricted role in one round trip.
func (db *DB) begin(ctx context.Context, connection *pgx.Conn, options transactionOptions) (*Tx, error) {
	principal := options.principal
	statements := &pipeline{connection: connection}
	tx := &Tx{
		Queries:    queries.New(statements),
		OrgID:      principal.OrgID,
		MemberID:   principal.MemberID,
		Now:        db.Now(),
		pipeline:   statements,
		taskClient: db.taskClient,
		isSystem:   options.isSystem,
	}
	beginSQL := beginWriteSQL
	if options.isReadOnly {
		beginSQL = beginSnapshotSQL
	}
	var editedAt *time.Time
	if options.takesLock {
		editedAt = &tx.Now
	}
	enterSQL, arguments := enterMemberSQL, []any{principal.OrgID, principal.MemberID, principal.TokenVersion, editedAt}
	if options.isSystem {
		isScoped := options.isReadOnly || options.takesLock
		enterSQL, arguments = enterSystemSQL, []any{uuid.NullUUID{UUID: principal.OrgID, Valid: isScoped}, editedAt}
	}

	batch := &pgx.Batch{}
	batch.Queue(beginSQL)
	batch.Queue(enterSQL, arguments...).QueryRow(func(row pgx.Row) error { return row.Scan(&tx.Role, &tx.syncedAt) })
	if err := connection.SendBatch(ctx, batch).Close(); err != nil {
		if options.isSystem && getSQLState(err) == pgerrcode.NoDataFound {
			return nil, fmt.Errorf("lock organisation %s: %w", principal.OrgID, apperror.NewNotFound("business"))
		}
		return nil, cmp.Or(findMemberRefusal(err), fmt.Errorf("begin transaction: %w", err))
	}
	return tx, nil
}

// The transaction status bytes of the PostgreSQL protocol.
const (
	transactionStatusIdle = 'I'
	transactionStatusOpen = 'T'
)

// endTransaction rolls back a snapshot or a failed write in the background, because no result depends on that, and then
// calls release. It only logs a failure: the pool discards a connection that is still in a transaction.
func (db *DB) endTransaction(ctx context.Context, connection *pgx.Conn, release func()) {
	if connection.IsClosed() || connection.PgConn().TxStatus() == transactionStatusIdle {
		release()
		return
	}
	go func() {
		defer release()
		if _, err := connection.Exec(context.WithoutCancel(ctx), "ROLLBACK"); err != nil {
			db.logger.WarnContext(ctx, "rollback failed", "error", err)
		}
	}()
}
