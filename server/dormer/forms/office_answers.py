"""An office's default answers to the questions of the brokerage's forms."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dormer.brokerages.models import Office
from dormer.core.audit import record_audit_event
from dormer.core.database import db
from dormer.core.errors import InvalidFieldsError
from dormer.forms.evaluation import AskedQuestion
from dormer.forms.models import LibraryForm, OfficeFormAnswers
from dormer.forms.questions import Answers, Question, find_answer_error
from dormer.users.models import User


def get_office_answers(office_id: UUID) -> Answers:
    return db.session.scalar(select(OfficeFormAnswers.answers).filter_by(office_id=office_id)) or {}


def list_office_questions(form: LibraryForm, office: Office) -> list[AskedQuestion]:
    office_answers = get_office_answers(office.id)
    return [
        AskedQuestion(question, form.title, question.default, office_answers.get(key, question.default))
        for key, question in _get_defaultable_questions(form).items()
    ]


def save_office_answers(admin: User, form: LibraryForm, office: Office, answers: Answers) -> None:
    """Change the defaults of the questions in `answers`. An empty required one is then asked each time."""
    questions = _get_defaultable_questions(form)
    errors = {}
    for key, answer in answers.items():
        if key not in questions:
            errors[f"answers.{key}"] = "This question is no longer on the form."
        elif answer and (error := find_answer_error(questions[key], answer)):
            errors[f"answers.{key}"] = error
    if errors:
        raise InvalidFieldsError(errors)
    statement = insert(OfficeFormAnswers).values(
        brokerage_id=office.brokerage_id, office_id=office.id, answers=dict(answers)
    )
    merged_answers = OfficeFormAnswers.answers.concat(statement.excluded.answers)
    db.session.execute(
        statement.on_conflict_do_update(index_elements=["office_id"], set_={"answers": merged_answers})
    )
    summary = f"Changed {office.name}’s default answers for {form.title}"
    record_audit_event(admin.brokerage_id, admin.id, "forms.change_defaults", summary, form_id=str(form.id))


def _get_defaultable_questions(form: LibraryForm) -> dict[str, Question]:
    questions = form.mapped_form.field_map.questions
    return {question.key: question for question in questions if question.allows_office_default}
