"""Deleting, archiving and restoring."""

from dormer.core.audit import record_audit_event
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.deadlines.scheduling import publish_deadline_changes
from dormer.documents.service import delete_transaction_documents
from dormer.notifications.outbox import cancel_queued_messages
from dormer.transactions.activity import record_activity
from dormer.transactions.edit_conflicts import lock_record
from dormer.transactions.models import Transaction
from dormer.users.models import User
from dormer.workflows.signals import transaction_deleted


def delete_transaction(transaction: Transaction, actor: User) -> None:
    """Delete the transaction with everything on it, or archive it if it `requires_retention`."""
    lock_record(transaction)
    transaction_deleted.send(transaction)
    cancel_queued_messages(transaction.id)
    publish_deadline_changes(transaction)
    if transaction.requires_retention:
        transaction.archived_at = get_now()
        record_activity(transaction, actor, "Archived the transaction")
        _audit_change(transaction, actor, "archive", "Archived")
    else:
        _audit_change(transaction, actor, "delete", "Deleted")
        delete_transaction_documents(transaction)
        db.session.flush()
        db.session.delete(transaction)


def restore_transaction(transaction: Transaction, admin: User) -> None:
    transaction.archived_at = None
    record_activity(transaction, admin, "Restored the transaction")
    _audit_change(transaction, admin, "restore", "Restored")
    publish_deadline_changes(transaction)


def _audit_change(transaction: Transaction, actor: User, action: str, verb: str) -> None:
    record_audit_event(
        transaction.brokerage_id,
        actor.id,
        f"transaction.{action}",
        f"{verb} the transaction {transaction.address}",
        transaction_id=str(transaction.id),
    )
