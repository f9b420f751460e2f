from uuid import UUID

from sqlalchemy import Select, select

from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.resources.models import Resource
from dormer.users.access import require_feature
from dormer.users.models import User


def select_visible_resources(user: User) -> Select[Resource]:
    require_feature(user.brokerage.resources_enabled, "resources")
    return (
        select(Resource).filter_by(brokerage_id=user.brokerage_id).order_by(Resource.sort_order, Resource.id)
    )


def get_visible_resource(user: User, resource_id: UUID) -> Resource:
    statement = select_visible_resources(user).filter_by(id=resource_id)
    return require_found(db.session.scalar(statement), f"resource_id={resource_id}")
