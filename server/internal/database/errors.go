package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"tallyvan/internal/apperror"
)

// The SQLSTATE values that begin_member_transaction and require_document raise.
const (
	memberInactiveCode  = "TV001"
	tokenRevokedCode    = "TV002"
	documentMissingCode = "TV003"
)

var errSavepointLost = errors.New("the savepoint could not be released or rolled back")

// WrapLookupError turns pgx.ErrNoRows into a not-found refusal for recordName, and wraps any other error.
// It returns nil for nil.
func WrapLookupError(err error, recordName string) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, pgx.ErrNoRows):
		return apperror.NewNotFound(recordName)
	default:
		return fmt.Errorf("read %s: %w", recordName, err)
	}
}

// IsUniqueViolation reports whether err violates the named unique constraint or index.
func IsUniqueViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == pgerrcode.UniqueViolation && pgError.ConstraintName == constraintName
}

// IsForeignKeyViolation reports whether err violates any foreign key.
func IsForeignKeyViolation(err error) bool {
	return getSQLState(err) == pgerrcode.ForeignKeyViolation
}

// IsTransient reports whether the same statements may succeed when they are sent again.
func IsTransient(err error) bool {
	code := getSQLState(err)
	return errors.Is(err, errSavepointLost) || errors.Is(err, context.Canceled) || errors.Is(err, context.DeadlineExceeded) ||
		pgerrcode.IsConnectionException(code) || pgerrcode.IsTransactionRollback(code) ||
		pgerrcode.IsInsufficientResources(code) || pgerrcode.IsOperatorIntervention(code) ||
		pgerrcode.IsSystemError(code) || code == pgerrcode.LockNotAvailable
}

// findMemberRefusal returns the refusal that begin_member_transaction raised, or nil for any other err.
func findMemberRefusal(err error) error {
	switch getSQLState(err) {
	case memberInactiveCode:
		return apperror.ErrInactive
	case tokenRevokedCode:
		return apperror.ErrSessionRevoked
	case pgerrcode.NoDataFound:
		return fmt.Errorf("the organisation or member does not exist: %w", apperror.ErrUnauthorized)
	default:
		return nil
	}
}

func getSQLState(err error) string {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgError.Code
	}
	return ""
}
