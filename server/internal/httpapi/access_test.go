package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
)

// accessFixture holds the records of the fixture technician's job, and two members who must not reach them.
type accessFixture struct {
	*apitest.Server
	apitest.JobRecords
	addressID, photoID string
	outsiders          map[string]*apitest.Client
}

func newAccessFixture(t *testing.T) accessFixture {
	server := apitest.Start(t)
	f := accessFixture{Server: server, JobRecords: server.CreateJobRecords(server.Technician), addressID: uuid.NewString()}
	f.photoID = f.Technician.UploadPhoto(f.JobID, apitest.EncodePNG(t, 2, 2), nil).Expect(http.StatusCreated).GetID()
	f.Technician.ExpectApplied(f.BuildInsert("client_addresses", object{"id": f.addressID, "clientId": f.ClientID, "address": "Cabin"}))
	f.Technician.ExpectApplied(f.BuildInsert("notes", object{"jobId": f.JobID, "body": "Dog in the yard"}))
	f.Technician.ExpectApplied(f.BuildInsert("payments", object{"id": uuid.New(), "invoiceId": f.InvoiceID, "amountCents": 100, "method": "cash"}))
	f.outsiders = map[string]*apitest.Client{
		"another technician":           f.AddMember(database.RoleTechnician),
		"another organisation's owner": f.NewClient(dbtest.CreateOrganisation(t, f.DB).Owner),
	}
	return f
}

func TestOutsidersReadNothingThroughREST(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	for _, path := range []string{"/clients/" + f.ClientID, "/jobs/" + f.JobID, "/invoices/" + f.InvoiceID, "/photos/" + f.photoID} {
		f.Technician.Get(path).Expect(http.StatusOK)
		for _, outsider := range f.outsiders {
			outsider.Get(path).ExpectError(http.StatusNotFound, "not_found")
		}
	}
	for _, path := range []string{"/clients", "/jobs", "/jobs?clientId=" + f.ClientID, "/invoices"} {
		require.Len(t, f.Technician.Get(path).Expect(http.StatusOK)["items"], 1, path)
		for name, outsider := range f.outsiders {
			require.Empty(t, outsider.Get(path).Expect(http.StatusOK)["items"], "%s reads %s", name, path)
		}
	}
}

func TestOutsidersReadNothingThroughSync(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	f.Owner.Patch("/jobs/"+f.JobID, object{"assigneeId": f.Admin.MemberID}).Expect(http.StatusOK)

	for name, outsider := range f.outsiders {
		for _, since := range []string{"", "2000-01-01T00:00:00Z"} {
			page := outsider.Sync(since)
			for _, collection := range []string{"clients", "jobs", "invoices", "estimates", "tombstones"} {
				require.Empty(t, page[collection], "%s reads %s", name, collection)
			}
		}
	}
}

func TestOutsidersWriteNothingThroughREST(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	before := f.Owner.Sync("")

	for name, outsider := range f.outsiders {
		for index, response := range []*apitest.Response{
			outsider.Patch("/clients/"+f.ClientID, object{"phone": "555-0199"}),
			outsider.Delete("/clients/" + f.ClientID),
			outsider.Patch("/jobs/"+f.JobID, object{"status": "cancelled"}),
			outsider.Post("/jobs/"+f.JobID+"/notes", object{"body": "Intruding"}),
			outsider.UploadPhoto(f.JobID, apitest.EncodePNG(t, 2, 2), nil),
			outsider.Patch("/members/"+f.Technician.MemberID.String(), object{"active": false}),
		} {
			require.Contains(t, []int{http.StatusNotFound, http.StatusForbidden}, response.Status, "%s, request %d", name, index)
		}
	}

	requireSameRecords(t, before, f.Owner.Sync(""))
}

func TestOutsidersWriteNothingThroughChanges(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	before := f.Owner.Sync("")

	for name, outsider := range f.outsiders {
		results := outsider.SendChanges(
			f.BuildUpdate("clients", f.ClientID, object{"phone": "555-0199"}, nil),
			f.BuildInsert("client_addresses", object{"clientId": f.ClientID, "address": "Intruding"}),
			f.BuildUpdate("client_addresses", f.addressID, object{"label": "Intruding"}, nil),
			f.BuildUpdate("jobs", f.JobID, object{"assigneeId": outsider.MemberID}, object{"assigneeId": nil}),
			f.BuildInsert("jobs", object{"clientId": f.ClientID, "title": "Intruding", "startAt": "2027-03-09T15:00:00Z", "endAt": "2027-03-09T16:00:00Z"}),
			f.BuildInsert("notes", object{"jobId": f.JobID, "body": "Intruding"}),
			f.BuildUpdate("organisations", f.Organisation.ID, object{"name": "Intruding"}, nil),
		)
		for index, result := range results {
			require.Equal(t, "rejected", result["status"], "%s, change %d", name, index)
		}
		outsider.SendChanges(f.BuildDelete("client_addresses", f.addressID), f.BuildDelete("clients", f.ClientID))
	}

	requireSameRecords(t, before, f.Owner.Sync(""))
}

func TestDeletingAHiddenAddressIsRejected(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)

	f.AddMember(database.RoleTechnician).ExpectRejected(f.BuildDelete("client_addresses", f.addressID), "forbidden")
}

func TestOrganisationsMayUseTheSameRecordID(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	other := f.NewClient(dbtest.CreateOrganisation(t, f.DB).Owner)

	created := other.Post("/clients", object{"id": f.ClientID, "name": "Same id"}).Expect(http.StatusCreated)

	require.Subset(t, created, object{"name": "Same id", "additionalAddresses": []any{}})
	require.Equal(t, "Dana Reyes", f.Owner.Get("/clients/" + f.ClientID).Expect(http.StatusOK)["name"])
}

func requireSameRecords(t *testing.T, before, after object) {
	t.Helper()
	delete(before, "cursor")
	delete(after, "cursor")
	require.Equal(t, before, after)
}
