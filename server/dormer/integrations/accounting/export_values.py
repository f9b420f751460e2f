"""Converts the cells of an accounting export to the values of the JSON feed."""

import re
from contextlib import suppress
from datetime import datetime
from decimal import Decimal

# Three decimals are refused: `1.250` is 1250 where the point groups thousands.
DOLLARS_PATTERN = re.compile(r"(?:[0-9]{1,3}(?:,[0-9]{3}){1,3}|[0-9]{1,12})(?:\.(?:[0-9]{0,2}|[0-9]{4,20}))?")
# The binary rounding error that a workbook's formula leaves in an amount.
CENT_TOLERANCE = Decimal("0.0001")
DATE_FORMATS = (
    "%Y-%m-%d",
    "%Y/%m/%d",
    "%m/%d/%Y",
    "%m/%d/%y",
    "%m-%d-%Y",
    "%b %d, %Y",
    "%B %d, %Y",
    "%d-%b-%Y",
    "%d-%b-%y",
    "%d %b %Y",
    "%d %B %Y",
)
TIME_SUFFIX_PATTERN = re.compile(r"[ T][0-9]{1,2}:[0-9]{2}.*")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"[0-9]\.[0-9]+E\+[0-9]+", re.IGNORECASE)


class CellError(ValueError):
    """Its message is shown to admins."""


def parse_dollars(text: str) -> int:
    """Return the cents of `$9,168.50`, `-250`, `250-` or `($250.00)`. A lone `-` is zero."""
    signed_text = re.sub(r"USD|[$\s]", "", text).replace("−", "-")
    if signed_text == "-":
        return 0
    negative_match = re.fullmatch(r"-(.+)|(.+)-|\((.+)\)", signed_text)
    digits = "".join(negative_match.groups("")) if negative_match else signed_text.removeprefix("+")
    if not DOLLARS_PATTERN.fullmatch(digits):
        raise CellError("isn’t in dollars and cents. Write it like 9,168.50.")
    cents = Decimal(digits.replace(",", "")) * 100
    if abs(cents - round(cents)) > CENT_TOLERANCE:
        raise CellError("has a fraction of a cent. Round it to cents.")
    return -round(cents) if negative_match else round(cents)


def parse_date(text: str) -> str:
    """Return the ISO date of `text`, whose numeric forms have the month before the day."""
    date_text = TIME_SUFFIX_PATTERN.sub("", text)
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            return datetime.strptime(date_text, date_format).date().isoformat()  # noqa: DTZ007  # a calendar date
    raise CellError("isn’t a date. Write it like 1/29/2027.")


def parse_identifier(text: str) -> str:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise CellError("was shortened by a spreadsheet. Format the column as text.")
    return text
