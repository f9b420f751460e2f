"""Adds the numbers of a spreadsheet to the internal list."""

import io
import re
import zipfile
from dataclasses import dataclass, field
from itertools import islice

from dormer.core.audit import record_audit_event
from dormer.core.spreadsheets import MAX_ROW_COUNT, SpreadsheetError, Table, read_tables
from dormer.dnc.internal_list import add_internal_entries
from dormer.dnc.phone_input import parse_us_phone_number
from dormer.dnc.schemas import DncEntryImportResult, ReasonField
from dormer.files.thread_pool import run_in_thread
from dormer.users.models import User

MAX_HEADER_ROW_INDEX = 20
SAMPLE_CELL_COUNT = 40
# A table that reaches `MAX_ROW_COUNT` counts as truncated unless this many final rows are blank.
TRAILING_BLANK_ROW_COUNT = 10
PHONE_HEADING = re.compile(
    r"phone|mobile|\bcell\b|\btel\b|^number$|^(home|work)( ?#| number)?$", re.IGNORECASE
)
REASON_HEADING = re.compile(r"reason|note|comment", re.IGNORECASE)
AREA_CODE_HEADING = re.compile(r"area.?code", re.IGNORECASE)
# A spreadsheet shows a long number as 6.12555E+09 and saves it without its last digits.
SCIENTIFIC_NOTATION = re.compile(r"\dE\+\d", re.IGNORECASE)
DIGIT = re.compile(r"\d")


@dataclass
class PhoneSheet:
    reasons_by_phone: dict[str, str | None] = field(default_factory=dict)
    invalid_row_numbers: list[int] = field(default_factory=list)


def import_internal_list(user: User, content: bytes) -> DncEntryImportResult:
    sheet = run_in_thread(read_phone_sheet, content)
    added_count = add_internal_entries(user.brokerage_id, sheet.reasons_by_phone, user.id)
    summary = f"Imported {added_count:,} numbers into the internal Do Not Call list"
    record_audit_event(user.brokerage_id, user.id, "dnc.internal_list_imported", summary)
    return DncEntryImportResult(
        added_count=added_count,
        already_listed_count=len(sheet.reasons_by_phone) - added_count,
        invalid_row_numbers=sheet.invalid_row_numbers,
    )


def read_phone_sheet(content: bytes) -> PhoneSheet:
    tables = list(read_tables(content))
    if not zipfile.is_zipfile(io.BytesIO(content)):
        # A text file comes once per delimiter. Its own delimiter splits the most rows.
        tables = [max(tables, key=lambda table: sum(len(row) > 1 for row in table))]
    sheet = PhoneSheet()
    for table in tables:
        if len(table) == MAX_ROW_COUNT and any(any(row) for row in table[-TRAILING_BLANK_ROW_COUNT:]):
            raise SpreadsheetError(f"Split the list into files of fewer than {MAX_ROW_COUNT:,} rows.")
        _read_table(table, sheet)
    if not sheet.reasons_by_phone:
        raise SpreadsheetError("No phone numbers were found. The list needs a column of 10-digit numbers.")
    return sheet


def _read_table(table: Table, sheet: PhoneSheet) -> None:
    header_index = _find_header_index(table)
    header = [] if header_index is None else table[header_index]
    first_row_index = 0 if header_index is None else header_index + 1
    rows = table[first_row_index:]
    phone_columns = _find_columns(header, PHONE_HEADING) or _detect_phone_columns(rows)
    area_code_columns = _find_columns(header, AREA_CODE_HEADING)[:1]
    reason_columns = _find_columns(header, REASON_HEADING)

    for row_number, row in enumerate(rows, start=first_row_index + 1):
        area_code = "".join(_get_cells(row, area_code_columns))
        reason = ". ".join(_get_cells(row, reason_columns))[: ReasonField.max_length]
        phones = [
            _parse_cell(cell) or _parse_cell(f"{area_code} {cell}")
            for cell in _get_cells(row, phone_columns)
            if DIGIT.search(cell)
        ]
        for phone_e164 in filter(None, phones):
            sheet.reasons_by_phone.setdefault(phone_e164, reason or None)
        if None in phones:
            sheet.invalid_row_numbers.append(row_number)


def _find_header_index(table: Table) -> int | None:
    """Return the last row of headings before the first number, which skips any title above it."""
    header_index = None
    for index, row in enumerate(table[:MAX_HEADER_ROW_INDEX]):
        if any(_parse_cell(cell) for cell in row):
            break
        if _find_columns(row, PHONE_HEADING):
            header_index = index
    return header_index


def _find_columns(header: list[str], heading_pattern: re.Pattern[str]) -> list[int]:
    return [index for index, heading in enumerate(header) if heading_pattern.search(heading.strip())]


def _detect_phone_columns(rows: Table) -> list[int]:
    """Return the columns in which at least half of the first values are numbers."""
    columns = []
    for index in range(max(map(len, rows), default=0)):
        cells = list(islice((cell for row in rows for cell in _get_cells(row, [index])), SAMPLE_CELL_COUNT))
        if cells and 2 * sum(_parse_cell(cell) is not None for cell in cells) >= len(cells):
            columns.append(index)
    return columns


def _get_cells(row: list[str], columns: list[int]) -> list[str]:
    cells = (" ".join(row[index].replace("\0", "").split()) for index in columns if index < len(row))
    return [cell for cell in cells if cell]


def _parse_cell(cell: str) -> str | None:
    return None if SCIENTIFIC_NOTATION.search(cell) else parse_us_phone_number(cell.removesuffix(".0"))
