"""Finds a list in a spreadsheet by the headings of its columns."""

import re
import unicodedata
from collections.abc import Callable, Mapping, Sequence, Set
from dataclasses import dataclass

from dormer.core.spreadsheets import MAX_ROW_COUNT, SpreadsheetError, Table, read_tables

MAX_HEADER_ROW_INDEX = 20

# Headings as `normalize_label` returns them. Where a sheet has several for a field, the earliest is used.
HeadingsByField = Mapping[str, Sequence[str]]


@dataclass(frozen=True)
class SheetRecord:
    row_number: int
    # By field name. A blank cell has no entry.
    values: dict[str, str]
    # The row has text to the right of the last heading, as an unquoted delimiter causes.
    has_extra_cells: bool


@dataclass(frozen=True)
class Sheet:
    records: list[SheetRecord]
    ignored_columns: list[str]


def normalize_label(text: str) -> str:
    return re.sub(r"[\W_]", "", text.casefold())


def find_sheet(
    content: bytes, headings_by_field: HeadingsByField, has_required_fields: Callable[[Set[str]], bool]
) -> Sheet | None:
    """Return the rows under the first header whose field names satisfy `has_required_fields`."""
    for table in read_tables(content):
        for header_index, row in enumerate(table[:MAX_HEADER_ROW_INDEX]):
            columns = _map_columns(row, headings_by_field)
            if has_required_fields(columns.keys()):
                return _read_records(table, header_index, columns)
    return None


def _map_columns(row: list[str], headings_by_field: HeadingsByField) -> dict[str, int]:
    labels = [normalize_label(cell) for cell in row]
    return {
        field_name: labels.index(heading)
        for field_name, headings in headings_by_field.items()
        for heading in reversed(headings)
        if heading in labels
    }


def _read_records(table: Table, header_index: int, columns: dict[str, int]) -> Sheet:
    # `read_tables` stops at this row, so the list may continue after it.
    if len(table) == MAX_ROW_COUNT and any(table[-1]):
        raise SpreadsheetError(f"That file has {MAX_ROW_COUNT:,} rows or more. Split it into smaller files.")
    header = table[header_index]
    records = []
    for row_number, row in enumerate(table[header_index + 1 :], start=header_index + 2):
        cells = {name: _clean_cell(row[index]) for name, index in columns.items() if index < len(row)}
        # Printed reports repeat their headings on each page.
        if any(cells.values()) and row != header:
            values = {name: text for name, text in cells.items() if text}
            records.append(SheetRecord(row_number, values, any(map(_clean_cell, row[len(header) :]))))
    unused_headings = (
        _clean_cell(cell) for index, cell in enumerate(header) if index not in columns.values()
    )
    return Sheet(records, [heading for heading in unused_headings if heading])


def _clean_cell(text: str) -> str:
    """Text pasted from web pages and address books brings invisible formatting characters."""
    visible_text = "".join(character for character in text if unicodedata.category(character) != "Cf")
    return " ".join(unicodedata.normalize("NFC", visible_text).split())
