package job_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
)

func TestStatusTableForEachRole(t *testing.T) {
	t.Parallel()
	const allowed, refused, forbidden = http.StatusOK, http.StatusConflict, http.StatusForbidden
	statuses := []string{"scheduled", "in_progress", "completed", "cancelled"}
	// Rows are the stored status and columns the requested one, in the order of statuses.
	managerTable := [][]int{
		{allowed, allowed, refused, allowed},
		{refused, allowed, allowed, allowed},
		{refused, allowed, allowed, refused},
		{refused, refused, refused, allowed},
	}
	technicianTable := [][]int{
		{allowed, allowed, refused, allowed},
		{refused, allowed, allowed, allowed},
		{refused, forbidden, allowed, refused},
		{refused, refused, refused, allowed},
	}
	for role, table := range map[string][][]int{"owner": managerTable, "admin": managerTable, "technician": technicianTable} {
		t.Run(role, func(t *testing.T) {
			t.Parallel()
			server := apitest.Start(t)
			member := server.AddMember(role)
			path := "/jobs/" + createJob(server, object{"assigneeId": member.MemberID}).GetID()
			for fromIndex, from := range statuses {
				for toIndex, to := range statuses {
					server.Organisation.Exec("UPDATE jobs SET status = $1", from)

					response := member.Patch(path, object{"status": to})

					expectedStatus := map[bool]string{true: to, false: from}[response.Status == allowed]
					require.Equal(t, table[fromIndex][toIndex], response.Status, "%s to %s", from, to)
					require.Equal(t, expectedStatus, member.Get(path).Expect(http.StatusOK)["status"], "%s to %s", from, to)
				}
			}
		})
	}
}

// startJobAtNine returns the path of a job that the technician started at 09:00 UTC, with the clock at 12:00.
func startJobAtNine(server *apitest.Server) string {
	server.Clock.Set(time.Date(2027, 3, 9, 12, 0, 0, 0, time.UTC))
	path := "/jobs/" + createJob(server, nil).GetID()
	server.Technician.Patch(path, object{"status": "in_progress", "startedAt": "2027-03-09T09:00:00Z"}).Expect(http.StatusOK)
	return path
}

func TestCompleteRecordsWhoAndWhen(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	job := server.Technician.Patch(startJobAtNine(server), object{"status": "completed"}).Expect(http.StatusOK)

	require.Subset(t, job, object{
		"startedAt": "2027-03-09T09:00:00.000Z", "completedAt": "2027-03-09T12:00:00.000Z",
		"statusChangedAt": "2027-03-09T12:00:00.000Z", "statusChangedBy": server.Technician.MemberID.String(),
	})
}

func TestCompletionTimeStaysBetweenTheStartAndNow(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	for sent, expected := range map[string]string{
		"2027-03-09T08:00:00Z": "2027-03-09T09:00:00.000Z",
		"2027-03-09T10:30:00Z": "2027-03-09T10:30:00.000Z",
		"2027-03-09T13:00:00Z": "2027-03-09T12:00:00.000Z",
	} {
		job := server.Technician.Patch(startJobAtNine(server), object{"status": "completed", "completedAt": sent}).Expect(http.StatusOK)

		require.Equal(t, expected, job["completedAt"])
	}
}

func TestReopenClearsCompletedAtAndKeepsStartedAt(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	path := startJobAtNine(server)
	server.Technician.Patch(path, object{"status": "completed"}).Expect(http.StatusOK)

	job := server.Owner.Patch(path, object{"status": "in_progress"}).Expect(http.StatusOK)

	require.Subset(t, job, object{"startedAt": "2027-03-09T09:00:00.000Z", "completedAt": nil})
}
