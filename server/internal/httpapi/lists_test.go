package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
)

// listEveryID follows the cursors of a list, one record a page.
func listEveryID(member *apitest.Client, path string) []string {
	var ids []string
	for query := "?limit=1"; ; {
		page := member.Get(path + query).Expect(http.StatusOK)
		ids = append(ids, page.Pluck("items", "id")...)
		if page["nextCursor"] == nil {
			return ids
		}
		query = "?limit=1&cursor=" + page.GetString("nextCursor")
	}
}

func getIDsByListPath(records apitest.JobRecords) map[string]string {
	return map[string]string{
		"/clients": records.ClientID, "/jobs": records.JobID, "/invoices": records.InvoiceID, "/estimates": records.EstimateID,
	}
}

func TestTechnicianListsTheirRecordsInTheOwnersOrder(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	hiddenIDs := getIDsByListPath(server.CreateJobRecords(server.Admin))
	for range 3 {
		server.CreateJobRecords(server.Technician)
	}

	for path, hiddenID := range hiddenIDs {
		ownerIDs := listEveryID(server.Owner, path)

		require.Equal(t, ownerIDs, append(listEveryID(server.Technician, path), hiddenID), path)
	}
}

func TestListsFollowAReassignedJob(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records, nextAssignee := server.CreateJobRecords(server.Technician), server.AddMember("technician")

	server.Owner.Patch("/jobs/"+records.JobID, object{"assigneeId": nextAssignee.MemberID}).Expect(http.StatusOK)

	for path, id := range getIDsByListPath(records) {
		require.Empty(t, listEveryID(server.Technician, path), path)
		require.Equal(t, []string{id}, listEveryID(nextAssignee, path), path)
	}
}

func TestUnassignedJobsRecordsAreHiddenFromItsLastAssignee(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	records := server.CreateJobRecords(server.Technician)

	server.Owner.Patch("/jobs/"+records.JobID, object{"assigneeId": nil}).Expect(http.StatusOK)

	for path, id := range getIDsByListPath(records) {
		require.Empty(t, listEveryID(server.Technician, path), path)
		server.Technician.Get(path+"/"+id).ExpectError(http.StatusNotFound, "not_found")
	}
}
