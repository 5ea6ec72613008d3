package website_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
)

var acceptanceForm = formValues{"name": "Sam Okafor", "password": newPassword}

func buildInvitationForm(role string) formValues {
	return formValues{"name": "Sam", "email": uuid.NewString() + "@example.com", "role": role}
}

func TestMailedInvitationCreatesMemberWithItsRole(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{Environment: mailEnvironment})
	form := buildInvitationForm("admin")
	form["delivery"] = "mail"
	signIn(t, server, server.Organisation.Owner).post("/team/invitations", form)

	openBrowser(t, server).post(findLinkPath(t, listQueuedMails(server, form["email"])[0]), acceptanceForm)

	logInToAPI(server, form["email"], newPassword).Expect(http.StatusOK)
	assert.Equal(t, "admin", dbtest.QueryValue[string](server.Organisation, "SELECT role FROM members WHERE name = 'Sam Okafor'"))
}

func TestInvitationLinkStopsWorking(t *testing.T) {
	t.Parallel()
	for name, invalidate := range map[string]func(server *apitest.Server, admin browser, form formValues, linkPath string){
		"used": func(server *apitest.Server, admin browser, _ formValues, linkPath string) {
			admin.post(linkPath, acceptanceForm)
		},
		"expired": func(server *apitest.Server, _ browser, _ formValues, _ string) {
			server.Clock.Advance(7 * 24 * time.Hour)
		},
		"replaced": func(_ *apitest.Server, admin browser, form formValues, _ string) {
			admin.post("/team/invitations", form)
		},
		"cancelled": func(server *apitest.Server, admin browser, _ formValues, _ string) {
			admin.post("/team/invitations/"+getInvitationID(server)+"/cancel", nil)
		},
		"issuer deactivated": func(server *apitest.Server, _ browser, _ formValues, _ string) {
			server.Organisation.Exec("UPDATE members SET active = false WHERE role = 'admin'")
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.Start(t)
			admin, form := signIn(t, server, server.Organisation.Admin), buildInvitationForm("technician")
			linkPath := findLinkPath(t, admin.post("/team/invitations", form).text)

			invalidate(server, admin, form, linkPath)

			assert.Equal(t, http.StatusNotFound, openBrowser(t, server).post(linkPath, acceptanceForm).statusCode)
		})
	}
}

func TestInvitationIsRefusedWithReason(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	admin := signIn(t, server, server.Organisation.Admin)

	for expectedText, form := range map[string]formValues{
		"Only an owner can manage owners": buildInvitationForm("owner"),
		"Role isn't valid":                buildInvitationForm("other"),
		"Name is required":                {"name": " ", "email": "sam@example.com", "role": "admin"},
		"Enter an email address":          {"name": "Sam", "email": "sam", "role": "admin"},
		"already on your team":            {"name": "Sam", "email": server.Organisation.Technician.Email, "role": "admin"},
	} {
		assert.Contains(t, admin.post("/team/invitations", form).text, expectedText)
	}
}

func TestInvitationCannotTakeOverAnotherBusinessLogin(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	otherOwner := dbtest.CreateOrganisation(t, server.DB).Owner
	owner := signIn(t, server, server.Organisation.Owner)
	linkPath := findLinkPath(t, owner.post("/team/invitations", formValues{"name": "Sam", "email": otherOwner.Email, "role": "admin"}).text)

	assert.Contains(t, owner.post(linkPath, acceptanceForm).text, "already has an account")
	logInToAPI(server, otherOwner.Email, dbtest.Password).Expect(http.StatusOK)
}

func TestRoleAndCardEligibilityAreSaved(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	signIn(t, server, server.Organisation.Owner).post(getMemberPath(server.Organisation.Technician), formValues{"role": "admin", "tapToPayEligible": "on"})

	assert.Equal(t, "admin", dbtest.QueryValue[string](server.Organisation, "SELECT role FROM members WHERE tap_to_pay_eligible"))
}

func TestLastOwnerCannotBeRemoved(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	owner, path := signIn(t, server, server.Organisation.Owner), getMemberPath(server.Organisation.Owner)

	assert.Contains(t, owner.post(path, formValues{"role": "admin"}).text, "needs at least one active owner")
	assert.Contains(t, owner.post(path+"/deactivate", nil).text, "needs at least one active owner")
}

func TestDeactivationShowsFutureJobsBeforeAndAfter(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.Organisation.CreateJob(server.Organisation.CreateClient(), server.Organisation.Technician)
	owner, path := signIn(t, server, server.Organisation.Owner), getMemberPath(server.Organisation.Technician)+"/deactivate"

	assert.Contains(t, owner.get(path).text, "Furnace repair")
	assert.Contains(t, owner.post(path, nil).text, "1 upcoming job to reassign")
	server.Technician.Get("/organisation").ExpectError(http.StatusForbidden, "inactive")
}

func TestReactivatedMemberSignsInAgain(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	owner, path := signIn(t, server, server.Organisation.Owner), getMemberPath(server.Organisation.Technician)
	owner.post(path+"/deactivate", nil)

	owner.post(path+"/reactivate", nil)

	logInToAPI(server, server.Organisation.Technician.Email, dbtest.Password).Expect(http.StatusOK)
}

func TestSignOutDevicesRevokesTokens(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	signIn(t, server, server.Organisation.Owner).post(getMemberPath(server.Organisation.Technician)+"/sign-out", nil)

	server.Technician.Get("/organisation").ExpectError(http.StatusUnauthorized, "session_revoked")
}
