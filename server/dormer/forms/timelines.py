"""What the answers stored with a contract mean for its timeline."""

from datetime import time

from dormer.deadlines.counting_rules import CountingOverride
from dormer.deadlines.models import DayUnit
from dormer.deadlines.timeline_schemas import TimelinePeriod
from dormer.forms.editions import load_editions
from dormer.forms.expressions import NamedValues, evaluate_conditions, render_template
from dormer.forms.questions import Answers


def find_counting_override(resolved_answers: Answers) -> CountingOverride | None:
    """Needs no library record, so that deleting a form does not change a signed contract's dates."""
    for edition in load_editions().values():
        if edition.counting and resolved_answers.get(edition.counting.end_time):
            return CountingOverride(
                # Colorado counts calendar days, whatever the office's own rule says (CBS1 § 3.3.2).
                day_unit=DayUnit.CALENDAR,
                rolls_forward=resolved_answers.get(edition.counting.rolls_forward) == "yes",
                end_time=time.fromisoformat(resolved_answers[edition.counting.end_time]),
            )
    return None


def list_form_periods(values: NamedValues, resolved_answers: Answers) -> list[TimelinePeriod]:
    """Every deadline of a map depends on one of its answers, so only the forms that were used add any."""
    all_values = {**resolved_answers, **values}
    return [
        TimelinePeriod(deadline_type=deadline.type, title=deadline.title, day_count=int(day_count))
        for edition in load_editions().values()
        for deadline in edition.deadlines
        if evaluate_conditions(deadline.when, all_values)
        and (day_count := render_template(deadline.day_count, all_values))
    ]
