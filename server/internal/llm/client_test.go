package llm_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallyvan/internal/config"
	"tallyvan/internal/llm"
)

var conversation = []llm.Message{{Role: llm.RoleSystem, Content: "Be brief."}, {Role: llm.RoleUser, Content: "Hello"}}

func startModel(t *testing.T, timeout time.Duration, handler http.HandlerFunc) *llm.Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return llm.NewClient(config.Assistant{BaseURL: server.URL + "/v1/", Model: "small", APIKey: "test-key"}, timeout)
}

func respondWithBody(status int, body string) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(status)
		_, _ = io.WriteString(w, body)
	}
}

func respondWithContent(content any) http.HandlerFunc {
	encoded, _ := json.Marshal(content)
	return respondWithBody(http.StatusOK, `{"choices":[{"message":{"role":"assistant","content":`+string(encoded)+`}}]}`)
}

func TestRequestFollowsTheChatCompletionsProtocol(t *testing.T) {
	t.Parallel()
	client := startModel(t, llm.DefaultTimeout, func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		assert.Equal(t, "POST /v1/chat/completions", r.Method+" "+r.URL.Path)
		assert.Equal(t, "Bearer test-key", r.Header.Get("Authorization"))
		assert.JSONEq(t, `{"model":"small","stream":false,"max_tokens":1024,
			"messages":[{"role":"system","content":"Be brief."},{"role":"user","content":"Hello"}]}`, string(body))
		respondWithContent("Hi")(w, r)
	})

	reply, err := client.GenerateReply(t.Context(), conversation)

	require.NoError(t, err)
	assert.Equal(t, "Hi", reply)
}

func TestReplyIsCleaned(t *testing.T) {
	t.Parallel()
	for content, expected := range map[string]string{
		"\n<think>Plan it.</think>\n\nHi Dana": "Hi Dana",
		"Use <think> tags":                     "Use <think> tags",
		"Hi\x00 Dana\n":                        "Hi Dana",
	} {
		reply, err := startModel(t, llm.DefaultTimeout, respondWithContent(content)).GenerateReply(t.Context(), conversation)

		require.NoError(t, err)
		assert.Equal(t, expected, reply)
	}
}

func TestUnusableResponseIsAnError(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		handler       http.HandlerFunc
		expectedError string
	}{
		"server error":       {respondWithBody(http.StatusInternalServerError, `{"error":"out of memory"}`), "status 500"},
		"malformed JSON":     {respondWithBody(http.StatusOK, "<html>"), "decode completion"},
		"no choices":         {respondWithBody(http.StatusOK, `{"choices":[]}`), "no choices"},
		"null content":       {respondWithContent(nil), "empty"},
		"blank content":      {respondWithContent(" \n"), "empty"},
		"unclosed reasoning": {respondWithContent("<think>First I will"), "empty"},
		"oversized content":  {respondWithContent(strings.Repeat("é", 10_001)), "10001 characters"},
		"oversized body":     {respondWithContent(strings.Repeat("a", 300_000)), "exceeds"},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, err := startModel(t, llm.DefaultTimeout, testCase.handler).GenerateReply(t.Context(), conversation)

			assert.ErrorContains(t, err, testCase.expectedError)
		})
	}
}

func TestHangingModelTimesOut(t *testing.T) {
	t.Parallel()
	for name, sendsHeaders := range map[string]bool{"before the headers": false, "in the body": true} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			client := startModel(t, 50*time.Millisecond, func(w http.ResponseWriter, r *http.Request) {
				_, _ = io.Copy(io.Discard, r.Body)
				if sendsHeaders {
					_ = http.NewResponseController(w).Flush()
				}
				<-r.Context().Done()
			})

			_, err := client.GenerateReply(t.Context(), conversation)

			assert.ErrorContains(t, err, "Client.Timeout")
		})
	}
}

func TestRedirectIsNotFollowed(t *testing.T) {
	t.Parallel()
	var requestCount atomic.Int32
	client := startModel(t, llm.DefaultTimeout, func(w http.ResponseWriter, r *http.Request) {
		requestCount.Add(1)
		http.Redirect(w, r, "/elsewhere", http.StatusTemporaryRedirect)
	})

	_, err := client.GenerateReply(t.Context(), conversation)

	require.ErrorContains(t, err, "status 307")
	assert.EqualValues(t, 1, requestCount.Load())
}
