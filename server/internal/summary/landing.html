<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
    <title>{{.Text.AppName}}</title>
    <style>
      :root {
        --background: #f5f6f9;
        --text: #171a21;
        --muted: #5f6775;
        --primary: #252c3d;
        --accent: #a85400;
        --accent-container: #fff1de;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #111319;
          --text: #eff1f5;
          --muted: #9ca4b2;
          --primary: #e4e8f1;
          --accent: #ffb85c;
          --accent-container: #3b2a12;
        }
      }
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        margin: 0;
        background: var(--background);
        color: var(--text);
        font:
          15px/1.5 Pretendard,
          system-ui,
          sans-serif;
        text-align: center;
        word-break: keep-all;
      }
      main {
        max-width: 320px;
        padding: 24px;
      }
      svg {
        padding: 20px;
        border-radius: 24px;
        background: var(--accent-container);
        fill: none;
        stroke: var(--accent);
        stroke-width: 2;
        stroke-linecap: round;
        stroke-linejoin: round;
      }
      h1 {
        margin: 20px 0 8px;
        font-size: 22px;
      }
      p {
        margin: 0;
        color: var(--muted);
      }
      a {
        display: block;
        margin: 32px 0 16px;
        padding: 16px;
        border-radius: 20px;
        background: var(--primary);
        color: var(--background);
        font-weight: 700;
        text-decoration: none;
      }
      a:active {
        opacity: 0.8;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="40" height="40" viewBox="0 0 24 24" aria-hidden="true">
        <rect x="3" y="5" width="18" height="16" rx="3" />
        <path d="M8 3v4M16 3v4M8.5 14l2.5 2.5 4.5-5" />
      </svg>
      <h1>{{.Text.Heading}}</h1>
      <p>{{.Text.Description}}</p>
      <a href="duedam://home">{{.Text.Button}}</a>
      <p><small>{{.Text.Hint}}</small></p>
    </main>
  </body>
</html>
