{{define "body"}}
{{template "header" .}}
{{$import := .Data.Import}}
<main class="container">
  <div class="single-column stack">
    {{template "back-link" makeMap "Path" "/imports" "Label" "Import"}}
    {{template "messages" .}}
    <section class="card stack">
      <div class="stack tight"><h2>{{$import.FileName}}</h2><p class="muted">{{.Session.FormatTime $import.CreatedAt}}</p></div>
      {{if eq $import.Status "running"}}
      <label for="progress"><span id="processed-count">{{formatNumber $import.ProcessedCount}}</span> of {{formatCount $import.TotalCount "client"}} added</label>
      <progress id="progress" max="{{$import.TotalCount}}" value="{{$import.ProcessedCount}}" data-progress-url="/imports/{{$import.ID}}/progress"></progress>
      <p class="muted">You can leave this page. Your team's phones keep working meanwhile.</p>
      <form class="actions" method="post" action="/imports/{{$import.ID}}/stop">
        <noscript><a class="button" href="/imports/{{$import.ID}}">Check progress</a></noscript>
        <button class="button secondary">Stop importing</button>
      </form>
      {{else if eq $import.Status "undone"}}
      {{template "success" "The clients from this file were removed."}}
      {{with .Data.RemainingCount}}{{template "info" (printf "We kept %s that had been edited, or had jobs, invoices or estimates." (formatCount . "client"))}}{{end}}
      {{else}}
      {{if eq $import.Status "stopped"}}{{template "warning" "The import stopped before the end. Upload the file again to add the rest: nobody is added twice."}}{{end}}
      {{template "import-counts" makeMap "AddedLabel" "Clients added" "AddedCount" $import.ProcessedCount "Remarks" .Data.Remarks}}
      {{template "import-remarks" .Data.Remarks}}
      {{if .Data.Remarks}}<div class="actions"><a class="button secondary" href="/imports/{{$import.ID}}/report">{{template "icon" "download"}}Download the report</a></div>{{end}}
      {{end}}
    </section>
    {{if and .Data.RemainingCount (or (eq $import.Status "done") (eq $import.Status "stopped"))}}
    <details class="card">
      <summary>Undo this import</summary>
      <form class="stack" method="post" action="/imports/{{$import.ID}}/undo">
        <p>This removes the {{formatCount .Data.RemainingCount "client"}} it added. Any that have been edited, or have jobs, invoices or estimates, are kept.</p>
        <div class="actions"><button class="button danger">{{template "icon" "undo"}}Remove these clients</button></div>
      </form>
    </details>
    {{end}}
  </div>
</main>
{{end}}
