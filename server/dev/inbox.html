<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    {{if not .}}<meta http-equiv="refresh" content="2" />{{end}}
    <title>Dev inbox · Vanfolk</title>
    <link rel="icon" href="/icon.jpg" />
    <style>
      body { max-width: 640px; margin: 0 auto; padding: 20px; background: #14181f; color: #f8f8f8; font: 16px/1.5 system-ui, sans-serif; }
      h1 { margin-bottom: 0; }
      p, small { color: #aeb8ca; }
      a { color: #a370f7; }
      details { margin-top: 12px; overflow: hidden; border-radius: 12px; background: #1c212b; }
      summary { padding: 16px; cursor: pointer; }
      small { display: block; }
      iframe { display: block; width: 100%; height: 560px; border: 0; }
    </style>
  </head>
  <body>
    <h1>Dev inbox</h1>
    <p>Every email that the dev server has sent since it started. <a href="">Refresh</a></p>
    {{range $index, $message := .}}
    <details {{if eq $index 0}}open{{end}}>
      <summary><strong>{{.Subject}}</strong><small>To {{.To}} at {{.ReceivedAt.Format "15:04:05"}}</small></summary>
      <iframe title="{{.Subject}}" srcdoc="<base target='_blank'>{{.HTML}}"></iframe>
    </details>
    {{else}}
    <p>No email yet. Sign in to the app with any address.</p>
    {{end}}
  </body>
</html>
