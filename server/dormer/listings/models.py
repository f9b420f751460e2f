from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint, func, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column, relationship

from dormer.core.database import Base, TenantRecord
from dormer.files.models import StoredFile
from dormer.integrations.mls.client import ListingStatus, MlsFailure, MlsVendor


class MlsMembership(Base):
    """Links a member to the MLS in which their lookups run."""

    __tablename__ = "mls_memberships"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    connection_id: Mapped[UUID] = mapped_column(
        ForeignKey("mls_connections.id", ondelete="CASCADE"), index=True
    )


class MlsConnection(TenantRecord):
    __tablename__ = "mls_connections"
    __table_args__ = (UniqueConstraint("brokerage_id", "name"),)

    name: Mapped[str]
    vendor: Mapped[MlsVendor]
    base_url: Mapped[str]
    encrypted_secret: Mapped[str]
    token_url: Mapped[str | None]
    client_id: Mapped[str | None]
    originating_system_name: Mapped[str | None]
    listing_id_prefix: Mapped[str | None]
    # The last test of the current settings. `test_failure` is None if it passed.
    tested_at: Mapped[datetime | None]
    test_failure: Mapped[MlsFailure | None]
    # The latest outcomes of lookups and tests alike.
    last_success_at: Mapped[datetime | None]
    last_failure_at: Mapped[datetime | None]
    last_failure: Mapped[MlsFailure | None]

    @declared_attr
    def member_count(cls) -> Mapped[int]:  # noqa: N805
        members = select(func.count()).where(MlsMembership.connection_id == cls.id)
        return column_property(members.correlate_except(MlsMembership).scalar_subquery())


class DocumentRuleSet(Base):
    """A brokerage's ordered required-document rules. Without a row, the defaults apply."""

    __tablename__ = "document_rule_sets"

    brokerage_id: Mapped[UUID] = mapped_column(ForeignKey("brokerages.id"), primary_key=True)
    rules: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class ListingDocumentKind(StrEnum):
    SELLER_DISCLOSURE = "seller_disclosure"
    LEAD_DISCLOSURE = "lead_disclosure"
    HOA = "hoa"
    OTHER = "other"


class ListingDocument(TenantRecord):
    __tablename__ = "listing_documents"

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id", ondelete="CASCADE"), index=True)
    # Identifies the document across fetches.
    source_key: Mapped[str]
    sort_order: Mapped[int]
    title: Mapped[str]
    kind: Mapped[ListingDocumentKind]
    is_required: Mapped[bool]
    # Why the document is required, in the user's words.
    reason: Mapped[str | None]
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)
    # Why the MLS's file could not be copied, in the user's words.
    read_error: Mapped[str | None]

    file: Mapped[StoredFile | None] = relationship(lazy="joined")


class Listing(TenantRecord):
    """The brokerage's latest copy of an MLS listing. See `ListingDetails` for the MLS's fields."""

    __tablename__ = "listings"
    __table_args__ = (UniqueConstraint("connection_id", "mls_number"),)

    connection_id: Mapped[UUID | None] = mapped_column(ForeignKey("mls_connections.id", ondelete="SET NULL"))
    mls_number: Mapped[str]
    mls_name: Mapped[str]
    fetched_at: Mapped[datetime]
    cache_expires_at: Mapped[datetime]
    photo_source_key: Mapped[str | None]
    photo_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)

    status: Mapped[ListingStatus]
    # The street line, with its unit.
    address: Mapped[str | None]
    city: Mapped[str | None]
    state_code: Mapped[str | None]
    postal_code: Mapped[str | None]
    county: Mapped[str | None]
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    list_price_cents: Mapped[int | None] = mapped_column(BigInteger)
    parcel_number: Mapped[str | None]
    legal_description: Mapped[str | None]
    inclusions: Mapped[str | None]
    exclusions: Mapped[str | None]
    owner_name: Mapped[str | None]
    listing_terms: Mapped[list[str]] = mapped_column(default=list)
    property_sub_type: Mapped[str | None]
    year_built: Mapped[int | None]
    has_hoa: Mapped[bool | None]
    has_well: Mapped[bool | None]
    has_septic: Mapped[bool | None]
    sewer: Mapped[list[str]] = mapped_column(default=list)
    water_source: Mapped[list[str]] = mapped_column(default=list)
    disclosures: Mapped[list[str]] = mapped_column(default=list)
    documents_available: Mapped[list[str]] = mapped_column(default=list)
    bedroom_count: Mapped[int | None]
    bathroom_count: Mapped[int | None]
    living_area_square_feet: Mapped[int | None]
    days_on_market: Mapped[int | None]
    on_market_on: Mapped[date | None]
    list_agent_name: Mapped[str | None]
    list_agent_email: Mapped[str | None]
    list_agent_phone: Mapped[str | None]
    list_agent_license_number: Mapped[str | None]
    list_office_name: Mapped[str | None]

    documents: Mapped[list[ListingDocument]] = relationship(
        lazy="raise", order_by=ListingDocument.sort_order, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def has_photo(self) -> bool:
        return self.photo_file_id is not None
