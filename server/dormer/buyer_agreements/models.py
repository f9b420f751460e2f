from dataclasses import asdict, dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.core.clock import get_today
from dormer.core.database import TenantRecord
from dormer.core.fields import Email, Name, Phone
from dormer.files.models import StoredFile
from dormer.users.models import User


class BuyerAgreementStatus(StrEnum):
    UNSIGNED = "unsigned"
    SIGNED = "signed"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


@dataclass(frozen=True, kw_only=True)
class AgreementBuyer:
    name: Name
    email: Email | None = None
    phone: Phone | None = None


class BuyerAgreement(TenantRecord):
    """A buyer's written agreement with the brokerage. It exists before any property does."""

    __tablename__ = "buyer_agreements"
    __table_args__ = (
        Index(None, "owner_id", "created_at", "id"),
        Index(None, "brokerage_id", "created_at", "id"),
        Index(None, "updated_at", postgresql_where="file_id IS NULL"),
        CheckConstraint(
            "num_nonnulls(compensation_basis_points, compensation_cents) = 1", "one_compensation"
        ),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    buyers_json: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # "Jordan Reyes and Sam Reyes", for display and search.
    buyer_names: Mapped[str]
    state_code: Mapped[str]
    # Hundredths of a percent of the purchase price: 250 is 2.5%.
    compensation_basis_points: Mapped[int | None]
    compensation_cents: Mapped[int | None] = mapped_column(BigInteger)
    starts_on: Mapped[date]
    # The last day of the term.
    expires_on: Mapped[date]
    is_exclusive: Mapped[bool]
    search_area: Mapped[str | None]
    # Days after the term in which buying a home that the agent showed still earns the compensation.
    protection_day_count: Mapped[int]
    additional_terms: Mapped[str | None]
    # Answers to a state form's own questions, by question key.
    form_answers: Mapped[dict[str, Any]] = mapped_column(default=dict)

    # None until the worker has rendered the current terms.
    file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)
    # The PDF is a summary of terms in place of a contract.
    is_summary: Mapped[bool] = mapped_column(default=False)
    signer_positions_json: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    signed_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)
    signed_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    archived_at: Mapped[datetime | None]

    # Loaded with every agreement, because its status depends on today's date in the owner's office.
    owner: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    file: Mapped[StoredFile | None] = relationship(foreign_keys=[file_id], lazy="joined")
    signed_file: Mapped[StoredFile | None] = relationship(foreign_keys=[signed_file_id], lazy="joined")

    @property
    def buyers(self) -> list[AgreementBuyer]:
        return [AgreementBuyer(**buyer_json) for buyer_json in self.buyers_json]

    @buyers.setter
    def buyers(self, buyers: list[AgreementBuyer]) -> None:
        self.buyers_json = [asdict(buyer) for buyer in buyers]
        *first_names, last_name = [buyer.name for buyer in buyers]
        self.buyer_names = f"{', '.join(first_names)} and {last_name}" if first_names else last_name

    @property
    def title(self) -> str:
        return f"Buyer agreement, {self.buyer_names}"

    @property
    def current_file(self) -> StoredFile | None:
        """The file to view and share."""
        return self.signed_file or self.file

    @property
    def status(self) -> BuyerAgreementStatus:
        if self.cancelled_at:
            return BuyerAgreementStatus.CANCELLED
        if self.expires_on < get_today(self.owner.office.timezone):
            return BuyerAgreementStatus.EXPIRED
        return BuyerAgreementStatus.SIGNED if self.signed_at else BuyerAgreementStatus.UNSIGNED
