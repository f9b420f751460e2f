from datetime import date, datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, UniqueConstraint, and_, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.core.database import TenantRecord
from dormer.transactions.models import Transaction

DEFAULT_REMIND_DAYS_BEFORE = 1
MAX_REMIND_DAYS_BEFORE = 14


class DeadlineType(StrEnum):
    OFFER_EXPIRY = "offer_expiry"
    EARNEST_MONEY = "earnest_money"
    ADDITIONAL_EARNEST_MONEY = "additional_earnest_money"
    OPTION_FEE = "option_fee"
    OPTION = "option"
    SELLER_DISCLOSURES = "seller_disclosures"
    INSPECTION = "inspection"
    LEAD_PAINT = "lead_paint"
    APPRAISAL = "appraisal"
    FINANCING = "financing"
    TITLE = "title"
    HOA_REVIEW = "hoa_review"
    INSURANCE = "insurance"
    SALE_OF_HOME = "sale_of_home"
    CLOSING_DISCLOSURE = "closing_disclosure"
    WALKTHROUGH = "walkthrough"
    CLOSING = "closing"
    POSSESSION = "possession"
    LISTING_TASK = "listing_task"
    OTHER_CONTINGENCY = "other_contingency"
    OTHER = "other"


class DeadlineAnchor(StrEnum):
    """The event on day 0 of a contract period."""

    ACCEPTANCE = "acceptance"
    CLOSING = "closing"
    DOCUMENT = "document"


class DayUnit(StrEnum):
    CALENDAR = "calendar"
    BUSINESS = "business"


class Deadline(TenantRecord):
    __tablename__ = "deadlines"
    __table_args__ = (
        Index(None, "transaction_id", "due_at"),
        Index(
            "ix_deadlines_open_due_at",
            "brokerage_id",
            "due_at",
            "id",
            postgresql_where=text("done_at IS NULL AND cancelled_at IS NULL"),
        ),
        Index(
            "ix_deadlines_open_remind_on",
            "brokerage_id",
            "remind_on",
            "id",
            postgresql_where=text("done_at IS NULL AND cancelled_at IS NULL"),
        ),
        Index(None, "remind_on", postgresql_where=text("reminder_pending")),
    )

    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id", ondelete="CASCADE"))
    title: Mapped[str]
    deadline_type: Mapped[DeadlineType] = mapped_column(default=DeadlineType.OTHER)
    # Null until the document that the period counts from is received.
    due_at: Mapped[datetime | None]
    done_at: Mapped[datetime | None]
    # Set when the contract that the deadline belongs to is terminated.
    cancelled_at: Mapped[datetime | None]

    remind_days_before: Mapped[int] = mapped_column(default=DEFAULT_REMIND_DAYS_BEFORE)
    # A date rather than an instant, so that the reminder follows a change of the office's time zone.
    remind_on: Mapped[date | None]
    reminder_pending: Mapped[bool] = mapped_column(default=False)

    # A deadline with an anchor belongs to the contract timeline. It keeps the counting rule that it was
    # created with, so that a later change to the office's rules does not alter a signed contract.
    anchor: Mapped[DeadlineAnchor | None]
    day_count: Mapped[int] = mapped_column(default=0)
    day_unit: Mapped[DayUnit] = mapped_column(default=DayUnit.CALENDAR)
    rolls_forward: Mapped[bool] = mapped_column(default=False)
    end_time: Mapped[time] = mapped_column(default=time(23, 59))
    document_name: Mapped[str | None]
    document_received_on: Mapped[date | None]
    explanation: Mapped[str | None]
    manually_edited: Mapped[bool] = mapped_column(default=False)

    transaction: Mapped[Transaction] = relationship(lazy="raise")

    @property
    def done(self) -> bool:
        return self.done_at is not None

    @property
    def cancelled(self) -> bool:
        return self.cancelled_at is not None


def match_open_deadlines() -> ColumnElement[bool]:
    return and_(Deadline.done_at.is_(None), Deadline.cancelled_at.is_(None))


class OfficeCountingRule(TenantRecord):
    """An office's override of one state's preset. A null column keeps the preset's value."""

    __tablename__ = "office_counting_rules"
    __table_args__ = (UniqueConstraint("office_id", "state_code"),)

    office_id: Mapped[UUID] = mapped_column(ForeignKey("offices.id", ondelete="CASCADE"))
    state_code: Mapped[str]
    day_unit: Mapped[DayUnit | None]
    rolls_forward: Mapped[bool | None]
    end_time: Mapped[time | None]
