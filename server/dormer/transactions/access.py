from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select

from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.transactions.models import Party, Transaction, Utility
from dormer.users.models import Role, User


def match_visible_transactions(user: User) -> ColumnElement[bool]:
    """Admins see the whole brokerage and everyone else their own. Join on this to scope a child record."""
    is_admin = user.role == Role.ADMIN
    scope = Transaction.brokerage_id == user.brokerage_id if is_admin else Transaction.owner_id == user.id
    return and_(scope, Transaction.archived_at.is_(None))


def select_visible_transactions(user: User) -> Select[Transaction]:
    return select(Transaction).where(match_visible_transactions(user))


def get_visible_transaction(user: User, transaction_id: UUID) -> Transaction:
    statement = select_visible_transactions(user).where(Transaction.id == transaction_id)
    return require_found(db.session.scalar(statement), f"transaction_id={transaction_id}")


def match_archived_transactions(admin: User) -> ColumnElement[bool]:
    return and_(Transaction.brokerage_id == admin.brokerage_id, Transaction.archived_at.is_not(None))


def get_archived_transaction(admin: User, transaction_id: UUID) -> Transaction:
    statement = select(Transaction).where(
        match_archived_transactions(admin), Transaction.id == transaction_id
    )
    return require_found(db.session.scalar(statement), f"archived_transaction_id={transaction_id}")


def get_visible_party(user: User, party_id: UUID) -> Party:
    statement = select(Party).join(Transaction).where(Party.id == party_id, match_visible_transactions(user))
    return require_found(db.session.scalar(statement), f"party_id={party_id}")


def get_visible_utility(user: User, utility_id: UUID) -> Utility:
    statement = (
        select(Utility).join(Transaction).where(Utility.id == utility_id, match_visible_transactions(user))
    )
    return require_found(db.session.scalar(statement), f"utility_id={utility_id}")
