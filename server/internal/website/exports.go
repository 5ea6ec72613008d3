package website

import (
	"io"
	"slices"
	"time"

	"tallyvan/internal/apperror"
	"tallyvan/internal/exporter"
)

func (s *server) showExports(r *request) error {
	return r.render("exports.html", "Export", exporter.Tables)
}

func (s *server) serveTable(r *request) error {
	tableName := r.form.Get("table")
	if !slices.ContainsFunc(exporter.Tables, func(table exporter.Table) bool { return table.Name == tableName }) {
		return apperror.NewNotFound("export")
	}
	records, err := exporter.New(r.Context(), s.DB, r.session.GetPrincipal())
	if err != nil {
		return err
	}
	dateRange, err := records.ParseDateRange(r.form.Get("from"), r.form.Get("to"))
	if err != nil {
		return err
	}
	return s.streamDownload(r, s.getExportName(r, tableName)+".csv", csvContentType, func(output io.Writer) error {
		return records.WriteTable(r.Context(), output, tableName, dateRange)
	})
}

func (s *server) serveArchive(r *request) error {
	records, err := exporter.New(r.Context(), s.DB, r.session.GetPrincipal())
	if err != nil {
		return err
	}
	return s.streamDownload(r, s.getExportName(r, "everything")+".zip", "application/zip", func(output io.Writer) error {
		return records.WriteArchive(r.Context(), output, s.Files)
	})
}

func (s *server) getExportName(r *request, subject string) string {
	return "tallyvan-" + subject + "-" + s.DB.Now().In(r.session.location).Format(time.DateOnly)
}
