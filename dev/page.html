<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Todo a Mano</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <main id="phone">
      <div id="app"></div>
      <div id="alert"></div>
    </main>
    <aside id="controls" lang="en" aria-label="Preview controls"></aside>
    <script src="/app.js"></script>
  </body>
</html>
