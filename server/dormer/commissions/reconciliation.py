"""Applies the rows of a feed or a file to a brokerage's commissions."""

from collections.abc import Sequence
from dataclasses import asdict
from uuid import UUID

from sqlalchemy import select

from dormer.commissions.matching import match_transactions
from dormer.commissions.models import AccountingConnection, Commission
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.integrations.accounting.client import CommissionStatus, FeedItem, FeedRow, RejectedRow
from dormer.users.models import User

MAX_REPORTED_ROW_COUNT = 200


def apply_rows(connection: AccountingConnection, rows: Sequence[FeedRow], *, is_complete: bool) -> set[UUID]:
    """Upsert `rows` and return the IDs of the agents whose commissions changed.

    The caller locks `connection`. If `is_complete`, the rows are everything that the accounting system has.
    """
    brokerage_id = connection.brokerage_id
    members = db.session.execute(select(User.email, User.id).filter_by(brokerage_id=brokerage_id))
    agent_ids_by_email = {member.email: member.id for member in members}
    stored_commissions = db.session.scalars(select(Commission).filter_by(brokerage_id=brokerage_id))
    commissions_by_external_id = {commission.external_id: commission for commission in stored_commissions}
    items, rejected_rows = _partition_rows(rows, agent_ids_by_email)

    changed_agent_ids = set()
    for item in items:
        commission = commissions_by_external_id.setdefault(
            item.external_id, Commission(brokerage_id=brokerage_id, external_id=item.external_id)
        )
        changed_agent_ids |= _update_commission(commission, item, agent_ids_by_email[item.agent_email])
    if is_complete:
        for commission in _list_missing_commissions(commissions_by_external_id, rows):
            changed_agent_ids.add(commission.agent_id)
            db.session.delete(commissions_by_external_id.pop(commission.external_id))
    unlinked_commissions = [
        commission
        for commission in commissions_by_external_id.values()
        if commission.transaction_id is None and not commission.is_linked_manually
    ]
    match_transactions(brokerage_id, unlinked_commissions)
    db.session.add_all(commissions_by_external_id.values())

    # Stored figures that no row confirmed must not look fresh, and an empty feed confirms no pending one.
    has_pending_commissions = any(
        commission.status == CommissionStatus.PENDING for commission in commissions_by_external_id.values()
    )
    if items or not (rows or has_pending_commissions):
        connection.synced_at = get_now()
    connection.synced_row_count = len(items)
    connection.rejected_row_count = len(rejected_rows)
    connection.rejected_rows = [asdict(row) for row in rejected_rows[:MAX_REPORTED_ROW_COUNT]]
    return changed_agent_ids


def _partition_rows(
    rows: Sequence[FeedRow], agent_ids_by_email: dict[str, UUID]
) -> tuple[list[FeedItem], list[RejectedRow]]:
    items_by_external_id: dict[str, FeedItem] = {}
    rejected_rows = []
    for row in rows:
        if isinstance(row, RejectedRow):
            rejected_rows.append(row)
        elif row.agent_email not in agent_ids_by_email:
            reason = f"No member has the email {row.agent_email}."
            rejected_rows.append(RejectedRow(row.row_number, row.external_id, reason))
        elif row.external_id in items_by_external_id:
            reason = f"Row {items_by_external_id[row.external_id].row_number} has the same ID."
            rejected_rows.append(RejectedRow(row.row_number, row.external_id, reason))
        else:
            items_by_external_id[row.external_id] = row
    return list(items_by_external_id.values()), rejected_rows


def _update_commission(commission: Commission, item: FeedItem, agent_id: UUID) -> set[UUID]:
    """Return the IDs of the agents whom the change affects: none, its agent, or also its former agent."""
    is_closed = item.status == CommissionStatus.CLOSED
    values = {
        "agent_id": agent_id,
        "transaction_external_id": item.transaction_external_id,
        "address": item.address,
        "status": item.status,
        "gross_cents": item.gross_cents,
        "agent_net_cents": item.agent_net_cents,
        # An export with one "Close date" column puts a pending item's expected date in `closed_on`.
        "expected_on": item.expected_on if is_closed else item.expected_on or item.closed_on,
        "closed_on": item.closed_on if is_closed else None,
    }
    changed_names = {name for name, value in values.items() if getattr(commission, name) != value}
    if not changed_names:
        return set()
    affected_agent_ids = {agent_id, commission.agent_id or agent_id}
    if "agent_id" in changed_names:
        commission.is_linked_manually = False
    if (
        changed_names & {"agent_id", "transaction_external_id", "address"}
        and not commission.is_linked_manually
    ):
        commission.transaction_id = None
    for name in changed_names:
        setattr(commission, name, values[name])
    commission.synced_at = get_now()
    return affected_agent_ids


def _list_missing_commissions(
    commissions_by_external_id: dict[str, Commission], rows: Sequence[FeedRow]
) -> list[Commission]:
    """Return the pending commissions that fell through. A rejected row is not missing."""
    external_ids = {row.external_id for row in rows}
    # An empty feed is more often an outage, and a row without an ID could be any commission.
    if not external_ids or None in external_ids:
        return []
    return [
        commission
        for external_id, commission in commissions_by_external_id.items()
        if commission.status == CommissionStatus.PENDING and external_id not in external_ids
    ]
