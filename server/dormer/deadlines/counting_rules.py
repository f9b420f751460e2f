"""How a period is counted: the state's preset, then the office's override, then the signed form's."""

from dataclasses import dataclass, replace
from datetime import time

from dormer.deadlines.models import DayUnit, DeadlineType

END_OF_DAY = time(23, 59)
TEXAS_OPTION_END_TIME = time(17)
WASHINGTON_END_TIME = time(21)
WASHINGTON_MAX_BUSINESS_DAY_COUNT = 5

EARNEST_MONEY_TYPES = {DeadlineType.EARNEST_MONEY, DeadlineType.ADDITIONAL_EARNEST_MONEY}
TEXAS_ROLLING_TYPES = EARNEST_MONEY_TYPES | {DeadlineType.OPTION_FEE}
CALIFORNIA_REQUIRED_ACT_TYPES = EARNEST_MONEY_TYPES | {DeadlineType.SELLER_DISCLOSURES, DeadlineType.CLOSING}
# The objection, resolution, examination and termination deadlines of Colorado CBS1 §3.3.1.
CONTINGENCY_TYPES = {
    DeadlineType.INSPECTION,
    DeadlineType.LEAD_PAINT,
    DeadlineType.APPRAISAL,
    DeadlineType.FINANCING,
    DeadlineType.TITLE,
    DeadlineType.HOA_REVIEW,
    DeadlineType.INSURANCE,
    DeadlineType.SALE_OF_HOME,
    DeadlineType.OTHER_CONTINGENCY,
}

DEFAULT_PRESET_DESCRIPTION = (
    "Calendar days. A last day on a weekend or holiday stays where it is. Days end at 11:59 PM."
)
PRESET_DESCRIPTIONS = {
    "CA": "Calendar days, with earnest money in business days. Deposits and disclosures move past a "
    "weekend or holiday; contingencies stay. Days end at 11:59 PM.",
    "CO": "Calendar days. A last day on a weekend or holiday stays unless the contract’s box is checked. "
    "Days end at 11:59 PM; a stated time covers only objection and termination deadlines.",
    "FL": "Calendar days. A last day on a weekend or holiday moves to the next business day, except the "
    "time to accept. Days end at 11:59 PM.",
    "TX": "Calendar days. Only earnest money and the option fee move past a weekend or holiday. The option "
    "period always ends at 5:00 PM, and other days at 11:59 PM.",
    "WA": "Periods of 5 days or fewer are business days; longer ones are calendar days. A last day on a "
    "weekend or holiday moves to the next business day, except possession. Days end at 9:00 PM.",
}


@dataclass(frozen=True, kw_only=True)
class CountingRule:
    day_unit: DayUnit = DayUnit.CALENDAR
    # Whether a last day on a weekend or holiday moves to the next business day.
    rolls_forward: bool = False
    end_time: time = END_OF_DAY


@dataclass(frozen=True, kw_only=True)
class CountingOverride:
    """An office's or a signed form's changes to a `CountingRule`. `None` keeps the underlying value."""

    day_unit: DayUnit | None = None
    rolls_forward: bool | None = None
    end_time: time | None = None


def get_preset_description(state_code: str) -> str:
    return PRESET_DESCRIPTIONS.get(state_code, DEFAULT_PRESET_DESCRIPTION)


def resolve_counting_rule(
    state_code: str,
    deadline_type: DeadlineType,
    day_count: int,
    *,
    office_override: CountingOverride | None = None,
    form_override: CountingOverride | None = None,
) -> CountingRule:
    if deadline_type == DeadlineType.CLOSING_DISCLOSURE:
        # 12 CFR 1026.19(f) sets this period, whatever the contract says.
        return CountingRule(day_unit=DayUnit.BUSINESS)
    rule = _get_preset_rule(state_code, deadline_type, day_count)
    # TREC 20-19 ¶5B is mandatory, and a later cutoff would cost the buyer the right to terminate.
    is_texas_option = state_code == "TX" and deadline_type == DeadlineType.OPTION
    if office_override and not is_texas_option:
        rule = _apply_override(rule, office_override)
    if form_override:
        rule = _apply_override(rule, form_override)
    if state_code == "CO" and deadline_type not in CONTINGENCY_TYPES:
        return replace(rule, end_time=END_OF_DAY)
    return rule


def _get_preset_rule(state_code: str, deadline_type: DeadlineType, day_count: int) -> CountingRule:
    match state_code:
        case "TX" if deadline_type == DeadlineType.OPTION:
            return CountingRule(end_time=TEXAS_OPTION_END_TIME)
        case "TX":
            return CountingRule(rolls_forward=deadline_type in TEXAS_ROLLING_TYPES)
        case "FL":
            return CountingRule(rolls_forward=deadline_type != DeadlineType.OFFER_EXPIRY)
        case "WA" if deadline_type == DeadlineType.POSSESSION:
            return CountingRule(end_time=WASHINGTON_END_TIME)
        case "WA":
            is_short_period = abs(day_count) <= WASHINGTON_MAX_BUSINESS_DAY_COUNT
            day_unit = DayUnit.BUSINESS if is_short_period else DayUnit.CALENDAR
            return CountingRule(day_unit=day_unit, rolls_forward=True, end_time=WASHINGTON_END_TIME)
        case "CA" if deadline_type == DeadlineType.EARNEST_MONEY:
            return CountingRule(day_unit=DayUnit.BUSINESS, rolls_forward=True)
        case "CA":
            return CountingRule(rolls_forward=deadline_type in CALIFORNIA_REQUIRED_ACT_TYPES)
        case _:
            return CountingRule()


def _apply_override(rule: CountingRule, override: CountingOverride) -> CountingRule:
    return CountingRule(
        day_unit=override.day_unit or rule.day_unit,
        rolls_forward=rule.rolls_forward if override.rolls_forward is None else override.rolls_forward,
        end_time=override.end_time or rule.end_time,
    )
