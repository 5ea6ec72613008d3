package httpapi_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/contract"
	"tallyvan/internal/dbtest"
)

type object = apitest.Object

func TestMain(m *testing.M) { dbtest.Main(m) }

func TestEveryRouteButSignInAndHealthNeedsAToken(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	parameterPattern := regexp.MustCompile(`\{\w+\}`)
	var publicRoutes []string

	for pattern, route := range contract.ListRoutes() {
		response := server.Anonymous.Send(route.Method, parameterPattern.ReplaceAllString(route.Path, uuid.NewString()), nil, nil)
		if response.Status != http.StatusUnauthorized {
			publicRoutes = append(publicRoutes, pattern)
		}
	}

	require.ElementsMatch(t, []string{"GET /healthz", "POST /auth/login", "POST /auth/refresh", "POST /auth/logout"}, publicRoutes)
}

func TestBadBodyGetsAFieldAndAMessage(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	invoice := `{"clientId": "` + server.Organisation.CreateClient().String() + `", "lineItems": [{"description": "Labour", `

	for _, testCase := range []struct{ path, body, field, message string }{
		{"/clients", ``, "", "The request is not valid JSON."},
		{"/clients", `{"name": "A"} {}`, "", "The request is not valid JSON."},
		{"/clients", "{\"name\": \"\xff\"}", "", "The request is not valid JSON."},
		{"/clients", strings.Repeat("[", 100000), "", "The request is not valid JSON."},
		{"/clients", `null`, "", "The request is required."},
		{"/clients", `[]`, "", "The request isn't valid."},
		{"/clients", `{}`, "name", "Name is required."},
		{"/clients", `{"name": null}`, "name", "Name is required."},
		{"/clients", `{"name": 7}`, "name", "Name isn't valid."},
		{"/clients", `{"name": "A", "Name": "B"}`, "Name", `The server doesn't know the field "Name".`},
		{"/clients", `{"name": "A", "id": "7"}`, "id", "Id isn't valid."},
		{"/clients", `{"name": "A", "tags": ["a\u0000"]}`, "tags.0", "Tags contains a character that can't be saved."},
		{"/clients", `{"name": "A", "email": "a@example.com\r\nBcc: b@example.com"}`, "email", "Email must be a valid email address."},
		{"/clients", `{"name": "A", "lat": 91, "lng": 0}`, "lat", "Latitude must be at most 90."},
		{"/clients", `{"name": "A", "createdAt": "0000-01-01T00:00:00Z"}`, "createdAt", "Created at must be a valid date and time."},
		{"/clients", `{"name": "A", "notes": "` + strings.Repeat("x", 10001) + `"}`, "notes", "Notes can have at most 10,000 characters."},
		{"/jobs", `{}`, "clientId", "Client is required."},
		{"/invoices", invoice + `"quantity": 1, "unitPriceCents": -1}]}`, "lineItems.0.unitPriceCents", "Unit price can't be negative."},
		{"/invoices", invoice + `"quantity": 0, "unitPriceCents": 1}]}`, "lineItems.0.quantity", "Quantity must be at least 0.001."},
		{"/invoices", invoice + `"quantity": 1.2345, "unitPriceCents": 1}]}`, "lineItems.quantity", "Quantity can have at most 3 decimal places."},
		{"/invoices", invoice + `"quantity": 1, "unitPriceCents": 1e2}]}`, "lineItems.unitPriceCents", "Unit price isn't valid."},
	} {
		response := server.Owner.Send(http.MethodPost, testCase.path, http.Header{"Content-Type": {"application/json"}}, []byte(testCase.body))

		require.Equal(t, testCase.message, response.ExpectInvalid(testCase.field), "%.100s", testCase.body)
	}
}

func TestBadParameterGetsItsName(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	for path, field := range map[string]string{
		"/jobs/7": "id", "/jobs?clientId=7": "clientId", "/jobs?limit=0": "limit", "/jobs?limit=201": "limit", "/jobs?limit=many": "limit",
		"/jobs?cursor=7": "cursor", "/jobs?cursor=9223372036854775807_" + uuid.NewString(): "cursor", "/photos/" + uuid.NewString() + "?size=huge": "size",
	} {
		server.Owner.Get(path).ExpectInvalid(field)
	}
}

func TestBodyAboveTheLimitIsRefused(t *testing.T) {
	t.Parallel()

	response := apitest.Start(t).Owner.Post("/clients", object{"name": strings.Repeat("x", 2<<20)})

	require.Equal(t, "The request is larger than 2 MB.", response.ExpectError(http.StatusRequestEntityTooLarge, "too_large")["message"])
}

func TestHealthFollowsTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t, apitest.Options{DB: dbtest.CreateIsolatedDB(t)})
	server.Anonymous.Get("/healthz").Expect(http.StatusOK)

	server.DB.Close()

	server.Anonymous.Get("/healthz").ExpectError(http.StatusServiceUnavailable, "unavailable")
}
