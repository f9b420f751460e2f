"""Lists commissions and links them to transactions."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import and_, func, select, update

from dormer.commissions.access import match_visible_commissions
from dormer.commissions.connections import get_accounting_connection
from dormer.commissions.models import Commission
from dormer.commissions.schemas import CommissionEntry, CommissionPage, CommissionQuery
from dormer.commissions.summary import match_month
from dormer.core.database import db
from dormer.core.pagination import paginate
from dormer.integrations.accounting.client import CommissionStatus
from dormer.transactions.access import get_visible_transaction, match_visible_transactions
from dormer.transactions.models import Transaction
from dormer.users.models import User


def list_commissions(user: User, query: CommissionQuery) -> CommissionPage:
    """Pending commissions run from the soonest, others from the latest. Undated ones come last."""
    statement = select(Commission.id).where(match_visible_commissions(user, only_own=query.only_own))
    if query.status:
        statement = statement.where(Commission.status == query.status)
    if query.month:
        statement = statement.where(match_month(query.month))
    is_descending = query.status != CommissionStatus.PENDING
    sort_date = func.coalesce(Commission.effective_on, date.min if is_descending else date.max)
    page = paginate(statement, [sort_date, Commission.id], query.cursor, descending=is_descending)
    synced_at = get_accounting_connection(user.brokerage_id).synced_at
    return CommissionPage(_load_entries(user, page.items), page.next_cursor, synced_at)


def link_transaction(user: User, commission: Commission, transaction_id: UUID | None) -> CommissionEntry:
    """Link by hand, or unlink if `transaction_id` is None."""
    if transaction_id is not None:
        get_visible_transaction(user, transaction_id)
    if commission.transaction_external_id:
        _move_external_id(commission, transaction_id)
    commission.transaction_id = transaction_id
    commission.is_linked_manually = True
    return _load_entries(user, [commission.id])[0]


def _move_external_id(commission: Commission, transaction_id: UUID | None) -> None:
    """Give the transaction the accounting system's ID, so that later items of the sale match it."""
    external_id = commission.transaction_external_id
    # `updated_at` is kept, so that this does not conflict with an edit that is queued on a phone.
    statement = update(Transaction).values(updated_at=Transaction.updated_at)
    db.session.execute(
        statement.filter_by(id=commission.transaction_id, external_id=external_id).values(external_id=None)
    )
    db.session.execute(
        statement.filter_by(id=transaction_id, external_id=None).values(external_id=external_id)
    )


def _load_entries(user: User, commission_ids: Sequence[UUID]) -> list[CommissionEntry]:
    rows = db.session.execute(
        select(Commission, User.name, Transaction.id, Transaction.address)
        .join(User, User.id == Commission.agent_id)
        .outerjoin(
            Transaction, and_(Transaction.id == Commission.transaction_id, match_visible_transactions(user))
        )
        .where(Commission.id.in_(commission_ids))
    )
    entries_by_id = {
        commission.id: CommissionEntry(
            id=commission.id,
            external_id=commission.external_id,
            agent_id=commission.agent_id,
            agent_name=agent_name,
            transaction_id=transaction_id,
            address=transaction_address or commission.address,
            status=commission.status,
            gross_cents=commission.gross_cents,
            agent_net_cents=commission.agent_net_cents,
            expected_on=commission.expected_on,
            closed_on=commission.closed_on,
            effective_on=commission.effective_on,
        )
        for commission, agent_name, transaction_id, transaction_address in rows
    }
    # A sync can remove a commission between the two queries.
    return [
        entries_by_id[commission_id] for commission_id in commission_ids if commission_id in entries_by_id
    ]
