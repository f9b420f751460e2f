from collections.abc import Sequence
from datetime import date, datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm.attributes import set_committed_value

from dormer.core.clock import get_now, get_today
from dormer.core.database import db
from dormer.core.errors import InvalidFieldsError
from dormer.core.formatting import format_date, format_instant
from dormer.core.pagination import Page, paginate
from dormer.deadlines.access import select_agenda_deadlines
from dormer.deadlines.models import Deadline, DeadlineAnchor, DeadlineType
from dormer.deadlines.scheduling import get_local_date, publish_deadline_changes, schedule_deadline
from dormer.deadlines.schemas import DeadlineChanges, DeadlineInput
from dormer.deadlines.timeline_plan import count_period, get_stored_period, get_stored_rule
from dormer.transactions.activity import record_activity
from dormer.transactions.edit_conflicts import require_unchanged
from dormer.transactions.models import Transaction
from dormer.users.models import User

# Bounds the list of one transaction, which is a single page so that the phone can store all of it.
MAX_DEADLINES_PER_TRANSACTION = 200


def list_transaction_deadlines(transaction: Transaction) -> Sequence[Deadline]:
    statement = select(Deadline).filter_by(transaction_id=transaction.id)
    deadlines = db.session.scalars(statement.order_by(Deadline.due_at, Deadline.title)).all()
    for deadline in deadlines:
        set_committed_value(deadline, "transaction", transaction)
    return deadlines


def list_agenda_deadlines(user: User, cursor: str | None) -> Page[Deadline]:
    return paginate(select_agenda_deadlines(user), [Deadline.due_at, Deadline.id], cursor)


def create_deadline(transaction: Transaction, actor: User, deadline_input: DeadlineInput) -> Deadline:
    deadline_count = db.session.scalar(select(func.count()).where(Deadline.transaction_id == transaction.id))
    if (deadline_count or 0) >= MAX_DEADLINES_PER_TRANSACTION:
        message = f"A transaction can have {MAX_DEADLINES_PER_TRANSACTION} deadlines. Delete one first."
        raise InvalidFieldsError({"title": message})
    deadline = Deadline(
        id=deadline_input.id or uuid4(),
        brokerage_id=transaction.brokerage_id,
        transaction=transaction,
        title=deadline_input.title,
        remind_days_before=deadline_input.remind_days_before,
    )
    schedule_deadline(transaction, deadline, deadline_input.due_at)
    db.session.add(deadline)
    due_text = format_instant(deadline_input.due_at, transaction.timezone)
    record_activity(transaction, actor, f"Added “{deadline.title}”, due {due_text}")
    publish_deadline_changes(transaction)
    return deadline


def update_deadline(deadline: Deadline, actor: User, changes: DeadlineChanges) -> Deadline:
    transaction = deadline.transaction
    require_unchanged(deadline, changes["updated_at"])
    # Reloading the locked row unloads its relationship.
    set_committed_value(deadline, "transaction", transaction)

    if changes.get("title", deadline.title) != deadline.title:
        record_activity(transaction, actor, f"Renamed “{deadline.title}” to “{changes['title']}”")
        deadline.title = changes["title"]
    if changes.get("document_received_on", deadline.document_received_on) != deadline.document_received_on:
        _set_document_receipt(deadline, actor, changes["document_received_on"])
    if changes.get("due_at", deadline.due_at) != deadline.due_at:
        _set_due_at(deadline, actor, changes["due_at"])
    if changes.get("remind_days_before", deadline.remind_days_before) != deadline.remind_days_before:
        deadline.remind_days_before = changes["remind_days_before"]
        schedule_deadline(transaction, deadline, deadline.due_at)
    if changes.get("done", deadline.done) != deadline.done:
        deadline.done_at = get_now() if changes["done"] else None
        record_activity(
            transaction, actor, f"{'Completed' if deadline.done else 'Reopened'} “{deadline.title}”"
        )
    publish_deadline_changes(transaction)
    return deadline


def delete_deadline(deadline: Deadline, actor: User) -> None:
    record_activity(deadline.transaction, actor, f"Deleted “{deadline.title}”")
    db.session.delete(deadline)
    publish_deadline_changes(deadline.transaction)


def _set_due_at(deadline: Deadline, actor: User, due_at: datetime) -> None:
    transaction = deadline.transaction
    local_due_at = due_at.astimezone(ZoneInfo(transaction.timezone))
    is_same_date = local_due_at.date() == get_local_date(deadline.due_at, transaction.timezone)
    is_closing = deadline.deadline_type == DeadlineType.CLOSING
    if is_closing and not is_same_date:
        raise InvalidFieldsError({"dueAt": "Use Move dates to change the day of closing."})

    if is_same_date:
        # A new time of day alone keeps the deadline attached to its anchor.
        deadline.end_time = local_due_at.time()
    else:
        deadline.manually_edited = deadline.anchor is not None
        deadline.explanation = f"Set by {actor.name}." if deadline.anchor else None
    schedule_deadline(transaction, deadline, due_at)
    due_text = format_instant(due_at, transaction.timezone)
    record_activity(transaction, actor, f"Moved “{deadline.title}” to {due_text}")


def _set_document_receipt(deadline: Deadline, actor: User, received_on: date | None) -> None:
    transaction = deadline.transaction
    if deadline.anchor != DeadlineAnchor.DOCUMENT:
        raise InvalidFieldsError({"documentReceivedOn": "This deadline doesn’t wait for a document."})
    if received_on and received_on > get_today(transaction.timezone):
        raise InvalidFieldsError({"documentReceivedOn": "Choose today or an earlier day."})
    deadline.document_received_on = received_on
    deadline.manually_edited = False
    due_at, deadline.explanation = count_period(
        transaction, get_stored_period(deadline), get_stored_rule(deadline), received_on
    )
    schedule_deadline(transaction, deadline, due_at)
    state = f"received on {format_date(received_on)}" if received_on else "not received"
    record_activity(transaction, actor, f"Marked the {deadline.document_name or 'document'} as {state}")
