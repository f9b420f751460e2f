"""Questions for the form fields that an offer's or agreement's own data does not answer."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum

from dormer.core.fields import MAX_AMOUNT_CENTS, YEAR_RANGE
from dormer.forms.expressions import OPTION_SEPARATOR
from dormer.forms.value_formats import format_form_amount, format_form_date, format_form_percent

# Answers by question key. An empty answer is a choice to leave an optional question blank.
Answers = Mapping[str, str]


class AnswerType(StrEnum):
    """Every answer is a string."""

    TEXT = "text"
    # In cents.
    AMOUNT = "amount"
    # In basis points.
    PERCENT = "percent"
    DAYS = "days"
    YEARS = "years"
    # ISO 8601.
    DATE = "date"
    # `yes` or `no`.
    YES_NO = "yes_no"
    CHOICE = "choice"
    # Option values joined by `OPTION_SEPARATOR`.
    MULTIPLE_CHOICE = "multiple_choice"


INTEGER_RANGES = {
    AnswerType.AMOUNT: (range(MAX_AMOUNT_CENTS + 1), "Enter an amount between $0 and $1 billion."),
    AnswerType.PERCENT: (range(10_001), "Enter a percentage between 0 and 100."),
    AnswerType.DAYS: (range(1, 366), "Enter between 1 and 365 days."),
    AnswerType.YEARS: (range(1, 51), "Enter between 1 and 50 years."),
}
YES_NO_OPTIONS = {"yes": "Yes", "no": "No"}


@dataclass(frozen=True, kw_only=True)
class Question:
    key: str
    label: str
    type: AnswerType
    # The form's own section number.
    section: str | None = None
    hint: str | None = None
    # Labels by option value.
    options: dict[str, str] = field(default_factory=dict)
    # An office's default replaces it.
    default: str = ""
    is_required: bool = True
    # False for facts about one buyer or property, which an office cannot answer in advance.
    allows_office_default: bool = True
    # Conditions on values and on the answers to earlier questions.
    when: list[str] = field(default_factory=list)


def get_options(question: Question) -> dict[str, str]:
    return YES_NO_OPTIONS if question.type == AnswerType.YES_NO else question.options


def find_answer_error(question: Question, answer: str) -> str | None:
    """Return what is wrong with a non-empty `answer`, in the user's words."""
    if question.type in INTEGER_RANGES:
        valid_range, message = INTEGER_RANGES[question.type]
        return None if re.fullmatch("[0-9]{1,12}", answer) and int(answer) in valid_range else message
    if question.type == AnswerType.DATE:
        return None if _is_valid_date(answer) else "Choose a date."
    if question.type == AnswerType.TEXT:
        return None
    is_valid = set(_split_options(question, answer)) <= get_options(question).keys()
    return None if is_valid else "Choose one of the options."


def format_answer(question: Question, answer: str) -> str:
    """Return a valid, non-empty `answer` as it prints."""
    match question.type:
        case AnswerType.TEXT:
            return answer
        case AnswerType.AMOUNT:
            return format_form_amount(int(answer))
        case AnswerType.PERCENT:
            return format_form_percent(int(answer))
        case AnswerType.DAYS | AnswerType.YEARS:
            return str(int(answer))
        case AnswerType.DATE:
            return format_form_date(date.fromisoformat(answer))
        case _:
            return ", ".join(get_options(question)[option] for option in _split_options(question, answer))


def _split_options(question: Question, answer: str) -> list[str]:
    return answer.split(OPTION_SEPARATOR) if question.type == AnswerType.MULTIPLE_CHOICE else [answer]


def _is_valid_date(answer: str) -> bool:
    try:
        return date.fromisoformat(answer).year in YEAR_RANGE
    except ValueError:
        return False
