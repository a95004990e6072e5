<!doctype html>
<html lang="pt-BR">
  <meta charset="utf-8" />
  <link rel="stylesheet" href="page.css" />
  <link rel="stylesheet" href="exercises.css" />
  <body></body>
</html>
