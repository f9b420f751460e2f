"""Loads street addresses from a CSV file in OpenAddresses columns."""

import csv
import unicodedata
from collections import Counter
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from functools import lru_cache
from typing import NamedTuple, cast

import psycopg

from dormer.addresses.localities import find_locality
from dormer.addresses.spelling import build_search_text, format_name, format_street, parse_house_number
from dormer.core.database import db
from dormer.core.fields import STATE_CODES

REQUIRED_COLUMNS = ("NUMBER", "STREET", "CITY", "REGION", "POSTCODE")
MAX_ADDRESS_LENGTH = 200
ZIP_CODE_CACHE_SIZE = 50_000

_find_cached_locality = lru_cache(maxsize=ZIP_CODE_CACHE_SIZE)(find_locality)


class AddressFileError(Exception):
    pass


class _UnusableRowError(Exception):
    pass


class _AddressRow(NamedTuple):
    house_number: str
    search_text: str
    address: str
    city: str | None
    state_code: str
    postal_code: str | None


@dataclass
class ImportResult:
    row_count: int = 0
    added_count: int = 0
    skipped_counts_by_reason: Counter[str] = field(default_factory=Counter)


def import_addresses(lines: Iterable[str], default_state_code: str | None = None) -> ImportResult:
    """Add the buildings that are not stored yet. The units of one building become one address."""
    reader = csv.DictReader(lines, restval="", strict=True)
    reader.fieldnames = [name.strip().upper() for name in reader.fieldnames or []]
    if missing_columns := [name for name in REQUIRED_COLUMNS if name not in reader.fieldnames]:
        raise AddressFileError(f"line 1 lacks the comma-separated columns {', '.join(missing_columns)}")

    result = ImportResult()
    columns = ", ".join(_AddressRow._fields)
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    with connection.cursor() as cursor:
        cursor.execute("CREATE TEMPORARY TABLE imported_addresses (LIKE street_addresses)")
        with cursor.copy(f"COPY imported_addresses ({columns}) FROM STDIN") as copy:
            for csv_row in reader:
                result.row_count += 1
                try:
                    copy.write_row(_parse_row(csv_row, default_state_code))
                except _UnusableRowError as error:
                    result.skipped_counts_by_reason[str(error)] += 1
        # Sorted, so that the addresses of one house number share pages.
        cursor.execute(
            "INSERT INTO street_addresses SELECT * FROM imported_addresses"
            " ORDER BY house_number ON CONFLICT DO NOTHING"
        )
        result.added_count = cursor.rowcount
        cursor.execute("DROP TABLE imported_addresses; ANALYZE street_addresses")
    return result


def _parse_row(csv_row: Mapping[str, str], default_state_code: str | None) -> _AddressRow:
    if None in csv_row:
        raise _UnusableRowError("more values than columns")
    number, street, city, region, postcode = (
        " ".join(unicodedata.normalize("NFC", csv_row[name]).split()) for name in REQUIRED_COLUMNS
    )
    house_number = parse_house_number(number)
    if house_number is None or house_number == "0" or not street:
        raise _UnusableRowError("no NUMBER or STREET")
    if len(number + street + city) > MAX_ADDRESS_LENGTH or not (number + street + city).isprintable():
        raise _UnusableRowError("NUMBER, STREET or CITY is too long or has control characters")

    # A spreadsheet drops the leading zeros of a ZIP code.
    locality = _find_cached_locality(postcode.zfill(5))
    state_code = region.upper() if region.upper() in STATE_CODES else default_state_code
    if locality and state_code not in (None, locality.state_code):
        locality = None
    state_code = locality.state_code if locality else state_code
    if state_code is None:
        raise _UnusableRowError("no state in REGION or POSTCODE (pass --state)")

    address = f"{number.upper().lstrip('0')} {format_street(street)}"
    city_name = format_name(city) or (locality.city if locality else None)
    postal_code = locality.postal_code if locality else None
    search_text = build_search_text(" ".join(filter(None, [address, city_name, state_code, postal_code])))
    return _AddressRow(house_number, search_text, address, city_name, state_code, postal_code)
