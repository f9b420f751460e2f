"""Reads a registry download: text, XML, or a ZIP of either."""

import codecs
import io
import re
import zipfile
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from itertools import chain
from pathlib import PurePosixPath
from typing import IO

from dormer.dnc.registry_formats import (
    UNRECOGNIZED_MESSAGE,
    XML_ROOT,
    NumberBatch,
    RegistryFileError,
    parse_text_chunks,
    parse_xml_chunks,
)

CHUNK_CHARACTER_COUNT = 256 * 1024
MAX_LINE_LENGTH = 4096
ZIP_SIGNATURE = b"PK"
ZIP_ENCRYPTED_FLAG = 0x1
# Registry files compress about sixfold as text and twelvefold as XML.
MAX_ZIP_COMPRESSION_RATIO = 50
LIST_SUFFIXES = {".txt", ".xml", ".csv"}
# `2026-8-5_818_<guid>.txt.zip`
FILE_NAME_DATE = re.compile(r"(?<!\d)(20\d\d)-(\d\d?)-(\d\d?)(?!\d)")


@dataclass(frozen=True)
class RegistryBatch:
    numbers: NumberBatch
    # The date in the file's name, if it has one.
    list_date: date | None


def read_registry_file(file: IO[bytes], file_name: str) -> Iterator[RegistryBatch]:
    """Yield at least one number, or raise `RegistryFileError`. `file` must be seekable."""
    is_zip = _peek_signature(file) == ZIP_SIGNATURE
    has_numbers = False
    for batch in _read_archive(file, file_name) if is_zip else _read_list(file, _parse_date(file_name)):
        if len(batch.numbers) > 0:
            has_numbers = True
            yield batch
    if not has_numbers:
        raise RegistryFileError("The file has no phone numbers. Download the full list from the registry.")


def _peek_signature(file: IO[bytes]) -> bytes:
    signature = file.read(2)
    file.seek(0)
    return signature


def _parse_date(file_name: str) -> date | None:
    match = FILE_NAME_DATE.search(file_name)
    try:
        return date(*map(int, match.groups())) if match else None
    except ValueError:
        return None


def _read_archive(file: IO[bytes], file_name: str) -> Iterator[RegistryBatch]:
    try:
        with zipfile.ZipFile(file) as archive:
            for member in _list_archive_members(archive):
                with archive.open(member) as member_file:
                    yield from _read_list(member_file, _parse_date(member.filename) or _parse_date(file_name))
    except NotImplementedError as error:
        raise RegistryFileError(
            "This ZIP’s compression isn’t supported. Upload the file inside it."
        ) from error
    except (zipfile.BadZipFile, zlib.error, EOFError) as error:
        raise RegistryFileError(
            "The ZIP is cut off or damaged. Download it from the registry again."
        ) from error


def _list_archive_members(archive: zipfile.ZipFile) -> list[zipfile.ZipInfo]:
    members = [member for member in archive.infolist() if _is_list_path(PurePosixPath(member.filename))]
    if not members or "[Content_Types].xml" in archive.namelist():
        raise RegistryFileError(UNRECOGNIZED_MESSAGE)
    for member in members:
        if member.flag_bits & ZIP_ENCRYPTED_FLAG:
            raise RegistryFileError("The ZIP has a password. Upload it without one.")
        if member.file_size > member.compress_size * MAX_ZIP_COMPRESSION_RATIO:
            raise RegistryFileError(
                "The ZIP expands far more than a registry file does. Upload the original."
            )
    return members


def _is_list_path(path: PurePosixPath) -> bool:
    # macOS adds a hidden metadata file beside each file that it compresses.
    return path.suffix.lower() in LIST_SUFFIXES and not path.name.startswith(".")


def _read_list(file: IO[bytes], list_date: date | None) -> Iterator[RegistryBatch]:
    is_utf_16 = _peek_signature(file) in (codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)
    text = io.TextIOWrapper(file, "utf-16" if is_utf_16 else "utf-8-sig", errors="replace")
    chunks = iter(lambda: text.read(CHUNK_CHARACTER_COUNT) + text.readline(MAX_LINE_LENGTH), "")
    first_chunk = next(chunks, "")
    if xml_root := XML_ROOT.search(first_chunk):
        batches = parse_xml_chunks(chain([first_chunk[xml_root.start() :]], chunks))
    else:
        batches = parse_text_chunks(chain([first_chunk], chunks))
    for numbers in batches:
        yield RegistryBatch(numbers, list_date)
    # The caller closes `file`.
    text.detach()
