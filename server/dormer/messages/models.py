from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.core.database import TenantRecord
from dormer.notifications.models import OutboxMessage
from dormer.showings.models import ClientInterest


class MessageKind(StrEnum):
    ACTIVITY_REPORT = "activity_report"
    VENDOR_LIST = "vendor_list"
    REMINDER = "reminder"
    REVIEW_REQUEST = "review_request"


class BlockReason(StrEnum):
    NO_EMAIL = "no_email"
    NO_PHONE = "no_phone"
    UNSUBSCRIBED = "unsubscribed"
    INTERNAL_DNC = "internal_dnc"
    NATIONAL_DNC = "national_dnc"
    SMS_UNAVAILABLE = "sms_unavailable"
    CONTACT_REMOVED = "contact_removed"
    SENDER_INACTIVE = "sender_inactive"
    VENDORS_UNAVAILABLE = "vendors_unavailable"


class ClientMessage(TenantRecord):
    """`outbox_message` holds the channel, recipient, due time and status. Dispatch adds its payload."""

    __tablename__ = "client_messages"
    __table_args__ = (Index(None, "transaction_id", "created_at", "id"),)

    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id", ondelete="CASCADE"))
    outbox_message_id: Mapped[UUID] = mapped_column(
        ForeignKey("outbox_messages.id", ondelete="CASCADE"), unique=True
    )
    party_id: Mapped[UUID | None] = mapped_column(ForeignKey("parties.id", ondelete="SET NULL"), index=True)
    party_name: Mapped[str]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[MessageKind]
    # A serialized `MessageContent`.
    content: Mapped[dict[str, Any]]
    # The SMS, or the email's plain text.
    body: Mapped[str]
    # Set when a send-time check failed the message.
    block_reason: Mapped[BlockReason | None]

    outbox_message: Mapped[OutboxMessage] = relationship(lazy="joined", innerjoin=True)


class EmailSubscription(TenantRecord):
    """One for each address that has been sent a client email. An unsubscribe link names this row."""

    __tablename__ = "email_subscriptions"
    __table_args__ = (UniqueConstraint("brokerage_id", "email"),)

    email: Mapped[str]
    unsubscribed_at: Mapped[datetime | None]


class ReviewLink(TenantRecord):
    """The page where an agent's clients leave reviews."""

    __tablename__ = "review_links"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    url: Mapped[str]


class LoggedShowing(TenantRecord):
    """A showing that the listing's agent entered."""

    __tablename__ = "logged_showings"

    transaction_id: Mapped[UUID] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
    shown_on: Mapped[date]
    shown_by: Mapped[str | None]
    feedback: Mapped[str | None]
    client_interest: Mapped[ClientInterest | None]
