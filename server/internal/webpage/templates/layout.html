{{define "layout" -}}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{template "title" .}}</title>
  <link rel="icon" href="{{getStaticURL "favicon.svg"}}">
  <link rel="stylesheet" href="{{getStaticURL "theme-light.css"}}">
  {{block "dark-theme" .}}{{template "theme" ""}}{{end}}
  <link rel="stylesheet" href="{{getStaticURL "layout.css"}}">
  <link rel="stylesheet" href="{{getStaticURL "forms.css"}}">
  <link rel="stylesheet" href="{{getStaticURL "components.css"}}">
  <script defer src="{{getStaticURL "page.js"}}"></script>
  {{block "head" .}}{{end}}
</head>
<body>
{{template "body" .}}
</body>
</html>
{{end}}

{{/* theme takes "light", "dark", or "" to follow the system setting. */}}
{{define "theme"}}
  {{- if eq . "dark"}}
  <meta name="color-scheme" content="dark">
  <link rel="stylesheet" href="{{getStaticURL "theme-dark.css"}}">
  {{- else if ne . "light"}}
  <meta name="color-scheme" content="light dark">
  <link rel="stylesheet" href="{{getStaticURL "theme-dark.css"}}" media="screen and (prefers-color-scheme: dark)">
  {{- end}}
{{end}}

{{/* icon takes the id of a symbol in static/icons.svg. */}}
{{define "icon"}}<svg class="icon" aria-hidden="true"><use href="{{getStaticURL "icons.svg"}}#{{.}}"/></svg>{{end}}

{{/* chip takes Tone, Icon and Text. */}}
{{define "chip"}}<span class="chip tone-{{.Tone}}">{{template "icon" .Icon}}{{.Text}}</span>{{end}}

{{define "success"}}{{with .}}<p class="notice tone-success" role="status">{{template "icon" "check-circle"}}<span class="grow">{{.}}</span></p>{{end}}{{end}}
{{define "info"}}{{with .}}<p class="notice tone-info">{{template "icon" "information"}}<span class="grow">{{.}}</span></p>{{end}}{{end}}
{{define "warning"}}{{with .}}<p class="notice tone-warning">{{template "icon" "alert-circle"}}<span class="grow">{{.}}</span></p>{{end}}{{end}}
{{define "error"}}{{with .}}<p class="notice tone-danger" role="alert">{{template "icon" "alert-circle"}}<span class="grow">{{.}}</span></p>{{end}}{{end}}

{{/* brand-header takes the heading of a page that has no navigation. */}}
{{define "brand-header"}}
<header class="header">
  <div class="container narrow heading">
    <p class="brand">{{template "icon" "van-utility"}}Tallyvan</p>
    <h1>{{.}}</h1>
  </div>
</header>
{{end}}
