package assistant_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tallyvan/internal/apitest"
	"tallyvan/internal/dbtest"
	"tallyvan/internal/llm"
)

func TestMain(m *testing.M) { dbtest.Main(m) }

// fixture is a server whose model records each conversation, with one job of the technician's. Its clock stands at 9 March 2027.
type fixture struct {
	*apitest.Server
	environment map[string]string
	clientID    uuid.UUID
	jobID       uuid.UUID

	mutex         sync.Mutex
	conversations [][]llm.Message
}

func startFixture(t *testing.T) *fixture {
	return startFixtureWithModel(t, func(w http.ResponseWriter, _ *http.Request) { writeReply(w, "Hi Dana") })
}

func startFixtureWithModel(t *testing.T, respond http.HandlerFunc) *fixture {
	t.Helper()
	f := &fixture{}
	model := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		var body struct{ Messages []llm.Message }
		assert.NoError(t, json.NewDecoder(r.Body).Decode(&body))
		f.mutex.Lock()
		f.conversations = append(f.conversations, body.Messages)
		f.mutex.Unlock()
		respond(w, r)
	}))
	t.Cleanup(model.Close)

	f.environment = map[string]string{"ASSISTANT_BASE_URL": model.URL, "ASSISTANT_MODEL": "test"}
	f.Server = apitest.Start(t, apitest.Options{Environment: f.environment})
	f.Clock.Set(time.Date(2027, time.March, 9, 16, 0, 0, 0, time.UTC))
	f.clientID = f.Organisation.CreateClient()
	f.jobID = f.createJob(f.Organisation.Technician, "Furnace repair")
	return f
}

func writeReply(w http.ResponseWriter, content string) {
	_ = json.NewEncoder(w).Encode(apitest.Object{"choices": []any{apitest.Object{"message": llm.Message{Content: content}}}})
}

func (f *fixture) createJob(assignee dbtest.Member, title string) uuid.UUID {
	jobID := f.Organisation.CreateJob(f.clientID, assignee)
	f.Organisation.Exec("UPDATE jobs SET title = $2, start_at = $3, end_at = $4 WHERE id = $1",
		jobID, title, f.Clock.Now(), f.Clock.Now().Add(time.Hour))
	return jobID
}

func (f *fixture) createNote(body string, createdAt time.Time) {
	f.Organisation.Exec("INSERT INTO job_notes (id, job_id, author_id, body, created_at) VALUES ($1, $2, $3, $4, $5)",
		uuid.New(), f.jobID, f.Technician.MemberID, body, createdAt)
}

// createInvoice inserts a sent invoice of 110.00 that was due on 1 March, with one line. jobID may be nil.
func (f *fixture) createInvoice(jobID *uuid.UUID, number int, lineDescription string) uuid.UUID {
	invoiceID := uuid.New()
	f.Organisation.Exec(`INSERT INTO invoices (id, number, client_id, job_id, status, issue_date, due_date, total_cents)
		VALUES ($1, $2, $3, $4, 'sent', '2027-02-15', '2027-03-01', 11000)`, invoiceID, number, f.clientID, jobID)
	f.Organisation.Exec("INSERT INTO line_items (id, invoice_id, description, quantity, unit_price_cents) VALUES ($1, $2, $3, 1, 11000)",
		uuid.New(), invoiceID, lineDescription)
	return invoiceID
}

func (f *fixture) listConversations() [][]llm.Message {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return f.conversations
}

func (f *fixture) getLastConversation() []llm.Message {
	conversations := f.listConversations()
	return conversations[len(conversations)-1]
}

func askAbout(client *apitest.Client, contextType string, contextID uuid.UUID) *apitest.Response {
	return client.Post("/assistant", apitest.Object{"message": "Draft a follow-up message", "contextType": contextType, "contextId": contextID})
}

func askQuestion(client *apitest.Client, message string) *apitest.Response {
	return client.Post("/assistant", apitest.Object{"message": message})
}
