<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Pijom preview</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        min-width: 0;
        height: 100%;
        overflow: clip;
      }

      /* A phone shows no scrollbars, and the app draws its own focus border around inputs. */
      #root * {
        scrollbar-width: none;
      }
      #root :is(input, textarea) {
        outline: none;
      }

      #device-controls {
        display: none;
      }

      /* A window wider than the simulated tablet shows the app in a frame, with the controls beside it. */
      @media (min-width: 1200px) {
        body {
          align-items: center;
          justify-content: center;
          gap: 32px;
          background: #ded8ce;
        }
        #root {
          flex: 0 1 var(--frame-width);
          height: min(var(--frame-height), 100% - 32px);
          border-radius: 24px;
          box-shadow: 0 12px 40px rgb(0 0 0 / 20%);
        }
        #device-controls {
          display: grid;
          gap: 16px;
          color: #2e2925;
          font: 14px system-ui;
        }
        #device-controls label {
          display: grid;
          gap: 4px;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <aside id="device-controls"></aside>
  </body>
</html>
