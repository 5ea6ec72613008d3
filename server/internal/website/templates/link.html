{{define "body"}}
{{template "header" .}}
<main class="container">
  <div class="single-column stack">
    {{template "back-link" makeMap "Path" "/team" "Label" "Team"}}
    <section class="card stack">
      <p>{{.Data.Instructions}}</p>
      {{template "copy-field" makeMap "Label" .Title "Value" .Data.URL}}
      {{template "info" "Copy it now: it isn't shown again. Making a new link cancels this one."}}
    </section>
  </div>
</main>
{{end}}
