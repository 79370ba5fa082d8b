<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Furrow Pro portal</title>
    <link rel="icon" href="/assets/logo.svg" vite-ignore />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body class="bg-background text-foreground antialiased">
    <noscript>Turn on JavaScript to use the Furrow portal.</noscript>
    <div id="root"></div>
  </body>
</html>
