from datetime import date, time, timedelta

from sqlalchemy import delete

from dev.seed.context import SeedContext
from dormer.core.database import db
from dormer.deadlines.counting_rules import CountingOverride
from dormer.deadlines.listing_tasks import create_listing_tasks
from dormer.deadlines.models import Deadline, DeadlineType
from dormer.deadlines.periods import WALKTHROUGH_PERIOD
from dormer.deadlines.service import list_transaction_deadlines
from dormer.deadlines.timeline import create_timeline
from dormer.deadlines.timeline_schemas import TimelineInput, TimelinePeriod
from dormer.transactions.models import Transaction, TransactionStatus

# Days after acceptance to earnest money, inspection, appraisal and loan commitment.
PERIOD_TYPES = (
    DeadlineType.EARNEST_MONEY,
    DeadlineType.INSPECTION,
    DeadlineType.APPRAISAL,
    DeadlineType.FINANCING,
)
USUAL_DAY_COUNTS = (3, 10, 17, 25)
DAY_COUNTS_BY_ADDRESS = {"4128 Linden Avenue": (3, 10, 18, 35), "905 Alder Court": (3, 15, 14, 20)}
ADDRESS_WITH_OVERDUE_DEPOSIT = "905 Alder Court"


def seed_deadlines(context: SeedContext) -> None:
    transactions = context.transactions_by_address.values()
    db.session.execute(
        delete(Deadline).where(Deadline.transaction_id.in_([item.id for item in transactions]))
    )
    for transaction in transactions:
        if transaction.accepted_on and transaction.close_date:
            _seed_timeline(transaction, transaction.accepted_on, transaction.close_date)
        elif transaction.status == TransactionStatus.LISTING:
            create_listing_tasks(transaction)
        for deadline in list_transaction_deadlines(transaction):
            _mark_history(context, deadline)


def _seed_timeline(transaction: Transaction, accepted_on: date, close_date: date) -> None:
    day_counts = DAY_COUNTS_BY_ADDRESS.get(transaction.address, USUAL_DAY_COUNTS)
    periods = [
        TimelinePeriod(deadline_type=deadline_type, day_count=day_count)
        for deadline_type, day_count in zip(PERIOD_TYPES, day_counts, strict=True)
    ]
    timeline_input = TimelineInput(
        accepted_on=accepted_on,
        close_date=close_date,
        periods=[*periods, WALKTHROUGH_PERIOD],
        closing_time=time(10),
        form_override=CountingOverride(end_time=time(17)),
    )
    create_timeline(transaction, timeline_input)


def _mark_history(context: SeedContext, deadline: Deadline) -> None:
    """Complete what was due before today, and treat reminders before today as sent."""
    is_past = deadline.due_at is not None and deadline.due_at < context.get_instant(0, 0)
    if deadline.due_at and is_past and deadline.transaction.address != ADDRESS_WITH_OVERDUE_DEPOSIT:
        deadline.done_at = deadline.due_at - timedelta(hours=3)
    if deadline.remind_on and deadline.remind_on < context.get_date(0):
        deadline.reminder_pending = False
