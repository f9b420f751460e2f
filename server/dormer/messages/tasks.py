from datetime import timedelta

from dormer.core.background import enqueue_after_commit, periodic_task
from dormer.core.database import db
from dormer.messages.dispatch import dispatch_client_message, select_due_outbox_messages
from dormer.messages.models import ClientMessage
from dormer.notifications.models import OutboxMessage

DISPATCH_BATCH_SIZE = 500


@periodic_task(timedelta(seconds=30))
def dispatch_due_client_messages() -> None:
    statement = select_due_outbox_messages().with_only_columns(ClientMessage.id)
    for message_id in db.session.scalars(statement.order_by(OutboxMessage.due_at).limit(DISPATCH_BATCH_SIZE)):
        enqueue_after_commit(dispatch_client_message, message_id)
