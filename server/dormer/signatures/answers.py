"""A signer's answer, in person or by link, and reminders to give one."""

from dataclasses import asdict, dataclass
from datetime import timedelta

from dormer.core.background import enqueue_after_commit
from dormer.core.clock import get_now
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.files.signer_positions import PositionKind
from dormer.signatures import messages
from dormer.signatures.access import get_signer_request, lock_request
from dormer.signatures.links import send_signing_link
from dormer.signatures.marks import find_mark_error
from dormer.signatures.models import (
    SignatureRequest,
    SignatureRequestStatus,
    Signer,
    SignerStatus,
    SigningMethod,
)
from dormer.signatures.schemas import SignatureInput
from dormer.signatures.subjects import SignatureSubject, find_current_subject
from dormer.signatures.tasks import finalize_signature_request
from dormer.users.models import User

MIN_REMINDER_INTERVAL = timedelta(minutes=5)


@dataclass(frozen=True, kw_only=True)
class AnswerOrigin:
    ip_address: str | None
    # The member on whose phone the signer answers. None for a link.
    host: User | None


def record_link_view(signer: Signer) -> None:
    if signer.viewed_at is None:
        signer.viewed_at = get_now()
        messages.emit_request_change(get_signer_request(signer))


def record_signature(
    signer: Signer, signature_input: SignatureInput, origin: AnswerOrigin
) -> SignatureRequest:
    signature_request, subject = _lock_open_request(signer)
    _validate_signature(signer, signature_input)
    signer.signature_mark = asdict(signature_input.signature) if signature_input.signature else None
    signer.initials_mark = asdict(signature_input.initials) if signature_input.initials else None
    _record_answer(signer, SignerStatus.SIGNED, origin)
    messages.record_request_change(signature_request, None, f"{signer.name} signed {signature_request.title}")

    pending_names = [
        other.name for other in signature_request.signers if other.status == SignerStatus.PENDING
    ]
    if not pending_names:
        signature_request.status = SignatureRequestStatus.FINALIZING
        enqueue_after_commit(finalize_signature_request, signature_request.id)
    elif origin.host is None:
        detail = f"Waiting for {', '.join(pending_names)}."
        messages.notify_requester(signature_request, subject, f"{signer.name} signed", detail)
    return signature_request


def record_decline(signer: Signer, reason: str | None, origin: AnswerOrigin) -> SignatureRequest:
    """One refusal ends the request for everyone."""
    signature_request, subject = _lock_open_request(signer)
    _record_answer(signer, SignerStatus.DECLINED, origin)
    signer.decline_reason = reason or None
    signature_request.status = SignatureRequestStatus.DECLINED
    summary = f"{signer.name} declined to sign"
    messages.record_request_change(signature_request, None, f"{summary} {signature_request.title}")
    if origin.host is None:
        messages.notify_requester(signature_request, subject, summary, f"“{reason}”" if reason else None)
    return signature_request


def remind_signer(user: User, signer: Signer, email: str) -> SignatureRequest:
    signature_request, _ = _lock_open_request(signer)
    if (
        email == signer.email
        and signer.link_sent_at
        and get_now() - signer.link_sent_at < MIN_REMINDER_INTERVAL
    ):
        raise ConflictError("reminder_too_soon", f"link_sent_at={signer.link_sent_at.isoformat()}")
    send_signing_link(signature_request, signer, email)
    summary = f"Emailed {signer.name} a link to sign {signature_request.title}"
    messages.record_request_change(signature_request, user, summary)
    return signature_request


def _lock_open_request(signer: Signer) -> tuple[SignatureRequest, SignatureSubject]:
    """The lock makes exactly one of two simultaneous signers the last."""
    signature_request = lock_request(signer.request_id)
    if signer.status != SignerStatus.PENDING:
        raise ConflictError("signer_already_answered", f"signer has status={signer.status}")
    subject = find_current_subject(signature_request)
    if signature_request.status != SignatureRequestStatus.OPEN or subject is None:
        raise ConflictError("signature_request_closed", f"request_id={signature_request.id} is not open")
    if subject.unavailable_reason:
        raise ConflictError("signature_subject_unavailable", subject.unavailable_reason)
    return signature_request, subject


def _validate_signature(signer: Signer, signature_input: SignatureInput) -> None:
    errors = {}
    if not signature_input.has_consented:
        errors["hasConsented"] = "Agree to sign electronically, or decline."
    required_kinds = {position.kind for position in signer.positions}
    marks = {
        PositionKind.SIGNATURE: signature_input.signature,
        PositionKind.INITIALS: signature_input.initials,
    }
    for kind, mark in marks.items():
        if kind in required_kinds and (error := find_mark_error(mark, kind.value)):
            errors[kind.value] = error
    if errors:
        raise InvalidFieldsError(errors)


def _record_answer(signer: Signer, status: SignerStatus, origin: AnswerOrigin) -> None:
    signer.status = status
    signer.answered_at = get_now()
    signer.ip_address = origin.ip_address
    signer.method = SigningMethod.IN_PERSON if origin.host else SigningMethod.LINK
    signer.host_name = origin.host.name if origin.host else None
    signer.encrypted_link_token = None
