{# `RenderedPdf.element_boxes` holds the two lines as `signature-<signer_key>` and `date-<signer_key>`. #}
{% macro signature_block(signer_key, name, role_label) %}
<table class="signature-block">
  <tr>
    <td>
      <div class="signature-line" id="signature-{{ signer_key }}"></div>
      {% if name %}<strong>{{ name }}</strong>, {% endif %}{{ role_label }}
    </td>
    <td class="signature-date">
      <div class="signature-line" id="date-{{ signer_key }}"></div>
      Date
    </td>
  </tr>
</table>
{% endmacro %}

{# One row of a `table.facts`. An empty `value` leaves the row out. #}
{% macro fact_row(label, value) %}
{% if value %}<tr><th>{{ label }}</th><td class="user-text">{{ value }}</td></tr>{% endif %}
{% endmacro %}
