{% extends "pdf/layout.html" %}
{% from "pdf/macros.html" import fact_row %}
{% block title %}Signing certificate {{ signature_request.id }}{% endblock %}
{% block content %}
{% set timezone = signature_request.timezone %}
<h1>Signing certificate</h1>
<p class="subtitle user-text">{{ signature_request.title }}</p>
<table class="facts">
  {{ fact_row("Requested by", requester.name ~ ", " ~ requester.brokerage.name ~ " (" ~ requester.email ~ ")") }}
  {{ fact_row("Requested", signature_request.created_at | instant(timezone)) }}
  {{ fact_row("Pages signed", signature_request.source_file.page_count) }}
</table>
<h3>SHA-256 of the document as presented to the signers</h3>
<p>{{ signature_request.source_file.sha256 }}</p>

{% for signer in signature_request.signers %}
<div class="keep-together">
  <h2 class="user-text">{{ signer.name }}</h2>
  <table class="facts">
    {{ fact_row("Role", signer.role.value | capitalize if signer.role != "other" else None) }}
    {{ fact_row("Email", signer.email) }}
    {{ fact_row("Method", "In person, on the phone of " ~ signer.host_name if signer.host_name else "Personal link, sent by email") }}
    {{ fact_row("Link first opened", signer.viewed_at and signer.viewed_at | instant(timezone)) }}
    {{ fact_row("Consented and signed", signer.answered_at | instant(timezone)) }}
    {{ fact_row("IP address", signer.ip_address) }}
    {% for label, mark in [("Signature", signer.signature_mark), ("Initials", signer.initials_mark)] if mark %}
    {{ fact_row(label, "Typed: " ~ mark.text if mark.text else "Drawn") }}
    {% endfor %}
  </table>
</div>
{% endfor %}

<h2>Consent given by each signer</h2>
<p class="muted">{{ consent_text }}</p>
{% endblock %}
