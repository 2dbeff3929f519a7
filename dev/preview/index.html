<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Peaberry preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        font: 14px system-ui;
      }
      body {
        margin: 24px;
        background: light-dark(#ecdfcb, #2b211a);
      }
      main {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 40px;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 64px);
        border: 8px solid #111;
        border-radius: 52px;
      }
      aside {
        width: 260px;
      }
      label {
        display: grid;
        gap: 4px;
        margin-bottom: 16px;
      }
      select {
        width: 100%;
        padding: 8px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <script src="/dev/preview/controls.bundle?platform=web&dev=true"></script>
  </body>
</html>
