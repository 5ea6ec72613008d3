package database

import (
	"io/fs"
	"time"
)

// SetListenerTimeout must be called before Listen.
func (db *DB) SetListenerTimeout(timeout time.Duration) { db.listenerTimeout = timeout }

// ApplyMigrations applies only the migrations in files.
func (db *DB) ApplyMigrations(files fs.FS) error {
	return applyMigrations(db.pool.Config().ConnConfig, files)
}
