"""What follows the last signature: the signed PDF is stored, filed and sent."""

from datetime import datetime
from uuid import UUID

from dormer.core.database import db
from dormer.documents.service import attach_file_to_transaction
from dormer.files.models import PDF_MIME_TYPE, StoredFile
from dormer.files.service import store_generated_file
from dormer.signatures import messages
from dormer.signatures.access import lock_request
from dormer.signatures.models import SignatureRequest, SignatureRequestStatus
from dormer.signatures.signed_pdf import build_signed_pdf
from dormer.signatures.subjects import (
    SignatureSubject,
    find_current_subject,
    get_requester,
    notify_subject_signed,
)


def finalize_request(request_id: UUID) -> None:
    """Does nothing unless the request is still finalizing, so it is safe to repeat."""
    # An edit locks the subject and then voids its requests. The opposite order here would deadlock.
    subject = find_current_subject(db.session.get_one(SignatureRequest, request_id), lock=True)
    signature_request = lock_request(request_id)
    if signature_request.status != SignatureRequestStatus.FINALIZING:
        return
    if subject is None:
        signature_request.status = SignatureRequestStatus.VOIDED
        return
    content = build_signed_pdf(signature_request)
    signed_file = store_generated_file(signature_request.brokerage_id, content, PDF_MIME_TYPE)
    signed_at = max(signer.answered_at for signer in signature_request.signers if signer.answered_at)
    complete_request(signature_request, subject, signed_file, signed_at)
    messages.email_signed_copies(signature_request, signed_file)
    messages.notify_requester(signature_request, subject, "Everyone has signed")


def complete_request(
    signature_request: SignatureRequest,
    subject: SignatureSubject,
    signed_file: StoredFile,
    signed_at: datetime,
) -> None:
    signature_request.status = SignatureRequestStatus.COMPLETED
    signature_request.signed_file = signed_file
    signature_request.completed_at = signed_at
    if subject.transaction:
        name, requester = messages.get_signed_name(signature_request), get_requester(signature_request)
        attach_file_to_transaction(subject.transaction, signed_file, name, requester, is_retained=True)
    notify_subject_signed(signature_request, signed_file, signed_at)
    messages.emit_request_change(signature_request)
