from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import TenantRecord
from dormer.notifications.kinds import NotificationKind


class Notification(TenantRecord):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    # The app route that a tap opens.
    link_path: Mapped[str | None]
    read_at: Mapped[datetime | None]


class NotificationPreference(TenantRecord):
    """A member's override of one kind's `ChannelPolicy`."""

    __tablename__ = "notification_preferences"
    __table_args__ = (UniqueConstraint("user_id", "kind"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    email_enabled: Mapped[bool]
    sms_enabled: Mapped[bool]


class OutboxChannel(StrEnum):
    EMAIL = "email"
    SMS = "sms"


class OutboxStatus(StrEnum):
    QUEUED = "queued"
    SENDING = "sending"
    SENT = "sent"
    FAILED = "failed"
    CANCELLED = "cancelled"


class OutboxFailure(StrEnum):
    NOT_ACCEPTED = "not_accepted"
    OUTCOME_UNKNOWN = "outcome_unknown"
    ATTACHMENT_MISSING = "attachment_missing"
    SMS_UNAVAILABLE = "sms_unavailable"


class OutboxMessage(TenantRecord):
    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "status", "due_at"),)

    channel: Mapped[OutboxChannel]
    status: Mapped[OutboxStatus] = mapped_column(default=OutboxStatus.QUEUED)
    # An email address or an E.164 number.
    recipient: Mapped[str] = mapped_column(index=True)
    # Can hold a secret link, so it is encrypted, and erased once the message is sent or cancelled.
    # A client message has none until it is due, and the outbox leaves it alone until then.
    encrypted_payload: Mapped[str | None]
    due_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    failure: Mapped[OutboxFailure | None]
    # The member who is told if delivery fails.
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    transaction_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
