"""The contract periods that a set of terms creates, and how each is counted."""

from dataclasses import fields
from uuid import UUID

from pydantic import TypeAdapter

from dormer.deadlines.counting_rules import CountingOverride, CountingRule, resolve_counting_rule
from dormer.deadlines.models import DeadlineAnchor, DeadlineType
from dormer.deadlines.office_rules import find_office_override
from dormer.deadlines.periods import CLOSING_DISCLOSURE_PERIOD, WALKTHROUGH_PERIOD
from dormer.deadlines.timeline_schemas import TimelinePeriod
from dormer.offers.models import Offer, OfferSide, OfferVersion
from dormer.offers.terms import OfferTerms, get_contingency_day_counts, is_financed
from dormer.offers.texas_periods import get_fixed_periods

# TREC 20-19 ¶5A.
TEXAS_OPTION_FEE_DAY_COUNT = 3
COUNTING_RULES_ADAPTER = TypeAdapter(dict[DeadlineType, CountingRule])


def get_acceptance_day_counts(terms: OfferTerms) -> dict[DeadlineType, int]:
    """Return the days after acceptance of each period whose length `terms` sets."""
    day_counts = {}
    if terms.earnest_cents and terms.earnest_day_count:
        day_counts[DeadlineType.EARNEST_MONEY] = terms.earnest_day_count
    if terms.option_fee_cents and terms.option_day_count:
        day_counts[DeadlineType.OPTION_FEE] = TEXAS_OPTION_FEE_DAY_COUNT
        day_counts[DeadlineType.OPTION] = terms.option_day_count
    for kind, day_count in get_contingency_day_counts(terms).items():
        if kind not in get_fixed_periods(terms):
            day_counts[DeadlineType(kind.value)] = day_count
    return day_counts


def list_timeline_periods(terms: OfferTerms) -> list[TimelinePeriod]:
    periods = [
        TimelinePeriod(deadline_type=deadline_type, day_count=day_count)
        for deadline_type, day_count in get_acceptance_day_counts(terms).items()
    ]
    for kind, fixed_period in get_fixed_periods(terms).items():
        if fixed_period.period and kind in get_contingency_day_counts(terms):
            periods.append(fixed_period.period)
    if is_financed(terms):
        periods.append(CLOSING_DISCLOSURE_PERIOD)
    periods.append(WALKTHROUGH_PERIOD)
    if terms.possession_on and terms.close_date and terms.possession_on != terms.close_date:
        day_count = (terms.possession_on - terms.close_date).days
        periods.append(
            TimelinePeriod(
                deadline_type=DeadlineType.POSSESSION, day_count=day_count, anchor=DeadlineAnchor.CLOSING
            )
        )
    return periods


def get_office_id(offer: Offer) -> UUID:
    return offer.transaction.office_id if offer.transaction else offer.owner.office_id


def get_state_code(offer: Offer, terms: OfferTerms) -> str:
    return terms.property.state_code or offer.owner.office.state_code


def resolve_counting_rules(
    offer: Offer, terms: OfferTerms, form_override: CountingOverride | None = None
) -> dict[DeadlineType, CountingRule]:
    """Return the rule of each period in `get_acceptance_day_counts(terms)`."""
    state_code = get_state_code(offer, terms)
    office_override = find_office_override(get_office_id(offer), state_code)
    return {
        deadline_type: resolve_counting_rule(
            state_code, deadline_type, day_count, office_override=office_override, form_override=form_override
        )
        for deadline_type, day_count in get_acceptance_day_counts(terms).items()
    }


def find_stated_override(version: OfferVersion) -> CountingOverride | None:
    """Return the counting that the agreement states, where the office's rules have changed since.

    A seller's counter is counted like the buyers' version that it amends.
    """
    offer = version.offer
    written_version = next(
        other
        for other in reversed(offer.versions)
        if other is version or (other.number < version.number and other.exchanged_at)
        if other.author_side == OfferSide.BUYER
    )
    stated_rules = COUNTING_RULES_ADAPTER.validate_python(written_version.counting_rules_json)
    current_rules = resolve_counting_rules(offer, written_version.terms)
    stated_values = {}
    for field in fields(CountingRule):
        values = {getattr(rule, field.name) for rule in stated_rules.values()}
        if len(values) == 1 and values != {getattr(rule, field.name) for rule in current_rules.values()}:
            stated_values[field.name] = values.pop()
    return CountingOverride(**stated_values) if stated_values else None
