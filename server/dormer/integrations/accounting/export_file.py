"""Reads the feed's other form: a CSV or xlsx export with amounts in dollars."""

import re
from collections.abc import Callable

from dormer.core.sheet_columns import SheetRecord, find_sheet
from dormer.core.spreadsheets import SpreadsheetError
from dormer.integrations.accounting.client import FeedRow, RejectedRow
from dormer.integrations.accounting.export_values import (
    CellError,
    parse_date,
    parse_dollars,
    parse_identifier,
)
from dormer.integrations.accounting.feed_records import FIELD_LABELS, parse_feed_record

HEADINGS_BY_FIELD = {
    "id": ("commissionid", "id", "itemid", "recordid"),
    "agentEmail": ("agentemail", "agentemailaddress", "email", "emailaddress"),
    "transactionExternalId": ("transactionexternalid", "transactionid", "transactionnumber", "dealid"),
    "address": ("propertyaddress", "address", "property"),
    "status": ("commissionstatus", "status"),
    "grossCents": ("gross", "grosscommission", "grossamount", "grossusd", "gci"),
    "agentNetCents": ("agentnet", "agentnetusd", "nettoagent", "netcommission", "netamount", "net"),
    "expectedOn": ("expectedon", "expecteddate", "expected", "expectedclosedate"),
    "closedOn": ("closedon", "closeddate", "closed", "closedate", "closingdate"),
}
REQUIRED_FIELDS = frozenset({"id", "agentEmail", "status", "grossCents", "agentNetCents"})
DATE_FIELDS = ("expectedOn", "closedOn")
PARSERS_BY_FIELD: dict[str, Callable[[str], str | int]] = {
    "id": parse_identifier,
    "transactionExternalId": parse_identifier,
    "status": str.lower,
    "grossCents": parse_dollars,
    "agentNetCents": parse_dollars,
    **dict.fromkeys(DATE_FIELDS, parse_date),
}
NUMERIC_DATE_PATTERN = re.compile(r"([0-9]{1,2})[/-]([0-9]{1,2})[/-]")
MAX_QUOTED_LENGTH = 40


def read_export_file(content: bytes) -> list[FeedRow]:
    """Raise `SpreadsheetError` if the file as a whole cannot be read."""
    sheet = find_sheet(content, HEADINGS_BY_FIELD, REQUIRED_FIELDS.issubset)
    if sheet is None:
        raise SpreadsheetError(
            "No row of headings was found. It needs ID, Agent email, Status, Gross and Agent net columns."
        )
    records = [record for record in sheet.records if not _is_total(record)]
    if not records:
        raise SpreadsheetError("There are no commissions under the headings.")
    _check_date_order(records)
    return [_parse_record(record) for record in records]


def _is_total(record: SheetRecord) -> bool:
    has_total_label = any(re.search(r"totals?\b", text, re.IGNORECASE) for text in record.values.values())
    return has_total_label and "@" not in record.values.get("agentEmail", "")


def _check_date_order(records: list[SheetRecord]) -> None:
    """Refuse a file whose dates put the day first, in which `05/02/2027` would be misread as May."""
    date_parts = [
        (record.row_number, int(match[1]), int(match[2]))
        for record in records
        for field_name in DATE_FIELDS
        if (match := NUMERIC_DATE_PATTERN.match(record.values.get(field_name, "")))
    ]
    day_first_row_numbers = [row_number for row_number, first, _ in date_parts if 12 < first <= 31]
    if day_first_row_numbers and all(second <= 12 for _, _, second in date_parts):
        raise SpreadsheetError(
            f"Row {day_first_row_numbers[0]} has the day before the month. "
            "Export the dates like 1/29/2027 or 2027-01-29."
        )


def _parse_record(record: SheetRecord) -> FeedRow:
    values: dict[str, str | int] = {}
    reasons = (
        ["It has more cells than headings. Put quotes around values with commas."]
        if record.has_extra_cells
        else []
    )
    for field_name, text in record.values.items():
        try:
            values[field_name] = PARSERS_BY_FIELD.get(field_name, str)(text)
        except CellError as error:
            reasons.append(f"{FIELD_LABELS[field_name]}: “{text[:MAX_QUOTED_LENGTH]}” {error}")
    row = parse_feed_record(record.row_number, values)
    return RejectedRow(record.row_number, row.external_id, " ".join(reasons)) if reasons else row
