package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net"
	"net/http"

	"tallyvan/internal/apperror"
	"tallyvan/internal/contract"
	"tallyvan/internal/fields"
	"tallyvan/internal/openapi"
	"tallyvan/internal/photo"
)

const maxTextPartBytes = 100

// UploadJobPhoto implements POST /jobs/{id}/photos.
func (s *Server) UploadJobPhoto(ctx context.Context, request openapi.UploadJobPhotoRequestObject) (openapi.UploadJobPhotoResponseObject, error) {
	upload, err := s.photos.BeginUpload(ctx, getPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	defer func() {
		if err := upload.Close(); err != nil {
			s.Logger.WarnContext(ctx, "deleting an unused upload failed", "error", err)
		}
	}()
	input, err := readPhotoParts(ctx, request.Body, upload)
	if err != nil {
		return nil, err
	}
	document, err := upload.Commit(ctx, input)
	return openapi.UploadJobPhoto201JSONResponse(document), err
}

// GetPhoto implements GET /photos/{id}.
func (s *Server) GetPhoto(ctx context.Context, request openapi.GetPhotoRequestObject) (openapi.GetPhotoResponseObject, error) {
	image, err := s.photos.Open(ctx, getPrincipal(ctx), request.ID, fields.GetOrZero(request.Params.Size))
	return openapi.GetPhoto200ImageResponse{Body: image.Content, ContentType: image.ContentType, ContentLength: image.ByteCount}, err
}

// readPhotoParts passes the file part to upload and returns the text parts. The parts may come in any order.
func readPhotoParts(ctx context.Context, parts *multipart.Reader, upload *photo.Upload) (openapi.JobPhotoInput, error) {
	textParts, hasFile := map[string]string{}, false
	for {
		part, err := parts.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF means a truncated body.
			break
		}
		if err != nil {
			return openapi.JobPhotoInput{}, describeMultipartError(err)
		}
		switch name := part.FormName(); {
		case name == "file" && !hasFile:
			hasFile, err = true, upload.Receive(ctx, partReader{part})
		case name == "id", name == "createdAt":
			var text []byte
			text, err = io.ReadAll(io.LimitReader(partReader{part}, maxTextPartBytes))
			textParts[name] = string(text)
		default:
			err = apperror.NewValidation("file", "An upload takes one file, an id and a createdAt.")
		}
		if err != nil {
			return openapi.JobPhotoInput{}, err
		}
	}
	encoded, err := json.Marshal(textParts)
	if err != nil {
		return openapi.JobPhotoInput{}, fmt.Errorf("encode text parts: %w", err)
	}
	return contract.Decode[openapi.JobPhotoInput](encoded)
}

// partReader turns a failure to read the request into a refusal, which tells it apart from a failure of the disk.
type partReader struct{ part io.Reader }

func (r partReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.part.Read(buffer)
	if err != nil && err != io.EOF { //nolint:errorlint // io.Reader returns io.EOF itself.
		err = describeMultipartError(err)
	}
	return byteCount, err
}

func describeMultipartError(err error) error {
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	_, isNetworkError := errors.AsType[net.Error](err)
	if isTooLarge || isNetworkError {
		return describeReadError(err, "A photo can be at most 15 MB.")
	}
	return apperror.NewValidation("file", "The upload is incomplete. Try again.")
}
