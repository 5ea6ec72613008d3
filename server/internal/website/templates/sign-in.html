{{define "body"}}
{{template "brand-header" .Title}}
<main class="container narrow stack">
  {{template "success" .Notice}}
  <form class="card stack" method="post" action="/sign-in">
    {{template "credential-fields" .Form}}
    <button class="button">Sign in</button>
    <a class="button plain" href="/forgot-password">Forgot password?</a>
  </form>
  <p class="muted centered">Manage your team, business details, imports and exports here. Jobs and invoices are in the phone app.</p>
</main>
{{end}}
