package changes_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
)

func TestEachJobUpdateOfABatchSeesTheEarlierOnes(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	jobID, otherJobID := server.CreateJobRecords(server.Technician).JobID, server.CreateJobRecords(server.Technician).JobID

	results := server.Owner.SendChanges(
		server.BuildUpdate("jobs", jobID, object{"description": "First"}, object{"description": ""}),
		server.BuildUpdate("jobs", otherJobID, object{"description": "Other"}, object{"description": ""}),
		server.BuildUpdate("jobs", jobID, object{"accessNotes": "Side gate"}, object{"accessNotes": ""}),
		server.BuildUpdate("jobs", jobID, object{"description": "Second"}, object{"description": "First"}),
	)

	for _, result := range results {
		require.Subset(t, result, object{"status": "applied", "conflict": false})
	}
	require.Subset(t, server.Owner.Get("/jobs/"+jobID).Expect(http.StatusOK), object{"description": "Second", "accessNotes": "Side gate"})
}

func TestUpdateOfAMissingJobIsRejectedAloneInItsBatch(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	jobID, hiddenJobID := server.CreateJobRecords(server.Technician).JobID, server.CreateJobRecords(server.Admin).JobID
	var changes []object
	for _, id := range []any{uuid.New(), hiddenJobID, "not an id", jobID} {
		changes = append(changes, server.BuildUpdate("jobs", id, object{"description": "Done"}, object{}))
	}

	results := server.Technician.SendChanges(changes...)

	for index, expectedStatus := range []string{"rejected", "rejected", "rejected", "applied"} {
		require.Equal(t, expectedStatus, results[index]["status"], "change %d", index)
	}
}
