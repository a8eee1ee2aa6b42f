<!doctype html>
<html lang="bs">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Kvadrat</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--action);
        outline-offset: 1px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Kvadrat treba JavaScript. Kvadrat needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
