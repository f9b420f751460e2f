{% extends "email/layout.html" %}
{% block title %}Email preferences{% endblock %}
{% block sender %}{{ brokerage.name }}{% endblock %}
{% block body %}
  <form method="post">
    {% if subscription.unsubscribed_at %}
      <h1 style="margin:0;font-size:22px;line-height:28px;color:#0F172A">You’re unsubscribed</h1>
      <p>{{ subscription.email }} won’t get reports, reminders, vendor lists or review requests from {{ brokerage.name }}. Documents to sign will still arrive.</p>
      <button name="resubscribe" value="true" style="padding:14px 28px;border:1px solid #CBD5E1;border-radius:26px;background:#FFFFFF;color:#0F172A;font:inherit;font-weight:600">Subscribe again</button>
    {% else %}
      <h1 style="margin:0;font-size:22px;line-height:28px;color:#0F172A">Email preferences</h1>
      <p>{{ subscription.email }} gets reports, reminders, vendor lists and review requests from {{ brokerage.name }}.</p>
      <button style="padding:14px 28px;border:0;border-radius:26px;background:#0459D6;color:#FFFFFF;font:inherit;font-weight:600">Unsubscribe</button>
    {% endif %}
  </form>
{% endblock %}
