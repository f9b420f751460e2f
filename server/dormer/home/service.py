from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import exists, func, select

from dormer.commissions.summary import get_pending_total
from dormer.core.clock import get_today
from dormer.core.database import db
from dormer.deadlines.access import select_agenda_deadlines
from dormer.deadlines.models import Deadline
from dormer.deadlines.scheduling import get_local_date
from dormer.offers.overviews import list_awaiting_offers
from dormer.offers.schemas import OfferSummary
from dormer.showings.overviews import list_open_showings
from dormer.showings.schemas import Showing
from dormer.transactions.access import match_visible_transactions
from dormer.transactions.models import Transaction, TransactionStatus
from dormer.users.models import User

MAX_DEADLINE_COUNT = 10
MAX_OFFER_COUNT = 5
ACTIVE_STATUSES = (TransactionStatus.LISTING, TransactionStatus.UNDER_CONTRACT)


@dataclass(frozen=True, kw_only=True)
class Home:
    has_transactions: bool
    active_transaction_count: int
    under_contract_cents: int
    pending_commission_cents: int | None
    deadlines: Sequence[Deadline]
    has_more_due_deadlines: bool
    awaiting_offers: Sequence[OfferSummary]
    open_showings: Sequence[Showing]


def get_home(user: User) -> Home:
    is_visible = match_visible_transactions(user)
    is_under_contract = Transaction.status == TransactionStatus.UNDER_CONTRACT
    has_transactions, active_transaction_count, under_contract_cents = db.session.execute(
        select(
            exists().where(is_visible).correlate(None),
            func.count(),
            func.coalesce(func.sum(Transaction.price_cents).filter(is_under_contract), 0),
        )
        .select_from(Transaction)
        .where(is_visible, Transaction.status.in_(ACTIVE_STATUSES))
    ).one()
    deadlines, has_more_due_deadlines = _list_nearest_deadlines(user)
    return Home(
        has_transactions=has_transactions,
        active_transaction_count=active_transaction_count,
        under_contract_cents=under_contract_cents,
        pending_commission_cents=get_pending_total(user),
        deadlines=deadlines,
        has_more_due_deadlines=has_more_due_deadlines,
        awaiting_offers=list_awaiting_offers(user, MAX_OFFER_COUNT),
        open_showings=list_open_showings(user),
    )


def _list_nearest_deadlines(user: User) -> tuple[Sequence[Deadline], bool]:
    """Return the nearest open deadlines, and whether any that is past due or due today was left out."""
    statement = select_agenda_deadlines(user).order_by(Deadline.due_at, Deadline.id)
    deadlines = db.session.scalars(statement.limit(MAX_DEADLINE_COUNT + 1)).all()
    return deadlines[:MAX_DEADLINE_COUNT], len(deadlines) > MAX_DEADLINE_COUNT and _is_due(
        user, deadlines[-1]
    )


def _is_due(user: User, deadline: Deadline) -> bool:
    due_on = get_local_date(deadline.due_at, deadline.transaction.timezone)
    return due_on is not None and due_on <= get_today(user.office.timezone)
