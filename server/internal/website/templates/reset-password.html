{{define "body"}}
{{template "brand-header" .Title}}
<main class="container narrow">
  <form class="card stack" method="post">
    {{template "messages" .}}
    <p>For <strong>{{.Data}}</strong>. Saving signs you out on every phone. Changes not synced yet are kept.</p>
    <input hidden name="username" autocomplete="username" value="{{.Data}}">
    {{template "new-password-field" makeMap "Form" .Form "Label" "New password"}}
    <button class="button">Save password</button>
  </form>
</main>
{{end}}
