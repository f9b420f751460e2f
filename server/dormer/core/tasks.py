from datetime import timedelta

from dormer.core.background import periodic_task
from dormer.core.idempotency import delete_expired_idempotency_records


@periodic_task(timedelta(hours=1))
def purge_idempotency_records() -> None:
    delete_expired_idempotency_records()
