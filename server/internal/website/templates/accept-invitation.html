{{define "body"}}
{{template "brand-header" .Title}}
<main class="container narrow">
  <form class="card stack" method="post">
    {{template "messages" .}}
    <p>You'll sign in as <strong>{{.Data.Email}}</strong>.</p>
    <input hidden name="username" autocomplete="username" value="{{.Data.Email}}">
    {{template "input" makeMap "Form" .Form "Name" "name" "Label" "Your name" "Autocomplete" "name"}}
    {{template "new-password-field" makeMap "Form" .Form "Label" "Password"}}
    <button class="button">Join the team</button>
  </form>
</main>
{{end}}
