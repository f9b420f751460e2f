{% extends "pdf/layout.html" %}
{% block title %}Summary of {{ title }} · {{ address }}{% endblock %}
{% block footer %}Not an amendment · {{ self.title() }}{% endblock %}
{% block content %}
<h1>Summary of proposed changes</h1>
<p class="subtitle">{{ address }}</p>
<div class="notice">
  <strong>This is not an amendment.</strong> It lists proposed changes and binds no one. The amendment itself must be
  written on the {{ state_name }} Real Estate Commission’s form and signed.
</div>
{% include "contracts/parties.html" %}
<h2>Changes</h2>
{% include "contracts/changes.html" %}
{% endblock %}
