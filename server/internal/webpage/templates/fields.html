{{/* Every field takes Form, Name and Label, and optionally Hint and IsOptional. */}}

{{define "field-label"}}<label for="{{.Name}}">{{.Label}}{{if .IsOptional}} <span class="muted">(optional)</span>{{end}}</label>{{end}}

{{define "field-attributes"}} id="{{.Name}}" name="{{.Name}}" aria-describedby="{{.Name}}-description"
  {{- if .Form.GetError .Name}} aria-invalid="true" autofocus{{end}}
  {{- if not .IsOptional}} required{{end}}
  {{- if .IsDisabled}} disabled{{end}}
{{- end}}

{{define "field-description"}}
  {{- with .Form.GetError .Name}}
  <p class="field-error" id="{{$.Name}}-description" role="alert">{{template "icon" "alert-circle"}}<span class="grow">{{.}}</span></p>
  {{- else}}
  <p class="muted" id="{{.Name}}-description"{{if not .Hint}} hidden{{end}}>{{.Hint}}</p>
  {{- end}}
{{end}}

{{/* input also takes Type, Autocomplete and InputMode. A password is never sent back. */}}
{{define "input"}}
{{$type := or .Type "text"}}
<div class="field">
  {{template "field-label" .}}
  <input class="input" type="{{$type}}"{{template "field-attributes" .}}
    {{- if ne $type "password"}} value="{{.Form.Get .Name}}"{{end}}
    {{- with .InputMode}} inputmode="{{.}}"{{end}} autocomplete="{{or .Autocomplete "off"}}">
  {{template "field-description" .}}
</div>
{{end}}

{{define "textarea"}}
<div class="field">
  {{template "field-label" .}}
  <textarea class="input" rows="3"{{template "field-attributes" .}}>{{.Form.Get .Name}}</textarea>
  {{template "field-description" .}}
</div>
{{end}}

{{/* select also takes Options, a []webpage.Option. */}}
{{define "select"}}
<div class="field">
  {{template "field-label" .}}
  <div class="select">
    <select class="input"{{template "field-attributes" .}}>{{renderOptions .Options (.Form.Get .Name)}}</select>
    {{template "icon" "chevron-right"}}
  </div>
  {{template "field-description" .}}
</div>
{{end}}

{{/* file also takes Accept and MaxMegabytes. */}}
{{define "file"}}
<div class="field">
  {{template "field-label" .}}
  <input type="file" accept="{{.Accept}}" data-max-megabytes="{{.MaxMegabytes}}"{{template "field-attributes" .}}>
  {{template "field-description" .}}
</div>
{{end}}

{{define "checkbox"}}
<label class="choice">
  <input type="checkbox" name="{{.Name}}"{{if .Form.IsChecked .Name}} checked{{end}}{{if .IsDisabled}} disabled{{end}}>
  <span class="grow"><strong>{{.Label}}</strong> <span class="muted">{{.Hint}}</span></span>
</label>
{{with .Form.GetError .Name}}{{template "error" .}}{{end}}
{{end}}
