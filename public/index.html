<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Ribbonbook</title>
    <meta name="description" content="An offline journal of the gifts you give and receive" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#FFFFFF" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#1C1C1E" />
    <meta name="format-detection" content="telephone=no" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      /* The page colours of theme/colors.ts, for the moment before the app has loaded. */
      body {
        margin: 0;
        overflow: hidden;
        background-color: #f5f5f5;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background-color: #000000;
        }
      }
      /* Pulling a form down must not reload the page. */
      html {
        overscroll-behavior-y: none;
      }
      /* Lines break between phrases in Japanese, and between words in Korean. */
      html:lang(ja) {
        word-break: auto-phrase;
      }
      html:lang(ko) {
        word-break: keep-all;
      }
      /* The date field draws its own icon. */
      input::-webkit-calendar-picker-indicator {
        display: none;
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Ribbonbook needs JavaScript.</p>
      <p lang="ja">Ribbonbookを使うにはJavaScriptを有効にしてください。</p>
      <p lang="ko">Ribbonbook을 사용하려면 JavaScript를 켜 주세요.</p>
      <p lang="zh-Hans">请启用 JavaScript 以使用 Ribbonbook。</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
