package clientpage

import (
	"context"
	"net/http"
	"net/url"
	"strconv"

	"tallyvan/internal/billing"
	"tallyvan/internal/database"
	"tallyvan/internal/document"
	"tallyvan/internal/estimate"
	"tallyvan/internal/pdf"
	"tallyvan/internal/webpage"
)

var iconByTone = map[pdf.Tone]string{
	pdf.ToneNeutral: "clock-outline",
	pdf.ToneSuccess: "check-circle",
	pdf.ToneWarning: "circle-half-full",
	pdf.ToneDanger:  "alert-circle",
}

// page is the data of templates/document.html.
type page struct {
	*document.Document
	Path string
	// Notice is a sentence about the document's state.
	Notice    string
	CanAnswer bool
	// TotalCents returns with an approval, which is refused if the estimate changed while the page was open.
	TotalCents string
	Form       webpage.Form
}

// GetStatusIcon returns the id of an icon in webpage's icons.svg.
func (p *page) GetStatusIcon() string { return iconByTone[p.Status.Tone] }

func (s *server) showPage(w http.ResponseWriter, r *http.Request, found target) error {
	return s.renderPage(w, r, found, http.StatusOK, webpage.Form{Values: url.Values{}})
}

func (s *server) renderPage(w http.ResponseWriter, r *http.Request, found target, statusCode int, form webpage.Form) error {
	p, err := s.readPage(r, found)
	if err != nil {
		return err
	}
	p.Form = form
	templates.Render(w, statusCode, "document.html", p)
	return nil
}

func (s *server) readPage(r *http.Request, found target) (*page, error) {
	p := &page{Path: getPagePath(r)}
	return p, s.db.ReadAsSystem(r.Context(), found.OrgID, func(tx *database.Tx) error {
		if found.IsEstimate {
			return p.readEstimate(r.Context(), tx, found)
		}
		return p.readInvoice(r.Context(), tx, found)
	})
}

func getPagePath(r *http.Request) string { return "/documents/" + r.PathValue("token") }

func (p *page) readInvoice(ctx context.Context, tx *database.Tx, found target) error {
	invoice, err := billing.GetInvoice(ctx, tx, found.ID)
	if err != nil {
		return err
	}
	if p.Document, err = document.BuildInvoice(ctx, tx, invoice); err != nil {
		return err
	}
	switch {
	case billing.IsOverdue(invoice, p.Today):
		p.Status = pdf.Status{Text: "Overdue", Tone: pdf.ToneDanger}
	case invoice.Status == billing.StatusSent:
		p.Status = pdf.Status{Text: "Unpaid", Tone: pdf.ToneNeutral}
	case invoice.Status == billing.StatusVoid:
		p.Notice = "This invoice was cancelled. There is nothing to pay on it."
	}
	return nil
}

func (p *page) readEstimate(ctx context.Context, tx *database.Tx, found target) error {
	row, err := estimate.Get(ctx, tx, found.ID)
	if err != nil {
		return err
	}
	if p.Document, err = document.BuildEstimate(ctx, tx, row); err != nil {
		return err
	}
	businessName := p.Names.BusinessName
	switch {
	case row.Status == estimate.StatusApproved:
		p.Notice = "Thank you. " + businessName + " has your approval."
	case row.Status == estimate.StatusDeclined:
		p.Notice = "This estimate was declined. If you change your mind, contact " + businessName + "."
	case estimate.IsExpired(row, p.Today):
		p.Notice = "This estimate has expired. Ask " + businessName + " for a new one."
	default:
		p.Status = pdf.Status{Text: "Awaiting your answer", Tone: pdf.ToneNeutral}
		p.CanAnswer, p.TotalCents = true, strconv.FormatInt(row.TotalCents, 10)
	}
	return nil
}
