"""Offers side by side. The app and the PDF show these same rows."""

from collections.abc import Callable, Sequence
from dataclasses import replace
from datetime import date
from zoneinfo import ZoneInfo

from dormer.contracts.models import ReceivedOfferStatus
from dormer.contracts.net_proceeds import calculate_net_cents
from dormer.contracts.received_offer_schemas import (
    ComparisonCell,
    ComparisonRow,
    ComparisonSection,
    OfferComparison,
    ReceivedOfferDetail,
    SellerCosts,
)
from dormer.contracts.received_terms import convert_to_offer_terms
from dormer.core.formatting import format_cents, format_time
from dormer.offers.amounts import calculate_amounts
from dormer.offers.descriptions import CONTINGENCY_LABELS, format_day_count, join_names
from dormer.offers.terms import ContingencyKind, OfferTerms, get_contingency_day_counts, is_financed
from dormer.offers.texas_periods import get_fixed_periods
from dormer.transactions.models import Transaction

NONE_TEXT = "None"


def compare_offers(
    transaction: Transaction, offers: Sequence[ReceivedOfferDetail], costs: SellerCosts
) -> OfferComparison:
    all_terms = [convert_to_offer_terms(transaction, offer.terms) for offer in offers]
    sections = [
        _build_section("What the seller keeps", _list_net_rows(offers, all_terms, costs)),
        _build_section("Financing", _list_financing_rows(offers, all_terms)),
        _build_section("Contingencies", _list_contingency_rows(all_terms)),
        _build_section("Dates and other terms", _list_date_rows(offers, transaction.timezone)),
    ]
    return OfferComparison(
        summary=_summarize_offers(offers),
        net_note=_describe_net_limits(costs),
        offer_ids=[offer.id for offer in offers],
        sections=[section for section in sections if section.rows],
    )


def _summarize_offers(offers: Sequence[ReceivedOfferDetail]) -> str:
    if not offers:
        return "No offers are open."
    if offers[0].status == ReceivedOfferStatus.ACCEPTED:
        return (
            f"The seller accepted {format_cents(offers[0].terms.price_cents)} from {offers[0].buyer_label}."
        )
    best, *others = sorted(offers, key=lambda offer: -offer.net_cents)
    noun = "backup offer" if best.status == ReceivedOfferStatus.BACKUP else "offer"
    subject = f"The {noun} from {best.buyer_label}"
    if not others:
        return f"{subject} nets the seller about {format_cents(best.net_cents)}."
    margin_cents = best.net_cents - others[0].net_cents
    if margin_cents == 0:
        return f"The best offers net the seller the same, about {format_cents(best.net_cents)}."
    summary = f"{subject} nets the most, by {format_cents(margin_cents)}"
    if any(other.terms.escalation_cap_cents for other in others):
        return f"{summary}, before any escalation."
    if any(other.terms.price_cents > best.terms.price_cents for other in others):
        return f"{summary}, though its price isn’t the highest."
    return f"{summary}."


def _describe_net_limits(costs: SellerCosts) -> str:
    values_by_name = {
        "the listing fee": costs.listing_fee_basis_points,
        "closing costs": costs.closing_cost_basis_points,
        "any mortgage payoff": costs.mortgage_payoff_cents,
    }
    omitted_names = [name for name, value in values_by_name.items() if value is None]
    return f"Net is an estimate before {join_names([*omitted_names, 'prorated taxes'])}."


def _build_section(title: str, rows: Sequence[ComparisonRow]) -> ComparisonSection:
    """Leave out the terms that no offer has."""
    return ComparisonSection(
        title, [row for row in rows if any(cell.text != NONE_TEXT for cell in row.cells)]
    )


def _build_ranked_row(
    label: str,
    values: Sequence[int],
    format_value: Callable[[int], str],
    select_best: Callable[[Sequence[int]], int],
) -> ComparisonRow:
    has_difference = len(set(values)) > 1
    return ComparisonRow(
        label,
        [
            ComparisonCell(format_value(value), has_difference and value == select_best(values))
            for value in values
        ],
    )


def _build_text_row(label: str, texts: Sequence[str | None]) -> ComparisonRow:
    return ComparisonRow(label, [ComparisonCell(text or NONE_TEXT) for text in texts])


def _format_optional_cents(amount_cents: int | None) -> str:
    return format_cents(amount_cents) if amount_cents else NONE_TEXT


def _format_optional_days(day_count: int) -> str:
    return format_day_count(day_count) if day_count else NONE_TEXT


def _format_short_date(day: date) -> str:
    return f"{day:%a, %b} {day.day}, {day.year}"


def _list_net_rows(
    offers: Sequence[ReceivedOfferDetail], all_terms: Sequence[OfferTerms], costs: SellerCosts
) -> list[ComparisonRow]:
    deduction_rows = [
        _build_text_row(
            deductions[0].label,
            [f"−{format_cents(item.amount_cents)}" if item.amount_cents else None for item in deductions],
        )
        for deductions in zip(*(offer.deductions for offer in offers), strict=True)
    ]
    net_row = _build_ranked_row("Estimated net", [offer.net_cents for offer in offers], format_cents, max)
    capped_net_texts = [
        format_cents(calculate_net_cents(replace(terms, price_cents=terms.escalation_cap_cents), costs))
        if terms.escalation_cap_cents
        else None
        for terms in all_terms
    ]
    return [
        _build_ranked_row("Price", [offer.terms.price_cents for offer in offers], format_cents, max),
        *deduction_rows,
        replace(net_row, is_total=True),
        _build_text_row("Escalates up to", [_describe_escalation(terms) for terms in all_terms]),
        _build_text_row("Net if fully escalated", capped_net_texts),
    ]


def _describe_escalation(terms: OfferTerms) -> str | None:
    if not terms.escalation_cap_cents or not terms.escalation_increment_cents:
        return None
    return f"{format_cents(terms.escalation_cap_cents)}, by {format_cents(terms.escalation_increment_cents)}"


def _describe_down_payment(terms: OfferTerms) -> str:
    if not is_financed(terms):
        return "All cash"
    amounts = calculate_amounts(terms)
    percentage = f"{amounts.down_payment_cents / amounts.price_cents * 100:.1f}".removesuffix(".0")
    return f"{format_cents(amounts.down_payment_cents)} ({percentage}%)"


def _list_financing_rows(
    offers: Sequence[ReceivedOfferDetail], all_terms: Sequence[OfferTerms]
) -> list[ComparisonRow]:
    return [
        _build_text_row("Paying with", [offer.financing_label for offer in offers]),
        _build_text_row("Down payment", [_describe_down_payment(terms) for terms in all_terms]),
        _build_ranked_row(
            "Earnest money", [offer.terms.earnest_cents for offer in offers], format_cents, max
        ),
        _build_text_row(
            "Option fee", [_format_optional_cents(terms.option_fee_cents) for terms in all_terms]
        ),
    ]


def _list_contingency_rows(all_terms: Sequence[OfferTerms]) -> list[ComparisonRow]:
    option_day_counts = [terms.option_day_count or 0 for terms in all_terms]
    return [
        _build_ranked_row("Option period", option_day_counts, _format_optional_days, min),
        *(_build_contingency_row(kind, all_terms) for kind in ContingencyKind),
    ]


def _build_contingency_row(kind: ContingencyKind, all_terms: Sequence[OfferTerms]) -> ComparisonRow:
    day_counts = [get_contingency_day_counts(terms).get(kind, 0) for terms in all_terms]
    fixed_periods = [get_fixed_periods(terms).get(kind) for terms in all_terms]
    if not any(fixed_periods):
        return _build_ranked_row(CONTINGENCY_LABELS[kind], day_counts, _format_optional_days, min)
    texts = [
        fixed_period.text if fixed_period and day_count else _format_optional_days(day_count)
        for day_count, fixed_period in zip(day_counts, fixed_periods, strict=True)
    ]
    return _build_text_row(CONTINGENCY_LABELS[kind], texts)


def _describe_expiry(offer: ReceivedOfferDetail, timezone: str) -> str | None:
    expires_at = offer.terms.expires_at
    if expires_at is None or offer.status != ReceivedOfferStatus.PENDING:
        return None
    expiry_date = expires_at.astimezone(ZoneInfo(timezone)).date()
    text = f"{_format_short_date(expiry_date)}, {format_time(expires_at, timezone)}"
    return f"Expired {text}" if offer.is_expired else text


def _list_date_rows(offers: Sequence[ReceivedOfferDetail], timezone: str) -> list[ComparisonRow]:
    possession_dates = [offer.terms.possession_on for offer in offers]
    return [
        _build_text_row("Closing", [_format_short_date(offer.terms.close_date) for offer in offers]),
        _build_text_row(
            "Possession", [_format_short_date(day) if day else "At closing" for day in possession_dates]
        ),
        _build_text_row("Expires", [_describe_expiry(offer, timezone) for offer in offers]),
        _build_text_row("Other terms", [offer.terms.additional_terms for offer in offers]),
    ]
