from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from marshmallow import fields, validate

from dormer.core.fields import DateField, Name, StateCode, TextField
from dormer.core.schemas import RequestSchema, ResponseSchema
from dormer.time_of_sale.models import Milestone, PropertyCondition, ResponsibleParty, TimeOfSaleStatus

AGE_RANGE = validate.Range(1, 300, error="Enter 1 to 300 years.")
VALIDITY_RANGE = validate.Range(1, 3650, error="Enter 1 to 3,650 days.")


@dataclass(frozen=True, kw_only=True)
class TimeOfSaleRuleInput:
    label: Name
    state_code: StateCode
    county: Name | None = None
    city: Name | None = None
    condition: PropertyCondition = PropertyCondition.ALWAYS
    min_age_years: int | None = field(default=None, metadata={"validate": AGE_RANGE})
    milestone: Milestone
    responsible_party: ResponsibleParty = ResponsibleParty.SELLER
    required: bool = True
    valid_day_count: int | None = field(default=None, metadata={"validate": VALIDITY_RANGE})


class TimeOfSaleRuleSchema(ResponseSchema):
    id = fields.UUID()
    label = fields.String()
    state_code = fields.String()
    county = fields.String(allow_none=True)
    city = fields.String(allow_none=True)
    condition = fields.Enum(PropertyCondition)
    min_age_years = fields.Integer(allow_none=True)
    milestone = fields.Enum(Milestone)
    responsible_party = fields.Enum(ResponsibleParty)
    required = fields.Boolean()
    valid_day_count = fields.Integer(allow_none=True)


@dataclass(frozen=True, kw_only=True)
class TimeOfSaleItemInput:
    label: Name
    required: bool = True
    milestone: Milestone = Milestone.BEFORE_CLOSING
    responsible_party: ResponsibleParty | None = None


class TimeOfSaleItemPatchSchema(RequestSchema):
    status = fields.Enum(TimeOfSaleStatus)
    issued_on = DateField(allow_none=True)
    note = TextField(allow_none=True)
    document_id = fields.UUID(allow_none=True)


@dataclass(frozen=True, kw_only=True)
class ChecklistItem:
    """A time-of-sale item with the dates that follow from its transaction."""

    id: UUID
    label: str
    required: bool
    status: TimeOfSaleStatus
    milestone: Milestone
    responsible_party: ResponsibleParty | None
    # Null for an item that no rule created. Only such an item can be deleted.
    jurisdiction: str | None
    due_on: date | None
    valid_day_count: int | None
    issued_on: date | None
    expires_on: date | None
    expires_before_closing: bool
    # Required, and open or expiring before closing. Closing asks first while any item is.
    is_outstanding: bool
    note: str | None
    document_id: UUID | None
    document_name: str | None
