"""Amounts, rates and dates as they print in a form field. Forms supply their own `$` and `%`."""

from datetime import date
from decimal import Decimal


def format_form_amount(amount_cents: int | None) -> str:
    return "" if amount_cents is None else f"{Decimal(amount_cents) / 100:,.2f}"


def format_form_percent(basis_points: int | None) -> str:
    return "" if basis_points is None else f"{(Decimal(basis_points) / 100).normalize():f}"


def format_form_date(value: date | None) -> str:
    return "" if value is None else f"{value:%B} {value.day}, {value.year}"


def format_form_number(number: int | None) -> str:
    return "" if number is None else str(number)


def format_form_flag(flag: bool | None) -> str:
    return {True: "yes", False: "no", None: ""}[flag]
