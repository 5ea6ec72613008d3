package gateway_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/gateway"
)

var paymentID = uuid.MustParse("7f0c1a52-3a5e-4c0e-9d57-0b6f4f1f2a10")

type recordedRequest struct {
	route, authorization, idempotencyKey, body string
}

func startGateway(t *testing.T, statusCode int, responseBody string) (*gateway.Client, <-chan recordedRequest) {
	t.Helper()
	requests := make(chan recordedRequest, 16)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		requests <- recordedRequest{
			route:          request.Method + " " + request.URL.Path,
			authorization:  request.Header.Get("Authorization"),
			idempotencyKey: request.Header.Get("Idempotency-Key"),
			body:           string(body),
		}
		writer.Header().Set("Location", "/redirected")
		writer.WriteHeader(statusCode)
		_, _ = io.WriteString(writer, responseBody)
	}))
	t.Cleanup(server.Close)
	return gateway.NewClient(server.URL+"/v1/", "secret"), requests
}

func TestPrepareSendsThePaymentWithAnIdempotencyKey(t *testing.T) {
	t.Parallel()
	client, requests := startGateway(t, http.StatusOK, `{"readerData":"token"}`)

	readerData, err := client.Prepare(t.Context(), paymentID, gateway.Payment{
		AccountID: "account", AmountCents: 8800, Currency: "JPY", ReaderType: "proximity_reader",
	})

	require.NoError(t, err)
	require.Equal(t, "token", readerData)
	require.Equal(t, recordedRequest{
		route:          "POST /v1/payments/" + paymentID.String() + "/prepare",
		authorization:  "Bearer secret",
		idempotencyKey: paymentID.String() + ":prepare",
		body:           `{"accountId":"account","amountCents":8800,"currency":"JPY","readerType":"proximity_reader"}`,
	}, <-requests)
}

func TestPrepareFailsWithoutReaderData(t *testing.T) {
	t.Parallel()
	client, _ := startGateway(t, http.StatusOK, `{}`)

	_, err := client.Prepare(t.Context(), paymentID, gateway.Payment{})

	require.ErrorContains(t, err, "readerData is empty")
}

func TestGetStatusReturnsTheProcessorReference(t *testing.T) {
	t.Parallel()
	client, _ := startGateway(t, http.StatusOK, `{"status":"approved","processorRef":"ref-1"}`)

	result, err := client.GetStatus(t.Context(), paymentID)

	require.NoError(t, err)
	require.Equal(t, gateway.Result{Status: gateway.StatusApproved, ProcessorRef: new("ref-1")}, result)
}

func TestReverseFailsUntilTheGatewayConfirms(t *testing.T) {
	t.Parallel()
	client, _ := startGateway(t, http.StatusOK, `{"status":"pending"}`)

	require.ErrorContains(t, client.Reverse(t.Context(), paymentID), `expected "reversed"`)
}

func TestStatus422IsARefusal(t *testing.T) {
	t.Parallel()
	client, _ := startGateway(t, http.StatusUnprocessableEntity, `{}`)

	require.ErrorIs(t, client.Refund(t.Context(), paymentID), gateway.ErrRefused)
}

func TestServerErrorIsNotARefusalAndOmitsTheResponseBody(t *testing.T) {
	t.Parallel()
	client, _ := startGateway(t, http.StatusBadGateway, `{"echo":"encrypted-card"}`)

	_, err := client.Authorise(t.Context(), paymentID, gateway.CardRead{PaymentCardData: "encrypted-card"})

	require.EqualError(t, err, "authorise payment "+paymentID.String()+": gateway returned HTTP status 502")
}

func TestAuthoriseFollowsNoRedirect(t *testing.T) {
	t.Parallel()
	client, requests := startGateway(t, http.StatusTemporaryRedirect, "")

	_, err := client.Authorise(t.Context(), paymentID, gateway.CardRead{PaymentCardData: "encrypted-card"})

	require.ErrorContains(t, err, "status 307")
	require.Len(t, requests, 1)
}
