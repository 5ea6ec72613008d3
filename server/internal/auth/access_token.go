package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
)

const (
	tokenIssuer   = "tallyvan"
	tokenAudience = "tallyvan-api"
)

// The role is not a claim: every transaction reads the member's current role and state.
type accessClaims struct {
	jwt.RegisteredClaims
	OrgID        uuid.UUID `json:"org"`
	TokenVersion int32     `json:"ver"`
}

// AccessToken is the content of a verified access token.
type AccessToken struct {
	Principal database.Principal
	ExpiresAt time.Time
}

// VerifyAccessToken checks the signature and the expiry, without a database query.
func (s *Service) VerifyAccessToken(token string) (AccessToken, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithAudience(tokenAudience),
		jwt.WithTimeFunc(s.db.Now),
	)
	if err != nil {
		return AccessToken{}, apperror.ErrUnauthorized
	}
	memberID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return AccessToken{}, apperror.ErrUnauthorized
	}
	return AccessToken{
		Principal: database.Principal{OrgID: claims.OrgID, MemberID: memberID, TokenVersion: claims.TokenVersion},
		ExpiresAt: claims.ExpiresAt.Time,
	}, nil
}

// SignAccessToken returns a token that is valid for the configured lifetime from now.
func (s *Service) SignAccessToken(principal database.Principal) (string, error) {
	claims := accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Issuer:    tokenIssuer,
			Audience:  jwt.ClaimStrings{tokenAudience},
			Subject:   principal.MemberID.String(),
			ExpiresAt: jwt.NewNumericDate(s.db.Now().Add(s.accessTokenLifetime)),
		},
		OrgID:        principal.OrgID,
		TokenVersion: principal.TokenVersion,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
	if err != nil {
		return "", fmt.Errorf("sign access token for member %s: %w", principal.MemberID, err)
	}
	return token, nil
}
