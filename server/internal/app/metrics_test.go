package app_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

func TestMetricsCountSocketsAndRequestsByRoutePattern(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	server.Owner.ConnectSocket()
	server.Owner.Get("/clients/" + server.Organisation.CreateClient().String()).Expect(http.StatusOK)
	recorder := httptest.NewRecorder()

	promhttp.HandlerFor(server.App.Metrics, promhttp.HandlerOpts{}).
		ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/metrics", nil))

	require.Contains(t, recorder.Body.String(), "tallyvan_sockets 1\n")
	require.Contains(t, recorder.Body.String(), `tallyvan_http_request_duration_seconds_count{route="GET /clients/{id}",status="200"} 1`)
}

func TestMetricsAreNotServedOnThePublicAddress(t *testing.T) {
	t.Parallel()
	apitest.Start(t).Anonymous.Get("/metrics").Expect(http.StatusNotFound)
}
