<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Fivebar</title>
    <link rel="icon" href="./favicon.svg" />
  </head>
  <body>
    <script type="module" src="./index.ts"></script>
  </body>
</html>
