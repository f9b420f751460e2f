{% extends "pdf/layout.html" %}
{% from "pdf/macros.html" import fact_row %}
{% macro label(member) %}{{ member.value | replace("_", " ") | capitalize }}{% endmacro %}
{% block title %}Transaction file: {{ transaction.address }}{% endblock %}
{% block content %}
<h1>{{ transaction.address }}</h1>
<p class="subtitle">
  Transaction file, exported by {{ exported_by.name }} on {{ exported_at | instant(transaction.timezone) }}
</p>
<table class="facts">
  {{ fact_row("Location", [transaction.city, transaction.state_code, transaction.postal_code] | select | join(", ")) }}
  {{ fact_row("Agent", owner.name ~ ", " ~ owner.brokerage.name) }}
  {{ fact_row("Side", label(transaction.side)) }}
  {{ fact_row("Status", "Pre-contract" if (transaction.side, transaction.status) == ("buyer", "listing") else label(transaction.status)) }}
  {{ fact_row("Price", transaction.price_cents | cents) }}
  {{ fact_row("MLS number", transaction.mls_number) }}
  {{ fact_row("Accepted", transaction.accepted_on and transaction.accepted_on | date) }}
  {{ fact_row("Closing", transaction.close_date and transaction.close_date | date) }}
</table>

{% if parties %}
<h2>Contacts</h2>
<table class="facts">
  {% for party in parties %}
  {{ fact_row(label(party.role), [party.name, party.company, party.email, party.phone and format_phone_number(party.phone)] | select | join(" · ")) }}
  {% endfor %}
</table>
{% endif %}

{% if deadlines %}
<h2>Deadlines</h2>
<table class="facts">
  {% for deadline in deadlines %}
  {{ fact_row(deadline.title, (deadline.due_at | instant(transaction.timezone) if deadline.due_at else "No date yet") ~ (" · Done" if deadline.done_at else " · Open")) }}
  {% endfor %}
</table>
{% endif %}

{% if utilities %}
<h2>Utilities</h2>
<table class="facts">
  {% for utility in utilities %}
  {{ fact_row(label(utility.type), [utility.provider, utility.account_note, utility.transfer_on and "Transfers " ~ utility.transfer_on | date] | select | join(" · ")) }}
  {% endfor %}
</table>
{% endif %}

{% if time_of_sale_items %}
<h2>Time of sale</h2>
<table class="facts">
  {% for item in time_of_sale_items %}
  {{ fact_row(item.label, [label(item.status), "Required" if item.required else "Optional", item.expires_on and "Expires " ~ item.expires_on | date, item.document_name, item.note] | select | join(" · ")) }}
  {% endfor %}
</table>
{% endif %}

{% if documents_by_path %}
<h2>Documents</h2>
<table>
  {% for path, document in documents_by_path.items() %}
  <tr>
    <td>
      <strong>{{ path }}</strong>
      <div class="muted">
        Added by {{ document.uploaded_by_name }} on {{ document.created_at | instant(transaction.timezone) }}
      </div>
      <div class="muted">SHA-256 {{ document.file.sha256 }}</div>
    </td>
  </tr>
  {% endfor %}
</table>
{% endif %}

{% if activities %}
<h2>Activity</h2>
<table>
  {% for activity in activities %}
  <tr>
    <td>
      <div class="user-text">{{ activity.summary }}</div>
      <div class="muted">
        {{ [activity.actor_name, activity.created_at | instant(transaction.timezone)] | select | join(" · ") }}
      </div>
    </td>
  </tr>
  {% endfor %}
</table>
{% endif %}
{% endblock %}
