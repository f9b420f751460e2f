from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.deadlines.models import Deadline, match_open_deadlines
from dormer.transactions.access import match_visible_transactions
from dormer.transactions.models import Transaction, TransactionStatus
from dormer.users.models import User


def get_visible_deadline(user: User, deadline_id: UUID) -> Deadline:
    statement = (
        select(Deadline)
        .join(Deadline.transaction)
        .options(contains_eager(Deadline.transaction))
        .where(Deadline.id == deadline_id, match_visible_transactions(user))
    )
    return require_found(db.session.scalar(statement), f"deadline_id={deadline_id}")


def select_agenda_deadlines(user: User) -> Select[Deadline]:
    """Select the open, dated deadlines of every visible transaction that is not cancelled."""
    return (
        select(Deadline)
        .join(Deadline.transaction)
        .options(contains_eager(Deadline.transaction).load_only(Transaction.address, Transaction.timezone))
        .where(
            Deadline.brokerage_id == user.brokerage_id,
            Deadline.due_at.is_not(None),
            match_open_deadlines(),
            match_visible_transactions(user),
            Transaction.status != TransactionStatus.CANCELLED,
        )
    )
