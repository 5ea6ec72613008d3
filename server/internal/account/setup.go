package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"tallyvan/internal/apperror"
	"tallyvan/internal/auth"
	"tallyvan/internal/database"
	"tallyvan/internal/organisation"
	"tallyvan/internal/queries"
)

const setupLifetime = 24 * time.Hour

// SetupInput describes the first business and its owner.
type SetupInput struct {
	Organisation organisation.Input
	OwnerName    string
	Email        string
	Password     string
}

// CreateSetupLink returns a link that creates the first organisation, or "" once one exists.
func CreateSetupLink(ctx context.Context, db *database.DB, publicURL string) (link string, err error) {
	err = db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		if hasOrganisations, err := tx.HasOrganisations(ctx); err != nil || hasOrganisations {
			return err
		}
		token := rand.Text()
		link = publicURL + "/setup/" + token
		return tx.InsertSetupToken(ctx, queries.InsertSetupTokenParams{TokenHash: auth.HashToken(token), ExpiresAt: tx.Now.Add(setupLifetime)})
	})
	return link, err
}

// ValidateSetupToken returns ErrInvalidLink unless token can still create the first organisation.
func ValidateSetupToken(ctx context.Context, tx *database.Tx, token string) error {
	isValid, err := tx.IsSetupTokenValid(ctx, queries.IsSetupTokenValidParams{TokenHash: auth.HashToken(token), Now: tx.Now})
	if err == nil && !isValid {
		return ErrInvalidLink
	}
	return err
}

// CompleteSetup creates the organisation and its owner in one transaction, and returns the owner.
// A refusal of the organisation's name has the field "businessName".
func CompleteSetup(ctx context.Context, db *database.DB, token string, input SetupInput) (principal database.Principal, err error) {
	err = db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		if err := consumeSetupTokens(ctx, tx, token); err != nil {
			return err
		}
		orgID, err := organisation.Create(ctx, tx, input.Organisation)
		if appError, ok := apperror.As(err); ok && appError.Field == "name" {
			return apperror.NewValidation("businessName", appError.Message)
		} else if err != nil {
			return err
		}
		passwordHash, err := auth.HashPassword(input.Password)
		if err != nil {
			return err
		}
		if err := tx.EnterOrganisation(ctx, queries.EnterOrganisationParams{OrgID: orgID, Now: tx.Now}); err != nil {
			return fmt.Errorf("enter organisation %s: %w", orgID, err)
		}
		principal, err = createMember(ctx, tx, organisation.MemberInput{
			Name: input.OwnerName, Email: input.Email, Role: database.RoleOwner, PasswordHash: passwordHash,
		})
		return err
	})
	return principal, err
}

// consumeSetupTokens admits one of several concurrent requests: the others wait for its row locks and delete nothing.
func consumeSetupTokens(ctx context.Context, tx *database.Tx, token string) error {
	if err := ValidateSetupToken(ctx, tx, token); err != nil {
		return err
	}
	deletedCount, err := tx.DeleteSetupTokens(ctx)
	if err == nil && deletedCount == 0 {
		return ErrInvalidLink
	}
	return err
}

func createMember(ctx context.Context, tx *database.Tx, input organisation.MemberInput) (database.Principal, error) {
	memberID, err := organisation.CreateMember(ctx, tx, input)
	if err != nil {
		return database.Principal{}, err
	}
	member, err := tx.GetMember(ctx, memberID)
	return Session{Member: member}.GetPrincipal(), database.WrapLookupError(err, "member")
}
