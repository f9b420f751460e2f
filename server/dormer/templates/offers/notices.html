{% extends "pdf/layout.html" %}
{% from "pdf/macros.html" import signature_block %}
{% block title %}Notices · {{ terms.property.address }}{% endblock %}
{% block footer %}{{ self.title() }} · Version {{ version_number }}{% endblock %}
{% block content %}
<h1>Notices</h1>
<p class="subtitle">{{ address }}</p>
{% include "offers/wire_fraud_notice.html" %}
{% if signers %}
<h2>{{ loan_clause.title }}</h2>
<p>This clause is part of the offer.</p>
<p>{{ loan_clause.text }}</p>
{% for signer in signers %}{{ signature_block(signer.key, signer.name, signer.role_label) }}{% endfor %}
{% endif %}
{% endblock %}
