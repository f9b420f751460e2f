"""Queues email and SMS. A message is a row, so it commits or rolls back with the work that caused it."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import update

from dormer.core.background import enqueue_after_commit
from dormer.core.clock import get_now
from dormer.core.database import db, insert_record
from dormer.core.email_templates import EmailContent, render_email_html, render_email_text
from dormer.core.encryption import encrypt_secret
from dormer.notifications.delivery import deliver_outbox_message
from dormer.notifications.models import OutboxChannel, OutboxMessage, OutboxStatus
from dormer.notifications.payloads import EMAIL_PAYLOAD_ADAPTER, EmailPayload, StoredAttachment
from dormer.users.models import User


def queue_email(
    brokerage_id: UUID,
    recipient: str,
    subject: str,
    content: EmailContent,
    *,
    sender: User | None = None,
    headers: Mapping[str, str] | None = None,
    attachments: Sequence[StoredAttachment] = (),
    due_at: datetime | None = None,
    transaction_id: UUID | None = None,
) -> OutboxMessage:
    """Queue an email from Dormer, or under the name and Reply-To of `sender`, who is told if it fails."""
    payload = EmailPayload(
        subject=subject,
        text=render_email_text(content),
        html=render_email_html(content),
        sender_name=sender.name if sender else "Dormer",
        reply_to=sender.email if sender else None,
        headers=dict(headers or {}),
        attachments=list(attachments),
    )
    return _insert_message(
        OutboxMessage(
            brokerage_id=brokerage_id,
            channel=OutboxChannel.EMAIL,
            recipient=recipient,
            encrypted_payload=encrypt_secret(EMAIL_PAYLOAD_ADAPTER.dump_json(payload).decode()),
            due_at=due_at or get_now(),
            sender_id=sender.id if sender else None,
            transaction_id=transaction_id,
        )
    )


def queue_sms(
    brokerage_id: UUID,
    phone_e164: str,
    text: str,
    *,
    sender: User | None = None,
    due_at: datetime | None = None,
    transaction_id: UUID | None = None,
) -> OutboxMessage:
    return _insert_message(
        OutboxMessage(
            brokerage_id=brokerage_id,
            channel=OutboxChannel.SMS,
            recipient=phone_e164,
            encrypted_payload=encrypt_secret(text),
            due_at=due_at or get_now(),
            sender_id=sender.id if sender else None,
            transaction_id=transaction_id,
        )
    )


def cancel_queued_messages(transaction_id: UUID) -> None:
    db.session.execute(
        update(OutboxMessage)
        .filter_by(transaction_id=transaction_id, status=OutboxStatus.QUEUED)
        .values(status=OutboxStatus.CANCELLED, encrypted_payload=None)
    )


def _insert_message(message: OutboxMessage) -> OutboxMessage:
    insert_record(message)
    if message.due_at <= get_now():
        enqueue_after_commit(deliver_outbox_message, message.id)
    return message
