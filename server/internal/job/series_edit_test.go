package job_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
)

// createWeeklyVisits returns the visits of a series on Tuesdays at 09:00 from 2 March 2027.
func createWeeklyVisits(server *apitest.Server, visitCount int) []object {
	createJob(server, object{
		"title": "Old", "startAt": "2027-03-02T15:00:00Z", "endAt": "2027-03-02T16:00:00Z",
		"recurrence": object{"frequency": "weekly", "weekdays": []int{2}, "count": visitCount},
	})
	return listVisits(server)
}

func buildSeriesUpdate(server *apitest.Server, from, changedFields object) object {
	previousValues := object{}
	for field := range changedFields {
		previousValues[field] = from[field]
	}
	change := server.BuildUpdate("job_series", from["seriesId"], changedFields, previousValues)
	change.GetObject("payload")["fromJobId"] = from.GetID()
	return change
}

func TestSeriesEditChangesThisAndLaterVisits(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	visits := createWeeklyVisits(server, 3)

	server.Owner.ExpectApplied(buildSeriesUpdate(server, visits[1], object{"title": "New"}))

	require.Equal(t, []string{"Old", "New", "New"}, listVisitValues(server, "title"))
}

func TestSeriesEditKeepsStartedCancelledAndMovedVisits(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	visits := createWeeklyVisits(server, 6)
	for index, update := range []object{
		{"status": "in_progress"}, {"status": "cancelled"}, {"endAt": "2027-03-23T17:00:00Z"}, {"description": "Edited, not moved"},
	} {
		server.Owner.Patch("/jobs/"+visits[index+1].GetID(), update).Expect(http.StatusOK)
	}

	server.Owner.ExpectApplied(buildSeriesUpdate(server, visits[0], object{"title": "New"}))

	require.Equal(t, []string{"New", "Old", "Old", "Old", "New", "New"}, listVisitValues(server, "title"))
}

func TestSeriesRescheduleMovesLaterVisitsToTheSameLocalTime(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	visits := createWeeklyVisits(server, 3)
	wednesdayAtTwo := object{"startAt": "2027-03-10T14:00:00-06:00", "endAt": "2027-03-10T16:00:00-06:00"}

	server.Owner.ExpectApplied(buildSeriesUpdate(server, visits[1], wednesdayAtTwo))

	require.Equal(t, []string{"2027-03-02T15:00:00.000Z", "2027-03-10T20:00:00.000Z", "2027-03-17T19:00:00.000Z"}, listVisitValues(server, "startAt"))
	last := listVisits(server)[2]
	require.Equal(t, "2027-03-17T21:00:00.000Z", last["endAt"])
	require.Equal(t, []any{3.0}, last.GetObject("recurrence")["weekdays"])
}

func TestMonthlyRescheduleGivesLaterAndNewVisitsTheSamePositionInTheirMonth(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		monthlyMode, movedDate string
		// The visits of May 2027, June 2027 and April 2028.
		expectedDates []string
	}{
		"second Tuesday to third Thursday":            {"weekday", "2027-04-15", []string{"2027-05-20", "2027-06-17", "2028-04-20"}},
		"second Tuesday to last Friday":               {"weekday", "2027-04-30", []string{"2027-05-28", "2027-06-25", "2028-04-28"}},
		"second Tuesday to next month's first Monday": {"weekday", "2027-05-03", []string{"2027-06-07", "2027-07-05", "2028-05-01"}},
		"the 9th to next month's 2nd":                 {"date", "2027-05-02", []string{"2027-06-02", "2027-07-02", "2028-05-02"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startInMarch(t)
			first := createJob(server, object{"recurrence": object{"frequency": "monthly", "monthlyMode": testCase.monthlyMode}})
			times := object{"startAt": testCase.movedDate + "T15:00:00Z", "endAt": testCase.movedDate + "T16:00:00Z"}

			server.Owner.ExpectApplied(buildSeriesUpdate(server, listVisits(server)[1], times))
			server.Clock.Advance(60 * 24 * time.Hour)
			extendSeries(t, server, first.GetID())

			starts := listVisitValues(server, "startAt")
			require.Equal(t, testCase.movedDate, starts[1][:10])
			require.Equal(t, testCase.expectedDates, []string{starts[2][:10], starts[3][:10], starts[13][:10]})
		})
	}
}

func TestSeriesWhoseClientWasDeletedFollowsItsLastVisit(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	first := createJob(server, object{"recurrence": object{"frequency": "yearly"}})
	move := object{"clientId": server.Organisation.CreateClient().String(), "address": "2 Pine Road"}
	for _, visit := range listVisits(server) {
		server.Owner.Patch("/jobs/"+visit.GetID(), move).Expect(http.StatusOK)
	}
	server.Owner.Delete("/clients/" + first.GetString("clientId")).Expect(http.StatusNoContent)
	server.Clock.Advance(400 * 24 * time.Hour)

	extendSeries(t, server, first.GetID())

	require.Subset(t, listVisits(server)[2], move)
}

func TestSeriesEditReplacesTheLinesOfLaterVisits(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	visits := createWeeklyVisits(server, 2)
	lines := []object{{"description": "Clean", "quantity": 1, "unitPriceCents": 4500}}

	server.Owner.ExpectApplied(buildSeriesUpdate(server, visits[0], object{"lineItems": lines}))

	visits = listVisits(server)
	require.Empty(t, visits[0]["lineItems"])
	require.Equal(t, []string{"Clean"}, visits[1].Pluck("lineItems", "description"))
}

func TestVisitsCreatedAfterASeriesEditFollowIt(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	first := createJob(server, object{"recurrence": object{"frequency": "yearly"}, "address": "1 Oak Road", "lat": 41.5, "lng": -87.25})
	server.Owner.ExpectApplied(buildSeriesUpdate(server, first, object{
		"title": "New", "address": "2 Pine Road", "assigneeId": nil, "startAt": "2027-03-10T17:00:00Z", "endAt": "2027-03-10T17:30:00Z",
	}))
	server.Clock.Advance(400 * 24 * time.Hour)

	extendSeries(t, server, first.GetID())

	require.Subset(t, listVisits(server)[2], object{
		"title": "New", "address": "2 Pine Road", "lat": nil, "assigneeId": nil,
		"startAt": "2029-03-10T17:00:00.000Z", "endAt": "2029-03-10T17:30:00.000Z",
	})
}

func TestSeriesCancellationSparesEarlierAndStartedVisits(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	visits := createWeeklyVisits(server, 4)
	server.Owner.Patch("/jobs/"+visits[2].GetID(), object{"status": "in_progress"}).Expect(http.StatusOK)
	server.Owner.Patch("/jobs/"+visits[3].GetID(), object{"endAt": "2027-03-23T17:00:00Z"}).Expect(http.StatusOK)

	server.Owner.ExpectApplied(buildSeriesUpdate(server, visits[1], object{"status": "cancelled"}))

	require.Equal(t, []string{"scheduled", "cancelled", "in_progress", "cancelled"}, listVisitValues(server, "status"))
}

func TestCancelledSeriesIsNotExtended(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	first := createJob(server, object{"recurrence": object{"frequency": "yearly"}})
	server.Owner.ExpectApplied(buildSeriesUpdate(server, first, object{"status": "cancelled"}))
	server.Clock.Advance(400 * 24 * time.Hour)

	extendSeries(t, server, first.GetID())

	require.Len(t, listVisits(server), 2)
}

func TestTechnicianCannotEditASeries(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	visits := createWeeklyVisits(server, 2)

	server.Technician.ExpectRejected(buildSeriesUpdate(server, visits[0], object{"description": "New"}), "forbidden")
	server.Technician.ExpectRejected(buildSeriesUpdate(server, visits[0], object{"status": "cancelled"}), "forbidden")
}

func TestSeriesEditFromAJobOutsideTheSeriesIsRejected(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	seriesID := createWeeklyVisits(server, 2)[0].GetID()
	outsider := createJob(server, nil)
	outsider["seriesId"] = seriesID

	server.Owner.ExpectRejected(buildSeriesUpdate(server, outsider, object{"title": "New"}), "validation")
}

func TestLineCopiedToALaterVisitHasADerivedID(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	visits := createWeeklyVisits(server, 2)
	line := object{"id": "11111111-1111-4111-8222-222222222222", "description": "Filter", "quantity": 1, "unitPriceCents": 2400}

	server.Owner.ExpectApplied(buildSeriesUpdate(server, visits[0], object{"lineItems": []object{line}}))

	require.Equal(t, []string{visits[1].GetID()[:19] + "8222-222222222222"}, listVisits(server)[1].Pluck("lineItems", "id"))
}
