from marshmallow import fields

from dormer.brokerages.schemas import BrokerageSchema, OfficeSchema
from dormer.core.schemas import ResponseSchema
from dormer.users.models import Role


class UserSummarySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class CurrentUserSchema(UserSummarySchema):
    email = fields.String()
    role = fields.Enum(Role)
    phone = fields.String(allow_none=True)
    specialties = fields.List(fields.String())
    license_number = fields.String(allow_none=True)
    emergency_contact_name = fields.String(allow_none=True)
    emergency_contact_phone = fields.String(allow_none=True)
    mls_member_id = fields.String(allow_none=True)
    # Changes with the photo at `/users/{id}/photo`.
    photo_file_id = fields.UUID(allow_none=True)
    brokerage = fields.Nested(BrokerageSchema)
    office = fields.Nested(OfficeSchema)
