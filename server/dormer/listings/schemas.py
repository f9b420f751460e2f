import re
from dataclasses import dataclass
from typing import Annotated

from marshmallow import ValidationError, fields

from dormer.core.fields import TextField
from dormer.core.schemas import ResponseSchema
from dormer.files.schemas import StoredFileSchema
from dormer.integrations.mls.client import ListingStatus
from dormer.listings.models import ListingDocumentKind


class MlsNumberField(TextField):
    """Accepts a number as it is pasted from a listing sheet, such as `MLS# 6412087`."""

    max_length = 40

    def normalize_text(self, text: str) -> str:
        mls_number = "".join(re.sub(r"^(MLS(?=[\s#:]))?[\s#:]*", "", text.upper()).split())
        if not mls_number:
            raise ValidationError("Enter an MLS number.")
        return mls_number


MlsNumber = Annotated[str, MlsNumberField]


@dataclass(frozen=True, kw_only=True)
class ListingLookupQuery:
    mls_number: MlsNumber
    refresh: bool = False


class ListingDocumentSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    kind = fields.Enum(ListingDocumentKind)
    is_required = fields.Boolean()
    reason = fields.String(allow_none=True)
    file = fields.Nested(StoredFileSchema, allow_none=True)
    read_error = fields.String(allow_none=True)


class ListingSchema(ResponseSchema):
    id = fields.UUID()
    mls_number = fields.String()
    mls_name = fields.String()
    fetched_at = fields.DateTime()
    status = fields.Enum(ListingStatus)
    address = fields.String(allow_none=True)
    city = fields.String(allow_none=True)
    state_code = fields.String(allow_none=True)
    postal_code = fields.String(allow_none=True)
    county = fields.String(allow_none=True)
    latitude = fields.Float(allow_none=True)
    longitude = fields.Float(allow_none=True)
    list_price_cents = fields.Integer(allow_none=True)
    parcel_number = fields.String(allow_none=True)
    legal_description = fields.String(allow_none=True)
    inclusions = fields.String(allow_none=True)
    exclusions = fields.String(allow_none=True)
    owner_name = fields.String(allow_none=True)
    listing_terms = fields.List(fields.String())
    property_sub_type = fields.String(allow_none=True)
    year_built = fields.Integer(allow_none=True)
    has_hoa = fields.Boolean(allow_none=True)
    has_well = fields.Boolean(allow_none=True)
    has_septic = fields.Boolean(allow_none=True)
    bedroom_count = fields.Integer(allow_none=True)
    bathroom_count = fields.Integer(allow_none=True)
    living_area_square_feet = fields.Integer(allow_none=True)
    days_on_market = fields.Integer(allow_none=True)
    on_market_on = fields.Date(allow_none=True)
    list_agent_name = fields.String(allow_none=True)
    list_agent_email = fields.String(allow_none=True)
    list_agent_phone = fields.String(allow_none=True)
    list_agent_license_number = fields.String(allow_none=True)
    list_office_name = fields.String(allow_none=True)
    has_photo = fields.Boolean()
    documents = fields.List(fields.Nested(ListingDocumentSchema))
