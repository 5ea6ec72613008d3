package importer

import (
	"context"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/queries"
	"tallyvan/internal/spreadsheet"
)

// The values of imports.status.
const (
	StatusDraft   = "draft"
	StatusRunning = "running"
	StatusDone    = "done"
	StatusStopped = "stopped"
	StatusUndone  = "undone"
)

const draftLifetime = 24 * time.Hour

// parseSlots bounds how many files this process parses at once, because a parsed file takes many times its size.
var parseSlots = semaphore.NewWeighted(2)

// Settings are the user's choices for reading a file. Mapping has one Target per column; nil selects the suggested ones.
type Settings struct {
	Encoding string
	Mapping  []string
}

// Preview is an import with the plan that its settings give.
type Preview struct {
	Import queries.Import
	// File is nil when the content cannot be read in the import's encoding.
	File *File
	Plan Plan
}

// CreateDraft stores an uploaded file and returns the import's id. The caller must have checked that the user is a
// manager. A file in another encoding is stored too, because the user can still choose that encoding.
// file is not read while the call waits for a parse slot.
func CreateDraft(ctx context.Context, db *database.DB, orgID uuid.UUID, fileName string, file io.Reader) (uuid.UUID, error) {
	if err := parseSlots.Acquire(ctx, 1); err != nil {
		return uuid.Nil, fmt.Errorf("wait for a parse slot: %w", err)
	}
	defer parseSlots.Release(1)
	content, err := io.ReadAll(file)
	if err != nil {
		return uuid.Nil, fmt.Errorf("read import file: %w", err)
	}
	_, err = ParseFile(content, spreadsheet.DefaultEncoding)
	if appError, ok := apperror.As(err); err != nil && (!ok || appError.Field != "encoding") {
		return uuid.Nil, err
	}
	id := uuid.New()
	// Writing 20 MB must not hold the organisation's write lock.
	err = db.RunAcrossOrganisations(ctx, func(tx *database.Tx) error {
		err := tx.DeleteImportDrafts(ctx, queries.DeleteImportDraftsParams{OrgID: orgID, CreatedBefore: tx.Now.Add(-draftLifetime)})
		if err != nil {
			return err
		}
		return tx.InsertImport(ctx, queries.InsertImportParams{
			OrgID: orgID, ID: id, Content: content, Encoding: spreadsheet.DefaultEncoding, Now: tx.Now,
			FileName: fmt.Sprintf("%.200s", strings.ToValidUTF8(strings.ReplaceAll(fileName, "\x00", ""), "")),
		})
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("store import of organisation %s: %w", orgID, err)
	}
	return id, nil
}

// BuildPreview plans a draft or running import under its stored settings.
// With a validation error it also returns what it could read, so that the user can correct the settings.
func BuildPreview(ctx context.Context, db *database.DB, orgID, importID uuid.UUID) (preview Preview, err error) {
	if err := parseSlots.Acquire(ctx, 1); err != nil {
		return preview, fmt.Errorf("wait for a parse slot: %w", err)
	}
	defer parseSlots.Release(1)
	err = db.ReadAsSystem(ctx, orgID, func(tx *database.Tx) (err error) {
		preview.Import, err = tx.GetImport(ctx, importID)
		return database.WrapLookupError(err, "import")
	})
	if err != nil {
		return preview, err
	}
	if preview.Import.Content == nil {
		return preview, errImportEnded
	}
	if preview.File, err = ParseFile(preview.Import.Content, preview.Import.Encoding); err != nil {
		return preview, err
	}
	if preview.Import.Mapping != nil {
		if err := preview.File.SetMapping(preview.Import.Mapping); err != nil {
			return preview, err
		}
	}
	preview.Plan, err = PlanFile(ctx, db, orgID, importID, preview.File)
	return preview, err
}

// PlanFile compares file with the organisation's clients. importID is uuid.Nil for a file that is not stored.
func PlanFile(ctx context.Context, db *database.DB, orgID, importID uuid.UUID, file *File) (Plan, error) {
	var existingClients []Client
	var country string
	err := db.ReadAsSystem(ctx, orgID, func(tx *database.Tx) (err error) {
		existingClients, country, err = readExistingClients(ctx, tx, importID)
		return err
	})
	if err != nil {
		return Plan{}, err
	}
	return buildPlan(file, existingClients, country)
}

// readExistingClients leaves out the clients of importID, so that a resumed import has the same plan.
func readExistingClients(ctx context.Context, tx *database.Tx, importID uuid.UUID) (clients []Client, country string, err error) {
	organisation, err := tx.GetOrganisation(ctx)
	if err != nil {
		return nil, "", database.WrapLookupError(err, "organisation")
	}
	rows, err := tx.ListClientsToMatch(ctx, importID)
	if err != nil {
		return nil, "", fmt.Errorf("list existing clients: %w", err)
	}
	for _, row := range rows {
		client := Client{sourceID: row.ID.String(), Name: row.Name, Phone: row.Phone, Email: row.Email}
		for _, address := range append(row.AdditionalAddresses, row.Address) {
			client.Addresses = append(client.Addresses, Address{Text: address})
		}
		clients = append(clients, client)
	}
	return clients, organisation.Country, nil
}

// SaveSettings stores the settings of a draft.
func SaveSettings(ctx context.Context, tx *database.Tx, importID uuid.UUID, settings Settings) error {
	return tx.UpdateImportSettings(ctx, queries.UpdateImportSettingsParams{
		ID: importID, Encoding: settings.Encoding, Mapping: settings.Mapping,
	})
}
