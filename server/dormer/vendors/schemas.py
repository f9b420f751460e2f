from dataclasses import dataclass, field
from typing import Annotated

from marshmallow import fields, validate

from dormer.core.fields import Email, Name, Phone, TextField, WebAddress
from dormer.core.pagination import PageQuery
from dormer.core.schemas import ResponseSchema
from dormer.vendors.categories import VendorTrade
from dormer.vendors.models import Vendor, VendorReview


class ReviewTextField(TextField):
    max_length = 1000


@dataclass(frozen=True, kw_only=True)
class VendorQuery(PageQuery):
    search: str = ""
    category: VendorTrade | None = None
    # Lists the hidden vendors instead of the others.
    hidden: bool = False


@dataclass(frozen=True, kw_only=True)
class VendorInput:
    name: Name
    category: VendorTrade
    phone: Phone | None = None
    email: Email | None = None
    website: WebAddress | None = None


@dataclass(frozen=True, kw_only=True)
class VendorVisibilityInput:
    hidden: bool


@dataclass(frozen=True, kw_only=True)
class VendorReviewInput:
    stars: int = field(
        metadata={"strict": True, "validate": validate.Range(1, 5, error="Choose 1 to 5 stars.")}
    )
    text: Annotated[str, ReviewTextField] | None = None


@dataclass(frozen=True, kw_only=True)
class VendorTradeCount:
    category: VendorTrade
    label: str
    vendor_count: int


@dataclass(frozen=True, kw_only=True)
class VendorDetail:
    vendor: Vendor
    own_review: VendorReview | None
    can_edit: bool
    star_counts: list[int]


class VendorSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    category = fields.Enum(VendorTrade)
    category_label = fields.String()
    phone = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    website = fields.String(allow_none=True)
    hidden = fields.Boolean()
    review_count = fields.Integer()
    average_stars = fields.Float(allow_none=True)


class VendorReviewSchema(ResponseSchema):
    id = fields.UUID()
    user_id = fields.UUID()
    user_name = fields.String()
    stars = fields.Integer()
    text = fields.String(allow_none=True)
    updated_at = fields.DateTime()


class VendorDetailSchema(ResponseSchema):
    vendor = fields.Nested(VendorSchema)
    own_review = fields.Nested(VendorReviewSchema, allow_none=True)
    can_edit = fields.Boolean()
    star_counts = fields.List(fields.Integer(), metadata={"description": "Review counts, from 1 star to 5."})
