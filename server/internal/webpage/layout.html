<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#14181f" />
    <title>{{.Title}} · Vanfolk</title>
    <link rel="icon" href="/icon.jpg" />
    {{if not .IsIndexable}}<meta name="robots" content="noindex" />{{end}}
    {{with .Preview}}
    <meta name="description" content="{{.Description}}" />
    <meta property="og:site_name" content="Vanfolk" />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="{{$.Title}}" />
    <meta property="og:description" content="{{.Description}}" />
    <meta property="og:url" content="{{.URL}}" />
    <meta property="og:image" content="{{.ImageURL}}" />
    {{end}}
    <style>
      :root { color-scheme: dark; }
      * { box-sizing: border-box; }
      body { max-width: 600px; margin: 0 auto; padding: 20px; background: #14181f; color: #f8f8f8; font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
      header { display: flex; align-items: center; gap: 12px; margin: 4px 0 20px; font-size: 20px; font-weight: 700; }
      header img { border-radius: 10px; }
      main { overflow: hidden; border-radius: 12px; background: #1c212b; }
      main > img { display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: cover; }
      article { padding: 20px; }
      h1 { margin: 0; font-size: 24px; line-height: 1.25; }
      h2 { margin: 24px 0 -8px; font-size: 17px; }
      p { margin: 12px 0 0; color: #aeb8ca; white-space: pre-line; }
      .subtitle { margin-top: 4px; color: #a370f7; font-weight: 600; }
      .button { display: block; width: 100%; margin-top: 20px; padding: 14px; border: 0; border-radius: 12px; background: #8250df; color: #fff; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
      .note { margin-top: 16px; font-size: 14px; text-align: center; }
      .code { padding: 14px; border-radius: 8px; background: #14181f; color: #f8f8f8; font: 700 24px ui-monospace, monospace; letter-spacing: 3px; text-align: center; user-select: all; }
      .stores { display: flex; flex-wrap: wrap; gap: 12px; margin-top: 16px; }
      .stores a { flex: 1; white-space: nowrap; padding: 10px; border: 1.5px solid; border-radius: 12px; color: #a370f7; font-weight: 600; text-align: center; text-decoration: none; }
      nav { display: flex; flex-wrap: wrap; justify-content: center; margin-top: 12px; }
      nav a { padding: 12px 8px; color: #aeb8ca; font-size: 14px; }
    </style>
  </head>
  <body>
    <header><img src="/icon.jpg" width="40" height="40" alt="" />Vanfolk</header>
    <main>
      {{with .ImageURL}}<img src="{{.}}" alt="" />{{end}}
      <article>
        <h1>{{.Title}}</h1>
        {{with .Subtitle}}<p class="subtitle">{{.}}</p>{{end}}
        {{range .Paragraphs}}<p>{{.}}</p>{{end}}
        {{range .Sections}}<h2>{{.Heading}}</h2><p>{{.Text}}</p>{{end}}
        {{with .Action}}<a class="button" href="{{.URL}}">{{.Label}}</a>{{end}}
        {{with .SubmitLabel}}<form method="post"><button class="button">{{.}}</button></form>{{end}}
        {{with .Note}}<p class="note">{{.}}</p>{{end}}
        {{with .Code}}<p class="code">{{.}}</p>{{end}}
        {{with .StoreLinks}}<div class="stores">{{range .}}<a href="{{.URL}}">{{.Label}}</a>{{end}}</div>{{end}}
      </article>
    </main>
    {{with .FooterLinks}}<nav>{{range .}}<a href="{{.URL}}">{{.Label}}</a>{{end}}</nav>{{end}}
  </body>
</html>
