<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hiking Map GPS preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
    <script>
      // A phone-sized window has no room for the panel, so it shows the app alone.
      if (window.innerWidth < 600) window.location.replace('./phone.html');
    </script>
  </head>
  <body>
    <iframe id="phone" title="Phone" src="./phone.html"></iframe>
    <aside id="panel" aria-label="Simulator"></aside>
  </body>
</html>
