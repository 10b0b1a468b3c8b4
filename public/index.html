<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" content="#FAF6F0" />
    <link rel="icon" href="vendor/icons/favicon.png" />
    <link rel="apple-touch-icon" href="vendor/icons/web-maskable-512.png" />
    <link rel="manifest" href="manifest.webmanifest" />
    <title>Butterdish</title>
    <style>
      html,
      body {
        height: 100%;
      }
      html {
        background: var(--page-color, #faf6f0);
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: var(--page-color, #191015);
        }
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
      }
      textarea {
        field-sizing: content;
      }
      html :focus-visible {
        outline: 3px solid var(--focus-color);
        outline-offset: 2px;
      }
      html :is(input, textarea):focus-visible {
        outline-offset: -2px;
      }
      html [tabindex="-1"]:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Butterdish needs JavaScript to open your recipe box.</noscript>
    <div id="root"></div>
  </body>
</html>
