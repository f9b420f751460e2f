from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page
from dormer.resources import service
from dormer.resources.access import get_visible_resource
from dormer.resources.models import Resource
from dormer.resources.schemas import ResourceInput, ResourceOrderInput, ResourceSchema
from dormer.users.access import STAFF_ROLES, get_current_user, require_role

blueprint = ApiBlueprint("resources", __name__)


@blueprint.get("/resources")
@blueprint.returns_page(ResourceSchema)
def list_resources() -> Page[Resource]:
    """Return every resource as one page."""
    return Page(service.list_resources(get_current_user()), next_cursor=None)


@blueprint.post("/resources")
@require_role(*STAFF_ROLES)
@blueprint.body(ResourceInput)
@blueprint.returns(ResourceSchema, 201)
def create_resource(resource_input: ResourceInput) -> Resource:
    return service.create_resource(get_current_user(), resource_input)


@blueprint.put("/resources/order")
@require_role(*STAFF_ROLES)
@blueprint.body(ResourceOrderInput)
@blueprint.returns_nothing()
def reorder_resources(order_input: ResourceOrderInput) -> None:
    service.reorder_resources(get_current_user(), order_input.resource_ids)


@blueprint.put("/resources/<uuid:resource_id>")
@require_role(*STAFF_ROLES)
@blueprint.body(ResourceInput)
@blueprint.returns(ResourceSchema)
def update_resource(resource_input: ResourceInput, resource_id: UUID) -> Resource:
    user = get_current_user()
    return service.update_resource(user, get_visible_resource(user, resource_id), resource_input)


@blueprint.delete("/resources/<uuid:resource_id>")
@require_role(*STAFF_ROLES)
@blueprint.returns_nothing()
def delete_resource(resource_id: UUID) -> None:
    user = get_current_user()
    service.delete_resource(user, get_visible_resource(user, resource_id))
