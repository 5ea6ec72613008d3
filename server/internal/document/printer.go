package document

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io/fs"
	"path"

	"github.com/google/uuid"

	"tallyvan/internal/billing"
	"tallyvan/internal/config"
	"tallyvan/internal/database"
	"tallyvan/internal/filestore"
	"tallyvan/internal/pdf"
	"tallyvan/internal/queries"
)

// Printer turns a Document into a PDF. It is safe for concurrent use.
type Printer struct {
	renderer *pdf.Renderer
	files    *filestore.Store
}

// NewPrinter loads the fonts.
func NewPrinter(settings config.Config) (*Printer, error) {
	renderer, err := pdf.NewRenderer(settings.PDFFallbackFont)
	if err != nil {
		return nil, fmt.Errorf("load fonts with PDF_FALLBACK_FONT=%q: %w", settings.PDFFallbackFont, err)
	}
	return &Printer{renderer: renderer, files: filestore.New(settings.UploadDirectory)}, nil
}

// Print returns the stored PDF of d if it has one, and renders it otherwise. Call it outside a transaction.
func (p *Printer) Print(d *Document) (pdf.File, error) {
	if d.storedFile != nil {
		content, err := p.readFile(&d.storedFile.FilePath)
		if err != nil || content != nil {
			return pdf.File{Content: content, MissingGlyphCount: int(d.storedFile.MissingGlyphCount)}, err
		}
	}
	content := d.Document
	var err error
	if content.Logo, err = p.ReadLogo(d); err != nil {
		return pdf.File{}, err
	}
	return p.renderer.Render(content)
}

// ReadLogo returns the organisation's logo as a PNG, or nil.
func (p *Printer) ReadLogo(d *Document) ([]byte, error) { return p.readFile(d.LogoFileName) }

// readFile returns nil for a nil path and for a missing file, which must not stop a business from invoicing.
func (p *Printer) readFile(filePath *string) ([]byte, error) {
	if filePath == nil {
		return nil, nil
	}
	content, err := p.files.Read(*filePath)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("read file %s: %w", *filePath, err)
	}
	return content, nil
}

// StoreIssuedInvoice keeps the PDF of an invoice as it was issued. It does nothing the second time.
func (p *Printer) StoreIssuedInvoice(ctx context.Context, db *database.DB, orgID, invoiceID uuid.UUID) error {
	var invoice queries.Invoice
	var d *Document
	err := db.ReadAsSystem(ctx, orgID, func(tx *database.Tx) (err error) {
		if invoice, err = billing.GetInvoice(ctx, tx, invoiceID); err != nil {
			return err
		}
		d, err = BuildIssuedInvoice(ctx, tx, invoice)
		return err
	})
	if err != nil || d.storedFile != nil {
		return err
	}
	file, err := p.Print(d)
	if err != nil {
		return err
	}
	metadata := queries.InsertInvoiceFileParams{
		InvoiceID:         invoiceID,
		FilePath:          path.Join(orgID.String(), "invoices", invoiceID.String()+".pdf"),
		MissingGlyphCount: int64(file.MissingGlyphCount),
		DueDate:           *invoice.DueDate,
		Now:               db.Now(),
	}
	if metadata.ByteCount, err = p.files.Save(metadata.FilePath, bytes.NewReader(file.Content)); err != nil {
		return err
	}
	return db.WriteAsSystem(ctx, orgID, func(tx *database.Tx) error { return tx.InsertInvoiceFile(ctx, metadata) })
}
