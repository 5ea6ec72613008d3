package job_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/database"
	"tallyvan/internal/job"
)

// startInMarch returns a server whose clock shows 1 March 2027.
func startInMarch(t *testing.T) *apitest.Server {
	server := apitest.Start(t)
	server.Clock.Set(time.Date(2027, 3, 1, 18, 0, 0, 0, time.UTC))
	return server
}

// listVisits returns every job in start order.
func listVisits(server *apitest.Server) []object {
	visits := server.Owner.Get("/jobs?limit=200").Expect(http.StatusOK).GetList("items")
	slices.Reverse(visits)
	return visits
}

func listVisitValues(server *apitest.Server, field string) []string {
	var values []string
	for _, visit := range listVisits(server) {
		values = append(values, visit.GetString(field))
	}
	return values
}

func extendSeries(t *testing.T, server *apitest.Server, seriesID string) {
	require.NoError(t, server.DB.WriteAsSystem(t.Context(), server.Organisation.ID, func(tx *database.Tx) error {
		return job.ExtendSeries(t.Context(), tx, uuid.MustParse(seriesID))
	}))
}

func TestWeeklyVisitsKeepTheirLocalTimeAcrossAClockChange(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)

	createJob(server, object{"recurrence": object{"frequency": "weekly", "interval": 1, "count": 2}})

	require.Equal(t, []string{"2027-03-09T15:00:00.000Z", "2027-03-16T14:00:00.000Z"}, listVisitValues(server, "startAt"))
}

func TestVisitAtASkippedLocalTimeMovesForward(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)

	createJob(server, object{
		"startAt": "2027-03-07T02:30:00-06:00", "endAt": "2027-03-07T04:00:00-06:00", "recurrence": object{"frequency": "weekly", "count": 3},
	})

	expected := []string{"2027-03-07T08:30:00.000Z", "2027-03-14T08:30:00.000Z", "2027-03-21T07:30:00.000Z"}
	require.Equal(t, expected, listVisitValues(server, "startAt"))
}

func TestRecurrenceDates(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		recurrence    object
		expectedDates []string
	}{
		"every second week on two days": {
			object{"frequency": "weekly", "interval": 2, "weekdays": []int{2, 4}, "count": 4},
			[]string{"2027-03-09", "2027-03-11", "2027-03-23", "2027-03-25"},
		},
		"first visit on another weekday": {
			object{"frequency": "weekly", "weekdays": []int{5}, "count": 3}, []string{"2027-03-09", "2027-03-12", "2027-03-19"},
		},
		"until is inclusive": {object{"frequency": "weekly", "until": "2027-03-23"}, []string{"2027-03-09", "2027-03-16", "2027-03-23"}},
		"one visit":          {object{"frequency": "weekly", "count": 1}, []string{"2027-03-09"}},
		"the 31st":           {object{"frequency": "monthly", "count": 4}, []string{"2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"}},
		"second Tuesday": {
			object{"frequency": "monthly", "monthlyMode": "weekday", "count": 3}, []string{"2027-03-09", "2027-04-13", "2027-05-11"},
		},
		"a fifth weekday repeats as the last": {
			object{"frequency": "monthly", "monthlyMode": "weekday", "count": 3}, []string{"2027-03-30", "2027-04-27", "2027-05-25"},
		},
		"quarterly for twelve months": {
			object{"frequency": "monthly", "interval": 3}, []string{"2027-03-09", "2027-06-09", "2027-09-09", "2027-12-09", "2028-03-09"},
		},
		"yearly from a leap day": {object{"frequency": "yearly"}, []string{"2028-02-29", "2029-02-28"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startInMarch(t)
			firstDate := testCase.expectedDates[0]

			createJob(server, object{"startAt": firstDate + "T15:00:00Z", "endAt": firstDate + "T16:00:00Z", "recurrence": testCase.recurrence})

			var actualDates []string
			for _, startAt := range listVisitValues(server, "startAt") {
				actualDates = append(actualDates, startAt[:len(time.DateOnly)])
			}
			require.Equal(t, testCase.expectedDates, actualDates)
		})
	}
}

func TestEveningSeriesRepeatsOnItsLocalWeekday(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)

	createJob(server, object{
		"startAt": "2027-04-06T20:00:00-05:00", "endAt": "2027-04-06T21:00:00-05:00",
		"recurrence": object{"frequency": "weekly", "weekdays": []int{2}, "count": 2},
	})

	require.Equal(t, "2027-04-14T01:00:00.000Z", listVisitValues(server, "startAt")[1])
}

func TestVisitsCopyTheFirstJobsFieldsAndLines(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)

	first := createJob(server, object{
		"recurrence": object{"frequency": "weekly", "count": 2}, "description": "Bring a ladder", "address": "1 Oak Road", "lat": 41.5, "lng": -87.25,
		"lineItems": []object{{"id": uuid.New(), "description": "Clean", "quantity": 1.5, "unitPriceCents": 4000}},
	})

	second := listVisits(server)[1]
	require.Subset(t, second, object{
		"seriesId": first.GetID(), "recurrence": first["recurrence"], "assigneeId": first["assigneeId"],
		"description": "Bring a ladder", "address": "1 Oak Road", "lat": 41.5,
	})
	require.Subset(t, second.GetList("lineItems")[0], object{"description": "Clean", "quantity": 1.5, "unitPriceCents": 4000.0})
}

func TestInvalidRecurrenceIsRefused(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	for field, overrides := range map[string]object{
		"recurrence.until":      {"recurrence": object{"frequency": "weekly", "until": "2027-03-08"}},
		"recurrence.interval":   {"recurrence": object{"frequency": "weekly", "interval": 0}},
		"recurrence.weekdays.0": {"recurrence": object{"frequency": "weekly", "weekdays": []int{7}}},
		"recurrence.frequency":  {"recurrence": object{"frequency": "daily"}},
		"startAt":               {"recurrence": object{"frequency": "weekly"}, "startAt": "2020-01-01T09:00:00Z", "endAt": "2020-01-01T10:00:00Z"},
	} {
		server.Owner.Post("/jobs", buildJob(server, overrides)).ExpectInvalid(field)
	}
}

func TestExtensionLeavesVisitsOfAnInactiveMemberUnassigned(t *testing.T) {
	t.Parallel()
	server := startInMarch(t)
	seriesID := createJob(server, object{"recurrence": object{"frequency": "yearly"}}).GetID()
	server.Owner.Patch("/members/"+server.Technician.MemberID.String(), object{"active": false}).Expect(http.StatusOK)
	server.Clock.Advance(400 * 24 * time.Hour)

	extendSeries(t, server, seriesID)

	technicianID := server.Technician.MemberID.String()
	require.Equal(t, []string{technicianID, technicianID, ""}, listVisitValues(server, "assigneeId"))
}
