<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f3eee6;
      }
      #root {
        display: flex;
      }
      /* The navigator hides a covered screen with display: none, at which its list measures 0 and loses its place. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        content-visibility: hidden;
        pointer-events: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #152038;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
