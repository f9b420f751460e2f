from uuid import UUID

from sqlalchemy import Select, select

from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.documents.models import TransactionDocument
from dormer.transactions.access import match_visible_transactions
from dormer.transactions.models import Transaction
from dormer.users.models import Role, User


def select_visible_documents(user: User) -> Select[TransactionDocument]:
    """Only admins see archived documents."""
    statement = select(TransactionDocument).join(Transaction).where(match_visible_transactions(user))
    return (
        statement if user.role == Role.ADMIN else statement.where(TransactionDocument.archived_at.is_(None))
    )


def get_visible_document(user: User, document_id: UUID) -> TransactionDocument:
    statement = select_visible_documents(user).where(TransactionDocument.id == document_id)
    return require_found(db.session.scalar(statement), f"document_id={document_id}")


def get_transaction_document(transaction: Transaction, document_id: UUID) -> TransactionDocument:
    """Return a document of `transaction` that is not archived. The caller has resolved the transaction."""
    statement = select(TransactionDocument).filter_by(
        id=document_id, transaction_id=transaction.id, archived_at=None
    )
    return require_found(db.session.scalar(statement), f"document_id={document_id}")
