package httpapi_test

import (
	"encoding/base64"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tallyvan/internal/apitest"
	"tallyvan/internal/billing/billingtest"
	"tallyvan/internal/contract"
)

var badParameterValues = []string{
	"a\x00b", "a\xffb", "-1", "0", "9223372036854775807", "99999999999999999999", "1e9", strings.Repeat("9", 10000),
	"0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z", uuid.Nil.String(), base64.RawURLEncoding.EncodeToString([]byte("{}")),
}

func TestBadPathOrQueryParameterNeverFails(t *testing.T) {
	f := billingtest.Start(t)

	for _, route := range contract.ListRoutes() {
		for _, parameter := range route.Operation.Parameters {
			for _, value := range badParameterValues {
				path := strings.Replace(route.Path, "{id}", url.PathEscape(value), 1)
				if parameter.Value.In == "query" {
					path = strings.Replace(route.Path, "{id}", uuid.NewString(), 1) + "?" + parameter.Value.Name + "=" + url.QueryEscape(value)
				}

				response := f.Owner.Send(route.Method, path, nil, nil)

				assert.NotEqual(t, http.StatusInternalServerError, response.Status, "%s %.100s", route.Method, path)
			}
		}
	}
}

func TestBadPhotoPartNeverFails(t *testing.T) {
	f := billingtest.Start(t)

	for _, part := range []string{"id", "createdAt", "file", "unknown"} {
		for _, value := range badParameterValues {
			response := f.Owner.UploadPhoto(f.JobID.String(), apitest.EncodePNG(t, 1, 1), map[string]string{part: value})

			assert.Less(t, response.Status, http.StatusInternalServerError, "%s = %.40q", part, value)
		}
	}
}

func TestPaymentThatNamesAnotherInvoiceIsRefused(t *testing.T) {
	f := billingtest.Start(t)
	payment := apitest.Object{"invoiceId": uuid.New(), "amountCents": 100, "method": "cash"}

	f.Owner.Post("/invoices/"+f.CreateSentInvoice()+"/payments", payment).ExpectInvalid("invoiceId")
}
