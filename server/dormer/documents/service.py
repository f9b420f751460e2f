from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update
from werkzeug.datastructures import FileStorage

from dormer.core.clock import get_now
from dormer.core.database import db, insert_record
from dormer.core.pagination import Page, paginate
from dormer.documents.access import select_visible_documents
from dormer.documents.models import TransactionDocument
from dormer.documents.schemas import DocumentQuery
from dormer.files.file_names import remove_extension
from dormer.files.models import StoredFile
from dormer.files.service import delete_file_if_unreferenced, store_uploaded_parts
from dormer.transactions.activity import record_activity
from dormer.transactions.edit_conflicts import lock_record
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
        uploaded_by_name=user.name,
        is_retained=is_retained,
    )
    if is_retained:
        mark_for_retention(transaction.id)
    record_activity(transaction, user, f"Added the document {name}")
    return insert_record(document)


def upload_document(
    transaction: Transaction, user: User, parts: Sequence[FileStorage], name: str
) -> TransactionDocument:
    stored_file = store_uploaded_parts(transaction.brokerage_id, parts)
    return attach_file_to_transaction(transaction, stored_file, remove_extension(name) or name, user)


def list_documents(user: User, transaction: Transaction, query: DocumentQuery) -> Page[TransactionDocument]:
    statement = select_visible_documents(user).where(
        TransactionDocument.transaction_id == transaction.id,
        TransactionDocument.archived_at.is_not(None) == query.archived,
    )
    sort_columns = [TransactionDocument.created_at, TransactionDocument.id]
    return paginate(statement, sort_columns, query.cursor, descending=True)


def rename_document(document: TransactionDocument, user: User, name: str) -> TransactionDocument:
    if name != document.name:
        record_activity(
            get_document_transaction(document), user, f"Renamed the document {document.name} to {name}"
        )
        document.name = name
        db.session.flush()
    return document


def delete_document(document: TransactionDocument, user: User) -> None:
    """Delete the document, or archive it if it was sent or signed."""
    lock_record(document)
    if not document.is_retained:
        record_activity(get_document_transaction(document), user, f"Deleted the document {document.name}")
        _delete_with_file(document)
    elif document.archived_at is None:
        record_activity(get_document_transaction(document), user, f"Archived the document {document.name}")
        document.archived_at = get_now()


def restore_document(document: TransactionDocument, user: User) -> TransactionDocument:
    if document.archived_at is not None:
        record_activity(get_document_transaction(document), user, f"Restored the document {document.name}")
        document.archived_at = None
        db.session.flush()
    return document


def get_document_transaction(document: TransactionDocument) -> Transaction:
    return db.session.get_one(Transaction, document.transaction_id)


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
