"""A transaction's history of who changed what."""

from sqlalchemy import select

from dormer.core.database import db
from dormer.core.pagination import Page, paginate
from dormer.transactions.models import Transaction, TransactionActivity
from dormer.users.models import User


def record_activity(transaction: Transaction, actor: User | None, summary: str) -> None:
    """Add a history entry. `summary` is shown to users, in the past tense: "Added Jordan Reyes as buyer"."""
    db.session.add(
        TransactionActivity(
            brokerage_id=transaction.brokerage_id,
            transaction_id=transaction.id,
            actor_id=actor.id if actor else None,
            actor_name=actor.name if actor else None,
            summary=summary,
        )
    )


def list_activities(transaction: Transaction, cursor: str | None) -> Page[TransactionActivity]:
    statement = select(TransactionActivity).filter_by(transaction_id=transaction.id)
    return paginate(statement, [TransactionActivity.sequence_number], cursor, descending=True)
