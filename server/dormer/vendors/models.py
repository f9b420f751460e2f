from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from dormer.core.database import TenantRecord
from dormer.users.models import User
from dormer.vendors.categories import VendorTrade, get_category_label


class VendorReview(TenantRecord):
    __tablename__ = "vendor_reviews"
    __table_args__ = (
        UniqueConstraint("vendor_id", "user_id"),
        Index(None, "vendor_id", "updated_at", "id"),
        CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),
    )

    vendor_id: Mapped[UUID] = mapped_column(ForeignKey("vendors.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    stars: Mapped[int]
    text: Mapped[str | None]

    user_name: Mapped[str] = column_property(
        select(User.name).where(User.id == user_id).correlate_except(User).scalar_subquery()
    )


class Vendor(TenantRecord):
    __tablename__ = "vendors"
    __table_args__ = (Index(None, "brokerage_id", "category"),)

    # Declared again, so that the subqueries below can refer to it.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    name: Mapped[str]
    category: Mapped[VendorTrade]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    website: Mapped[str | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    hidden: Mapped[bool] = mapped_column(default=False)

    review_count: Mapped[int] = column_property(
        select(func.count())
        .where(VendorReview.vendor_id == id)
        .correlate_except(VendorReview)
        .scalar_subquery()
    )
    average_stars: Mapped[Decimal | None] = column_property(
        select(func.round(func.avg(VendorReview.stars), 1))
        .where(VendorReview.vendor_id == id)
        .correlate_except(VendorReview)
        .scalar_subquery()
    )

    @property
    def category_label(self) -> str:
        return get_category_label(self.category)
