package database

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	// ListenerApplicationName identifies the LISTEN connection in pg_stat_activity.
	ListenerApplicationName = "tallyvan-listener"
	listenerRetryDelay      = time.Second
	// A connection that was dropped silently is noticed only by sending on it. The listener sends a ping after this
	// long without a notification, and waits as long for each answer.
	defaultListenerTimeout = 10 * time.Second
)

// Listen calls onNotification for the notifications of every instance until ctx ends, and reconnects after a failure.
// It calls onListening each time that it starts to listen, because earlier notifications are lost.
func (db *DB) Listen(ctx context.Context, onListening func(), onNotification func(Notification)) {
	for {
		err := db.listenUntilFailure(ctx, onListening, onNotification)
		if ctx.Err() != nil {
			return
		}
		db.logger.WarnContext(ctx, "LISTEN connection failed", "error", err, "retry_delay", listenerRetryDelay)
		select {
		case <-ctx.Done():
			return
		case <-time.After(listenerRetryDelay):
		}
	}
}

func (db *DB) listenUntilFailure(ctx context.Context, onListening func(), onNotification func(Notification)) error {
	connectionConfig := db.pool.Config().ConnConfig
	connectionConfig.RuntimeParams["application_name"] = ListenerApplicationName
	connectionConfig.ConnectTimeout = db.listenerTimeout
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer connection.Close(context.WithoutCancel(ctx)) //nolint:errcheck // The connection is being abandoned.

	if err := db.sendListen(ctx, connection); err != nil {
		return err
	}
	onListening()
	for {
		payload, err := db.waitForPayload(ctx, connection)
		if err != nil {
			return err
		}
		var notification Notification
		if err := json.Unmarshal([]byte(payload), &notification); err != nil {
			return fmt.Errorf("decode notification: %w", err)
		}
		onNotification(notification)
	}
}

// sendListen also serves as the ping, because repeating LISTEN changes nothing.
func (db *DB) sendListen(ctx context.Context, connection *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, db.listenerTimeout)
	defer cancel()
	if _, err := connection.Exec(ctx, "LISTEN "+notificationChannel); err != nil {
		return fmt.Errorf("listen on channel %s: %w", notificationChannel, err)
	}
	return nil
}

func (db *DB) waitForPayload(ctx context.Context, connection *pgx.Conn) (string, error) {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, db.listenerTimeout)
		notification, err := connection.WaitForNotification(waitCtx)
		hasTimedOut := waitCtx.Err() != nil && ctx.Err() == nil
		cancelWait()
		if err == nil {
			return notification.Payload, nil
		}
		if !hasTimedOut {
			return "", fmt.Errorf("wait for notification: %w", err)
		}
		if err := db.sendListen(ctx, connection); err != nil {
			return "", err
		}
	}
}
