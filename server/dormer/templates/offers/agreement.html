{% extends "pdf/layout.html" %}
{% from "pdf/macros.html" import fact_row, signature_block %}
{% block title %}Purchase agreement · {{ terms.property.address }}{% endblock %}
{% block footer %}{{ self.title() }} · Version {{ version_number }}{% endblock %}

{% macro contingency(kind, heading, waiver) %}
{% if kind in applicable_contingencies %}
<p>
  <strong>{{ heading }}.</strong>
  {% if kind in periods %}{{ caller(kind) }}{% else %}<strong>Waived.</strong> {{ waiver }}{% endif %}
</p>
{% endif %}
{% endmacro %}

{% macro period(kind) %}<strong>{{ periods[kind] }}</strong> after the Acceptance Date{% endmacro %}

{% block content %}
<h1>Residential purchase agreement</h1>
<p class="subtitle">{{ address }}</p>
<p>
  Buyer offers to buy, and by signing Seller agrees to sell, the Property on the terms below. This is a legally
  binding contract once accepted. If you want legal or tax advice, get it before you sign.
</p>

<h2 class="numbered">Parties</h2>
<table class="facts">
  {{ fact_row("Buyer", buyer_names) }}
  {{ fact_row("Title to be taken as", vesting or "As Buyer directs before Closing") }}
  {{ fact_row("Seller", seller_names or "The owner of record") }}
  {{ fact_row("Buyer’s agent", buyer_agent) }}
  {{ fact_row("Listing agent", listing_agent) }}
</table>

<h2 class="numbered">Property</h2>
<table class="facts">
  {{ fact_row("Address", address) }}
  {{ fact_row("County", terms.property.county) }}
  {{ fact_row("Parcel number", terms.property.parcel_number) }}
  {{ fact_row("Legal description", terms.property.legal_description or "As shown in the county’s land records") }}
  {{ fact_row("Year built", year_built or "Not known") }}
  {{ fact_row("Also included", terms.property.inclusions) }}
  {{ fact_row("Excluded", terms.property.exclusions) }}
</table>
<p>
  The “Property” is the land, its buildings and their fixtures, including built-in appliances, heating, cooling,
  plumbing and lighting equipment, attached floor and window coverings, door openers and landscaping, with the
  inclusions and without the exclusions listed above. Included items transfer free of liens at no added cost.
</p>

<div class="keep-together">
  <h2 class="numbered">Price</h2>
  <table>
    <tr><td>Earnest money</td><td class="amount">{{ amounts.earnest_cents|cents }}</td></tr>
    {% if is_financed %}<tr><td>{{ financing }}</td><td class="amount">{{ amounts.loan_cents|cents }}</td></tr>{% endif %}
    <tr>
      <td>
        {% if amounts.cash_at_closing_cents < 0 %}Credited to Buyer at Closing
        {% else %}Cash at Closing, before closing costs{% endif %}
      </td>
      <td class="amount">{{ amounts.cash_at_closing_cents|cents }}</td>
    </tr>
    <tr class="total"><th>Purchase price</th><td class="amount">{{ amounts.price_cents|cents }}</td></tr>
  </table>
</div>
{% if terms.escalation_cap_cents %}
<p>
  <strong>Escalation.</strong> If, before accepting, Seller receives another good-faith written offer whose price, less
  seller contributions, equals or exceeds this one’s, the purchase price rises until this offer, less seller
  contributions, is <strong>{{ terms.escalation_increment_cents|cents }}</strong> higher, but never above
  <strong>{{ terms.escalation_cap_cents|cents }}</strong>. Seller will give Buyer a copy of that offer with the acceptance.
  Buyer pays the increase in cash at Closing or by a larger loan.
</p>
{% endif %}
<p>
  <strong>Seller contribution.</strong>
  {% if terms.seller_concession_cents %}
  At Closing, Seller will pay up to <strong>{{ terms.seller_concession_cents|cents }}</strong> of Buyer’s closing costs
  and prepaid items, as far as Buyer’s lender allows.
  {% else %}None.{% endif %}
</p>
<p>
  <strong>Buyer’s broker compensation.</strong>
  {% if amounts.compensation_cents %}
  {{ {"seller": "Seller will pay", "listing_broker": "Seller will cause the listing broker to pay", "buyer": "Buyer will pay"}[terms.compensation_payer] }}
  Buyer’s broker
  {% if terms.compensation_cents %}<strong>{{ terms.compensation_cents|cents }}</strong>
  {% else %}<strong>{{ terms.compensation_basis_points|percent }}</strong> of the final purchase price{% endif %}
  at Closing, separately from any seller contribution.
  {% else %}Seller pays none under this agreement.{% endif %}
  Broker compensation is negotiable and is not set by law.
</p>

<h2 class="numbered">Earnest money</h2>
<p>
  {% if terms.earnest_cents %}
  Within {{ period("earnest_money") }}, Buyer will deliver <strong>{{ terms.earnest_cents|cents }}</strong> to
  <strong>{{ terms.earnest_holder }}</strong>, who will hold it in a trust or escrow account and credit it to the price at
  Closing. Otherwise the holder releases it only on both parties’ written instruction, a court order, or as state law allows.
  {% else %}Buyer pays no earnest money.{% endif %}
</p>

<h2 class="numbered">Financing</h2>
{% if is_financed %}
<table class="facts">
  {{ fact_row("Type", financing) }}
  {{ fact_row("Loan amount", amounts.loan_cents|cents) }}
  {{ fact_row("Down payment", amounts.down_payment_cents|cents ~ (", earnest money included" if amounts.cash_at_closing_cents >= 0 and terms.earnest_cents else "")) }}
  {{ fact_row("Term", terms.loan_term_years ~ " years") }}
  {{ fact_row("Interest rate", "At most " ~ terms.rate_cap_basis_points|percent ~ " a year" if terms.rate_cap_basis_points else "The prevailing market rate") }}
</table>
<p>Buyer will apply for this financing promptly and pursue it in good faith.</p>
{% else %}
<p>Buyer will pay the whole price in cash. This agreement does not depend on a loan.</p>
{% endif %}

<h2 class="numbered">Contingencies</h2>
<p>
  Buyer may cancel under a contingency by written notice delivered before its period ends, and the earnest money is
  then returned to Buyer. A contingency ends when its period passes without that notice.
</p>
{% call(kind) contingency("inspection", "Inspection", "Buyer may not cancel because of an inspection.") %}
Until {{ period(kind) }}, Buyer may have the Property inspected at Buyer’s cost
{%- if terms.property.has_well %}, with a test of the well and its water{% endif %}
{%- if terms.property.has_septic %}{{ " and" if terms.property.has_well else ", with" }} an inspection of the septic system{% endif %},
and may cancel if not satisfied or ask for repairs or a credit. Seller will give access with utilities on. Buyer will
repair any damage that the inspections cause.
{% endcall %}
{% call(kind) contingency("lead_paint", "Lead-based paint", "Buyer gives up the opportunity, given by federal law, to have a risk assessment or inspection for lead-based paint and its hazards.") %}
Until {{ period(kind) }}, Buyer may have a risk assessment or inspection for lead-based paint and its hazards at
Buyer’s cost, and may cancel if it finds any.
{% endcall %}
{% call(kind) contingency("appraisal", "Appraisal", "Buyer may not cancel because of a low appraisal, and will pay any difference in cash.") %}
Until {{ period(kind) }}, Buyer may cancel if a licensed appraiser values the Property below the purchase price.
{% if terms.financing in ("fha", "va") %}The {{ terms.financing|upper }} clause below also applies and has no deadline.{% endif %}
{% endcall %}
{% call(kind) contingency("financing", "Loan commitment", "Buyer may use a loan but may not cancel for lack of one.") %}
Until {{ period(kind) }}, Buyer may cancel if, despite good-faith efforts, Buyer has no written commitment for
the financing described above.
{% endcall %}
{% call(kind) contingency("title", "Title review", "Buyer has no review period. Seller must still convey marketable title.") %}
Until {{ period(kind) }}, Buyer may review a title commitment and any survey, and may cancel over a matter that
Seller does not agree in writing to cure by Closing.
{% endcall %}
{% call(kind) contingency("hoa_review", "Homeowners association", "Buyer has no review period beyond any that state law gives and that cannot be waived.") %}
Seller will promptly deliver the association’s governing documents, budget, dues and assessments. Until
{{ period(kind) }}, or any later date that state law gives, Buyer may cancel if not satisfied with them.
{% endcall %}
{% call(kind) contingency("insurance", "Insurance", "Buyer may not cancel over the cost or availability of insurance.") %}
Until {{ period(kind) }}, Buyer may cancel if unable to get property insurance on terms acceptable to Buyer.
{% endcall %}
{% call(kind) contingency("sale_of_home", "Sale of Buyer’s home", "Buyer may not cancel because Buyer’s home has not sold.") %}
Until {{ period(kind) }}, Buyer may cancel if the sale of <strong>{{ terms.home_to_sell_address }}</strong> has not closed.
{% endcall %}
{% if "sale_of_home" not in applicable_contingencies %}<p>This agreement does not depend on the sale of other property.</p>{% endif %}

{% if loan_clause %}
<h2 class="numbered">{{ loan_clause.title }}</h2>
<p>{{ loan_clause.text }}</p>
{% endif %}

<h2 class="numbered">Closing and possession</h2>
<p>
  The sale will close (“Closing”) on <strong>{{ terms.close_date|date }}</strong>. Seller will deliver the Property vacant,
  clean and with all keys
  {% if terms.possession_on and terms.possession_on != terms.close_date %}on <strong>{{ terms.possession_on|date }}</strong>.
  A party who occupies the Property while the other owns it will keep it insured and pay for any damage.
  {% else %}<strong>at Closing</strong>.{% endif %}
  Buyer may walk through the Property before Closing to confirm its condition.
</p>

<h2 class="numbered">Title, costs and prorations</h2>
<p>
  At Closing, Seller will convey marketable title by warranty deed, or the deed customary for a trust or estate, subject
  only to zoning, recorded easements and restrictions that do not impair present use, and taxes not yet due. Seller pays
  off all liens, special assessments levied before the Acceptance Date, and transfer taxes. Buyer pays the costs of
  Buyer’s loan and of recording the deed. Title insurance and settlement fees follow local custom. Property taxes,
  association dues, rents and utilities are prorated to the day of Closing.
</p>

<h2 class="numbered">Disclosures and condition</h2>
<p>
  Seller will give Buyer every disclosure that the law requires.
  {% if "lead_paint" in applicable_contingencies %}
  Because the home was or may have been built before 1978, these include Seller’s lead-based paint disclosure, any lead
  reports and the EPA pamphlet “Protect Your Family From Lead in Your Home”. Buyer is not bound until Buyer has received them.
  {% endif %}
  Seller will keep the Property in its present condition, ordinary wear excepted, and bears the risk of loss until
  Closing. If it is materially damaged before then, Buyer may cancel and recover the earnest money, or close and receive
  Seller’s insurance proceeds.
</p>

<h2 class="numbered">Default</h2>
<p>
  If Buyer defaults, Seller may cancel in the manner that state law requires and keep the earnest money as Seller’s only
  remedy. If Seller defaults, Buyer may cancel and recover the earnest money, or seek damages or specific performance.
</p>

<h2 class="numbered">Dates and notices</h2>
<p>
  The “Acceptance Date” is the day on which the last party signs and delivers this agreement. Periods begin on the next
  day. {{ counting_rule }} Times are those at the Property, and time is of the essence. Notices are in writing and take
  effect when delivered, by hand or email, to the party or the party’s agent.
</p>

<h2 class="numbered">General terms</h2>
<p>
  This agreement and its addenda are the parties’ whole agreement, and only a writing signed by all of them changes it.
  It binds their heirs and successors, may not be assigned without written consent, and is governed by the law of the
  state where the Property lies. It may be signed electronically and in counterparts. Buyer’s agent represents Buyer and
  the listing agent represents Seller, unless a separate signed disclosure says otherwise. If Seller is a foreign person
  under 26 U.S.C. 1445, the parties will withhold tax as that law requires.
</p>

{% if terms.additional_terms %}
<h2 class="numbered">Additional terms</h2>
<p>These terms control where they conflict with the rest of this agreement, except a clause that the law requires.</p>
<p class="user-text">{{ terms.additional_terms }}</p>
{% endif %}

<div class="keep-together">
  <h2 class="numbered">Expiry and signatures</h2>
  <p>
    This offer ends unless Seller’s signed acceptance is delivered by <strong>{{ terms.expires_at|instant(timezone) }}</strong>.
    Buyer may withdraw it at any time before then by written notice.
  </p>
  {% for signer in signers %}{{ signature_block(signer.key, signer.name, signer.role_label) }}{% endfor %}
</div>

{% include "offers/wire_fraud_notice.html" %}
{% endblock %}
