from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.core.database import TenantRecord
from dormer.files.models import StoredFile
from dormer.listings.models import Listing
from dormer.notifications.models import OutboxMessage
from dormer.offers.terms import OfferTerms, parse_terms, serialize_terms
from dormer.transactions.models import Transaction
from dormer.users.models import User


class OfferStatus(StrEnum):
    DRAFT = "draft"
    GENERATED = "generated"
    SENT = "sent"
    COUNTERED = "countered"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    EXPIRED = "expired"
    # Accepted, and then the contract ended.
    TERMINATED = "terminated"


AWAITING_ANSWER_STATUSES = (OfferStatus.SENT, OfferStatus.COUNTERED)
OPEN_STATUSES = (OfferStatus.DRAFT, OfferStatus.GENERATED, *AWAITING_ANSWER_STATUSES)
LOST_STATUSES = (OfferStatus.REJECTED, OfferStatus.WITHDRAWN, OfferStatus.EXPIRED)


class MlsCheckStatus(StrEnum):
    CHECKED = "checked"
    NO_MLS_NUMBER = "no_mls_number"
    NOT_FOUND = "not_found"
    NOT_CONNECTED = "not_connected"
    UNAVAILABLE = "unavailable"


class OfferSide(StrEnum):
    BUYER = "buyer"
    SELLER = "seller"


class PacketStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class OfferDocumentSource(StrEnum):
    MLS = "mls"
    RULE = "rule"
    AGENT = "agent"
    # A clause that Dormer prints in the agreement.
    BUILT_IN = "built_in"


class TermsMixin:
    terms_json: Mapped[dict[str, Any]]

    @property
    def terms(self) -> OfferTerms:
        return parse_terms(self.terms_json)

    @terms.setter
    def terms(self, terms: OfferTerms) -> None:
        self.terms_json = serialize_terms(terms)


class OfferVersion(TermsMixin, TenantRecord):
    """A generated offer or a recorded counter. Its terms and documents never change."""

    __tablename__ = "offer_versions"
    __table_args__ = (
        UniqueConstraint("offer_id", "number"),
        Index(None, "created_at", postgresql_where="packet_status = 'pending'"),
    )

    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id", ondelete="CASCADE"))
    number: Mapped[int]
    author_side: Mapped[OfferSide]
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # `documents.PacketDocument` values, in packet order.
    documents_json: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # The text of each warning, as the agent acknowledged it.
    acknowledged_warnings: Mapped[list[str]] = mapped_column(default=list)

    packet_status: Mapped[PacketStatus]
    # Shown to the agent.
    failure_message: Mapped[str | None]
    # The packet holds a summary of terms in place of a contract.
    is_summary: Mapped[bool] = mapped_column(default=False)
    # The `CountingRule` that the built-in agreement states for each period, by deadline type.
    counting_rules_json: Mapped[dict[str, Any]] = mapped_column(default=dict)
    # The packet, or the other side's PDF of a counter.
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)
    signer_positions_json: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # The packet with the buyers' signatures.
    signed_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)
    signed_at: Mapped[datetime | None]
    # The copy that both sides signed.
    executed_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)

    # When the version was sent to the other side, or received from it.
    exchanged_at: Mapped[datetime | None]
    recipient_email: Mapped[str | None]
    outbox_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outbox_messages.id", ondelete="SET NULL"), index=True
    )

    offer: Mapped["Offer"] = relationship(back_populates="versions", lazy="raise_on_sql")
    file: Mapped[StoredFile | None] = relationship(foreign_keys=[file_id], lazy="joined")
    signed_file: Mapped[StoredFile | None] = relationship(foreign_keys=[signed_file_id], lazy="joined")
    executed_file: Mapped[StoredFile | None] = relationship(foreign_keys=[executed_file_id], lazy="joined")
    outbox_message: Mapped[OutboxMessage | None] = relationship(lazy="joined")

    @property
    def packet_file(self) -> StoredFile | None:
        """The file to view, share and send."""
        return self.executed_file or self.signed_file or self.file


class OfferDocument(TenantRecord):
    __tablename__ = "offer_documents"
    __table_args__ = (UniqueConstraint("offer_id", "key"),)

    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id", ondelete="CASCADE"))
    # Identifies the document within its offer across MLS checks and edits.
    key: Mapped[str]
    source: Mapped[OfferDocumentSource]
    sort_order: Mapped[int]
    title: Mapped[str]
    reason: Mapped[str]
    is_required: Mapped[bool] = mapped_column(default=False)
    # False once the terms or the listing no longer call for it. The row stays, so an upload is not lost.
    is_applicable: Mapped[bool] = mapped_column(default=True)
    # About the buyers rather than the property, so it carries over to their next offer.
    is_buyer_document: Mapped[bool] = mapped_column(default=False)
    is_removed: Mapped[bool] = mapped_column(default=False)
    is_pending_upload: Mapped[bool] = mapped_column(default=False)
    mls_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)
    mls_read_error: Mapped[str | None]
    uploaded_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)

    mls_file: Mapped[StoredFile | None] = relationship(foreign_keys=[mls_file_id], lazy="joined")
    uploaded_file: Mapped[StoredFile | None] = relationship(foreign_keys=[uploaded_file_id], lazy="joined")

    @property
    def file(self) -> StoredFile | None:
        return self.uploaded_file or self.mls_file


class Offer(TermsMixin, TenantRecord):
    """One negotiation for one property. `terms` is the editable draft of its next version."""

    __tablename__ = "offers"
    __table_args__ = (
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "brokerage_id", "created_at", "id"),
        Index(None, "expires_at", postgresql_where="status IN ('sent', 'countered')"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # None until the first version is generated, for an offer that began without a transaction.
    transaction_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.DRAFT)
    # The property's IANA zone.
    timezone: Mapped[str]
    # Rises when the draft changes outside the writer, so that a device's older copy cannot overwrite it.
    draft_revision: Mapped[int] = mapped_column(default=1)
    # The buyers whose agreement or earlier offer prefilled the draft.
    prefill_buyer_names: Mapped[list[str]] = mapped_column(default=list)
    # By party role, the names last synced with the transaction's contacts, to recognize a correction.
    synced_party_names: Mapped[dict[str, Any]] = mapped_column(default=dict)

    mls_number: Mapped[str | None]
    mls_check_status: Mapped[MlsCheckStatus]
    listing_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("listings.id", ondelete="SET NULL"), index=True
    )
    # What the listing supplied when it was first read, to tell typed values from prefilled ones.
    listing_terms_json: Mapped[dict[str, Any]] = mapped_column(default=dict)

    # The expiry of the version that awaits an answer.
    expires_at: Mapped[datetime | None]
    expiry_reminded_at: Mapped[datetime | None]
    accepted_version_number: Mapped[int | None]
    accepted_on: Mapped[date | None]

    owner: Mapped[User] = relationship(lazy="raise_on_sql")
    transaction: Mapped[Transaction | None] = relationship(lazy="raise_on_sql")
    listing: Mapped[Listing | None] = relationship(lazy="raise_on_sql")
    versions: Mapped[list[OfferVersion]] = relationship(
        back_populates="offer",
        order_by=OfferVersion.number,
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )
    documents: Mapped[list[OfferDocument]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, lazy="raise"
    )


class ContractTerms(TermsMixin, TenantRecord):
    """The terms in force on a transaction that is under contract. Amendments update them."""

    __tablename__ = "contract_terms"

    transaction_id: Mapped[UUID] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), unique=True
    )


class OfficeOfferDefaults(TenantRecord):
    __tablename__ = "office_offer_defaults"

    office_id: Mapped[UUID] = mapped_column(ForeignKey("offices.id", ondelete="CASCADE"), unique=True)
    # A `defaults.OfferDefaults` value.
    defaults_json: Mapped[dict[str, Any]]


class AgreementApproval(TenantRecord):
    """An admin's approval of one wording of the built-in purchase agreement."""

    __tablename__ = "agreement_approvals"
    __table_args__ = (UniqueConstraint("brokerage_id", "wording_version"),)

    wording_version: Mapped[int]
    approved_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))

    approved_by: Mapped[User] = relationship(lazy="joined", innerjoin=True)
