package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/auth"
	"tallyvan/internal/contract"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/mail"
	"tallyvan/internal/openapi"
	"tallyvan/internal/organisation"
	"tallyvan/internal/queries"
)

const invitationLifetime = 7 * 24 * time.Hour

// InvitationInput describes the member that an invitation creates.
type InvitationInput struct {
	Name  string
	Email string
	Role  string
}

// CreateInvitation returns the link of a new invitation, which replaces an earlier one for the same email.
func CreateInvitation(ctx context.Context, tx *database.Tx, publicURL string, input InvitationInput) (string, error) {
	input.Name, input.Email = strings.TrimSpace(input.Name), fields.NormaliseEmail(input.Email)
	if err := organisation.RequireAuthorityOver(tx, input.Role); err != nil {
		return "", err
	}
	if err := contract.Validate(openapi.MemberUpdate{Name: &input.Name, Role: new(openapi.MemberRole(input.Role))}); err != nil {
		return "", err
	}
	if !fields.IsEmail(input.Email) {
		return "", errInvalidEmail
	}
	isMember, err := tx.IsMemberEmail(ctx, input.Email)
	if err != nil {
		return "", fmt.Errorf("look up member by email: %w", err)
	}
	if isMember {
		return "", apperror.NewValidation("email", "They're already on your team. Open their name to reactivate them or reset their password.")
	}
	if err := deleteEarlierInvitation(ctx, tx, input.Email); err != nil {
		return "", err
	}
	token := rand.Text()
	return publicURL + "/invitations/" + token, tx.InsertInvitation(ctx, queries.InsertInvitationParams{
		ID: uuid.New(), TokenHash: auth.HashToken(token), Name: input.Name, Email: input.Email, Role: input.Role,
		ExpiresAt: tx.Now.Add(invitationLifetime),
	})
}

// deleteEarlierInvitation requires the same authority as CancelInvitation.
func deleteEarlierInvitation(ctx context.Context, tx *database.Tx, email string) error {
	role, err := tx.DeleteInvitationOfEmail(ctx, email)
	if err != nil {
		return replaceNoRows(err, nil)
	}
	return organisation.RequireAuthorityOver(tx, role)
}

// SendInvitation queues the mail that carries link, in the name of the inviter.
func SendInvitation(ctx context.Context, tx *database.Tx, inviter Session, input InvitationInput, link string) error {
	businessName := inviter.Organisation.Name
	return mail.Enqueue(ctx, tx, mail.Message{
		To: fields.NormaliseEmail(input.Email), ToName: input.Name, Subject: "Join " + businessName + " on Tallyvan",
		Content: &mail.Content{
			Heading: "Tallyvan", RecipientName: input.Name,
			Introduction: inviter.Member.Name + " has invited you to join " + businessName + " on Tallyvan.",
			Link:         &mail.Link{Label: "Choose your password", URL: link},
			Closing:      "The link works once, for 7 days.",
		},
	})
}

// CancelInvitation makes an invitation's link invalid.
func CancelInvitation(ctx context.Context, tx *database.Tx, invitationID uuid.UUID) error {
	role, err := tx.DeleteInvitation(ctx, invitationID)
	if err != nil {
		return database.WrapLookupError(err, "invitation")
	}
	return organisation.RequireAuthorityOver(tx, role)
}

// GetInvitation returns the invitation of token, or ErrInvalidLink.
func GetInvitation(ctx context.Context, db *database.DB, token string) (row queries.GetInvitationByTokenRow, err error) {
	err = db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		row, err = readInvitation(ctx, tx, token)
		return err
	})
	return row, err
}

func readInvitation(ctx context.Context, tx *database.Tx, token string) (queries.GetInvitationByTokenRow, error) {
	row, err := tx.GetInvitationByToken(ctx, queries.GetInvitationByTokenParams{TokenHash: auth.HashToken(token), Now: tx.Now})
	return row, replaceNoRows(err, ErrInvalidLink)
}

// AcceptInvitation creates the invited member and returns them.
func AcceptInvitation(ctx context.Context, db *database.DB, token, name, password string) (principal database.Principal, err error) {
	row, err := GetInvitation(ctx, db, token)
	if err != nil {
		return principal, err
	}
	passwordHash, err := auth.HashPassword(password)
	if err != nil {
		return principal, err
	}
	err = db.WriteAsSystem(ctx, row.Invitation.OrgID, func(tx *database.Tx) error {
		// Reading again under the write lock makes the link single-use.
		if row, err = readInvitation(ctx, tx, token); err != nil {
			return err
		}
		if _, err := tx.DeleteInvitation(ctx, row.Invitation.ID); err != nil {
			return fmt.Errorf("delete invitation %s: %w", row.Invitation.ID, err)
		}
		principal, err = createMember(ctx, tx, organisation.MemberInput{
			Name: name, Email: row.Invitation.Email, Role: row.Invitation.Role, PasswordHash: passwordHash,
		})
		if apperror.HasCode(err, apperror.CodeConflict) {
			return apperror.NewConflict("This email already has an account. Ask to be invited under another address.")
		}
		return err
	})
	return principal, err
}
