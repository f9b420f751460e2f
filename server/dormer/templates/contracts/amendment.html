{% extends "pdf/layout.html" %}
{% from "pdf/macros.html" import signature_block %}
{% block title %}{{ title }} · {{ address }}{% endblock %}
{% block content %}
<h1>{{ title }} to the purchase agreement</h1>
<p class="subtitle">{{ address }}</p>
{% include "contracts/parties.html" %}

<h2 class="numbered">Changes</h2>
<p>The buyer and the seller agree to amend the purchase agreement as follows.</p>
{% include "contracts/changes.html" %}
{% if amended.seller_concession_cents is not none %}
<p>
  The seller’s total credit is paid at closing toward the buyer’s closing costs and prepaid items, as far as the
  buyer’s lender allows. It replaces any earlier credit.
</p>
{% endif %}
{% if amended.deadlines %}
<p>Each changed deadline ends on the date shown, at the time of day that the purchase agreement sets for it.</p>
{% endif %}
{% if amended.repairs %}
<p>Unless stated otherwise above, the seller will complete the repairs before closing, at the seller’s expense.</p>
{% endif %}

<div class="keep-together">
  <h2 class="numbered">Effect</h2>
  <p>
    All other terms of the purchase agreement, and of its earlier amendments, stay in force. This amendment takes
    effect when every buyer and seller has signed it.
  </p>
  {% for signer in signers %}{{ signature_block(signer.key, signer.name, signer.role_label) }}{% endfor %}
</div>
{% endblock %}
