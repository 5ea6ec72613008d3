{{define "body"}}
{{template "header" .}}
<main class="container stack">
  {{template "messages" .}}
  <div class="columns">
    {{with .Data.Steps}}
    <section class="card stack">
      <h2>Get your crew working</h2>
      <ol class="list">
        {{range .}}
        <li>
          <a class="list-item" href="{{.Path}}">
            {{if .IsDone}}
            <span class="avatar tone-success">{{template "icon" "check"}}<span class="visually-hidden">Done:</span></span>
            {{else}}
            <span class="avatar tone-info">{{template "icon" .Icon}}</span>
            {{end}}
            <span class="grow stack tight"><strong>{{.Title}}</strong> <span class="muted">{{.Description}}</span></span>
            {{template "icon" "chevron-right"}}
          </a>
        </li>
        {{end}}
      </ol>
    </section>
    {{end}}
    <section class="card stack">
      <h2>Sign in on your phone</h2>
      <p>Jobs, clients and invoices are in the Tallyvan app. Open it, enter this server address, and sign in as <strong>{{.Session.Member.Email}}</strong>.</p>
      {{template "copy-field" makeMap "Label" "Server address" "Value" .Data.ServerURL}}
    </section>
  </div>
</main>
{{end}}
