from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, select

from dormer.brokerages.models import Brokerage
from dormer.core.database import db
from dormer.core.errors import ApiError, require_found
from dormer.users.access import STAFF_ROLES, require_feature
from dormer.users.models import User
from dormer.vendors.models import Vendor


def select_visible_vendors(user: User) -> Select[Vendor]:
    """Only staff see hidden vendors."""
    require_feature(user.brokerage.vendors_enabled, "vendors")
    statement = select(Vendor).filter_by(brokerage_id=user.brokerage_id)
    return statement if user.role in STAFF_ROLES else statement.filter_by(hidden=False)


def get_visible_vendor(user: User, vendor_id: UUID) -> Vendor:
    statement = select_visible_vendors(user).filter_by(id=vendor_id)
    return require_found(db.session.scalar(statement), f"vendor_id={vendor_id}")


def can_edit_vendor(user: User, vendor: Vendor) -> bool:
    return user.role in STAFF_ROLES or vendor.created_by == user.id


def get_editable_vendor(user: User, vendor_id: UUID) -> Vendor:
    vendor = get_visible_vendor(user, vendor_id)
    if not can_edit_vendor(user, vendor):
        raise ApiError(403, "forbidden", f"only staff and its creator may edit vendor_id={vendor_id}")
    return vendor


def list_shareable_vendors(brokerage: Brokerage, vendor_ids: Collection[UUID]) -> Sequence[Vendor]:
    """Return those of `vendor_ids` that may reach a client, whoever sends them."""
    if not brokerage.vendors_enabled:
        return []
    return db.session.scalars(
        select(Vendor)
        .filter_by(brokerage_id=brokerage.id, hidden=False)
        .where(Vendor.id.in_(vendor_ids))
        .order_by(Vendor.category, Vendor.name)
    ).all()
