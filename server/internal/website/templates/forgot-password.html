{{define "body"}}
{{template "brand-header" .Title}}
<main class="container narrow">
  {{if not .Data.IsMailConfigured}}
  <div class="card stack centered">
    <span class="avatar large tone-info">{{template "icon" "key-variant"}}</span>
    <h2>Ask an owner for a reset link</h2>
    <p>This server doesn't send email. An owner of your business can copy a reset link for you from the Team page.</p>
    <a class="button secondary" href="/sign-in">Back to sign in</a>
  </div>
  {{else if .Data.IsSent}}
  <div class="card stack centered">
    <span class="avatar large tone-info">{{template "icon" "email-outline"}}</span>
    <h2>Check your email</h2>
    <p role="status">If that address has an account, a reset link is on its way. It works once, for one hour.</p>
    <a class="button secondary" href="/sign-in">Back to sign in</a>
  </div>
  {{else}}
  <form class="card stack" method="post" action="/forgot-password">
    <p>Enter the email you sign in with, and we'll send you a link to choose a new password.</p>
    {{template "input" makeMap "Form" .Form "Name" "email" "Label" "Email" "Type" "email" "Autocomplete" "username"}}
    <button class="button">Send reset link</button>
    <a class="button plain" href="/sign-in">Back to sign in</a>
  </form>
  {{end}}
</main>
{{end}}
