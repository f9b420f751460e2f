"""Reads a brokerage's feed when its `sync_due_at` has passed."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import Select, select

from dormer.brokerages.models import Brokerage
from dormer.commissions.models import AccountingConnection
from dormer.commissions.reconciliation import apply_rows
from dormer.core.background import background_task, enqueue_after_commit
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.encryption import decrypt_secret
from dormer.core.realtime import emit_to_user
from dormer.integrations.accounting.client import AccountingConfiguration, AccountingError
from dormer.integrations.registry import get_integrations
from dormer.users.models import Role, User

SYNC_INTERVAL = timedelta(minutes=15)
# Limits the load that a whole brokerage's pulls put on its accounting system.
MIN_SYNC_INTERVAL = timedelta(seconds=10)

logger = structlog.get_logger()


def select_due_connections() -> Select[AccountingConnection]:
    return (
        select(AccountingConnection)
        .join(Brokerage)
        .where(
            AccountingConnection.sync_due_at <= get_now(),
            Brokerage.subscription_active,
            Brokerage.commissions_enabled,
        )
    )


def request_sync(user: User) -> None:
    """Sync now, unless a sync holds the lock or has just finished."""
    connection = db.session.scalar(
        select(AccountingConnection)
        .filter_by(brokerage_id=user.brokerage_id)
        .where(AccountingConnection.sync_due_at <= get_now() + SYNC_INTERVAL - MIN_SYNC_INTERVAL)
        .with_for_update(skip_locked=True)
    )
    if connection is not None:
        schedule_sync(connection, user)


def schedule_sync(connection: AccountingConnection, requester: User) -> None:
    connection.sync_due_at = get_now()
    enqueue_after_commit(sync_commissions, connection.id, requester.id)


@background_task
def sync_commissions(connection_id: UUID, requester_id: UUID | None = None) -> None:
    """A failure leaves every commission as it was. Running this twice reads the feed once."""
    connection = db.session.scalar(
        select_due_connections()
        .where(AccountingConnection.id == connection_id)
        .with_for_update(of=AccountingConnection, skip_locked=True)
    )
    if connection is None or connection.feed_url is None or connection.encrypted_token is None:
        return
    configuration = AccountingConfiguration(connection.feed_url, decrypt_secret(connection.encrypted_token))
    recipient_ids = {requester_id} if requester_id else set()
    try:
        rows = get_integrations().create_accounting_client(configuration).fetch_rows()
    except AccountingError as error:
        logger.warning("commission_sync_failed", brokerage_id=str(connection.brokerage_id), reason=str(error))
        connection.failed_at, connection.failure = get_now(), error.failure
    else:
        recipient_ids |= apply_rows(connection, rows, is_complete=True)
        connection.failed_at = connection.failure = None
    connection.sync_due_at = get_now() + SYNC_INTERVAL
    publish_sync(connection.brokerage_id, recipient_ids)


def publish_sync(brokerage_id: UUID, user_ids: set[UUID]) -> None:
    """Send `commission:synced` to `user_ids` and to the admins, who see everyone's commissions."""
    admin_ids = db.session.scalars(
        select(User.id).filter_by(brokerage_id=brokerage_id, role=Role.ADMIN, active=True)
    )
    for user_id in user_ids.union(admin_ids):
        emit_to_user(user_id, "commission:synced")
