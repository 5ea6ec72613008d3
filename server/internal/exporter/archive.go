package exporter

import (
	"archive/zip"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"strings"
	"time"

	"tallyvan/internal/database"
	"tallyvan/internal/filestore"
	"tallyvan/internal/queries"
)

var archiveTableNames = []string{
	"business", "team", "clients", "jobs", "job-lines", "job-notes", "job-series", "invoices", "payments",
	"unapplied-payments", "estimates", "price-book",
}

var extensionByContentType = map[string]string{"image/jpeg": ".jpg", "image/png": ".png"}

type archiveWriter struct {
	*zip.Writer
	files *filestore.Store
	// missingNames are the entries whose file is not in the upload directory.
	missingNames []string
}

// WriteArchive writes a ZIP archive of every table, the logo and the job photos.
func (e *Exporter) WriteArchive(ctx context.Context, output io.Writer, files *filestore.Store) error {
	archive, now := &archiveWriter{Writer: zip.NewWriter(output), files: files}, e.db.Now()
	for _, tableName := range archiveTableNames {
		entry, err := archive.CreateHeader(&zip.FileHeader{Name: tableName + ".csv", Method: zip.Deflate, Modified: now})
		if err != nil {
			return err
		}
		if err := e.WriteTable(ctx, entry, tableName, unboundedRange); err != nil {
			return err
		}
	}
	if logoPath := e.organisation.LogoFileName; logoPath != nil {
		if err := archive.addImage("logo.png", *logoPath, now); err != nil {
			return err
		}
	}
	if err := e.writePhotos(ctx, archive); err != nil {
		return err
	}
	if len(archive.missingNames) > 0 {
		entry, err := archive.CreateHeader(&zip.FileHeader{Name: "missing-files.txt", Method: zip.Deflate, Modified: now})
		if err != nil {
			return err
		}
		if _, err := fmt.Fprintln(entry, strings.Join(archive.missingNames, "\n")); err != nil {
			return err
		}
	}
	return archive.Close()
}

func (e *Exporter) writePhotos(ctx context.Context, archive *archiveWriter) error {
	page := queries.ListPhotosToExportParams{PageSize: pageSize}
	for {
		var photos []queries.ListPhotosToExportRow
		err := e.db.Read(ctx, e.principal, func(tx *database.Tx) (err error) {
			photos, err = tx.ListPhotosToExport(ctx, page)
			return err
		})
		if err != nil {
			return fmt.Errorf("read photos after id %s: %w", page.AfterID, err)
		}
		for _, photo := range photos {
			entryName := fmt.Sprintf("photos/%s/%s%s", photo.JobID, photo.ID, extensionByContentType[photo.ContentType])
			if err := archive.addImage(entryName, photo.FilePath, photo.CreatedAt); err != nil {
				return err
			}
			page.AfterID = photo.ID
		}
		if len(photos) < pageSize {
			return nil
		}
	}
}

// addImage records a missing file and continues, so that one lost photo does not withhold everything else.
func (archive *archiveWriter) addImage(entryName, filePath string, modifiedAt time.Time) error {
	file, err := archive.files.Open(filePath)
	if errors.Is(err, fs.ErrNotExist) {
		archive.missingNames = append(archive.missingNames, entryName)
		return nil
	}
	if err != nil {
		return fmt.Errorf("open file of entry %s: %w", entryName, err)
	}
	defer file.Close()
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: entryName, Method: zip.Store, Modified: modifiedAt})
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, file)
	return err
}
