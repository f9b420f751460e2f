from dataclasses import dataclass
from uuid import UUID

from marshmallow import fields

from dormer.core.fields import Name, WebAddress
from dormer.core.schemas import ResponseSchema
from dormer.resources.models import ResourceIcon


@dataclass(frozen=True, kw_only=True)
class ResourceInput:
    title: Name
    url: WebAddress
    icon_key: ResourceIcon = ResourceIcon.LINK


@dataclass(frozen=True, kw_only=True)
class ResourceOrderInput:
    resource_ids: list[UUID]


class ResourceSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    url = fields.String()
    icon_key = fields.Enum(ResourceIcon)
    sort_order = fields.Integer()
