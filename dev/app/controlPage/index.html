<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hail Alert Weather: development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/page.css" />
    <script src="/dev/page.js" defer></script>
  </head>
  <body></body>
</html>
