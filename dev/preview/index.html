<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Tallyvan</title>
    <link rel="icon" href="data:," />
    <link
      rel="stylesheet"
      href="assets/node_modules/@fontsource/roboto/400.css"
    />
    <link
      rel="stylesheet"
      href="assets/node_modules/@fontsource/roboto/500.css"
    />
    <link
      rel="stylesheet"
      href="assets/node_modules/@fontsource/roboto/600.css"
    />
    <link
      rel="stylesheet"
      href="assets/node_modules/@fontsource/roboto/700.css"
    />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A list in a screen with display: none would measure its rows as zero high and render every one. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="bundle.js"></script>
  </body>
</html>
