package organisation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/contract"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/jsondocument"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// MemberRecord describes the members table.
var MemberRecord = database.RecordType{Name: "member", Table: "members", View: "member_documents"}

// MemberInput describes a new member and their login.
type MemberInput struct {
	Name  string
	Email string
	Role  string
	// PasswordHash comes from auth.HashPassword.
	PasswordHash string
}

// CreateMember adds a member. An email that belongs to a member of any organisation is refused.
func CreateMember(ctx context.Context, tx *database.Tx, input MemberInput) (uuid.UUID, error) {
	if err := RequireAuthorityOver(tx, input.Role); err != nil {
		return uuid.Nil, err
	}
	update := openapi.MemberUpdate{Name: &input.Name, Role: new(openapi.MemberRole(input.Role))}
	if err := contract.Validate(update); err != nil {
		return uuid.Nil, err
	}
	row := queries.Member{ID: uuid.New(), Email: fields.NormaliseEmail(input.Email)}
	if err := applyMemberUpdate(&row, update); err != nil {
		return uuid.Nil, err
	}
	if !fields.IsEmail(row.Email) {
		return uuid.Nil, apperror.NewValidation("email", "Email must be a valid email address.")
	}
	// The savepoint restores an existing login's password when the member is refused.
	err := tx.RunInSavepoint(ctx, func() error {
		return tx.RunAsSystem(ctx, func() error { return insertMember(ctx, tx, row, input.PasswordHash) })
	})
	if database.IsUniqueViolation(err, "members_auth_user_id_key") {
		return uuid.Nil, &apperror.Error{Code: apperror.CodeConflict, Field: "email", Message: "That email already belongs to a member."}
	}
	return row.ID, err
}

func insertMember(ctx context.Context, tx *database.Tx, row queries.Member, passwordHash string) error {
	userID, err := tx.UpsertUser(ctx, queries.UpsertUserParams{ID: uuid.New(), Email: row.Email, PasswordHash: passwordHash, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("store login of member %s: %w", row.ID, err)
	}
	err = tx.InsertMember(ctx, queries.InsertMemberParams{
		ID: row.ID, AuthUserID: userID, Name: row.Name, Email: row.Email, Role: row.Role, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("insert member %s: %w", row.ID, err)
	}
	return nil
}

// ListMembers returns every member's JSON, inactive ones included, ordered by name.
func ListMembers(ctx context.Context, tx *database.Tx) ([]jsondocument.Document, error) {
	rows, err := tx.ListMemberDocuments(ctx)
	if err != nil {
		return nil, fmt.Errorf("list members: %w", err)
	}
	return jsondocument.NewList(rows), nil
}

// UpdateMember changes a member. Deactivation revokes their sessions, so that reactivation revives no token.
func UpdateMember(ctx context.Context, tx *database.Tx, memberID uuid.UUID, update openapi.MemberUpdate) error {
	stored, err := getManagedMember(ctx, tx, memberID)
	if err != nil {
		return err
	}
	row := stored
	if err := applyMemberUpdate(&row, update); err != nil {
		return err
	}
	if err := RequireAuthorityOver(tx, row.Role); err != nil {
		return err
	}
	if isActiveOwner(stored) && !isActiveOwner(row) {
		if err := requireAnotherOwner(ctx, tx); err != nil {
			return err
		}
	}
	err = tx.UpdateMember(ctx, queries.UpdateMemberParams{
		ID: row.ID, Name: row.Name, Phone: row.Phone, Role: row.Role, TapToPayEligible: row.TapToPayEligible, Active: row.Active, Now: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("update member %s: %w", memberID, err)
	}
	if stored.Active && !row.Active {
		return tx.RevokeSessions(ctx, memberID)
	}
	return nil
}

// SignOutDevices makes every request with one of the member's current tokens fail with session_revoked.
func SignOutDevices(ctx context.Context, tx *database.Tx, memberID uuid.UUID) error {
	if _, err := getManagedMember(ctx, tx, memberID); err != nil {
		return err
	}
	return tx.RevokeSessions(ctx, memberID)
}

func getManagedMember(ctx context.Context, tx *database.Tx, memberID uuid.UUID) (queries.Member, error) {
	member, err := tx.GetMember(ctx, memberID)
	if err != nil {
		return member, database.WrapLookupError(err, MemberRecord.Name)
	}
	return member, RequireAuthorityOver(tx, member.Role)
}

func applyMemberUpdate(row *queries.Member, update openapi.MemberUpdate) error {
	fields.AssignTrimmed(&row.Name, update.Name)
	fields.AssignOptionalText(&row.Phone, update.Phone)
	fields.Assign(&row.Role, (*string)(update.Role))
	fields.Assign(&row.TapToPayEligible, update.TapToPayEligible)
	fields.Assign(&row.Active, update.Active)
	if row.Name == "" {
		return apperror.NewValidation("name", "Name is required.")
	}
	return nil
}

// RequireAuthorityOver refuses a caller who may not manage members of role.
func RequireAuthorityOver(tx *database.Tx, role string) error {
	if role == database.RoleOwner {
		return tx.RequireOwner("manage owners")
	}
	return tx.RequireManager("manage members")
}

func isActiveOwner(member queries.Member) bool {
	return member.Active && member.Role == database.RoleOwner
}

func requireAnotherOwner(ctx context.Context, tx *database.Tx) error {
	ownerCount, err := tx.CountActiveOwners(ctx)
	if err != nil {
		return fmt.Errorf("count active owners: %w", err)
	}
	if ownerCount <= 1 {
		return apperror.NewConflict("A business needs at least one active owner. Make someone else an owner first.")
	}
	return nil
}
