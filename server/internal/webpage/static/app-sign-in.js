'use strict';

// Hands the tokens to the app that shows this page in its web view.
window.ReactNativeWebView?.postMessage(
  document.getElementById('app-tokens').dataset.tokens,
);
