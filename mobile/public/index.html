<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F8F8F5" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121211" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8f8f5;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        flex: 1;
      }
      * {
        scrollbar-width: thin;
      }
      /* Cards clip their rows, so the focus ring is drawn inside. */
      :focus-visible {
        outline-offset: -2px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121211;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Crew Travel needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
