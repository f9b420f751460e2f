{% extends "signatures/layout.html" %}
{% set page_count = signature_request.source_file.page_count %}
{% set kinds = positions | map(attribute="kind") | list %}

{% macro mark_field(kind, label, type_label) %}
<fieldset class="mark" data-kind="{{ kind }}">
  <legend>{{ label }}</legend>
  <div class="segments">
    <label><input type="radio" name="{{ kind }}-mode" value="draw" checked>Draw</label>
    <label><input type="radio" name="{{ kind }}-mode" value="type">Type</label>
  </div>
  <div class="draw-area">
    <svg class="pad" role="img" aria-label="Draw your {{ kind }} here"><path/></svg>
    <button type="button" class="clear" aria-label="Clear {{ kind }}">Clear</button>
  </div>
  <label class="type-area">{{ type_label }}<input type="text" maxlength="{{ 8 if kind == 'initials' else 200 }}" autocomplete="off" spellcheck="false"></label>
  <p class="error" data-error="{{ kind }}" role="alert"></p>
</fieldset>
{% endmacro %}

{% block title %}Review and sign{% endblock %}
{% block content %}
<section class="card summary">
  <p class="eyebrow">For {{ signer.name }}</p>
  <h1>{{ title }}</h1>
  <p>{{ requester.name }} of {{ requester.brokerage.name }} asks you to read and sign this document.</p>
  {% if signature_request.message %}<blockquote>{{ signature_request.message }}</blockquote>{% endif %}
</section>

<div class="section-heading">
  <h2>1. Read the document</h2>
  <a href="{{ token }}/content" download>Download</a>
</div>
<p class="hint">{{ page_count }} {{ "page" if page_count == 1 else "pages" }}. You’ll sign in the blue boxes, on
  {% for page_number in positions | map(attribute="page_number") | unique | sort %}<a href="#page-{{ page_number }}">page {{ page_number }}</a>{{ ", " if not loop.last }}{% endfor %}.
  Pinch to zoom.</p>
{% for page_number in range(1, page_count + 1) %}
<figure id="page-{{ page_number }}">
  <div class="page">
    <img src="{{ token }}/pages/{{ page_number }}" alt="Page {{ page_number }} of {{ page_count }}" loading="lazy">
    <svg aria-hidden="true">
      {% for position in positions if position.page_number == page_number %}
      <rect x="{{ position.left * 100 }}%" y="{{ position.top * 100 }}%" width="{{ position.width * 100 }}%" height="{{ position.height * 100 }}%" rx="2"/>
      {% endfor %}
    </svg>
  </div>
  <figcaption aria-hidden="true">Page {{ page_number }} of {{ page_count }}</figcaption>
</figure>
{% endfor %}

<div class="section-heading"><h2>2. Sign</h2></div>
<noscript><p class="error">Turn on JavaScript to sign, or ask your agent to sign in person.</p></noscript>
<form id="signature-form" class="card" data-url="{{ token }}/signature" novalidate>
  <label class="consent"><input type="checkbox" name="consent">{{ consent_statement }}</label>
  <p class="hint">{{ consent_details }}</p>
  <p class="error" data-error="hasConsented" role="alert"></p>
  {% if "signature" in kinds %}{{ mark_field("signature", "Your signature", "Type your full name") }}{% endif %}
  {% if "initials" in kinds %}{{ mark_field("initials", "Your initials", "Type your initials") }}{% endif %}
  <p class="error" data-error="form" role="alert"></p>
  <button type="submit" class="button primary">Sign document</button>
</form>

<details class="decline">
  <summary>I don’t want to sign</summary>
  <form id="decline-form" class="card" data-url="{{ token }}/decline" novalidate>
    <label>Tell {{ requester.name }} why (optional)<textarea name="reason" rows="3" maxlength="500"></textarea></label>
    <p class="error" data-error="reason" role="alert"></p>
    <p class="hint">Declining ends this request for everyone who was asked to sign.</p>
    <p class="error" data-error="form" role="alert"></p>
    <button type="submit" class="button destructive">Decline to sign</button>
  </form>
</details>
<p class="hint contact">Questions? Write to <a href="mailto:{{ requester.email }}">{{ requester.email }}</a>.</p>
<script type="module" src="../signing-assets/signing.js"></script>
{% endblock %}
