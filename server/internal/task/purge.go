// Package task declares the arguments of background tasks. Members can read the queue, so they hold only ids.
package task

// PurgeExpiredRows deletes old tombstones, change ids, sessions and sign-in counters.
type PurgeExpiredRows struct{}

// Kind implements river.JobArgs.
func (PurgeExpiredRows) Kind() string { return "purge_expired_rows" }
