{% extends "pdf/layout.html" %}
{% block title %}Offer comparison · {{ address }}{% endblock %}
{% block content %}
<style>
  .comparison { table-layout: fixed; margin-top: 10pt; font-size: 8.5pt; }
  .comparison th, .comparison td { padding: 2.5pt 6pt; overflow-wrap: anywhere; }
  .comparison th:first-child { width: 112pt; padding-left: 0; }
  .comparison tbody th { font-weight: 400; color: #475569; }
  .comparison thead th { border-bottom: 1pt solid #0f172a; vertical-align: bottom; }
  .comparison .section th { padding-top: 9pt; font-weight: 600; color: #0459d6; }
  .comparison .section { break-after: avoid; }
  .comparison .net th, .comparison .net td { font-weight: 600; color: #0f172a; background: #eef2f6; }
  .comparison td.best { font-weight: 600; color: #15733a; }
  .comparison .status { font-weight: 400; color: #475569; }
</style>
<h1>Offer comparison</h1>
<p class="subtitle">{{ address }}</p>
<p><strong>{{ comparison.summary }}</strong></p>
<p class="muted">
  {{ comparison.net_note }} A check marks the term that favors the seller most. Contingency periods count from
  acceptance. This is a summary: read each offer in full before deciding.
</p>
{% for table_offers in offers | batch(offers_per_table) %}
{% set first_index = loop.index0 * offers_per_table %}
<table class="comparison{{ ' new-page' if not loop.first }}">
  <thead>
    <tr>
      <th></th>
      {% for offer in table_offers %}
      <th>
        {% if offer.status != "pending" %}<div class="status">{{ offer.status.value | capitalize }}</div>{% endif %}
        {{ offer.buyer_label }}
      </th>
      {% endfor %}
    </tr>
  </thead>
  <tbody>
    {% for section in comparison.sections %}
    <tr class="section"><th colspan="{{ table_offers | length + 1 }}">{{ section.title }}</th></tr>
    {% for row in section.rows %}
    <tr class="{{ 'net' if row.is_total }}">
      <th>{{ row.label }}</th>
      {% for cell in row.cells[first_index:first_index + offers_per_table] %}
      <td class="user-text{{ ' best' if cell.is_best }}">{{ cell.text }}{{ " ✓" if cell.is_best }}</td>
      {% endfor %}
    </tr>
    {% endfor %}
    {% endfor %}
  </tbody>
</table>
{% endfor %}
<p class="muted">Prepared by {{ agent.name }}, {{ agent.brokerage.name }}, on {{ prepared_at | instant(timezone) }}.</p>
{% endblock %}
