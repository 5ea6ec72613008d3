// Package changes applies a device's queued changes: it makes them idempotent, resolves conflicts per field and
// dispatches each to the service that REST also calls.
package changes

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/config"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

var (
	errUnsupportedChange = apperror.NewValidation("table", "The server doesn't support this kind of change.")
	errUnexpected        = apperror.New(apperror.CodeInternal, "The server couldn't apply this change.")
)

// Processor applies batches of changes.
type Processor struct {
	Config config.Config
	Logger *slog.Logger
}

// change is what a handler receives. The handler sets conflicts and unapplied.
type change struct {
	id        uuid.UUID
	operation operation
	// recordID is the id in an update's payload, before validation.
	recordID uuid.UUID
	jobRows  jobRows
	tx       *database.Tx
	config   *config.Config
	payload  json.RawMessage
	clock    deviceClock
	// editedAt is when the user made the change, on the server's clock.
	editedAt  time.Time
	conflicts []openapi.ChangeConflict
	unapplied bool
}

// Apply applies the changes in order and returns one result for each. receivedAt is when the request arrived.
// It returns an error only for a transient failure, after which tx must be rolled back. tx must come from WriteEdits.
func (p *Processor) Apply(ctx context.Context, tx *database.Tx, batch openapi.ChangeBatch, receivedAt time.Time) ([]openapi.ChangeResult, error) {
	appliedResults, err := readAppliedResults(ctx, tx, batch.Changes)
	if err != nil {
		return nil, err
	}
	changes := p.buildChanges(tx, batch, receivedAt)
	results := make([]openapi.ChangeResult, 0, len(batch.Changes))
	var newResults []openapi.ChangeResult
	for index, current := range changes {
		result, wasApplied := appliedResults[current.id]
		if !wasApplied {
			if err := current.jobRows.prefetchRows(ctx, tx, changes[index:]); err != nil {
				return nil, err
			}
			if result, err = p.applyChange(ctx, current); err != nil {
				return nil, err
			}
			// A rejection is not recorded, so that Retry evaluates the change again.
			if result.Status == openapi.ChangeResultStatusApplied {
				appliedResults[current.id] = result
				newResults = append(newResults, result)
			}
		}
		results = append(results, result)
	}
	return results, recordAppliedResults(ctx, tx, newResults)
}

func (p *Processor) buildChanges(tx *database.Tx, batch openapi.ChangeBatch, receivedAt time.Time) []*change {
	clock, rows := newDeviceClock(batch.SentAt, receivedAt), jobRows{}
	changes := make([]*change, len(batch.Changes))
	for index, request := range batch.Changes {
		payload := fields.GetOrZero(fields.ToPointer(request.Payload))
		// An update was made at its updatedAt. The handler refuses a malformed payload.
		header := struct {
			ID        uuid.UUID `json:"id"`
			UpdatedAt time.Time `json:"updatedAt"`
		}{UpdatedAt: request.CreatedAt}
		if request.Op == opUpdate {
			_ = json.Unmarshal(payload, &header)
		}
		changes[index] = &change{
			id: request.ID, operation: operation{request.Table, request.Op}, recordID: header.ID, jobRows: rows,
			tx: tx, config: &p.Config, payload: payload, clock: clock, editedAt: clock.convertToServerTime(header.UpdatedAt),
		}
	}
	return changes
}

func (p *Processor) applyChange(ctx context.Context, current *change) (openapi.ChangeResult, error) {
	rejection := openapi.ChangeResult{ID: current.id, Status: openapi.ChangeResultStatusRejected, Error: errUnsupportedChange}
	handle, exists := handlers[current.operation]
	if !exists {
		return rejection, nil
	}
	err := current.tx.RunEdit(ctx, current.editedAt, func() error { return handle(ctx, current) })
	if err == nil {
		return openapi.ChangeResult{
			ID: current.id, Status: openapi.ChangeResultStatusApplied,
			Conflict: len(current.conflicts) > 0, Conflicts: current.conflicts, Unapplied: current.unapplied,
		}, nil
	}
	if database.IsTransient(err) {
		return openapi.ChangeResult{}, fmt.Errorf("apply change %s: %w", current.id, err)
	}
	var isRefusal bool
	if rejection.Error, isRefusal = apperror.As(err); !isRefusal {
		p.Logger.ErrorContext(ctx, "change failed",
			"change_id", current.id, "table", current.operation.table, "op", current.operation.op, "error", err)
		rejection.Error = errUnexpected
	}
	return rejection, nil
}

func readAppliedResults(ctx context.Context, tx *database.Tx, requests []openapi.Change) (map[uuid.UUID]openapi.ChangeResult, error) {
	changeIDs := make([]uuid.UUID, len(requests))
	for index, request := range requests {
		changeIDs[index] = request.ID
	}
	rows, err := tx.ListAppliedChanges(ctx, changeIDs)
	if err != nil {
		return nil, fmt.Errorf("read applied changes: %w", err)
	}
	results := make(map[uuid.UUID]openapi.ChangeResult, len(requests))
	for _, row := range rows {
		var result openapi.ChangeResult
		if err := json.Unmarshal(row.Result, &result); err != nil {
			return nil, fmt.Errorf("decode result of change %s: %w", row.ChangeID, err)
		}
		results[row.ChangeID] = result
	}
	return results, nil
}

func recordAppliedResults(ctx context.Context, tx *database.Tx, results []openapi.ChangeResult) error {
	if len(results) == 0 {
		return nil
	}
	params := queries.InsertAppliedChangesParams{Now: tx.Now}
	for _, result := range results {
		encoded, err := json.Marshal(result)
		if err != nil {
			return fmt.Errorf("encode result of change %s: %w", result.ID, err)
		}
		params.ChangeIds = append(params.ChangeIds, result.ID)
		params.Results = append(params.Results, encoded)
	}
	if err := tx.Delayed.InsertAppliedChanges(ctx, params); err != nil {
		return fmt.Errorf("record %d applied changes: %w", len(results), err)
	}
	return nil
}
