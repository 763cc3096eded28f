<!doctype html>
<html lang="pl">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F5F6F8" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      * {
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      /* Inactive tabs stay mounted behind the active one. This takes them out of the Tab order. */
      [aria-hidden='true'] main {
        visibility: hidden;
      }
      main {
        outline: none;
      }
      :focus-visible:not(input, textarea, main) {
        outline: 2px solid var(--focus-color);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Włącz JavaScript, aby korzystać z aplikacji. Turn on JavaScript to use the app.</noscript>
    <div id="root"></div>
  </body>
</html>
