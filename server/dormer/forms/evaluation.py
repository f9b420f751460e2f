"""Works out, without touching a PDF, what a set of forms asks, what it prints and what it cannot state."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum

from dormer.forms.applicability import FormApplicability, FormPurpose
from dormer.forms.contract_terms import ContractTerm, get_contract_terms
from dormer.forms.expressions import (
    NamedValues,
    evaluate_conditions,
    list_template_names,
    render_template,
)
from dormer.forms.field_maps import FieldMap
from dormer.forms.questions import Answers, Question, find_answer_error, format_answer
from dormer.forms.text_layout import find_unprintable_characters
from dormer.forms.value_catalog import get_value_definitions

DEFAULT_REMEDY = "Ask an admin for it, or change the terms."


class ProblemCode(StrEnum):
    UNANSWERED_QUESTION = "form_question_unanswered"
    INVALID_ANSWER = "form_answer_invalid"
    MISSING_FORM = "form_missing"
    CONFLICT = "form_conflict"
    UNPRINTABLE_TEXT = "form_text_unprintable"


@dataclass(frozen=True)
class FormProblem:
    code: ProblemCode
    # The value name or question key to correct.
    subject: str
    message: str
    is_blocking: bool = True


@dataclass(frozen=True, kw_only=True)
class MappedForm:
    title: str
    purpose: FormPurpose
    applicability: FormApplicability
    field_map: FieldMap


@dataclass(frozen=True)
class AskedQuestion:
    question: Question
    form_title: str
    default_answer: str
    # The agent's answer, or else the default.
    answer: str


@dataclass(frozen=True)
class FieldText:
    field_ids: list[str]
    text: str
    # Names the text on a continuation page.
    label: str
    value_names: list[str]


@dataclass(frozen=True)
class FormContent:
    texts: list[FieldText]
    checked_field_ids: list[str]


@dataclass(frozen=True)
class Evaluation:
    questions: list[AskedQuestion]
    problems: list[FormProblem]
    # One for each form.
    contents: list[FormContent]


def evaluate_forms(
    forms: Sequence[MappedForm], values: NamedValues, answers: Answers, office_defaults: Answers
) -> Evaluation:
    """`forms` is not empty, and its contract or buyer agreement, if it has one, comes first."""
    definitions = get_value_definitions(forms[0].purpose)
    labels = {name: definition.label for name, definition in definitions.items()}
    # Conditions test option values, and templates print their labels.
    raw_values = dict(values)
    printed_values = {name: definitions[name].options.get(value, value) for name, value in values.items()}
    questions, problems = [], []
    for form in forms:
        for question in form.field_map.questions:
            if not evaluate_conditions(question.when, raw_values):
                continue
            asked = _resolve_question(question, form.title, answers, office_defaults)
            questions.append(asked)
            labels[question.key] = question.label
            if problem := _find_answer_problem(asked):
                problems.append(problem)
            elif asked.answer:
                raw_values[question.key] = asked.answer
                printed_values[question.key] = format_answer(question, asked.answer)

    contents = [_render_content(form.field_map, raw_values, printed_values, labels) for form in forms]
    problems += _find_conflicts(forms, raw_values, printed_values)
    problems += _find_unprintable_values(contents, printed_values, labels)
    if forms[0].purpose != FormPurpose.ADDENDUM:
        problems += _find_unstated_terms(forms, contents, raw_values)
    return Evaluation(questions, problems, contents)


def _resolve_question(
    question: Question, form_title: str, answers: Answers, office_defaults: Answers
) -> AskedQuestion:
    default_answer = question.default
    if question.allows_office_default:
        default_answer = office_defaults.get(question.key, default_answer)
    return AskedQuestion(question, form_title, default_answer, answers.get(question.key, default_answer))


def _find_answer_problem(asked: AskedQuestion) -> FormProblem | None:
    question = asked.question
    if not asked.answer:
        message = f"The form needs an answer: {question.label}"
        return (
            FormProblem(ProblemCode.UNANSWERED_QUESTION, question.key, message)
            if question.is_required
            else None
        )
    error = find_answer_error(question, asked.answer)
    return (
        FormProblem(ProblemCode.INVALID_ANSWER, question.key, f"{question.label}: {error}") if error else None
    )


def _render_content(
    field_map: FieldMap, raw_values: NamedValues, printed_values: NamedValues, labels: NamedValues
) -> FormContent:
    texts = []
    for binding in field_map.texts:
        is_active = evaluate_conditions(binding.when, raw_values)
        text = render_template(binding.text, printed_values) if is_active else ""
        value_names = list_template_names(binding.text) if text else []
        if text or binding.otherwise:
            label = ", ".join(labels[name] for name in value_names)
            texts.append(FieldText(binding.fields.split(), text or binding.otherwise, label, value_names))
    checked_field_ids = [
        field_id
        for field_id, conditions in field_map.checkboxes.items()
        if evaluate_conditions(conditions, raw_values)
    ]
    return FormContent(texts, checked_field_ids)


def _find_conflicts(
    forms: Sequence[MappedForm], raw_values: NamedValues, printed_values: NamedValues
) -> Iterator[FormProblem]:
    if not raw_values.get("property_type") and any(form.applicability.property_types for form in forms):
        message = "Choose the property type. It decides which forms apply."
        yield FormProblem(ProblemCode.CONFLICT, "property_type", message)
    for check in (check for form in forms for check in form.field_map.checks):
        if evaluate_conditions(check.when, raw_values):
            message = render_template(check.message, printed_values)
            yield FormProblem(ProblemCode.CONFLICT, check.subject, message, check.is_blocking)


def _find_unprintable_values(
    contents: Sequence[FormContent], printed_values: NamedValues, labels: NamedValues
) -> Iterator[FormProblem]:
    for name in dict.fromkeys(
        name for content in contents for text in content.texts for name in text.value_names
    ):
        if characters := find_unprintable_characters(printed_values[name]):
            message = f"{labels[name]}: the form can’t print “{characters}”. Write it in the Latin alphabet."
            yield FormProblem(ProblemCode.UNPRINTABLE_TEXT, name, message)


def _find_unstated_terms(
    forms: Sequence[MappedForm], contents: Sequence[FormContent], values: NamedValues
) -> Iterator[FormProblem]:
    printed_names = {name for content in contents for text in content.texts for name in text.value_names}
    stated_keys = {
        key
        for form in forms
        for key, conditions in form.field_map.stated_terms.items()
        if evaluate_conditions(conditions, values)
    }
    missing_forms, remedies = forms[0].field_map.missing_forms, forms[0].field_map.remedies
    # Terms that need the same form are reported together.
    term_groups: dict[str, list[ContractTerm]] = defaultdict(list)
    for term in get_contract_terms(forms[0].purpose):
        is_stated = term.key in stated_keys or not printed_names.isdisjoint(term.value_names)
        if _is_part_of_deal(term, values) and not is_stated:
            term_groups[missing_forms.get(term.key, term.key)].append(term)
    for terms in term_groups.values():
        message = (
            f"The form can’t state {' or '.join(term.label for term in terms)}. "
            f"That needs {missing_forms.get(terms[0].key, 'an addendum')}. "
            f"{remedies.get(terms[0].key, DEFAULT_REMEDY)}"
        )
        yield FormProblem(ProblemCode.MISSING_FORM, terms[0].value_names[0], message)


def _is_part_of_deal(term: ContractTerm, values: NamedValues) -> bool:
    if term.condition:
        return evaluate_conditions([term.condition], values)
    return any(values.get(name) for name in term.value_names)
