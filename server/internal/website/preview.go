package website

import (
	"fmt"
	"strings"

	"tallyvan/internal/database"
	"tallyvan/internal/importer"
	"tallyvan/internal/spreadsheet"
	"tallyvan/internal/webpage"
)

const (
	sampleCount         = 3
	maxShownRemarkCount = 100
)

type previewColumn struct {
	Index                 int
	Name, Samples, Target string
}

type previewData struct {
	importer.Preview
	SampleClients      []importer.Client
	Columns            []previewColumn
	TargetOptions      []webpage.Option
	IgnoredColumnNames string
}

func listEncodingOptions() []webpage.Option {
	var options []webpage.Option
	for _, encoding := range spreadsheet.Encodings {
		options = append(options, webpage.Option{Value: encoding.Name, Label: encoding.Label})
	}
	return options
}

func limitRemarks(remarks importer.Remarks) importer.Remarks {
	return remarks[:min(len(remarks), maxShownRemarkCount)]
}

func (s *server) showPreview(r *request) error {
	preview, err := importer.BuildPreview(r.Context(), s.DB, r.session.Organisation.ID, r.getID())
	if err := r.keepRefusal(err); err != nil {
		return err
	}
	r.form.Set("encoding", preview.Import.Encoding)
	data := previewData{Preview: preview, SampleClients: preview.Plan.Clients[:min(len(preview.Plan.Clients), sampleCount)]}
	if file := preview.File; file != nil {
		data.IgnoredColumnNames = strings.Join(file.ListIgnoredHeaders(), ", ")
		for index, target := range file.Mapping {
			samples := fmt.Sprintf("%.120s", strings.Join(file.ListSamples(index, sampleCount), " · "))
			data.Columns = append(data.Columns, previewColumn{index, file.GetColumnName(index), samples, string(target)})
		}
		for _, option := range file.ListTargetOptions() {
			data.TargetOptions = append(data.TargetOptions, webpage.Option{Value: string(option.Target), Label: option.Label})
		}
	}
	return r.render("import-preview.html", "Check before importing", data)
}

// submitPreview saves the user's choices and, when they asked for it, starts the import under them.
func (s *server) submitPreview(r *request) error {
	ctx, settings := r.Context(), parseImportSettings(r.form)
	err := s.write(r, func(tx *database.Tx) error { return importer.SaveSettings(ctx, tx, r.getID(), settings) })
	if err != nil || r.form.Get("action") != "start" {
		return r.redirectUnless(err, getImportPath(r))
	}
	preview, err := importer.BuildPreview(ctx, s.DB, r.session.Organisation.ID, r.getID())
	if err != nil {
		return err
	}
	err = s.write(r, func(tx *database.Tx) error { return importer.Start(ctx, tx, r.getID(), preview.Plan, 0) })
	return r.redirectUnless(err, getImportPath(r))
}

// parseImportSettings drops the mapping when the encoding changes, because the columns may then differ.
func parseImportSettings(form webpage.Form) importer.Settings {
	settings := importer.Settings{Encoding: form.Get("mappedEncoding")}
	if form.Has("encoding") && form.Get("encoding") != settings.Encoding {
		return importer.Settings{Encoding: form.Get("encoding")}
	}
	for index := 0; form.Has(fmt.Sprintf("column-%d", index)); index++ {
		settings.Mapping = append(settings.Mapping, form.Get(fmt.Sprintf("column-%d", index)))
	}
	return settings
}
