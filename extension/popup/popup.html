<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Butterdish</title>
    <link rel="icon" href="extension-32.png" />
    <link rel="stylesheet" href="popup.css" />
  </head>
  <body>
    <main aria-live="polite"></main>
    <script src="popup.js"></script>
  </body>
</html>
