{{define "body"}}
{{template "header" .}}
{{$preview := .Data}}
<main class="container stack">
  {{template "back-link" makeMap "Path" "/imports" "Label" "Import"}}
  {{template "messages" .}}
  {{template "error" .Form.GetError "mapping"}}
  {{template "error" .Form.GetError "file"}}
  <form class="stack" method="post" action="/imports/{{$preview.Import.ID}}">
    <input type="hidden" name="mappedEncoding" value="{{$preview.Import.Encoding}}">
    <div class="columns">
      <section class="card stack">
        <div class="stack tight">
          <h2>{{$preview.Import.FileName}}</h2>
          {{with $preview.File}}<p class="muted">{{.Source}}{{with .SheetName}} · Sheet “{{.}}”{{end}} · {{formatCount (len .Rows) "row"}}</p>{{end}}
        </div>
        {{if not .Form.ErrorField}}
        {{template "import-counts" makeMap "AddedLabel" "New clients" "AddedCount" (len $preview.Plan.Clients) "Remarks" $preview.Plan.Remarks}}
        {{template "import-remarks" $preview.Plan.Remarks}}
        {{with $preview.IgnoredColumnNames}}{{template "info" (printf "Not imported: %s. To keep a column, choose a place for it under Columns." .)}}{{end}}
        {{end}}
        {{if not (and $preview.File $preview.File.SheetName)}}
        {{template "select" makeMap "Form" .Form "Name" "encoding" "Label" "Text encoding" "Options" listEncodingOptions "Hint" "Change this only if accented letters look wrong."}}
        {{if .Form.GetError "encoding"}}<p class="muted">A CSV file from Excel on Windows is usually Western European (Windows-1252).</p>{{end}}
        {{end}}
      </section>
      {{with $preview.SampleClients}}
      <section class="card stack">
        <h2>How they'll look</h2>
        <ul class="list">
          {{range .}}
          <li class="list-item">
            <span class="avatar tone-info" aria-hidden="true">{{getInitials .Name}}</span>
            <span class="grow stack tight">
              <strong>{{.Name}}</strong>
              {{with .Phone}}<span class="muted">{{.}}</span>{{end}}
              {{with .Email}}<span class="muted">{{.}}</span>{{end}}
              {{range .Addresses}}<span class="muted">{{.Text}}</span>{{end}}
              {{if or .Tags .IsArchived}}
              <span class="row">{{range .Tags}}<span class="chip tone-info">{{.}}</span>{{end}}{{if .IsArchived}}<span class="chip tone-neutral">Archived</span>{{end}}</span>
              {{end}}
            </span>
          </li>
          {{end}}
        </ul>
      </section>
      {{end}}
    </div>
    {{if $preview.File}}
    <section class="card stack">
      <div class="stack tight"><h2>Columns</h2><p class="muted">Check what each column is imported as. Empty columns are hidden.</p></div>
      <ul class="list">
        {{range $preview.Columns}}{{if .Samples}}
        <li class="grid mapping-row">
          <div class="stack tight">
            <label for="column-{{.Index}}"><strong>{{.Name}}</strong></label>
            <span class="muted truncated">{{.Samples}}</span>
          </div>
          <div class="select">
            <select class="input" id="column-{{.Index}}" name="column-{{.Index}}">{{renderOptions $preview.TargetOptions .Target}}</select>
            {{template "icon" "chevron-right"}}
          </div>
        </li>
        {{end}}{{end}}
      </ul>
      {{range $preview.Columns}}{{if not .Samples}}<input type="hidden" name="column-{{.Index}}" value="{{.Target}}">{{end}}{{end}}
    </section>
    {{end}}
    <div class="actions save-bar">
      {{with $preview.Plan.Clients}}<button class="button" id="start-import" name="action" value="start">Import {{formatCount (len .) "client"}}</button>{{end}}
      <button class="button{{if $preview.Plan.Clients}} secondary{{end}}" id="update-preview">Update preview</button>
      <button class="button plain" formaction="/imports/{{$preview.Import.ID}}/discard">Discard</button>
    </div>
  </form>
</main>
{{end}}
