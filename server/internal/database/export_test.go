package database

import "time"

// SetListenerTimeout must be called before Listen.
func (db *DB) SetListenerTimeout(timeout time.Duration) { db.listenerTimeout = timeout }
