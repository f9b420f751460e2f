"""What the answers stored with a contract mean for its timeline.

No library record is read, so that deleting a form does not change a signed contract's dates.
"""

from datetime import time

from dormer.deadlines.counting_rules import CountingOverride
from dormer.deadlines.models import DayUnit
from dormer.deadlines.timeline_schemas import TimelinePeriod
from dormer.forms.editions import Edition, load_editions
from dormer.forms.expressions import NamedValues, evaluate_conditions, render_template
from dormer.forms.questions import Answers, find_answer_error


def find_counting_override(resolved_answers: Answers) -> CountingOverride | None:
    for edition in load_editions().values():
        answers = _select_valid_answers(edition, resolved_answers)
        if edition.counting and edition.counting.end_time in answers:
            return CountingOverride(
                # Colorado counts calendar days, whatever the office's own rule says (CBS1 § 3.3.2).
                day_unit=DayUnit.CALENDAR,
                rolls_forward=answers.get(edition.counting.rolls_forward) == "yes",
                end_time=time.fromisoformat(answers[edition.counting.end_time]),
            )
    return None


def list_form_periods(values: NamedValues, resolved_answers: Answers) -> list[TimelinePeriod]:
    """Every deadline of a map depends on one of its answers, so only the forms that were used add any."""
    periods = []
    for edition in load_editions().values():
        all_values = {**values, **_select_valid_answers(edition, resolved_answers)}
        for deadline in edition.deadlines:
            day_count = render_template(deadline.day_count, all_values)
            if day_count and evaluate_conditions(deadline.when, all_values):
                periods.append(
                    TimelinePeriod(
                        deadline_type=deadline.type, title=deadline.title, day_count=int(day_count)
                    )
                )
    return periods


def _select_valid_answers(edition: Edition, answers: Answers) -> dict[str, str]:
    return {
        question.key: answer
        for question in edition.questions
        if (answer := answers.get(question.key)) and find_answer_error(question, answer) is None
    }
