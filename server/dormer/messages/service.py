from uuid import uuid4

from dormer.core.background import enqueue_after_commit
from dormer.core.clock import get_now
from dormer.core.database import insert_record
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.messages.access import get_transaction_party
from dormer.messages.composition import compose_content
from dormer.messages.content import MESSAGE_CONTENT_ADAPTER
from dormer.messages.dispatch import dispatch_client_message
from dormer.messages.eligibility import MessageBlockedError, get_allowed_recipient
from dormer.messages.models import ClientMessage
from dormer.messages.quiet_hours import defer_past_quiet_hours
from dormer.messages.rendering import render_body
from dormer.messages.review_links import save_review_url
from dormer.messages.schemas import ClientMessageInput, MessagePreview
from dormer.notifications.models import OutboxChannel, OutboxMessage, OutboxStatus
from dormer.transactions.models import Transaction
from dormer.users.models import User

# Carriers' limit for a concatenated SMS.
MAX_SMS_LENGTH = 1600


def preview_message(
    sender: User, transaction: Transaction, message_input: ClientMessageInput
) -> MessagePreview:
    party = get_transaction_party(transaction, message_input.party_id)
    channel = message_input.channel
    try:
        recipient = get_allowed_recipient(party, channel)
    except MessageBlockedError as error:
        raise InvalidFieldsError({"channel": error.explanation}) from error
    content = compose_content(sender, transaction, party, message_input)
    body = render_body(sender, channel, content)
    if channel == OutboxChannel.SMS and len(body) > MAX_SMS_LENGTH:
        raise InvalidFieldsError({"channel": "This is too long for a text. Shorten it, or send it by email."})
    now = get_now()
    requested_at = message_input.send_at or now
    if requested_at < now:
        raise InvalidFieldsError({"sendAt": "Choose a time in the future."})
    send_at = defer_past_quiet_hours(requested_at, channel, sender.office.timezone)
    return MessagePreview(
        channel=channel,
        recipient=recipient,
        content=content,
        body=body,
        send_at=send_at,
        is_immediate=send_at == now,
        is_deferred=send_at != requested_at,
    )


def queue_message(sender: User, transaction: Transaction, message_input: ClientMessageInput) -> ClientMessage:
    preview = preview_message(sender, transaction, message_input)
    message = insert_record(
        ClientMessage(
            id=message_input.id or uuid4(),
            brokerage_id=transaction.brokerage_id,
            transaction_id=transaction.id,
            party_id=message_input.party_id,
            party_name=get_transaction_party(transaction, message_input.party_id).name,
            sender_id=sender.id,
            kind=message_input.kind,
            content=MESSAGE_CONTENT_ADAPTER.dump_python(preview.content, mode="json"),
            body=preview.body,
            outbox_message=OutboxMessage(
                brokerage_id=transaction.brokerage_id,
                channel=preview.channel,
                recipient=preview.recipient,
                due_at=preview.send_at,
                sender_id=sender.id,
                transaction_id=transaction.id,
            ),
        )
    )
    transaction.requires_retention = True
    if preview.content.review_url:
        save_review_url(sender, preview.content.review_url)
    if preview.is_immediate:
        enqueue_after_commit(dispatch_client_message, message.id)
    return message


def cancel_message(message: ClientMessage) -> None:
    _require_status(message, OutboxStatus.QUEUED)
    message.outbox_message.status = OutboxStatus.CANCELLED


def retry_message(message: ClientMessage) -> None:
    """Queue a failed message again. Dispatch repeats every check and uses the contact's current address."""
    _require_status(message, OutboxStatus.FAILED)
    message.block_reason = None
    outbox_message = message.outbox_message
    outbox_message.status, outbox_message.due_at = OutboxStatus.QUEUED, get_now()
    outbox_message.failure, outbox_message.encrypted_payload = None, None
    enqueue_after_commit(dispatch_client_message, message.id)


def _require_status(message: ClientMessage, expected_status: OutboxStatus) -> None:
    status = message.outbox_message.status
    if status != expected_status:
        raise ConflictError(
            f"message_not_{expected_status}", f"client_message_id={message.id} has status={status}"
        )
