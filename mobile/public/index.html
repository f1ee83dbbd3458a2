<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FFFFFF" />
    <meta name="color-scheme" content="only light" />
    <title>Quotation Admin</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f4f7f5;
      }
      #root {
        display: flex;
      }
      /* Seen until the app covers it. */
      body::before {
        content: 'Quotation Admin' / '';
        position: fixed;
        inset: 45% 0 auto;
        z-index: -1;
        text-align: center;
        color: #346556;
        font:
          800 16px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
      }
    </style>
    <link rel="preload" href="/app/icons.woff2" as="font" type="font/woff2" crossorigin />
  </head>
  <body>
    <noscript>Quotation Admin needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
