"""A transaction on which something was sent or signed is archived instead of deleted."""

from uuid import UUID

from sqlalchemy import update

from dormer.core.database import db
from dormer.transactions.models import Transaction


def mark_for_retention(transaction_id: UUID) -> None:
    """Record that something on the transaction was sent or signed."""
    # `updated_at` is kept, so that this does not conflict with an edit that is queued on a phone.
    db.session.execute(
        update(Transaction)
        .filter_by(id=transaction_id, requires_retention=False)
        .values(requires_retention=True, updated_at=Transaction.updated_at)
    )
