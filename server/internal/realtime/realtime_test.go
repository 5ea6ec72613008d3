package realtime_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/database"
	"tallyvan/internal/dbtest"
)

type object = apitest.Object

func TestMain(m *testing.M) { dbtest.Main(m) }

// readChanges returns the events that the socket of a member of owner's organisation has received so far.
func readChanges(owner *apitest.Client, socket *apitest.Socket) []string {
	owner.Patch("/organisation", object{"name": uuid.NewString()}).Expect(http.StatusOK)
	return socket.ReadChangesUntil("organisations")
}

func TestOwnerIsToldWhenTheTechnicianStartsAJob(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records := server.CreateJobRecords(server.Technician)
	server.StartRealtime()
	socket := server.Owner.ConnectSocket()

	job := server.Technician.Patch("/jobs/"+records.JobID, object{"status": "in_progress"}).Expect(http.StatusOK)

	require.Equal(t, object{"table": "jobs", "id": records.JobID, "updatedAt": job["updatedAt"]}, socket.ExpectRecordChanged())
}

func TestOnlyManagersAndTheAssigneeAreTold(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records := server.CreateJobRecords(server.Technician)
	colleague := server.AddMember(database.RoleTechnician)
	outsider := server.NewClient(dbtest.CreateOrganisation(t, server.DB).Owner)
	server.StartRealtime()
	adminSocket, assigneeSocket := server.Admin.ConnectSocket(), server.Technician.ConnectSocket()
	colleagueSocket, outsiderSocket := colleague.ConnectSocket(), outsider.ConnectSocket()

	server.Owner.SendChanges(
		server.BuildUpdate("clients", records.ClientID, object{"name": "Dana R."}, nil),
		server.BuildUpdate("jobs", records.JobID, object{"title": "Boiler"}, nil),
		server.BuildUpdate("invoices", records.InvoiceID, object{"message": "Thanks"}, nil),
		server.BuildUpdate("estimates", records.EstimateID, object{"title": "New boiler"}, nil),
	)

	expected := []string{"clients:" + records.ClientID, "jobs:" + records.JobID, "invoices:" + records.InvoiceID, "estimates:" + records.EstimateID}
	require.ElementsMatch(t, expected, readChanges(server.Owner, adminSocket))
	require.ElementsMatch(t, expected, assigneeSocket.ReadChangesUntil("organisations"))
	require.Empty(t, colleagueSocket.ReadChangesUntil("organisations"))
	require.Empty(t, readChanges(outsider, outsiderSocket))
}

func TestPreviousAssigneeIsToldOnceAboutTheLostJob(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records := server.CreateJobRecords(server.Technician)
	server.StartRealtime()
	socket := server.Technician.ConnectSocket()

	server.Owner.Patch("/jobs/"+records.JobID, object{"assigneeId": nil}).Expect(http.StatusOK)
	require.Contains(t, readChanges(server.Owner, socket), "jobs:"+records.JobID)

	server.Owner.Patch("/jobs/"+records.JobID, object{"title": "Boiler"}).Expect(http.StatusOK)
	require.Empty(t, readChanges(server.Owner, socket))
}

func TestDeletedClientIsAnnouncedToManagersOnly(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	clientID := server.Organisation.CreateClient().String()
	server.StartRealtime()
	adminSocket, technicianSocket := server.Admin.ConnectSocket(), server.Technician.ConnectSocket()

	server.Owner.Delete("/clients/" + clientID).Expect(http.StatusNoContent)

	require.Equal(t, []string{"clients:" + clientID}, readChanges(server.Owner, adminSocket))
	require.Empty(t, technicianSocket.ReadChangesUntil("organisations"))
}

func TestRejectedChangeIsNotAnnounced(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.StartRealtime()
	socket := server.Owner.ConnectSocket()
	client := object{"id": uuid.New(), "name": "Dana Reyes", "additionalAddresses": []object{{"address": " "}}}

	server.Owner.ExpectRejected(server.BuildInsert("clients", client), "validation")

	require.Empty(t, readChanges(server.Owner, socket))
}

func TestBulkWriteIsAnnouncedWithABoundedNumberOfEvents(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.StartRealtime()
	socket := server.Owner.ConnectSocket()

	server.Organisation.Exec("INSERT INTO clients (id, name) SELECT gen_random_uuid(), 'Imported' FROM generate_series(1, 500)")

	require.Len(t, readChanges(server.Owner, socket), 20)
}

func TestEveryMemberOfALargeOrganisationIsTold(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.Organisation.Exec(`WITH logins AS (
		INSERT INTO users (id, email, password_hash) SELECT gen_random_uuid(), gen_random_uuid(), '' FROM generate_series(1, 300) RETURNING *)
		INSERT INTO members (id, auth_user_id, name, email, role) SELECT id, id, 'Technician', email, 'technician' FROM logins`)
	lastMember := server.AddMember(database.RoleTechnician)
	server.StartRealtime()

	require.Empty(t, readChanges(server.Owner, lastMember.ConnectSocket()))
}
