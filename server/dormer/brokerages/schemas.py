from marshmallow import fields

from dormer.brokerages.models import Features
from dormer.core.schemas import ResponseSchema, get_response_schema


class BrokerageSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    sso_enforced = fields.Boolean()
    features = fields.Nested(get_response_schema(Features))


class OfficeSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    timezone = fields.String()
    state_code = fields.String()
    postal_address = fields.String(allow_none=True)
    phone = fields.String(allow_none=True)
    showing_fee_cents = fields.Integer()
