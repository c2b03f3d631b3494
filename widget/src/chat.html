<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Chat</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/widget/chat.css" />
    <script src="/widget/chat.js" defer></script>
  </head>
  <body>
    <noscript>This chat needs JavaScript.</noscript>
  </body>
</html>
