<!doctype html>
<html lang="en-US">
  <head>
    <meta charset="utf-8" />
    <title>{% block title %}{% endblock %}</title>
  </head>
  <body class="{% block body_class %}{% endblock %}">
    <div class="footer-text">{% block footer %}{{ self.title() }}{% endblock %}</div>
    {% block content %}{% endblock %}
  </body>
</html>
