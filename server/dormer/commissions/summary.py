"""Totals by status and by month."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from sqlalchemy import ColumnElement, Date, and_, cast, func, select

from dormer.commissions.access import match_visible_commissions
from dormer.commissions.connections import get_accounting_connection
from dormer.commissions.models import AccountingConnection, Commission
from dormer.commissions.schemas import CommissionMonth, CommissionSummary, CommissionTotals
from dormer.core.clock import get_today
from dormer.core.database import db
from dormer.integrations.accounting.client import CommissionStatus
from dormer.users.models import User

CHART_MONTH_COUNT = 7
MAX_FUTURE_MONTH_COUNT = 3

MONTH_START = cast(func.date_trunc("month", Commission.effective_on), Date)


@dataclass(frozen=True)
class Subtotal:
    status: CommissionStatus
    month_start: date | None
    net_cents: int
    commission_count: int


def match_month(day: date) -> ColumnElement[bool]:
    return and_(
        Commission.effective_on >= _get_month_start(day, 0),
        Commission.effective_on < _get_month_start(day, 1),
    )


def get_pending_total(user: User) -> int | None:
    """Return the pending cents, or None if the feature is off or the brokerage has never synced."""
    if not user.brokerage.commissions_enabled:
        return None
    pending_cents = select(func.coalesce(func.sum(Commission.agent_net_cents), 0)).where(
        match_visible_commissions(user), Commission.status == CommissionStatus.PENDING
    )
    total = db.session.scalar(
        select(pending_cents.scalar_subquery()).where(
            AccountingConnection.brokerage_id == user.brokerage_id,
            AccountingConnection.synced_at.is_not(None),
        )
    )
    return None if total is None else int(total)


def get_commission_summary(user: User, *, only_own: bool) -> CommissionSummary:
    rows = db.session.execute(
        select(Commission.status, MONTH_START, func.sum(Commission.agent_net_cents), func.count())
        .where(match_visible_commissions(user, only_own=only_own))
        .group_by(Commission.status, MONTH_START)
    )
    subtotals = [
        Subtotal(status, month_start, int(net_cents), count) for status, month_start, net_cents, count in rows
    ]
    today = get_today(user.office.timezone)
    year_subtotals = [
        subtotal for subtotal in subtotals if subtotal.month_start and subtotal.month_start.year == today.year
    ]
    connection = get_accounting_connection(user.brokerage_id)
    return CommissionSummary(
        totals=_sum_subtotals(subtotals),
        year_to_date_cents=_sum_subtotals(year_subtotals).closed_cents,
        months=[
            CommissionMonth(
                month_start,
                _sum_subtotals([subtotal for subtotal in subtotals if subtotal.month_start == month_start]),
            )
            for month_start in _list_chart_months(today, subtotals)
        ],
        synced_at=connection.synced_at,
        is_syncing=connection.is_syncing,
        has_sync_failed=connection.failure is not None,
    )


def _sum_subtotals(subtotals: Sequence[Subtotal]) -> CommissionTotals:
    pending = [subtotal for subtotal in subtotals if subtotal.status == CommissionStatus.PENDING]
    closed = [subtotal for subtotal in subtotals if subtotal.status == CommissionStatus.CLOSED]
    return CommissionTotals(
        pending_cents=sum(subtotal.net_cents for subtotal in pending),
        pending_count=sum(subtotal.commission_count for subtotal in pending),
        closed_cents=sum(subtotal.net_cents for subtotal in closed),
        closed_count=sum(subtotal.commission_count for subtotal in closed),
    )


def _list_chart_months(today: date, subtotals: Sequence[Subtotal]) -> list[date]:
    """Return month starts that end with this month, or with the last upcoming one that has a commission."""
    month_starts = {subtotal.month_start for subtotal in subtotals}
    last_offset = max(
        (
            offset
            for offset in range(MAX_FUTURE_MONTH_COUNT + 1)
            if _get_month_start(today, offset) in month_starts
        ),
        default=0,
    )
    return [_get_month_start(today, last_offset - index) for index in reversed(range(CHART_MONTH_COUNT))]


def _get_month_start(today: date, month_offset: int) -> date:
    year_offset, month_index = divmod(today.month - 1 + month_offset, 12)
    return date(today.year + year_offset, month_index + 1, 1)
