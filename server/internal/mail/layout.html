<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f5f6f9; color: #14181f; font: 16px/24px -apple-system, 'Segoe UI', Roboto, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px">
      <tr>
        <td style="padding: 20px 28px; border-radius: 12px 12px 0 0; background: #14181f; color: #f8f8f8; font-size: 22px; font-weight: 700">
          Van<span style="color: #a370f7">folk</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 12px 12px; background: #ffffff">
          <h1 style="margin: 0; font-size: 24px; line-height: 30px">{{.Heading}}</h1>
          {{range .Paragraphs}}
          <p style="margin: 12px 0 0">{{.}}</p>
          {{end}}
          {{with .Action}}
          <a href="{{.URL}}" style="display: block; margin-top: 24px; padding: 14px; border-radius: 12px; background: #6d3bd1; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{.Label}}</a>
          {{end}}
          {{with .Code}}
          <p style="margin: 24px 0 8px; color: #566072; font-size: 14px">{{.Label}}</p>
          <p style="margin: 0; padding: 16px; border-radius: 8px; background: #f5f6f9; font: 700 24px/28px Menlo, Consolas, monospace; letter-spacing: 3px; text-align: center">{{.Value}}</p>
          {{end}}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 28px; color: #566072; font-size: 12px; line-height: 18px">
          {{.Footer}}
          {{with .Unsubscribe}}<a href="{{.URL}}" style="color: #6d3bd1">{{.Label}}</a>{{end}}
        </td>
      </tr>
    </table>
  </body>
</html>
