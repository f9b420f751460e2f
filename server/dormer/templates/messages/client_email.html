{% extends "email/layout.html" %}
{% block title %}{{ content.subject }}{% endblock %}
{% block sender %}{{ sender.brokerage.name }}{% endblock %}
{% block body %}
  <h1 style="margin:0;font-size:24px;line-height:30px;color:#0F172A">{{ content.heading }}</h1>
  <p style="margin:16px 0 0">{{ content.greeting }}</p>
  <p style="margin:8px 0 0;white-space:pre-line">{{ content.introduction }}</p>
  {% if content.figures %}
    <table role="presentation" width="100%" cellspacing="0" style="margin-top:20px;table-layout:fixed;background:#F1F4F8;border-radius:12px">
      <tr>
        {% for figure in content.figures %}
          <td align="center" valign="top" style="padding:16px 8px">
            <div style="font-size:32px;line-height:40px;font-weight:700;color:#0459D6">{{ figure.value }}</div>
            <div style="font-size:13px;line-height:18px;color:#475569">{{ figure.label }}</div>
          </td>
        {% endfor %}
      </tr>
    </table>
  {% endif %}
  {% if content.quotes %}
    <h2 style="margin:24px 0 0;font-size:17px;color:#0F172A">What visitors said</h2>
  {% endif %}
  {% for quote in content.quotes %}
    <div style="margin-top:12px;padding-left:14px;border-left:3px solid #0459D6">
      <div style="white-space:pre-line">“{{ quote.text }}”</div>
      <div style="font-size:13px;color:#475569">{{ quote.caption }}</div>
    </div>
  {% endfor %}
  {% for vendor in content.vendors %}
    <div style="margin-top:12px;padding:14px 16px;background:#F1F4F8;border-radius:12px">
      <div style="font-size:13px;font-weight:600;color:#0459D6">{{ vendor.category_label }}</div>
      <div style="font-size:17px;font-weight:600;color:#0F172A">{{ vendor.name }}</div>
      {% for line in vendor.contact_lines %}<div style="font-size:15px">{{ line | urlize }}</div>{% endfor %}
    </div>
  {% endfor %}
  {% if content.note %}
    <p style="margin:20px 0 0;white-space:pre-line">{{ content.note }}</p>
  {% endif %}
  {% if content.review_url %}
    <p style="margin:24px 0 0"><a href="{{ content.review_url }}" style="display:inline-block;padding:14px 28px;border-radius:26px;background:#0459D6;color:#FFFFFF;font-weight:600;text-decoration:none">Write a review</a></p>
  {% endif %}
  <div style="margin-top:24px;padding-top:16px;border-top:1px solid #E2E8F0;font-size:14px;color:#475569">
    <div style="font-size:16px;font-weight:600;color:#0F172A">{{ sender.name }}</div>
    <div>{{ sender.brokerage.name }}{% if sender.license_number %} · License {{ sender.license_number }}{% endif %}</div>
    {% if sender_phone %}<div><a href="tel:{{ sender.phone }}" style="color:#0459D6;text-decoration:none">{{ sender_phone }}</a></div>{% endif %}
    <div><a href="mailto:{{ sender.email }}" style="color:#0459D6;text-decoration:none">{{ sender.email }}</a></div>
  </div>
{% endblock %}
{% block footer %}
  {{ sender.brokerage.name }}{% if sender.office.postal_address %}, {{ sender.office.postal_address }}{% endif %}<br>
  Reply to reach {{ sender.name }}. <a href="{{ unsubscribe_url }}" style="color:#475569">Unsubscribe</a>
{% endblock %}
