"""Builds the content of each kind of message from the agent's choices."""

from collections.abc import Collection
from uuid import UUID

from dormer.brokerages.models import Brokerage
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.core.phone_numbers import format_phone_number
from dormer.messages.content import FeedbackQuote, MessageContent, SharedVendor
from dormer.messages.models import MessageKind
from dormer.messages.schemas import ClientMessageInput
from dormer.messages.showing_log import get_showing_log, require_seller_side
from dormer.transactions.models import Party, Transaction, TransactionStatus
from dormer.users.access import require_feature
from dormer.users.models import User
from dormer.vendors.access import list_shareable_vendors


def compose_content(
    sender: User, transaction: Transaction, party: Party, message_input: ClientMessageInput
) -> MessageContent:
    greeting = f"Hi {party.name},"
    match message_input.kind:
        case MessageKind.ACTIVITY_REPORT:
            return _compose_activity_report(transaction, greeting, message_input)
        case MessageKind.VENDOR_LIST:
            return _compose_vendor_list(sender, greeting, message_input)
        case MessageKind.REMINDER:
            return _compose_reminder(transaction, greeting, message_input)
        case MessageKind.REVIEW_REQUEST:
            return _compose_review_request(transaction, greeting, message_input)


def list_shared_vendors(brokerage: Brokerage, vendor_ids: Collection[UUID]) -> list[SharedVendor]:
    """Ratings and reviews are the brokerage's own, and are left out."""
    return [
        SharedVendor(
            id=vendor.id,
            name=vendor.name,
            category_label=vendor.category_label,
            contact_lines=[
                line
                for line in (vendor.phone and format_phone_number(vendor.phone), vendor.email, vendor.website)
                if line
            ],
        )
        for vendor in list_shareable_vendors(brokerage, vendor_ids)
    ]


def _compose_activity_report(
    transaction: Transaction, greeting: str, message_input: ClientMessageInput
) -> MessageContent:
    require_seller_side(transaction)
    log = get_showing_log(transaction, message_input.period_days)
    return MessageContent(
        subject=f"Activity report for {transaction.address}",
        heading="Your listing’s activity",
        greeting=greeting,
        introduction=f"Here’s the latest on {transaction.address}.",
        figures=log.figures,
        quotes=[
            FeedbackQuote(entry.feedback, f"Showing on {entry.shown_on:%B} {entry.shown_on.day}")
            for entry in log.entries
            if entry.feedback and entry.id in message_input.feedback_ids
        ],
        note=message_input.note or None,
    )


def _compose_vendor_list(sender: User, greeting: str, message_input: ClientMessageInput) -> MessageContent:
    require_feature(sender.brokerage.vendors_enabled, "vendors")
    vendors = list_shared_vendors(sender.brokerage, message_input.vendor_ids)
    if not vendors:
        raise InvalidFieldsError({"vendorIds": "Choose at least one vendor."})
    return MessageContent(
        subject=f"Vendors from {sender.name}",
        heading="Vendors to consider",
        greeting=greeting,
        introduction="Here are local professionals that our agents work with. "
        "You’re free to choose anyone you like.",
        vendors=vendors,
        note=message_input.note or None,
    )


def _compose_reminder(
    transaction: Transaction, greeting: str, message_input: ClientMessageInput
) -> MessageContent:
    if not message_input.note:
        raise InvalidFieldsError({"note": "Write the reminder."})
    return MessageContent(
        subject=f"Reminder about {transaction.address}",
        heading="A quick reminder",
        greeting=greeting,
        introduction=message_input.note,
    )


def _compose_review_request(
    transaction: Transaction, greeting: str, message_input: ClientMessageInput
) -> MessageContent:
    if transaction.status != TransactionStatus.CLOSED:
        raise ConflictError("not_closed", f"transaction_id={transaction.id} has status={transaction.status}")
    if not message_input.review_url:
        raise InvalidFieldsError({"reviewUrl": "Enter the link to your review page."})
    return MessageContent(
        subject=f"How did it go with {transaction.address}?",
        heading="Congratulations on your closing",
        greeting=greeting,
        introduction=f"Thank you for trusting me with {transaction.address}. "
        "Would you take a minute to review our work together?",
        note=message_input.note or None,
        review_url=message_input.review_url,
    )
