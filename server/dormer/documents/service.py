from uuid import UUID

from sqlalchemy import select, update

from dormer.core.database import db, insert_record
from dormer.documents.models import TransactionDocument
from dormer.files.models import StoredFile
from dormer.files.service import delete_file_if_unreferenced
from dormer.transactions.activity import record_activity
from dormer.transactions.models import Transaction
from dormer.transactions.retention import mark_for_retention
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
    if is_retained:
        mark_for_retention(transaction.id)
    record_activity(transaction, user, f"Added the document {name}")
    return insert_record(document)


def retain_documents_of_file(file_id: UUID) -> None:
    """Record that the file was sent or signed, on every document that holds it."""
    statement = update(TransactionDocument).filter_by(file_id=file_id).values(is_retained=True)
    for transaction_id in set(db.session.scalars(statement.returning(TransactionDocument.transaction_id))):
        mark_for_retention(transaction_id)


def delete_transaction_documents(transaction: Transaction) -> None:
    """Delete the documents and their files, before the transaction itself is deleted."""
    statement = select(TransactionDocument).filter_by(transaction_id=transaction.id)
    for document in db.session.scalars(statement).all():
        _delete_with_file(document)


def _delete_with_file(document: TransactionDocument) -> None:
    db.session.delete(document)
    delete_file_if_unreferenced(document.file)
