"""An amendment changes nothing until it is signed by all."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import select

from dormer.addresses.states import MANDATORY_FORM_STATE_NAMES
from dormer.contracts.access import get_transaction_amendment
from dormer.contracts.amendment_pdf import generate_amendment_pdf
from dormer.contracts.amendment_terms import apply_amended_terms, build_amended_terms
from dormer.contracts.amendment_timeline import apply_amended_dates, preview_dependent_deadlines
from dormer.contracts.amendment_warnings import list_amended_term_warnings, list_blank_name_warnings
from dormer.contracts.contract_schemas import AmendmentInput, AmendmentPreview, AmendmentSigningInput
from dormer.contracts.current_terms import ContractState, get_open_contract_state
from dormer.contracts.events import publish_contract_change
from dormer.contracts.models import AmendedTerms, Amendment, AmendmentSource, AmendmentStatus
from dormer.contracts.term_checks import require_date_during_contract
from dormer.core.background import enqueue_after_commit
from dormer.core.database import db, insert_record
from dormer.core.errors import ConflictError
from dormer.documents.access import get_transaction_document
from dormer.documents.service import attach_file_to_transaction, retain_documents_of_file
from dormer.files.models import StoredFile
from dormer.offers.contract_terms import find_contract_terms, save_contract_terms
from dormer.offers.models import PacketStatus
from dormer.signatures.models import SubjectType
from dormer.signatures.service import void_open_requests
from dormer.transactions.activity import record_activity
from dormer.transactions.edit_conflicts import lock_record
from dormer.transactions.models import Transaction
from dormer.users.models import User


def list_amendments(transaction: Transaction) -> Sequence[Amendment]:
    statement = select(Amendment).filter_by(transaction_id=transaction.id)
    return db.session.scalars(statement.order_by(Amendment.created_at.desc(), Amendment.number.desc())).all()


def preview_amendment(transaction: Transaction, amendment_input: AmendmentInput) -> AmendmentPreview:
    state = get_open_contract_state(transaction)
    amended = _build_terms(state, amendment_input)
    warnings = list_amended_term_warnings(state, amended)
    if amendment_input.document_id is None:
        warnings += list_blank_name_warnings(state)
    return AmendmentPreview(
        changes=amended.changes, warnings=warnings, timeline=preview_dependent_deadlines(state, amended)
    )


def create_amendment(transaction: Transaction, actor: User, amendment_input: AmendmentInput) -> Amendment:
    lock_record(transaction)
    state = get_open_contract_state(transaction)
    amended = _build_terms(state, amendment_input)
    amendment = Amendment(brokerage_id=transaction.brokerage_id, created_by_id=actor.id, terms=amended)
    if amendment_input.replaces_amendment_id:
        replaced = get_transaction_amendment(transaction, amendment_input.replaces_amendment_id)
        _require_unsigned(replaced)
        mark_withdrawn(replaced)
        amendment.number = replaced.number
    else:
        amendment.number = max((other.number for other in _list_standing(transaction)), default=0) + 1

    if amendment_input.document_id:
        amendment.source = AmendmentSource.UPLOADED
        amendment.unsigned_file = get_transaction_document(transaction, amendment_input.document_id).file
        amendment.pdf_status = PacketStatus.READY
    else:
        is_summary = transaction.state_code in MANDATORY_FORM_STATE_NAMES
        amendment.source = AmendmentSource.SUMMARY if is_summary else AmendmentSource.GENERATED
        amendment.pdf_status = PacketStatus.PENDING
    amendment.transaction = transaction
    insert_record(amendment)
    enqueue_after_commit(generate_amendment_pdf, amendment.id)
    verb = "Revised" if amendment_input.replaces_amendment_id else "Added"
    _record_change(amendment, actor, f"{verb} {amendment.title}, not yet signed")
    for warning in list_amended_term_warnings(state, amended):
        record_activity(transaction, actor, f"Warned about {amendment.title}: {warning}")
    return amendment


def mark_amendment_signed(amendment: Amendment, actor: User, signing: AmendmentSigningInput) -> None:
    """Record that everyone signed outside Dormer. Repeating the call changes nothing."""
    lock_amendment(amendment)
    if amendment.status == AmendmentStatus.SIGNED:
        return
    transaction = amendment.transaction
    require_date_during_contract(transaction, signing.signed_on, "signedOn")
    signed_file = None
    if signing.signed_document_id:
        signed_file = get_transaction_document(transaction, signing.signed_document_id).file
    elif amendment.source == AmendmentSource.GENERATED and amendment.unsigned_file:
        name = f"{amendment.title} (copy without signatures)"
        attach_file_to_transaction(transaction, amendment.unsigned_file, name, actor)
    put_amendment_in_force(amendment, actor, signing.signed_on, signed_file)


def put_amendment_in_force(
    amendment: Amendment, actor: User, signed_on: date, signed_file: StoredFile | None
) -> None:
    """Change the terms and deadlines. The caller holds `lock_amendment`."""
    _require_unsigned(amendment)
    transaction, amended = amendment.transaction, amendment.terms
    state = get_open_contract_state(transaction)
    stored_terms = find_contract_terms(transaction) or state.terms
    save_contract_terms(transaction, apply_amended_terms(stored_terms, amended))
    apply_amended_dates(state, amendment, actor)
    transaction.price_cents = amended.price_cents or transaction.price_cents

    amendment.status = AmendmentStatus.SIGNED
    amendment.signed_on = signed_on
    amendment.signed_file = signed_file
    void_open_requests(SubjectType.AMENDMENT, amendment.id)
    if amendment.file:
        retain_documents_of_file(amendment.file.id)
    labels = ", ".join(change.label.lower() for change in amended.changes)
    _record_change(amendment, actor, f"Put {amendment.title} in force: {labels}")


def withdraw_amendment(amendment: Amendment, actor: User) -> None:
    lock_amendment(amendment)
    if amendment.status == AmendmentStatus.WITHDRAWN:
        return
    _require_unsigned(amendment)
    mark_withdrawn(amendment)
    _record_change(amendment, actor, f"Withdrew {amendment.title}")


def mark_withdrawn(amendment: Amendment) -> None:
    amendment.status = AmendmentStatus.WITHDRAWN
    void_open_requests(SubjectType.AMENDMENT, amendment.id)


def lock_amendment(amendment: Amendment) -> None:
    """Lock the transaction, which guards all of its amendments, and reload the amendment's status."""
    lock_record(amendment.transaction)
    db.session.refresh(amendment, ["status"])


def _require_unsigned(amendment: Amendment) -> None:
    if amendment.status != AmendmentStatus.UNSIGNED:
        raise ConflictError("amendment_not_open", f"amendment_id={amendment.id} is {amendment.status}")


def _list_standing(transaction: Transaction) -> list[Amendment]:
    """Return the current contract's amendments that are not withdrawn."""
    return [
        amendment
        for amendment in list_amendments(transaction)
        if amendment.contract_ended_at is None and amendment.status != AmendmentStatus.WITHDRAWN
    ]


def _build_terms(state: ContractState, amendment_input: AmendmentInput) -> AmendedTerms:
    other_unsigned_amendments = [
        amendment
        for amendment in _list_standing(state.transaction)
        if amendment.status == AmendmentStatus.UNSIGNED
        and amendment.id != amendment_input.replaces_amendment_id
    ]
    return build_amended_terms(state, amendment_input, other_unsigned_amendments)


def _record_change(amendment: Amendment, actor: User, summary: str) -> None:
    record_activity(amendment.transaction, actor, summary)
    publish_contract_change(amendment.transaction)
