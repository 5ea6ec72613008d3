package database

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"tallyvan/internal/apperror"
	"tallyvan/internal/queries"
)

// The values of Tx.Role.
const (
	RoleOwner      = "owner"
	RoleAdmin      = "admin"
	RoleTechnician = "technician"
	RoleSystem     = "system"
)

// Tx is an open transaction. Every generated query is a method of it.
type Tx struct {
	*queries.Queries
	// Delayed saves the round trip of an :exec query whose failure needs no handling. It sends the query with the next
	// statement or the commit, and a failure then ends the transaction.
	Delayed *queries.Queries
	OrgID   uuid.UUID
	// MemberID is uuid.Nil when Role is RoleSystem.
	MemberID uuid.UUID
	Role     string
	// Now is the transaction's one timestamp.
	Now time.Time

	pipeline              *pipeline
	taskClient            *river.Client[pgx.Tx]
	isSystem              bool
	hasEditSavepoint      bool
	syncedAt              *time.Time
	finalQuery            *finalQuery
	disconnectedMemberIDs []uuid.UUID
}

// finalQuery is a query for one value that runs in the round trip of the commit, and prevents the commit when it fails.
type finalQuery struct {
	sql      string
	argument any
	target   any
}

// Conn returns the transaction's connection, for statements that sqlc cannot express.
func (tx *Tx) Conn() queries.DBTX { return tx.pipeline }

// isOpen is false after a failed statement, until a savepoint is rolled back.
func (tx *Tx) isOpen() bool {
	return tx.pipeline.connection.PgConn().TxStatus() == transactionStatusOpen
}

// IsManager reports whether the caller is an owner, an admin or the system.
func (tx *Tx) IsManager() bool { return tx.Role != RoleTechnician }

// RequireManager refuses a technician. action completes the sentence "Only an owner or admin can ...".
func (tx *Tx) RequireManager(action string) error {
	if !tx.IsManager() {
		return apperror.NewForbidden("Only an owner or admin can " + action + ".")
	}
	return nil
}

// RequireOwner refuses an admin or a technician. action completes the sentence "Only an owner can ...".
func (tx *Tx) RequireOwner(action string) error {
	if tx.Role != RoleOwner && tx.Role != RoleSystem {
		return apperror.NewForbidden("Only an owner can " + action + ".")
	}
	return nil
}

// RunAsSystem runs action with access to every row of the organisation. Role and MemberID keep their values.
func (tx *Tx) RunAsSystem(ctx context.Context, action func() error) error {
	if tx.isSystem {
		return action()
	}
	if _, err := tx.pipeline.Exec(ctx, "SET LOCAL ROLE app_system"); err != nil {
		return fmt.Errorf("switch to role app_system: %w", err)
	}
	tx.isSystem = true
	actionErr := action()
	tx.isSystem = false
	if !tx.isOpen() {
		return actionErr // The rollback that must follow a failed statement restores the role.
	}
	if _, err := tx.pipeline.Exec(ctx, "SET LOCAL ROLE app_member"); err != nil {
		return fmt.Errorf("switch back to role app_member: %w", err)
	}
	return actionErr
}

// RunInSavepoint undoes action's writes when it returns an error, and leaves the transaction usable.
func (tx *Tx) RunInSavepoint(ctx context.Context, action func() error) error {
	if _, err := tx.pipeline.Exec(ctx, "SAVEPOINT action"); err != nil {
		return fmt.Errorf("create savepoint: %w", err)
	}
	if err := action(); err != nil {
		return tx.finishSavepoint(ctx, "ROLLBACK TO action; RELEASE action", err)
	}
	return tx.finishSavepoint(ctx, "RELEASE action", nil)
}

// RunEdit is RunInSavepoint for an edit that a user made at editedAt, which becomes the edit time of the changed fields.
// To save round trips, its savepoint is sent with action's first statement, and released by the next edit or by the
// commit. RunEdit must therefore not run in a savepoint. tx must come from WriteEdits.
func (tx *Tx) RunEdit(ctx context.Context, editedAt time.Time, action func() error) error {
	statements := tx.pipeline
	confirmedCount, savepointStart := statements.confirmedCount, len(statements.delayed)
	if tx.hasEditSavepoint {
		statements.delayStatement("RELEASE edit")
	}
	statements.delayStatement("SAVEPOINT edit")
	savepointEnd := len(statements.delayed)
	statements.delayStatement("SELECT set_config('app.edited_at', $1::timestamptz::text, true)", editedAt)

	err := action()
	if err == nil && statements.confirmedCount == confirmedCount {
		// The edit has only delayed writes, which no rollback can follow.
		statements.delayed = slices.Delete(statements.delayed, savepointStart, savepointEnd)
		return nil
	}
	tx.hasEditSavepoint = true
	if err != nil {
		return tx.finishSavepoint(ctx, "ROLLBACK TO edit", err)
	}
	return nil
}

func (tx *Tx) finishSavepoint(ctx context.Context, statement string, actionErr error) error {
	if _, err := tx.pipeline.Exec(ctx, statement); err != nil {
		return errors.Join(errSavepointLost, err)
	}
	return actionErr
}

// Enqueue inserts a background task that runs only if the transaction commits. options may be nil.
func (tx *Tx) Enqueue(ctx context.Context, arguments river.JobArgs, options *river.InsertOpts) error {
	if err := tx.pipeline.sendDelayed(ctx); err != nil {
		return fmt.Errorf("send delayed statements before task %s: %w", arguments.Kind(), err)
	}
	// River needs a pgx.Tx, and this transaction was begun in a batch, so a savepoint provides one.
	savepoint, err := tx.pipeline.connection.BeginTx(ctx, pgx.TxOptions{BeginQuery: "SAVEPOINT enqueue", CommitQuery: "RELEASE enqueue"})
	if err != nil {
		return fmt.Errorf("create savepoint for task %s: %w", arguments.Kind(), err)
	}
	if _, err := tx.taskClient.InsertTx(ctx, savepoint, arguments, options); err != nil {
		return fmt.Errorf("insert task %s: %w", arguments.Kind(), err)
	}
	return savepoint.Commit(ctx)
}

// RevokeSessions invalidates every token of the member and closes their sockets.
func (tx *Tx) RevokeSessions(ctx context.Context, memberID uuid.UUID) error {
	if err := tx.IncrementTokenVersion(ctx, memberID); err != nil {
		return fmt.Errorf("increment token version of member %s: %w", memberID, err)
	}
	tx.disconnectedMemberIDs = append(tx.disconnectedMemberIDs, memberID)
	return nil
}
