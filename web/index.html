<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Signed service reports for coffee machines." />
    <meta name="theme-color" content="#F7EFE8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#17100C" media="(prefers-color-scheme: dark)" />
    <title>Brewslip</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/styles.css" />
  </head>
  <body>
    <noscript>Brewslip needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
