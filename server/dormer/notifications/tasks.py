from datetime import timedelta

from sqlalchemy import delete, select, update

from dormer.core.background import enqueue_after_commit, periodic_task
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.notifications.delivery import deliver_outbox_message, fail_interrupted_messages
from dormer.notifications.models import Notification, OutboxMessage, OutboxStatus

DISPATCH_BATCH_SIZE = 500
FAILED_PAYLOAD_RETENTION = timedelta(days=7)
NOTIFICATION_RETENTION = timedelta(days=180)


@periodic_task(timedelta(seconds=30))
def dispatch_outbox() -> None:
    fail_interrupted_messages()
    due_message_ids = db.session.scalars(
        select(OutboxMessage.id)
        .where(OutboxMessage.status == OutboxStatus.QUEUED, OutboxMessage.due_at <= get_now())
        .order_by(OutboxMessage.due_at)
        .limit(DISPATCH_BATCH_SIZE)
    )
    for message_id in due_message_ids:
        enqueue_after_commit(deliver_outbox_message, message_id)


@periodic_task(timedelta(days=1))
def purge_notification_data() -> None:
    now = get_now()
    db.session.execute(delete(Notification).where(Notification.created_at < now - NOTIFICATION_RETENTION))
    db.session.execute(
        update(OutboxMessage)
        .where(
            OutboxMessage.status == OutboxStatus.FAILED,
            OutboxMessage.due_at < now - FAILED_PAYLOAD_RETENTION,
            OutboxMessage.encrypted_payload.is_not(None),
        )
        .values(encrypted_payload=None)
    )
