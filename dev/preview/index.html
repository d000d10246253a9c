<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Akin preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: light-dark(#d9d9d9, #242424);
      }
      iframe {
        box-sizing: border-box;
        width: 100%;
        height: 100dvh;
        border: 0;
        background: light-dark(#fff, #000);
      }
      @media (min-width: 500px) {
        iframe {
          width: 390px;
          height: min(844px, 100dvh - 32px);
          padding: 32px 0 20px;
          border-radius: 32px;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Akin" src="./app.html"></iframe>
  </body>
</html>
