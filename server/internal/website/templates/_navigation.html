{{define "title"}}{{.Title}} · Tallyvan{{end}}

{{define "head"}}
<link rel="stylesheet" href="{{getStaticURL "website.css"}}">
<script defer src="{{getStaticURL "website.js"}}"></script>
{{end}}

{{define "header"}}
<header class="header">
  <div class="container top-bar">
    <a class="brand" href="/">{{template "icon" "van-utility"}}Tallyvan</a>
    {{if .Session.IsManager}}
    <nav class="tabs" aria-label="Main">
      {{range listTabs}}
      <a href="{{.Path}}"{{if eq .Path $.TabPath}} aria-current="page"{{end}}><span class="tab-icon">{{template "icon" .Icon}}</span>{{.Label}}</a>
      {{end}}
    </nav>
    {{end}}
    <form method="post" action="/sign-out">
      <button class="sign-out">{{template "icon" "logout"}}Sign out</button>
    </form>
  </div>
  <div class="container heading">
    <p class="muted">{{.Session.Organisation.Name}}</p>
    <h1>{{.Title}}</h1>
  </div>
</header>
{{end}}

{{define "messages"}}
{{template "success" .Notice}}
{{template "error" .Form.GetError ""}}
{{end}}

{{/* back-link takes Path and Label. */}}
{{define "back-link"}}<a class="back-link" href="{{.Path}}">{{template "icon" "chevron-left"}}{{.Label}}</a>{{end}}

{{/* copy-field takes Label and Value. The script reveals the button. */}}
{{define "copy-field"}}
<div class="field">
  <label for="copy-value">{{.Label}}</label>
  <div class="copy-row">
    <input class="input" id="copy-value" value="{{.Value}}" readonly>
    <button class="button secondary" type="button" data-copy="copy-value" hidden>{{template "icon" "content-copy"}}<span aria-live="polite">Copy</span></button>
  </div>
</div>
{{end}}
