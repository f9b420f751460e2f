from collections.abc import Sequence
from dataclasses import dataclass, field

from marshmallow import fields

from dormer.core.fields import LongText, Name
from dormer.core.schemas import ResponseSchema, get_response_schema
from dormer.files.schemas import StoredFileSchema
from dormer.forms.applicability import FormApplicability, FormPurpose
from dormer.forms.assignments import FieldAssignment
from dormer.forms.coverage import TermCoverage, list_enabling_obstacles, list_term_coverage
from dormer.forms.evaluation import AskedQuestion, FormProblem, ProblemCode
from dormer.forms.form_sets import FormSet
from dormer.forms.models import LibraryForm
from dormer.forms.pdf_fields import FormLayout
from dormer.forms.questions import AnswerType, get_options
from dormer.forms.value_catalog import get_value_groups


@dataclass(frozen=True, kw_only=True)
class FormUploadInput:
    # A recognized edition brings its own title.
    title: Name


@dataclass(frozen=True, kw_only=True)
class FormSettingsInput:
    title: Name
    purpose: FormPurpose
    applicability: FormApplicability


@dataclass(frozen=True, kw_only=True)
class FormEnabledInput:
    is_enabled: bool


@dataclass(frozen=True, kw_only=True)
class PrintedTermsInput:
    term_keys: list[str]


@dataclass(frozen=True, kw_only=True)
class FormAnswersInput:
    answers: dict[str, LongText] = field(default_factory=dict)


class LibraryFormSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    purpose = fields.Enum(FormPurpose)
    applicability = fields.Nested(get_response_schema(FormApplicability))
    is_enabled = fields.Boolean()
    has_ready_map = fields.Boolean()
    file = fields.Nested(StoredFileSchema)
    preview_file = fields.Nested(StoredFileSchema, allow_none=True)


@dataclass(frozen=True)
class FormOption:
    value: str
    label: str


@dataclass(frozen=True)
class FormValue:
    name: str
    group_label: str
    label: str
    sample: str
    options: list[FormOption]


class FormDetailSchema(ResponseSchema):
    form = fields.Nested(LibraryFormSchema)
    layout = fields.Nested(get_response_schema(FormLayout))
    assignments = fields.List(fields.Nested(get_response_schema(FieldAssignment)))
    values = fields.List(fields.Nested(get_response_schema(FormValue)), attribute="form_values")
    terms = fields.List(fields.Nested(get_response_schema(TermCoverage)))
    question_count = fields.Integer()
    enabling_obstacles = fields.List(fields.String())


@dataclass(frozen=True, kw_only=True)
class FormDetail:
    form: LibraryForm
    layout: FormLayout
    assignments: list[FieldAssignment]
    form_values: list[FormValue]
    terms: list[TermCoverage]
    question_count: int
    enabling_obstacles: list[str]


@dataclass(frozen=True, kw_only=True)
class FormQuestion:
    key: str
    form_title: str
    label: str
    section: str | None
    hint: str | None
    answer_type: AnswerType
    options: list[FormOption]
    is_required: bool
    default_answer: str
    answer: str
    # Why the answer is refused. An empty answer has no error here.
    error: str | None


@dataclass(frozen=True)
class FormQuestionnaire:
    # Empty when no form applies.
    form_titles: list[str]
    questions: list[FormQuestion]


def describe_form(form: LibraryForm) -> FormDetail:
    return FormDetail(
        form=form,
        layout=form.layout,
        assignments=form.assignments,
        form_values=[
            FormValue(value.name, group_label, value.label, value.sample, _list_options(value.options))
            for group_label, values in get_value_groups(form.purpose).items()
            for value in values
        ],
        terms=list_term_coverage(form),
        question_count=len(form.mapped_form.field_map.questions),
        enabling_obstacles=list_enabling_obstacles(form),
    )


def describe_form_set(form_set: FormSet) -> FormQuestionnaire:
    questions = describe_questions(form_set.evaluation.questions, form_set.blocking_problems)
    return FormQuestionnaire([form.title for form in form_set.forms], questions)


def describe_questions(
    asked_questions: Sequence[AskedQuestion], problems: Sequence[FormProblem] = ()
) -> list[FormQuestion]:
    errors = {
        problem.subject: problem.message
        for problem in problems
        if problem.code != ProblemCode.UNANSWERED_QUESTION
    }
    return [
        FormQuestion(
            key=asked.question.key,
            form_title=asked.form_title,
            label=asked.question.label,
            section=asked.question.section,
            hint=asked.question.hint,
            answer_type=asked.question.type,
            options=_list_options(get_options(asked.question)),
            is_required=asked.question.is_required,
            default_answer=asked.default_answer,
            answer=asked.answer,
            error=errors.get(asked.question.key),
        )
        for asked in asked_questions
    ]


def _list_options(options: dict[str, str]) -> list[FormOption]:
    return [FormOption(value, label) for value, label in options.items()]
