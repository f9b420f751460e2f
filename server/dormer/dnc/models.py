from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, SmallInteger, UniqueConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from dormer.core.database import Base, TenantRecord
from dormer.users.models import User


class DncResult(StrEnum):
    INTERNAL = "internal"
    NATIONAL = "national"
    CLEAR = "clear"
    # No national data is loaded for the area code.
    NOT_COVERED = "not_covered"


class DncImportStatus(StrEnum):
    QUEUED = "queued"
    PROCESSING = "processing"
    COMPLETED = "completed"
    FAILED = "failed"


class DncEntry(TenantRecord):
    """A number on the brokerage's internal list."""

    __tablename__ = "dnc_entries"
    __table_args__ = (
        UniqueConstraint("brokerage_id", "phone_e164"),
        Index(None, "brokerage_id", "created_at", "id"),
    )

    phone_e164: Mapped[str]
    reason: Mapped[str | None]
    # None when the number's owner added it, with a STOP reply.
    added_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    added_by_name: Mapped[str | None] = column_property(
        select(User.name).where(User.id == added_by_id).correlate_except(User).scalar_subquery()
    )


class DncInquiry(TenantRecord):
    __tablename__ = "dnc_inquiries"
    __table_args__ = (
        Index(None, "brokerage_id", "created_at", "id"),
        Index(None, "brokerage_id", "result", "created_at", "id"),
        Index(None, "user_id", "created_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # As of the check, because the row is a legal record.
    user_name: Mapped[str]
    phone_e164: Mapped[str]
    result: Mapped[DncResult]
    # The date of the area code's national data, if any was loaded.
    list_date: Mapped[date | None]
    is_stale: Mapped[bool]


class DncSubscription(TenantRecord):
    __tablename__ = "dnc_subscriptions"
    __table_args__ = (UniqueConstraint("brokerage_id"),)

    # The registry's Subscription Account Number.
    account_number: Mapped[str]


class DncAreaCode(Base):
    """An area code whose national data is loaded."""

    __tablename__ = "dnc_area_codes"

    brokerage_id: Mapped[UUID] = mapped_column(ForeignKey("brokerages.id"), primary_key=True)
    area_code: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    phone_number_count: Mapped[int]
    list_date: Mapped[date]


class DncBitmapSegment(Base):
    """Part of an area code's bitmap, as `dormer.dnc.bitmaps` encodes it. An empty segment has no row."""

    __tablename__ = "dnc_bitmap_segments"

    brokerage_id: Mapped[UUID] = mapped_column(ForeignKey("brokerages.id"), primary_key=True)
    area_code: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    segment_index: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    compressed_bits: Mapped[bytes]


class DncImport(TenantRecord):
    """An uploaded registry file and the state of its import."""

    __tablename__ = "dnc_imports"
    __table_args__ = (
        Index(None, "brokerage_id", "created_at", "id"),
        Index(None, "updated_at", postgresql_where="stored_part_count > 0"),
    )

    uploaded_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    file_name: Mapped[str]
    # How many storage objects hold the upload. Zero once they are deleted.
    stored_part_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[DncImportStatus] = mapped_column(default=DncImportStatus.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    progress_percent: Mapped[int] = mapped_column(default=0)
    phone_number_count: Mapped[int] = mapped_column(BigInteger, default=0)
    area_code_count: Mapped[int] = mapped_column(default=0)
    # In the user's words.
    failure_reason: Mapped[str | None]
    # The import failed on a safeguard that staff may override.
    needs_confirmation: Mapped[bool] = mapped_column(default=False)
    confirmed_at: Mapped[datetime | None]
