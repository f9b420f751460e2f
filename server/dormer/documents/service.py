from uuid import UUID

from sqlalchemy import exists, select, update

from dormer.core.database import db, insert_record
from dormer.documents.models import TransactionDocument
from dormer.files.models import StoredFile
from dormer.transactions.models import Transaction
from dormer.users.models import User


def attach_file_to_transaction(
    transaction: Transaction, stored_file: StoredFile, name: str, user: User, *, is_retained: bool = False
) -> TransactionDocument:
    """File `stored_file` on the transaction. Pass `is_retained` for a file that was sent or signed."""
    document = TransactionDocument(
        brokerage_id=transaction.brokerage_id,
        transaction_id=transaction.id,
        file=stored_file,
        name=name,
        uploaded_by_id=user.id,
        is_retained=is_retained,
    )
    return insert_record(document)


def retain_documents_of_file(file_id: UUID) -> None:
    """Record that the file was sent or signed, on every document that holds it."""
    db.session.execute(update(TransactionDocument).filter_by(file_id=file_id).values(is_retained=True))


def has_retained_documents(transaction: Transaction) -> bool:
    is_retained = exists().where(
        TransactionDocument.transaction_id == transaction.id, TransactionDocument.is_retained
    )
    return bool(db.session.scalar(select(is_retained)))
