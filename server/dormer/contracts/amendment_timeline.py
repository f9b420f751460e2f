"""What an amendment does to the contract's deadlines."""

from dataclasses import replace

from dormer.contracts.current_terms import ContractState, find_deadline
from dormer.contracts.models import AmendedTerms, Amendment
from dormer.deadlines.counting_rules import CountingOverride
from dormer.deadlines.models import DayUnit, DeadlineAnchor, DeadlineType
from dormer.deadlines.timeline import preview_timeline_move, set_deadline_date
from dormer.deadlines.timeline_schemas import ContractDates, TimelineChange, TimelinePeriod, TimelinePreview
from dormer.forms.timelines import find_counting_override
from dormer.users.models import User
from dormer.workflows.contract_dates import move_contract_dates

NOTABLE_CHANGES = {TimelineChange.MOVED, TimelineChange.SKIPPED_MANUALLY_EDITED}


def preview_dependent_deadlines(state: ContractState, amended: AmendedTerms) -> TimelinePreview:
    """Return the deadlines that the amendment does not name but its closing date affects."""
    dates = ContractDates(accepted_on=state.accepted_on, close_date=amended.close_date or state.close_date)
    preview = preview_timeline_move(state.transaction, dates)
    named_titles = {deadline.title for deadline in amended.deadlines}
    entries = [
        entry
        for entry in preview.entries
        if amended.close_date
        and entry.title not in named_titles
        and entry.deadline_type not in (DeadlineType.CLOSING, DeadlineType.POSSESSION)
        and (entry.change in NOTABLE_CHANGES or (entry.due_on and entry.due_on > dates.close_date))
    ]
    return replace(preview, entries=entries)


def apply_amended_dates(state: ContractState, amendment: Amendment, actor: User) -> None:
    transaction, amended = state.transaction, amendment.terms
    close_date = amended.close_date or state.close_date
    deadlines_by_id = {deadline.id: deadline for deadline in state.deadlines}
    # A deadline that was deleted after the amendment was written is added again.
    periods = [
        TimelinePeriod(
            deadline_type=deadline.deadline_type,
            title=deadline.title,
            day_count=(deadline.due_on - state.accepted_on).days,
        )
        for deadline in amended.deadlines
        if deadline.deadline_id not in deadlines_by_id
    ]
    if amended.possession_on:
        day_count = (amended.possession_on - close_date).days
        periods.append(
            TimelinePeriod(
                deadline_type=DeadlineType.POSSESSION, day_count=day_count, anchor=DeadlineAnchor.CLOSING
            )
        )
    # An amendment names dates, so a period that stands for one must land on exactly that date.
    form_override = find_counting_override(state.terms.form_answers) or CountingOverride()
    exact_counting = replace(form_override, day_unit=DayUnit.CALENDAR, rolls_forward=False)
    move_contract_dates(transaction, actor, state.accepted_on, close_date, periods, exact_counting)

    explanation = f"Set by {amendment.title}."
    for amended_deadline in amended.deadlines:
        if deadline := deadlines_by_id.get(amended_deadline.deadline_id):
            set_deadline_date(transaction, deadline, amended_deadline.due_on, explanation)
    # A move skips a closing deadline that was edited by hand, such as to add the appointment's time.
    closing = find_deadline(state.deadlines, DeadlineType.CLOSING)
    if amended.close_date and closing and state.get_due_date(closing) != close_date:
        set_deadline_date(transaction, closing, close_date, explanation)
