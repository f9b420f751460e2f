"""An admin's choices in the mapper, their validation, and the field map that they make."""

import hashlib
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import NoReturn
from uuid import UUID

from marshmallow.validate import Range

from dormer.core.errors import InvalidFieldsError
from dormer.core.fields import Name
from dormer.files.signer_positions import PositionKind, SignerRole
from dormer.forms.applicability import FormPurpose
from dormer.forms.contract_terms import get_contract_terms
from dormer.forms.custom_map_checks import list_custom_map_checks
from dormer.forms.field_maps import FieldMap, SignerBinding, TextBinding
from dormer.forms.pdf_fields import FormFieldType, FormLayout
from dormer.forms.questions import AnswerType, Question
from dormer.forms.value_catalog import get_value_definitions

MAX_SIGNER_INDEX = 3
CHECKBOX_ANSWER_TYPES = (AnswerType.YES_NO, AnswerType.CHOICE, AnswerType.MULTIPLE_CHOICE)
OPTION_ANSWER_TYPES = (AnswerType.CHOICE, AnswerType.MULTIPLE_CHOICE)


@dataclass(frozen=True, kw_only=True)
class AssignedValue:
    name: str
    # The option for which a checkbox is checked.
    option: str | None = None


@dataclass(frozen=True, kw_only=True)
class AssignedQuestion:
    """Fields whose questions have the same label and type share one answer."""

    label: Name
    answer_type: AnswerType
    # The option for which a checkbox is checked.
    option_label: Name | None = None
    is_required: bool = True


@dataclass(frozen=True, kw_only=True)
class AssignedSigner:
    role: SignerRole
    index: int = field(metadata={"validate": Range(0, MAX_SIGNER_INDEX)})
    kind: PositionKind


@dataclass(frozen=True, kw_only=True)
class FieldAssignment:
    """At most one source is set. Without any, the field stays blank."""

    field_id: str
    value: AssignedValue | None = None
    question: AssignedQuestion | None = None
    signer: AssignedSigner | None = None
    # The field whose text flows on into this one.
    continued_field_id: str | None = None


def replace_assignment(
    assignments: Sequence[FieldAssignment],
    assignment: FieldAssignment,
    layout: FormLayout,
    purpose: FormPurpose,
) -> list[FieldAssignment]:
    """Return `assignments` with `assignment` in place of the field's earlier one, in reading order."""
    field_types = {form_field.id: form_field.type for form_field in layout.form_fields}
    assignments_by_id = {
        other.field_id: other for other in assignments if other.field_id != assignment.field_id
    }
    sources = [assignment.value, assignment.question, assignment.signer, assignment.continued_field_id]
    source_count = sum(source is not None for source in sources)
    if assignment.field_id not in field_types or source_count > 1:
        _reject("fieldId", "Choose one blank and one thing to put in it.")
    if source_count:
        _validate_source(assignment, assignments_by_id, field_types, purpose)
        assignments_by_id[assignment.field_id] = assignment
    ordered_assignments = [
        assignments_by_id[field_id] for field_id in field_types if field_id in assignments_by_id
    ]
    return [
        other
        for other in ordered_assignments
        if other.continued_field_id is None or _prints_text(assignments_by_id.get(other.continued_field_id))
    ]


def _reject(path: str, message: str) -> NoReturn:
    raise InvalidFieldsError({path: message})


def _prints_text(assignment: FieldAssignment | None) -> bool:
    if assignment and assignment.value:
        return assignment.value.option is None
    return bool(
        assignment and assignment.question and assignment.question.answer_type not in CHECKBOX_ANSWER_TYPES
    )


def _validate_source(
    assignment: FieldAssignment,
    other_assignments: Mapping[str, FieldAssignment],
    field_types: Mapping[str, FormFieldType],
    purpose: FormPurpose,
) -> None:
    is_checkbox = field_types[assignment.field_id] == FormFieldType.CHECKBOX
    if value := assignment.value:
        definition = get_value_definitions(purpose).get(value.name)
        if definition is None or value.option not in (definition.options if is_checkbox else [None]):
            _reject("value", "Choose a value from the list.")
    elif question := assignment.question:
        if is_checkbox != (question.answer_type in CHECKBOX_ANSWER_TYPES):
            _reject("question.answerType", "This kind of answer doesn’t fit this blank.")
        if question.answer_type in OPTION_ANSWER_TYPES and not question.option_label:
            _reject("question.optionLabel", "Enter the answer that checks this box.")
    elif is_checkbox:
        _reject("fieldId", "A checkbox takes a value or a question.")
    elif assignment.signer:
        if assignment.signer.role not in (SignerRole.BUYER, SignerRole.AGENT):
            _reject("signer.role", "Choose a buyer or the agent.")
    elif not _prints_text(other_assignments.get(assignment.continued_field_id or "")):
        _reject("continuedFieldId", "Choose a blank that has text in it.")


def build_field_map(
    form_id: UUID,
    purpose: FormPurpose,
    assignments: Sequence[FieldAssignment],
    printed_term_keys: Sequence[str],
) -> FieldMap:
    texts, signers = [], []
    checkboxes: dict[str, list[str]] = {}
    questions: dict[str, Question] = {}
    for assignment in assignments:
        name, option = None, None
        if assignment.signer:
            signer = assignment.signer
            signers.append(
                SignerBinding(
                    fields=assignment.field_id, role=signer.role, index=signer.index, kind=signer.kind
                )
            )
        elif assignment.value:
            name, option = assignment.value.name, assignment.value.option
        elif assignment.question:
            name, option = _add_question(questions, form_id, assignment.question)
        if name and option:
            checkboxes[assignment.field_id] = [f"{name}={option}"]
        elif name:
            field_ids = [assignment.field_id]
            field_ids += [
                other.field_id for other in assignments if other.continued_field_id == assignment.field_id
            ]
            texts.append(TextBinding(fields=" ".join(field_ids), text=f"{{{name}}}"))
    value_names = {assignment.value.name for assignment in assignments if assignment.value}
    return FieldMap(
        texts=texts,
        checkboxes=checkboxes,
        signers=signers,
        questions=list(questions.values()),
        stated_terms=_find_checkbox_terms(purpose, assignments) | {key: [] for key in printed_term_keys},
        checks=list_custom_map_checks(purpose, value_names, printed_term_keys),
    )


def _add_question(
    questions: dict[str, Question], form_id: UUID, assigned: AssignedQuestion
) -> tuple[str, str | None]:
    """Add `assigned` to `questions`. Return its key and, for a checkbox, the option that checks it."""
    key = f"question_{_hash_label(f'{form_id} {assigned.answer_type} {assigned.label}')}"
    question = questions.setdefault(
        key,
        Question(key=key, label=assigned.label, type=assigned.answer_type, is_required=assigned.is_required),
    )
    if assigned.answer_type in OPTION_ANSWER_TYPES and assigned.option_label:
        option = _hash_label(assigned.option_label)
        question.options[option] = assigned.option_label
        return key, option
    return key, "yes" if assigned.answer_type == AnswerType.YES_NO else None


def _hash_label(label: str) -> str:
    """Keys follow the wording, so that a reworded question does not inherit the old one's answers."""
    return hashlib.sha256(label.casefold().encode()).hexdigest()[:12]


def _find_checkbox_terms(
    purpose: FormPurpose, assignments: Sequence[FieldAssignment]
) -> dict[str, list[str]]:
    """A term with options is stated only when its current option has a checkbox."""
    options_by_name = defaultdict(list)
    for assignment in assignments:
        if assignment.value and assignment.value.option:
            options_by_name[assignment.value.name].append(assignment.value.option)
    return {
        term.key: [f"{name}={'|'.join(options_by_name[name])}"]
        for term in get_contract_terms(purpose)
        for name in term.value_names
        if name in options_by_name
    }
