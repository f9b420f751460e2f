from marshmallow import fields

from dormer.core.schemas import ResponseSchema, get_response_schema
from dormer.deadlines.schemas import DeadlineSchema
from dormer.offers.schemas import OfferSummary
from dormer.showings.schemas import Showing


class HomeSchema(ResponseSchema):
    has_transactions = fields.Boolean()
    active_transaction_count = fields.Integer()
    under_contract_cents = fields.Integer()
    # None if commissions are off or have never synced.
    pending_commission_cents = fields.Integer(allow_none=True)
    deadlines = fields.List(fields.Nested(DeadlineSchema))
    # True if more deadlines are past due or due today than `deadlines` holds.
    has_more_due_deadlines = fields.Boolean()
    awaiting_offers = fields.List(fields.Nested(get_response_schema(OfferSummary)))
    open_showings = fields.List(fields.Nested(get_response_schema(Showing)))
