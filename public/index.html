<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF3E6" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1A110B" media="(prefers-color-scheme: dark)" />
    <meta name="description" content="شاي مضبوط في كل مرة، لأي كمية من الماء." />
    <meta property="og:title" content="رفيق الشاي" />
    <meta property="og:image" content="/api/media/link-preview" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #faf3e6;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1a110b;
        }
      }
    </style>
  </head>
  <body>
    <noscript>يحتاج التطبيق إلى تفعيل JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
