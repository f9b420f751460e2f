<table class="facts">
  {% for change in amended.changes %}
  <tr>
    <th>{{ change.label }}</th>
    <td>
      <strong class="user-text">{{ change.new_text }}</strong>
      {% if change.old_text %}<span class="muted">&nbsp;(was {{ change.old_text }})</span>{% endif %}
    </td>
  </tr>
  {% endfor %}
</table>
