<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta
      name="theme-color"
      content="#F3F4F8"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#110E11"
      media="(prefers-color-scheme: dark)"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Foyer</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="icon" href="/app/favicon.svg" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* A pull on a list must not reload the page. */
      html {
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        background: #f3f4f8;
      }
      #root {
        display: flex;
      }
      /* As on a phone, a long word breaks before it widens its row. */
      .flex-1,
      .shrink {
        min-width: 0;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #110e11;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Foyer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
