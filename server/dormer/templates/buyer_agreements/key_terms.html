{% from "pdf/macros.html" import fact_row %}
{% macro with_license(name, license_number) -%}
{{ name }}{% if license_number %}, license {{ license_number }}{% endif %}
{%- endmacro %}
<table class="facts">
  {% for buyer in agreement.buyers %}
  {{ fact_row("Buyer", [buyer.name, buyer.email, buyer.phone and format_phone_number(buyer.phone)] | select | join(" · ")) }}
  {% endfor %}
  {{ fact_row("Broker", with_license(brokerage.name, brokerage.license_number)) }}
  {{ fact_row("Broker’s agent", with_license(agent.name, agent.license_number)) }}
  {{ fact_row("Representation", "Exclusive" if agreement.is_exclusive else "Non-exclusive") }}
  {{ fact_row("State", agreement.state_code) }}
  {{ fact_row("Search area", agreement.search_area) }}
  {{ fact_row("Starts", agreement.starts_on | date) }}
  {{ fact_row("Ends", agreement.expires_on | date ~ " at 11:59 PM") }}
  {{ fact_row("Protection period", agreement.protection_day_count ~ "-day period after the end" if agreement.protection_day_count else "None") }}
</table>

<div class="notice">
  <h3>
    Broker’s compensation:
    {% if agreement.compensation_cents is none %}
    {{ agreement.compensation_basis_points | percent }} of the purchase price
    {% else %}
    a flat fee of {{ agreement.compensation_cents | cents }}
    {% endif %}
  </h3>
  <p><strong>Broker fees and commissions are fully negotiable and are not set by law.</strong></p>
  <p><strong>Broker may not receive more than this compensation from any source.</strong></p>
</div>
