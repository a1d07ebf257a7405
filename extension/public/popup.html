<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Add to Verbena</title>
    <link rel="stylesheet" href="styles.css" />
    <script src="popup.js" defer></script>
  </head>
  <body></body>
</html>
