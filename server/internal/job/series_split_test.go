package job_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
)

func postRecurrence(member *apitest.Client, job object, recurrence any) *apitest.Response {
	return member.Post("/jobs/"+job.GetID()+"/recurrence", object{"recurrence": recurrence})
}

// listScheduledDates returns the month and day of each scheduled job.
func listScheduledDates(server *apitest.Server) []string {
	var dates []string
	for _, visit := range listVisits(server) {
		if visit["status"] == "scheduled" {
			dates = append(dates, visit.GetString("startAt")[5:10])
		}
	}
	return dates
}

func TestChangedRecurrenceSetsTheLaterDates(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		recurrence       any
		expectedDates    []string
		expectedJobCount int
	}{
		"less often":      {object{"frequency": "weekly", "interval": 2, "count": 3}, []string{"03-02", "03-09", "03-23", "04-06"}, 6},
		"another weekday": {object{"frequency": "weekly", "weekdays": []int{2, 4}, "until": "2027-03-17"}, []string{"03-02", "03-09", "03-11", "03-16"}, 6},
		"monthly":         {object{"frequency": "monthly", "count": 2}, []string{"03-02", "03-09", "04-09"}, 6},
		"no repeat":       {nil, []string{"03-02", "03-09"}, 5},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startInMarch(t)
			visits := createWeeklyVisits(server, 5)

			postRecurrence(server.Owner, visits[1], testCase.recurrence).Expect(http.StatusOK)

			require.Equal(t, testCase.expectedDates, listScheduledDates(server))
			require.Len(t, listVisits(server), testCase.expectedJobCount)
		})
	}
}

func TestChangedRecurrenceKeepsCancelledAndMovedVisits(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	visits := createWeeklyVisits(server, 7)
	server.Owner.Patch("/jobs/"+visits[1].GetID(), object{"startAt": "2027-03-10T15:00:00Z", "endAt": "2027-03-10T16:00:00Z"}).Expect(http.StatusOK)
	server.Owner.Patch("/jobs/"+visits[2].GetID(), object{"status": "cancelled"}).Expect(http.StatusOK)
	server.Owner.Patch("/jobs/"+visits[4].GetID(), object{"startAt": "2027-03-31T15:00:00Z", "endAt": "2027-03-31T16:00:00Z"}).Expect(http.StatusOK)

	postRecurrence(server.Owner, visits[0], object{"frequency": "weekly", "interval": 2, "count": 4}).Expect(http.StatusOK)

	require.Equal(t, []string{"03-02", "03-10", "03-31", "04-13"}, listScheduledDates(server))
}

func TestRecurrenceThatIsChangedBackRestoresItsDates(t *testing.T) {
	t.Parallel()
	for name, firstRecurrence := range map[string]any{"less often": object{"frequency": "weekly", "interval": 2, "count": 2}, "no repeat": nil} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startInMarch(t)
			visits := createWeeklyVisits(server, 3)
			postRecurrence(server.Owner, visits[0], firstRecurrence).Expect(http.StatusOK)

			postRecurrence(server.Owner, visits[0], object{"frequency": "weekly", "count": 3}).Expect(http.StatusOK)

			require.Equal(t, []string{"03-02", "03-09", "03-16"}, listScheduledDates(server))
		})
	}
}

func TestCancelledSeriesCanBeResumedFromAnEarlierVisit(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	visits := createWeeklyVisits(server, 3)
	server.Owner.ExpectApplied(buildSeriesUpdate(server, visits[1], object{"status": "cancelled"}))

	postRecurrence(server.Owner, visits[0], object{"frequency": "weekly", "count": 3}).Expect(http.StatusOK)

	require.Equal(t, []string{"03-02", "03-09", "03-16"}, listScheduledDates(server))
}

func TestRecurrenceChangedAgainFromAnEarlierVisitBooksNoDateTwice(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	visits := createWeeklyVisits(server, 5)
	postRecurrence(server.Owner, visits[2], object{"frequency": "weekly", "interval": 2, "count": 2}).Expect(http.StatusOK)

	postRecurrence(server.Owner, visits[0], object{"frequency": "weekly", "interval": 2, "count": 3}).Expect(http.StatusOK)

	require.Equal(t, []string{"03-02", "03-16", "03-30"}, listScheduledDates(server))
}

func TestCancellationFromAnEarlierVisitReachesTheChangedRecurrence(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	visits := createWeeklyVisits(server, 4)
	postRecurrence(server.Owner, visits[2], object{"frequency": "monthly", "count": 2}).Expect(http.StatusOK)

	server.Owner.ExpectApplied(buildSeriesUpdate(server, listVisits(server)[1], object{"status": "cancelled"}))

	require.Equal(t, []string{"03-02"}, listScheduledDates(server))
}

func TestRepeatedRecurrenceRequestAddsNoVisit(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	visits := createWeeklyVisits(server, 2)
	recurrence := object{"frequency": "weekly", "count": 4}
	postRecurrence(server.Owner, visits[0], recurrence).Expect(http.StatusOK)

	postRecurrence(server.Owner, visits[0], recurrence).Expect(http.StatusOK)

	require.Equal(t, []string{"scheduled", "scheduled", "scheduled", "scheduled"}, listVisitValues(server, "status"))
}

func TestChangedRecurrenceEndsTheOldSeries(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	first := createJob(server, object{"recurrence": object{"frequency": "monthly"}})
	postRecurrence(server.Owner, first, nil).Expect(http.StatusOK)

	server.Clock.Set(server.Clock.Now().AddDate(0, 3, 0))
	extendSeries(t, server, first.GetString("seriesId"))

	server.Clock.Set(server.Clock.Now().AddDate(0, -3, 0))
	require.Equal(t, []string{"03-09"}, listScheduledDates(server))
}

func TestSingleJobBecomesASeriesWithItsLines(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	first := createJob(server, object{"lineItems": []object{{"description": "Filter", "quantity": 1, "unitPriceCents": 2400}}})

	postRecurrence(server.Owner, first, object{"frequency": "weekly", "count": 2}).Expect(http.StatusOK)

	require.Equal(t, []string{"Filter"}, listVisits(server)[1].Pluck("lineItems", "description"))
}

func TestOnlyAManagerChangesTheRecurrence(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	job := createJob(server, object{"assigneeId": server.Technician.MemberID})

	postRecurrence(server.Technician, job, object{"frequency": "weekly"}).ExpectError(http.StatusForbidden, "forbidden")
}

func TestRecurrenceOfAStartedJobCannotChange(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	visits := createWeeklyVisits(server, 2)
	server.Owner.Patch("/jobs/"+visits[0].GetID(), object{"status": "in_progress"}).Expect(http.StatusOK)

	postRecurrence(server.Owner, visits[0], nil).ExpectError(http.StatusConflict, "conflict")
}
