from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.pagination import Page, paginate
from dormer.users.models import User
from dormer.vendors.models import Vendor, VendorReview
from dormer.vendors.schemas import VendorReviewInput

STAR_VALUES = range(1, 6)


def list_reviews(vendor: Vendor, cursor: str | None) -> Page[VendorReview]:
    statement = select(VendorReview).filter_by(vendor_id=vendor.id)
    return paginate(statement, [VendorReview.updated_at, VendorReview.id], cursor, descending=True)


def find_own_review(user: User, vendor: Vendor) -> VendorReview | None:
    return db.session.scalar(select(VendorReview).filter_by(vendor_id=vendor.id, user_id=user.id))


def count_reviews_by_stars(vendor: Vendor) -> list[int]:
    counts = (func.count().filter(VendorReview.stars == stars) for stars in STAR_VALUES)
    return list(db.session.execute(select(*counts).where(VendorReview.vendor_id == vendor.id)).one())


def save_review(user: User, vendor: Vendor, review_input: VendorReviewInput) -> None:
    values = {"stars": review_input.stars, "text": review_input.text or None, "updated_at": get_now()}
    db.session.execute(
        insert(VendorReview)
        .values(brokerage_id=user.brokerage_id, vendor_id=vendor.id, user_id=user.id, **values)
        .on_conflict_do_update(index_elements=["vendor_id", "user_id"], set_=values)
    )


def delete_review(user: User, vendor: Vendor) -> None:
    db.session.execute(delete(VendorReview).filter_by(vendor_id=vendor.id, user_id=user.id))
