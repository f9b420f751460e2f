"""Holds an uploaded registry file in storage until the worker has imported it.

A file is stored in parts, so that neither process needs all of it in memory.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from tempfile import TemporaryFile
from typing import IO

from werkzeug.datastructures import FileStorage

from dormer.core.database import insert_record, run_after_commit
from dormer.dnc.models import DncImport
from dormer.integrations.registry import get_integrations
from dormer.users.models import User

MAX_UPLOAD_BYTES = 250 * 1024 * 1024
PART_SIZE_BYTES = 8 * 1024 * 1024
MAX_FILE_NAME_LENGTH = 200


def store_upload(user: User, file: FileStorage) -> DncImport:
    file_name = "".join(filter(str.isprintable, file.filename or ""))[:MAX_FILE_NAME_LENGTH]
    dnc_import = insert_record(
        DncImport(
            brokerage_id=user.brokerage_id, uploaded_by_id=user.id, file_name=file_name or "Registry file"
        )
    )
    # An empty file has one empty part, so that every pending import has a stored part.
    while (content := file.read(PART_SIZE_BYTES)) or dnc_import.stored_part_count == 0:
        get_integrations().storage.write_object(
            _get_part_key(dnc_import, dnc_import.stored_part_count), content
        )
        dnc_import.stored_part_count += 1
    return dnc_import


@contextmanager
def open_upload(dnc_import: DncImport) -> Iterator[IO[bytes]]:
    with TemporaryFile() as file:
        for part_index in range(dnc_import.stored_part_count):
            file.write(get_integrations().storage.read_object(_get_part_key(dnc_import, part_index)))
        yield file


def discard_upload(dnc_import: DncImport) -> None:
    storage = get_integrations().storage
    for part_index in range(dnc_import.stored_part_count):
        run_after_commit(partial(storage.delete_object, _get_part_key(dnc_import, part_index)))
    dnc_import.stored_part_count = 0
    dnc_import.needs_confirmation = False


def _get_part_key(dnc_import: DncImport, part_index: int) -> str:
    return f"{dnc_import.brokerage_id}/dnc-imports/{dnc_import.id}.{part_index}"
