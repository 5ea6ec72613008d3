// Package llm calls a chat completions server, as llama.cpp, Ollama and vLLM provide.
package llm

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"
	"unicode/utf8"

	"tallyvan/internal/config"
)

const (
	// DefaultTimeout bounds one completion, including the read of its body.
	DefaultTimeout = 60 * time.Second

	maxTokenCount    = 1024
	maxResponseBytes = 256 << 10
	// A longer reply could not be inserted into a note.
	maxReplyLength = 10_000
)

// Clients share their connections with each other, but not with the server's other HTTP calls.
var transport = http.DefaultTransport.(*http.Transport).Clone()

// The values of Message.Role.
const (
	RoleSystem    = "system"
	RoleUser      = "user"
	RoleAssistant = "assistant"
)

// Message is one turn of a conversation.
type Message struct {
	Role    string `json:"role"`
	Content string `json:"content"`
}

// Client is safe for concurrent use.
type Client struct {
	settings   config.Assistant
	httpClient *http.Client
}

type completionRequest struct {
	Model     string    `json:"model"`
	Messages  []Message `json:"messages"`
	Stream    bool      `json:"stream"`
	MaxTokens int       `json:"max_tokens"`
}

type completionResponse struct {
	Choices []struct {
		Message Message `json:"message"`
	} `json:"choices"`
}

// NewClient returns a Client that gives up on a completion after timeout.
func NewClient(settings config.Assistant, timeout time.Duration) *Client {
	return &Client{
		settings: settings,
		httpClient: &http.Client{
			Transport: transport,
			Timeout:   timeout,
			// A redirect would send business records to a host that the operator did not configure.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// GenerateReply returns the model's next turn, which is never empty.
func (c *Client) GenerateReply(ctx context.Context, messages []Message) (string, error) {
	body, err := c.postCompletion(ctx, completionRequest{Model: c.settings.Model, Messages: messages, MaxTokens: maxTokenCount})
	if err != nil {
		return "", err
	}
	var completion completionResponse
	if err := json.Unmarshal(body, &completion); err != nil {
		return "", fmt.Errorf("decode completion: %w", err)
	}
	if len(completion.Choices) == 0 {
		return "", errors.New("completion has no choices")
	}
	return extractReply(completion.Choices[0].Message.Content)
}

func (c *Client) postCompletion(ctx context.Context, payload completionRequest) ([]byte, error) {
	requestBody, err := json.Marshal(payload)
	if err != nil {
		return nil, fmt.Errorf("encode completion request: %w", err)
	}
	url := strings.TrimRight(c.settings.BaseURL, "/") + "/chat/completions"
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, url, bytes.NewReader(requestBody))
	if err != nil {
		return nil, fmt.Errorf("build completion request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	if c.settings.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+c.settings.APIKey)
	}

	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("request completion: %w", err)
	}
	defer response.Body.Close()
	// The error body is not reported, because it can repeat the prompt.
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("completion request returned status %d", response.StatusCode)
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes+1))
	if err != nil {
		return nil, fmt.Errorf("read completion: %w", err)
	}
	if len(body) > maxResponseBytes {
		return nil, fmt.Errorf("completion exceeds %d bytes", maxResponseBytes)
	}
	return body, nil
}

// extractReply removes a leading reasoning block. An unclosed one leaves no reply.
func extractReply(content string) (string, error) {
	// PostgreSQL cannot store NUL.
	reply := strings.TrimSpace(strings.ReplaceAll(content, "\x00", ""))
	if strings.HasPrefix(reply, "<think>") {
		_, reply, _ = strings.Cut(reply, "</think>")
		reply = strings.TrimSpace(reply)
	}
	if reply == "" {
		return "", errors.New("completion content is empty")
	}
	if length := utf8.RuneCountInString(reply); length > maxReplyLength {
		return "", fmt.Errorf("completion content has %d characters, the limit is %d", length, maxReplyLength)
	}
	return reply, nil
}
