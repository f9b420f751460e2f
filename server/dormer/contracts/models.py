from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.contracts.received_terms import ReceivedTerms
from dormer.core.database import TenantRecord
from dormer.deadlines.models import DeadlineType
from dormer.files.models import StoredFile
from dormer.offers.changes import TermChange
from dormer.offers.models import PacketStatus
from dormer.transactions.models import Transaction


class ReceivedOfferStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    BACKUP = "backup"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"
    # Accepted, and then the contract ended.
    TERMINATED = "terminated"


ACCEPTABLE_STATUSES = (ReceivedOfferStatus.PENDING, ReceivedOfferStatus.BACKUP)
CONTRACT_STATUSES = (ReceivedOfferStatus.ACCEPTED, ReceivedOfferStatus.TERMINATED)

_RECEIVED_TERMS_ADAPTER = TypeAdapter(ReceivedTerms)


class ReceivedOffer(TenantRecord):
    __tablename__ = "received_offers"
    __table_args__ = (Index(None, "remind_at", postgresql_where=text("status = 'pending'")),)

    transaction_id: Mapped[UUID] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[ReceivedOfferStatus] = mapped_column(default=ReceivedOfferStatus.PENDING)
    terms_json: Mapped[dict[str, Any]]
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transaction_documents.id", ondelete="SET NULL"), index=True
    )
    # When to warn of expiry. None once the warning is sent.
    remind_at: Mapped[datetime | None]

    transaction: Mapped[Transaction] = relationship(lazy="raise_on_sql")

    @property
    def terms(self) -> ReceivedTerms:
        return _RECEIVED_TERMS_ADAPTER.validate_python(self.terms_json)

    @terms.setter
    def terms(self, terms: ReceivedTerms) -> None:
        self.terms_json = _RECEIVED_TERMS_ADAPTER.dump_python(terms, mode="json")


class SellerCostEstimate(TenantRecord):
    """What the seller pays whichever offer they accept."""

    __tablename__ = "seller_cost_estimates"

    transaction_id: Mapped[UUID] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), unique=True
    )
    listing_fee_basis_points: Mapped[int | None]
    closing_cost_basis_points: Mapped[int | None]
    mortgage_payoff_cents: Mapped[int | None] = mapped_column(BigInteger)
    other_cost_cents: Mapped[int | None] = mapped_column(BigInteger)


class ComparisonExport(TenantRecord):
    __tablename__ = "comparison_exports"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("pdf_status = 'pending'")),)

    transaction_id: Mapped[UUID] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
    requested_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    pdf_status: Mapped[PacketStatus] = mapped_column(default=PacketStatus.PENDING)
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transaction_documents.id", ondelete="SET NULL"), index=True
    )


class AmendmentStatus(StrEnum):
    UNSIGNED = "unsigned"
    SIGNED = "signed"
    WITHDRAWN = "withdrawn"


class AmendmentSource(StrEnum):
    GENERATED = "generated"
    UPLOADED = "uploaded"
    # The state mandates its own form, so the generated PDF only lists the changes.
    SUMMARY = "summary"


@dataclass(frozen=True, kw_only=True)
class AmendedDeadline:
    deadline_id: UUID
    deadline_type: DeadlineType
    title: str
    due_on: date


@dataclass(frozen=True, kw_only=True)
class AmendedTerms:
    """The new value of each term that an amendment changes. None leaves a term as it is."""

    price_cents: int | None
    seller_concession_cents: int | None
    close_date: date | None
    possession_on: date | None
    deadlines: list[AmendedDeadline]
    repairs: str | None
    other_terms: str | None
    # The same changes in words, with the values in force when the amendment was written.
    changes: list[TermChange]


_AMENDED_TERMS_ADAPTER = TypeAdapter(AmendedTerms)


class Amendment(TenantRecord):
    """Its terms never change. A revision is a new amendment that takes over the number."""

    __tablename__ = "amendments"
    __table_args__ = (Index(None, "created_at", postgresql_where=text("pdf_status = 'pending'")),)

    transaction_id: Mapped[UUID] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    number: Mapped[int]
    status: Mapped[AmendmentStatus] = mapped_column(default=AmendmentStatus.UNSIGNED)
    source: Mapped[AmendmentSource]
    terms_json: Mapped[dict[str, Any]]
    signed_on: Mapped[date | None]
    # Set when the amended contract ends, so that the transaction's next contract starts without it.
    contract_ended_at: Mapped[datetime | None]

    pdf_status: Mapped[PacketStatus]
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)
    signer_positions_json: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # The names under the generated PDF's signature lines, buyers first.
    signer_names: Mapped[list[str]] = mapped_column(default=list)
    signed_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)

    transaction: Mapped[Transaction] = relationship(lazy="raise_on_sql")
    unsigned_file: Mapped[StoredFile | None] = relationship(foreign_keys=[file_id], lazy="joined")
    signed_file: Mapped[StoredFile | None] = relationship(foreign_keys=[signed_file_id], lazy="joined")

    @property
    def title(self) -> str:
        return f"Amendment {self.number}"

    @property
    def file(self) -> StoredFile | None:
        return self.signed_file or self.unsigned_file

    @property
    def terms(self) -> AmendedTerms:
        return _AMENDED_TERMS_ADAPTER.validate_python(self.terms_json)

    @terms.setter
    def terms(self, terms: AmendedTerms) -> None:
        self.terms_json = _AMENDED_TERMS_ADAPTER.dump_python(terms, mode="json")


class TerminationReason(StrEnum):
    INSPECTION = "inspection"
    FINANCING = "financing"
    APPRAISAL = "appraisal"
    MUTUAL_AGREEMENT = "mutual_agreement"
    OTHER = "other"


class EarnestDisposition(StrEnum):
    RETURNED_TO_BUYER = "returned_to_buyer"
    PAID_TO_SELLER = "paid_to_seller"
    SPLIT = "split"
    DISPUTED = "disputed"
    NOT_DEPOSITED = "not_deposited"


class Termination(TenantRecord):
    __tablename__ = "terminations"

    transaction_id: Mapped[UUID] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
    terminated_on: Mapped[date]
    reason: Mapped[TerminationReason]
    note: Mapped[str | None]
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transaction_documents.id", ondelete="SET NULL"), index=True
    )

    earnest_disposition: Mapped[EarnestDisposition]
    earnest_cents: Mapped[int] = mapped_column(BigInteger)
    # The seller's share of a split. The buyer gets the rest.
    seller_share_cents: Mapped[int | None] = mapped_column(BigInteger)

    # The contract as it stood, which the transaction no longer shows.
    buyer_names: Mapped[str]
    price_cents: Mapped[int] = mapped_column(BigInteger)

    transaction: Mapped[Transaction] = relationship(lazy="raise_on_sql")
