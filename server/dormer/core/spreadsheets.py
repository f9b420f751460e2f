"""Reads an uploaded CSV or xlsx file as tables of text."""

import csv
import io
import zipfile
from collections.abc import Iterator
from itertools import islice

import charset_normalizer

from dormer.core.errors import InvalidFieldsError

MAX_FILE_BYTES = 2 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 20 * 1024 * 1024
MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 100
MAX_SHEET_COUNT = 10
# What Excel, Numbers and Google Sheets write in the US, the strictest first.
CSV_ENCODINGS = ["utf_8", "utf_16", "cp1252"]
CSV_DELIMITERS = ",;\t|"
UNREADABLE_MESSAGE = "That file can’t be read. Save it as CSV or as an Excel workbook (.xlsx)."

Table = list[list[str]]


class SpreadsheetError(InvalidFieldsError):
    def __init__(self, message: str) -> None:
        super().__init__({"file": message})


def read_tables(content: bytes) -> Iterator[Table]:
    """Yield each visible sheet of a workbook, or a text file as split by each possible delimiter."""
    if len(content) > MAX_FILE_BYTES:
        raise SpreadsheetError("That file is over 2 MB. Remove other sheets and pictures, or save it as CSV.")
    if zipfile.is_zipfile(io.BytesIO(content)):
        yield from _read_workbook(content)
        return
    matches = charset_normalizer.from_bytes(content, cp_isolation=CSV_ENCODINGS, threshold=1.0)
    # The library's own ranking can put Windows-1252 ahead of valid UTF-8.
    match = min(matches, key=lambda match: CSV_ENCODINGS.index(match.encoding), default=None)
    if match is None:
        raise SpreadsheetError(UNREADABLE_MESSAGE)
    for delimiter in CSV_DELIMITERS:
        reader = csv.reader(io.StringIO(str(match), newline=""), delimiter=delimiter, skipinitialspace=True)
        try:
            yield [row[:MAX_COLUMN_COUNT] for row in islice(reader, MAX_ROW_COUNT)]
        except csv.Error as error:
            raise SpreadsheetError(UNREADABLE_MESSAGE) from error


def _read_workbook(content: bytes) -> list[Table]:
    # Imported on use: openpyxl would take 12 MB in every process.
    import openpyxl

    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
                raise SpreadsheetError("That workbook is too large. Save the list alone as CSV.")
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        return [
            [
                ["" if value is None else str(value) for value in row]
                for row in sheet.iter_rows(max_row=MAX_ROW_COUNT, max_col=MAX_COLUMN_COUNT, values_only=True)
            ]
            for sheet in workbook.worksheets[:MAX_SHEET_COUNT]
            if sheet.sheet_state == "visible"
        ]
    # openpyxl reports a missing part as KeyError or OSError, and malformed XML as SyntaxError or ValueError.
    except (zipfile.BadZipFile, KeyError, OSError, SyntaxError, ValueError) as error:
        raise SpreadsheetError(UNREADABLE_MESSAGE) from error
