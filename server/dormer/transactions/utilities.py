"""The utility accounts that transfer with a property."""

from collections.abc import Sequence
from dataclasses import asdict

from sqlalchemy import select

from dormer.core.database import db, insert_record
from dormer.transactions.activity import record_activity
from dormer.transactions.models import Transaction, Utility
from dormer.transactions.schemas import UtilityInput
from dormer.users.models import User


def list_utilities(transaction: Transaction) -> Sequence[Utility]:
    statement = select(Utility).filter_by(transaction_id=transaction.id)
    return db.session.scalars(statement.order_by(Utility.type, Utility.created_at)).all()


def add_utility(transaction: Transaction, actor: User, utility_input: UtilityInput) -> Utility:
    utility = insert_record(
        Utility(brokerage_id=transaction.brokerage_id, transaction_id=transaction.id, **asdict(utility_input))
    )
    _record_utility_activity(utility, actor, "Added")
    return utility


def update_utility(utility: Utility, actor: User, utility_input: UtilityInput) -> Utility:
    utility.type = utility_input.type
    utility.provider = utility_input.provider
    utility.account_note = utility_input.account_note
    utility.transfer_on = utility_input.transfer_on
    if db.session.is_modified(utility):
        _record_utility_activity(utility, actor, "Edited")
    return utility


def remove_utility(utility: Utility, actor: User) -> None:
    _record_utility_activity(utility, actor, "Removed")
    db.session.delete(utility)


def _record_utility_activity(utility: Utility, actor: User, verb: str) -> None:
    transaction = db.session.get_one(Transaction, utility.transaction_id)
    record_activity(transaction, actor, f"{verb} {utility.provider} ({utility.type})")
