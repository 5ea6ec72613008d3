package syncfeed

import "time"

const (
	// CursorLifetime is how long a device can stay away and still sync incrementally.
	CursorLifetime = 30 * 24 * time.Hour
	// TombstoneLifetime exceeds CursorLifetime, because a tombstone also admits the late notes and photos of a
	// technician who lost the job.
	TombstoneLifetime = 180 * 24 * time.Hour
)
