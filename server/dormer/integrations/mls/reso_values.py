"""Parsers for RESO values. Feeds disagree on types, so each parser takes any JSON value."""

import re
from datetime import date
from decimal import Decimal, InvalidOperation

# PostgreSQL stores neither NUL nor unpaired surrogates.
UNSUPPORTED_CHARACTERS = re.compile("[\0\ud800-\udfff]")
BOOLEANS_BY_TEXT = {"true": True, "yes": True, "y": True, "false": False, "no": False, "n": False}


def parse_text(value: object) -> str | None:
    if isinstance(value, list):
        return ", ".join(parse_list(value)) or None
    if isinstance(value, bool) or not isinstance(value, str | int | float):
        return None
    return UNSUPPORTED_CHARACTERS.sub("", str(value)).strip() or None


def parse_list(value: object) -> list[str]:
    """Read an array or a comma-separated string. An array's items can contain commas."""
    items = value if isinstance(value, list) else (parse_text(value) or "").split(",")
    return [text for item in items if (text := parse_text(item))]


def parse_number(value: object, minimum: int, maximum: int) -> Decimal | None:
    try:
        number = Decimal(parse_text(value) or "")
    except InvalidOperation:
        return None
    return number if number.is_finite() and minimum <= number <= maximum else None


def parse_integer(value: object, minimum: int = 0, maximum: int = 10_000_000) -> int | None:
    number = parse_number(value, minimum, maximum)
    return None if number is None else int(number)


def parse_coordinate(value: object) -> float | None:
    number = parse_number(value, -180, 180)
    return None if number is None else float(number)


def parse_boolean(value: object) -> bool | None:
    return BOOLEANS_BY_TEXT.get(str(value).strip().lower())


def parse_date(value: object) -> date | None:
    try:
        return date.fromisoformat((parse_text(value) or "").partition("T")[0])
    except ValueError:
        return None


def split_camel_case(text: str) -> str:
    """Turn an enum member such as `SingleFamilyResidence` into its display value."""
    return text if " " in text else re.sub(r"(?<=[a-z])(?=[A-Z])", " ", text)
