from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from marshmallow import fields
from marshmallow.validate import Length, Range

from dormer.buyer_agreements.models import AgreementBuyer, BuyerAgreementStatus
from dormer.core.fields import Cents, LongText, StateCode
from dormer.core.pagination import PageQuery
from dormer.core.schemas import ResponseSchema, get_response_schema
from dormer.files.schemas import StoredFileSchema
from dormer.users.schemas import UserSummarySchema

BUYER_COUNT = {"validate": Length(1, 6, error="Add between {min} and {max} buyers.")}
# A higher rate is a misplaced decimal point.
COMPENSATION_RATE = {"validate": Range(0, 1000, error="Enter a rate between 0% and 10%."), "strict": True}
PROTECTION_DAYS = {"validate": Range(0, 180, error="Enter a number of days up to {max}."), "strict": True}


@dataclass(frozen=True, kw_only=True)
class BuyerAgreementInput:
    # Ignored by an update.
    id: UUID | None = None
    buyers: list[AgreementBuyer] = field(metadata=BUYER_COUNT)
    state_code: StateCode
    compensation_basis_points: int | None = field(default=None, metadata=COMPENSATION_RATE)
    compensation_cents: Cents | None = None
    starts_on: date
    expires_on: date
    is_exclusive: bool = True
    search_area: str | None = None
    protection_day_count: int = field(default=0, metadata=PROTECTION_DAYS)
    additional_terms: LongText | None = None
    form_answers: dict[str, LongText] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class BuyerAgreementQuery(PageQuery):
    search: str = ""


class BuyerAgreementSchema(ResponseSchema):
    id = fields.UUID()
    owner = fields.Nested(UserSummarySchema)
    status = fields.Enum(BuyerAgreementStatus)
    title = fields.String()
    buyers = fields.List(fields.Nested(get_response_schema(AgreementBuyer)))
    buyer_names = fields.String()
    state_code = fields.String()
    compensation_basis_points = fields.Integer(allow_none=True)
    compensation_cents = fields.Integer(allow_none=True)
    starts_on = fields.Date()
    expires_on = fields.Date()
    is_exclusive = fields.Boolean()
    search_area = fields.String(allow_none=True)
    protection_day_count = fields.Integer()
    additional_terms = fields.String(allow_none=True)
    form_answers = fields.Dict(keys=fields.String(), values=fields.String())
    file = fields.Nested(StoredFileSchema, attribute="current_file", allow_none=True)
    is_summary = fields.Boolean()
    signed_at = fields.DateTime(allow_none=True)
    cancelled_at = fields.DateTime(allow_none=True)
