package changes_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// buildStatusEdit returns the change that the app sends for a tap at tappedAt.
func (f jobFixture) buildStatusEdit(tappedAt time.Time, from, to string) object {
	changedFields := object{"status": to, "startedAt": tappedAt, "completedAt": nil}
	if to == "completed" {
		changedFields["completedAt"] = tappedAt
	}
	return f.buildEdit(tappedAt, changedFields, object{"status": from, "startedAt": nil, "completedAt": nil})
}

func (f jobFixture) buildNote(body string) object {
	return f.BuildInsert("notes", object{"id": uuid.New(), "jobId": f.id, "body": body})
}

func TestLaterStatusChangeWinsFromTheStatusThatTheDeviceSaw(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.editOnline(getTime(10, 0), object{"status": "cancelled"})

	results := f.Technician.SendChanges(
		f.buildStatusEdit(getTime(9, 0), "scheduled", "in_progress"),
		f.buildEdit(getTime(11, 0),
			object{"status": "completed", "startedAt": getTime(9, 0), "completedAt": getTime(11, 0)},
			object{"status": "in_progress", "startedAt": getTime(9, 0), "completedAt": nil}),
	)

	require.Equal(t, []string{"server"}, results[0].Pluck("conflicts", "winner"))
	require.Equal(t, []string{"device"}, results[1].Pluck("conflicts", "winner"))
	require.Subset(t, f.getJob(), object{"status": "completed", "startedAt": "2027-03-09T09:00:00.000Z", "completedAt": "2027-03-09T11:00:00.000Z"})
}

func TestInvalidTransitionIsRejectedEvenWhenItWouldLose(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.editOnline(getTime(10, 0), object{"status": "in_progress"})

	f.Technician.ExpectRejected(f.buildStatusEdit(getTime(9, 0), "scheduled", "completed"), "conflict")
}

func TestTechnicianCannotReopenThroughChanges(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.Organisation.Exec("UPDATE jobs SET status = 'completed'")

	f.Technician.ExpectRejected(f.buildStatusEdit(getTime(8, 0), "completed", "in_progress"), "forbidden")
}

func TestRepeatedTransitionIsANoOp(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.editOnline(getTime(10, 0), object{"status": "in_progress"})
	before := f.getJob()

	result := f.Technician.ExpectApplied(f.buildStatusEdit(getTime(11, 0), "scheduled", "in_progress"))

	require.Equal(t, false, result["conflict"])
	require.Equal(t, before, f.getJob())
}

func TestClockSkewKeepsTheTitleAndTheCompletion(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.editOnline(getTime(8, 30), object{"status": "in_progress"})
	f.editOnline(getTime(10, 0), object{"title": "Online"})
	f.Clock.Set(getTime(10, 5))

	results := f.Technician.SendChangesAt(getTime(9, 5), f.buildStatusEdit(getTime(9, 5), "in_progress", "completed"))

	require.Equal(t, false, results[0]["conflict"])
	require.Subset(t, f.getJob(), object{
		"title": "Online", "status": "completed", "startedAt": "2027-03-09T08:30:00.000Z", "completedAt": "2027-03-09T10:05:00.000Z",
	})
}

func TestNoteIsAcceptedOnACancelledJobAndDatedByItsTap(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	note := f.buildNote("Nobody home")
	f.editOnline(getTime(10, 0), object{"status": "cancelled"})

	f.Technician.ExpectApplied(note)

	require.Equal(t, []string{"2027-03-09T08:00:00.000Z"}, f.getJob().Pluck("notes", "createdAt"))
}

func TestNoteOfAPreviousAssigneeReachesTheNewOne(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	colleague := f.AddMember("technician")
	f.editOnline(getTime(10, 0), object{"assigneeId": colleague.MemberID})
	cursor := colleague.GetSyncCursor()

	f.Technician.ExpectApplied(f.buildNote("Valve is seized"))

	require.Equal(t, []string{"Valve is seized"}, colleague.Sync(cursor).GetList("jobs")[0].Pluck("notes", "body"))
}

func TestOtherChangesOfAPreviousAssigneeAreRejected(t *testing.T) {
	t.Parallel()
	f := newJobFixture(t)
	f.editOnline(getTime(10, 0), object{"assigneeId": nil})

	// The note switches to the system role, which must not carry over to the next change.
	results := f.Technician.SendChanges(f.buildNote("Valve is seized"), f.buildStatusEdit(getTime(11, 0), "scheduled", "in_progress"))

	require.Equal(t, "not_found", results[1].GetObject("error")["code"])
	f.Technician.Get("/jobs/"+f.id).ExpectError(http.StatusNotFound, "not_found")
}
