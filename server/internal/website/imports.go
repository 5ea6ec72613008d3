package website

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"strconv"

	"tallyvan/internal/database"
	"tallyvan/internal/importer"
	"tallyvan/internal/queries"
	"tallyvan/internal/spreadsheet"
)

const csvContentType = "text/csv; charset=utf-8"

type importData struct {
	Import  queries.GetImportSummaryRow
	Remarks importer.Remarks
	// RemainingCount is how many of the import's clients still exist.
	RemainingCount int64
}

func getImportPath(r *request) string { return "/imports/" + r.getID().String() }

func (s *server) showImports(r *request) error {
	var imports []queries.ListImportsRow
	err := s.read(r, func(tx *database.Tx) (err error) {
		imports, err = tx.ListImports(r.Context())
		return err
	})
	if err != nil {
		return err
	}
	return r.render("imports.html", "Import clients", imports)
}

// uploadImport keeps the file on disk until the importer has a free slot for it.
func (s *server) uploadImport(r *request) error {
	file, err := s.Files.CreateTemporary()
	if err != nil {
		return err
	}
	defer file.Close()
	fileName, err := r.copyUpload(file, "file", spreadsheet.MaxFileSize)
	if err != nil {
		return err
	}
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return fmt.Errorf("rewind upload: %w", err)
	}
	importID, err := importer.CreateDraft(r.Context(), s.DB, r.session.Organisation.ID, fileName, file)
	return r.redirectUnless(err, "/imports/"+importID.String())
}

func (s *server) readImportData(r *request) (data importData, err error) {
	err = s.read(r, func(tx *database.Tx) (err error) {
		if data.Import, err = tx.GetImportSummary(r.Context(), r.getID()); err != nil {
			return database.WrapLookupError(err, "import")
		}
		if data.RemainingCount, err = tx.CountImportedClients(r.Context(), r.getID()); err != nil {
			return err
		}
		return json.Unmarshal(data.Import.Remarks, &data.Remarks)
	})
	return data, err
}

func (s *server) showImport(r *request) error {
	data, err := s.readImportData(r)
	switch {
	case err != nil:
		return err
	case data.Import.Status == importer.StatusDraft:
		return s.showPreview(r)
	}
	titleByStatus := map[string]string{
		importer.StatusRunning: "Importing…", importer.StatusDone: "Import finished",
		importer.StatusStopped: "Import stopped", importer.StatusUndone: "Import undone",
	}
	return r.render("import-result.html", titleByStatus[data.Import.Status], data)
}

func (s *server) serveImportProgress(r *request) error {
	data, err := s.readImportData(r)
	if err != nil {
		return err
	}
	r.writer.Header().Set("Content-Type", "application/json")
	return json.NewEncoder(r.writer).Encode(map[string]any{
		"isRunning": data.Import.Status == importer.StatusRunning, "processedCount": data.Import.ProcessedCount,
	})
}

func (s *server) serveImportReport(r *request) error {
	data, err := s.readImportData(r)
	if err != nil {
		return err
	}
	return s.streamDownload(r, "import-report.csv", csvContentType, func(output io.Writer) error {
		writer, err := spreadsheet.NewWriter(output, []string{"Line", "Result", "Reason"})
		if err != nil {
			return err
		}
		for _, remark := range data.Remarks {
			if err := writer.WriteRow([]string{strconv.Itoa(remark.Line), string(remark.Kind), remark.Message}); err != nil {
				return fmt.Errorf("write remark of line %d: %w", remark.Line, err)
			}
		}
		return writer.Flush()
	})
}

func (s *server) discardImport(r *request) error {
	err := s.write(r, func(tx *database.Tx) error { return tx.DeleteImportDraft(r.Context(), r.getID()) })
	return r.redirectUnless(err, "/imports")
}

func (s *server) stopImport(r *request) error {
	return r.redirectUnless(importer.Stop(r.Context(), s.DB, r.session.Organisation.ID, r.getID()), getImportPath(r))
}

// undoImport continues when the browser disconnects, so that the import is not left half removed.
func (s *server) undoImport(r *request) error {
	err := importer.Undo(context.WithoutCancel(r.Context()), s.DB, r.session.GetPrincipal(), r.getID())
	return r.redirectUnless(err, getImportPath(r))
}
