from uuid import UUID

from sqlalchemy import ColumnElement, select

from dormer.commissions.models import Commission
from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.users.access import find_current_user, require_feature
from dormer.users.models import Role, User


def require_commissions_feature() -> None:
    # Only an OPTIONS request gets here without a user.
    if user := find_current_user():
        require_feature(user.brokerage.commissions_enabled, "commissions")


def match_visible_commissions(user: User, *, only_own: bool = False) -> ColumnElement[bool]:
    """Admins see the whole brokerage and everyone else their own."""
    if user.role == Role.ADMIN and not only_own:
        return Commission.brokerage_id == user.brokerage_id
    return Commission.agent_id == user.id


def get_visible_commission(user: User, commission_id: UUID) -> Commission:
    statement = select(Commission).where(Commission.id == commission_id, match_visible_commissions(user))
    return require_found(db.session.scalar(statement), f"commission_id={commission_id}")
