"""Keeps a deadline's due time, reminder date and its owner's devices in step."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dormer.core.database import db
from dormer.core.realtime import emit_to_user
from dormer.deadlines.models import Deadline
from dormer.transactions.models import Transaction
from dormer.users.models import User

REMINDER_TIME = time(9)


def get_local_date(instant: datetime | None, timezone: str) -> date | None:
    return instant.astimezone(ZoneInfo(timezone)).date() if instant else None


def get_reminder_instant(remind_on: date, office_timezone: str) -> datetime:
    return datetime.combine(remind_on, REMINDER_TIME, ZoneInfo(office_timezone))


def schedule_deadline(transaction: Transaction, deadline: Deadline, due_at: datetime | None) -> None:
    """Set `due_at`, and arm the reminder again if that or `remind_days_before` changed its date."""
    remind_on = _calculate_reminder_date(transaction, due_at, deadline.remind_days_before) if due_at else None
    if remind_on != deadline.remind_on:
        deadline.reminder_pending = remind_on is not None
    deadline.due_at = due_at
    deadline.remind_on = remind_on


def publish_deadline_changes(transaction: Transaction) -> None:
    db.session.flush()
    emit_to_user(transaction.owner_id, "deadlines:changed", {"transactionId": str(transaction.id)})


def _calculate_reminder_date(transaction: Transaction, due_at: datetime, remind_days_before: int) -> date:
    office_timezone = db.session.get_one(User, transaction.owner_id).office.timezone
    remind_on = due_at.astimezone(ZoneInfo(transaction.timezone)).date() - timedelta(days=remind_days_before)
    # A same-day reminder would arrive too late for a deadline that ends by 9:00.
    if get_reminder_instant(remind_on, office_timezone) >= due_at:
        return remind_on - timedelta(days=1)
    return remind_on
