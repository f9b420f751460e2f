<div class="notice" style="margin-top: 20pt">
  <strong>{{ wire_fraud_notice.title }}.</strong> {{ wire_fraud_notice.text }}
</div>
