package middleware

import (
	"cmp"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"tallyvan/internal/apperror"
)

// Observe logs and measures each request and turns a panic into a 500. It records the route pattern and not the URL,
// which can hold a token, so no handler between it and the http.ServeMux may replace the request.
func Observe(logger *slog.Logger, registerer prometheus.Registerer, next http.Handler) http.Handler {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "tallyvan_http_request_duration_seconds",
		Help:    "Duration of HTTP requests by route pattern and status.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2.5, 11),
	}, []string{"route", "status"})

	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		recorder := &statusRecorder{ResponseWriter: w}
		defer func() {
			duration, status := time.Since(startedAt), cmp.Or(recorder.status, http.StatusOK)
			durations.WithLabelValues(r.Pattern, strconv.Itoa(status)).Observe(duration.Seconds())
			logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
				slog.String("route", r.Pattern), slog.Int("status", status),
				slog.Float64("duration_ms", float64(duration.Microseconds())/1000),
				slog.String("client_address", GetClientAddress(r.Context())))
		}()
		defer recoverPanic(logger, recorder, r)
		next.ServeHTTP(recorder, r)
	})
}

func recoverPanic(logger *slog.Logger, recorder *statusRecorder, r *http.Request) {
	recovered := recover()
	if recovered == nil {
		return
	}
	if recovered != http.ErrAbortHandler { //nolint:errorlint // net/http compares this panic value by identity.
		logger.ErrorContext(r.Context(), "handler panicked", "route", r.Pattern, "panic", recovered, "stack", string(debug.Stack()))
		if recorder.status == 0 {
			WriteError(recorder, apperror.ErrInternal)
			return
		}
	}
	panic(http.ErrAbortHandler) // A response that has started must not look complete.
}

type statusRecorder struct {
	http.ResponseWriter
	status int
}

func (r *statusRecorder) WriteHeader(status int) {
	r.status = status
	r.ResponseWriter.WriteHeader(status)
}

func (r *statusRecorder) Write(data []byte) (int, error) {
	r.status = cmp.Or(r.status, http.StatusOK)
	return r.ResponseWriter.Write(data)
}

// Unwrap lets http.ResponseController reach the underlying writer.
func (r *statusRecorder) Unwrap() http.ResponseWriter { return r.ResponseWriter }
