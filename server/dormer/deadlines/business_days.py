"""Weekends and the holidays that purchase contracts observe."""

from datetime import date, timedelta
from functools import cache

from holidays import country_holidays

SATURDAY = 5
SUNDAY = 6


def is_weekend_or_holiday(day: date, state_code: str) -> bool:
    return day.weekday() >= SATURDAY or find_holiday_name(day, state_code) is not None


def find_holiday_name(day: date, state_code: str) -> str | None:
    return _get_contract_holidays(state_code, day.year).get(day)


def is_regulation_z_business_day(day: date) -> bool:
    """Saturdays and observed holidays count; Sundays and federal holidays do not (12 CFR 1026.2(a)(6))."""
    return day.weekday() != SUNDAY and day not in _get_unobserved_federal_holidays(day.year)


@cache
def _get_unobserved_federal_holidays(year: int) -> dict[date, str]:
    return dict(country_holidays("US", years=year, observed=False))


@cache
def _get_contract_holidays(state_code: str, year: int) -> dict[date, str]:
    if state_code == "TX":
        return _get_texas_contract_holidays(year)
    return dict(country_holidays("US", years=year, subdiv=state_code)) | dict(
        country_holidays("US", years=year)
    )


def _get_texas_contract_holidays(year: int) -> dict[date, str]:
    """TREC 20-19 ¶5A(2) cites Tex. Gov't Code 662.003(a), (b)(4) and (b)(6), which have no observed days."""
    federal_holidays = _get_unobserved_federal_holidays(year)
    contract_holidays = {day: name for day, name in federal_holidays.items() if name != "Columbus Day"}
    for day, name in federal_holidays.items():
        if name == "Thanksgiving Day":
            contract_holidays[day + timedelta(days=1)] = "the Friday after Thanksgiving"
    return contract_holidays
