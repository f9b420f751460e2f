from datetime import timedelta

from dormer.core.background import enqueue_after_commit, periodic_task
from dormer.deadlines.reminders import SEND_BATCH_SIZE, send_due_reminders


@periodic_task(timedelta(minutes=1))
def send_deadline_reminders() -> None:
    # Every reminder of a time zone is due in the same minute, so a full batch starts the next at once.
    if send_due_reminders() == SEND_BATCH_SIZE:
        enqueue_after_commit(send_deadline_reminders)
