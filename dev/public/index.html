<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Vanfolk</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
        background: #14181f;
      }
      @media (prefers-color-scheme: light) {
        html,
        body,
        #root {
          background: #f5f6f9;
        }
      }
      body {
        text-size-adjust: calc(var(--font-scale, 1) * 100%);
      }
      #root {
        display: flex;
      }
      /* A phone draws neither scroll bars that take up space nor a focus ring on text inputs. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
        min-width: 0;
      }
      /* On a phone, a multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      .phone-frame {
        width: 390px;
        height: min(844px, 100vh - 48px);
        margin: auto;
        border: 8px solid #313843;
        border-radius: 28px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
