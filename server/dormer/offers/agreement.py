"""Renders the document that carries an offer's terms: the built-in agreement, or a summary of terms."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from dormer.addresses.states import MANDATORY_FORM_STATE_NAMES
from dormer.deadlines.counting_rules import END_OF_DAY, CountingRule
from dormer.deadlines.models import DeadlineType
from dormer.files.pdf_rendering import convert_html_to_pdf, render_html, render_pdf
from dormer.files.signer_positions import SignerRole, list_signer_positions
from dormer.forms.form_sets import FormSet
from dormer.offers import descriptions
from dormer.offers.amounts import calculate_amounts
from dormer.offers.approvals import find_approval
from dormer.offers.buyers import find_buyer_agreement
from dormer.offers.clauses import WIRE_FRAUD_NOTICE, find_loan_clause
from dormer.offers.models import Offer
from dormer.offers.packet import PacketPart
from dormer.offers.periods import get_acceptance_day_counts, resolve_counting_rules
from dormer.offers.state_forms import fill_offer_forms, load_offer_forms
from dormer.offers.terms import (
    EntityType,
    OfferParty,
    OfferTerms,
    is_financed,
    is_year_built_known,
    list_applicable_contingencies,
)

# The MLS often withholds the owners' names or joins them in one, so there is always room for two.
MIN_SELLER_SIGNATURE_COUNT = 2
SUMMARY_NOTICE = "You’ll get a summary of terms, not a contract."


@dataclass(frozen=True)
class Agreement:
    parts: list[PacketPart]
    is_summary: bool = False
    # Empty unless the built-in agreement states them.
    counting_rules: dict[DeadlineType, CountingRule] = field(default_factory=dict)


@dataclass(frozen=True)
class SignatureLine:
    key: str
    name: str
    role_label: str


class FormsChangedError(Exception):
    pass


def find_summary_reason(offer: Offer, terms: OfferTerms, form_set: FormSet) -> str | None:
    """Return why the packet will hold a summary of terms in place of a contract, in the user's words."""
    if form_set.replaces_built_in_agreement:
        return None
    state_code = terms.property.state_code
    if state_code in MANDATORY_FORM_STATE_NAMES:
        return (
            f"{MANDATORY_FORM_STATE_NAMES[state_code]} requires its own contract form, and your brokerage "
            f"hasn’t added one for this kind of property. {SUMMARY_NOTICE}"
        )
    if find_approval(offer.brokerage_id) is None:
        return f"An admin hasn’t approved the purchase agreement yet. {SUMMARY_NOTICE}"
    return None


def render_agreement(offer: Offer, terms: OfferTerms, version_number: int) -> Agreement:
    """Raise `FormsChangedError` if the form library has changed since `terms` passed review."""
    form_set = load_offer_forms(offer, terms, find_buyer_agreement(offer, terms))
    if find_summary_reason(offer, terms, form_set):
        return Agreement([_render_summary(terms, offer.timezone, version_number)], is_summary=True)
    if form_set.blocking_problems or form_set.resolved_answers != terms.form_answers:
        raise FormsChangedError(f"the enabled forms no longer match the terms of offer_id={offer.id}")
    form_parts = fill_offer_forms(form_set, terms)
    if form_set.replaces_built_in_agreement:
        return Agreement([*form_parts, _render_notices(terms, version_number, form_set)])
    counting_rules = resolve_counting_rules(offer, terms)
    html = render_agreement_html(terms, offer.timezone, version_number, counting_rules)
    rendered_pdf = convert_html_to_pdf(html)
    built_in_part = PacketPart(
        "Purchase agreement", rendered_pdf.content, list_signer_positions(rendered_pdf)
    )
    return Agreement([built_in_part, *form_parts], counting_rules=counting_rules)


def render_agreement_html(
    terms: OfferTerms, timezone: str, version_number: int, counting_rules: Mapping[DeadlineType, CountingRule]
) -> str:
    year_built = terms.property.year_built
    return render_html(
        "offers/agreement.html",
        **_build_shared_context(terms, version_number),
        timezone=timezone,
        amounts=calculate_amounts(terms),
        buyer_names=descriptions.describe_parties(terms.buyers),
        seller_names=descriptions.describe_parties(terms.sellers),
        vesting=terms.title_vesting and descriptions.VESTING_LABELS[terms.title_vesting],
        buyer_agent=descriptions.describe_agent(terms.buyer_agent),
        listing_agent=descriptions.describe_agent(terms.listing_agent),
        year_built=year_built if is_year_built_known(year_built) else None,
        is_financed=is_financed(terms),
        financing=descriptions.describe_financing(terms),
        applicable_contingencies=list_applicable_contingencies(terms),
        periods={
            deadline_type: f"{day_count} {counting_rules[deadline_type].day_unit} day{'s' * (day_count != 1)}"
            for deadline_type, day_count in get_acceptance_day_counts(terms).items()
        },
        counting_rule=_describe_counting_rules(counting_rules),
        signers=_list_all_signature_lines(terms),
    )


def _render_summary(terms: OfferTerms, timezone: str, version_number: int) -> PacketPart:
    state_name = MANDATORY_FORM_STATE_NAMES.get(terms.property.state_code or "")
    rendered_pdf = render_pdf(
        "offers/summary.html",
        **_build_shared_context(terms, version_number),
        term_lines=descriptions.describe_terms(terms, timezone),
        required_form=f"the {state_name} Real Estate Commission’s form" if state_name else "a contract form",
    )
    return PacketPart("Summary of terms (not a contract)", rendered_pdf.content)


def _render_notices(terms: OfferTerms, version_number: int, form_set: FormSet) -> PacketPart:
    """The forms with ready maps print the FHA and VA clauses themselves. Any other contract may lack them."""
    needs_loan_clause = find_loan_clause(terms) and not form_set.forms[0].has_ready_map
    signers = _list_all_signature_lines(terms) if needs_loan_clause else []
    rendered_pdf = render_pdf(
        "offers/notices.html", **_build_shared_context(terms, version_number), signers=signers
    )
    return PacketPart("Notices", rendered_pdf.content, list_signer_positions(rendered_pdf))


def _build_shared_context(terms: OfferTerms, version_number: int) -> dict[str, object]:
    return {
        "terms": terms,
        "version_number": version_number,
        "address": descriptions.describe_address(terms.property),
        "loan_clause": find_loan_clause(terms),
        "wire_fraud_notice": WIRE_FRAUD_NOTICE,
    }


def _describe_counting_rules(rules: Mapping[DeadlineType, CountingRule]) -> str:
    """State the same rules that the timeline will count by."""
    end_time = min((rule.end_time for rule in rules.values()), default=END_OF_DAY)
    rolling_types = {deadline_type for deadline_type, rule in rules.items() if rule.rolls_forward}
    if not rolling_types:
        weekend_rule = "even if that is a weekend or legal holiday"
    elif rolling_types == rules.keys():
        weekend_rule = "or on the next business day if that is a weekend or legal holiday"
    else:
        weekend_rule = "and only the earnest money period extends past a weekend or legal holiday"
    return f"A period ends at {f'{end_time:%I:%M %p}'.removeprefix('0')} on its last day, {weekend_rule}."


def _list_all_signature_lines(terms: OfferTerms) -> list[SignatureLine]:
    unnamed_sellers = [OfferParty()] * (MIN_SELLER_SIGNATURE_COUNT - len(terms.sellers))
    return [
        *_list_signature_lines(SignerRole.BUYER, terms.buyers),
        *_list_signature_lines(SignerRole.SELLER, terms.sellers + unnamed_sellers),
    ]


def _list_signature_lines(role: SignerRole, parties: list[OfferParty]) -> list[SignatureLine]:
    lines = []
    for index, party in enumerate(parties):
        role_label = role.capitalize()
        if party.entity_type != EntityType.PERSON and party.signer_name:
            role_label += f", by {party.signer_name}, its authorized signer"
        elif index > 0 and not party.name:
            role_label += ", if more than one"
        lines.append(SignatureLine(f"{role}-{index}", party.name, role_label))
    return lines
