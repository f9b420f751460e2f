"""Forms for Wisconsin only, so that the Minnesota offers keep the built-in agreement."""

from functools import cache

from dev.sample_forms import SampleForm, draw_addendum, draw_purchase_contract
from dev.seed.context import SeedContext
from dormer.files.signer_positions import PositionKind, SignerRole
from dormer.forms.applicability import FormApplicability, FormPurpose
from dormer.forms.assignments import AssignedQuestion, AssignedSigner, AssignedValue, FieldAssignment
from dormer.forms.models import LibraryForm
from dormer.forms.pdf_fields import PreparedForm, prepare_form
from dormer.forms.questions import AnswerType
from dormer.forms.service import create_form, create_preview
from dormer.forms.value_catalog import FINANCING_OPTIONS, get_value_definitions
from dormer.users.models import User

SURVEY_LABEL = "Who provides the survey?"
QUESTIONS_BY_FIELD_NAME = {
    "survey_seller": AssignedQuestion(
        label=SURVEY_LABEL, answer_type=AnswerType.CHOICE, option_label="Seller"
    ),
    "survey_buyer": AssignedQuestion(label=SURVEY_LABEL, answer_type=AnswerType.CHOICE, option_label="Buyer"),
    "survey_none": AssignedQuestion(
        label=SURVEY_LABEL, answer_type=AnswerType.CHOICE, option_label="No survey"
    ),
    "home_warranty": AssignedQuestion(
        label="Most that the seller pays toward a home warranty",
        answer_type=AnswerType.AMOUNT,
        is_required=False,
    ),
    "closing_location": AssignedQuestion(label="Where is the closing?", answer_type=AnswerType.TEXT),
    "lender": AssignedQuestion(label="Who is the buyer’s lender?", answer_type=AnswerType.TEXT),
}


@cache
def _prepare_sample(content: bytes) -> PreparedForm:
    return prepare_form(content)


def list_sample_assignments(sample: SampleForm, purpose: FormPurpose) -> list[FieldAssignment]:
    """Map each field whose name says what belongs in it."""
    assignments = []
    for name, field_id in sample.field_ids_by_name.items():
        kind, _, number = name.partition("_")
        if name in get_value_definitions(purpose):
            assignments.append(FieldAssignment(field_id=field_id, value=AssignedValue(name=name)))
        elif name in FINANCING_OPTIONS:
            value = AssignedValue(name="financing_type", option=name)
            assignments.append(FieldAssignment(field_id=field_id, value=value))
        elif name in QUESTIONS_BY_FIELD_NAME:
            assignments.append(FieldAssignment(field_id=field_id, question=QUESTIONS_BY_FIELD_NAME[name]))
        elif kind in list(PositionKind):
            signer = AssignedSigner(role=SignerRole.BUYER, index=int(number) - 1, kind=PositionKind(kind))
            assignments.append(FieldAssignment(field_id=field_id, signer=signer))
        elif name.endswith("_line_2"):
            continued_field_id = sample.field_ids_by_name[name.removesuffix("_line_2")]
            assignments.append(FieldAssignment(field_id=field_id, continued_field_id=continued_field_id))
    return assignments


def add_sample_form(admin: User, title: str, sample: SampleForm, purpose: FormPurpose) -> LibraryForm:
    form = create_form(admin, title, _prepare_sample(sample.content))
    form.purpose = purpose
    form.applicability = FormApplicability(state_codes=["WI"])
    form.assignments = list_sample_assignments(sample, purpose)
    return form


def seed_forms(context: SeedContext) -> None:
    contract = add_sample_form(
        context.admin,
        "Residential Offer to Purchase",
        draw_purchase_contract(),
        FormPurpose.PURCHASE_CONTRACT,
    )
    contract.printed_term_keys = ["lead_paint_waiver"]
    create_preview(contract)
    contract.is_enabled = True
    addendum = add_sample_form(
        context.admin, "Well and Septic Addendum", draw_addendum(), FormPurpose.ADDENDUM
    )
    addendum.assignments = [assignment for assignment in addendum.assignments if assignment.value]
