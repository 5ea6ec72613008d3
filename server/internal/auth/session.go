package auth

import (
	"bytes"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// SessionIdleLifetime is how long a device stays signed in without refreshing its tokens.
const SessionIdleLifetime = 90 * 24 * time.Hour

// IssueTokens starts a device session for a member whose identity the caller has verified.
func (s *Service) IssueTokens(ctx context.Context, principal database.Principal) (openapi.Tokens, error) {
	var tokens openapi.Tokens
	err := s.db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		sessionID := uuid.New()
		err := tx.InsertDeviceSession(ctx, queries.InsertDeviceSessionParams{
			ID: sessionID, OrgID: principal.OrgID, MemberID: principal.MemberID,
			TokenVersion: principal.TokenVersion, ExpiresAt: tx.Now.Add(SessionIdleLifetime),
		})
		if err != nil {
			return fmt.Errorf("insert session for member %s: %w", principal.MemberID, err)
		}
		tokens, err = s.createTokens(ctx, tx, principal, sessionID, nil)
		return err
	})
	return tokens, err
}

// Refresh issues a successor of refreshToken. The token stays valid until a successor is used, so a lost response
// signs nobody out. Using it after that ends the session, because a copy of it must be in other hands.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (openapi.Tokens, error) {
	tokenHash := HashToken(refreshToken)
	var tokens openapi.Tokens
	isReused := false
	err := s.db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		row, err := lockValidSession(ctx, tx, tokenHash)
		if err != nil {
			return err
		}
		session := row.DeviceSession
		isReused = !bytes.Equal(session.CurrentTokenHash, tokenHash) && !bytes.Equal(session.CurrentTokenHash, row.ParentTokenHash)
		if isReused {
			return tx.DeleteDeviceSessionByToken(ctx, tokenHash)
		}
		err = tx.AdvanceDeviceSession(ctx, queries.AdvanceDeviceSessionParams{
			ID: session.ID, CurrentTokenHash: tokenHash, ExpiresAt: tx.Now.Add(SessionIdleLifetime),
		})
		if err != nil {
			return fmt.Errorf("advance session %s: %w", session.ID, err)
		}
		principal := database.Principal{OrgID: session.OrgID, MemberID: session.MemberID, TokenVersion: session.TokenVersion}
		tokens, err = s.createTokens(ctx, tx, principal, session.ID, tokenHash)
		return err
	})
	if err == nil && isReused {
		return openapi.Tokens{}, apperror.ErrUnauthorized
	}
	return tokens, err
}

// Logout ends the session of refreshToken. An unknown token is not an error.
func (s *Service) Logout(ctx context.Context, refreshToken string) error {
	return s.db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		return tx.DeleteDeviceSessionByToken(ctx, HashToken(refreshToken))
	})
}

func lockValidSession(ctx context.Context, tx *database.Tx, tokenHash []byte) (queries.LockDeviceSessionRow, error) {
	row, err := tx.LockDeviceSession(ctx, tokenHash)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return row, apperror.ErrUnauthorized
	case err != nil:
		return row, fmt.Errorf("lock session: %w", err)
	case !row.IsMemberActive:
		return row, apperror.ErrInactive
	case row.MemberTokenVersion != row.DeviceSession.TokenVersion:
		return row, apperror.ErrSessionRevoked
	case !row.DeviceSession.ExpiresAt.After(tx.Now):
		return row, apperror.ErrUnauthorized
	}
	return row, nil
}

func (s *Service) createTokens(
	ctx context.Context, tx *database.Tx, principal database.Principal, sessionID uuid.UUID, parentTokenHash []byte,
) (openapi.Tokens, error) {
	refreshToken := rand.Text()
	err := tx.InsertRefreshToken(ctx, queries.InsertRefreshTokenParams{
		TokenHash: HashToken(refreshToken), SessionID: sessionID, ParentTokenHash: parentTokenHash, Now: tx.Now,
	})
	if err != nil {
		return openapi.Tokens{}, fmt.Errorf("insert refresh token for session %s: %w", sessionID, err)
	}
	accessToken, err := s.SignAccessToken(principal)
	return openapi.Tokens{AccessToken: accessToken, RefreshToken: refreshToken, MemberID: principal.MemberID, OrgID: principal.OrgID}, err
}

// HashToken returns the form in which a random token is stored.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
