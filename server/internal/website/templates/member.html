{{define "body"}}
{{template "header" .}}
{{$member := .Data.Member}}
<main class="container stack">
  {{template "back-link" makeMap "Path" "/team" "Label" "Team"}}
  {{template "messages" .}}
  {{if not $member.Active}}
  {{template "warning" (printf "%s is inactive and can't sign in." $member.Name)}}
  {{template "future-jobs" .}}
  {{end}}
  {{if .Session.CanManage $member.Role}}
  <div class="columns">
    <form class="card stack" method="post" action="/team/members/{{$member.ID}}">
      <div class="stack tight"><h2>Role and permissions</h2><p class="muted">{{$member.Email}}</p></div>
      {{template "role-field" makeMap "Form" .Form "CanChooseOwner" .Session.IsOwner}}
      {{template "checkbox" makeMap "Form" .Form "Name" "tapToPayEligible" "Label" "Can take card payments" "Hint" "On their own phone, while card acceptance is on for the business."}}
      <div class="actions"><button class="button">Save changes</button></div>
    </form>
    <section class="card stack">
      <h2>Access</h2>
      {{if $member.Active}}
      <form class="stack tight" method="post" action="/team/members/{{$member.ID}}/reset-link">
        <button class="button secondary">{{template "icon" "key-variant"}}Get a password reset link</button>
        <p class="muted">For a forgotten password. You pass the link on yourself.</p>
      </form>
      <form class="stack tight" method="post" action="/team/members/{{$member.ID}}/sign-out">
        <button class="button secondary">{{template "icon" "cellphone-remove"}}Sign out their devices</button>
        <p class="muted">For a lost phone. Each phone erases its copy of your records when it next connects.</p>
      </form>
      <a class="button danger" href="/team/members/{{$member.ID}}/deactivate">{{template "icon" "account-cancel"}}Deactivate…</a>
      {{else}}
      <form class="stack tight" method="post" action="/team/members/{{$member.ID}}/reactivate">
        <button class="button secondary">Reactivate</button>
        <p class="muted">They sign in again with their old password.</p>
      </form>
      {{end}}
    </section>
  </div>
  {{else}}
  {{template "info" "Only an owner can change another owner's role or access."}}
  {{end}}
</main>
{{end}}
