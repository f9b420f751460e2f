"""What an admin does with the brokerage's accounting connection."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from dormer.commissions.models import AccountingConnection
from dormer.commissions.reconciliation import apply_rows
from dormer.commissions.schemas import AccountingConnectionInput
from dormer.commissions.sync import publish_sync, schedule_sync
from dormer.core.audit import record_audit_event
from dormer.core.database import db
from dormer.core.encryption import encrypt_secret
from dormer.files.thread_pool import run_in_thread
from dormer.integrations.accounting.export_file import read_export_file
from dormer.users.models import User


def get_accounting_connection(brokerage_id: UUID) -> AccountingConnection:
    """Return the stored connection, or a blank unsaved one if the brokerage has never synced."""
    connection = db.session.scalar(_select_connection(brokerage_id))
    return connection or AccountingConnection(synced_row_count=0, rejected_row_count=0, rejected_rows=[])


def connect_feed(admin: User, connection_input: AccountingConnectionInput) -> AccountingConnection:
    connection = _lock_connection(admin.brokerage_id)
    connection.feed_url = connection_input.feed_url
    connection.encrypted_token = encrypt_secret(connection_input.token)
    connection.failed_at = connection.failure = None
    schedule_sync(connection, admin)
    record_audit_event(admin.brokerage_id, admin.id, "accounting.connect", "Connected the accounting feed")
    return connection


def disconnect_feed(admin: User) -> AccountingConnection:
    """The commissions that were already synced stay."""
    connection = _lock_connection(admin.brokerage_id)
    connection.feed_url = connection.encrypted_token = None
    connection.sync_due_at = connection.failed_at = connection.failure = None
    record_audit_event(
        admin.brokerage_id, admin.id, "accounting.disconnect", "Disconnected the accounting feed"
    )
    return connection


def import_export_file(admin: User, content: bytes) -> AccountingConnection:
    rows = run_in_thread(read_export_file, content)
    connection = _lock_connection(admin.brokerage_id)
    publish_sync(admin.brokerage_id, apply_rows(connection, rows, is_complete=False))
    record_audit_event(
        admin.brokerage_id, admin.id, "accounting.import", "Uploaded a commission file", row_count=len(rows)
    )
    return connection


def _select_connection(brokerage_id: UUID) -> Select[AccountingConnection]:
    return select(AccountingConnection).filter_by(brokerage_id=brokerage_id)


def _lock_connection(brokerage_id: UUID) -> AccountingConnection:
    db.session.execute(
        insert(AccountingConnection).values(brokerage_id=brokerage_id).on_conflict_do_nothing()
    )
    return db.session.scalars(_select_connection(brokerage_id).with_for_update()).one()
