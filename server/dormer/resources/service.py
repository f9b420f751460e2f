from collections.abc import Sequence
from uuid import UUID

from dormer.core.audit import record_audit_event
from dormer.core.database import db, insert_record
from dormer.core.errors import ConflictError
from dormer.resources.access import select_visible_resources
from dormer.resources.models import Resource
from dormer.resources.schemas import ResourceInput
from dormer.users.models import User

MAX_RESOURCE_COUNT = 100


def list_resources(user: User) -> Sequence[Resource]:
    return db.session.scalars(select_visible_resources(user)).all()


def create_resource(user: User, resource_input: ResourceInput) -> Resource:
    resources = list_resources(user)
    if len(resources) >= MAX_RESOURCE_COUNT:
        raise ConflictError("too_many_resources", f"a brokerage has at most {MAX_RESOURCE_COUNT} resources")
    resource = Resource(
        brokerage_id=user.brokerage_id, sort_order=resources[-1].sort_order + 1 if resources else 0
    )
    return insert_record(update_resource(user, resource, resource_input))


def update_resource(user: User, resource: Resource, resource_input: ResourceInput) -> Resource:
    resource.title, resource.url = resource_input.title, resource_input.url
    resource.icon_key = resource_input.icon_key
    summary = f"Approved the link “{resource.title}”"
    record_audit_event(user.brokerage_id, user.id, "resource.saved", summary, url=resource.url)
    return resource


def reorder_resources(user: User, resource_ids: list[UUID]) -> None:
    """A resource that `resource_ids` lacks, because it was added meanwhile, goes last."""
    indexes = {resource_id: index for index, resource_id in enumerate(resource_ids)}
    resources = sorted(list_resources(user), key=lambda resource: indexes.get(resource.id, len(resource_ids)))
    for index, resource in enumerate(resources):
        resource.sort_order = index


def delete_resource(user: User, resource: Resource) -> None:
    record_audit_event(user.brokerage_id, user.id, "resource.deleted", f"Removed the link “{resource.title}”")
    db.session.delete(resource)
