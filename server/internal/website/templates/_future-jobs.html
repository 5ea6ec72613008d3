{{define "future-jobs"}}
{{with .Data.FutureJobs}}
<section class="card stack">
  <div class="stack tight">
    <h2>{{formatCount (index . 0).TotalCount "upcoming job"}} to reassign</h2>
    <p class="muted">They stay on the schedule. In the app, open Schedule and choose {{$.Data.Member.Name}} to reassign them.</p>
  </div>
  <ul class="list">
    {{range .}}
    <li class="list-item">
      <span class="avatar tone-info">{{template "icon" "calendar-clock"}}</span>
      <span class="grow stack tight"><strong>{{.Title}}</strong> <span class="muted">{{$.Session.FormatTime .StartAt}} · {{.ClientName}}</span></span>
    </li>
    {{end}}
  </ul>
  {{if gt (index . 0).TotalCount (len .)}}<p class="muted">The first {{len .}} are shown.</p>{{end}}
</section>
{{end}}
{{end}}
