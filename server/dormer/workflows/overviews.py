"""Transactions with their owner, progress and next deadline. Each read is one query."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, and_, func, select, true
from sqlalchemy.orm import Bundle

from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.core.pagination import Page, paginate
from dormer.core.search import match_search_terms
from dormer.deadlines.models import Deadline, match_open_deadlines
from dormer.transactions.access import match_archived_transactions, match_visible_transactions
from dormer.transactions.models import STATUSES_BY_PRIORITY, Transaction
from dormer.transactions.schemas import TransactionSchema
from dormer.users.models import User
from dormer.workflows.schemas import (
    ArchivedTransactionQuery,
    TransactionCounts,
    TransactionFilter,
    TransactionQuery,
)

# A row with the attributes of `TransactionOverviewSchema`.
TransactionOverview = Row[Any]


def _select_overviews() -> Select[Any]:
    of_transaction = Deadline.transaction_id == Transaction.id
    progress = (
        select(
            func.count().label("deadline_count"), func.count(Deadline.done_at).label("done_deadline_count")
        )
        .where(of_transaction, Deadline.cancelled_at.is_(None))
        .lateral()
    )
    next_deadline = (
        select(
            Deadline.title.label("next_deadline_title"),
            Deadline.deadline_type.label("next_deadline_type"),
            Deadline.due_at.label("next_deadline_due_at"),
        )
        .where(of_transaction, match_open_deadlines())
        .order_by(Deadline.due_at, Deadline.title)
        .limit(1)
        .lateral()
    )
    owner_name = select(User.name).where(User.id == Transaction.owner_id).label("owner_name")
    columns = [getattr(Transaction, name) for name in (*TransactionSchema().fields, "archived_at")]
    overview = Bundle[Any]("overview", *columns, owner_name, *progress.c, *next_deadline.c)
    return select(overview).select_from(Transaction).join(progress, true()).outerjoin(next_deadline, true())


# Built once, because building it takes longer than running it.
OVERVIEW_STATEMENT = _select_overviews()


def get_overview(user: User, transaction_id: UUID) -> TransactionOverview:
    statement = OVERVIEW_STATEMENT.where(match_visible_transactions(user), Transaction.id == transaction_id)
    overview: TransactionOverview | None = db.session.scalar(statement)
    return require_found(overview, f"transaction_id={transaction_id}")


def list_overviews(user: User, query: TransactionQuery) -> Page[TransactionOverview]:
    statement = OVERVIEW_STATEMENT.where(_match_filter(user, query))
    if query.status:
        # By priority rather than status, because the list's indexes have that column.
        statement = statement.where(
            Transaction.status_priority == STATUSES_BY_PRIORITY.index(query.status) + 1
        )
    sort_columns = [Transaction.status_priority, Transaction.created_at, Transaction.id]
    return paginate(statement, sort_columns, query.cursor, descending=True)


def list_archived_overviews(admin: User, query: ArchivedTransactionQuery) -> Page[TransactionOverview]:
    statement = OVERVIEW_STATEMENT.where(
        match_archived_transactions(admin), match_search_terms(Transaction.search_text, query.search)
    )
    return paginate(statement, [Transaction.archived_at, Transaction.id], query.cursor, descending=True)


def count_by_status(user: User, transaction_filter: TransactionFilter) -> TransactionCounts:
    statement = select(Transaction.status, func.count()).where(_match_filter(user, transaction_filter))
    rows = db.session.execute(statement.group_by(Transaction.status))
    return TransactionCounts(**{status.value: row_count for status, row_count in rows})


def _match_filter(user: User, transaction_filter: TransactionFilter) -> ColumnElement[bool]:
    conditions = [
        match_visible_transactions(user),
        match_search_terms(Transaction.search_text, transaction_filter.search),
    ]
    if transaction_filter.owner_id:
        conditions.append(Transaction.owner_id == transaction_filter.owner_id)
    if transaction_filter.office_id:
        conditions.append(Transaction.office_id == transaction_filter.office_id)
    return and_(*conditions)
