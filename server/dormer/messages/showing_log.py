"""A listing's showings: those that its agent entered, and its completed showing requests."""

from datetime import timedelta

from sqlalchemy import false, select, true, union_all

from dormer.core.clock import get_today
from dormer.core.database import db, insert_record
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.messages.content import ReportFigure
from dormer.messages.models import LoggedShowing
from dormer.messages.schemas import LoggedShowingInput, ShowingLog, ShowingLogEntry
from dormer.showings.models import ShowingRequest, ShowingStatus
from dormer.transactions.models import Transaction, TransactionSide
from dormer.users.models import User

DEFAULT_PERIOD_DAYS = 7


def require_seller_side(transaction: Transaction) -> None:
    if transaction.side != TransactionSide.SELLER:
        raise ConflictError("not_a_listing", f"transaction_id={transaction.id} has side={transaction.side}")


def get_showing_log(transaction: Transaction, period_days: int = DEFAULT_PERIOD_DAYS) -> ShowingLog:
    """The period is the last `period_days` days, including today."""
    entries = _list_entries(transaction)
    period_start_on = get_today(transaction.timezone) - timedelta(days=period_days - 1)
    period_count = sum(entry.shown_on >= period_start_on for entry in entries)
    figures = [
        ReportFigure(period_count, f"Showings, last {period_days} days"),
        ReportFigure(len(entries), "Showings in all"),
    ]
    if transaction.days_on_market is not None:
        figures.append(ReportFigure(transaction.days_on_market, "Days on market"))
    return ShowingLog(entries=entries, figures=figures)


def create_logged_showing(transaction: Transaction, showing_input: LoggedShowingInput) -> None:
    require_seller_side(transaction)
    showing = LoggedShowing(brokerage_id=transaction.brokerage_id, transaction_id=transaction.id)
    update_logged_showing(showing, showing_input)
    insert_record(showing)


def update_logged_showing(showing: LoggedShowing, showing_input: LoggedShowingInput) -> None:
    if showing_input.shown_on > get_today(db.session.get_one(Transaction, showing.transaction_id).timezone):
        raise InvalidFieldsError({"shownOn": "Choose today or an earlier date."})
    showing.shown_on, showing.shown_by = showing_input.shown_on, showing_input.shown_by
    showing.feedback, showing.client_interest = showing_input.feedback or None, showing_input.client_interest


def _list_entries(transaction: Transaction) -> list[ShowingLogEntry]:
    logged_showings = select(
        LoggedShowing.id,
        LoggedShowing.shown_on,
        LoggedShowing.shown_by,
        LoggedShowing.feedback,
        LoggedShowing.client_interest,
        true().label("is_editable"),
    ).where(LoggedShowing.transaction_id == transaction.id)
    completed_requests = (
        select(
            ShowingRequest.id,
            ShowingRequest.window_start_on,
            User.name,
            ShowingRequest.feedback,
            ShowingRequest.client_interest,
            false(),
        )
        .outerjoin(User, User.id == ShowingRequest.assignee_id)
        .where(
            ShowingRequest.transaction_id == transaction.id, ShowingRequest.status == ShowingStatus.COMPLETED
        )
    )
    entries = union_all(logged_showings, completed_requests).subquery()
    rows = db.session.execute(select(entries).order_by(entries.c.shown_on.desc(), entries.c.id)).mappings()
    return [ShowingLogEntry(**row) for row in rows]
