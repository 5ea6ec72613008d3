package task

import (
	"github.com/google/uuid"
	"github.com/riverqueue/river"
)

// ImportClients adds the clients of a running import.
type ImportClients struct {
	OrgID    uuid.UUID `json:"orgId"`
	ImportID uuid.UUID `json:"importId"`
}

// Kind implements river.JobArgs.
func (ImportClients) Kind() string { return "import_clients" }

// InsertOpts limits the retries, because the user is watching the progress page.
func (ImportClients) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 4} }
