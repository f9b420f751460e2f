"""Validates one item of the feed. Its messages are shown to admins."""

from collections.abc import Mapping
from typing import Any

from marshmallow import EXCLUDE, ValidationError, fields, validate

from dormer.core.errors import flatten_field_errors
from dormer.core.fields import MAX_AMOUNT_CENTS, DateField, EmailField, NameField
from dormer.core.schemas import RequestSchema
from dormer.integrations.accounting.client import CommissionStatus, FeedItem, FeedRow, RejectedRow

FIELD_LABELS = {
    "id": "ID",
    "agentEmail": "Agent email",
    "transactionExternalId": "Transaction ID",
    "address": "Address",
    "status": "Status",
    "grossCents": "Gross",
    "agentNetCents": "Agent net",
    "expectedOn": "Expected date",
    "closedOn": "Closed date",
}
AMOUNT_RANGE = validate.Range(-MAX_AMOUNT_CENTS, MAX_AMOUNT_CENTS, error="It’s over $1 billion.")
MISSING_MESSAGES = {"required": "It’s missing."}
AMOUNT_MESSAGES: dict[str, Any] = {**MISSING_MESSAGES, "invalid": "Send whole cents, like 916850."}
DATE_MESSAGES = {"invalid": "Write it like 2027-01-29."}


class IdentifierField(NameField):
    """Accepts a JSON integer as well as a string."""

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> str:
        return super()._deserialize(str(value) if type(value) is int else value, attr, data, **kwargs)


class FeedItemSchema(RequestSchema):
    id = IdentifierField(required=True, error_messages=MISSING_MESSAGES)
    agent_email = EmailField(required=True, error_messages=MISSING_MESSAGES)
    transaction_external_id = IdentifierField(load_default=None)
    address = NameField(load_default=None)
    status = fields.Enum(
        CommissionStatus,
        by_value=True,
        required=True,
        error_messages={**MISSING_MESSAGES, "unknown": "Use pending or closed."},
    )
    gross_cents = fields.Integer(
        strict=True, required=True, validate=AMOUNT_RANGE, error_messages=AMOUNT_MESSAGES
    )
    agent_net_cents = fields.Integer(
        strict=True, required=True, validate=AMOUNT_RANGE, error_messages=AMOUNT_MESSAGES
    )
    expected_on = DateField(load_default=None, error_messages=DATE_MESSAGES)
    closed_on = DateField(load_default=None, error_messages=DATE_MESSAGES)


_item_schema = FeedItemSchema(unknown=EXCLUDE)


def parse_feed_record(row_number: int, record: object) -> FeedRow:
    if not isinstance(record, dict):
        return RejectedRow(row_number, None, "It isn’t a JSON object.")
    try:
        values = _item_schema.load({key: value for key, value in record.items() if value not in (None, "")})
    except ValidationError as error:
        reasons = [f"{FIELD_LABELS[key]}: {message}" for key, message in flatten_field_errors(error.messages)]
        external_id = error.valid_data.get("id") if isinstance(error.valid_data, dict) else None
        return RejectedRow(row_number, external_id, " ".join(reasons))
    return FeedItem(row_number=row_number, external_id=values.pop("id"), **values)
