"""The caller of the current request, role checks, and the members and offices that the caller may see."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from flask import g
from sqlalchemy import select

from dormer.brokerages.models import Office
from dormer.core.api import ViewDecorator, ViewT
from dormer.core.database import db
from dormer.core.errors import ApiError, require_found
from dormer.users.models import Role, User

STAFF_ROLES = (Role.STAFF, Role.ADMIN)


def find_current_user() -> User | None:
    user: User | None = g.get("user")
    return user


def get_current_user() -> User:
    user: User = g.user
    return user


def require_role(*roles: Role) -> ViewDecorator:
    """Restrict a view to `roles`. Authentication enforces it before the body is read."""

    def mark_view(view: ViewT) -> ViewT:
        view.__dict__["allowed_roles"] = roles
        return view

    return mark_view


def get_allowed_roles(view: Callable[..., Any]) -> tuple[Role, ...]:
    return getattr(view, "allowed_roles", tuple(Role))


def require_feature(is_enabled: bool, feature_name: str) -> None:
    if not is_enabled:
        raise ApiError(403, "feature_disabled", f"feature={feature_name!r} is off for this brokerage")


def get_visible_user(user: User, user_id: UUID) -> User:
    statement = select(User).filter_by(id=user_id, brokerage_id=user.brokerage_id)
    return require_found(db.session.scalar(statement), f"user_id={user_id}")


def get_visible_office(user: User, office_id: UUID) -> Office:
    statement = select(Office).filter_by(id=office_id, brokerage_id=user.brokerage_id)
    return require_found(db.session.scalar(statement), f"office_id={office_id}")
