{% extends "pdf/layout.html" %}
{% from "pdf/macros.html" import fact_row %}
{% block title %}Summary of terms · {{ terms.property.address }}{% endblock %}
{% block footer %}Not a contract · {{ self.title() }} · Version {{ version_number }}{% endblock %}
{% block content %}
<h1>Summary of terms</h1>
<p class="subtitle">{{ address }}</p>
<div class="notice">
  <strong>This is not a contract.</strong> It lists the terms that the buyer proposes. It cannot be accepted and binds no one.
  The offer itself must be written on {{ required_form }} and signed.
</div>
<table class="facts">
  {% for line in term_lines %}{{ fact_row(line.label, line.text) }}{% endfor %}
</table>
{% if loan_clause %}
<h2>{{ loan_clause.title }}</h2>
<p class="muted">The contract must contain this clause.</p>
<p>{{ loan_clause.text }}</p>
{% endif %}
{% include "offers/wire_fraud_notice.html" %}
{% endblock %}
