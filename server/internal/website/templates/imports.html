{{define "body"}}
{{template "header" .}}
<main class="container stack">
  {{template "messages" .}}
  <div class="columns">
    <form class="card stack" method="post" action="/imports" enctype="multipart/form-data">
      <div class="stack tight">
        <h2>Bring your clients over</h2>
        <p class="muted">Use an export from Jobber, Housecall Pro, QuickBooks, Google or Outlook contacts, or your own spreadsheet. You'll see a preview before anything is added, and you can undo afterwards.</p>
      </div>
      {{template "file" makeMap "Form" .Form "Name" "file" "Label" "File" "Accept" ".csv,.tsv,.txt,.xlsx" "MaxMegabytes" 20 "Hint" "CSV or XLSX, up to 20 MB and 100,000 rows."}}
      <div class="actions"><button class="button">{{template "icon" "file-upload-outline"}}Upload and preview</button></div>
    </form>
    <section class="card stack">
      <h2>Earlier imports</h2>
      {{with .Data}}
      <ul class="list">
        {{range .}}
        <li>
          <a class="list-item" href="/imports/{{.ID}}">
            <span class="grow row spread">
              <span class="stack tight"><strong>{{.FileName}}</strong> <span class="muted">{{$.Session.FormatTime .CreatedAt}}</span></span>
              {{if eq .Status "draft"}}{{template "chip" makeMap "Tone" "neutral" "Icon" "pencil-outline" "Text" "Not imported"}}
              {{else if eq .Status "running"}}{{template "chip" makeMap "Tone" "warning" "Icon" "circle-half-full" "Text" "Importing"}}
              {{else if eq .Status "stopped"}}{{template "chip" makeMap "Tone" "danger" "Icon" "alert-circle" "Text" "Stopped"}}
              {{else if eq .Status "undone"}}{{template "chip" makeMap "Tone" "neutral" "Icon" "undo" "Text" "Undone"}}
              {{else}}{{template "chip" makeMap "Tone" "success" "Icon" "check-circle" "Text" (printf "%s added" (formatNumber .ProcessedCount))}}{{end}}
            </span>
            {{template "icon" "chevron-right"}}
          </a>
        </li>
        {{end}}
      </ul>
      {{else}}
      <p class="muted">None yet. Each import is listed here, so you can check it or undo it.</p>
      {{end}}
    </section>
  </div>
</main>
{{end}}
