<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#ffffff"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#141719"
      media="(prefers-color-scheme: dark)"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* In the app's own fonts, so that they are ready when its first screen is. */
      .splash {
        display: grid;
        gap: 4px;
        margin: auto;
        padding: 16px;
        font:
          1rem -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        text-align: center;
      }
      .splash b {
        font-size: 1.25rem;
      }
    </style>
  </head>
  <body>
    <noscript>College Visit Tracker needs JavaScript.</noscript>
    <div id="root">
      <p class="splash"><b>College Visit Tracker</b> Opening…</p>
    </div>
  </body>
</html>
