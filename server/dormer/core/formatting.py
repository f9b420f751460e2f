"""Money and dates as people read them in PDFs, emails and notifications."""

from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo


def format_cents(amount_cents: int) -> str:
    """Return `$492,500`, or `$492,500.25` when there are cents."""
    decimal_places = 2 if amount_cents % 100 else 0
    sign = "-" if amount_cents < 0 else ""
    return f"{sign}${Decimal(abs(amount_cents)) / 100:,.{decimal_places}f}"


def format_date(value: date) -> str:
    """Return `Friday, February 26, 2027`."""
    return f"{value:%A, %B} {value.day}, {value.year}"


def format_time(instant: datetime, timezone: str) -> str:
    """Return `6:00 PM CST`."""
    return f"{instant.astimezone(ZoneInfo(timezone)):%I:%M %p %Z}".removeprefix("0")


def format_instant(instant: datetime, timezone: str) -> str:
    """Return `Friday, February 26, 2027 at 6:00 PM CST`."""
    local_date = instant.astimezone(ZoneInfo(timezone)).date()
    return f"{format_date(local_date)} at {format_time(instant, timezone)}"
