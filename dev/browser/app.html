<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Sangu</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./controls.css" />
    <link rel="stylesheet" href="./app.css" />
  </head>
  <body>
    <div id="root"><p class="notice">Starting the preview…</p></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
