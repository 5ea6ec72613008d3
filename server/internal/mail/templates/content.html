{{- /* Mail clients drop style sheets and modern layout, so this uses tables, inline styles and <br>. */ -}}
{{define "lines"}}{{range $index, $line := splitLines .}}{{if $index}}<br>{{end}}{{$line}}{{end}}{{end -}}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{.Heading}}</title>
</head>
<body style="margin:0;padding:16px 12px;background:#f1f2f7">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;table-layout:fixed;word-wrap:break-word;background:#ffffff;border-radius:12px;color:#121820;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<tr><td style="padding:18px 24px;background:#085ca7;border-radius:12px 12px 0 0">
<h1 style="margin:0;color:#ffffff;font-size:20px;line-height:1.3">{{.Heading}}</h1>
</td></tr>
<tr><td style="padding:24px 24px 8px">
{{with .RecipientName}}<p style="margin:0 0 16px">Hello {{.}},</p>{{end}}
<p style="margin:0 0 16px">{{template "lines" .Introduction}}</p>
{{with .Details}}
<div style="margin:0 0 20px;padding:12px 16px 4px;background:#f1f5fb;border-radius:8px">
{{range .}}<p style="margin:0 0 8px"><span style="color:#56606e;font-size:14px">{{.Label}}</span><br><strong style="font-size:18px">{{template "lines" .Value}}</strong></p>
{{end}}</div>
{{end}}
{{with .Link}}
<table role="presentation" cellpadding="0" cellspacing="0" style="margin:0 0 24px"><tr><td style="background:#085ca7;border-radius:8px">
<a href="{{.URL}}" style="display:inline-block;padding:12px 24px;color:#ffffff;font-size:16px;line-height:24px;font-weight:600;text-decoration:none">{{.Label}}</a>
</td></tr></table>
{{end}}
{{range .Sections}}
<h2 style="margin:0;font-size:16px">{{.Label}}</h2>
<p style="margin:0 0 16px">{{template "lines" .Value}}</p>
{{end}}
{{with .Closing}}<p style="margin:0 0 16px">{{.}}</p>{{end}}
</td></tr>
{{with .Signature}}
<tr><td style="padding:16px 24px;border-top:1px solid #dde1ea;color:#56606e;font-size:14px">
{{range $index, $line := .}}{{if $index}}<br>{{end}}{{$line}}{{end}}
</td></tr>
{{end}}
</table>
</body>
</html>
