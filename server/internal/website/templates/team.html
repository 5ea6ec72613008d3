{{define "body"}}
{{template "header" .}}
<main class="container stack">
  {{template "messages" .}}
  <div class="columns">
    <div class="stack">
      <section class="card stack">
        <div class="row spread">
          <h2>Members</h2>
          <a class="phone-only back-link" href="#invite">Invite someone</a>
        </div>
        <ul class="list">
          {{range .Data.Members}}
          <li>
            <a class="list-item" href="/team/members/{{.ID}}">
              <span class="avatar tone-{{if .Active}}info{{else}}neutral{{end}}" aria-hidden="true">{{getInitials .Name}}</span>
              <span class="grow row spread">
                <span class="stack tight list-text"><strong>{{.Name}}</strong> <span class="muted">{{getRoleLabel .Role}}<span class="desktop-only"> · {{.Email}}</span></span></span>
                {{if not .Active}}{{template "chip" makeMap "Tone" "neutral" "Icon" "cancel" "Text" "Inactive"}}
                {{else if .TapToPayEligible}}{{template "chip" makeMap "Tone" "success" "Icon" "contactless-payment" "Text" "Takes cards"}}{{end}}
              </span>
              {{template "icon" "chevron-right"}}
            </a>
          </li>
          {{end}}
        </ul>
      </section>
      {{with .Data.Invitations}}
      <section class="card stack">
        <h2>Invited</h2>
        <ul class="list">
          {{range .}}
          <li class="list-item">
            <span class="avatar desktop-only tone-warning">{{template "icon" "clock-outline"}}</span>
            <div class="grow row spread">
              <span class="stack tight"><strong>{{.Name}}</strong> <span class="muted">{{.Email}}</span> <span class="muted">{{getRoleLabel .Role}}{{if .IsExpired}} · Link expired{{end}}</span></span>
              {{if $.Session.CanManage .Role}}
              <form class="row" method="post" action="/team/invitations">
                <input type="hidden" name="name" value="{{.Name}}">
                <input type="hidden" name="email" value="{{.Email}}">
                <input type="hidden" name="role" value="{{.Role}}">
                <button class="button secondary" aria-label="New link for {{.Name}}">New link</button>
                <button class="button plain" formaction="/team/invitations/{{.ID}}/cancel" aria-label="Cancel invitation for {{.Name}}">Cancel</button>
              </form>
              {{end}}
            </div>
          </li>
          {{end}}
        </ul>
      </section>
      {{end}}
    </div>
    <form class="card stack" id="invite" method="post" action="/team/invitations">
      <h2>Invite someone</h2>
      {{template "input" makeMap "Form" .Form "Name" "name" "Label" "Name"}}
      {{template "input" makeMap "Form" .Form "Name" "email" "Label" "Email" "Type" "email"}}
      {{template "role-field" makeMap "Form" .Form "CanChooseOwner" .Session.IsOwner}}
      {{if .Data.IsMailConfigured}}
      <button class="button" name="delivery" value="mail">{{template "icon" "send"}}Send invitation</button>
      <button class="button secondary">{{template "icon" "link-variant"}}Get a link to copy</button>
      {{else}}
      <button class="button">{{template "icon" "link-variant"}}Get a link to copy</button>
      <p class="muted">This server doesn't send email, so you pass the link on yourself.</p>
      {{end}}
    </form>
  </div>
</main>
{{end}}
