package auth

import (
	"context"
	"fmt"
	"sync"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/queries"
)

const (
	minPasswordLength = 10
	// bcrypt ignores every byte after the 72nd.
	maxPasswordBytes = 72
)

// An unknown email is compared against this hash, so that the response time does not reveal which logins exist.
var getPlaceholderHash = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(uuid.NewString()), bcrypt.DefaultCost)
})

// HashPassword validates a new password and hashes it. It is slow, so call it before opening a transaction.
func HashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", apperror.NewValidation("password", "Use at least 10 characters for the password.")
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.NewValidation("password", "That password is too long. Use at most 72 bytes, which is 72 unaccented letters.")
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// SetPassword stores a hash from HashPassword and signs out all of the member's devices.
// The caller must have established that the request comes from that member.
func SetPassword(ctx context.Context, tx *database.Tx, memberID uuid.UUID, passwordHash string) error {
	member, err := tx.GetMember(ctx, memberID)
	if err != nil {
		return database.WrapLookupError(err, "member")
	}
	return tx.RunAsSystem(ctx, func() error {
		if err := tx.UpdateUserPassword(ctx, queries.UpdateUserPasswordParams{ID: member.AuthUserID, PasswordHash: passwordHash}); err != nil {
			return fmt.Errorf("update password of member %s: %w", memberID, err)
		}
		return tx.RevokeSessions(ctx, memberID)
	})
}

// isPasswordCorrect takes about as long for an empty passwordHash, which matches nothing.
func isPasswordCorrect(passwordHash, password string) (bool, error) {
	hash := []byte(passwordHash)
	if passwordHash == "" {
		var err error
		if hash, err = getPlaceholderHash(); err != nil {
			return false, fmt.Errorf("generate placeholder hash: %w", err)
		}
	}
	matches := bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil
	return matches && passwordHash != "" && len(password) <= maxPasswordBytes, nil
}
