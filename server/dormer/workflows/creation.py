from uuid import uuid4

from dormer.addresses.localities import find_locality
from dormer.addresses.timezones import get_property_timezone
from dormer.core.database import db, insert_record
from dormer.deadlines.listing_tasks import create_listing_tasks
from dormer.listings.models import Listing
from dormer.time_of_sale.service import apply_rules
from dormer.transactions.activity import record_activity
from dormer.transactions.models import Transaction
from dormer.transactions.schemas import TransactionInput
from dormer.users.models import User
from dormer.workflows.prefill import fill_locality, link_listing


def create_transaction(
    owner: User, transaction_input: TransactionInput, listing: Listing | None = None
) -> Transaction:
    """Create a transaction with the facts and agent of `listing`, its tasks and its time-of-sale items."""
    postal_code = transaction_input.postal_code or (listing.postal_code if listing else None)
    state_code = transaction_input.state_code or _infer_state_code(owner, listing, postal_code)
    transaction = insert_record(
        Transaction(
            id=transaction_input.id or uuid4(),
            brokerage_id=owner.brokerage_id,
            owner_id=owner.id,
            office_id=owner.office_id,
            address=transaction_input.address,
            city=transaction_input.city,
            state_code=state_code,
            postal_code=postal_code,
            timezone=get_property_timezone(state_code, postal_code, owner.office.timezone),
            mls_number=transaction_input.mls_number,
            side=transaction_input.side,
            price_cents=transaction_input.price_cents,
        )
    )
    record_activity(transaction, owner, "Created the transaction")
    if listing:
        link_listing(transaction, owner, listing)
    fill_locality(transaction)
    create_listing_tasks(transaction)
    apply_rules(transaction)
    db.session.flush()
    return transaction


def _infer_state_code(owner: User, listing: Listing | None, postal_code: str | None) -> str:
    if listing and listing.state_code:
        return listing.state_code
    locality = find_locality(postal_code or "")
    return locality.state_code if locality else owner.office.state_code
