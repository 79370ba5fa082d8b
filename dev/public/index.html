<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      /*
       * A page cannot set env(safe-area-inset-*), which is zero in a frame. An element that is
       * padded by it gets the heights of the drawn status bar and home bar instead.
       */
      [style*='env(safe-area-inset-top)'] {
        padding-top: var(--status-bar-height) !important;
        padding-bottom: var(--home-bar-height) !important;
      }

      :root {
        --status-bar-height: 47px;
        --home-bar-height: 34px;
      }

      /* Phones this short have a home button and no notch. */
      @media (max-height: 700px) and (max-width: 839px) {
        :root {
          --status-bar-height: 20px;
          --home-bar-height: 0px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
