package website

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"maps"
	"mime"
	"net/http"
	"slices"
	"strings"

	"tallyvan/internal/apperror"
)

const (
	maxFormSize = 1 << 20
	// The boundaries and part headers of an upload.
	maxMultipartOverhead = 16 << 10
)

var errUnreadableForm = apperror.NewValidation("", "That form is too long or couldn't be read.")

// submitForm parses the form and calls action. When action is refused, show renders the page with what was typed.
func submitForm(action, show handler) handler {
	return showRefusal(func(r *request) error {
		if err := r.parseForm(); err != nil {
			return err
		}
		return action(r)
	}, show)
}

// showRefusal calls action and, when it is refused, calls show with the refusal as the form's error.
func showRefusal(action, show handler) handler {
	return func(r *request) error {
		if err := r.keepRefusal(action(r)); err != nil || r.form.ErrorMessage == "" {
			return err
		}
		return show(r)
	}
}

// keepRefusal makes a refusal the form's error and returns nil. It returns any other err.
func (r *request) keepRefusal(err error) error {
	appError, isRefusal := apperror.As(err)
	if !isRefusal || appError.Code == apperror.CodeNotFound {
		return err
	}
	r.form.ErrorField, r.form.ErrorMessage = appError.Field, appError.Message
	// The app's web view would treat an error status as a page that failed to load.
	if r.Method == http.MethodPost && !strings.HasPrefix(r.URL.Path, "/app/") {
		r.statusCode = appError.HTTPStatus()
	}
	return nil
}

func (r *request) parseForm() error {
	r.Body = http.MaxBytesReader(r.writer, r.Body, maxFormSize)
	if r.ParseForm() != nil {
		return errUnreadableForm
	}
	var refusal error
	for _, name := range slices.Sorted(maps.Keys(r.Form)) {
		value := r.Form.Get(name)
		storableValue := replaceUnstorableBytes(value)
		if storableValue != value && refusal == nil {
			refusal = apperror.NewValidation(name, "This has a character that can't be saved, shown as \uFFFD. Remove it and try again.")
		}
		r.form.Set(name, strings.ReplaceAll(storableValue, "\r\n", "\n"))
	}
	return refusal
}

// replaceUnstorableBytes substitutes U+FFFD for invalid UTF-8 and for NUL, which PostgreSQL refuses.
func replaceUnstorableBytes(text string) string {
	return strings.ReplaceAll(strings.ToValidUTF8(text, "\uFFFD"), "\x00", "\uFFFD")
}

// copyUpload writes the file of a form whose only field is fieldName to destination.
func (r *request) copyUpload(destination io.Writer, fieldName string, maxSize int64) (fileName string, err error) {
	errNoFile := apperror.NewValidation(fieldName, "Choose a file first.")
	reader, err := r.MultipartReader()
	if err != nil {
		return "", errNoFile
	}
	part, err := reader.NextPart()
	if err != nil || part.FormName() != fieldName || part.FileName() == "" {
		return "", errNoFile
	}
	// A file that must be too large is still read up to the limit, because a browser shows no response before it has sent it.
	isTooLarge := r.ContentLength > maxSize+maxMultipartOverhead
	if isTooLarge {
		destination = io.Discard
	}
	_, err = io.Copy(destination, http.MaxBytesReader(r.writer, part, maxSize))
	if _, isOverLimit := errors.AsType[*http.MaxBytesError](err); isOverLimit || isTooLarge {
		message := fmt.Sprintf("That file is over the limit of %d MB.", maxSize>>20)
		return "", &apperror.Error{Code: apperror.CodeTooLarge, Field: fieldName, Message: message}
	}
	if _, isWriteError := errors.AsType[*fs.PathError](err); isWriteError {
		return "", fmt.Errorf("store upload of field %s: %w", fieldName, err)
	}
	if err != nil {
		return "", apperror.NewValidation(fieldName, "The upload was interrupted. Try again.")
	}
	return part.FileName(), nil
}

// streamDownload sends what write produces as an attachment.
func (s *server) streamDownload(r *request, fileName, contentType string, write func(io.Writer) error) error {
	r.writer.Header().Set("Content-Type", contentType)
	r.writer.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	if err := write(r.writer); err != nil {
		s.logFailure(r, err)
		// The status has been sent. Only a broken connection tells the browser that the file is incomplete.
		panic(http.ErrAbortHandler)
	}
	return nil
}
