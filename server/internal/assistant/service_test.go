package assistant_test

import (
	"context"
	"io"
	"log/slog"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/apitest"
	"tallyvan/internal/assistant"
	"tallyvan/internal/database"
	"tallyvan/internal/llm"
)

func listThread(client *apitest.Client, query string) apitest.Object {
	return client.Get("/assistant/messages" + query).Expect(http.StatusOK)
}

func TestReplyIsReturnedAndStoredWithItsQuestion(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	answer := askAbout(f.Technician, "job", f.jobID).Expect(http.StatusOK)

	assert.Equal(t, "Hi Dana", answer.GetString("reply"))
	assert.Equal(t, []string{"Hi Dana", "Draft a follow-up message"}, answer.Pluck("messages", "content"))
	assert.Equal(t, answer.GetList("messages"), listThread(f.Technician, "").GetList("items"))
}

func TestThreadIsListedInPagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	askQuestion(f.Owner, "First").Expect(http.StatusOK)
	askQuestion(f.Owner, "Second").Expect(http.StatusOK)

	firstPage := listThread(f.Owner, "?limit=2")
	lastPage := listThread(f.Owner, "?limit=2&cursor="+firstPage.GetString("nextCursor"))

	assert.Equal(t, []string{"Hi Dana", "Second"}, firstPage.Pluck("items", "content"))
	assert.Equal(t, []string{"Hi Dana", "First"}, lastPage.Pluck("items", "content"))
	assert.Nil(t, lastPage["nextCursor"])
}

func TestThreadIsHiddenEvenFromAnOwnersUnfilteredQuery(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	askQuestion(f.Technician, "Hello").Expect(http.StatusOK)

	var rowCount int
	require.NoError(t, f.DB.Read(t.Context(), f.Owner.Principal, func(tx *database.Tx) error {
		return tx.Conn().QueryRow(t.Context(), "SELECT count(*) FROM assistant_messages").Scan(&rowCount)
	}))

	assert.Zero(t, rowCount)
}

func TestRecentTurnsAboutTheSameAttachmentAreSent(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	askQuestion(f.Owner, "First").Expect(http.StatusOK)
	askAbout(f.Owner, "job", f.jobID).Expect(http.StatusOK)
	askQuestion(f.Owner, "Second").Expect(http.StatusOK)

	askQuestion(f.Owner, "Third").Expect(http.StatusOK)

	reply := llm.Message{Role: llm.RoleAssistant, Content: "Hi Dana"}
	assert.Equal(t, []llm.Message{
		{Role: llm.RoleUser, Content: "First"}, reply, {Role: llm.RoleUser, Content: "Second"}, reply, {Role: llm.RoleUser, Content: "Third"},
	}, f.getLastConversation()[1:])
}

func TestInvalidRequestNamesItsField(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	askQuestion(f.Owner, " \n").ExpectInvalid("message")
	askQuestion(f.Owner, strings.Repeat("a", 4001)).ExpectInvalid("message")
	askAbout(f.Owner, "estimate", f.jobID).ExpectInvalid("contextType")
	f.Owner.Post("/assistant", apitest.Object{"message": "Hello", "contextType": "job"}).ExpectInvalid("contextId")
	f.Owner.Post("/assistant", apitest.Object{"message": "Hello", "contextId": f.jobID}).ExpectInvalid("contextType")
	f.Owner.Get("/assistant/messages?cursor=last").ExpectInvalid("cursor")
}

func TestLimitHoldsForConcurrentRequestsOnTwoInstances(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	secondInstance := apitest.Start(t, apitest.Options{Environment: f.environment})
	secondInstance.Clock.Set(f.Clock.Now())
	clients := []*apitest.Client{f.Technician, secondInstance.NewClient(f.Technician.Member)}

	statuses := make([]int, assistant.MaxRequestsPerHour+10)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = askQuestion(clients[index%2], "Hello").Status })
	}
	requests.Wait()

	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	assert.Equal(t, map[int]int{http.StatusOK: assistant.MaxRequestsPerHour, http.StatusTooManyRequests: 10}, countsByStatus)
	assert.Len(t, f.listConversations(), assistant.MaxRequestsPerHour)
}

func startFixtureAtLimit(t *testing.T) *fixture {
	f := startFixture(t)
	f.Organisation.Exec("INSERT INTO assistant_requests (member_id, requested_at) SELECT $1, $2 FROM generate_series(1, $3::integer)",
		f.Technician.MemberID, f.Clock.Now().Add(-40*time.Minute), assistant.MaxRequestsPerHour)
	return f
}

func TestRefusalAtTheLimitSaysWhenItResets(t *testing.T) {
	t.Parallel()
	response := askQuestion(startFixtureAtLimit(t).Technician, "Hello")

	assert.Contains(t, response.ExpectError(http.StatusTooManyRequests, "rate_limited").GetString("message"), "in 20 minutes")
	assert.Equal(t, "1200", response.Header.Get("Retry-After"))
}

func TestLimitResetsAfterAnHour(t *testing.T) {
	t.Parallel()
	f := startFixtureAtLimit(t)
	f.Clock.Advance(20 * time.Minute)

	askQuestion(f.Technician, "Hello").Expect(http.StatusOK)
}

func TestLimitIsPerMember(t *testing.T) {
	t.Parallel()
	askQuestion(startFixtureAtLimit(t).Owner, "Hello").Expect(http.StatusOK)
}

func TestModelFailureIsUnavailableAndStoresNothing(t *testing.T) {
	t.Parallel()
	for name, respond := range map[string]http.HandlerFunc{
		"error":     func(w http.ResponseWriter, _ *http.Request) { http.Error(w, "out of memory", http.StatusBadGateway) },
		"empty":     func(w http.ResponseWriter, _ *http.Request) { writeReply(w, "") },
		"oversized": func(w http.ResponseWriter, _ *http.Request) { writeReply(w, strings.Repeat("a", 20_000)) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startFixtureWithModel(t, respond)

			body := askQuestion(f.Owner, "Hello").ExpectError(http.StatusServiceUnavailable, "unavailable")

			assert.Equal(t, "Assistant unavailable, try again.", body.GetString("message"))
			assert.Empty(t, listThread(f.Owner, "").GetList("items"))
		})
	}
}

func TestHangingModelDoesNotBlockWrites(t *testing.T) {
	t.Parallel()
	modelCalled := make(chan struct{})
	f := startFixtureWithModel(t, func(_ http.ResponseWriter, r *http.Request) {
		_, _ = io.Copy(io.Discard, r.Body)
		close(modelCalled)
		<-r.Context().Done()
	})
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error)
	go func() {
		service := assistant.NewService(f.DB, f.Config.Assistant, slog.New(slog.DiscardHandler))
		_, err := service.AnswerQuestion(ctx, f.Owner.Principal, assistant.Request{Message: "Hello"})
		result <- err
	}()
	<-modelCalled

	f.Owner.Post("/clients", apitest.Object{"name": "Priya Natarajan"}).Expect(http.StatusCreated)

	cancel()
	assert.EqualError(t, <-result, "Assistant unavailable, try again.")
}

func TestServerWithoutAModelSaysSo(t *testing.T) {
	t.Parallel()
	body := askQuestion(apitest.Start(t).Owner, "Hello").ExpectError(http.StatusServiceUnavailable, "unavailable")

	assert.Contains(t, body.GetString("message"), "isn't set up")
}
