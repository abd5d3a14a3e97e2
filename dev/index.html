<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Machikoe preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./shell/shell.css" />
  </head>
  <body>
    <iframe class="phone" src="./app.html" title="Machikoe"></iframe>
    <aside id="controls"></aside>
    <script type="module" src="./shell/main.tsx"></script>
  </body>
</html>
