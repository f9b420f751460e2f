"""The entry point for other domains: the enabled forms that apply to some values, evaluated and filled."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select

from dormer.brokerages.models import Office
from dormer.core.database import db
from dormer.files.service import read_file
from dormer.files.thread_pool import run_in_thread
from dormer.forms.applicability import FormPurpose, is_applicable
from dormer.forms.evaluation import Evaluation, FormProblem, evaluate_forms
from dormer.forms.expressions import NamedValues
from dormer.forms.filling import FilledForm, SignerNames, fill_form
from dormer.forms.models import LibraryForm
from dormer.forms.office_answers import get_office_answers
from dormer.forms.questions import Answers


@dataclass(frozen=True)
class FormSet:
    # The contract or buyer agreement, if one applies, and then the addenda.
    forms: list[LibraryForm]
    evaluation: Evaluation

    @property
    def replaces_built_in_agreement(self) -> bool:
        return any(form.purpose != FormPurpose.ADDENDUM for form in self.forms)

    @property
    def blocking_problems(self) -> list[FormProblem]:
        return [problem for problem in self.evaluation.problems if problem.is_blocking]

    @property
    def resolved_answers(self) -> dict[str, str]:
        """The answer to each question that applies. Store these with a document, since defaults change."""
        return {asked.question.key: asked.answer for asked in self.evaluation.questions}


def load_form_set(
    office: Office, purposes: Sequence[FormPurpose], values: NamedValues, answers: Answers
) -> FormSet:
    statement = (
        select(LibraryForm)
        .filter_by(brokerage_id=office.brokerage_id, is_enabled=True)
        .where(LibraryForm.purpose.in_(purposes))
        .order_by(LibraryForm.title, LibraryForm.id)
    )
    applicable_forms = [
        form for form in db.session.scalars(statement) if is_applicable(form.applicability, values)
    ]
    addenda = [form for form in applicable_forms if form.purpose == FormPurpose.ADDENDUM]
    # Several contracts match only while the property type is unknown, which blocks generation.
    forms = [form for form in applicable_forms if form not in addenda][:1] + addenda
    if not forms:
        return FormSet([], Evaluation([], [], []))
    if FormPurpose.ADDENDUM in purposes:
        values = {
            **values,
            "other_addenda": "; ".join(form.title for form in addenda if not form.has_ready_map),
        }
    mapped_forms = [form.mapped_form for form in forms]
    return FormSet(forms, evaluate_forms(mapped_forms, values, answers, get_office_answers(office.id)))


def fill_form_set(form_set: FormSet, signer_names: SignerNames, subject: str) -> list[FilledForm]:
    if form_set.blocking_problems:
        codes = [problem.code.value for problem in form_set.blocking_problems]
        raise ValueError(f"form_set has blocking problems with codes={codes}")
    return [
        run_in_thread(
            fill_form, form.mapped_form, read_file(form.file), form.layout, content, signer_names, subject
        )
        for form, content in zip(form_set.forms, form_set.evaluation.contents, strict=True)
    ]
