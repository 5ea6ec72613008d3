{{define "summary"}}
<section class="card stack" aria-label="Summary">
  <div class="stack tight">
    <div class="row spread">
      <p class="muted">{{.Amount.Label}}</p>
      {{template "chip" makeMap "Tone" .Status.Tone "Icon" .GetStatusIcon "Text" .Status.Text}}
    </div>
    <p class="display">{{.Amount.Value}}</p>
  </div>
  <dl class="document-facts">
    {{range .Dates}}
    <div><dt class="muted">{{.Label}}</dt><dd><strong>{{.Value}}</strong></dd></div>
    {{end}}
    {{range .Parties}}
    <div>
      <dt class="muted">{{.Label}}</dt>
      <dd><strong>{{.Name}}</strong>{{range .Details}}<p class="muted multiline">{{.}}</p>{{end}}</dd>
    </div>
    {{end}}
  </dl>
  <a class="button secondary" href="{{.Path}}/pdf" download>{{template "icon" "download"}}Download PDF</a>
</section>
{{end}}

{{define "lines"}}
<section class="card stack" aria-label="Items and totals">
  <ul class="list">
    {{range .Lines}}
    <li class="list-item">
      <div class="grow">
        <p>{{.Description}}</p>
        <p class="muted">{{.Quantity}} × {{.UnitPrice}}{{with .Note}} · {{.}}{{end}}</p>
      </div>
      <span class="numeric">{{.Amount}}</span>
    </li>
    {{end}}
  </ul>
  <div class="document-totals">{{template "amounts" .Totals}}</div>
</section>
{{end}}

{{define "amounts"}}
<dl class="stack tight">
  {{range .}}
  <div class="document-amount{{if .IsEmphasised}} emphasised{{end}}"><dt class="grow">{{.Label}}</dt><dd class="numeric">{{.Value}}</dd></div>
  {{end}}
</dl>
{{end}}

{{define "answer"}}
<section class="card stack">
  <h2>Your answer</h2>
  <form class="stack" method="post" action="{{.Path}}">
    <input type="hidden" name="status" value="approved">
    <input type="hidden" name="totalCents" value="{{.TotalCents}}">
    {{template "input" makeMap "Form" .Form "Name" "signerName" "Label" "Your full name" "Autocomplete" "name" "Hint" "Typing your name signs this estimate."}}
    <button class="button">{{template "icon" "check"}}Approve {{.Amount.Value}}</button>
  </form>
  <details class="document-decline">
    <summary>I don't want to go ahead</summary>
    <form class="stack" method="post" action="{{.Path}}">
      <input type="hidden" name="status" value="declined">
      <p class="muted">{{.Business.Name}} will see that you declined.</p>
      <button class="button danger">Decline estimate</button>
    </form>
  </details>
</section>
{{end}}

{{define "signature"}}
<section class="card stack tight">
  <h2>Approved by</h2>
  {{with .Path}}<svg class="document-signature" viewBox="0 0 600 240" role="img" aria-label="Signature"><path d="{{.}}"/></svg>{{end}}
  <p>{{.Name}}</p>
  <p class="muted">{{.Caption}}</p>
</section>
{{end}}

{{define "contact"}}
<section class="card stack">
  <div class="stack tight">
    <h2>{{.Business.Name}}</h2>
    {{range .Business.Details}}<p class="muted multiline">{{.}}</p>{{end}}
  </div>
  {{if or .Names.BusinessPhone .Names.BusinessEmail}}
  <div class="row">
    {{with .Names.BusinessPhone}}<a class="button secondary grow" href="tel:{{.}}">{{template "icon" "phone-outline"}}Call</a>{{end}}
    {{with .Names.BusinessEmail}}<a class="button secondary grow" href="mailto:{{.}}">{{template "icon" "email-outline"}}Email</a>{{end}}
  </div>
  {{end}}
</section>
{{end}}
