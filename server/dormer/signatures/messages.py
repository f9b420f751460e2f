"""What signers and the agent are told about a signature request."""

from datetime import datetime

from dormer.core.database import db
from dormer.core.email_templates import EmailContent, EmailLink
from dormer.core.formatting import format_instant
from dormer.core.realtime import emit_to_user
from dormer.files.file_names import build_file_name
from dormer.files.models import StoredFile
from dormer.notifications.kinds import NotificationKind
from dormer.notifications.outbox import queue_email
from dormer.notifications.payloads import StoredAttachment
from dormer.notifications.service import notify_user
from dormer.signatures.models import SignatureRequest
from dormer.signatures.subjects import SignatureSubject, get_requester
from dormer.transactions.activity import record_activity
from dormer.transactions.models import Transaction
from dormer.users.models import User


def email_signing_link(
    signature_request: SignatureRequest, email: str, url: str, expires_at: datetime, *, is_reminder: bool
) -> None:
    requester = get_requester(signature_request)
    title = describe_document(signature_request)
    introduction = f"{requester.name} of {requester.brokerage.name} asks you to review and sign: {title}."
    content = EmailContent(
        heading="Your signature is still needed" if is_reminder else "Your signature is needed",
        paragraphs=[introduction, *filter(None, [signature_request.message])],
        link=EmailLink("Review and sign", url),
        footnote=(
            "This link is yours alone, so don’t forward it. "
            f"It works until {format_instant(expires_at, signature_request.timezone)}."
        ),
    )
    queue_email(
        signature_request.brokerage_id,
        email,
        f"Reminder: please sign {title}" if is_reminder else f"Please sign: {title}",
        content,
        sender=requester,
        transaction_id=signature_request.transaction_id,
    )


def email_signed_copies(signature_request: SignatureRequest, signed_file: StoredFile) -> None:
    title = describe_document(signature_request)
    content = EmailContent(
        heading="Everyone has signed",
        paragraphs=[f"Your signed copy is attached: {title}. Keep it for your records."],
    )
    attachment = StoredAttachment(
        file_name=build_file_name(get_signed_name(signature_request), signed_file.mime_type),
        mime_type=signed_file.mime_type,
        storage_key=signed_file.storage_key,
    )
    for email in sorted({signer.email for signer in signature_request.signers if signer.email}):
        queue_email(
            signature_request.brokerage_id,
            email,
            f"Signed: {title}",
            content,
            sender=get_requester(signature_request),
            attachments=[attachment],
        )


def notify_requester(
    signature_request: SignatureRequest, subject: SignatureSubject, title: str, detail: str | None = None
) -> None:
    body = ". ".join(filter(None, [describe_document(signature_request), detail]))
    requester = get_requester(signature_request)
    notify_user(requester, NotificationKind.SIGNATURE_UPDATE, title, body, subject.link_path)


def record_request_change(signature_request: SignatureRequest, actor: User | None, summary: str) -> None:
    """Add `summary` to the transaction's activity, and refresh the requester's screens."""
    if transaction := _find_transaction(signature_request):
        record_activity(transaction, actor, summary)
    emit_request_change(signature_request)


def emit_request_change(signature_request: SignatureRequest) -> None:
    emit_to_user(signature_request.requester_id, "signature:updated")


def describe_document(signature_request: SignatureRequest) -> str:
    """Return the title, with the property's address if the title lacks it."""
    transaction = _find_transaction(signature_request)
    if transaction is None or transaction.address in signature_request.title:
        return signature_request.title
    return f"{signature_request.title}, {transaction.address}"


def get_signed_name(signature_request: SignatureRequest) -> str:
    return f"{signature_request.title.removesuffix(' (signed)')} (signed)"


def _find_transaction(signature_request: SignatureRequest) -> Transaction | None:
    transaction_id = signature_request.transaction_id
    return db.session.get(Transaction, transaction_id) if transaction_id else None
