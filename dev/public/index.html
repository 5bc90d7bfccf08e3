<!doctype html>
<!-- The optional closing body tag is omitted: Expo would inject the phone entry before it. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Wishfall</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <script src="/dev/index.bundle?platform=web&dev=true" defer></script>
  </head>
  <body>
    <div id="root"></div>
