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

// acquireSlot waits until the organisation has a free slot, and returns the function that frees it again.
func (l *organisationLimiter) acquireSlot(ctx context.Context, orgID uuid.UUID) (release func(), err error) {
	entry := l.retainEntry(orgID)
	if err := entry.slots.Acquire(ctx, 1); err != nil {
		l.releaseEntry(orgID, entry)
		return nil, fmt.Errorf("wait for a connection slot of organisation %s: %w", orgID, err)
	}
	return func() {
		entry.slots.Release(1)
		l.releaseEntry(orgID, entry)
	}, nil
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
