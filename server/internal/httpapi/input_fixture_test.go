package httpapi_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/billing/billingtest"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/mail/mailtest"
)

var placeholderPattern = regexp.MustCompile(`\$[a-zA-Z]+`)

// inputFixture creates the record behind each placeholder of an input when it is first used.
type inputFixture struct {
	*billingtest.Fixture
	foreign *dbtest.Organisation
	ids     map[string]string
}

func startInputFixture(t *testing.T) *inputFixture {
	// The reply is the model's. No request reaches the gateway, because the worker is off.
	upstream := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		_, _ = w.Write([]byte(`{"choices":[{"message":{"content":"Hello"}}]}`))
	}))
	t.Cleanup(upstream.Close)
	environment := mailtest.NewServer(t).GetEnvironment()
	maps.Copy(environment, map[string]string{"CARD_GATEWAY_URL": upstream.URL, "ASSISTANT_BASE_URL": upstream.URL, "ASSISTANT_MODEL": "test"})
	f := billingtest.Start(t, apitest.Options{Environment: environment})
	f.Organisation.Exec("UPDATE organisations SET card_acceptance_enabled = true, payment_account_id = 'account'")
	f.Organisation.Exec("UPDATE members SET tap_to_pay_eligible = true")
	return &inputFixture{Fixture: f, foreign: dbtest.CreateOrganisation(t, f.DB), ids: map[string]string{}}
}

func (f *inputFixture) expand(text string) string {
	return placeholderPattern.ReplaceAllStringFunc(text, func(name string) string {
		if f.ids[name] == "" {
			f.ids[name] = f.createRecord(name)
		}
		return f.ids[name]
	})
}

func (f *inputFixture) insert(table, payload string) string {
	id := uuid.NewString()
	change := f.BuildInsert(table, nil)
	change["payload"] = json.RawMessage(f.expand(`{"id":"` + id + `",` + payload + `}`))
	f.Owner.ExpectApplied(change)
	return id
}

func (f *inputFixture) createRecord(placeholder string) string {
	if record, exists := fixtureRecords[placeholder]; exists {
		return f.insert(record.table, record.payload)
	}
	switch placeholder {
	case "$orgId":
		return f.Owner.OrgID.String()
	case "$memberId":
		return f.Technician.MemberID.String()
	case "$sentInvoiceId":
		jobID := f.insert("jobs", assignedJobFields)
		return f.CreateSentInvoice(apitest.Object{"clientId": f.expand("$clientId"), "jobId": jobID})
	case "$sessionId":
		return f.Owner.Post("/payments/card-sessions", json.RawMessage(f.expand(cardSessionInput))).Expect(http.StatusCreated).GetID()
	case "$foreignMemberId":
		return f.foreign.Owner.MemberID.String()
	case "$foreignClientId":
		return f.foreign.CreateClient().String()
	case "$foreignJobId":
		return f.foreign.CreateJob(f.foreign.CreateClient(), f.foreign.Owner).String()
	case "$foreignInvoiceId":
		return f.NewClient(f.foreign.Owner).Post("/invoices", apitest.Object{"clientId": f.foreign.CreateClient()}).Expect(http.StatusCreated).GetID()
	}
	return uuid.NewString()
}

// send returns the refusal, or nil when the input was accepted.
func (f *inputFixture) send(t *testing.T, member *apitest.Client, target, input string) apitest.Object {
	verb, resource, _ := strings.Cut(f.expand(target), " ")
	body := f.expand(input)
	isChange := !strings.HasPrefix(resource, "/")
	if isChange {
		body = fmt.Sprintf(`{"sentAt":%[1]q,"changes":[{"id":%q,"table":%q,"op":%q,"createdAt":%[1]q,"payload":%[5]s}]}`,
			"2027-06-01T15:00:00Z", uuid.New(), resource, verb, body)
		verb, resource = http.MethodPost, "/changes"
	}
	response := member.Send(verb, resource, http.Header{"Content-Type": {"application/json"}}, []byte(body))
	var result apitest.Object
	if len(bytes.TrimSpace(response.Body)) > 0 {
		require.NoError(t, json.Unmarshal(response.Body, &result))
	}
	switch {
	case response.Status >= http.StatusBadRequest:
		return result
	case isChange:
		return result.GetList("results")[0].GetObject("error")
	}
	return nil
}

// resetRecords makes the next input start from new records, since an accepted input may have changed them.
func (f *inputFixture) resetRecords() {
	maps.DeleteFunc(f.ids, func(name, _ string) bool {
		return !strings.HasPrefix(name, "$foreign") && !strings.HasPrefix(name, "$hidden")
	})
}

// assertNoFailure sends each mutation, then checks that whatever was accepted can still be read.
func (f *inputFixture) assertNoFailure(t *testing.T, member *apitest.Client, target string, mutations []mutation) {
	for _, mutation := range mutations {
		refusal := f.send(t, member, target, mutation.input)
		if refusal == nil {
			f.resetRecords()
		}
		assert.NotEqual(t, "internal", refusal.GetString("code"), "%s = %.40q", mutation.path, mutation.value)
	}
	for _, path := range []string{"/sync", "/dashboard?range=ytd"} {
		f.Owner.Get(path).Expect(http.StatusOK)
	}
}
