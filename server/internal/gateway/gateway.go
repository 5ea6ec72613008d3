// Package gateway is the HTTP client of the operator's card gateway. docs/card-payments.md holds the contract.
package gateway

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

	"github.com/google/uuid"
)

const (
	requestTimeout   = 10 * time.Second
	maxResponseBytes = 64 << 10
)

// ErrRefused means that the gateway answered 422: it did not perform the operation, and a retry will not help.
// Any other error leaves the outcome unknown.
var ErrRefused = errors.New("gateway refused the operation")

// Status is the processor's state of a payment.
type Status string

// The statuses of the contract.
const (
	StatusPending  Status = "pending"
	StatusApproved Status = "approved"
	StatusDeclined Status = "declined"
	StatusReversed Status = "reversed"
	StatusRefunded Status = "refunded"
)

// Payment describes a charge before a card is read. AmountCents is in the currency's minor unit.
type Payment struct {
	AccountID   string `json:"accountId"`
	AmountCents int64  `json:"amountCents"`
	Currency    string `json:"currency"`
	ReaderType  string `json:"readerType"`
}

// CardRead is encrypted for the processor. It must never be logged or stored.
type CardRead struct {
	PaymentCardData string `json:"paymentCardData"`
	GeneralCardData string `json:"generalCardData,omitempty"`
}

// Result is the processor's answer about a payment.
type Result struct {
	Status       Status  `json:"status"`
	ProcessorRef *string `json:"processorRef"`
}

// Client calls one gateway. Every method is idempotent for a payment id.
type Client struct {
	baseURL    string
	apiKey     string
	httpClient *http.Client
}

// NewClient returns a client of the gateway at baseURL.
func NewClient(baseURL, apiKey string) *Client {
	return &Client{
		baseURL: strings.TrimSuffix(baseURL, "/"),
		apiKey:  apiKey,
		httpClient: &http.Client{
			Timeout: requestTimeout,
			// A redirect would send card data to an address that the operator did not configure.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// Prepare registers the payment and returns the reader token or the launch URL for the phone.
func (c *Client) Prepare(ctx context.Context, id uuid.UUID, payment Payment) (string, error) {
	var response struct {
		ReaderData string `json:"readerData"`
	}
	if err := c.postOperation(ctx, id, "prepare", payment, &response); err != nil {
		return "", err
	}
	if response.ReaderData == "" {
		return "", fmt.Errorf("prepare payment %s: readerData is empty", id)
	}
	return response.ReaderData, nil
}

// Authorise charges the card that was read.
func (c *Client) Authorise(ctx context.Context, id uuid.UUID, cardRead CardRead) (Result, error) {
	var result Result
	err := c.postOperation(ctx, id, "authorise", cardRead, &result)
	return result, err
}

// GetStatus returns the processor's current state of the payment.
func (c *Client) GetStatus(ctx context.Context, id uuid.UUID) (Result, error) {
	var result Result
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.baseURL+"/payments/"+id.String(), nil)
	if err == nil {
		err = c.sendRequest(request, &result)
	}
	if err != nil {
		return Result{}, fmt.Errorf("get status of payment %s: %w", id, err)
	}
	return result, nil
}

// Reverse returns nil only when the gateway confirms that the card is not charged and never will be.
func (c *Client) Reverse(ctx context.Context, id uuid.UUID) error {
	return c.confirmOperation(ctx, id, "reverse", StatusReversed)
}

// Refund returns nil only when the gateway confirms that the whole amount is refunded.
func (c *Client) Refund(ctx context.Context, id uuid.UUID) error {
	return c.confirmOperation(ctx, id, "refund", StatusRefunded)
}

func (c *Client) confirmOperation(ctx context.Context, id uuid.UUID, operation string, expected Status) error {
	var result Result
	if err := c.postOperation(ctx, id, operation, struct{}{}, &result); err != nil {
		return err
	}
	if result.Status != expected {
		return fmt.Errorf("%s payment %s: status is %q, expected %q", operation, id, result.Status, expected)
	}
	return nil
}

func (c *Client) postOperation(ctx context.Context, id uuid.UUID, operation string, body, result any) error {
	encodedBody, err := json.Marshal(body)
	if err != nil {
		return fmt.Errorf("encode %s request for payment %s: %w", operation, id, err)
	}
	url := c.baseURL + "/payments/" + id.String() + "/" + operation
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, url, bytes.NewReader(encodedBody))
	if err != nil {
		return fmt.Errorf("build %s request for payment %s: %w", operation, id, err)
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Idempotency-Key", id.String()+":"+operation)
	if err := c.sendRequest(request, result); err != nil {
		return fmt.Errorf("%s payment %s: %w", operation, id, err)
	}
	return nil
}

// sendRequest keeps response bodies out of its errors, because a gateway may echo card data.
func (c *Client) sendRequest(request *http.Request, result any) error {
	request.Header.Set("Authorization", "Bearer "+c.apiKey)
	response, err := c.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK:
		return json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(result)
	case http.StatusUnprocessableEntity:
		return ErrRefused
	default:
		return fmt.Errorf("gateway returned HTTP status %d", response.StatusCode)
	}
}
