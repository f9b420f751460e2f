{% extends "pdf/layout.html" %}
{% from "pdf/macros.html" import fact_row %}
{% block title %}{{ heading }} · {{ terms.property.address }}{% endblock %}
{% block body_class %}unnumbered{% endblock %}
{% block content %}
<p class="muted">{{ terms.buyer_agent.brokerage_name or "" }}</p>
<h1>{{ heading }}</h1>
<p class="subtitle">{{ address }}{% if mls_number %} · MLS {{ mls_number }}{% endif %}</p>
<table class="facts">
  {% for line in key_lines %}{{ fact_row(line.label, line.text) }}{% endfor %}
  {{ fact_row("Waived", waived_labels) }}
  {{ fact_row("Contact", contact) }}
</table>
<p class="muted">This cover is a guide. The documents that follow control.</p>

{% if changes %}
<h2>What changed</h2>
<table class="facts">
  {% for change in changes %}
  <tr><th>{{ change.label }}</th><td class="user-text">{{ change.new_text|truncate(200) }} <span class="muted">(was {{ change.old_text|truncate(200) }})</span></td></tr>
  {% endfor %}
</table>
{% endif %}

<h2>In this packet</h2>
<table>
  {% for title, page_count in contents %}
  <tr><td class="user-text">{{ title }}</td><td class="amount muted">{{ page_count }} page{{ "s" if page_count != 1 }}</td></tr>
  {% endfor %}
</table>

{% if pending_titles %}
<h2>To follow</h2>
<ul>{% for title in pending_titles %}<li class="user-text">{{ title }}</li>{% endfor %}</ul>
{% endif %}
{% endblock %}
