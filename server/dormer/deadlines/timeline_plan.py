"""Works out what new contract dates or periods do to a timeline, without writing anything."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime

from dormer.core.clock import get_now
from dormer.deadlines.business_days import is_weekend_or_holiday
from dormer.deadlines.calculator import calculate_due_date, describe_day_count, describe_non_business_day
from dormer.deadlines.counting_rules import CountingRule
from dormer.deadlines.models import Deadline, DeadlineAnchor, DeadlineType
from dormer.deadlines.periods import get_period_title
from dormer.deadlines.scheduling import get_local_date
from dormer.deadlines.timeline_schemas import (
    ContractDates,
    TimelineChange,
    TimelineEntry,
    TimelinePeriod,
    TimelinePreview,
)
from dormer.transactions.models import Transaction


@dataclass(frozen=True, kw_only=True)
class PlannedDeadline:
    # The stored deadline that this updates, or `None` for a new one.
    deadline: Deadline | None
    period: TimelinePeriod
    rule: CountingRule
    change: TimelineChange
    due_at: datetime | None
    explanation: str


def plan_period(
    transaction: Transaction,
    dates: ContractDates,
    period: TimelinePeriod,
    rule: CountingRule,
    deadline: Deadline | None = None,
) -> PlannedDeadline:
    anchor_on = {
        DeadlineAnchor.ACCEPTANCE: dates.accepted_on,
        DeadlineAnchor.CLOSING: dates.close_date,
        DeadlineAnchor.DOCUMENT: deadline.document_received_on if deadline else None,
    }[period.anchor]
    due_at, explanation = count_period(transaction, period, rule, anchor_on)
    if deadline is None:
        change = TimelineChange.ADDED
    else:
        change = TimelineChange.UNCHANGED if due_at == deadline.due_at else TimelineChange.MOVED
    return PlannedDeadline(
        deadline=deadline, period=period, rule=rule, change=change, due_at=due_at, explanation=explanation
    )


def plan_skip(deadline: Deadline) -> PlannedDeadline:
    return PlannedDeadline(
        deadline=deadline,
        period=get_stored_period(deadline),
        rule=get_stored_rule(deadline),
        change=TimelineChange.SKIPPED_DONE if deadline.done else TimelineChange.SKIPPED_MANUALLY_EDITED,
        due_at=deadline.due_at,
        explanation="Already done." if deadline.done else "This date is fixed, so it stays.",
    )


def count_period(
    transaction: Transaction, period: TimelinePeriod, rule: CountingRule, anchor_on: date | None
) -> tuple[datetime | None, str]:
    """Return the due time and its explanation. `anchor_on` is `None` until a document is received."""
    is_document_period = period.anchor == DeadlineAnchor.DOCUMENT
    anchor_name = (
        f"receiving the {period.document_name or 'document'}" if is_document_period else period.anchor
    )
    if anchor_on is None:
        return None, f"{describe_day_count(period.day_count, rule.day_unit)} {anchor_name}."
    due_date = calculate_due_date(
        anchor_on,
        period.day_count,
        rule,
        deadline_type=period.deadline_type,
        state_code=transaction.state_code,
        timezone=transaction.timezone,
        anchor_name=anchor_name,
    )
    if period.deadline_type == DeadlineType.CLOSING:
        return due_date.due_at, "The closing date in the contract."
    return due_date.due_at, due_date.explanation


def get_stored_period(deadline: Deadline) -> TimelinePeriod:
    if deadline.anchor is None:
        raise ValueError(f"deadline_id={deadline.id} has no anchor")
    return TimelinePeriod(
        deadline_type=deadline.deadline_type,
        day_count=deadline.day_count,
        anchor=deadline.anchor,
        title=deadline.title,
        document_name=deadline.document_name,
    )


def get_stored_rule(deadline: Deadline) -> CountingRule:
    return CountingRule(
        day_unit=deadline.day_unit, rolls_forward=deadline.rolls_forward, end_time=deadline.end_time
    )


def describe_plan(
    transaction: Transaction, dates: ContractDates, plan: Sequence[PlannedDeadline]
) -> TimelinePreview:
    timezone = transaction.timezone
    entries = [
        TimelineEntry(
            title=get_period_title(planned.period),
            deadline_type=planned.period.deadline_type,
            change=planned.change,
            due_on=get_local_date(planned.due_at, timezone),
            due_at=planned.due_at,
            previous_due_on=get_local_date(planned.deadline.due_at, timezone) if planned.deadline else None,
            explanation=planned.explanation,
            warning=_find_warning(transaction, dates, planned),
        )
        for planned in plan
    ]
    entries.sort(key=lambda entry: (entry.due_at is None, entry.due_at))
    return TimelinePreview(timezone=timezone, entries=entries)


def _find_warning(transaction: Transaction, dates: ContractDates, planned: PlannedDeadline) -> str | None:
    due_on = get_local_date(planned.due_at, transaction.timezone)
    if planned.due_at is None or due_on is None or planned.change == TimelineChange.SKIPPED_DONE:
        return None
    deadline_type = planned.period.deadline_type
    if due_on > dates.close_date and deadline_type != DeadlineType.POSSESSION:
        return "This falls after closing."
    if due_on < dates.accepted_on:
        return "This falls before acceptance."
    if planned.due_at < get_now():
        return "This has already passed."
    if deadline_type == DeadlineType.CLOSING and is_weekend_or_holiday(due_on, transaction.state_code):
        return f"Closing falls on {describe_non_business_day(due_on, transaction.state_code)}."
    return None
