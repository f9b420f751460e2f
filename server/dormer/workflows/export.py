"""A transaction's whole file as a ZIP archive, for the broker's records."""

from collections.abc import Mapping
from tempfile import TemporaryFile
from typing import IO
from zipfile import ZipFile

from sqlalchemy import select

from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.phone_numbers import format_phone_number
from dormer.deadlines.models import Deadline
from dormer.documents.access import select_visible_documents
from dormer.documents.models import TransactionDocument
from dormer.files.file_names import build_file_name
from dormer.files.pdf_rendering import convert_html_to_pdf, render_html
from dormer.files.service import read_file
from dormer.files.thread_pool import run_in_thread
from dormer.time_of_sale.checklist import list_checklist_items
from dormer.transactions.models import Transaction, TransactionActivity
from dormer.transactions.parties import list_parties
from dormer.transactions.utilities import list_utilities
from dormer.users.models import User

ZIP_MIME_TYPE = "application/zip"


def build_transaction_archive(user: User, transaction: Transaction) -> IO[bytes]:
    """Return a temporary file, rewound. It holds the documents that `user` may see, oldest first."""
    statement = (
        select_visible_documents(user)
        .where(TransactionDocument.transaction_id == transaction.id)
        .order_by(TransactionDocument.created_at, TransactionDocument.id)
    )
    documents_by_path = {
        _get_archive_path(document, number): document
        for number, document in enumerate(db.session.scalars(statement), start=1)
    }
    archive_file = TemporaryFile()  # noqa: SIM115  # the response closes it
    # PDFs and photos are already compressed, so entries are stored as they are.
    with ZipFile(archive_file, "w") as archive:
        archive.writestr("Summary.pdf", _render_summary(user, transaction, documents_by_path))
        for path, document in documents_by_path.items():
            run_in_thread(archive.writestr, path, read_file(document.file))
    archive_file.seek(0)
    return archive_file


def _get_archive_path(document: TransactionDocument, number: int) -> str:
    """The number keeps equally named documents apart."""
    directory = "Archived" if document.archived_at else "Documents"
    return f"{directory}/{number:02} {build_file_name(document.name, document.file.mime_type)}"


def _render_summary(
    user: User, transaction: Transaction, documents_by_path: Mapping[str, TransactionDocument]
) -> bytes:
    deadlines = (
        select(Deadline).filter_by(transaction_id=transaction.id, cancelled_at=None).order_by(Deadline.due_at)
    )
    activities = (
        select(TransactionActivity)
        .filter_by(transaction_id=transaction.id)
        .order_by(TransactionActivity.sequence_number)
    )
    html = render_html(
        "workflows/transaction_summary.html",
        transaction=transaction,
        owner=db.session.get_one(User, transaction.owner_id),
        exported_by=user,
        exported_at=get_now(),
        parties=list_parties(transaction),
        deadlines=db.session.scalars(deadlines).all(),
        utilities=list_utilities(transaction),
        time_of_sale_items=list_checklist_items(transaction),
        documents_by_path=documents_by_path,
        activities=db.session.scalars(activities).all(),
        format_phone_number=format_phone_number,
    )
    return run_in_thread(convert_html_to_pdf, html).content
