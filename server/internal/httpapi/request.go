package httpapi

import (
	"bytes"
	"context"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"tallyvan/internal/apperror"
	"tallyvan/internal/contract"
	"tallyvan/internal/database"
)

const (
	maxJSONBodyBytes = 2 << 20
	// A multipart handler applies the limit of its file; this one also covers the other parts.
	maxMultipartBodyBytes = 16 << 20
	// The assistant's upstream deadline is 60 seconds.
	jsonRequestTimeout = 90 * time.Second
)

type principalKey struct{}

// getPrincipal returns the authenticated member. Only an operation with `security: []` has none.
func getPrincipal(ctx context.Context) database.Principal {
	principal, _ := ctx.Value(principalKey{}).(database.Principal)
	return principal
}

// guardRequest authenticates the caller before it reads the body, then validates the request against the contract.
func (s *Server) guardRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		route := s.routes[r.Pattern]
		principal, err := s.authenticate(r, route)
		if err == nil {
			err = validateRequest(w, r, route)
		}
		if err != nil {
			s.writeError(w, r, err)
			return
		}
		ctx := context.WithValue(r.Context(), principalKey{}, principal)
		if !isMultipart(route) { // An upload over a weak signal is bounded by the server's ReadTimeout.
			var cancel context.CancelFunc
			ctx, cancel = context.WithTimeout(ctx, jsonRequestTimeout)
			defer cancel()
		}
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func (s *Server) authenticate(r *http.Request, route *routers.Route) (database.Principal, error) {
	if security := route.Operation.Security; security != nil && len(*security) == 0 {
		return database.Principal{}, nil
	}
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return database.Principal{}, apperror.ErrUnauthorized
	}
	accessToken, err := s.Auth.VerifyAccessToken(token)
	return accessToken.Principal, err
}

func validateRequest(w http.ResponseWriter, r *http.Request, route *routers.Route) error {
	if err := validateParameters(r, route); err != nil {
		return err
	}
	if route.Operation.RequestBody == nil {
		return nil
	}
	if isMultipart(route) {
		r.Body = http.MaxBytesReader(w, r.Body, maxMultipartBodyBytes)
		return nil
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxJSONBodyBytes))
	if err != nil {
		return describeReadError(err, "The request is larger than 2 MB.")
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	return contract.ValidateJSON(route.Operation.RequestBody.Value.Content.Get("application/json").Schema.Value, body)
}

// validateParameters applies the query parameters' limits. The generated router has parsed the path parameters.
func validateParameters(r *http.Request, route *routers.Route) error {
	input := &openapi3filter.RequestValidationInput{Request: r, Route: route, Options: &openapi3filter.Options{SkipSettingDefaults: true}}
	for _, parameter := range route.Operation.Parameters {
		if parameter.Value.In == "path" {
			continue
		}
		if err := openapi3filter.ValidateParameter(r.Context(), input, parameter.Value); err != nil {
			return contract.DescribeParameterError(err)
		}
	}
	return nil
}

func isMultipart(route *routers.Route) bool {
	body := route.Operation.RequestBody
	return body != nil && body.Value.Content["multipart/form-data"] != nil
}
