from dataclasses import dataclass, field
from uuid import UUID

from marshmallow import fields, validate

from dormer.core.fields import Email, LongText, Name, Phone
from dormer.core.pagination import PageQuery
from dormer.core.schemas import ResponseSchema, get_response_schema
from dormer.users.models import EmergencyContact, Role
from dormer.users.schemas import UserSummarySchema

NOTE_LENGTH = validate.Length(max=1000, error="Use at most {max} characters.")


@dataclass(frozen=True, kw_only=True)
class RosterQuery(PageQuery):
    office_id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class RosterSearchInput(RosterQuery):
    search: str


@dataclass(frozen=True)
class RosterSummary:
    member_count: int


class RosterMemberSchema(UserSummarySchema):
    role = fields.Enum(Role)
    office_name = fields.String(attribute="office.name")
    email = fields.String()
    phone = fields.String(allow_none=True)
    specialties = fields.List(fields.String())
    license_number = fields.String(allow_none=True)
    photo_file_id = fields.UUID(allow_none=True)


class RosterProfileSchema(RosterMemberSchema):
    emergency_contact = fields.Nested(
        get_response_schema(EmergencyContact), attribute="shared_emergency_contact", allow_none=True
    )


@dataclass(frozen=True, kw_only=True)
class ReferralInput:
    client_name: Name
    client_phone: Phone | None = None
    client_email: Email | None = None
    note: LongText | None = field(default=None, metadata={"validate": NOTE_LENGTH})


class ReferralSchema(ResponseSchema):
    id = fields.UUID()
    created_at = fields.DateTime()
    sender = fields.Nested(UserSummarySchema)
    recipient = fields.Nested(UserSummarySchema)
    client_name = fields.String()
    client_phone = fields.String(allow_none=True)
    client_email = fields.String(allow_none=True)
    note = fields.String(allow_none=True)
