<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Development identity provider</title>
  </head>
  <body style="max-width:360px;margin:48px auto;padding:0 16px;font:16px/2 sans-serif">
    <h1 style="font-size:20px">Development identity provider</h1>
    <form method="post" action="{{ action }}">
      {% if hidden_fields %}
        {% for name, value in hidden_fields.items() %}
          <input type="hidden" name="{{ name }}" value="{{ value }}">
        {% endfor %}
        <button>Return to Dormer</button>
      {% else %}
        <label>Work email <input name="email" type="email" required autofocus></label>
        <button>Sign in</button>
      {% endif %}
    </form>
  </body>
</html>
