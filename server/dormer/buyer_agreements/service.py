from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dormer.buyer_agreements.access import select_visible_buyer_agreements
from dormer.buyer_agreements.models import BuyerAgreement
from dormer.buyer_agreements.schemas import BuyerAgreementInput, BuyerAgreementQuery
from dormer.buyer_agreements.state_forms import resolve_form_answers
from dormer.core.clock import get_now, get_today
from dormer.core.database import db, insert_record
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.core.pagination import Page, paginate
from dormer.core.search import match_search_terms
from dormer.files.models import StoredFile
from dormer.files.service import delete_file_if_unreferenced
from dormer.signatures.models import SubjectType
from dormer.signatures.service import void_open_requests
from dormer.users.models import User

# A longer term is a mistyped year.
MAX_TERM = timedelta(days=731)


def list_buyer_agreements(user: User, query: BuyerAgreementQuery) -> Page[BuyerAgreement]:
    statement = select_visible_buyer_agreements(user).where(
        match_search_terms(BuyerAgreement.buyer_names, query.search)
    )
    return paginate(statement, [BuyerAgreement.created_at, BuyerAgreement.id], query.cursor, descending=True)


def list_current_buyer_agreements(owner: User) -> list[BuyerAgreement]:
    return list_buyer_agreements_on(owner.id, get_today(owner.office.timezone))


def list_buyer_agreements_on(owner_id: UUID, day: date) -> list[BuyerAgreement]:
    """Return the agreements whose term includes `day`: the signed ones first, then the newest."""
    statement = (
        select(BuyerAgreement)
        .filter_by(owner_id=owner_id, cancelled_at=None, archived_at=None)
        .where(BuyerAgreement.starts_on <= day, BuyerAgreement.expires_on >= day)
        .order_by(BuyerAgreement.signed_at.is_(None), BuyerAgreement.created_at.desc())
    )
    return list(db.session.scalars(statement))


def create_buyer_agreement(owner: User, agreement_input: BuyerAgreementInput) -> BuyerAgreement:
    _validate_terms(owner, agreement_input)
    agreement = BuyerAgreement(id=agreement_input.id or uuid4(), brokerage_id=owner.brokerage_id, owner=owner)
    _apply_terms(agreement, agreement_input)
    return insert_record(agreement)


def update_buyer_agreement(agreement: BuyerAgreement, agreement_input: BuyerAgreementInput) -> None:
    """Replace the terms and discard the PDF, which the worker then renders again."""
    _require_unsigned(agreement)
    _validate_terms(agreement.owner, agreement_input)
    _apply_terms(agreement, agreement_input)
    _discard_pdf(agreement)


def reassign_buyer_agreement(agreement: BuyerAgreement, successor: User) -> None:
    """An unsigned PDF names the previous agent under the agent's signature line, so it is rendered again."""
    agreement.owner = successor
    if agreement.signed_at is None:
        _discard_pdf(agreement)


def record_signed_copy(agreement: BuyerAgreement, signed_file: StoredFile, signed_at: datetime) -> None:
    agreement.signed_file, agreement.signed_at = signed_file, signed_at


def cancel_buyer_agreement(agreement: BuyerAgreement) -> None:
    """End a signed agreement before it expires. The record and its signed copy stay."""
    if agreement.signed_at is None:
        raise ConflictError("buyer_agreement_unsigned", f"buyer_agreement_id={agreement.id} is not signed")
    _withdraw_pdf(agreement)
    agreement.cancelled_at = agreement.cancelled_at or get_now()


def delete_buyer_agreement(agreement: BuyerAgreement) -> None:
    """Archive an unsigned agreement, because the buyers may have been sent a copy."""
    _require_unsigned(agreement)
    _withdraw_pdf(agreement)
    agreement.archived_at = get_now()


def _discard_pdf(agreement: BuyerAgreement) -> None:
    _withdraw_pdf(agreement)
    outdated_file, agreement.file = agreement.file, None
    if outdated_file:
        delete_file_if_unreferenced(outdated_file)


def _withdraw_pdf(agreement: BuyerAgreement) -> None:
    """Make the unsigned PDF unavailable for signing."""
    agreement.signer_positions_json = []
    void_open_requests(SubjectType.BUYER_AGREEMENT, agreement.id)


def _require_unsigned(agreement: BuyerAgreement) -> None:
    if agreement.signed_at:
        raise ConflictError("buyer_agreement_signed", f"buyer_agreement_id={agreement.id} is signed")


def _validate_terms(owner: User, terms: BuyerAgreementInput) -> None:
    field_errors = {}
    # NAR practice changes of 2024-08-17: the amount or rate must be definite.
    if (terms.compensation_basis_points is None) == (terms.compensation_cents is None):
        field_errors["compensationBasisPoints"] = "Enter either a rate or a flat fee."
    if terms.expires_on < terms.starts_on:
        field_errors["expiresOn"] = "It can’t end before it starts."
    elif terms.expires_on < get_today(owner.office.timezone):
        field_errors["expiresOn"] = "That date has passed."
    elif terms.expires_on - terms.starts_on > MAX_TERM:
        field_errors["expiresOn"] = "It can’t last more than two years."
    if field_errors:
        raise InvalidFieldsError(field_errors)


def _apply_terms(agreement: BuyerAgreement, terms: BuyerAgreementInput) -> None:
    agreement.buyers = terms.buyers
    agreement.state_code = terms.state_code
    agreement.compensation_basis_points = terms.compensation_basis_points
    agreement.compensation_cents = terms.compensation_cents
    agreement.starts_on = terms.starts_on
    agreement.expires_on = terms.expires_on
    agreement.is_exclusive = terms.is_exclusive
    agreement.search_area = terms.search_area or None
    agreement.protection_day_count = terms.protection_day_count
    agreement.additional_terms = terms.additional_terms or None
    agreement.form_answers = terms.form_answers
    resolve_form_answers(agreement)
