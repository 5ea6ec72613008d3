{{define "title"}}{{.Title}} · Tallyvan{{end}}

{{define "body"}}
{{template "brand-header" .Title}}
<main class="container narrow">
  <div class="card stack centered">
    <span class="avatar large tone-warning">{{template "icon" "alert-circle"}}</span>
    <p>{{.Message}}</p>
    {{with .LinkURL}}<a class="button secondary" href="{{.}}">{{$.LinkText}}</a>{{end}}
  </div>
</main>
{{end}}
