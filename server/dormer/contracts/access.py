from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from dormer.contracts.models import Amendment, ComparisonExport, ReceivedOffer, Termination
from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.transactions.access import match_visible_transactions
from dormer.transactions.models import Transaction
from dormer.users.models import User


def get_visible_received_offer(user: User, received_offer_id: UUID) -> ReceivedOffer:
    statement = (
        select(ReceivedOffer)
        .join(Transaction)
        .options(contains_eager(ReceivedOffer.transaction))
        .where(ReceivedOffer.id == received_offer_id, match_visible_transactions(user))
    )
    return require_found(db.session.scalar(statement), f"received_offer_id={received_offer_id}")


def get_visible_comparison_export(user: User, comparison_export_id: UUID) -> ComparisonExport:
    statement = (
        select(ComparisonExport)
        .join(Transaction)
        .where(ComparisonExport.id == comparison_export_id, match_visible_transactions(user))
    )
    return require_found(db.session.scalar(statement), f"comparison_export_id={comparison_export_id}")


def get_visible_amendment(user: User, amendment_id: UUID) -> Amendment:
    statement = (
        select(Amendment)
        .join(Transaction)
        .options(contains_eager(Amendment.transaction))
        .where(Amendment.id == amendment_id, match_visible_transactions(user))
    )
    return require_found(db.session.scalar(statement), f"amendment_id={amendment_id}")


def get_transaction_amendment(transaction: Transaction, amendment_id: UUID) -> Amendment:
    statement = select(Amendment).filter_by(id=amendment_id, transaction_id=transaction.id)
    return require_found(db.session.scalar(statement), f"amendment_id={amendment_id}")


def get_visible_termination(user: User, termination_id: UUID) -> Termination:
    statement = (
        select(Termination)
        .join(Transaction)
        .options(contains_eager(Termination.transaction))
        .where(Termination.id == termination_id, match_visible_transactions(user))
    )
    return require_found(db.session.scalar(statement), f"termination_id={termination_id}")
