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
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      .phone * {
        scrollbar-width: none;
      }
      body:not(.phone) #root:empty::before {
        content: 'Compiling Everyroll…';
        margin: auto;
        font: 700 16px system-ui;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
