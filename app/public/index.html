<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        flex: 1;
        display: grid;
        place-items: center;
        background: #0d1b2a;
        color: #fff;
        font: 600 1.75rem sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Ative o JavaScript para usar o Guichê.</noscript>
    <div id="root"><div id="splash">Guichê</div></div>
  </body>
</html>
