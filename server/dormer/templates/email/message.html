{% extends "email/layout.html" %}
{% block title %}{{ content.heading }}{% endblock %}
{% block body %}
  <h1 style="margin:0;font-size:22px;line-height:28px;color:#0F172A">{{ content.heading }}</h1>
  {% for paragraph in content.paragraphs %}
    <p style="margin:12px 0 0;white-space:pre-line">{{ paragraph }}</p>
  {% endfor %}
  {% if content.highlight %}
    <p style="margin:20px 0 0;padding:16px;background:#F1F4F8;border-radius:12px;text-align:center;font-size:34px;font-weight:600;letter-spacing:4px;color:#0F172A">{{ content.highlight }}</p>
  {% endif %}
  {% if content.link %}
    <p style="margin:24px 0 0"><a href="{{ content.link.url }}" style="display:inline-block;padding:14px 28px;border-radius:26px;background:#0459D6;color:#FFFFFF;font-weight:600;text-decoration:none">{{ content.link.label }}</a></p>
  {% endif %}
{% endblock %}
{% block footer %}{{ content.footnote or "" }}{% endblock %}
