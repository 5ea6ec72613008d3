package database

import (
	"context"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

// organisationLimiter bounds the connections of each organisation, so that its burst queues outside the pool.
type organisationLimiter struct {
	limit   int64
	mutex   sync.Mutex
	entries map[uuid.UUID]*limiterEntry
}

type limiterEntry struct {
	slots          *semaphore.Weighted
	referenceCount int
}

func newOrganisationLimiter(limit int64) *organisationLimiter {
	return &organisationLimiter{limit: limit, entries: map[uuid.UUID]*limiterEntry{}}
}

// run calls action once the organisation has a free slot.
func (l *organisationLimiter) run(ctx context.Context, orgID uuid.UUID, action func() error) error {
	entry := l.retainEntry(orgID)
	defer l.releaseEntry(orgID, entry)

	if err := entry.slots.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for a connection slot of organisation %s: %w", orgID, err)
	}
	defer entry.slots.Release(1)
	return action()
}

func (l *organisationLimiter) retainEntry(orgID uuid.UUID) *limiterEntry {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	entry, exists := l.entries[orgID]
	if !exists {
		entry = &limiterEntry{slots: semaphore.NewWeighted(l.limit)}
		l.entries[orgID] = entry
	}
	entry.referenceCount++
	return entry
}

func (l *organisationLimiter) releaseEntry(orgID uuid.UUID, entry *limiterEntry) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	entry.referenceCount--
	if entry.referenceCount == 0 {
		delete(l.entries, orgID)
	}
}
