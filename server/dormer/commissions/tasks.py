from datetime import timedelta

from dormer.commissions.sync import select_due_connections, sync_commissions
from dormer.core.background import enqueue_after_commit, periodic_task
from dormer.core.database import db


@periodic_task(timedelta(minutes=1))
def enqueue_due_commission_syncs() -> None:
    for connection in db.session.scalars(select_due_connections()):
        enqueue_after_commit(sync_commissions, connection.id)
