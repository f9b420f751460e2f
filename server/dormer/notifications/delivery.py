"""Sends outbox messages at most once: `sending` is committed before the message leaves."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from dormer.core.background import background_task
from dormer.core.clock import get_now
from dormer.core.database import commit_session, db
from dormer.core.encryption import decrypt_secret
from dormer.core.phone_numbers import format_phone_number
from dormer.integrations.mail import EmailAttachment, MailDeliveryError, OutgoingEmail
from dormer.integrations.registry import get_integrations
from dormer.integrations.sms import OutgoingSms, SmsDeliveryError, SmsOutcomeUnknownError
from dormer.notifications.inbox import add_inbox_notification
from dormer.notifications.kinds import NotificationKind
from dormer.notifications.models import OutboxChannel, OutboxFailure, OutboxMessage, OutboxStatus
from dormer.notifications.payloads import EMAIL_PAYLOAD_ADAPTER
from dormer.users.models import User

SENDING_TIMEOUT = timedelta(minutes=10)

FAILURE_EXPLANATIONS = {
    OutboxFailure.NOT_ACCEPTED: "It couldn’t be delivered. Check who it’s addressed to and send it again.",
    OutboxFailure.OUTCOME_UNKNOWN: "Sending was interrupted. Ask if it arrived before you send it again.",
    OutboxFailure.ATTACHMENT_MISSING: "An attachment was deleted before it went out. Send it again.",
    OutboxFailure.SMS_UNAVAILABLE: "Text messages aren’t set up for your brokerage.",
}

logger = structlog.get_logger()


@background_task
def deliver_outbox_message(message_id: UUID) -> None:
    """Send the message if it is still queued and due. Running this twice sends once."""
    message = db.session.scalar(
        select(OutboxMessage)
        .filter_by(id=message_id, status=OutboxStatus.QUEUED)
        .where(OutboxMessage.due_at <= get_now())
        .with_for_update(skip_locked=True)
    )
    if message is None or message.encrypted_payload is None:
        return
    payload = decrypt_secret(message.encrypted_payload)
    message.status = OutboxStatus.SENDING
    commit_session()

    send_message = _send_email if message.channel == OutboxChannel.EMAIL else _send_sms
    failure = send_message(message, payload)
    if failure:
        _record_failure(message, failure)
    else:
        message.status = OutboxStatus.SENT
        message.sent_at = get_now()
        message.encrypted_payload = None


def fail_interrupted_messages() -> None:
    """Fail the messages whose worker stopped while sending. They may have left, so none is resent."""
    statement = (
        select(OutboxMessage)
        .filter_by(status=OutboxStatus.SENDING)
        .where(OutboxMessage.updated_at < get_now() - SENDING_TIMEOUT)
        .with_for_update(skip_locked=True)
    )
    for message in db.session.scalars(statement).all():
        _record_failure(message, OutboxFailure.OUTCOME_UNKNOWN)


def _send_email(message: OutboxMessage, payload_json: str) -> OutboxFailure | None:
    integrations = get_integrations()
    payload = EMAIL_PAYLOAD_ADAPTER.validate_json(payload_json)
    try:
        attachments = [
            EmailAttachment(
                file.file_name, file.mime_type, integrations.storage.read_object(file.storage_key)
            )
            for file in payload.attachments
        ]
    except FileNotFoundError:
        return OutboxFailure.ATTACHMENT_MISSING
    email = OutgoingEmail(
        recipient=message.recipient,
        subject=payload.subject,
        text=payload.text,
        html=payload.html,
        sender_name=payload.sender_name,
        reply_to=payload.reply_to,
        headers=payload.headers,
        attachments=attachments,
    )
    try:
        integrations.mail_sender.send_email(email)
    except MailDeliveryError:
        return OutboxFailure.NOT_ACCEPTED
    return None


def _send_sms(message: OutboxMessage, text: str) -> OutboxFailure | None:
    sms_sender = get_integrations().sms_sender
    if sms_sender is None:
        return OutboxFailure.SMS_UNAVAILABLE
    try:
        sms_sender.send_sms(OutgoingSms(message_id=message.id, phone_e164=message.recipient, text=text))
    except SmsOutcomeUnknownError:
        return OutboxFailure.OUTCOME_UNKNOWN
    except SmsDeliveryError:
        return OutboxFailure.NOT_ACCEPTED
    return None


def _record_failure(message: OutboxMessage, failure: OutboxFailure) -> None:
    message.status = OutboxStatus.FAILED
    message.failure = failure
    logger.warning("outbox_message_failed", message_id=str(message.id), failure=failure)
    if message.sender_id is None:
        return
    is_email = message.channel == OutboxChannel.EMAIL
    subject = (
        f"email to {message.recipient}" if is_email else f"text to {format_phone_number(message.recipient)}"
    )
    outcome = "may not have been sent" if failure == OutboxFailure.OUTCOME_UNKNOWN else "wasn’t sent"
    add_inbox_notification(
        db.session.get_one(User, message.sender_id),
        NotificationKind.DELIVERY_FAILURE,
        f"Your {subject} {outcome}",
        FAILURE_EXPLANATIONS[failure],
        f"/transactions/{message.transaction_id}" if message.transaction_id else None,
    )
