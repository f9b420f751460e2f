<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#EEF2F6;color:#1E293B;font:16px/1.5 Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <div style="max-width:560px;margin:0 auto;overflow-wrap:anywhere">
      <p style="margin:0 8px 16px;font-size:20px;font-weight:700;color:#0F172A">{% block sender %}Dormer{% endblock %}</p>
      <div style="padding:28px 24px;background:#FFFFFF;border:1px solid #E2E8F0;border-radius:16px">
        {% block body %}{% endblock %}
      </div>
      <div style="margin:16px 8px 0;font-size:13px;color:#475569">{% block footer %}{% endblock %}</div>
    </div>
  </body>
</html>
