"""Deadline reminders: the server's inbox rows, and the list from which the phone schedules its own."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import Select, func, select, update

from dormer.brokerages.models import Office
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.formatting import format_instant
from dormer.deadlines.access import select_agenda_deadlines
from dormer.deadlines.models import MAX_REMIND_DAYS_BEFORE, Deadline
from dormer.deadlines.scheduling import REMINDER_TIME, get_reminder_instant
from dormer.deadlines.schemas import DeadlineReminder, DeadlineReminders
from dormer.notifications.kinds import NotificationKind
from dormer.notifications.service import notify_user
from dormer.transactions.models import Transaction, TransactionStatus
from dormer.users.models import User

SEND_BATCH_SIZE = 500
# iOS keeps at most 64 scheduled notifications for an app.
MAX_REMINDER_COUNT = 50
# The longest reminder, plus a day for the difference between UTC and the property's date.
MAX_REMINDER_AGE = timedelta(days=MAX_REMIND_DAYS_BEFORE + 1)


def list_reminders(user: User) -> DeadlineReminders:
    """Return the nearest reminders for the transactions that `user` owns."""
    now = get_now()
    office_timezone = user.office.timezone
    statement = select_agenda_deadlines(user).where(
        Transaction.owner_id == user.id,
        Deadline.due_at > now,
        # Implied by `due_at`. It lets the index skip the deadlines that are long past due.
        Deadline.remind_on >= now.date() - MAX_REMINDER_AGE,
    )
    reminders = DeadlineReminders(upcoming=[], current=[])
    for deadline in db.session.scalars(
        statement.order_by(Deadline.remind_on, Deadline.id).limit(MAX_REMINDER_COUNT)
    ):
        if deadline.remind_on is None or deadline.due_at is None:
            continue
        remind_at = get_reminder_instant(deadline.remind_on, office_timezone)
        title, body = _describe_reminder(deadline, deadline.transaction, deadline.due_at, max(remind_at, now))
        reminder = DeadlineReminder(
            deadline_id=deadline.id,
            title=title,
            body=body,
            remind_at=remind_at,
            link_path=_get_link_path(deadline),
        )
        (reminders.upcoming if remind_at > now else reminders.current).append(reminder)
    return reminders


def send_due_reminders() -> int:
    """Notify the owner of each deadline whose reminder time has come, and return how many were claimed."""
    now = get_now()
    rows = db.session.execute(_select_due_reminders(now)).all()
    for deadline, transaction in rows:
        is_live = transaction.archived_at is None and transaction.status != TransactionStatus.CANCELLED
        if (
            is_live
            and not deadline.done
            and not deadline.cancelled
            and deadline.due_at
            and deadline.due_at > now
        ):
            owner = db.session.get_one(User, transaction.owner_id)
            title, body = _describe_reminder(deadline, transaction, deadline.due_at, now)
            notify_user(owner, NotificationKind.DEADLINE_REMINDER, title, body, _get_link_path(deadline))
    db.session.execute(
        update(Deadline)
        .where(Deadline.id.in_([deadline.id for deadline, _ in rows]))
        # A reminder is not an edit, so it must not make a queued offline edit conflict.
        .values(reminder_pending=False, updated_at=Deadline.updated_at)
    )
    return len(rows)


def _select_due_reminders(now: datetime) -> Select[Deadline, Transaction]:
    remind_at = func.timezone(Office.timezone, Deadline.remind_on + REMINDER_TIME)
    return (
        select(Deadline, Transaction)
        .join(Deadline.transaction)
        .join(User, User.id == Transaction.owner_id)
        .join(Office, Office.id == User.office_id)
        # The date bound lets the index exclude later reminders in every time zone.
        .where(
            Deadline.reminder_pending, Deadline.remind_on <= now.date() + timedelta(days=1), remind_at <= now
        )
        .order_by(Deadline.remind_on)
        .limit(SEND_BATCH_SIZE)
        .with_for_update(of=Deadline, skip_locked=True)
    )


def _describe_reminder(
    deadline: Deadline, transaction: Transaction, due_at: datetime, shown_at: datetime
) -> tuple[str, str]:
    timezone = ZoneInfo(transaction.timezone)
    day_count = (due_at.astimezone(timezone).date() - shown_at.astimezone(timezone).date()).days
    relative_day = {0: "today", 1: "tomorrow"}.get(day_count, f"in {day_count} days")
    body = f"{transaction.address} · {format_instant(due_at, transaction.timezone)}"
    return f"{deadline.title}: due {relative_day}", body


def _get_link_path(deadline: Deadline) -> str:
    return f"/deadlines/{deadline.id}"
