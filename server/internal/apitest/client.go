package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/contract"
	"tallyvan/internal/dbtest"
)

// Client calls the server as one member.
type Client struct {
	dbtest.Member
	server   *Server
	getToken func() string
}

// Response is a response that satisfies the contract.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	server *Server
}

// Get sends a GET request. path may have a query.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil, nil) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil, nil) }

// Post sends body as JSON.
func (c *Client) Post(path string, body any) *Response {
	return c.sendJSON(http.MethodPost, path, body)
}

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response {
	return c.sendJSON(http.MethodPatch, path, body)
}

func (c *Client) sendJSON(method, path string, body any) *Response {
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.Send(method, path, http.Header{"Content-Type": {"application/json"}}, encoded)
}

// Send sends body as it is, and fails the test when the response violates the contract.
func (c *Client) Send(method, path string, header http.Header, body []byte) *Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(body))
	require.NoError(t, err)
	maps.Copy(request.Header, header)
	if token := c.getToken(); token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, server: c.server}
	response.Body, err = io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, validateResponse(request, response), "%s %s returned %d %.2000s", method, path, response.Status, response.Body)
	return response
}

// httptest.Server.Close closes the idle connections of http.DefaultTransport, which would break parallel tests.
var httpClient = &http.Client{Transport: &http.Transport{}}

var getRoutes = sync.OnceValue(contract.ListRoutes)

var getRouteMatcher = sync.OnceValue(func() *http.ServeMux {
	mux := http.NewServeMux()
	for pattern := range getRoutes() {
		mux.Handle(pattern, http.NotFoundHandler())
	}
	return mux
})

// validateResponse accepts any response of a route that the contract does not list.
func validateResponse(request *http.Request, response *Response) error {
	_, pattern := getRouteMatcher().Handler(request)
	route, isListed := getRoutes()[pattern]
	if !isListed {
		return nil
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   response.Status < http.StatusBadRequest && response.Header.Get("Content-Type") != "application/json",
		},
	})
}

// Expect requires the status and returns the JSON body, or nil for a response that is not JSON.
func (r *Response) Expect(status int) Object {
	t := r.server.t
	t.Helper()
	require.Equal(t, status, r.Status, "body: %.2000s", r.Body)
	var body Object
	if r.Header.Get("Content-Type") == "application/json" {
		require.NoError(t, json.Unmarshal(r.Body, &body))
	}
	return body
}

// ExpectError requires the status and the error code, and returns the error body.
func (r *Response) ExpectError(status int, code string) Object {
	r.server.t.Helper()
	body := r.Expect(status)
	require.Equal(r.server.t, code, body["code"], "body: %s", r.Body)
	return body
}

// ExpectInvalid requires a validation error for field, and returns its message.
func (r *Response) ExpectInvalid(field string) string {
	r.server.t.Helper()
	body := r.ExpectError(http.StatusUnprocessableEntity, "validation")
	require.Equal(r.server.t, field, body.GetString("field"), "body: %s", r.Body)
	return body.GetString("message")
}
