"""Previews, creates, moves and ends a transaction's contract timeline.

These functions change deadlines only. The caller sets the transaction's status and dates.
"""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.errors import InvalidFieldsError
from dormer.deadlines.counting_rules import CountingOverride, CountingRule, resolve_counting_rule
from dormer.deadlines.models import (
    DEFAULT_REMIND_DAYS_BEFORE,
    Deadline,
    DeadlineAnchor,
    DeadlineType,
    match_open_deadlines,
)
from dormer.deadlines.office_rules import find_office_override
from dormer.deadlines.periods import get_period_title
from dormer.deadlines.scheduling import get_local_date, publish_deadline_changes, schedule_deadline
from dormer.deadlines.timeline_plan import (
    PlannedDeadline,
    describe_plan,
    get_stored_period,
    get_stored_rule,
    plan_period,
    plan_skip,
)
from dormer.deadlines.timeline_schemas import (
    ContractDates,
    TimelineChange,
    TimelineInput,
    TimelinePeriod,
    TimelinePreview,
)
from dormer.transactions.edit_conflicts import lock_record
from dormer.transactions.models import Transaction

MAX_PERIOD_COUNT = 50
CLOSING_PERIOD = TimelinePeriod(
    deadline_type=DeadlineType.CLOSING, day_count=0, anchor=DeadlineAnchor.CLOSING
)
# A timeline can have several of each of these, which differ by title.
REPEATABLE_TYPES = {DeadlineType.OTHER, DeadlineType.OTHER_CONTINGENCY}
SKIPPED_CHANGES = {TimelineChange.SKIPPED_DONE, TimelineChange.SKIPPED_MANUALLY_EDITED}


def preview_timeline(transaction: Transaction, timeline_input: TimelineInput) -> TimelinePreview:
    return describe_plan(transaction, timeline_input, _plan_timeline(transaction, timeline_input))


def create_timeline(transaction: Transaction, timeline_input: TimelineInput) -> None:
    """Create the timeline, unless `transaction` already has one that is not cancelled."""
    lock_record(transaction)
    if not list_timeline_deadlines(transaction):
        _apply_plan(transaction, _plan_timeline(transaction, timeline_input))


def preview_timeline_move(
    transaction: Transaction,
    dates: ContractDates,
    changed_periods: Sequence[TimelinePeriod] = (),
    form_override: CountingOverride | None = None,
) -> TimelinePreview:
    return describe_plan(transaction, dates, _plan_move(transaction, dates, changed_periods, form_override))


def move_timeline(
    transaction: Transaction,
    dates: ContractDates,
    changed_periods: Sequence[TimelinePeriod] = (),
    form_override: CountingOverride | None = None,
) -> None:
    """Count the open deadlines again from `dates`, skipping done and manually edited ones.

    Each of `changed_periods` comes from a signed amendment. It replaces the open period of its type,
    even a manually edited one, or else is added.
    """
    lock_record(transaction)
    _apply_plan(transaction, _plan_move(transaction, dates, changed_periods, form_override))


def set_deadline_date(transaction: Transaction, deadline: Deadline, due_on: date, explanation: str) -> None:
    """Give `deadline` a fixed date, which later moves skip. It keeps its time of day."""
    timezone = ZoneInfo(transaction.timezone)
    end_time = deadline.due_at.astimezone(timezone).time() if deadline.due_at else deadline.end_time
    schedule_deadline(transaction, deadline, datetime.combine(due_on, end_time, timezone))
    deadline.manually_edited = True
    deadline.explanation = explanation
    publish_deadline_changes(transaction)


def cancel_timeline(transaction: Transaction) -> None:
    """Cancel the contract's deadlines and their reminders. A later contract gets a new timeline."""
    for deadline in list_timeline_deadlines(transaction):
        deadline.cancelled_at = get_now()
    publish_deadline_changes(transaction)


def complete_timeline(transaction: Transaction) -> None:
    """Mark as done what closing settles: listing tasks, and contract deadlines up to the closing date."""
    statement = select(Deadline).filter_by(transaction_id=transaction.id).where(match_open_deadlines())
    for deadline in db.session.scalars(statement).all():
        due_on = get_local_date(deadline.due_at, transaction.timezone)
        is_after_closing = bool(due_on and transaction.close_date and due_on > transaction.close_date)
        if deadline.deadline_type == DeadlineType.LISTING_TASK or (deadline.anchor and not is_after_closing):
            deadline.done_at = get_now()
    publish_deadline_changes(transaction)


def list_timeline_deadlines(transaction: Transaction) -> Sequence[Deadline]:
    return db.session.scalars(
        select(Deadline)
        .filter_by(transaction_id=transaction.id, cancelled_at=None)
        .where(Deadline.anchor.is_not(None))
        .order_by(Deadline.due_at, Deadline.title)
    ).all()


def _plan_timeline(transaction: Transaction, timeline_input: TimelineInput) -> list[PlannedDeadline]:
    _validate_dates(timeline_input)
    if len(timeline_input.periods) > MAX_PERIOD_COUNT:
        raise InvalidFieldsError({"periods": f"Use at most {MAX_PERIOD_COUNT} periods."})
    periods = [period for period in timeline_input.periods if period.deadline_type != DeadlineType.CLOSING]
    rules = _resolve_rules(transaction, [*periods, CLOSING_PERIOD], timeline_input.form_override)
    if timeline_input.closing_time:
        rules[CLOSING_PERIOD] = replace(rules[CLOSING_PERIOD], end_time=timeline_input.closing_time)
    return [plan_period(transaction, timeline_input, period, rule) for period, rule in rules.items()]


def _plan_move(
    transaction: Transaction,
    dates: ContractDates,
    changed_periods: Sequence[TimelinePeriod],
    form_override: CountingOverride | None,
) -> list[PlannedDeadline]:
    _validate_dates(dates)
    unmatched_rules = _resolve_rules(transaction, changed_periods, form_override)
    plan = []
    for deadline in list_timeline_deadlines(transaction):
        changed_period = next((period for period in unmatched_rules if _replaces(period, deadline)), None)
        if changed_period:
            rule = unmatched_rules.pop(changed_period)
            period = replace(changed_period, title=deadline.title)
            plan.append(plan_period(transaction, dates, period, rule, deadline))
        elif deadline.done or deadline.manually_edited:
            plan.append(plan_skip(deadline))
        else:
            period, rule = get_stored_period(deadline), get_stored_rule(deadline)
            plan.append(plan_period(transaction, dates, period, rule, deadline))
    return plan + [plan_period(transaction, dates, period, rule) for period, rule in unmatched_rules.items()]


def _replaces(period: TimelinePeriod, deadline: Deadline) -> bool:
    if deadline.done or period.deadline_type != deadline.deadline_type:
        return False
    return period.deadline_type not in REPEATABLE_TYPES or get_period_title(period) == deadline.title


def _resolve_rules(
    transaction: Transaction, periods: Sequence[TimelinePeriod], form_override: CountingOverride | None
) -> dict[TimelinePeriod, CountingRule]:
    office_override = find_office_override(transaction.office_id, transaction.state_code)
    return {
        period: resolve_counting_rule(
            transaction.state_code,
            period.deadline_type,
            period.day_count,
            office_override=office_override,
            form_override=form_override,
        )
        for period in periods
    }


def _validate_dates(dates: ContractDates) -> None:
    if dates.close_date < dates.accepted_on:
        raise InvalidFieldsError({"closeDate": "Closing can’t be before acceptance."})


def _apply_plan(transaction: Transaction, plan: Sequence[PlannedDeadline]) -> None:
    for planned in plan:
        if planned.change in SKIPPED_CHANGES:
            continue
        deadline = planned.deadline or Deadline(
            brokerage_id=transaction.brokerage_id,
            transaction_id=transaction.id,
            title=get_period_title(planned.period),
            deadline_type=planned.period.deadline_type,
            remind_days_before=DEFAULT_REMIND_DAYS_BEFORE,
        )
        deadline.anchor = planned.period.anchor
        deadline.day_count = planned.period.day_count
        deadline.document_name = planned.period.document_name
        deadline.day_unit = planned.rule.day_unit
        deadline.rolls_forward = planned.rule.rolls_forward
        deadline.end_time = planned.rule.end_time
        deadline.explanation = planned.explanation
        deadline.manually_edited = False
        schedule_deadline(transaction, deadline, planned.due_at)
        db.session.add(deadline)
    publish_deadline_changes(transaction)
