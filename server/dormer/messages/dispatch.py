"""Dispatches client messages. The send-time checks commit together with the outbox's `sending` status."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import Select, select

from dormer.core.background import background_task
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.encryption import encrypt_secret
from dormer.core.realtime import emit_to_user
from dormer.messages.composition import list_shared_vendors
from dormer.messages.content import MESSAGE_CONTENT_ADAPTER, MessageContent
from dormer.messages.eligibility import MessageBlockedError, get_allowed_recipient
from dormer.messages.models import BlockReason, ClientMessage
from dormer.messages.opt_outs import create_unsubscribe_url
from dormer.messages.quiet_hours import defer_past_quiet_hours
from dormer.messages.rendering import render_body, render_email
from dormer.notifications.delivery import deliver_outbox_message
from dormer.notifications.inbox import add_inbox_notification
from dormer.notifications.kinds import NotificationKind
from dormer.notifications.models import OutboxChannel, OutboxMessage, OutboxStatus
from dormer.notifications.payloads import EMAIL_PAYLOAD_ADAPTER
from dormer.transactions.models import Party
from dormer.users.models import User


@background_task
def dispatch_client_message(message_id: UUID) -> None:
    """Check and send the message if it is still queued and due. Running this twice sends once."""
    outbox_message = db.session.scalar(
        select_due_outbox_messages().where(ClientMessage.id == message_id).with_for_update(of=OutboxMessage)
    )
    if outbox_message is None:
        return
    message = db.session.get_one(ClientMessage, message_id)
    sender = db.session.get_one(User, message.sender_id)
    now = get_now()
    allowed_at = defer_past_quiet_hours(now, outbox_message.channel, sender.office.timezone)
    if allowed_at > now:
        outbox_message.due_at = allowed_at
        return
    try:
        _attach_payload(message, sender)
    except MessageBlockedError as error:
        _record_block(message, sender, error)
    else:
        # `run` stays in this database transaction, so a checked message never waits in the queue.
        deliver_outbox_message.run(outbox_message.id)
    emit_to_user(sender.id, "message:changed")


def select_due_outbox_messages() -> Select[OutboxMessage]:
    return (
        select(OutboxMessage)
        .join(ClientMessage, ClientMessage.outbox_message_id == OutboxMessage.id)
        .where(OutboxMessage.status == OutboxStatus.QUEUED, OutboxMessage.due_at <= get_now())
    )


def _attach_payload(message: ClientMessage, sender: User) -> None:
    if not sender.active or not sender.brokerage.subscription_active:
        raise MessageBlockedError(BlockReason.SENDER_INACTIVE)
    if message.party_id is None:
        raise MessageBlockedError(BlockReason.CONTACT_REMOVED)
    outbox_message = message.outbox_message
    recipient = get_allowed_recipient(db.session.get_one(Party, message.party_id), outbox_message.channel)
    content = _refresh_vendors(MESSAGE_CONTENT_ADAPTER.validate_python(message.content), sender)

    if outbox_message.channel == OutboxChannel.EMAIL:
        email = render_email(sender, content, create_unsubscribe_url(message.brokerage_id, recipient))
        payload = EMAIL_PAYLOAD_ADAPTER.dump_json(email).decode()
    else:
        payload = render_body(sender, OutboxChannel.SMS, content)
    message.content = MESSAGE_CONTENT_ADAPTER.dump_python(content, mode="json")
    message.body = render_body(sender, outbox_message.channel, content)
    outbox_message.recipient = recipient
    outbox_message.encrypted_payload = encrypt_secret(payload)


def _refresh_vendors(content: MessageContent, sender: User) -> MessageContent:
    if not content.vendors:
        return content
    vendors = list_shared_vendors(sender.brokerage, [vendor.id for vendor in content.vendors])
    if not vendors:
        raise MessageBlockedError(BlockReason.VENDORS_UNAVAILABLE)
    return replace(content, vendors=vendors)


def _record_block(message: ClientMessage, sender: User, error: MessageBlockedError) -> None:
    message.outbox_message.status = OutboxStatus.FAILED
    message.block_reason = error.reason
    add_inbox_notification(
        sender,
        NotificationKind.DELIVERY_FAILURE,
        f"Your message to {message.party_name} wasn’t sent",
        error.explanation,
        f"/transactions/{message.transaction_id}?tab=messages",
    )
