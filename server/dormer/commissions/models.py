from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.clock import get_now
from dormer.core.database import TenantRecord
from dormer.integrations.accounting.client import FEED_TIMEOUT_SECONDS, AccountingFailure, CommissionStatus

FAILURE_EXPLANATIONS = {
    AccountingFailure.CREDENTIALS_REJECTED: "The accounting system refused the token.",
    AccountingFailure.FORBIDDEN_ADDRESS: "The feed needs a public address that starts with https://.",
    AccountingFailure.UNREACHABLE: "The feed couldn’t be reached.",
    AccountingFailure.TIMEOUT: "The feed took too long to answer.",
    AccountingFailure.RESPONSE_TOO_LARGE: "The feed is too large, or its pages never end.",
    AccountingFailure.INVALID_RESPONSE: "The answer wasn’t a commission feed. Check the address.",
}


class AccountingConnection(TenantRecord):
    """A brokerage's feed and the result of its last sync. One that only uploads files has no `feed_url`."""

    __tablename__ = "accounting_connections"
    __table_args__ = (UniqueConstraint("brokerage_id"),)

    feed_url: Mapped[str | None]
    encrypted_token: Mapped[str | None]
    sync_due_at: Mapped[datetime | None] = mapped_column(index=True)
    synced_at: Mapped[datetime | None]
    # Cleared by the next successful read of the feed.
    failed_at: Mapped[datetime | None]
    failure: Mapped[AccountingFailure | None]
    synced_row_count: Mapped[int] = mapped_column(default=0)
    rejected_row_count: Mapped[int] = mapped_column(default=0)
    # The first `RejectedRow` values of the last sync.
    rejected_rows: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list, deferred=True)

    @property
    def is_syncing(self) -> bool:
        """A sync is due or running. The time limit keeps a stopped worker from showing as progress."""
        if self.sync_due_at is None:
            return False
        return timedelta() <= get_now() - self.sync_due_at < timedelta(seconds=FEED_TIMEOUT_SECONDS)

    @property
    def failure_explanation(self) -> str | None:
        return FAILURE_EXPLANATIONS[self.failure] if self.failure else None


class Commission(TenantRecord):
    __tablename__ = "commissions"
    __table_args__ = (
        UniqueConstraint("brokerage_id", "external_id"),
        Index(None, "agent_id", "status", "effective_on"),
        Index(None, "brokerage_id", "status", "effective_on"),
    )

    external_id: Mapped[str]
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    transaction_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transactions.id", ondelete="SET NULL"), index=True
    )
    # A member chose or cleared `transaction_id`, so a sync leaves it alone.
    is_linked_manually: Mapped[bool] = mapped_column(default=False)
    transaction_external_id: Mapped[str | None]
    address: Mapped[str | None]
    status: Mapped[CommissionStatus]
    gross_cents: Mapped[int] = mapped_column(BigInteger)
    agent_net_cents: Mapped[int] = mapped_column(BigInteger)
    expected_on: Mapped[date | None]
    closed_on: Mapped[date | None]
    # The date by which lists, months and the year to date count it.
    effective_on: Mapped[date | None] = mapped_column(
        Computed("coalesce(closed_on, expected_on)", persisted=True)
    )
    # The sync that last changed it.
    synced_at: Mapped[datetime]
