<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Home Dinner Sharing</title>
    <base href="/" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Share tonight's home-cooked dinner with your neighbours." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#fbf4e9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1b1512" media="(prefers-color-scheme: dark)" />
    <meta name="format-detection" content="telephone=no" />
    <link rel="icon" href="icons/icon.svg" />
    <link rel="apple-touch-icon" href="icons/apple-touch-icon.png" />
    <link rel="manifest" href="manifest.webmanifest" />
  </head>
  <body>
    <app-root></app-root>
    <noscript>Home Dinner Sharing needs JavaScript.</noscript>
  </body>
</html>
