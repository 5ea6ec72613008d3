{{define "body"}}
{{template "header" .}}
{{$member := .Data.Member}}
<main class="container">
  <div class="single-column stack">
    {{template "messages" .}}
    <form class="card stack" method="post">
      <p>{{$member.Name}} will be signed out, and their phones will erase your records when they next connect. Their past jobs, notes and payments stay. You can reactivate them later.</p>
      {{if not .Data.FutureJobs}}<p class="muted">They have no upcoming jobs.</p>{{end}}
      <div class="actions">
        <button class="button danger">Deactivate</button>
        <a class="button secondary" href="/team/members/{{$member.ID}}">Keep active</a>
      </div>
    </form>
    {{template "future-jobs" .}}
  </div>
</main>
{{end}}
