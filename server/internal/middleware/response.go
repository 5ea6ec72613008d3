package middleware

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"tallyvan/internal/apperror"
)

// WriteError sends appError as the JSON response.
func WriteError(w http.ResponseWriter, appError *apperror.Error) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(appError.HTTPStatus())
	_ = json.NewEncoder(w).Encode(appError) // A write fails only when the caller has gone.
}

// Compress applies gzip to JSON and HTML. Responses that carry tokens are left alone, because the compressed size
// of a response that also echoes input reveals its secrets.
func Compress(next http.Handler) (http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"application/json", "text/html"}),
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false),
	)
	if err != nil {
		return nil, fmt.Errorf("configure gzip: %w", err)
	}
	compressed := wrap(next)
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if strings.HasPrefix(r.URL.Path, "/auth/") || strings.HasPrefix(r.URL.Path, "/app/") {
			next.ServeHTTP(w, r)
			return
		}
		compressed.ServeHTTP(w, r)
	}), nil
}
