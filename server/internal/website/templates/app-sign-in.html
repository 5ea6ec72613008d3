{{define "dark-theme"}}{{template "theme" .Data.Appearance}}{{end}}

{{define "body"}}
<main class="container narrow stack">
  {{with .Data.TokensJSON}}
  <div class="card stack centered" id="app-tokens" data-tokens="{{.}}">
    <span class="avatar large tone-success">{{template "icon" "check"}}</span>
    <h1>Signed in</h1>
    <p>Taking you back to Tallyvan…</p>
  </div>
  <script src="{{getStaticURL "app-sign-in.js"}}"></script>
  {{else}}
  <form class="card stack" method="post">
    <h1>Sign in to Tallyvan</h1>
    {{template "credential-fields" .Form}}
    <button class="button">Sign in</button>
  </form>
  {{end}}
</main>
{{end}}
