"""Starts a contract and moves its dates, keeping the transaction and its timeline in step."""

from collections.abc import Sequence
from datetime import date

from dormer.core.errors import ConflictError
from dormer.core.formatting import format_cents, format_date
from dormer.deadlines.counting_rules import CountingOverride
from dormer.deadlines.timeline import create_timeline, move_timeline
from dormer.deadlines.timeline_schemas import ContractDates, TimelineInput, TimelinePeriod
from dormer.time_of_sale.service import apply_rules
from dormer.transactions.activity import record_activity
from dormer.transactions.edit_conflicts import lock_record
from dormer.transactions.models import Transaction, TransactionStatus
from dormer.users.models import User
from dormer.workflows.status import require_status


def put_under_contract(
    transaction: Transaction, actor: User, timeline_input: TimelineInput, price_cents: int | None = None
) -> None:
    """Repeating the call changes nothing. Other dates or another price are a 409 `already_under_contract`."""
    lock_record(transaction)
    accepted_on, close_date = timeline_input.accepted_on, timeline_input.close_date
    price_cents = price_cents or transaction.price_cents
    if transaction.status == TransactionStatus.UNDER_CONTRACT:
        current_terms = (transaction.accepted_on, transaction.close_date, transaction.price_cents)
        if current_terms != (accepted_on, close_date, price_cents):
            raise ConflictError("already_under_contract", f"transaction_id={transaction.id} has other terms")
        return
    require_status(transaction, TransactionStatus.LISTING)

    create_timeline(transaction, timeline_input)
    transaction.status = TransactionStatus.UNDER_CONTRACT
    transaction.accepted_on = accepted_on
    transaction.close_date = close_date
    transaction.pre_contract_price_cents = transaction.price_cents
    transaction.price_cents = price_cents
    transaction.requires_retention = True
    apply_rules(transaction)
    record_activity(
        transaction,
        actor,
        f"Marked under contract at {format_cents(price_cents)}: "
        f"accepted {format_date(accepted_on)}, closing {format_date(close_date)}",
    )


def move_contract_dates(
    transaction: Transaction,
    actor: User,
    accepted_on: date,
    close_date: date,
    changed_periods: Sequence[TimelinePeriod] = (),
    form_override: CountingOverride | None = None,
) -> None:
    """Set both dates and count the open deadlines again. See `move_timeline` for the last two parameters."""
    lock_record(transaction)
    require_status(transaction, TransactionStatus.UNDER_CONTRACT)
    dates = ContractDates(accepted_on=accepted_on, close_date=close_date)
    move_timeline(transaction, dates, changed_periods, form_override)
    _record_move(transaction, actor, "acceptance", transaction.accepted_on, accepted_on)
    _record_move(transaction, actor, "closing", transaction.close_date, close_date)
    transaction.accepted_on = accepted_on
    transaction.close_date = close_date


def _record_move(
    transaction: Transaction, actor: User, label: str, old_date: date | None, new_date: date
) -> None:
    if old_date != new_date:
        origin = f" from {format_date(old_date)}" if old_date else ""
        record_activity(transaction, actor, f"Moved {label}{origin} to {format_date(new_date)}")
