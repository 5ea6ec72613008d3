package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/auth"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/mail"
	"tallyvan/internal/organisation"
	"tallyvan/internal/queries"
)

const (
	mailedResetLifetime = time.Hour
	copiedResetLifetime = 24 * time.Hour
	// maxMailedResetCount limits the mails that strangers can send to one member within mailedResetLifetime.
	maxMailedResetCount = 3
)

var errInvalidEmail = apperror.NewValidation("email", "Enter an email address, such as sam@example.com.")

// SendResetLink mails a link when email belongs to an active member. Its result does not show whether it does.
func SendResetLink(ctx context.Context, db *database.DB, publicURL, email string) error {
	if email = fields.NormaliseEmail(email); !fields.IsEmail(email) {
		return errInvalidEmail
	}
	return db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		member, err := tx.GetMemberByLoginEmail(ctx, email)
		if err != nil || !member.Active {
			return replaceNoRows(err, nil)
		}
		linkCount, err := tx.CountMailedResetTokens(ctx, queries.CountMailedResetTokensParams{MemberID: member.ID, Now: tx.Now})
		if err != nil || linkCount >= maxMailedResetCount {
			return err
		}
		link, err := insertResetToken(ctx, tx, publicURL, member, nil, mailedResetLifetime)
		if err != nil {
			return err
		}
		return mail.Enqueue(ctx, tx, mail.Message{
			To: member.Email, ToName: member.Name, Subject: "Reset your Tallyvan password",
			Content: &mail.Content{
				Heading: "Tallyvan", RecipientName: member.Name,
				Introduction: "We received a request to reset your Tallyvan password.",
				Link:         &mail.Link{Label: "Choose a new password", URL: link},
				Closing:      "The link works once, for one hour. If you didn't ask for it, ignore this email: your password stays as it is.",
			},
		})
	})
}

// CreateResetLink returns a link for a manager to pass on to member. It replaces the member's earlier links.
func CreateResetLink(ctx context.Context, tx *database.Tx, publicURL string, member queries.Member) (link string, err error) {
	if err := organisation.RequireAuthorityOver(tx, member.Role); err != nil {
		return "", err
	}
	if !member.Active {
		return "", apperror.NewConflict("Reactivate them first.")
	}
	err = tx.RunAsSystem(ctx, func() error {
		if err := tx.DeletePasswordResetTokens(ctx, member.ID); err != nil {
			return fmt.Errorf("delete reset tokens of member %s: %w", member.ID, err)
		}
		link, err = insertResetToken(ctx, tx, publicURL, member, &tx.MemberID, copiedResetLifetime)
		return err
	})
	return link, err
}

func insertResetToken(
	ctx context.Context, tx *database.Tx, publicURL string, member queries.Member, issuerID *uuid.UUID, lifetime time.Duration,
) (link string, err error) {
	if err := tx.DeleteExpiredPasswordResetTokens(ctx, tx.Now); err != nil {
		return "", fmt.Errorf("delete expired reset tokens: %w", err)
	}
	token := rand.Text()
	return publicURL + "/reset-password/" + token, tx.InsertPasswordResetToken(ctx, queries.InsertPasswordResetTokenParams{
		TokenHash: auth.HashToken(token), OrgID: member.OrgID, MemberID: member.ID, IssuerMemberID: issuerID,
		ExpiresAt: tx.Now.Add(lifetime),
	})
}

// GetResetMember returns the member whose password token resets, or ErrInvalidLink.
func GetResetMember(ctx context.Context, db *database.DB, token string) (member queries.Member, err error) {
	err = db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		member, err = readResetMember(ctx, tx, token)
		return err
	})
	return member, err
}

func readResetMember(ctx context.Context, tx *database.Tx, token string) (queries.Member, error) {
	member, err := tx.GetMemberByResetToken(ctx, queries.GetMemberByResetTokenParams{TokenHash: auth.HashToken(token), Now: tx.Now})
	return member, replaceNoRows(err, ErrInvalidLink)
}

// ResetPassword sets the password, signs out the member's devices and makes all of their reset links invalid.
func ResetPassword(ctx context.Context, db *database.DB, token, password string) error {
	member, err := GetResetMember(ctx, db, token)
	if err != nil {
		return err
	}
	passwordHash, err := auth.HashPassword(password)
	if err != nil {
		return err
	}
	return db.WriteAsSystem(ctx, member.OrgID, func(tx *database.Tx) error {
		// Reading again under the write lock makes the link single-use.
		if _, err := readResetMember(ctx, tx, token); err != nil {
			return err
		}
		if err := tx.DeletePasswordResetTokens(ctx, member.ID); err != nil {
			return fmt.Errorf("delete reset tokens of member %s: %w", member.ID, err)
		}
		// The failed sign-ins that led to the reset must not block the new password.
		if err := tx.DeleteSignInAttemptsOfEmail(ctx, member.Email); err != nil {
			return fmt.Errorf("delete sign-in attempts of member %s: %w", member.ID, err)
		}
		return auth.SetPassword(ctx, tx, member.ID, passwordHash)
	})
}
