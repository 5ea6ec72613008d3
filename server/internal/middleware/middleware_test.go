package middleware_test

import (
	"bytes"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"testing"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/middleware"
)

func TestClientAddress(t *testing.T) {
	t.Parallel()
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	handler := middleware.ResolveClientAddress(trustedProxies, http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		_, _ = io.WriteString(w, middleware.GetClientAddress(r.Context()))
	}))
	for name, testCase := range map[string]struct{ peer, forwardedFor, expected string }{
		"header of an untrusted peer":    {"198.51.100.1:4000", "203.0.113.7", "198.51.100.1"},
		"header of a trusted proxy":      {"10.0.0.1:4000", "203.0.113.7", "203.0.113.7"},
		"entry that the client supplied": {"10.0.0.1:4000", "192.0.2.9, 203.0.113.7, 10.0.0.2", "203.0.113.7"},
		"malformed entry":                {"10.0.0.1:4000", "203.0.113.7, unknown", "10.0.0.1"},
		"IPv6 network":                   {"[2001:db8:1:2:3:4:5:6]:4000", "", "2001:db8:1:2::/64"},
	} {
		request, recorder := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil), httptest.NewRecorder()
		request.RemoteAddr = testCase.peer
		request.Header.Set("X-Forwarded-For", testCase.forwardedFor)

		handler.ServeHTTP(recorder, request)

		require.Equal(t, testCase.expected, recorder.Body.String(), name)
	}
}

// observe serves one request for /documents/secret-token, and returns the response and the log.
func observe(t *testing.T, handle http.HandlerFunc) (*httptest.ResponseRecorder, string) {
	var log bytes.Buffer
	mux, recorder := http.NewServeMux(), httptest.NewRecorder()
	mux.Handle("GET /documents/{token}", handle)
	handler := middleware.Observe(slog.New(slog.NewJSONHandler(&log, nil)), prometheus.NewRegistry(), mux)
	handler.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/documents/secret-token", nil))
	return recorder, log.String()
}

func TestLogHoldsTheRoutePatternAndNotTheURL(t *testing.T) {
	t.Parallel()

	_, log := observe(t, http.NotFound)

	require.Contains(t, log, `"route":"GET /documents/{token}","status":404`)
	require.NotContains(t, log, "secret-token")
}

func TestPanicIsLoggedAndAnsweredWithoutItsValue(t *testing.T) {
	t.Parallel()

	response, log := observe(t, func(http.ResponseWriter, *http.Request) { panic("internal detail") })

	require.Equal(t, http.StatusInternalServerError, response.Code)
	require.NotContains(t, response.Body.String(), "internal detail")
	require.Contains(t, log, "internal detail")
}

func TestPanicAfterTheFirstByteAbortsTheResponse(t *testing.T) {
	t.Parallel()
	require.PanicsWithValue(t, http.ErrAbortHandler, func() {
		observe(t, func(w http.ResponseWriter, _ *http.Request) {
			_, _ = io.WriteString(w, "partial")
			panic("internal detail")
		})
	})
}

func TestOnlyTextWithoutTokensIsCompressed(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ path, contentType, expectedEncoding string }{
		{"/sync", "application/json", "gzip"},
		{"/team", "text/html; charset=utf-8", "gzip"},
		{"/auth/login", "application/json", ""},
		{"/app/sign-in", "text/html; charset=utf-8", ""},
		{"/photos/1", "image/png", ""},
	} {
		handler, err := middleware.Compress(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
			w.Header().Set("Content-Type", testCase.contentType)
			_, _ = io.WriteString(w, strings.Repeat("text ", 1000))
		}))
		require.NoError(t, err)
		request, recorder := httptest.NewRequestWithContext(t.Context(), http.MethodGet, testCase.path, nil), httptest.NewRecorder()
		request.Header.Set("Accept-Encoding", "gzip")

		handler.ServeHTTP(recorder, request)

		require.Equal(t, testCase.expectedEncoding, recorder.Header().Get("Content-Encoding"), testCase.path)
	}
}
