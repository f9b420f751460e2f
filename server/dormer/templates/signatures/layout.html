<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Dormer</title>
    <link rel="stylesheet" href="../signing-assets/signing.css">
  </head>
  <body>
    <header class="brand">Dormer</header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
