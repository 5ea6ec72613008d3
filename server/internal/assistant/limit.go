package assistant

import (
	"context"
	"fmt"
	"time"

	"tallyvan/internal/database"
)

// MaxRequestsPerHour bounds one member's calls to the model in any 60 minutes.
const MaxRequestsPerHour = 30

// LimitError refuses a request over MaxRequestsPerHour. Its message is shown to users.
type LimitError struct {
	// RetryAfter is the time until the oldest request leaves the window.
	RetryAfter time.Duration
}

func (e *LimitError) Error() string {
	minuteCount := (e.RetryAfter + time.Minute - 1) / time.Minute
	delay := fmt.Sprintf("%d minutes", minuteCount)
	if minuteCount <= 1 {
		delay = "a minute"
	}
	return fmt.Sprintf("You've used this hour's %d requests. You can ask again in %s.", MaxRequestsPerHour, delay)
}

// recordRequest counts one request or returns a LimitError. The organisation's write lock serialises it across instances.
func recordRequest(ctx context.Context, tx *database.Tx) error {
	if err := tx.DeleteExpiredAssistantRequests(ctx, tx.Now.Add(-time.Hour)); err != nil {
		return fmt.Errorf("delete expired assistant requests: %w", err)
	}
	requestTimes, err := tx.ListAssistantRequestTimes(ctx)
	if err != nil {
		return fmt.Errorf("list assistant requests: %w", err)
	}
	if len(requestTimes) >= MaxRequestsPerHour {
		return &LimitError{RetryAfter: requestTimes[0].Add(time.Hour).Sub(tx.Now)}
	}
	if err := tx.InsertAssistantRequest(ctx, tx.Now); err != nil {
		return fmt.Errorf("insert assistant request: %w", err)
	}
	return nil
}
