package changes_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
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

func TestDatabaseFailureOfAJobUpdateRejectsItAlone(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{DB: dbtest.CreateIsolatedDB(t)})
	_, err := server.DB.Pool().Exec(t.Context(), "ALTER TABLE jobs ADD CHECK (description <> 'Failing')")
	require.NoError(t, err)
	var changes []object
	for _, description := range []string{"First", "Failing", "Third"} {
		jobID := server.CreateJobRecords(server.Technician).JobID
		changes = append(changes, server.BuildUpdate("jobs", jobID, object{"description": description}, object{}))
	}

	results := server.Technician.SendChanges(changes...)

	for index, expectedStatus := range []string{"applied", "rejected", "applied"} {
		require.Equal(t, expectedStatus, results[index]["status"], "change %d", index)
	}
	require.ElementsMatch(t, []string{"First", "", "Third"}, server.Owner.Get("/jobs").Expect(http.StatusOK).Pluck("items", "description"))
}

func TestEachJobUpdateOfABatchKeepsItsOwnEditTime(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	editTimesByJobID := map[uuid.UUID]time.Time{}
	var changes []object
	for _, age := range []time.Duration{time.Hour, time.Minute} {
		jobID := server.Organisation.CreateJob(server.Organisation.CreateClient(), server.Organisation.Technician)
		editTimesByJobID[jobID] = server.DB.Now().Add(-age)
		change := server.BuildUpdate("jobs", jobID, object{"description": "Done"}, object{"description": ""})
		change.GetObject("payload")["updatedAt"] = editTimesByJobID[jobID]
		changes = append(changes, change)
	}

	server.Technician.SendChanges(changes...)

	for jobID, expectedTime := range editTimesByJobID {
		require.Equal(t, expectedTime, dbtest.QueryValue[time.Time](server.Organisation,
			"SELECT (field_edited_at ->> 'description')::timestamptz FROM jobs WHERE id = $1", jobID))
	}
}
