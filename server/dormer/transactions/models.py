from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.clock import get_today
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


# From the lowest `Transaction.status_priority`, which is 1, to the highest.
STATUSES_BY_PRIORITY = (
    TransactionStatus.CANCELLED,
    TransactionStatus.CLOSED,
    TransactionStatus.LISTING,
    TransactionStatus.UNDER_CONTRACT,
)


class PartyRole(StrEnum):
    BUYER = "buyer"
    SELLER = "seller"
    LISTING_AGENT = "listing_agent"
    BUYER_AGENT = "buyer_agent"
    LENDER = "lender"
    TITLE = "title"
    OTHER = "other"


class UtilityType(StrEnum):
    ELECTRIC = "electric"
    GAS = "gas"
    WATER = "water"
    INTERNET = "internet"
    TRASH = "trash"


class Transaction(TenantRecord):
    __tablename__ = "transactions"
    __table_args__ = (
        Index(None, "owner_id", "status_priority", "created_at", "id"),
        Index(None, "office_id", "status_priority", "created_at", "id"),
        Index(None, "brokerage_id", "status_priority", "created_at", "id"),
        Index(None, "brokerage_id", "archived_at", "id", postgresql_where="archived_at IS NOT NULL"),
        Index(None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}),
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
    listing_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("listings.id", ondelete="SET NULL"), index=True
    )
    # The listing has a photo.
    has_photo: Mapped[bool] = mapped_column(default=False)
    side: Mapped[TransactionSide]
    status: Mapped[TransactionStatus] = mapped_column(default=TransactionStatus.LISTING)
    # Lists sort by this first, descending, so that active transactions lead.
    status_priority: Mapped[int] = mapped_column(
        Computed(f"array_position('{{{','.join(STATUSES_BY_PRIORITY)}}}', status)", persisted=True)
    )
    price_cents: Mapped[int] = mapped_column(BigInteger)
    # Restored to `price_cents` if the contract ends.
    pre_contract_price_cents: Mapped[int | None] = mapped_column(BigInteger)
    accepted_on: Mapped[date | None]
    close_date: Mapped[date | None]
    external_id: Mapped[str | None]
    archived_at: Mapped[datetime | None]
    # Something on it was sent or signed, so deleting archives it. Brokers must keep such records for years.
    requires_retention: Mapped[bool] = mapped_column(default=False)

    # A copy that `parties` keeps current, so that one index serves a search by address or by name.
    party_names: Mapped[str] = mapped_column(default="", deferred=True)
    search_text: Mapped[str] = mapped_column(
        Computed(
            "party_names||' '||address||coalesce(' '||city, '')||coalesce(' '||mls_number, '')",
            persisted=True,
        ),
        deferred=True,
    )

    # Property facts. None means unknown.
    county: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    year_built: Mapped[int | None]
    bedroom_count: Mapped[int | None]
    bathroom_count: Mapped[int | None]
    has_hoa: Mapped[bool | None]
    has_well: Mapped[bool | None]
    has_septic: Mapped[bool | None]
    # The RESO `PropertySubType`, such as "Condominium".
    property_type: Mapped[str | None]
    on_market_on: Mapped[date | None]

    @property
    def days_on_market(self) -> int | None:
        """Days from `on_market_on` to acceptance, or to today while there is no contract."""
        if self.on_market_on is None:
            return None
        end_date = self.accepted_on or get_today(self.timezone)
        return max((end_date - self.on_market_on).days, 0)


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


class Utility(TenantRecord):
    __tablename__ = "utilities"

    transaction_id: Mapped[UUID] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
    type: Mapped[UtilityType]
    provider: Mapped[str]
    account_note: Mapped[str | None]
    transfer_on: Mapped[date | None]


class TransactionActivity(TenantRecord):
    __tablename__ = "transaction_activities"
    __table_args__ = (Index(None, "transaction_id", "sequence_number"),)

    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id", ondelete="CASCADE"))
    # Orders the entries that one request writes.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    # None when a client or a background task made the change.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The name at the time of the change.
    actor_name: Mapped[str | None]
    summary: Mapped[str]
