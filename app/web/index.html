<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Vanbook</title>
    <link rel="icon" href="../assets/logo.svg" />
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./elements.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <noscript
      >Vanbook needs JavaScript. Turn it on and reload this page.</noscript
    >
    <div id="root"></div>
  </body>
</html>
