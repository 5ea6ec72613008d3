package importer

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/queries"
	"tallyvan/internal/task"
)

// batchSize bounds how long one transaction holds the organisation's write lock, which phones wait for.
const batchSize = 250

var errImportEnded = apperror.NewConflict("That import has already run.")

// Start marks a draft as running, and queues the task that calls Run after delay.
func Start(ctx context.Context, tx *database.Tx, importID uuid.UUID, plan Plan, delay time.Duration) error {
	if err := tx.RequireManager("import clients"); err != nil {
		return err
	}
	rowCount, err := tx.StartImport(ctx, queries.StartImportParams{ID: importID, TotalCount: int64(len(plan.Clients))})
	switch {
	case database.IsUniqueViolation(err, "imports_running_index"):
		return apperror.NewConflict("Another import is still running. Try again when it has finished.")
	case err != nil:
		return fmt.Errorf("start import %s: %w", importID, err)
	case rowCount == 0:
		return errImportEnded
	}
	options := &river.InsertOpts{}
	if delay > 0 {
		options.ScheduledAt = tx.Now.Add(delay)
	}
	return tx.Enqueue(ctx, task.ImportClients{OrgID: tx.OrgID, ImportID: importID}, options)
}

// Run adds the clients of a running import in batches. Calling it again after an interruption adds only the rest.
func Run(ctx context.Context, db *database.DB, orgID, importID uuid.UUID) error {
	preview, err := BuildPreview(ctx, db, orgID, importID)
	if err == nil {
		err = RunPlan(ctx, db, orgID, importID, preview.Plan)
	}
	if errors.Is(err, errImportEnded) {
		return nil
	}
	return err
}

// RunPlan is Run for a caller that already has the import's plan.
func RunPlan(ctx context.Context, db *database.DB, orgID, importID uuid.UUID, plan Plan) error {
	if err := insertClients(ctx, db, orgID, importID, plan.Clients); err != nil {
		return fmt.Errorf("run import %s: %w", importID, err)
	}
	return endImport(ctx, db, orgID, importID, StatusDone, plan.Remarks)
}

// Stop ends a running import after its current batch, so that the user can undo it or start another.
func Stop(ctx context.Context, db *database.DB, orgID, importID uuid.UUID) error {
	return endImport(ctx, db, orgID, importID, StatusStopped, nil)
}

func endImport(ctx context.Context, db *database.DB, orgID, importID uuid.UUID, status string, remarks Remarks) error {
	remarksJSON, err := json.Marshal(remarks)
	if err != nil {
		return fmt.Errorf("encode remarks of import %s: %w", importID, err)
	}
	return db.WriteAsSystem(ctx, orgID, func(tx *database.Tx) error {
		return tx.EndImport(ctx, queries.EndImportParams{ID: importID, Status: status, Remarks: remarksJSON})
	})
}

func insertClients(ctx context.Context, db *database.DB, orgID, importID uuid.UUID, allClients []Client) error {
	progress := queries.UpdateImportProgressParams{ID: importID, TotalCount: int64(len(allClients))}
	for clients := range slices.Chunk(allClients, batchSize) {
		progress.ProcessedCount += int64(len(clients))
		err := db.WriteAsSystem(ctx, orgID, func(tx *database.Tx) error {
			rowCount, err := tx.UpdateImportProgress(ctx, progress)
			if err != nil {
				return fmt.Errorf("update progress: %w", err)
			}
			if rowCount == 0 {
				return errImportEnded
			}
			return insertBatch(ctx, tx, importID, clients)
		})
		// With stale statistics, the foreign key checks of later batches and the next sync choose the wrong index.
		if err == nil && (progress.ProcessedCount == 2*batchSize || progress.ProcessedCount == progress.TotalCount) {
			// The restricted roles skip ANALYZE silently, so it runs as the owner.
			_, err = db.Pool().Exec(ctx, "ANALYZE (SKIP_LOCKED) clients, client_addresses, imported_clients, stored_documents")
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// Undo deletes the clients that an ended import added, except those that have been edited or used since.
// Calling it again after an interruption deletes the rest.
func Undo(ctx context.Context, db *database.DB, principal database.Principal, importID uuid.UUID) error {
	page := queries.ListImportedClientIDsParams{ImportID: importID, PageSize: batchSize}
	for isFinished := false; !isFinished; {
		err := db.Write(ctx, principal, func(tx *database.Tx) error {
			summary, err := tx.GetImportSummary(ctx, importID)
			if err != nil {
				return database.WrapLookupError(err, "import")
			}
			if summary.Status == StatusDraft || summary.Status == StatusRunning {
				return apperror.NewConflict("That import hasn't finished, so it can't be undone yet.")
			}
			clientIDs, err := tx.ListImportedClientIDs(ctx, page)
			if err != nil {
				return fmt.Errorf("list clients of import %s: %w", importID, err)
			}
			if isFinished = len(clientIDs) == 0; isFinished {
				return tx.MarkImportUndone(ctx, importID)
			}
			page.AfterID = clientIDs[len(clientIDs)-1]
			return tx.DeleteUnusedImportedClients(ctx, clientIDs)
		})
		if err != nil {
			return err
		}
	}
	return nil
}
