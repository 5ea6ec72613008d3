package database

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// pipeline is a connection that can delay statements, to send them in the round trip of the next one.
// Statements always run in the order of their calls.
type pipeline struct {
	connection *pgx.Conn
	// delayed holds the statements until PostgreSQL has confirmed all of them.
	delayed []delayedStatement
	// confirmedCount is the number of delayed statements that PostgreSQL has confirmed.
	confirmedCount int
	// hasDelayedFailure is true once a delayed statement has failed.
	hasDelayedFailure bool
}

// delayingPipeline is a pipeline that also delays Exec, whose command tag is therefore empty.
type delayingPipeline struct{ *pipeline }

// Exec implements queries.DBTX.
func (p delayingPipeline) Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	if !canBatch(arguments) {
		return p.pipeline.Exec(ctx, sql, arguments...)
	}
	p.delayStatement(sql, arguments...)
	return pgconn.CommandTag{}, nil
}

type delayedStatement struct {
	sql       string
	arguments []any
}

// scanFunc is a pgx.Row that runs its query when it is scanned.
type scanFunc func(targets ...any) error

func (scan scanFunc) Scan(targets ...any) error { return scan(targets...) }

// delayStatement queues a statement whose failure must end the transaction.
func (p *pipeline) delayStatement(sql string, arguments ...any) {
	p.delayed = append(p.delayed, delayedStatement{sql, arguments})
}

func (p *pipeline) buildDelayedBatch() *pgx.Batch {
	batch := &pgx.Batch{}
	for _, statement := range p.delayed {
		batch.Queue(statement.sql, statement.arguments...)
	}
	if batch.Len() > 0 {
		batch.QueuedQueries[batch.Len()-1].Exec(func(pgconn.CommandTag) error {
			p.confirmedCount += len(p.delayed)
			p.delayed = nil
			return nil
		})
	}
	return batch
}

// sendBatch sends a batch that buildDelayedBatch began.
func (p *pipeline) sendBatch(ctx context.Context, batch *pgx.Batch) error {
	err := p.connection.SendBatch(ctx, batch).Close()
	p.hasDelayedFailure = len(p.delayed) > 0
	return err
}

func (p *pipeline) sendDelayed(ctx context.Context) error {
	if len(p.delayed) == 0 {
		return nil
	}
	return p.sendBatch(ctx, p.buildDelayedBatch())
}

// Exec implements queries.DBTX.
func (p *pipeline) Exec(ctx context.Context, sql string, arguments ...any) (tag pgconn.CommandTag, err error) {
	if !p.canJoinDelayed(arguments) {
		if err := p.sendDelayed(ctx); err != nil {
			return tag, err
		}
		return p.connection.Exec(ctx, sql, arguments...)
	}
	batch := p.buildDelayedBatch()
	batch.Queue(sql, arguments...).Exec(func(result pgconn.CommandTag) error {
		tag = result
		return nil
	})
	err = p.sendBatch(ctx, batch)
	return tag, err
}

// Query implements queries.DBTX.
func (p *pipeline) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	if err := p.sendDelayed(ctx); err != nil {
		return nil, err
	}
	return p.connection.Query(ctx, sql, arguments...)
}

// QueryRow implements queries.DBTX.
func (p *pipeline) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	return scanFunc(func(targets ...any) error {
		if !p.canJoinDelayed(arguments) {
			if err := p.sendDelayed(ctx); err != nil {
				return err
			}
			return p.connection.QueryRow(ctx, sql, arguments...).Scan(targets...)
		}
		// An error from the callback, even pgx.ErrNoRows, would make pgx discard the batch's prepared statements.
		var scanErr error
		batch := p.buildDelayedBatch()
		batch.Queue(sql, arguments...).QueryRow(func(row pgx.Row) error {
			scanErr = row.Scan(targets...)
			return nil
		})
		batchErr := p.sendBatch(ctx, batch)
		return cmp.Or(scanErr, batchErr)
	})
}

func (p *pipeline) canJoinDelayed(arguments []any) bool {
	return len(p.delayed) > 0 && canBatch(arguments)
}

// canBatch admits only the types whose every value can be encoded, because pgx closes the connection when it fails
// to encode an argument of a batch. A text without arguments may hold several statements, which a batch refuses.
func canBatch(arguments []any) bool {
	for _, argument := range arguments {
		switch argument.(type) {
		case uuid.UUID, *uuid.UUID, string, *string, time.Time, *time.Time, bool, *float64, []byte,
			[]uuid.UUID, []string, [][]byte:
		default:
			return false
		}
	}
	return len(arguments) > 0
}
