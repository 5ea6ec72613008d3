package database

import (
	"context"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	notificationChannel = "tallyvan_events"
	// A writer waits once this many commits are unannounced.
	notifierQueueSize = 256
	notifyTimeout     = 30 * time.Second
)

// Notification tells every instance what to do with the sockets of some members.
type Notification struct {
	MemberIDs  []uuid.UUID     `json:"memberIds"`
	Records    []ChangedRecord `json:"records"`
	Disconnect bool            `json:"disconnect"`
}

// ChangedRecord is the payload of a record:changed event.
type ChangedRecord struct {
	Table     string `json:"table"`
	ID        string `json:"id"`
	UpdatedAt string `json:"updatedAt"`
}

// notifier announces committed transactions in the background. NOTIFY inside a transaction would hold a cluster-wide
// lock while its commit is flushed. Commits that arrive during one round trip share the next one.
type notifier struct {
	pool    *pgxpool.Pool
	logger  *slog.Logger
	commits chan *Tx
	// stop asks run to end once commits is empty, and stopped reports that it has.
	stop    context.CancelFunc
	stopped chan struct{}
}

func startNotifier(pool *pgxpool.Pool, logger *slog.Logger) *notifier {
	ctx, stop := context.WithCancel(context.Background())
	n := &notifier{pool: pool, logger: logger, commits: make(chan *Tx, notifierQueueSize), stop: stop, stopped: make(chan struct{})}
	go n.run(ctx)
	return n
}

// announce must be called without a pool connection, because run may need that connection to make room in the queue.
func (n *notifier) announce(tx *Tx) {
	if tx.syncedAt == nil && len(tx.disconnectedMemberIDs) == 0 {
		return
	}
	select {
	case n.commits <- tx:
	case <-n.stopped:
	}
}

// close sends the queued notifications, then stops.
func (n *notifier) close() {
	n.stop()
	<-n.stopped
}

func (n *notifier) run(ctx context.Context) {
	defer close(n.stopped)
	for ctx.Err() == nil || len(n.commits) > 0 {
		select {
		case tx := <-n.commits:
			batch := &pgx.Batch{}
			queueNotifications(batch, tx)
			for range len(n.commits) {
				queueNotifications(batch, <-n.commits)
			}
			n.send(ctx, batch)
		case <-ctx.Done():
		}
	}
}

// send only logs a failure, because devices also sync on a timer.
func (n *notifier) send(ctx context.Context, batch *pgx.Batch) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), notifyTimeout)
	defer cancel()
	if err := n.pool.SendBatch(ctx, batch).Close(); err != nil {
		n.logger.ErrorContext(ctx, "notify after commit failed", "statement_count", batch.Len(), "error", err)
	}
}

func queueNotifications(batch *pgx.Batch, tx *Tx) {
	for _, memberID := range tx.disconnectedMemberIDs {
		batch.Queue("SELECT pg_notify($1, json_build_object('memberIds', ARRAY[$2::uuid], 'disconnect', true)::text)",
			notificationChannel, memberID)
	}
	if tx.syncedAt != nil {
		batch.Queue("SELECT notify_changed_records($1, $2, $3)", notificationChannel, tx.OrgID, tx.syncedAt)
	}
}
