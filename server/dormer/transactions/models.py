from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import TenantRecord


class TransactionSide(StrEnum):
    BUYER = "buyer"
    SELLER = "seller"


class TransactionStatus(StrEnum):
    # On the buyer side this is the time before acceptance.
    LISTING = "listing"
    UNDER_CONTRACT = "under_contract"
    CLOSED = "closed"
    CANCELLED = "cancelled"


class PartyRole(StrEnum):
    BUYER = "buyer"
    SELLER = "seller"
    LISTING_AGENT = "listing_agent"
    BUYER_AGENT = "buyer_agent"
    LENDER = "lender"
    TITLE = "title"
    OTHER = "other"


class Transaction(TenantRecord):
    __tablename__ = "transactions"
    __table_args__ = (
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "brokerage_id", "created_at", "id"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    office_id: Mapped[UUID] = mapped_column(ForeignKey("offices.id"))
    # The street line, with its unit.
    address: Mapped[str]
    city: Mapped[str | None]
    state_code: Mapped[str]
    postal_code: Mapped[str | None]
    # The property's IANA zone, in which contract deadlines end.
    timezone: Mapped[str]
    mls_number: Mapped[str | None]
    side: Mapped[TransactionSide]
    status: Mapped[TransactionStatus] = mapped_column(default=TransactionStatus.LISTING)
    price_cents: Mapped[int] = mapped_column(BigInteger)
    accepted_on: Mapped[date | None]
    close_date: Mapped[date | None]
    external_id: Mapped[str | None]
    archived_at: Mapped[datetime | None]


class Party(TenantRecord):
    __tablename__ = "parties"

    transaction_id: Mapped[UUID] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
    role: Mapped[PartyRole]
    name: Mapped[str]
    company: Mapped[str | None]
    email: Mapped[str | None]
    phone: Mapped[str | None]
