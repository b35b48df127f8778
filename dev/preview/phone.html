<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Cuelight</title>
  </head>
  <body>
    <div id="root"></div>
    <div id="system-bars" aria-hidden="true"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
