from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(timezone: str) -> date:
    """Return the current calendar date in the IANA zone `timezone`."""
    return datetime.now(ZoneInfo(timezone)).date()
