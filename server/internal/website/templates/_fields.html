{{define "credential-fields"}}
{{template "error" .GetError ""}}
{{template "input" makeMap "Form" . "Name" "email" "Label" "Email" "Type" "email" "Autocomplete" "username"}}
{{template "input" makeMap "Form" . "Name" "password" "Label" "Password" "Type" "password" "Autocomplete" "current-password"}}
{{end}}

{{/* new-password-field takes Form and Label. */}}
{{define "new-password-field"}}
{{template "input" makeMap "Form" .Form "Name" "password" "Label" .Label "Type" "password" "Autocomplete" "new-password" "Hint" "At least 10 characters."}}
{{end}}

{{/* region-fields takes Form, Timezones and IsCurrencyFixed. */}}
{{define "region-fields"}}
<div class="grid">
  {{template "select" makeMap "Form" .Form "Name" "country" "Label" "Country" "Options" listCountryOptions}}
  {{template "select" makeMap "Form" .Form "Name" "currency" "Label" "Currency" "Options" listCurrencyOptions "IsDisabled" .IsCurrencyFixed "Hint" (or (and .IsCurrencyFixed "Fixed, because you have invoices or estimates.") "Fixed after your first invoice or estimate.")}}
</div>
{{template "select" makeMap "Form" .Form "Name" "timezone" "Label" "Time zone" "Options" .Timezones "Hint" "The schedule and due dates follow this zone on every phone."}}
{{end}}

{{/* role-field takes Form and CanChooseOwner. */}}
{{define "role-field"}}
<fieldset>
  <legend>Role</legend>
  {{range listRoles}}{{if or $.CanChooseOwner (ne .Value "owner")}}
  <label class="choice">
    <input type="radio" name="role" value="{{.Value}}"{{if eq .Value ($.Form.Get "role")}} checked{{end}}>
    <span class="grow"><strong>{{.Label}}</strong> <span class="muted">{{.Description}}</span></span>
  </label>
  {{end}}{{end}}
  {{template "error" .Form.GetError "role"}}
</fieldset>
{{end}}
