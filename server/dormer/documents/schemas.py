from dataclasses import dataclass

from marshmallow import fields

from dormer.core.fields import Name
from dormer.core.pagination import PageQuery
from dormer.core.schemas import ResponseSchema
from dormer.files.schemas import StoredFileSchema


@dataclass(frozen=True, kw_only=True)
class DocumentNameInput:
    name: Name


@dataclass(frozen=True, kw_only=True)
class DocumentQuery(PageQuery):
    archived: bool = False


class TransactionDocumentSchema(ResponseSchema):
    id = fields.UUID()
    transaction_id = fields.UUID()
    name = fields.String()
    file = fields.Nested(StoredFileSchema)
    uploaded_by_id = fields.UUID()
    uploaded_by_name = fields.String()
    is_retained = fields.Boolean()
    archived_at = fields.DateTime(allow_none=True)
    created_at = fields.DateTime()
