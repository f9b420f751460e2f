"""Edits to a transaction's address, price and property facts."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any

from dormer.addresses.timezones import get_property_timezone
from dormer.core.errors import InvalidFieldsError
from dormer.core.formatting import format_cents
from dormer.deadlines.listing_tasks import create_listing_tasks
from dormer.time_of_sale.service import apply_rules
from dormer.transactions.activity import record_activity
from dormer.transactions.edit_conflicts import require_unchanged
from dormer.transactions.models import Transaction, TransactionStatus
from dormer.users.models import User
from dormer.workflows.prefill import (
    clear_inferred_county,
    fill_locality,
    find_matching_listing,
    link_listing,
    unlink_listing,
)

FIELD_LABELS = {
    "address": "address",
    "city": "city",
    "state_code": "state",
    "postal_code": "ZIP code",
    "mls_number": "MLS number",
    "side": "side",
    "price_cents": "price",
    "county": "county",
    "year_built": "year built",
    "bedroom_count": "bedrooms",
    "bathroom_count": "bathrooms",
    "has_hoa": "HOA",
    "has_well": "well",
    "has_septic": "septic",
}


def edit_transaction(
    transaction: Transaction, actor: User, base_updated_at: datetime, values: Mapping[str, Any]
) -> None:
    """Apply `values`, keyed as in `FIELD_LABELS`. Sending an unlinked MLS number again retries its lookup."""
    # The lookup can take seconds, so it runs before the row is locked.
    listing = find_matching_listing(
        actor, values.get("mls_number"), values.get("address", transaction.address)
    )
    require_unchanged(transaction, base_updated_at)
    changes = {name: value for name, value in values.items() if getattr(transaction, name) != value}
    _reject_contract_changes(transaction, changes)

    for name, value in changes.items():
        record_activity(transaction, actor, _describe_change(name, getattr(transaction, name), value))
    if "mls_number" in changes:
        unlink_listing(transaction)
    if "postal_code" in changes:
        clear_inferred_county(transaction)
    for name, value in values.items():
        setattr(transaction, name, value)
    if listing and transaction.listing_id is None:
        link_listing(transaction, actor, listing)
    if changes.keys() & {"state_code", "postal_code"}:
        fill_locality(transaction)
        transaction.timezone = _get_timezone(transaction, changes)
    if transaction.status in (TransactionStatus.LISTING, TransactionStatus.UNDER_CONTRACT):
        apply_rules(transaction)
    if "side" in changes and transaction.status == TransactionStatus.LISTING:
        create_listing_tasks(transaction)


def _reject_contract_changes(transaction: Transaction, changes: Mapping[str, Any]) -> None:
    """A contract's deadlines were counted for its state, time zone and side, so those stay."""
    if transaction.accepted_on is None:
        return
    hint = "Return the transaction to active first."
    if "state_code" in changes:
        raise InvalidFieldsError({"stateCode": f"The deadlines follow this state’s rules. {hint}"})
    if "postal_code" in changes and _get_timezone(transaction, changes) != transaction.timezone:
        raise InvalidFieldsError({"postalCode": f"That ZIP code is in another time zone. {hint}"})
    if "side" in changes:
        raise InvalidFieldsError({"side": f"The side can’t change once there’s a contract. {hint}"})


def _get_timezone(transaction: Transaction, changes: Mapping[str, Any]) -> str:
    postal_code = changes.get("postal_code", transaction.postal_code)
    return get_property_timezone(transaction.state_code, postal_code, transaction.timezone)


def _describe_change(name: str, old_value: Any, new_value: Any) -> str:
    label = FIELD_LABELS[name]
    if new_value is None:
        return f"Cleared the {label}"
    if old_value is None:
        return f"Set the {label} to {_format_value(name, new_value)}"
    return f"Changed the {label} from {_format_value(name, old_value)} to {_format_value(name, new_value)}"


def _format_value(name: str, value: Any) -> str:
    if isinstance(value, bool):
        return "yes" if value else "no"
    return format_cents(value) if name == "price_cents" else str(value)
