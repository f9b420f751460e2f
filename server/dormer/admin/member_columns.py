"""Finds the member list in a spreadsheet, by the headings that brokerages give its columns."""

import re
import unicodedata
from dataclasses import dataclass

from dormer.admin.member_schemas import MAX_INVITATION_COUNT
from dormer.core.spreadsheets import SpreadsheetError, Table, read_tables

MAX_HEADER_ROW_INDEX = 20

# In lower case without punctuation. Where a sheet has several, the earliest here is used.
HEADINGS_BY_FIELD = {
    "email": (
        "workemail",
        "businessemail",
        "companyemail",
        "agentemail",
        "email",
        "emailaddress",
        "primaryemail",
    ),
    "name": ("fullname", "name", "agentname", "membername", "displayname", "agent", "member"),
    "first_name": ("firstname", "first", "givenname", "agentfirstname"),
    "last_name": ("lastname", "last", "surname", "familyname", "agentlastname"),
    "phone": (
        "mobilephone",
        "cellphone",
        "mobile",
        "cell",
        "directphone",
        "phone",
        "phonenumber",
        "telephone",
    ),
    "office": ("office", "officename", "branch", "branchname", "branchoffice"),
    "role": ("role", "userrole"),
    "license_number": ("licensenumber", "licenseno", "license", "statelicense", "licencenumber", "licence"),
}


@dataclass(frozen=True)
class MemberRecord:
    row_number: int
    # By the keys of `HEADINGS_BY_FIELD`. A blank cell has no entry.
    values: dict[str, str]


@dataclass(frozen=True)
class MemberSheet:
    records: list[MemberRecord]
    ignored_columns: list[str]


def normalize_label(text: str) -> str:
    return re.sub(r"[\W_]", "", text.casefold())


def read_member_sheet(content: bytes) -> MemberSheet:
    for table in read_tables(content):
        for header_index, row in enumerate(table[:MAX_HEADER_ROW_INDEX]):
            columns = _map_columns(row)
            if "email" in columns and columns.keys() & {"name", "first_name", "last_name"}:
                return _read_records(table, header_index, columns)
    raise SpreadsheetError("No row of headings was found. The list needs a Name column and an Email column.")


def _map_columns(row: list[str]) -> dict[str, int]:
    labels = [normalize_label(cell) for cell in row]
    return {
        field_name: labels.index(heading)
        for field_name, headings in HEADINGS_BY_FIELD.items()
        for heading in reversed(headings)
        if heading in labels
    }


def _read_records(table: Table, header_index: int, columns: dict[str, int]) -> MemberSheet:
    header = table[header_index]
    records = []
    for row_number, row in enumerate(table[header_index + 1 :], start=header_index + 2):
        cells = {name: _clean_cell(row[index]) for name, index in columns.items() if index < len(row)}
        # Printed reports repeat their headings on each page.
        if any(cells.values()) and row != header:
            records.append(MemberRecord(row_number, {name: text for name, text in cells.items() if text}))
    if not records:
        raise SpreadsheetError("There’s nobody under the headings.")
    if len(records) > MAX_INVITATION_COUNT:
        raise SpreadsheetError(f"Import at most {MAX_INVITATION_COUNT:,} people at a time.")
    unused_headings = (
        _clean_cell(cell) for index, cell in enumerate(header) if index not in columns.values()
    )
    return MemberSheet(records, [heading for heading in unused_headings if heading])


def _clean_cell(text: str) -> str:
    """Text pasted from web pages and address books brings invisible formatting characters."""
    visible_text = "".join(character for character in text if unicodedata.category(character) != "Cf")
    return " ".join(unicodedata.normalize("NFC", visible_text).split())
