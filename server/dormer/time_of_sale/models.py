from datetime import date, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from dormer.core.database import TenantRecord


class Milestone(StrEnum):
    """The event that an item is due by, in chronological order."""

    BEFORE_MARKETING = "before_marketing"
    BEFORE_CONTRACT = "before_contract"
    BEFORE_OPTION_END = "before_option_end"
    BEFORE_CLOSING = "before_closing"


class ResponsibleParty(StrEnum):
    SELLER = "seller"
    BUYER = "buyer"


class PropertyCondition(StrEnum):
    ALWAYS = "always"
    HAS_SEPTIC = "has_septic"
    HAS_WELL = "has_well"
    HAS_HOA = "has_hoa"


class TimeOfSaleStatus(StrEnum):
    OPEN = "open"
    DONE = "done"
    WAIVED = "waived"


class TimeOfSaleRule(TenantRecord):
    """A brokerage's own rule, or its edited copy of a default rule."""

    __tablename__ = "time_of_sale_rules"
    __table_args__ = (Index(None, "brokerage_id"),)

    label: Mapped[str]
    state_code: Mapped[str]
    county: Mapped[str | None]
    city: Mapped[str | None]
    condition: Mapped[PropertyCondition]
    min_age_years: Mapped[int | None]
    milestone: Mapped[Milestone]
    responsible_party: Mapped[ResponsibleParty]
    required: Mapped[bool]
    valid_day_count: Mapped[int | None]
    # The row is kept, so that a deleted default rule stays deleted.
    is_deleted: Mapped[bool] = mapped_column(default=False)


class TimeOfSaleItem(TenantRecord):
    __tablename__ = "time_of_sale_items"
    __table_args__ = (UniqueConstraint("transaction_id", "rule_id"),)

    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id", ondelete="CASCADE"))
    # No foreign key, because a default rule has no row until it is edited.
    rule_id: Mapped[UUID | None]
    jurisdiction: Mapped[str | None]
    label: Mapped[str]
    required: Mapped[bool]
    status: Mapped[TimeOfSaleStatus] = mapped_column(default=TimeOfSaleStatus.OPEN)
    milestone: Mapped[Milestone]
    responsible_party: Mapped[ResponsibleParty | None]
    valid_day_count: Mapped[int | None]
    issued_on: Mapped[date | None]
    note: Mapped[str | None]
    document_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transaction_documents.id", ondelete="SET NULL"), index=True
    )

    @property
    def expires_on(self) -> date | None:
        if self.issued_on is None or self.valid_day_count is None:
            return None
        return self.issued_on + timedelta(days=self.valid_day_count)
