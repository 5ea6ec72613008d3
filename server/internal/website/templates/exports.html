{{define "body"}}
{{template "header" .}}
<main class="container stack">
  {{template "messages" .}}
  <div class="columns">
    <form class="card stack" action="/exports/download">
      <div class="stack tight"><h2>Spreadsheets</h2><p class="muted">CSV files for Excel, Google Sheets or your accountant. Leave the dates empty for everything.</p></div>
      <div class="grid">
        {{template "input" makeMap "Form" .Form "Name" "from" "Label" "From" "Type" "date" "IsOptional" true}}
        {{template "input" makeMap "Form" .Form "Name" "to" "Label" "To" "Type" "date" "IsOptional" true}}
      </div>
      <ul class="list separated">
        {{range .Data}}
        <li class="list-item">
          <span class="grow stack tight"><strong>{{.Label}}</strong> <span class="muted">{{.Description}}</span></span>
          <button class="button secondary" name="table" value="{{.Name}}" aria-label="Download {{.Label}}">{{template "icon" "download"}}<span class="desktop-only">Download</span></button>
        </li>
        {{end}}
      </ul>
    </form>
    <section class="card stack centered">
      <span class="avatar large tone-info">{{template "icon" "archive-arrow-down"}}</span>
      <h2>Everything</h2>
      <p>All your records, job photos and logo in one ZIP archive.</p>
      <a class="button" href="/exports/archive">{{template "icon" "download"}}Download archive</a>
    </section>
  </div>
</main>
{{end}}
