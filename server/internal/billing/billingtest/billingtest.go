// Package billingtest builds invoices, payments and estimates for tests, through the real API.
package billingtest

import (
	"encoding/json"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/database"
)

// Object is a JSON object.
type Object = apitest.Object

// Fixture is a server with one client, Dana Reyes, whose one job is assigned to the technician.
// Its clock stands at 10:00 on 1 June 2027 in Chicago.
type Fixture struct {
	*apitest.Server
	ClientID uuid.UUID
	JobID    uuid.UUID
	t        *testing.T
}

// Start marks the test as parallel and starts its Fixture.
func Start(t *testing.T, options ...apitest.Options) *Fixture {
	t.Helper()
	t.Parallel()
	f := &Fixture{Server: apitest.Start(t, options...), t: t}
	f.SetLocalTime("2027-06-01 10:00")
	f.ClientID = f.Organisation.CreateClient()
	f.JobID = f.Organisation.CreateJob(f.ClientID, f.Technician.Member)
	return f
}

// ParseLocalTime reads "2006-01-02 15:04" in Chicago.
func (f *Fixture) ParseLocalTime(text string) time.Time {
	location, err := time.LoadLocation("America/Chicago")
	require.NoError(f.t, err)
	parsed, err := time.ParseInLocation("2006-01-02 15:04", text, location)
	require.NoError(f.t, err)
	return parsed
}

// SetLocalTime stops the server's clock at a time in Chicago.
func (f *Fixture) SetLocalTime(text string) { f.Clock.Set(f.ParseLocalTime(text)) }

// BuildLine returns a taxable line with a new id.
func BuildLine(quantity any, unitPriceCents int64) Object {
	return Object{"id": uuid.NewString(), "description": "Labor", "quantity": quantity, "unitPriceCents": unitPriceCents}
}

// BuildDocument returns the input of an invoice or estimate for the job: 2 × 45.00 and 1 × 10.00 at 10%, so 110.00.
func (f *Fixture) BuildDocument(overrides ...Object) Object {
	input := Object{
		"id": uuid.NewString(), "clientId": f.ClientID, "jobId": f.JobID, "taxRate": 10,
		"lineItems": []Object{BuildLine(2, 4500), BuildLine(1, 1000)},
	}
	for _, override := range overrides {
		maps.Copy(input, override)
	}
	return input
}

// CreateDraft creates the invoice of BuildDocument and returns its id.
func (f *Fixture) CreateDraft(overrides ...Object) string {
	f.t.Helper()
	return f.Owner.Post("/invoices", f.BuildDocument(overrides...)).Expect(http.StatusCreated).GetID()
}

// CreateSentInvoice is CreateDraft followed by Send.
func (f *Fixture) CreateSentInvoice(overrides ...Object) string {
	f.t.Helper()
	id := f.CreateDraft(overrides...)
	f.SetStatus(id, "sent").Expect(http.StatusOK)
	return id
}

// BuildDeposit returns the overrides that make an invoice a deposit.
func BuildDeposit(amountCents int64) Object {
	return Object{"invoiceType": "deposit", "lineItems": []Object{BuildLine(1, amountCents)}}
}

// SetStatus sends or voids an invoice as the owner.
func (f *Fixture) SetStatus(invoiceID, status string) *apitest.Response {
	return f.Owner.Patch("/invoices/"+invoiceID, Object{"status": status})
}

// GetInvoice reads an invoice as the owner.
func (f *Fixture) GetInvoice(id string) Object {
	f.t.Helper()
	return f.Owner.Get("/invoices/" + id).Expect(http.StatusOK)
}

// PostCash asks to record a cash payment as member.
func PostCash(member *apitest.Client, invoiceID string, amountCents int64) *apitest.Response {
	return member.Post("/invoices/"+invoiceID+"/payments", Object{"amountCents": amountCents, "method": "cash"})
}

// PayCash records a payment as the owner and returns its id.
func (f *Fixture) PayCash(invoiceID string, amountCents int64) string {
	f.t.Helper()
	return PostCash(f.Owner, invoiceID, amountCents).Expect(http.StatusCreated).GetID()
}

// Reverse asks to reverse a payment as member.
func Reverse(member *apitest.Client, paymentID string) *apitest.Response {
	return member.Patch("/payments/"+paymentID, Object{"status": "refunded", "reversalReason": "Check bounced"})
}

// CreateEstimate creates the estimate of BuildDocument and returns its id.
func (f *Fixture) CreateEstimate(overrides ...Object) string {
	f.t.Helper()
	return f.Owner.Post("/estimates", f.BuildDocument(overrides...)).Expect(http.StatusCreated).GetID()
}

// GetEstimate reads an estimate as the owner.
func (f *Fixture) GetEstimate(id string) Object {
	f.t.Helper()
	return f.Owner.Get("/estimates/" + id).Expect(http.StatusOK)
}

// ReassignJob takes the job from the technician.
func (f *Fixture) ReassignJob() {
	f.t.Helper()
	f.Organisation.Exec("UPDATE jobs SET assignee_id = $1 WHERE id = $2", f.Admin.MemberID, f.JobID)
}

// WriteAsOwner runs action in the owner's transaction.
func (f *Fixture) WriteAsOwner(action func(*database.Tx) error) error {
	return f.DB.Write(f.t.Context(), f.Owner.Principal, action)
}

// AssertFields compares the fields of expected with those of actual, as JSON.
func AssertFields(t testing.TB, expected, actual Object) {
	t.Helper()
	picked := Object{}
	for field := range expected {
		picked[field] = actual[field]
	}
	expectedJSON, err := json.Marshal(expected)
	require.NoError(t, err)
	actualJSON, err := json.Marshal(picked)
	require.NoError(t, err)
	assert.Equal(t, string(expectedJSON), string(actualJSON))
}
