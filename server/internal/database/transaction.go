package database

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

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

// WriteEdits is Write for an action that calls RunEdit. The failure of a delayed write arrives after its edit has
// returned, so action then runs once more, in a new transaction that delays no write.
func (db *DB) WriteEdits(ctx context.Context, principal Principal, action func(*Tx) error) error {
	var statements *pipeline
	err := db.Write(ctx, principal, func(tx *Tx) error {
		statements = tx.pipeline
		return action(tx)
	})
	if statements == nil || !statements.hasDelayedFailure {
		return err
	}
	return db.Write(ctx, principal, func(tx *Tx) error {
		tx.Delayed = tx.Queries
		return action(tx)
	})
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
	limiter := db.readerLimiter
	if options.takesLock {
		limiter = db.writerLimiter
	}
	return db.useConnection(ctx, limiter, options.principal.OrgID, func(connection *pgx.Conn) error {
		defer db.rollBackIfOpen(ctx, connection)
		tx, err := db.begin(ctx, connection, options)
		if err != nil {
			return err
		}
		if err := action(tx); err != nil {
			return err
		}
		return db.commit(ctx, tx)
	})
}

func (db *DB) useConnection(ctx context.Context, limiter *organisationLimiter, orgID uuid.UUID, action func(*pgx.Conn) error) error {
	return limiter.run(ctx, orgID, func() error {
		return db.pool.AcquireFunc(ctx, func(connection *pgxpool.Conn) error { return action(connection.Conn()) })
	})
}

// begin opens the transaction and switches to the restricted role in one round trip.
func (db *DB) begin(ctx context.Context, connection *pgx.Conn, options transactionOptions) (*Tx, error) {
	principal := options.principal
	statements := &pipeline{connection: connection}
	tx := &Tx{
		Queries:    queries.New(statements),
		Delayed:    queries.New(delayingPipeline{statements}),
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

// commit sends the delayed statements, COMMIT and the notifications in one round trip. NOTIFY inside the transaction
// would hold a cluster-wide lock while the commit is flushed.
func (db *DB) commit(ctx context.Context, tx *Tx) error {
	if !tx.isOpen() {
		return fmt.Errorf("commit after a failed statement: %w", pgx.ErrTxCommitRollback)
	}
	batch := tx.pipeline.buildDelayedBatch()
	if query := tx.finalQuery; query != nil {
		batch.Queue(query.sql, query.argument).QueryRow(func(row pgx.Row) error { return row.Scan(query.target) })
	}
	isCommitted := false
	batch.Queue("COMMIT").Exec(func(pgconn.CommandTag) error {
		isCommitted = true
		return nil
	})
	queueNotifications(batch, tx)

	// A caller that disconnects now must not interrupt the notifications of a committed write.
	err := tx.pipeline.sendBatch(context.WithoutCancel(ctx), batch)
	if !isCommitted {
		return fmt.Errorf("commit: %w", err)
	}
	if err != nil {
		db.logger.ErrorContext(ctx, "notify after commit failed", "org_id", tx.OrgID, "error", err)
	}
	return nil
}

// The transaction status bytes of the PostgreSQL protocol.
const (
	transactionStatusIdle = 'I'
	transactionStatusOpen = 'T'
)

// rollBackIfOpen only logs a failure, because the pool discards a connection that is still in a transaction.
func (db *DB) rollBackIfOpen(ctx context.Context, connection *pgx.Conn) {
	if connection.IsClosed() || connection.PgConn().TxStatus() == transactionStatusIdle {
		return
	}
	if _, err := connection.Exec(context.WithoutCancel(ctx), "ROLLBACK"); err != nil {
		db.logger.WarnContext(ctx, "rollback failed", "error", err)
	}
}
