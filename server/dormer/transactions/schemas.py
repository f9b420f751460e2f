from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from marshmallow import fields, validate

from dormer.core.fields import (
    Cents,
    CentsField,
    Email,
    InstantField,
    Name,
    NameField,
    Phone,
    StateCode,
    StateCodeField,
    TextField,
)
from dormer.core.schemas import RequestSchema, ResponseSchema
from dormer.listings.schemas import MlsNumber, MlsNumberField
from dormer.transactions.models import PartyRole, TransactionSide, TransactionStatus, UtilityType

POSTAL_CODE_FORMAT = validate.Regexp(r"[0-9]{5}(-?[0-9]{4})?$", error="Enter a 5-digit ZIP code.")
POSITIVE_PRICE = validate.Range(min=1, error="Enter a price above $0.")
YEAR_BUILT_RANGE = validate.Range(1600, 2100, error="Enter a four-digit year, like 1926.")
ROOM_COUNT_RANGE = validate.Range(0, 99, error="Enter 0 to 99.")


@dataclass(frozen=True, kw_only=True)
class TransactionInput:
    id: UUID | None = None
    address: Name
    city: Name | None = None
    state_code: StateCode | None = None
    postal_code: str | None = field(default=None, metadata={"validate": POSTAL_CODE_FORMAT})
    mls_number: MlsNumber | None = None
    side: TransactionSide
    price_cents: Cents = field(metadata={"validate": POSITIVE_PRICE})


class TransactionPatchSchema(RequestSchema):
    # The version that the edit is based on.
    updated_at = InstantField(required=True)
    address = NameField()
    city = NameField(allow_none=True)
    state_code = StateCodeField()
    postal_code = TextField(allow_none=True, validate=POSTAL_CODE_FORMAT)
    mls_number = MlsNumberField(allow_none=True)
    side = fields.Enum(TransactionSide)
    price_cents = CentsField(validate=POSITIVE_PRICE)
    county = NameField(allow_none=True)
    year_built = fields.Integer(allow_none=True, strict=True, validate=YEAR_BUILT_RANGE)
    bedroom_count = fields.Integer(allow_none=True, strict=True, validate=ROOM_COUNT_RANGE)
    bathroom_count = fields.Integer(allow_none=True, strict=True, validate=ROOM_COUNT_RANGE)
    has_hoa = fields.Boolean(allow_none=True)
    has_well = fields.Boolean(allow_none=True)
    has_septic = fields.Boolean(allow_none=True)


class TransactionSchema(ResponseSchema):
    id = fields.UUID()
    owner_id = fields.UUID()
    address = fields.String()
    city = fields.String(allow_none=True)
    state_code = fields.String()
    postal_code = fields.String(allow_none=True)
    timezone = fields.String()
    mls_number = fields.String(allow_none=True)
    listing_id = fields.UUID(allow_none=True)
    has_photo = fields.Boolean()
    side = fields.Enum(TransactionSide)
    status = fields.Enum(TransactionStatus)
    price_cents = fields.Integer()
    accepted_on = fields.Date(allow_none=True)
    close_date = fields.Date(allow_none=True)
    requires_retention = fields.Boolean()
    county = fields.String(allow_none=True)
    year_built = fields.Integer(allow_none=True)
    bedroom_count = fields.Integer(allow_none=True)
    bathroom_count = fields.Integer(allow_none=True)
    has_hoa = fields.Boolean(allow_none=True)
    has_well = fields.Boolean(allow_none=True)
    has_septic = fields.Boolean(allow_none=True)
    on_market_on = fields.Date(allow_none=True)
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
