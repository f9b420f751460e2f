"""Writes a buyer agreement on the brokerage's own form, where one applies."""

from dataclasses import dataclass, field

from dormer.buyer_agreements.models import AgreementBuyer, BuyerAgreement
from dormer.core.clock import get_today
from dormer.core.errors import InvalidFieldsError
from dormer.core.fields import LongText, StateCode
from dormer.files.signer_positions import SignerRole
from dormer.forms.applicability import FormPurpose
from dormer.forms.contact_values import (
    FormContact,
    build_contact_values,
    build_office_values,
    build_party_values,
)
from dormer.forms.filling import FilledForm
from dormer.forms.form_sets import FormSet, fill_form_set, load_form_set
from dormer.forms.value_formats import (
    format_form_amount,
    format_form_date,
    format_form_flag,
    format_form_percent,
)
from dormer.users.models import User

INPUT_PATHS_BY_VALUE_NAME = {
    "compensation_percent": "compensationBasisPoints",
    "start_date": "startsOn",
    "end_date": "expiresOn",
    "is_exclusive": "isExclusive",
    "search_description": "searchArea",
    "protection_days": "protectionDayCount",
    "additional_terms": "additionalTerms",
}


@dataclass(frozen=True, kw_only=True)
class AgreementQuestionsInput:
    state_code: StateCode
    buyer_names: list[str] = field(default_factory=list)
    form_answers: dict[str, LongText] = field(default_factory=dict)


def load_agreement_forms(agreement: BuyerAgreement) -> FormSet:
    values = _build_party_values(agreement.owner, agreement.buyers) | {
        "agreement_date": format_form_date(get_today(agreement.owner.office.timezone)),
        "state_code": agreement.state_code,
        "buyer_names": agreement.buyer_names,
        "compensation_percent": format_form_percent(agreement.compensation_basis_points),
        "compensation_amount": format_form_amount(agreement.compensation_cents),
        "start_date": format_form_date(agreement.starts_on),
        "end_date": format_form_date(agreement.expires_on),
        "is_exclusive": format_form_flag(agreement.is_exclusive),
        "search_description": agreement.search_area or "",
        "protection_days": str(agreement.protection_day_count or ""),
        "additional_terms": agreement.additional_terms or "",
    }
    return load_form_set(
        agreement.owner.office, [FormPurpose.BUYER_AGREEMENT], values, agreement.form_answers
    )


def load_unsaved_agreement_forms(owner: User, draft: AgreementQuestionsInput) -> FormSet:
    """For the questions only: the terms that are still being typed are checked when they are saved."""
    buyers = [AgreementBuyer(name=name) for name in draft.buyer_names]
    values = _build_party_values(owner, buyers) | {"state_code": draft.state_code}
    return load_form_set(owner.office, [FormPurpose.BUYER_AGREEMENT], values, draft.form_answers)


def resolve_form_answers(agreement: BuyerAgreement) -> None:
    """Store an answer for each question of the form that applies, or raise `InvalidFieldsError`."""
    form_set = load_agreement_forms(agreement)
    errors: dict[str, str] = {}
    for problem in form_set.blocking_problems:
        if problem.subject in form_set.resolved_answers:
            errors[f"formAnswers.{problem.subject}"] = problem.message
        else:
            errors[INPUT_PATHS_BY_VALUE_NAME.get(problem.subject, "stateCode")] = problem.message
    if errors:
        raise InvalidFieldsError(errors)
    agreement.form_answers = form_set.resolved_answers


def fill_agreement_form(agreement: BuyerAgreement, form_set: FormSet) -> FilledForm:
    signer_names = {
        SignerRole.BUYER: [buyer.name for buyer in agreement.buyers],
        SignerRole.AGENT: [agreement.owner.name],
    }
    return fill_form_set(form_set, signer_names, agreement.buyer_names)[0]


def _build_party_values(agent: User, buyers: list[AgreementBuyer]) -> dict[str, str]:
    contacts = [FormContact(name=buyer.name, phone=buyer.phone, email=buyer.email) for buyer in buyers]
    return {
        **build_party_values("buyer", contacts),
        **build_contact_values("agent", FormContact(name=agent.name, phone=agent.phone, email=agent.email)),
        **build_office_values(agent.brokerage, agent.office),
        "agent_license": agent.license_number or "",
    }
