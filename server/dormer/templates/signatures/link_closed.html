{# Says nothing about the document, the signer or the agent: anyone may hold a closed link. #}
{% extends "signatures/layout.html" %}
{% set heading, explanation = {
  "signed": ("You’ve signed. Thank you.", "Once everyone has signed, your copy arrives by email. You can close this page."),
  "declined": ("You declined to sign", "Your agent has been told. If you change your mind, ask them for a new link."),
  "withdrawn": ("This document is no longer open for signing", "It was changed or withdrawn. Your agent can send you the current version."),
  "expired": ("This link has expired", "Reply to the email that it came in, and your agent will send a new one."),
  "unknown": ("This link doesn’t work", "Open the link in the most recent email from your agent, or ask them for a new one."),
}[closure] %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
<section class="outcome">
  <svg class="outcome-icon {{ closure }}" viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="10"/>
    <path d="{{ 'm8.5 12 2.5 2.5 4.5-5' if closure == 'signed' else 'M12 7.5v5M12 16h.01' }}"/>
  </svg>
  <h1>{{ heading }}</h1>
  <p>{{ explanation }}</p>
</section>
{% endblock %}
