<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1e2022" media="(prefers-color-scheme: dark)" />
    <title>Tillhouse</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <style>
      :root {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#f2f3f5, #111214);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      :focus-visible {
        outline: 2px solid light-dark(#0a7ea4, #4cc0e6);
        outline-offset: 1px;
      }
      [tabindex="-1"]:focus-visible {
        outline: none;
      }
      [data-glyph]::before {
        content: attr(data-glyph);
        display: block;
        width: 1em;
        font-family: Glyphs;
        font-weight: normal;
        line-height: 1;
      }
    </style>
  </head>
  <body>
    <noscript>Tillhouse needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
