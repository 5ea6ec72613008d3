// Package auth verifies passwords and issues, rotates and verifies tokens.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"tallyvan/internal/apperror"
	"tallyvan/internal/config"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

const (
	maxFailedSignIns   = 10
	failedSignInWindow = 15 * time.Minute
)

var (
	errInvalidCredentials = apperror.New(apperror.CodeInvalidCredentials, "That email and password don't match.")
	errNoOrganisation     = apperror.New(apperror.CodeNoOrganisation, "No business account found — ask your administrator to invite you.")
	errTooManySignIns     = apperror.New(apperror.CodeRateLimited, "Too many failed sign-ins. Wait 15 minutes, then try again.")
)

// Service opens its own transactions, because a refusal must still commit its failure count or revocation.
type Service struct {
	db                  *database.DB
	secret              []byte
	accessTokenLifetime time.Duration
}

// NewService returns a Service that signs access tokens with settings.JWTSecret.
func NewService(db *database.DB, settings config.Config) *Service {
	return &Service{db: db, secret: []byte(settings.JWTSecret), accessTokenLifetime: settings.AccessTokenLifetime}
}

// Login verifies the credentials and starts a device session.
func (s *Service) Login(ctx context.Context, email, password, clientAddress string) (openapi.Tokens, error) {
	principal, err := s.VerifyCredentials(ctx, email, password, clientAddress)
	if err != nil {
		return openapi.Tokens{}, err
	}
	return s.IssueTokens(ctx, principal)
}

// VerifyCredentials returns the active member who has this login. It limits failures for each email and clientAddress.
func (s *Service) VerifyCredentials(ctx context.Context, email, password, clientAddress string) (database.Principal, error) {
	email = fields.NormaliseEmail(email)
	if !fields.IsEmail(email) {
		return database.Principal{}, errInvalidCredentials
	}
	login, err := s.recordAttempt(ctx, email, clientAddress)
	if err != nil {
		return database.Principal{}, err
	}
	isCorrect, err := isPasswordCorrect(login.passwordHash, password)
	if err != nil {
		return database.Principal{}, err
	}
	if !isCorrect {
		return database.Principal{}, errInvalidCredentials
	}
	err = s.db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		return tx.DeleteSignInAttempts(ctx, queries.DeleteSignInAttemptsParams{Email: email, ClientAddress: clientAddress})
	})
	switch {
	case err != nil:
		return database.Principal{}, fmt.Errorf("reset sign-in attempts: %w", err)
	case login.member == nil:
		return database.Principal{}, errNoOrganisation
	case !login.member.Active:
		return database.Principal{}, apperror.ErrInactive
	}
	return database.Principal{OrgID: login.member.OrgID, MemberID: login.member.ID, TokenVersion: login.member.TokenVersion}, nil
}

// storedLogin has an empty passwordHash for an unknown email, and a nil member for a login without an organisation.
type storedLogin struct {
	passwordHash string
	member       *queries.Member
}

// recordAttempt counts the attempt before the password is compared, so that parallel guesses cannot pass the limit.
func (s *Service) recordAttempt(ctx context.Context, email, clientAddress string) (storedLogin, error) {
	var login storedLogin
	err := s.db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		attemptCount, err := tx.RecordSignInAttempt(ctx, queries.RecordSignInAttemptParams{
			Email: email, ClientAddress: clientAddress, Now: tx.Now, ExpiresAt: tx.Now.Add(failedSignInWindow),
		})
		if err != nil {
			return fmt.Errorf("record sign-in attempt: %w", err)
		}
		if attemptCount > maxFailedSignIns {
			return errTooManySignIns
		}
		login, err = findLogin(ctx, tx, email)
		return err
	})
	return login, err
}

// findLogin reads the token version before the password, so that a concurrent password change
// cannot pair the old password with the new version.
func findLogin(ctx context.Context, tx *database.Tx, email string) (storedLogin, error) {
	var login storedLogin
	member, err := tx.GetMemberByLoginEmail(ctx, email)
	if err == nil {
		login.member = &member
	} else if !errors.Is(err, pgx.ErrNoRows) {
		return storedLogin{}, fmt.Errorf("read member by email: %w", err)
	}
	user, err := tx.GetUserByEmail(ctx, email)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return storedLogin{}, fmt.Errorf("read user by email: %w", err)
	}
	login.passwordHash = user.PasswordHash
	return login, nil
}
