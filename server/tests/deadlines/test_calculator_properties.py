from datetime import date, timedelta
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from dormer.core.fields import STATE_CODES
from dormer.deadlines.business_days import is_weekend_or_holiday
from dormer.deadlines.calculator import calculate_due_date
from dormer.deadlines.counting_rules import CountingRule, resolve_counting_rule
from dormer.deadlines.models import DayUnit, DeadlineType

TIMEZONE = "America/Chicago"

anchor_dates = st.dates(date(2010, 1, 1), date(2040, 12, 31))
state_codes = st.sampled_from(sorted(STATE_CODES))
deadline_types = st.sampled_from(DeadlineType)


def calculate(anchor_on, day_count, state_code, rule, deadline_type=DeadlineType.INSPECTION):
    return calculate_due_date(
        anchor_on, day_count, rule, deadline_type=deadline_type, state_code=state_code, timezone=TIMEZONE
    )


def list_days_after(start_on, end_on):
    return [start_on + timedelta(days=offset + 1) for offset in range((end_on - start_on).days)]


@given(anchor_dates, st.integers(-90, 90), state_codes)
def test_default_rule_adds_exactly_the_day_count(anchor_on, day_count, state_code):
    assert (calculate(anchor_on, day_count, state_code, CountingRule()).due_on - anchor_on).days == day_count


@given(anchor_dates, st.integers(1, 90), state_codes)
def test_rolling_stops_at_the_first_business_day(anchor_on, day_count, state_code):
    due_on = calculate(anchor_on, day_count, state_code, CountingRule(rolls_forward=True)).due_on

    final_days = list_days_after(anchor_on + timedelta(days=day_count - 1), due_on)
    assert [day for day in final_days if not is_weekend_or_holiday(day, state_code)] == [due_on]


@given(anchor_dates, st.integers(1, 90), state_codes)
def test_business_period_contains_exactly_the_day_count(anchor_on, day_count, state_code):
    due_on = calculate(anchor_on, day_count, state_code, CountingRule(day_unit=DayUnit.BUSINESS)).due_on

    period_days = list_days_after(anchor_on, due_on)
    assert sum(not is_weekend_or_holiday(day, state_code) for day in period_days) == day_count


@given(anchor_dates, st.integers(-90, 90), state_codes, deadline_types)
def test_later_anchor_never_gives_an_earlier_due_date(anchor_on, day_count, state_code, deadline_type):
    rule = resolve_counting_rule(state_code, deadline_type, day_count)

    earlier = calculate(anchor_on, day_count, state_code, rule, deadline_type)
    later = calculate(anchor_on + timedelta(days=1), day_count, state_code, rule, deadline_type)

    assert earlier.due_on <= later.due_on


@given(anchor_dates, st.integers(-90, 90), state_codes, deadline_types)
def test_cutoff_is_on_the_due_date_in_local_time(anchor_on, day_count, state_code, deadline_type):
    rule = resolve_counting_rule(state_code, deadline_type, day_count)

    due_date = calculate(anchor_on, day_count, state_code, rule, deadline_type)

    local_due_at = due_date.due_at.astimezone(ZoneInfo(TIMEZONE))
    assert (local_due_at.date(), local_due_at.time()) == (due_date.due_on, rule.end_time)
