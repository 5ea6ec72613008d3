package website_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/website"
)

// requestManagerRoutes sends one request to each manager route whose pattern contains patternPart, with id in its path.
func (b browser) requestManagerRoutes(patternPart, id string) map[string]webPage {
	pagesByPattern := map[string]webPage{}
	for _, pattern := range website.ListManagerPatterns() {
		if !strings.Contains(pattern, patternPart) {
			continue
		}
		method, path, _ := strings.Cut(strings.Replace(pattern, "{id}", id, 1), " ")
		if method == http.MethodGet {
			pagesByPattern[pattern] = b.get(path)
		} else {
			pagesByPattern[pattern] = b.post(path, formValues{"role": "admin", "mappedEncoding": "utf-8", "action": "start"})
		}
	}
	require.NotEmpty(b.t, pagesByPattern)
	return pagesByPattern
}

func assertStatusCodes(t *testing.T, expectedStatusCode int, pagesByPattern map[string]webPage) {
	t.Helper()
	for pattern, page := range pagesByPattern {
		assert.Equal(t, expectedStatusCode, page.statusCode, pattern)
	}
}

func assertSignedOut(t *testing.T, b browser) {
	t.Helper()
	assert.Equal(t, "/sign-in", b.get("/").path)
	for pattern, page := range b.requestManagerRoutes("/", uuid.NewString()) {
		assert.Equal(t, "/sign-in", page.path, pattern)
	}
}

func getInvitationID(server *apitest.Server) string {
	return dbtest.QueryValue[string](server.Organisation, "SELECT id::text FROM invitations")
}

func TestSignedOutVisitorIsSentToSignIn(t *testing.T) {
	t.Parallel()

	assertSignedOut(t, openBrowser(t, apitest.Start(t)))
}

func TestCookieOfDeactivatedMemberIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	admin := signIn(t, server, server.Organisation.Admin)

	server.Organisation.Exec("UPDATE members SET active = false WHERE role = 'admin'")

	assertSignedOut(t, admin)
}

func TestReactivationDoesNotRestoreTheCookie(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	admin, owner := signIn(t, server, server.Organisation.Admin), signIn(t, server, server.Organisation.Owner)

	owner.post(getMemberPath(server.Organisation.Admin)+"/deactivate", nil)
	owner.post(getMemberPath(server.Organisation.Admin)+"/reactivate", nil)

	assertSignedOut(t, admin)
}

func TestAdminOpensManagerPages(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	admin := signIn(t, server, server.Organisation.Admin)

	for _, path := range []string{"/team", "/business", "/imports", "/exports", "/exports/archive", "/exports/download?table=clients"} {
		assert.Equal(t, http.StatusOK, admin.get(path).statusCode, path)
	}
}

func TestTechnicianIsRefusedOnEveryManagerRoute(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	technician := server.Organisation.Technician

	assertStatusCodes(t, http.StatusForbidden, signIn(t, server, technician).requestManagerRoutes("/", technician.MemberID.String()))
}

func TestDemotionAppliesToAnOpenSession(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	admin := signIn(t, server, server.Organisation.Admin)

	server.Organisation.Exec("UPDATE members SET role = 'technician' WHERE role = 'admin'")

	assert.Equal(t, http.StatusForbidden, admin.get("/exports/archive").statusCode)
}

func TestAdminCannotActOnAnOwner(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	admin := signIn(t, server, server.Organisation.Admin)

	assertStatusCodes(t, http.StatusForbidden, admin.requestManagerRoutes("POST /team/members/", server.Organisation.Owner.MemberID.String()))
	assert.Zero(t, dbtest.QueryValue[int](server.Organisation, "SELECT count(*) FROM password_reset_tokens"))
}

func TestAdminCannotBecomeAnOwner(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	page := signIn(t, server, server.Organisation.Admin).post(getMemberPath(server.Organisation.Admin), formValues{"role": "owner"})

	assert.Equal(t, http.StatusForbidden, page.statusCode)
}

func TestAdminCannotCancelOrReplaceInvitationOfAnOwner(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	admin, form := signIn(t, server, server.Organisation.Admin), buildInvitationForm("owner")
	linkPath := findLinkPath(t, signIn(t, server, server.Organisation.Owner).post("/team/invitations", form).text)
	form["role"] = "technician"

	assert.Equal(t, http.StatusForbidden, admin.post("/team/invitations/"+getInvitationID(server)+"/cancel", nil).statusCode)
	assert.Equal(t, http.StatusForbidden, admin.post("/team/invitations", form).statusCode)
	assert.Equal(t, http.StatusOK, openBrowser(t, server).get(linkPath).statusCode)
}

func TestMemberOfAnotherBusinessIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	otherOwner := signIn(t, server, dbtest.CreateOrganisation(t, server.DB).Owner)

	assertStatusCodes(t, http.StatusNotFound, otherOwner.requestManagerRoutes("/team/members/", server.Organisation.Technician.MemberID.String()))
	server.Technician.Get("/organisation").Expect(http.StatusOK)
}

func TestInvitationOfAnotherBusinessIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	signIn(t, server, server.Organisation.Owner).post("/team/invitations", buildInvitationForm("admin"))
	otherOwner := signIn(t, server, dbtest.CreateOrganisation(t, server.DB).Owner)

	assertStatusCodes(t, http.StatusNotFound, otherOwner.requestManagerRoutes("/team/invitations/{id}", getInvitationID(server)))
}

func TestImportOfAnotherBusinessIsNotFoundAndUnchanged(t *testing.T) {
	t.Parallel()
	for status, action := range map[string]string{"draft": "", "running": "start"} {
		t.Run(status, func(t *testing.T) {
			t.Parallel()
			server := apitest.Start(t)
			owner := signIn(t, server, server.Organisation.Owner)
			path := owner.upload("/imports", "file", []byte("Name\nAna\n")).path
			owner.post(path, formValues{"mappedEncoding": "utf-8", "action": action})
			otherOwner := signIn(t, server, dbtest.CreateOrganisation(t, server.DB).Owner)

			pagesByPattern := otherOwner.requestManagerRoutes("/imports/{id}", strings.TrimPrefix(path, "/imports/"))

			// Discarding is idempotent, so it returns to the list for any id.
			delete(pagesByPattern, "POST /imports/{id}/discard")
			assertStatusCodes(t, http.StatusNotFound, pagesByPattern)
			assert.Equal(t, status, dbtest.QueryValue[string](server.Organisation, "SELECT status FROM imports"))
		})
	}
}
