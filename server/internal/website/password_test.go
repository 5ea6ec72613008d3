package website_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
)

func requestResetLink(t *testing.T) (*apitest.Server, browser, string) {
	server := apitest.Start(t, apitest.Options{Environment: mailEnvironment})
	b, email := openBrowser(t, server), server.Organisation.Admin.Email
	b.post("/forgot-password", formValues{"email": email})
	mails := listQueuedMails(server, email)
	require.Len(t, mails, 1)
	return server, b, findLinkPath(t, mails[0])
}

func TestResetChangesThePasswordAndSignsOutDevices(t *testing.T) {
	t.Parallel()
	server, b, linkPath := requestResetLink(t)
	otherBrowser := signIn(t, server, server.Organisation.Admin)

	b.post(linkPath, formValues{"password": newPassword})

	logInToAPI(server, server.Organisation.Admin.Email, newPassword).Expect(http.StatusOK)
	server.Admin.Get("/organisation").ExpectError(http.StatusUnauthorized, "session_revoked")
	assert.Equal(t, "/sign-in", otherBrowser.get("/").path)
}

func TestResetLinkWorksOnce(t *testing.T) {
	t.Parallel()
	_, b, linkPath := requestResetLink(t)
	b.post(linkPath, formValues{"password": newPassword})

	assert.Equal(t, http.StatusNotFound, b.post(linkPath, formValues{"password": "another long password"}).statusCode)
}

func TestResetLinkExpires(t *testing.T) {
	t.Parallel()
	server, b, linkPath := requestResetLink(t)

	server.Clock.Advance(time.Hour)

	assert.Contains(t, b.get(linkPath).text, "This link no longer works")
}

func TestShortPasswordKeepsTheResetLink(t *testing.T) {
	t.Parallel()
	_, b, linkPath := requestResetLink(t)

	assert.Contains(t, b.post(linkPath, formValues{"password": "short"}).text, "at least 10 characters")
	assert.Equal(t, http.StatusOK, b.get(linkPath).statusCode)
}

func TestForgotPasswordAnswersAlikeForUnknownEmail(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{Environment: mailEnvironment})
	b := openBrowser(t, server)

	knownPage := b.post("/forgot-password", formValues{"email": server.Organisation.Owner.Email})
	unknownPage := b.post("/forgot-password", formValues{"email": "nobody@example.com"})

	assert.Equal(t, knownPage.text, unknownPage.text)
	assert.Empty(t, listQueuedMails(server, "nobody@example.com"))
}

func TestForgotPasswordAnswersAlikeForDeactivatedMember(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{Environment: mailEnvironment})
	server.Organisation.Exec("UPDATE members SET active = false WHERE role = 'admin'")
	b, email := openBrowser(t, server), server.Organisation.Admin.Email

	page := b.post("/forgot-password", formValues{"email": email})

	assert.Equal(t, b.post("/forgot-password", formValues{"email": "nobody@example.com"}).text, page.text)
	assert.Empty(t, listQueuedMails(server, email))
}

func TestResetLinkOfDeactivatedMemberAnswersLikeUnknownLink(t *testing.T) {
	t.Parallel()
	server, b, linkPath := requestResetLink(t)

	server.Organisation.Exec("UPDATE members SET active = false WHERE role = 'admin'")

	page := b.post(linkPath, formValues{"password": newPassword})
	assert.Equal(t, http.StatusNotFound, page.statusCode)
	assert.Equal(t, b.post("/reset-password/unknown", formValues{"password": newPassword}).text, page.text)
}

func TestResetMailsAreLimited(t *testing.T) {
	t.Parallel()
	server, b, _ := requestResetLink(t)

	for range 3 {
		assert.Equal(t, http.StatusOK, b.post("/forgot-password", formValues{"email": server.Organisation.Admin.Email}).statusCode)
	}

	assert.Len(t, listQueuedMails(server, server.Organisation.Admin.Email), 3)
}

func TestForgotPasswordWithoutMailPointsToAnOwner(t *testing.T) {
	t.Parallel()

	assert.Contains(t, openBrowser(t, apitest.Start(t)).get("/forgot-password").text, "Ask an owner for a reset link")
}

func TestCopiedResetLinkEndsWhenTheMemberOutranksItsIssuer(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	admin, technician := signIn(t, server, server.Organisation.Admin), server.Organisation.Technician
	linkPath := findLinkPath(t, admin.post(getMemberPath(technician)+"/reset-link", nil).text)
	require.Equal(t, http.StatusOK, admin.get(linkPath).statusCode)

	server.Organisation.Exec("UPDATE members SET role = 'owner' WHERE id = $1", technician.MemberID)

	assert.Equal(t, http.StatusNotFound, admin.post(linkPath, formValues{"password": newPassword}).statusCode)
	logInToAPI(server, technician.Email, dbtest.Password).Expect(http.StatusOK)
}
