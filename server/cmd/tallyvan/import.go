package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/importer"
	"tallyvan/internal/spreadsheet"
)

// resumeDelay is when a server finishes an import whose command was interrupted.
const resumeDelay = 5 * time.Minute

func runImportClients(ctx context.Context, call *invocation) error {
	var orgID uuid.UUID
	call.flags.TextVar(&orgID, "organisation", uuid.Nil, "organisation id")
	encoding := call.flags.String("encoding", spreadsheet.DefaultEncoding, "encoding of a CSV file: "+listEncodingNames())
	isDryRun := call.flags.Bool("dry-run", false, "print the new clients as JSON lines, and add nothing")
	if err := call.parseFlags(1); err != nil {
		return err
	}
	if orgID == uuid.Nil {
		return call.printUsage("flag --organisation is required")
	}
	filePath := call.flags.Arg(0)
	content, err := readImportFile(filePath)
	if err != nil {
		return err
	}
	file, err := importer.ParseFile(content, *encoding)
	if appError, ok := apperror.As(err); ok && appError.Field == "encoding" {
		return fmt.Errorf("%w Pass --encoding with one of: %s", err, listEncodingNames())
	} else if err != nil {
		return err
	}

	return call.useDatabase(ctx, func(db *database.DB) error {
		plan, err := importer.PlanFile(ctx, db, orgID, uuid.Nil, file)
		if err != nil {
			return err
		}
		printRemarks(call.stderr, file, plan)
		if *isDryRun {
			return printClients(call.stdout, plan.Clients)
		}
		if err := importFile(ctx, db, orgID, filepath.Base(filePath), content, importer.Settings{Encoding: *encoding}, plan); err != nil {
			return err
		}
		fmt.Fprintf(call.stdout, "%s: %d added, %d duplicate, %d skipped\n", file.Source, len(plan.Clients),
			len(plan.Remarks.Filter(importer.RemarkDuplicate)), len(plan.Remarks.Filter(importer.RemarkSkipped)))
		return nil
	})
}

func listEncodingNames() string {
	var names []string
	for _, encoding := range spreadsheet.Encodings {
		names = append(names, encoding.Name)
	}
	return strings.Join(names, ", ")
}

// readImportFile reads one byte past the size limit at most, which is enough for the importer to refuse the file.
func readImportFile(filePath string) ([]byte, error) {
	file, err := os.Open(filePath) //nolint:gosec // The operator names the file.
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return io.ReadAll(io.LimitReader(file, spreadsheet.MaxFileSize+1))
}

// importFile records the import as the website does, so that it can be undone there.
func importFile(
	ctx context.Context, db *database.DB, orgID uuid.UUID, fileName string, content []byte, settings importer.Settings, plan importer.Plan,
) error {
	importID, err := importer.CreateDraft(ctx, db, orgID, fileName, bytes.NewReader(content))
	if err != nil {
		return err
	}
	err = db.WriteAsSystem(ctx, orgID, func(tx *database.Tx) error {
		if err := importer.SaveSettings(ctx, tx, importID, settings); err != nil {
			return err
		}
		return importer.Start(ctx, tx, importID, plan, resumeDelay)
	})
	if err != nil {
		return err
	}
	return importer.RunPlan(ctx, db, orgID, importID, plan)
}

func printRemarks(output io.Writer, file *importer.File, plan importer.Plan) {
	if headers := file.ListIgnoredHeaders(); len(headers) > 0 {
		fmt.Fprintln(output, "columns not imported:", strings.Join(headers, ", "))
	}
	for _, remark := range plan.Remarks {
		fmt.Fprintf(output, "line %d: %s: %s\n", remark.Line, remark.Kind, remark.Message)
	}
}

func printClients(output io.Writer, clients []importer.Client) error {
	encoder := json.NewEncoder(output)
	encoder.SetEscapeHTML(false)
	for _, client := range clients {
		if err := encoder.Encode(client); err != nil {
			return err
		}
	}
	return nil
}
