"""CSV downloads that a spreadsheet opens without evaluating any text as a formula."""

import csv
import io
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal

from flask import Response, send_file

CSV_MIME_TYPE = "text/csv"
# https://owasp.org/www-community/attacks/CSV_Injection
FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")

CsvValue = str | int | Decimal | date | None


def encode_csv(header: Sequence[str], rows: Iterable[Sequence[CsvValue]]) -> bytes:
    """Return UTF-8 with a byte order mark, which Excel needs to detect the encoding."""
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(header)
    writer.writerows([_escape_formula(value) for value in row] for row in rows)
    return output.getvalue().encode("utf-8-sig")


def send_csv(file_name: str, header: Sequence[str], rows: Iterable[Sequence[CsvValue]]) -> Response:
    content = io.BytesIO(encode_csv(header, rows))
    response = send_file(content, CSV_MIME_TYPE, as_attachment=True, download_name=file_name)
    response.headers["Cache-Control"] = "no-store"
    return response


def _escape_formula(value: CsvValue) -> CsvValue:
    is_formula = isinstance(value, str) and value.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{value}" if is_formula else value
