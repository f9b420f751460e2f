"""Creates, finds and voids signature requests."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from dormer.core.clock import get_now
from dormer.core.database import db, insert_record
from dormer.core.errors import ConflictError
from dormer.documents.service import retain_documents_of_file
from dormer.files.models import StoredFile
from dormer.files.service import store_uploaded_parts
from dormer.signatures.access import lock_request
from dormer.signatures.completion import complete_request
from dormer.signatures.links import send_signing_link
from dormer.signatures.messages import record_request_change
from dormer.signatures.models import (
    ACTIVE_STATUSES,
    SignatureRequest,
    SignatureRequestStatus,
    SigningMethod,
    SubjectType,
)
from dormer.signatures.schemas import SignatureRequestInput, SubjectQuery, SubjectVersionQuery
from dormer.signatures.signers import build_signers
from dormer.signatures.subjects import SignatureSubject, get_visible_subject, is_request_current
from dormer.transactions.models import Transaction
from dormer.transactions.retention import mark_for_retention
from dormer.users.models import User


@dataclass(frozen=True)
class SigningState:
    subject: SignatureSubject
    # The latest request for the subject's current file.
    latest_request: SignatureRequest | None


def get_signing_state(user: User, query: SubjectQuery, *, lock: bool = False) -> SigningState:
    subject = get_visible_subject(user, query.subject_type, query.subject_id, lock=lock)
    latest_request = db.session.scalar(
        select(SignatureRequest)
        .filter_by(subject_type=query.subject_type, subject_id=query.subject_id)
        .order_by(SignatureRequest.sequence_number.desc())
        .limit(1)
    )
    is_current = latest_request is not None and is_request_current(latest_request, subject)
    return SigningState(subject, latest_request if is_current else None)


def list_latest_requests(transaction: Transaction) -> Sequence[SignatureRequest]:
    """Return the latest request of each subject on the transaction."""
    statement = select(SignatureRequest).filter_by(transaction_id=transaction.id)
    signature_requests = db.session.scalars(statement.order_by(SignatureRequest.sequence_number))
    return list({request.subject_id: request for request in signature_requests}.values())


def create_signature_request(user: User, request_input: SignatureRequestInput) -> SignatureRequest:
    state = get_signing_state(user, request_input, lock=True)
    source_file = _get_signable_file(state, request_input.file_id)
    if state.subject.upload_only_reason:
        raise ConflictError("signature_subject_unavailable", state.subject.upload_only_reason)
    if state.latest_request and state.latest_request.status in ACTIVE_STATUSES:
        raise ConflictError("signature_request_open", f"request_id={state.latest_request.id} is still open")
    signers = build_signers(state.subject, source_file, request_input)
    signature_request = _insert_request(user, request_input, state.subject, source_file)
    signature_request.message = request_input.message or None
    signature_request.signers.extend(signers)
    for signer in signers:
        if signer.method == SigningMethod.LINK and signer.email:
            send_signing_link(signature_request, signer, signer.email)
    signer_names = ", ".join(signer.name for signer in signers)
    record_request_change(signature_request, user, f"Asked {signer_names} to sign {signature_request.title}")
    db.session.flush()
    return signature_request


def upload_signed_copy(
    user: User, query: SubjectVersionQuery, parts: Sequence[FileStorage]
) -> SignatureRequest:
    """Take a file that was signed elsewhere as the signed version, in place of any open request."""
    state = get_signing_state(user, query, lock=True)
    source_file = _get_signable_file(state, query.file_id)
    signed_file = store_uploaded_parts(user.brokerage_id, parts)
    signature_request = _insert_request(user, query, state.subject, source_file)
    signature_request.is_signed_elsewhere = True
    complete_request(signature_request, state.subject, signed_file, get_now())
    db.session.flush()
    return signature_request


def void_request(user: User, request_id: UUID) -> SignatureRequest:
    signature_request = lock_request(request_id)
    if signature_request.status != SignatureRequestStatus.OPEN:
        raise ConflictError("signature_request_closed", f"request has status={signature_request.status}")
    _mark_voided(signature_request, user)
    return signature_request


def void_open_requests(subject_type: SubjectType, subject_id: UUID) -> None:
    """End the subject's links. Call it when the subject's PDF is replaced or withdrawn."""
    statement = (
        select(SignatureRequest)
        .filter_by(subject_type=subject_type, subject_id=subject_id)
        .where(SignatureRequest.status.in_(ACTIVE_STATUSES))
        .with_for_update(of=SignatureRequest)
    )
    for signature_request in db.session.scalars(statement).all():
        _mark_voided(signature_request, None)


def _mark_voided(signature_request: SignatureRequest, actor: User | None) -> None:
    signature_request.status = SignatureRequestStatus.VOIDED
    record_request_change(signature_request, actor, f"Cancelled signing of {signature_request.title}")
    db.session.flush()


def _get_signable_file(state: SigningState, file_id: UUID) -> StoredFile:
    subject = state.subject
    if subject.file is None or subject.file.id != file_id:
        raise ConflictError("signature_subject_changed", f"file_id={file_id} is not the current file")
    if subject.unavailable_reason:
        raise ConflictError("signature_subject_unavailable", subject.unavailable_reason)
    if state.latest_request and state.latest_request.status == SignatureRequestStatus.COMPLETED:
        raise ConflictError("already_signed", f"file_id={file_id} has a completed request")
    return subject.file


def _insert_request(
    user: User, query: SubjectQuery, subject: SignatureSubject, source_file: StoredFile
) -> SignatureRequest:
    void_open_requests(query.subject_type, query.subject_id)
    transaction = subject.transaction
    retain_documents_of_file(source_file.id)
    if transaction:
        mark_for_retention(transaction.id)
    signature_request = SignatureRequest(
        brokerage_id=user.brokerage_id,
        requester_id=user.id,
        transaction_id=transaction.id if transaction else None,
        subject_type=query.subject_type,
        subject_id=query.subject_id,
        title=subject.title,
        timezone=transaction.timezone if transaction else user.office.timezone,
        source_file=source_file,
        signers=[],
    )
    return insert_record(signature_request)
