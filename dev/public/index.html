<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>ShotDocket</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        position: relative;
        display: flex;
        flex-direction: column;
      }
      /* A multiline field grows with its text on a phone. */
      #root textarea {
        field-sizing: content;
        resize: none;
      }
      @media (min-width: 520px) {
        body {
          display: grid;
          place-items: center;
          background: #23302f;
        }
        #root {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 28px;
          box-shadow: 0 0 0 8px #0c1211;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
