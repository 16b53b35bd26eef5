<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="/src/mark.svg" />
    <title>Hitohi</title>
  </head>
  <body>
    <div id="root">
      <img src="/src/mark.svg" alt="Hitohi" class="mx-auto mt-20 size-14 animate-pulse" />
    </div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
