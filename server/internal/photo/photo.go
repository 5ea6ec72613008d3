// Package photo stores job photos on disk and their metadata in the database.
// It opens its own transactions, so that none is held during an upload.
package photo

import (
	"context"
	"errors"
	"fmt"
	"io"
	"path"

	"github.com/google/uuid"

	"tallyvan/internal/apperror"
	"tallyvan/internal/database"
	"tallyvan/internal/fields"
	"tallyvan/internal/filestore"
	"tallyvan/internal/job"
	"tallyvan/internal/jsondocument"
	"tallyvan/internal/openapi"
	"tallyvan/internal/queries"
)

// MaxByteCount is the size limit of one photo.
const MaxByteCount = 15 << 20

// Record describes the job_photos table.
var Record = database.RecordType{Name: "photo", Table: "job_photos", View: "job_photo_documents"}

// Service uploads and opens photos.
type Service struct {
	db    *database.DB
	files *filestore.Store
}

// NewService returns a Service that keeps its files in files.
func NewService(db *database.DB, files *filestore.Store) *Service {
	return &Service{db: db, files: files}
}

// Upload is a photo that is being received. Call Receive, then Commit, and always Close.
type Upload struct {
	service   *Service
	principal database.Principal
	params    queries.InsertJobPhotoParams
	isKept    bool
}

// BeginUpload refuses a member who may not add to the job, before any byte is stored.
func (s *Service) BeginUpload(ctx context.Context, principal database.Principal, jobID uuid.UUID) (*Upload, error) {
	err := s.db.Read(ctx, principal, func(tx *database.Tx) error {
		return job.RunAsContributor(ctx, tx, jobID, func() error { return nil })
	})
	// The name is not the photo's id, so a repeated upload never overwrites a stored file.
	filePath := path.Join(principal.OrgID.String(), "photos", uuid.NewString())
	params := queries.InsertJobPhotoParams{JobID: jobID, FilePath: filePath, ThumbnailPath: filePath + "-thumbnail"}
	return &Upload{service: s, principal: principal, params: params}, err
}

// Receive stores content and its thumbnail.
func (u *Upload) Receive(ctx context.Context, content io.Reader) (err error) {
	files := u.service.files
	if u.params.ByteCount, err = files.Save(u.params.FilePath, io.LimitReader(content, MaxByteCount+1)); err != nil {
		return err
	}
	if u.params.ByteCount > MaxByteCount {
		return &apperror.Error{Code: apperror.CodeTooLarge, Field: "file", Message: "A photo can be at most 15 MB."}
	}
	file, err := files.Open(u.params.FilePath)
	if err != nil {
		return fmt.Errorf("reopen photo: %w", err)
	}
	defer file.Close()
	image, err := inspectImage(ctx, file)
	if err != nil {
		return err
	}
	u.params.ContentType, u.params.Width, u.params.Height = image.contentType, image.width, image.height
	_, err = files.Save(u.params.ThumbnailPath, &image.thumbnail)
	return err
}

// Commit records the photo and returns its JSON. An id that the job already has returns that photo.
func (u *Upload) Commit(ctx context.Context, input openapi.JobPhotoInput) (jsondocument.Document, error) {
	var document jsondocument.Document
	if u.params.ContentType == "" {
		return document, apperror.NewValidation("file", "Choose a photo.")
	}
	err := u.service.db.Write(ctx, u.principal, func(tx *database.Tx) error {
		u.params.ID, u.params.CreatedAt = fields.GetOrNewID(input.ID), fields.GetPastTime(input.CreatedAt, tx.Now)
		return job.RunAsContributor(ctx, tx, u.params.JobID, func() (err error) {
			if err := u.insert(ctx, tx); err != nil {
				return err
			}
			document, err = tx.GetDocument(ctx, Record, u.params.ID)
			return err
		})
	})
	return document, err
}

func (u *Upload) insert(ctx context.Context, tx *database.Tx) error {
	insertedCount, err := tx.InsertJobPhoto(ctx, u.params)
	if err != nil {
		return fmt.Errorf("insert photo %s: %w", u.params.ID, err)
	}
	// The files are kept from here on, because a commit that reports an error may still have succeeded.
	if u.isKept = insertedCount > 0; u.isKept {
		return nil
	}
	existing, err := tx.GetJobPhoto(ctx, u.params.ID)
	if err == nil && existing.JobID != u.params.JobID {
		return apperror.NewConflict("That photo belongs to another job.")
	}
	return database.WrapLookupError(err, Record.Name)
}

// Close deletes the files unless a photo refers to them.
func (u *Upload) Close() error {
	if u.isKept {
		return nil
	}
	return errors.Join(u.service.files.Delete(u.params.FilePath), u.service.files.Delete(u.params.ThumbnailPath))
}

// Image is an open photo file. The caller closes Content.
type Image struct {
	Content     io.ReadCloser
	ContentType string
	ByteCount   int64
}

// Open returns a photo of a job that the member may see.
func (s *Service) Open(ctx context.Context, principal database.Principal, id uuid.UUID, size openapi.PhotoSize) (Image, error) {
	var row queries.JobPhoto
	err := s.db.Read(ctx, principal, func(tx *database.Tx) (err error) {
		row, err = tx.GetJobPhoto(ctx, id)
		return database.WrapLookupError(err, Record.Name)
	})
	if err != nil {
		return Image{}, err
	}
	filePath, contentType := row.FilePath, row.ContentType
	if size == openapi.PhotoSizeThumbnail {
		filePath, contentType = row.ThumbnailPath, "image/jpeg"
	}
	file, err := s.files.Open(filePath)
	if err != nil {
		return Image{}, fmt.Errorf("open file of photo %s: %w", id, err)
	}
	info, err := file.Stat()
	if err != nil {
		return Image{}, errors.Join(fmt.Errorf("stat file of photo %s: %w", id, err), file.Close())
	}
	return Image{Content: file, ContentType: contentType, ByteCount: info.Size()}, nil
}
