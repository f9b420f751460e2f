from dataclasses import dataclass
from datetime import date
from uuid import UUID

from marshmallow import fields

from dormer.core.fields import Cents, Email, Name, Phone, StateCode
from dormer.core.pagination import PageQuery
from dormer.core.schemas import ResponseSchema
from dormer.transactions.models import PartyRole, TransactionSide, TransactionStatus, UtilityType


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


@dataclass(frozen=True, kw_only=True)
class PartyInput:
    role: PartyRole
    name: Name
    company: Name | None = None
    email: Email | None = None
    phone: Phone | None = None


@dataclass(frozen=True, kw_only=True)
class EarlierContactQuery:
    search: str = ""


class EarlierContactSchema(ResponseSchema):
    role = fields.Enum(PartyRole)
    name = fields.String()
    company = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    phone = fields.String(allow_none=True)


class PartySchema(EarlierContactSchema):
    id = fields.UUID()
    transaction_id = fields.UUID()


@dataclass(frozen=True, kw_only=True)
class UtilityInput:
    type: UtilityType
    provider: Name
    account_note: str | None = None
    transfer_on: date | None = None


class UtilitySchema(ResponseSchema):
    id = fields.UUID()
    type = fields.Enum(UtilityType)
    provider = fields.String()
    account_note = fields.String(allow_none=True)
    transfer_on = fields.Date(allow_none=True)


class TransactionActivitySchema(ResponseSchema):
    id = fields.UUID()
    actor_name = fields.String(allow_none=True)
    summary = fields.String()
    created_at = fields.DateTime()
