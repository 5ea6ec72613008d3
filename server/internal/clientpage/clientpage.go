// Package clientpage serves the page on which a client views an invoice or an estimate, and answers an estimate.
// The token in its URL is the only credential. No GET request writes anything.
package clientpage

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"regexp"

	"github.com/jackc/pgx/v5"

	"tallyvan/internal/database"
	"tallyvan/internal/document"
	"tallyvan/internal/queries"
	"tallyvan/internal/webpage"
)

//go:embed templates/*.html
var templateFiles embed.FS

var (
	templates = webpage.MustParse(templateFiles, "templates/*.html", nil)
	// tokenPattern matches the output of rand.Text.
	tokenPattern = regexp.MustCompile(`^[A-Z2-7]{26,}$`)
	errNotFound  = errors.New("no document or logo has this token")
)

// target is the document that a token refers to.
type target = queries.FindDocumentByTokenRow

type server struct {
	db      *database.DB
	printer *document.Printer
	logger  *slog.Logger
}

// Register adds the routes under /documents to mux. The page also needs webpage.ServeStatic.
func Register(mux *http.ServeMux, db *database.DB, printer *document.Printer, logger *slog.Logger) {
	s := &server{db: db, printer: printer, logger: logger}
	mux.Handle("GET /documents/{token}", s.wrapHandler(s.showPage))
	mux.Handle("POST /documents/{token}", s.wrapHandler(s.answerEstimate))
	mux.Handle("GET /documents/{token}/pdf", s.wrapHandler(s.servePDF))
	mux.Handle("GET /documents/{token}/logo", s.wrapHandler(s.serveLogo))
}

// wrapHandler resolves the token for handle, and turns its error into a page.
func (s *server) wrapHandler(handle func(http.ResponseWriter, *http.Request, target) error) http.Handler {
	return webpage.Secure(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		found, err := s.findTarget(r.Context(), r.PathValue("token"))
		if err == nil {
			err = handle(w, r, found)
		}
		switch {
		case errors.Is(err, errNotFound):
			webpage.RenderError(w, http.StatusNotFound, webpage.ErrorPage{
				Title:   "This link doesn't work",
				Message: "Check that you copied all of it, or ask the business to send it again.",
			})
		case err != nil:
			s.logger.ErrorContext(r.Context(), "client page failed", "route", r.Pattern, "error", err)
			webpage.RenderError(w, http.StatusInternalServerError, webpage.ErrorPage{
				Title:   "Something went wrong",
				Message: "The problem is on our side. Try again in a moment.",
			})
		}
	}))
}

func (s *server) findTarget(ctx context.Context, token string) (found target, err error) {
	if !tokenPattern.MatchString(token) {
		return found, errNotFound
	}
	err = s.db.RunAcrossOrganisations(ctx, func(tx *database.Tx) (err error) {
		found, err = tx.FindDocumentByToken(ctx, token)
		return err
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return found, errNotFound
	}
	if err != nil {
		return found, fmt.Errorf("find document by token: %w", err)
	}
	return found, nil
}

func (s *server) servePDF(w http.ResponseWriter, r *http.Request, found target) error {
	page, err := s.readPage(r, found)
	if err != nil {
		return err
	}
	file, err := s.printer.Print(page.Document)
	if err != nil {
		return err
	}
	w.Header().Set("Content-Disposition", page.GetContentDisposition())
	writeFile(w, "application/pdf", file.Content)
	return nil
}

func (s *server) serveLogo(w http.ResponseWriter, r *http.Request, found target) error {
	page, err := s.readPage(r, found)
	if err != nil {
		return err
	}
	logo, err := s.printer.ReadLogo(page.Document)
	if err != nil {
		return err
	}
	if logo == nil {
		return errNotFound
	}
	writeFile(w, "image/png", logo)
	return nil
}

func writeFile(w http.ResponseWriter, contentType string, content []byte) {
	w.Header().Set("Content-Type", contentType)
	_, _ = w.Write(content)
}
