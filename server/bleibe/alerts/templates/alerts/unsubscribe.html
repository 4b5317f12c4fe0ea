<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ title }} · Bleibe</title>
    <style>
      body {
        margin: 0;
        background: #f9fafb;
        color: #111827;
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
      header {
        padding: 1.5rem 1rem 4rem;
        background: #f36031;
        color: #fff;
        font-size: 1.75rem;
        font-weight: 700;
        text-align: center;
      }
      main {
        box-sizing: border-box;
        width: min(100% - 2rem, 28rem);
        margin: -2.5rem auto 0;
        padding: 1.5rem;
        border: 1px solid #e5e7eb;
        border-radius: 1rem;
        background: #fff;
      }
      h1 {
        margin: 0;
        font-size: 1.375rem;
        line-height: 1.3;
      }
      button {
        width: 100%;
        min-height: 3rem;
        border: 0;
        border-radius: 0.75rem;
        background: #cc3f0c;
        color: #fff;
        font: inherit;
        font-weight: 700;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <header>Bleibe</header>
    <main>
      <h1>{{ title }}</h1>
      <p>{{ text }}</p>
      {% if button_label %}
      <form method="post"><button>{{ button_label }}</button></form>
      {% endif %}
    </main>
  </body>
</html>
