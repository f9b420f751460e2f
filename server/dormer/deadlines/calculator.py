"""Counts a contract period and explains the count. The anchor date is day 0."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from dormer.core.formatting import format_date
from dormer.deadlines.business_days import (
    find_holiday_name,
    is_regulation_z_business_day,
    is_weekend_or_holiday,
)
from dormer.deadlines.counting_rules import CountingRule
from dormer.deadlines.models import DayUnit, DeadlineType


@dataclass(frozen=True, kw_only=True)
class DueDate:
    due_on: date
    due_at: datetime
    explanation: str


def calculate_due_date(
    anchor_on: date,
    day_count: int,
    rule: CountingRule,
    *,
    deadline_type: DeadlineType,
    state_code: str,
    timezone: str,
    anchor_name: str | None = None,
) -> DueDate:
    """Count `day_count` days from `anchor_on`, backward if negative, to a cutoff in `timezone`."""
    sentences = [_describe_period(anchor_on, anchor_name, day_count, rule.day_unit)]

    if deadline_type == DeadlineType.CLOSING_DISCLOSURE:
        due_on = _add_business_days(anchor_on, day_count, is_regulation_z_business_day)
        sentences.append("Saturdays count; Sundays and federal holidays don’t.")
    elif rule.day_unit == DayUnit.BUSINESS and day_count != 0:
        due_on = _add_contract_business_days(anchor_on, day_count, state_code)
        sentences.append("Weekends and holidays don’t count.")
    else:
        due_on = anchor_on + timedelta(days=day_count)
        if day_count != 0 and is_weekend_or_holiday(due_on, state_code):
            last_day = describe_non_business_day(due_on, state_code)
            # Rolling a period that counts backward would shorten the notice before its anchor.
            if rule.rolls_forward and day_count > 0:
                due_on = _add_contract_business_days(due_on, 1, state_code)
                sentences.append(f"The last day is {last_day}, so it moves to {due_on:%A}.")
            else:
                sentences.append(f"The last day is {last_day} and does not move.")

    due_at = datetime.combine(due_on, rule.end_time, ZoneInfo(timezone)).astimezone(UTC)
    return DueDate(due_on=due_on, due_at=due_at, explanation=" ".join(sentences))


def describe_non_business_day(day: date, state_code: str) -> str:
    """Return `a Saturday` or the holiday's name."""
    return find_holiday_name(day, state_code) or f"a {day:%A}"


def describe_day_count(day_count: int, day_unit: DayUnit) -> str:
    """Return `3 business days before` or `1 calendar day after`."""
    noun = "day" if abs(day_count) == 1 else "days"
    return f"{abs(day_count)} {day_unit} {noun} {'before' if day_count < 0 else 'after'}"


def _describe_period(anchor_on: date, anchor_name: str | None, day_count: int, day_unit: DayUnit) -> str:
    anchor = (
        f"{anchor_name} on {anchor_on:%b}\N{NO-BREAK SPACE}{anchor_on.day}"
        if anchor_name
        else format_date(anchor_on)
    )
    if day_count == 0:
        return f"The day of {anchor}." if anchor_name else f"On {anchor}."
    return f"{describe_day_count(day_count, day_unit)} {anchor}."


def _add_contract_business_days(start_on: date, day_count: int, state_code: str) -> date:
    return _add_business_days(start_on, day_count, lambda day: not is_weekend_or_holiday(day, state_code))


def _add_business_days(start_on: date, day_count: int, is_business_day: Callable[[date], bool]) -> date:
    step = timedelta(days=1 if day_count > 0 else -1)
    day = start_on
    for _ in range(abs(day_count)):
        day += step
        while not is_business_day(day):
            day += step
    return day
