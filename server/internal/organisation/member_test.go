package organisation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/organisation"
)

func getMemberPath(member *apitest.Client) string { return "/members/" + member.MemberID.String() }

func TestMembersAreListedByName(t *testing.T) {
	t.Parallel()

	members := apitest.Start(t).Technician.Get("/members").Expect(http.StatusOK)

	require.Equal(t, []string{"Test admin", "Test owner", "Test technician"}, members.Pluck("items", "name"))
}

func TestAdminManagesATechnician(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	update := object{"name": "Sam Okafor", "phone": "555-0101", "tapToPayEligible": true, "role": "admin"}

	require.Subset(t, server.Admin.Patch(getMemberPath(server.Technician), update).Expect(http.StatusOK), update)
}

func TestOnlyAnOwnerManagesOwners(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	server.Admin.Patch(getMemberPath(server.Owner), object{"active": false}).ExpectError(http.StatusForbidden, "forbidden")
	server.Admin.Patch(getMemberPath(server.Admin), object{"role": "owner"}).ExpectError(http.StatusForbidden, "forbidden")
}

func TestTechnicianCannotChangeTheirOwnAccess(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	server.Technician.Patch(getMemberPath(server.Technician), object{"tapToPayEligible": true}).ExpectError(http.StatusForbidden, "forbidden")
}

func TestLastActiveOwnerStays(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.Owner.Patch(getMemberPath(server.AddMember("owner")), object{"active": false}).Expect(http.StatusOK)

	for _, update := range []object{{"role": "admin"}, {"active": false}} {
		server.Owner.Patch(getMemberPath(server.Owner), update).ExpectError(http.StatusConflict, "conflict")
	}
}

func TestOwnerStepsDownWhenAnotherRemains(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.AddMember("owner")

	server.Owner.Patch(getMemberPath(server.Owner), object{"role": "technician"}).Expect(http.StatusOK)

	server.Owner.Post("/clients", object{"name": "Dana Reyes"}).ExpectError(http.StatusForbidden, "forbidden")
}

func TestEmailOfAnotherOrganisationsMemberIsRefusedAndKeepsItsPassword(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	other := dbtest.CreateOrganisation(t, server.DB)

	var refusal error
	err := server.DB.Write(t.Context(), other.Owner.Principal, func(tx *database.Tx) error {
		_, refusal = organisation.CreateMember(t.Context(), tx, organisation.MemberInput{
			Name: "Copy", Email: strings.ToUpper(server.Owner.Email), Role: "admin", PasswordHash: "another hash",
		})
		return nil
	})

	require.NoError(t, err)
	require.True(t, apperror.HasCode(refusal, apperror.CodeConflict), "error: %v", refusal)
	server.Anonymous.Post("/auth/login", object{"email": server.Owner.Email, "password": dbtest.Password}).Expect(http.StatusOK)
}
