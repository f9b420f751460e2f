from uuid import UUID

from sqlalchemy import select

from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.messages.models import ClientMessage, LoggedShowing
from dormer.transactions.access import match_visible_transactions
from dormer.transactions.models import Party, Transaction
from dormer.users.models import User


def lock_visible_message(user: User, message_id: UUID) -> ClientMessage:
    """Lock the outbox row of the message, so that its status cannot change before the request commits."""
    statement = (
        select(ClientMessage)
        .join(Transaction, Transaction.id == ClientMessage.transaction_id)
        .where(ClientMessage.id == message_id, match_visible_transactions(user))
    )
    message = require_found(db.session.scalar(statement), f"client_message_id={message_id}")
    db.session.refresh(message.outbox_message, with_for_update=True)
    return message


def get_transaction_party(transaction: Transaction, party_id: UUID) -> Party:
    statement = select(Party).filter_by(id=party_id, transaction_id=transaction.id)
    return require_found(db.session.scalar(statement), f"party_id={party_id}")


def get_visible_logged_showing(user: User, showing_id: UUID) -> LoggedShowing:
    statement = (
        select(LoggedShowing)
        .join(Transaction)
        .where(LoggedShowing.id == showing_id, match_visible_transactions(user))
    )
    return require_found(db.session.scalar(statement), f"logged_showing_id={showing_id}")
