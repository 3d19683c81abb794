<!DOCTYPE html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; }
      #root { display: flex; flex: 1; }
      /* The splash screen, until the app has drawn itself. */
      #root:empty { align-items: center; justify-content: center; background: #1A4BC4; }
      #root:empty::after { content: 'Mietfluss'; color: #FFFFFF; font: 700 26px system-ui, sans-serif; }
      @media (prefers-color-scheme: dark) { #root:empty { background: #16327D; } }
    </style>
  </head>
  <body>
    <noscript>Mietfluss needs JavaScript. <span lang="de">Mietfluss braucht JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>
