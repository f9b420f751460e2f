{% extends "pdf/layout.html" %}
{% from "pdf/macros.html" import signature_block %}
{% block title %}{{ agreement.title }}{% endblock %}
{% block footer %}Buyer representation agreement · {{ agreement.buyer_names | truncate(80) }}{% endblock %}
{% block content %}
<h1>Buyer representation agreement</h1>
<p class="subtitle">This is a binding contract. Read it before you tour a home, and ask a lawyer about anything that is unclear.</p>

{% include "buyer_agreements/key_terms.html" %}

<h2 class="numbered">Appointment</h2>
<p>
  Buyer appoints Broker to find and negotiate the purchase of residential property in the state
  {%- if agreement.search_area %} and search area{% endif %} shown above.
  {% if agreement.is_exclusive %}
  The appointment is exclusive: during the term, Buyer will look for and negotiate on such property only through Broker.
  {% else %}
  The appointment is not exclusive: Buyer may work with other brokers, and this agreement covers only property that Broker shows to Buyer or negotiates for Buyer.
  {% endif %}
  Buyer has not signed an exclusive agreement with another broker that covers the same property and period.
</p>

<h2 class="numbered">Term</h2>
<p>
  This agreement starts and ends on the dates shown above, and does not renew by itself. If Buyer has a purchase
  contract pending when it ends, it continues for that purchase until the contract closes or is terminated. The
  parties may end it earlier by agreeing in writing.
</p>

<h2 class="numbered">Broker’s duties</h2>
<p>
  Broker will act in Buyer’s interest, follow Buyer’s lawful instructions, keep Buyer’s confidences, present every
  offer and counteroffer promptly, disclose the material facts that Broker knows, and account for all money
  received. Broker gives no legal, tax, lending or inspection advice.
</p>

<h2 class="numbered">Buyer’s duties</h2>
<p>
  Buyer will give Broker accurate information about Buyer’s needs and ability to buy, tell other brokers and
  sellers that Broker represents Buyer, and decide which inspections and professional advice to obtain.
</p>

<h2 class="numbered">Compensation</h2>
<p>
  Broker earns the compensation shown above when Buyer, during the term, enters into a contract to buy property
  that this agreement covers. It is payable only at closing. Buyer may ask the seller or the listing broker to pay
  it. Whatever they pay reduces what Buyer owes, and <strong>Buyer pays any remainder at closing.</strong>
</p>
{% if agreement.protection_day_count %}
<p>
  The compensation is also earned if, within the protection period shown above, Buyer contracts to buy property
  that Broker showed to Buyer during the term and listed for Buyer in writing within 72 hours after the term
  ended. It is not earned if Buyer then owes compensation for that purchase to another broker under a later written agreement.
</p>
{% endif %}

<h2 class="numbered">Other clients</h2>
<p>
  Broker may represent other buyers, including buyers who want the same property. If Broker also represents the
  seller of a property that Buyer wants, Broker will say so, and will act for both only where the law allows it and
  both have given informed written consent. Any agency disclosure that state law requires is a separate document.
</p>

<h2 class="numbered">Fair housing</h2>
<p>
  Broker serves everyone without regard to race, color, religion, sex, disability, familial status, national origin
  or any other characteristic that the law protects.
</p>

<h2 class="numbered">Wire fraud</h2>
<p>
  Criminals send false wiring instructions that look real. Before sending money, Buyer should confirm the
  instructions by calling a number that Buyer already knows to be correct.
</p>

{% if agreement.additional_terms %}
<h2 class="numbered">Additional terms</h2>
<p class="user-text">{{ agreement.additional_terms }}</p>
{% endif %}

<div class="keep-together">
  <h2 class="numbered">Entire agreement</h2>
  <p>
    This is the parties’ entire agreement, and only a writing that all of them sign can change it. The law of the
    state shown above governs it. It may be signed electronically and in counterparts. “Buyer” means every buyer
    named above, each of whom is responsible for all of Buyer’s obligations.
  </p>
  {% for buyer in agreement.buyers %}
  {{ signature_block("buyer-" ~ loop.index0, buyer.name, "Buyer") }}
  {% endfor %}
  {{ signature_block("agent-0", agent.name, "for " ~ brokerage.name) }}
</div>
{% endblock %}
