"""An offer's terms as the named values that forms print."""

import re
from datetime import date
from zoneinfo import ZoneInfo

from dormer.core.formatting import format_time
from dormer.forms.contact_values import FormContact, build_contact_values, build_party_values
from dormer.forms.value_formats import (
    format_form_amount,
    format_form_date,
    format_form_flag,
    format_form_number,
    format_form_percent,
)
from dormer.offers.amounts import calculate_amounts, calculate_compensation_cents
from dormer.offers.compliance.findings import AgreedCompensation
from dormer.offers.descriptions import describe_address, describe_parties
from dormer.offers.terms import (
    CompensationPayer,
    EntityType,
    FinancingType,
    OfferAgent,
    OfferParty,
    OfferProperty,
    OfferTerms,
    get_contingency,
    get_contingency_day_counts,
    is_financed,
    is_lead_paint_regulated,
    is_year_built_known,
    list_applicable_contingencies,
)

# Only a description that is exactly one lot, one block and a subdivision is split into those three.
PLATTED_LOT_PATTERN = re.compile(
    r"(?:lot|lt) (?P<lot>[\w-]+),? (?:block|blk) (?P<block>[\w-]+),? (?P<subdivision>(?!and\b|&).+)",
    re.IGNORECASE,
)


def build_form_values(terms: OfferTerms, timezone: str, agreed: AgreedCompensation | None) -> dict[str, str]:
    """`agreed` is the compensation in the buyer agreement, which decides what the buyer owes."""
    return {
        **_build_party_values(terms),
        **_build_property_values(terms.property),
        **_build_money_values(terms),
        **_build_compensation_values(terms, agreed),
        **build_period_values(terms),
        **_build_date_values(terms, timezone),
        "additional_terms": terms.additional_terms or "",
    }


def build_period_values(terms: OfferTerms) -> dict[str, str]:
    """Return the values on which a form's deadlines depend."""
    financing = terms.other_financing if terms.financing == FinancingType.OTHER else terms.financing
    values = {
        "financing_type": financing or "",
        "earnest_days": format_form_number(terms.earnest_day_count or None) if terms.earnest_cents else "",
        "option_days": format_form_number(terms.option_day_count or None) if terms.option_fee_cents else "",
    }
    day_counts = get_contingency_day_counts(terms)
    for kind in list_applicable_contingencies(terms):
        values[f"{kind}_choice"] = get_contingency(terms, kind).choice or ""
        values[f"{kind}_days"] = format_form_number(day_counts.get(kind))
    return values


def _build_party_values(terms: OfferTerms) -> dict[str, str]:
    return {
        "buyer_names": describe_parties(terms.buyers),
        "seller_names": describe_parties(terms.sellers),
        "title_vesting": terms.title_vesting or "",
        "home_to_sell_address": (terms.home_to_sell_address or "") if terms.has_home_to_sell else "",
        **build_party_values("buyer", [_create_contact(buyer) for buyer in terms.buyers]),
        **build_party_values("seller", [_create_contact(seller) for seller in terms.sellers if seller.name]),
        **_build_agent_values("", terms.buyer_agent),
        **_build_agent_values("listing_", terms.listing_agent),
    }


def describe_signer(party: OfferParty) -> str:
    has_signer = party.entity_type != EntityType.PERSON and party.signer_name
    return f"{party.name}, by {party.signer_name}" if has_signer else party.name


def _create_contact(party: OfferParty) -> FormContact:
    return FormContact(
        name=describe_signer(party), phone=party.phone, email=party.email, address=party.mailing_address
    )


def _build_agent_values(prefix: str, agent: OfferAgent) -> dict[str, str]:
    return {
        **build_contact_values(
            f"{prefix}agent", FormContact(name=agent.name, phone=agent.phone, email=agent.email)
        ),
        f"{prefix}agent_license": agent.license_number or "",
        f"{prefix}brokerage_name": agent.brokerage_name or "",
        f"{prefix}brokerage_license": agent.brokerage_license_number or "",
    }


def _build_property_values(offer_property: OfferProperty) -> dict[str, str]:
    platted_lot = PLATTED_LOT_PATTERN.fullmatch(offer_property.legal_description or "")
    year_built = offer_property.year_built
    return {
        "full_address": describe_address(offer_property),
        "street_address": offer_property.address or "",
        "city": offer_property.city or "",
        "state_code": offer_property.state_code or "",
        "postal_code": offer_property.postal_code or "",
        # Forms print "County of".
        "county": (offer_property.county or "").removesuffix(" County"),
        "parcel_number": offer_property.parcel_number or "",
        "legal_description": offer_property.legal_description or "",
        **{f"legal_{part}": text for part, text in (platted_lot.groupdict() if platted_lot else {}).items()},
        "property_type": offer_property.kind or "",
        "year_built": format_form_number(year_built if is_year_built_known(year_built) else None),
        "is_lead_paint_regulated": format_form_flag(is_lead_paint_regulated(offer_property)),
        "has_hoa": format_form_flag(offer_property.has_hoa),
        "has_well": format_form_flag(offer_property.has_well),
        "has_septic": format_form_flag(offer_property.has_septic),
        "inclusions": offer_property.inclusions or "",
        "exclusions": offer_property.exclusions or "",
    }


def _build_money_values(terms: OfferTerms) -> dict[str, str]:
    amounts = calculate_amounts(terms)
    values = {
        "price": format_form_amount(terms.price_cents),
        "seller_concession": format_form_amount(terms.seller_concession_cents or None),
        "escalation_increment": format_form_amount(terms.escalation_increment_cents or None),
        "escalation_cap": format_form_amount(terms.escalation_cap_cents or None),
        "earnest_money": format_form_amount(terms.earnest_cents),
        "earnest_holder": terms.earnest_holder or "",
        "option_fee": format_form_amount(terms.option_fee_cents or None),
        "down_payment": format_form_amount(amounts.down_payment_cents),
        "cash_at_closing": format_form_amount(amounts.cash_at_closing_cents),
    }
    if is_financed(terms):
        values["loan_amount"] = format_form_amount(amounts.loan_cents)
        values["loan_term_years"] = format_form_number(terms.loan_term_years)
        values["rate_cap_percent"] = format_form_percent(terms.rate_cap_basis_points or None)
    return values


def _build_compensation_values(terms: OfferTerms, agreed: AgreedCompensation | None) -> dict[str, str]:
    amounts = calculate_amounts(terms)
    percent = format_form_percent(terms.compensation_basis_points or None)
    amount = format_form_amount(terms.compensation_cents or None)
    buyer_percent, buyer_amount = (
        (percent, amount) if terms.compensation_payer == CompensationPayer.BUYER else ("", "")
    )
    if agreed and not (buyer_percent or buyer_amount):
        agreed_cents = calculate_compensation_cents(
            amounts.price_cents, agreed.basis_points, agreed.amount_cents
        )
        buyer_amount = format_form_amount(
            max(agreed_cents - amounts.seller_paid_compensation_cents, 0) or None
        )
    return {
        "compensation_payer": terms.compensation_payer if percent or amount else "",
        "compensation_percent": percent,
        "compensation_amount": amount,
        "is_buyer_paying_compensation": format_form_flag(bool(buyer_percent or buyer_amount)),
        "buyer_compensation_percent": buyer_percent,
        "buyer_compensation_amount": buyer_amount,
    }


def _build_date_values(terms: OfferTerms, timezone: str) -> dict[str, str]:
    values = {}
    if close_date := terms.close_date:
        possession_on = terms.possession_on or close_date
        values = {
            "closing_date": format_form_date(close_date),
            "closing_month_day": f"{close_date:%B} {close_date.day}",
            "closing_year_suffix": f"{close_date:%y}",
            "possession_date": format_form_date(possession_on),
            "possession_timing": _get_possession_timing(possession_on, close_date),
        }
    if terms.expires_at:
        values["expiry_date"] = format_form_date(terms.expires_at.astimezone(ZoneInfo(timezone)).date())
        values["expiry_time"] = format_time(terms.expires_at, timezone)
    return values


def _get_possession_timing(possession_on: date, close_date: date) -> str:
    if possession_on == close_date:
        return "at_closing"
    return "before_closing" if possession_on < close_date else "after_closing"
