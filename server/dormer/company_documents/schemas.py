from dataclasses import dataclass
from uuid import UUID

from marshmallow import fields

from dormer.core.fields import Name
from dormer.core.pagination import PageQuery
from dormer.core.schemas import ResponseSchema
from dormer.files.schemas import StoredFileSchema
from dormer.users.models import Role


@dataclass(frozen=True, kw_only=True)
class FolderInput:
    name: Name
    parent_id: UUID | None = None
    # None inherits. Admins have access whether or not they are listed.
    allowed_roles: list[Role] | None = None


class FolderSchema(ResponseSchema):
    id = fields.UUID()
    parent_id = fields.UUID(allow_none=True)
    name = fields.String()
    allowed_roles = fields.List(fields.String(), allow_none=True)
    effective_roles = fields.List(fields.String())


@dataclass(frozen=True, kw_only=True)
class CompanyDocumentQuery(PageQuery):
    folder_id: UUID | None = None
    search: str = ""


@dataclass(frozen=True, kw_only=True)
class CompanyDocumentInput:
    name: Name
    folder_id: UUID


class CompanyDocumentSchema(ResponseSchema):
    id = fields.UUID()
    folder_id = fields.UUID()
    name = fields.String()
    file = fields.Nested(StoredFileSchema)
    created_at = fields.DateTime()
