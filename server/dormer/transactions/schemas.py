from dataclasses import dataclass
from uuid import UUID

from marshmallow import fields

from dormer.core.fields import Cents, Name, StateCode
from dormer.core.pagination import PageQuery
from dormer.core.schemas import ResponseSchema
from dormer.transactions.models import TransactionSide, TransactionStatus


@dataclass(frozen=True, kw_only=True)
class TransactionInput:
    id: UUID | None = None
    address: Name
    city: Name | None = None
    state_code: StateCode | None = None
    postal_code: Name | None = None
    mls_number: Name | None = None
    side: TransactionSide
    price_cents: Cents


@dataclass(frozen=True, kw_only=True)
class TransactionQuery(PageQuery):
    status: TransactionStatus | None = None
    search: str = ""


class TransactionSchema(ResponseSchema):
    id = fields.UUID()
    owner_id = fields.UUID()
    address = fields.String()
    city = fields.String(allow_none=True)
    state_code = fields.String()
    postal_code = fields.String(allow_none=True)
    timezone = fields.String()
    mls_number = fields.String(allow_none=True)
    side = fields.Enum(TransactionSide)
    status = fields.Enum(TransactionStatus)
    price_cents = fields.Integer()
    accepted_on = fields.Date(allow_none=True)
    close_date = fields.Date(allow_none=True)
    created_at = fields.DateTime()
    updated_at = fields.DateTime()
