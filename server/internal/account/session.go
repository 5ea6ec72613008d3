// Package account creates and recovers logins through single-use links, and keeps the website's sessions.
package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"tallyvan/internal/apperror"
	"tallyvan/internal/auth"
	"tallyvan/internal/database"
	"tallyvan/internal/queries"
)

// SessionLifetime is how long a browser stays signed in.
const SessionLifetime = 7 * 24 * time.Hour

// ErrInvalidLink does not distinguish an unknown, expired, used or cancelled token.
var ErrInvalidLink = apperror.New(apperror.CodeNotFound, "It has expired, was already used, or was replaced by a newer one.")

// Session is a signed-in browser's member and organisation, as they are now.
type Session struct {
	Member       queries.Member
	Organisation queries.Organisation
}

// GetPrincipal returns the identity for the session's transactions.
func (s Session) GetPrincipal() database.Principal {
	return database.Principal{OrgID: s.Member.OrgID, MemberID: s.Member.ID, TokenVersion: s.Member.TokenVersion}
}

// CreateSession returns the cookie value of a new session. Revoking the member's sessions ends it.
func CreateSession(ctx context.Context, db *database.DB, principal database.Principal) (string, error) {
	token := rand.Text()
	return token, db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		if err := tx.DeleteExpiredWebsiteSessions(ctx, tx.Now); err != nil {
			return fmt.Errorf("delete expired website sessions: %w", err)
		}
		return tx.InsertWebsiteSession(ctx, queries.InsertWebsiteSessionParams{
			TokenHash: auth.HashToken(token), OrgID: principal.OrgID, MemberID: principal.MemberID,
			TokenVersion: principal.TokenVersion, ExpiresAt: tx.Now.Add(SessionLifetime),
		})
	})
}

// GetSession returns the session of a cookie value, or apperror.ErrUnauthorized.
func GetSession(ctx context.Context, db *database.DB, token string) (session Session, err error) {
	err = db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		row, err := tx.GetWebsiteSession(ctx, queries.GetWebsiteSessionParams{TokenHash: auth.HashToken(token), Now: tx.Now})
		session = Session(row)
		return replaceNoRows(err, apperror.ErrUnauthorized)
	})
	return session, err
}

// DeleteSession ends the session of a cookie value. An unknown value is not an error.
func DeleteSession(ctx context.Context, db *database.DB, token string) error {
	return db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		return tx.DeleteWebsiteSession(ctx, auth.HashToken(token))
	})
}

func replaceNoRows(err, replacement error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return replacement
	}
	return err
}
