"""The usual tasks of a new listing."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select

from dormer.core.clock import get_today
from dormer.core.database import db
from dormer.deadlines.models import DEFAULT_REMIND_DAYS_BEFORE, Deadline, DeadlineType
from dormer.deadlines.scheduling import publish_deadline_changes, schedule_deadline
from dormer.transactions.models import Transaction, TransactionSide

TASK_END_TIME = time(17)
# Each title, with its days from today.
PRE_MARKET_TASKS = [("Seller disclosures", 3), ("City inspection", 5), ("Photos", 7), ("Live on the MLS", 10)]
REPORT_INTERVAL = timedelta(days=7)
USUAL_LISTING_TERM = timedelta(days=180)
EXPIRY_REMIND_DAYS_BEFORE = 14
TASK_EXPLANATION = "A suggested date for a new listing. Change it to suit the seller."
EXPIRY_EXPLANATION = "Assumes a 180-day term. Check it against the listing agreement."


def create_listing_tasks(transaction: Transaction) -> None:
    """Add the tasks to a seller-side transaction that has none. A home on the market needs fewer."""
    has_tasks = exists().where(
        Deadline.transaction_id == transaction.id, Deadline.deadline_type == DeadlineType.LISTING_TASK
    )
    if transaction.side != TransactionSide.SELLER or db.session.scalar(select(has_tasks)):
        return
    today = get_today(transaction.timezone)
    is_on_market = transaction.on_market_on is not None and transaction.on_market_on <= today
    due_on = today
    for title, day_count in [] if is_on_market else PRE_MARKET_TASKS:
        due_on = today + timedelta(days=day_count)
        _add_task(transaction, title, due_on, TASK_EXPLANATION)
    _add_task(transaction, "Weekly seller report", due_on + REPORT_INTERVAL, TASK_EXPLANATION)
    expires_on = (transaction.on_market_on or today) + USUAL_LISTING_TERM
    _add_task(transaction, "Listing expires", expires_on, EXPIRY_EXPLANATION, EXPIRY_REMIND_DAYS_BEFORE)
    publish_deadline_changes(transaction)


def _add_task(
    transaction: Transaction,
    title: str,
    due_on: date,
    explanation: str,
    remind_days_before: int = DEFAULT_REMIND_DAYS_BEFORE,
) -> None:
    deadline = Deadline(
        brokerage_id=transaction.brokerage_id,
        transaction_id=transaction.id,
        title=title,
        deadline_type=DeadlineType.LISTING_TASK,
        explanation=explanation,
        remind_days_before=remind_days_before,
    )
    due_at = datetime.combine(due_on, TASK_END_TIME, ZoneInfo(transaction.timezone))
    schedule_deadline(transaction, deadline, due_at)
    db.session.add(deadline)
