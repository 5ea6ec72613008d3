{{define "body"}}
{{template "brand-header" .Title}}
<main class="container narrow">
  <form class="stack" method="post"{{with .Data.CurrenciesJSON}} data-prefill-region="{{.}}"{{end}}>
    {{template "messages" .}}
    <section class="card stack">
      <h2>Your business</h2>
      {{template "input" makeMap "Form" .Form "Name" "businessName" "Label" "Business name" "Autocomplete" "organization"}}
      {{template "region-fields" makeMap "Form" .Form "Timezones" .Data.Timezones}}
    </section>
    <section class="card stack">
      <h2>Your owner account</h2>
      {{template "input" makeMap "Form" .Form "Name" "name" "Label" "Your name" "Autocomplete" "name"}}
      {{template "input" makeMap "Form" .Form "Name" "email" "Label" "Email" "Type" "email" "Autocomplete" "username"}}
      {{template "new-password-field" makeMap "Form" .Form "Label" "Password"}}
    </section>
    <button class="button">Create business</button>
  </form>
</main>
{{end}}
