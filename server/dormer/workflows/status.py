"""Closing, cancelling and reopening. A contract starts in `contract_dates`, because it needs a timeline."""

from datetime import date

from dormer.core.clock import get_today
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.core.formatting import format_date
from dormer.deadlines.scheduling import publish_deadline_changes
from dormer.deadlines.timeline import cancel_timeline, complete_timeline
from dormer.notifications.outbox import cancel_queued_messages
from dormer.time_of_sale.checklist import list_outstanding_items
from dormer.transactions.activity import record_activity
from dormer.transactions.edit_conflicts import lock_record
from dormer.transactions.models import Transaction, TransactionStatus
from dormer.users.models import User
from dormer.workflows.signals import contract_ended


def change_status(
    transaction: Transaction,
    actor: User,
    status: TransactionStatus,
    *,
    closed_on: date | None = None,
    allows_open_items: bool = False,
) -> None:
    """Change to `status`, or do nothing if the transaction has it. The keywords apply to closing."""
    lock_record(transaction)
    if transaction.status == status:
        return
    match status:
        case TransactionStatus.LISTING:
            _return_to_active(transaction, actor)
        case TransactionStatus.UNDER_CONTRACT:
            require_status(transaction, TransactionStatus.CLOSED)
            record_activity(transaction, actor, "Reopened the transaction")
        case TransactionStatus.CLOSED:
            _close_transaction(transaction, actor, closed_on, allows_open_items)
        case TransactionStatus.CANCELLED:
            require_status(transaction, TransactionStatus.LISTING, TransactionStatus.UNDER_CONTRACT)
            _end_contract(transaction)
            record_activity(transaction, actor, "Cancelled the transaction")
    transaction.status = status
    publish_deadline_changes(transaction)


def require_status(transaction: Transaction, *allowed_statuses: TransactionStatus) -> None:
    if transaction.status not in allowed_statuses:
        raise ConflictError(
            "invalid_transaction_status",
            f"status={transaction.status} is not one of: {', '.join(allowed_statuses)}",
        )


def _return_to_active(transaction: Transaction, actor: User) -> None:
    require_status(transaction, TransactionStatus.UNDER_CONTRACT, TransactionStatus.CANCELLED)
    _end_contract(transaction)
    transaction.accepted_on = None
    transaction.close_date = None
    transaction.price_cents = transaction.pre_contract_price_cents or transaction.price_cents
    transaction.pre_contract_price_cents = None
    record_activity(transaction, actor, "Returned the transaction to active")


def _end_contract(transaction: Transaction) -> None:
    if transaction.status == TransactionStatus.UNDER_CONTRACT:
        contract_ended.send(transaction)
        cancel_timeline(transaction)
    cancel_queued_messages(transaction.id)


def _close_transaction(
    transaction: Transaction, actor: User, closed_on: date | None, allows_open_items: bool
) -> None:
    require_status(transaction, TransactionStatus.UNDER_CONTRACT)
    today = get_today(transaction.timezone)
    close_date = closed_on or min(transaction.close_date or today, today)
    if close_date > today:
        raise InvalidFieldsError({"closedOn": "Closing can’t be in the future."})
    if transaction.accepted_on and close_date < transaction.accepted_on:
        raise InvalidFieldsError({"closedOn": "Closing can’t be before acceptance."})

    # Deadlines up to the scheduled date are settled too when the closing comes early.
    transaction.close_date = max(transaction.close_date or close_date, close_date)
    complete_timeline(transaction)
    transaction.close_date = close_date

    open_labels = ", ".join(item.label for item in list_outstanding_items(transaction))
    if open_labels and not allows_open_items:
        raise ConflictError("required_items_open", f"transaction_id={transaction.id} has open required items")
    summary = f"Closed the transaction on {format_date(close_date)}"
    record_activity(
        transaction, actor, f"{summary}, with items open: {open_labels}" if open_labels else summary
    )
