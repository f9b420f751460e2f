from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from dormer.core.database import TenantRecord
from dormer.users.models import User


class ShowingStatus(StrEnum):
    # No invitation is pending. Routing continues until the window starts.
    OPEN = "open"
    OFFERED = "offered"
    ACCEPTED = "accepted"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


UNASSIGNED_STATUSES = (ShowingStatus.OPEN, ShowingStatus.OFFERED)
ACTIVE_STATUSES = (*UNASSIGNED_STATUSES, ShowingStatus.ACCEPTED)


class ShowingInvitationStatus(StrEnum):
    PENDING = "pending"
    DECLINED = "declined"
    ACCEPTED = "accepted"
    # Another agent accepted first.
    TAKEN = "taken"
    # The agent accepted and then cancelled.
    WITHDRAWN = "withdrawn"


class ClientInterest(StrEnum):
    HIGH = "high"
    MEDIUM = "medium"
    LOW = "low"


class ShowingInvitation(TenantRecord):
    __tablename__ = "showing_invitations"
    __table_args__ = (
        UniqueConstraint("showing_request_id", "agent_id"),
        Index(None, "agent_id", "reply_by"),
    )

    showing_request_id: Mapped[UUID] = mapped_column(ForeignKey("showing_requests.id", ondelete="CASCADE"))
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[ShowingInvitationStatus]
    batch_number: Mapped[int]
    # When the next batch is invited. The agent can still accept afterwards.
    reply_by: Mapped[datetime]

    agent_name: Mapped[str] = column_property(
        select(User.name).where(User.id == agent_id).correlate_except(User).scalar_subquery()
    )


class ShowingRequest(TenantRecord):
    __tablename__ = "showing_requests"
    __table_args__ = (
        Index(None, "requester_id", "window_start", "id"),
        Index(None, "assignee_id", "window_start", "id"),
        Index(None, "brokerage_id", "window_start_on"),
        Index(None, "office_id", "status"),
        Index(None, "routing_due_at", postgresql_where="routing_due_at IS NOT NULL"),
    )

    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    office_id: Mapped[UUID] = mapped_column(ForeignKey("offices.id"))
    # None for a tour of an address without a transaction, and after the transaction is deleted.
    transaction_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transactions.id", ondelete="SET NULL"), index=True
    )
    address: Mapped[str]
    city: Mapped[str | None]
    photo_listing_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("listings.id", ondelete="SET NULL"), index=True
    )
    # The office's IANA zone.
    timezone: Mapped[str]
    window_start: Mapped[datetime]
    window_end: Mapped[datetime]
    # The date of `window_start` in `timezone`, which decides the month of the fee.
    window_start_on: Mapped[date]
    notes: Mapped[str | None]
    client_name: Mapped[str]
    client_phone: Mapped[str | None]
    # Can hold a lockbox or alarm code.
    encrypted_access_notes: Mapped[str | None]
    fee_cents: Mapped[int] = mapped_column(BigInteger)

    status: Mapped[ShowingStatus] = mapped_column(default=ShowingStatus.OPEN)
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    batch_count: Mapped[int] = mapped_column(default=0)
    # When the worker next invites a batch or expires the request. Set only in `UNASSIGNED_STATUSES`.
    routing_due_at: Mapped[datetime | None]
    # The last routing step found no agent left to invite.
    is_routing_exhausted: Mapped[bool] = mapped_column(default=False)

    completed_at: Mapped[datetime | None]
    feedback: Mapped[str | None]
    client_interest: Mapped[ClientInterest | None]

    requester: Mapped[User] = relationship(foreign_keys=[requester_id], lazy="raise")
    assignee: Mapped[User | None] = relationship(foreign_keys=[assignee_id], lazy="raise")
    invitations: Mapped[list[ShowingInvitation]] = relationship(lazy="raise")

    def find_invitation(self, agent_id: UUID) -> ShowingInvitation | None:
        return next((invitation for invitation in self.invitations if invitation.agent_id == agent_id), None)

    @property
    def pending_invitations(self) -> list[ShowingInvitation]:
        return [
            invitation
            for invitation in self.invitations
            if invitation.status == ShowingInvitationStatus.PENDING
        ]


class ShowingPause(TenantRecord):
    """Routing skips an agent who has this row."""

    __tablename__ = "showing_pauses"

    agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
