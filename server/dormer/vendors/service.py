from collections.abc import Sequence

from sqlalchemy import func, or_

from dormer.core.audit import record_audit_event
from dormer.core.database import db, insert_record
from dormer.core.errors import InvalidFieldsError
from dormer.core.pagination import Page, paginate
from dormer.core.search import match_search_terms
from dormer.users.models import User
from dormer.vendors.access import can_edit_vendor, select_visible_vendors
from dormer.vendors.categories import VendorTrade, get_category_label
from dormer.vendors.models import Vendor
from dormer.vendors.reviews import count_reviews_by_stars, find_own_review
from dormer.vendors.schemas import VendorDetail, VendorInput, VendorQuery, VendorTradeCount

# pg_trgm similarity: "Birch Plumbing" and "Birch Plumbing LLC" reach it, "Ace Plumbing" does not.
MIN_DUPLICATE_SIMILARITY = 0.6
MAX_DUPLICATE_COUNT = 3


def list_vendors(user: User, query: VendorQuery) -> Page[Vendor]:
    search_text = func.concat_ws(" ", Vendor.name, Vendor.category)
    statement = (
        select_visible_vendors(user)
        .filter_by(hidden=query.hidden)
        .where(match_search_terms(search_text, query.search))
    )
    if query.category:
        statement = statement.filter_by(category=query.category)
    return paginate(statement, [func.lower(Vendor.name, type_=Vendor.name.type), Vendor.id], query.cursor)


def count_vendors_by_category(user: User) -> list[VendorTradeCount]:
    statement = select_visible_vendors(user).filter_by(hidden=False).group_by(Vendor.category)
    rows = db.session.execute(
        statement.with_only_columns(Vendor.category, func.count().label("vendor_count"))
    )
    counts = {row.category: row.vendor_count for row in rows}
    return [
        VendorTradeCount(
            category=category, label=get_category_label(category), vendor_count=counts.get(category, 0)
        )
        for category in VendorTrade
    ]


def get_vendor_detail(user: User, vendor: Vendor) -> VendorDetail:
    return VendorDetail(
        vendor=vendor,
        own_review=find_own_review(user, vendor),
        can_edit=can_edit_vendor(user, vendor),
        star_counts=count_reviews_by_stars(vendor),
    )


def list_likely_duplicates(user: User, vendor_input: VendorInput) -> Sequence[Vendor]:
    similarity = func.similarity(Vendor.name, vendor_input.name)
    conditions = [similarity >= MIN_DUPLICATE_SIMILARITY]
    if vendor_input.phone:
        conditions.append(Vendor.phone == vendor_input.phone)
    if vendor_input.email:
        conditions.append(Vendor.email == vendor_input.email)
    statement = select_visible_vendors(user).where(or_(*conditions))
    return db.session.scalars(statement.order_by(similarity.desc()).limit(MAX_DUPLICATE_COUNT)).all()


def create_vendor(user: User, vendor_input: VendorInput) -> Vendor:
    vendor = Vendor(brokerage_id=user.brokerage_id, created_by=user.id)
    return insert_record(update_vendor(vendor, vendor_input))


def update_vendor(vendor: Vendor, vendor_input: VendorInput) -> Vendor:
    if not (vendor_input.phone or vendor_input.email or vendor_input.website):
        raise InvalidFieldsError({"phone": "Add a phone, email or website, so that clients can reach them."})
    vendor.name, vendor.category = vendor_input.name, vendor_input.category
    vendor.phone, vendor.email, vendor.website = vendor_input.phone, vendor_input.email, vendor_input.website
    return vendor


def set_vendor_hidden(user: User, vendor: Vendor, hidden: bool) -> None:
    vendor.hidden = hidden
    action, verb = ("vendor.hidden", "Hid") if hidden else ("vendor.restored", "Restored")
    record_audit_event(user.brokerage_id, user.id, action, f"{verb} the vendor “{vendor.name}”")
