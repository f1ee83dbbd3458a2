<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>Quotation desk</title>
    <link rel="icon" href="/app/favicon.ico" />
    <link rel="stylesheet" href="/desk/desk.css" />
    <script type="module" src="/desk/main.js"></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript>The desk needs JavaScript.</noscript>
  </body>
</html>
