<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Type what you ate, check the estimate, save it." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#101A13" media="(prefers-color-scheme: dark)" />
    <title>Nutrition Diary</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      /* The backdrop's colours from theme.js, shown until the app has loaded. */
      body {
        overflow: hidden;
        background: #e8f5e9;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #101a13;
        }
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Nutrition Diary needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
