package job_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
)

type object = apitest.Object

func TestMain(m *testing.M) { dbtest.Main(m) }

// buildJob returns a valid job for a new client, assigned to the technician, with overrides applied.
func buildJob(server *apitest.Server, overrides object) object {
	job := object{
		"clientId": server.Organisation.CreateClient(), "assigneeId": server.Technician.MemberID, "title": "Furnace repair",
		"startAt": "2027-03-09T15:00:00.000Z", "endAt": "2027-03-09T16:00:00.000Z",
	}
	maps.Copy(job, overrides)
	return job
}

func createJob(server *apitest.Server, overrides object) object {
	return server.Owner.Post("/jobs", buildJob(server, overrides)).Expect(http.StatusCreated)
}

func TestNewJobIsScheduledAtTheClientsAddress(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	client := object{"name": "Dana Reyes", "address": "12 Elm Street", "accessNotes": "Gate 4410", "lat": 41.5, "lng": -87.25}
	clientID := server.Owner.Post("/clients", client).Expect(http.StatusCreated).GetID()

	job := createJob(server, object{"clientId": clientID})

	require.Subset(t, job, object{"status": "scheduled", "address": "12 Elm Street", "accessNotes": "Gate 4410", "lat": 41.5, "lng": -87.25})
}

func TestNewJobKeepsItsLineItemsInOrder(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	job := createJob(server, object{"lineItems": []object{
		{"description": "Labour", "quantity": 1.5, "unitPriceCents": 9000},
		{"description": "Filter", "quantity": 2, "unitPriceCents": 1250},
	}})

	require.Equal(t, []string{"Labour", "Filter"}, job.Pluck("lineItems", "description"))
}

func TestCreatingAnExistingJobIDChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	original := createJob(server, nil)

	repeated := createJob(server, object{"id": original.GetID(), "title": "Another title"})

	require.Equal(t, original, repeated)
}

func TestInvalidJobIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	inactive := server.AddMember("technician")
	server.Owner.Patch("/members/"+inactive.MemberID.String(), object{"active": false}).Expect(http.StatusOK)

	for name, testCase := range map[string]struct {
		overrides      object
		field, message string
	}{
		"end before start": {object{"endAt": "2027-03-09T14:00:00Z"}, "endAt", "End must be after start."},
		"end at start":     {object{"endAt": "2027-03-09T15:00:00Z"}, "endAt", "End must be after start."},
		"08:00 to 08:00 across the end of daylight saving time": {
			object{"startAt": "2027-11-06T08:00:00-05:00", "endAt": "2027-11-07T08:00:00-06:00"}, "endAt", "A job can last at most 24 hours.",
		},
		"blank title":       {object{"title": "  "}, "title", "Title is required."},
		"long title":        {object{"title": strings.Repeat("x", 201)}, "title", "Title can have at most 200 characters."},
		"unknown client":    {object{"clientId": uuid.New()}, "clientId", "That client doesn't exist. Choose another."},
		"unknown assignee":  {object{"assigneeId": uuid.New()}, "assigneeId", "That person isn't an active member. Choose someone else."},
		"inactive assignee": {object{"assigneeId": inactive.MemberID}, "assigneeId", "That person isn't an active member. Choose someone else."},
		"latitude alone":    {object{"lat": 41.5}, "lat", "A location needs both a latitude and a longitude."},
	} {
		require.Equal(t, testCase.message, server.Owner.Post("/jobs", buildJob(server, testCase.overrides)).ExpectInvalid(testCase.field), name)
	}
}

func TestJobMayLastExactly24Hours(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	job := createJob(server, object{"endAt": "2027-03-10T15:00:00Z"})

	require.Equal(t, "2027-03-10T15:00:00.000Z", job["endAt"])
}

func TestNewAddressClearsTheCoordinates(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	id := createJob(server, object{"address": "1 Oak Road", "lat": 41.5, "lng": -87.25}).GetID()

	job := server.Owner.Patch("/jobs/"+id, object{"address": "2 Pine Road"}).Expect(http.StatusOK)

	require.Subset(t, job, object{"lat": nil, "lng": nil})
}

func TestClientOfAnInvoicedJobCannotChange(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	job := createJob(server, nil)
	server.Owner.Post("/invoices", object{"clientId": job["clientId"], "jobId": job.GetID()}).Expect(http.StatusCreated)

	server.Owner.Patch("/jobs/"+job.GetID(), object{"clientId": server.Organisation.CreateClient()}).ExpectInvalid("clientId")
}

func TestTechnicianEditsDescriptionLinesAndCoordinates(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	update := object{
		"description": "Replaced the igniter", "lat": 41.5, "lng": -87.25,
		"lineItems": []object{{"description": "Igniter", "quantity": 1, "unitPriceCents": 4500}},
	}

	job := server.Technician.Patch("/jobs/"+createJob(server, nil).GetID(), update).Expect(http.StatusOK)

	require.Subset(t, job, object{"description": "Replaced the igniter", "lat": 41.5})
	require.Equal(t, []string{"Igniter"}, job.Pluck("lineItems", "description"))
}

func TestTechnicianCannotPlanJobs(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	path := "/jobs/" + createJob(server, nil).GetID()

	server.Technician.Post("/jobs", buildJob(server, nil)).ExpectError(http.StatusForbidden, "forbidden")
	for _, update := range []object{
		{"assigneeId": server.Admin.MemberID}, {"assigneeId": nil}, {"endAt": "2027-03-09T17:00:00Z"}, {"title": "Other"},
		{"clientId": server.Organisation.CreateClient()}, {"address": "2 Pine Road"}, {"invoiceWaived": true},
	} {
		server.Technician.Patch(path, update).ExpectError(http.StatusForbidden, "forbidden")
	}
}

func TestNoteRecordsItsAuthor(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	path := "/jobs/" + createJob(server, nil).GetID()

	server.Technician.Post(path+"/notes", object{"body": "Dog in the yard"}).Expect(http.StatusCreated)

	notes := server.Owner.Get(path).Expect(http.StatusOK).GetList("notes")
	require.Subset(t, notes[0], object{"body": "Dog in the yard", "authorId": server.Technician.MemberID.String()})
}

func TestBlankNoteIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	server.Owner.Post("/jobs/"+createJob(server, nil).GetID()+"/notes", object{"body": " \n"}).ExpectInvalid("body")
}

func TestHistoryOfAClientIsPagedLatestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	clientID := server.Organisation.CreateClient()
	createJob(server, object{"title": "Of another client"})
	for index, title := range []string{"First", "Second", "Third"} {
		startAt := time.Date(2026, 1, 1+index, 9, 0, 0, 0, time.UTC)
		createJob(server, object{"clientId": clientID, "title": title, "startAt": startAt, "endAt": startAt.Add(time.Hour)})
	}
	path := "/jobs?limit=2&clientId=" + clientID.String()

	firstPage := server.Owner.Get(path).Expect(http.StatusOK)
	lastPage := server.Owner.Get(path + "&cursor=" + firstPage.GetString("nextCursor")).Expect(http.StatusOK)

	require.Equal(t, []string{"Third", "Second"}, firstPage.Pluck("items", "title"))
	require.Equal(t, []string{"First"}, lastPage.Pluck("items", "title"))
	require.Nil(t, lastPage["nextCursor"])
}
