"""Stores, reads and deletes files."""

import hashlib
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from werkzeug.datastructures import FileStorage

from dormer.core.database import db, insert_record, run_after_commit
from dormer.files.images import convert_image_to_pdf
from dormer.files.models import PDF_MIME_TYPE, StoredFile
from dormer.files.page_images import list_image_keys
from dormer.files.pdfs import count_pdf_pages
from dormer.files.thread_pool import run_in_thread
from dormer.files.validation import ValidatedFile, combine_image_uploads, validate_upload
from dormer.integrations.registry import get_integrations


def store_upload(brokerage_id: UUID, content: bytes) -> StoredFile:
    """Store content from outside the server, or raise `FileRejectedError` with the cause."""
    return _store_file(brokerage_id, run_in_thread(validate_upload, content))


def store_uploaded_parts(brokerage_id: UUID, parts: Sequence[FileStorage]) -> StoredFile:
    """Store the `file` parts of a request: one file as it is, or several images as one PDF."""
    contents = [part.read() for part in parts]
    if len(contents) == 1:
        return store_upload(brokerage_id, contents[0])
    return _store_file(brokerage_id, run_in_thread(combine_image_uploads, contents))


def store_generated_file(brokerage_id: UUID, content: bytes, mime_type: str) -> StoredFile:
    """Store content that the server made, unchanged and without the upload limits."""
    if mime_type == PDF_MIME_TYPE:
        page_count = run_in_thread(count_pdf_pages, content)
    else:
        page_count = 1 if mime_type.startswith("image/") else 0
    return _store_file(brokerage_id, ValidatedFile(content, mime_type, page_count))


def read_file(stored_file: StoredFile) -> bytes:
    return get_integrations().storage.read_object(stored_file.storage_key)


def read_file_as_pdf(stored_file: StoredFile) -> bytes:
    """Return a PDF unchanged, or an image as a PDF of one page."""
    content = read_file(stored_file)
    return content if stored_file.mime_type == PDF_MIME_TYPE else run_in_thread(convert_image_to_pdf, content)


def delete_file_if_unreferenced(stored_file: StoredFile) -> None:
    """Delete the file and its page images, unless a foreign key of another record still points to it."""
    keys = [stored_file.storage_key, *list_image_keys(stored_file)]
    db.session.flush()
    try:
        with db.session.begin_nested():
            db.session.execute(delete(StoredFile).filter_by(id=stored_file.id))
    except IntegrityError:
        return

    def delete_objects() -> None:
        for key in keys:
            get_integrations().storage.delete_object(key)

    run_after_commit(delete_objects)


def _store_file(brokerage_id: UUID, file: ValidatedFile) -> StoredFile:
    file_id = uuid4()
    storage_key = f"{brokerage_id}/files/{file_id}"
    get_integrations().storage.write_object(storage_key, file.content)
    stored_file = StoredFile(
        id=file_id,
        brokerage_id=brokerage_id,
        storage_key=storage_key,
        mime_type=file.mime_type,
        size_bytes=len(file.content),
        page_count=file.page_count,
        sha256=hashlib.sha256(file.content).hexdigest(),
    )
    return insert_record(stored_file)
