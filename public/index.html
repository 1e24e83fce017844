<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="strict-origin" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        /* As on a phone, a double tap selects no text. */
        user-select: none;
      }
      /* Or a swipe that misses a card would go back or forward in history. */
      div {
        touch-action: pan-y pinch-zoom;
      }
      /*
        The router takes a covered screen out of layout, so a list there would
        measure itself as empty and lose its place. Here a covered screen or
        tab keeps its layout, as on a phone, and is only not drawn.
      */
      [aria-hidden='true']:is(
        [style*='display: none'],
        [style*='z-index: -1']
      ) {
        display: flex !important;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
