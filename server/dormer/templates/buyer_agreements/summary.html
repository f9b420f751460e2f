{% extends "pdf/layout.html" %}
{% block title %}Summary of terms, {{ agreement.buyer_names }}{% endblock %}
{% block footer %}Summary of terms · Not a contract{% endblock %}
{% block content %}
<h1>Summary of buyer agreement terms</h1>
<div class="notice">
  <strong>This is not a contract and is not to be signed.</strong>
  In {{ mandatory_form_state }}, these terms have to be written on an approved form.
</div>

{% include "buyer_agreements/key_terms.html" %}

{% if agreement.additional_terms %}
<h2>Additional terms</h2>
<p class="user-text">{{ agreement.additional_terms }}</p>
{% endif %}
{% endblock %}
