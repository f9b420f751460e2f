from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dormer.brokerages.models import Brokerage, Office
from dormer.core.clock import get_today
from dormer.transactions.models import Transaction
from dormer.users.models import User


@dataclass(frozen=True, kw_only=True)
class SeedContext:
    """One brokerage being seeded. `agent` gets the sample data and `new_agent` gets none."""

    brokerage: Brokerage
    domain: str
    office: Office
    second_office: Office
    agent: User
    staff: User
    admin: User
    new_agent: User
    colleagues: list[User]
    transactions_by_address: dict[str, Transaction] = field(default_factory=dict)

    def get_date(self, day_offset: int) -> date:
        """Return the date `day_offset` days from today in the office."""
        return get_today(self.office.timezone) + timedelta(days=day_offset)

    def get_instant(self, day_offset: int, hour: int, minute: int = 0) -> datetime:
        return datetime.combine(self.get_date(day_offset), time(hour, minute), ZoneInfo(self.office.timezone))
