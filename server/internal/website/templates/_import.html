{{/* import-counts takes AddedCount, AddedLabel and Remarks. */}}
{{define "import-counts"}}
{{$skippedCount := len (.Remarks.Filter "skipped")}}
<dl class="statistics">
  <div class="tone-success"><dt>{{.AddedLabel}}</dt><dd>{{formatNumber .AddedCount}}</dd></div>
  <div class="tone-neutral"><dt>Already clients</dt><dd>{{formatNumber (len (.Remarks.Filter "duplicate"))}}</dd></div>
  <div class="tone-{{if $skippedCount}}danger{{else}}neutral{{end}}"><dt>Rows left out</dt><dd>{{formatNumber $skippedCount}}</dd></div>
</dl>
{{end}}

{{define "import-remarks"}}
{{if .}}
<div>
  {{template "remark-list" makeMap "Title" "Rows left out" "Tone" "danger" "Remarks" (.Filter "skipped") "IsOpen" true}}
  {{template "remark-list" makeMap "Title" "Values moved to notes" "Tone" "warning" "Remarks" (.Filter "warning")}}
  {{template "remark-list" makeMap "Title" "Already clients" "Tone" "neutral" "Remarks" (.Filter "duplicate")}}
</div>
{{end}}
{{end}}

{{define "remark-list"}}
{{if .Remarks}}
{{$shownRemarks := limitRemarks .Remarks}}
<details{{if and .IsOpen (le (len .Remarks) 5)}} open{{end}}>
  <summary>{{.Title}} ({{formatNumber (len .Remarks)}})</summary>
  <ul class="list">
    {{range $shownRemarks}}
    <li class="list-item"><span class="chip line-number tone-{{$.Tone}}">Line {{.Line}}</span> <span class="grow">{{.Message}}</span></li>
    {{end}}
    {{if lt (len $shownRemarks) (len .Remarks)}}<li class="list-item muted">The first {{len $shownRemarks}} are shown. The report after the import lists them all.</li>{{end}}
  </ul>
</details>
{{end}}
{{end}}
