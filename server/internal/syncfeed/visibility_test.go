package syncfeed_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/database"
)

func reassign(server *apitest.Server, jobID string, assignee *apitest.Client) {
	server.Owner.Patch("/jobs/"+jobID, object{"assigneeId": assignee.MemberID}).Expect(http.StatusOK)
}

func TestReassignmentGivesTheNewAssigneeEveryRecordOfTheJob(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records := server.CreateJobRecords(server.Technician)
	server.Organisation.Exec("UPDATE clients SET updated_at = '2025-03-01'")
	server.Technician.Post("/jobs/"+records.JobID+"/notes", object{"body": "Dog in the yard"}).Expect(http.StatusCreated)
	colleague := server.AddMember(database.RoleTechnician)
	cursor := colleague.GetSyncCursor()

	reassign(server, records.JobID, colleague)

	page := colleague.Sync(cursor)
	require.Equal(t, []string{"Dog in the yard"}, page.GetList("jobs")[0].Pluck("notes", "body"))
	require.Equal(t, []string{records.ClientID}, page.Pluck("clients", "id"))
	require.Equal(t, []string{records.InvoiceID}, page.Pluck("invoices", "id"))
	require.Equal(t, []string{records.EstimateID}, page.Pluck("estimates", "id"))
}

func TestReassignmentRemovesThePreviousAssigneesCopies(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records := server.CreateJobRecords(server.Technician)
	cursor := server.Technician.GetSyncCursor()

	reassign(server, records.JobID, server.Admin)

	page := server.Technician.Sync(cursor)
	require.ElementsMatch(t, []object{
		{"table": "jobs", "id": records.JobID}, {"table": "clients", "id": records.ClientID},
		{"table": "invoices", "id": records.InvoiceID}, {"table": "estimates", "id": records.EstimateID},
	}, page.GetList("tombstones"))
	require.Empty(t, page["jobs"])
}

func TestClientOfAnotherAssignedJobGetsNoTombstone(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	clientID := server.Organisation.CreateClient()
	jobID := server.Organisation.CreateJob(clientID, server.Organisation.Technician).String()
	server.Organisation.CreateJob(clientID, server.Organisation.Technician)
	cursor := server.Technician.GetSyncCursor()

	reassign(server, jobID, server.Admin)

	require.Equal(t, []string{jobID}, server.Technician.Sync(cursor).Pluck("tombstones", "id"))
}

func TestJobThatIsAssignedBackGetsNoTombstone(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records := server.CreateJobRecords(server.Technician)
	cursor := server.Technician.GetSyncCursor()

	reassign(server, records.JobID, server.Admin)
	reassign(server, records.JobID, server.Technician)

	page := server.Technician.Sync(cursor)
	require.Empty(t, page["tombstones"])
	require.Equal(t, []string{records.JobID}, page.Pluck("jobs", "id"))
}

func TestDeletionsReachTheMembersWhoCouldSeeTheRecord(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	clientID, itemID := server.Organisation.CreateClient().String(), uuid.NewString()
	server.Owner.ExpectApplied(server.BuildInsert("price_book_items", object{"id": itemID, "description": "Filter", "unitPriceCents": 1250}))
	adminCursor, technicianCursor := server.Admin.GetSyncCursor(), server.Technician.GetSyncCursor()

	server.Owner.SendChanges(server.BuildDelete("clients", clientID), server.BuildDelete("price_book_items", itemID))

	require.ElementsMatch(t, []string{clientID, itemID}, server.Admin.Sync(adminCursor).Pluck("tombstones", "id"))
	require.Equal(t, []string{itemID}, server.Technician.Sync(technicianCursor).Pluck("tombstones", "id"))
}

func TestUnappliedPaymentReachesManagersOnly(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	payment := object{"id": uuid.NewString(), "invoiceId": uuid.New(), "amountCents": 5000, "method": "cash"}

	server.Technician.ExpectApplied(server.BuildInsert("payments", payment))

	require.Equal(t, []string{payment.GetID()}, server.Owner.Sync("").Pluck("unappliedPayments", "id"))
	require.Empty(t, server.Technician.Sync("")["unappliedPayments"])
}
