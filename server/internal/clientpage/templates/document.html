{{define "title"}}{{.Heading}} {{.Number}} · {{.Business.Name}}{{end}}

{{define "head"}}<link rel="stylesheet" href="{{getStaticURL "document.css"}}">{{end}}

{{define "body"}}
<header class="header">
  <div class="container medium heading row spread">
    <div class="grow">
      <p class="brand">{{.Business.Name}}</p>
      <h1>{{.Heading}} <span class="document-number">{{.Number}}</span></h1>
    </div>
    {{if .LogoFileName}}<img class="logo document-logo" src="{{.Path}}/logo" alt="">{{end}}
  </div>
</header>
<main class="container medium stack">
  {{template "error" (.Form.GetError "")}}
  {{template "info" .Notice}}
  {{template "summary" .}}
  {{template "lines" .}}
  {{with .Payments}}
  <section class="card stack">
    <h2>Payments received</h2>
    {{template "amounts" .}}
  </section>
  {{end}}
  {{with .Sections}}
  <div class="card stack">
    {{range .}}
    <section class="stack tight">
      <h2>{{.Heading}}</h2>
      <p class="multiline">{{.Text}}</p>
    </section>
    {{end}}
  </div>
  {{end}}
  {{if .CanAnswer}}{{template "answer" .}}{{end}}
  {{with .Signature}}{{template "signature" .}}{{end}}
  {{template "contact" .}}
</main>
{{end}}
