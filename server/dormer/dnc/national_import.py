"""Replaces area codes with the contents of a registry file, all of them or none.

Numbers are partitioned by area code into temporary files, so memory holds one bitmap at a time
whatever the file's size and order.
"""

import os
import tempfile
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from pathlib import Path
from typing import IO
from uuid import UUID

import numpy as np
from sqlalchemy import func, select

from dormer.core.audit import record_audit_event
from dormer.core.database import db
from dormer.dnc.bitmaps import LOCAL_NUMBER_COUNT, Bitmap, create_empty_bitmap
from dormer.dnc.national_list import list_area_codes, replace_area_code
from dormer.dnc.registry_files import read_registry_file
from dormer.dnc.registry_formats import NumberBatch, RegistryFileError

# Registrations do not expire, so a real list shrinks by far less between downloads.
MAX_COUNT_DROP_RATIO = 0.1
MAX_REPORTED_DROP_COUNT = 3
PARTITION_READ_BYTES = 256 * 1024
# The share of the progress bar that reading takes. Storing takes the rest.
READ_PROGRESS_PERCENT = 90


class CountDropError(RegistryFileError):
    """The file is valid, but has far fewer numbers than the data that it would replace."""


@dataclass(frozen=True, kw_only=True)
class ImportOptions:
    brokerage_id: UUID
    # None for an operator's command.
    actor_id: UUID | None
    file_name: str
    # The date of a file whose name has no earlier one.
    received_on: date
    allow_count_drop: bool


@dataclass(frozen=True)
class ImportTotals:
    phone_number_count: int
    area_code_count: int


def import_registry_file(
    file: IO[bytes], options: ImportOptions, report_progress: Callable[[int], None]
) -> ImportTotals:
    """Import `file` or raise `RegistryFileError`. `report_progress` may commit: it precedes all writes."""
    size_bytes = file.seek(0, os.SEEK_END)
    file.seek(0)
    list_dates: dict[int, date] = {}
    with tempfile.TemporaryDirectory(prefix="dormer-dnc-") as directory_name:
        partition_directory = Path(directory_name)
        for batch in read_registry_file(file, options.file_name):
            list_date = batch.list_date or options.received_on
            for area_code in _append_to_partitions(batch.numbers, partition_directory):
                list_dates[area_code] = min(list_date, list_dates.get(area_code, options.received_on))
            report_progress(READ_PROGRESS_PERCENT * file.tell() // size_bytes)
        with db.session.begin_nested():
            totals = _store_partitions(partition_directory, list_dates, options)

    record_audit_event(
        options.brokerage_id,
        options.actor_id,
        "dnc.national_list_imported",
        f"Imported {totals.phone_number_count:,} national Do Not Call numbers from {options.file_name}",
        area_code_count=totals.area_code_count,
        allow_count_drop=options.allow_count_drop,
    )
    return totals


def _append_to_partitions(numbers: NumberBatch, partition_directory: Path) -> list[int]:
    """Append each local number to its area code's file, and return the area codes."""
    area_codes, local_numbers = np.divmod(np.sort(numbers, kind="stable"), LOCAL_NUMBER_COUNT)
    start_indexes = np.flatnonzero(np.diff(area_codes, prepend=0))
    distinct_area_codes: list[int] = area_codes[start_indexes].tolist()
    partitions = np.split(local_numbers.astype(np.uint32), start_indexes[1:])
    for area_code, partition in zip(distinct_area_codes, partitions, strict=True):
        with (partition_directory / str(area_code)).open("ab") as partition_file:
            partition_file.write(partition.tobytes())
    return distinct_area_codes


def _read_partition(path: Path) -> Bitmap:
    bitmap = create_empty_bitmap()
    with path.open("rb") as partition_file:
        while content := partition_file.read(PARTITION_READ_BYTES):
            bitmap[np.frombuffer(content, np.uint32)] = True
    return bitmap


def _store_partitions(
    partition_directory: Path, list_dates: dict[int, date], options: ImportOptions
) -> ImportTotals:
    # One import at a time writes a brokerage's data. The lock lasts until commit.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"dnc:{options.brokerage_id}"))))
    previous_counts = {row.area_code: row.phone_number_count for row in list_area_codes(options.brokerage_id)}
    phone_number_count = 0
    drop_descriptions = []
    for area_code, list_date in sorted(list_dates.items()):
        bitmap = _read_partition(partition_directory / str(area_code))
        new_count = replace_area_code(options.brokerage_id, area_code, bitmap, list_date).phone_number_count
        # Frees its 10 MB before the next one is read.
        del bitmap
        phone_number_count += new_count
        previous_count = previous_counts.get(area_code, 0)
        if new_count < previous_count * (1 - MAX_COUNT_DROP_RATIO):
            drop_descriptions.append(
                f"Area code {area_code} would drop from {previous_count:,} numbers to {new_count:,}."
            )
    if drop_descriptions and not options.allow_count_drop:
        raise CountDropError(_describe_count_drops(drop_descriptions))
    return ImportTotals(phone_number_count, len(list_dates))


def _describe_count_drops(descriptions: list[str]) -> str:
    sentences = descriptions[:MAX_REPORTED_DROP_COUNT]
    if len(descriptions) > MAX_REPORTED_DROP_COUNT:
        sentences.append(f"In all, {len(descriptions)} area codes would shrink.")
    return " ".join([*sentences, "The download may have been cut off."])
