package changes

import (
	"time"

	"tallyvan/internal/fields"
)

// A smaller difference between the clocks cannot be told apart from the request's travel time.
const minClockSkew = 5 * time.Second

// deviceClock converts times that a device recorded to the server's clock.
type deviceClock struct {
	skew       time.Duration
	receivedAt time.Time
}

func newDeviceClock(sentAt, receivedAt time.Time) deviceClock {
	clock := deviceClock{receivedAt: receivedAt}
	if skew := receivedAt.Sub(sentAt); skew.Abs() >= minClockSkew {
		clock.skew = skew
	}
	return clock
}

// convertToServerTime returns deviceTime on the server's clock, never in the future.
func (c deviceClock) convertToServerTime(deviceTime time.Time) time.Time {
	return fields.GetPastTime(new(deviceTime.Add(c.skew)), c.receivedAt).UTC()
}

// getEventTime returns a payload's time on the server's clock, or the time of the change when the payload has none.
func (c *change) getEventTime(deviceTime *time.Time) *time.Time {
	if deviceTime == nil {
		return &c.editedAt
	}
	return new(c.clock.convertToServerTime(*deviceTime))
}
