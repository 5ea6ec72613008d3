package dbtest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tallyvan/internal/database"
	"tallyvan/internal/queries"
)

// Password is the password of every fixture member.
const Password = "correct horse battery"

// Member is a fixture member.
type Member struct {
	database.Principal
	Email string
}

// Organisation is a fixture business in America/Chicago that bills in USD, with one member of each role.
type Organisation struct {
	ID         uuid.UUID
	Owner      Member
	Admin      Member
	Technician Member

	t  testing.TB
	db *database.DB
}

// CreateOrganisation inserts an organisation and its three members.
func CreateOrganisation(t testing.TB, db *database.DB) *Organisation {
	t.Helper()
	organisation := &Organisation{ID: uuid.New(), t: t, db: db}
	require.NoError(t, db.RunAcrossOrganisations(t.Context(), func(tx *database.Tx) error {
		return tx.InsertOrganisation(t.Context(), queries.InsertOrganisationParams{
			ID: organisation.ID, Name: "Lakeside Heating", Currency: "USD", CurrencyDigits: 2,
			Timezone: "America/Chicago", Country: "US", Now: tx.Now,
		})
	}))
	organisation.Owner = organisation.CreateMember(database.RoleOwner)
	organisation.Admin = organisation.CreateMember(database.RoleAdmin)
	organisation.Technician = organisation.CreateMember(database.RoleTechnician)
	t.Cleanup(organisation.VerifyStoredDocuments)
	return organisation
}

// CreateMember inserts an active member named "Test <role>".
func (o *Organisation) CreateMember(role string) Member {
	o.t.Helper()
	ctx, userID := o.t.Context(), uuid.New()
	member := Member{
		Principal: database.Principal{OrgID: o.ID, MemberID: uuid.New(), TokenVersion: 1},
		Email:     userID.String() + "@example.com",
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	require.NoError(o.t, err)
	require.NoError(o.t, o.db.WriteAsSystem(ctx, o.ID, func(tx *database.Tx) error {
		user := queries.UpsertUserParams{ID: userID, Email: member.Email, PasswordHash: string(passwordHash), Now: tx.Now}
		if _, err := tx.UpsertUser(ctx, user); err != nil {
			return err
		}
		return tx.InsertMember(ctx, queries.InsertMemberParams{
			ID: member.MemberID, AuthUserID: userID, Name: "Test " + role, Email: member.Email, Role: role, Now: tx.Now,
		})
	}))
	return member
}

// CreateClient inserts a client named Dana Reyes, with an email and an address.
func (o *Organisation) CreateClient() uuid.UUID {
	o.t.Helper()
	id := uuid.New()
	o.Exec("INSERT INTO clients (id, name, email, address) VALUES ($1, 'Dana Reyes', 'dana@example.com', '12 Elm Street')", id)
	return id
}

// CreateJob inserts a scheduled one-hour job that starts now.
func (o *Organisation) CreateJob(clientID uuid.UUID, assignee Member) uuid.UUID {
	o.t.Helper()
	id, startAt := uuid.New(), o.db.Now()
	o.Exec("INSERT INTO jobs (id, client_id, assignee_id, title, start_at, end_at) VALUES ($1, $2, $3, 'Furnace repair', $4, $5)",
		id, clientID, assignee.MemberID, startAt, startAt.Add(time.Hour))
	return id
}

// Exec runs a statement as the system role, restricted to the organisation.
func (o *Organisation) Exec(statement string, arguments ...any) {
	o.t.Helper()
	require.NoError(o.t, o.db.WriteAsSystem(o.t.Context(), o.ID, func(tx *database.Tx) error {
		_, err := tx.Conn().Exec(o.t.Context(), statement, arguments...)
		return err
	}))
}

// QueryValue returns the single value that a query yields as the system role, restricted to the organisation.
func QueryValue[T any](o *Organisation, query string, arguments ...any) T {
	o.t.Helper()
	var value T
	require.NoError(o.t, o.db.ReadAsSystem(o.t.Context(), o.ID, func(tx *database.Tx) error {
		return tx.Conn().QueryRow(o.t.Context(), query, arguments...).Scan(&value)
	}))
	return value
}
