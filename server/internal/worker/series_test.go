package worker_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/worker"
)

// startOutdatedSeries creates a monthly series on 9 March 2027, then sets the clock three months later.
func startOutdatedSeries(t *testing.T) *apitest.Server {
	server := apitest.Start(t, apitest.Options{DB: dbtest.CreateIsolatedDB(t)})
	startAt := time.Date(2027, 3, 9, 15, 0, 0, 0, time.UTC)
	server.Clock.Set(startAt)
	server.Owner.Post("/jobs", apitest.Object{
		"clientId": server.Organisation.CreateClient(), "title": "Clean", "startAt": startAt, "endAt": startAt.Add(time.Hour),
		"recurrence": apitest.Object{"frequency": "monthly"},
	}).Expect(http.StatusCreated)
	require.Equal(t, 13, countSeriesVisits(server))
	server.Clock.Set(startAt.AddDate(0, 3, 0))
	return server
}

func countSeriesVisits(server *apitest.Server) int {
	return dbtest.QueryValue[int](server.Organisation, "SELECT count(*) FROM jobs")
}

func TestWorkerExtendsSeriesAtStartUp(t *testing.T) {
	t.Parallel()
	server := startOutdatedSeries(t)

	server.StartWorker()

	require.Eventually(t, func() bool { return countSeriesVisits(server) == 16 }, time.Minute, 20*time.Millisecond)
}

func TestConcurrentAndRepeatedExtensionsCreateNoDuplicate(t *testing.T) {
	t.Parallel()
	server := startOutdatedSeries(t)
	server.Organisation.Exec("UPDATE job_series SET generated_through = first_date")

	var instances errgroup.Group
	for range 3 {
		instances.Go(func() error { return worker.ExtendDueSeries(t.Context(), server.DB) })
	}

	require.NoError(t, instances.Wait())
	require.Equal(t, 16, countSeriesVisits(server))
}
