from dev.seed.context import SeedContext
from dormer.core.formatting import format_instant
from dormer.deadlines.timeline import list_timeline_deadlines
from dormer.notifications.inbox import add_inbox_notification
from dormer.notifications.kinds import NotificationKind
from dormer.transactions.models import TransactionStatus


def seed_notifications(context: SeedContext) -> None:
    """Add the reminders of the days before today. Those of finished deadlines are read."""
    for transaction in context.transactions_by_address.values():
        if transaction.status != TransactionStatus.UNDER_CONTRACT:
            continue
        for deadline in list_timeline_deadlines(transaction):
            if not (deadline.due_at and deadline.remind_on and deadline.remind_on < context.get_date(0)):
                continue
            notification = add_inbox_notification(
                context.agent,
                NotificationKind.DEADLINE_REMINDER,
                f"{deadline.title}: {transaction.address}",
                f"Due {format_instant(deadline.due_at, transaction.timezone)}.",
                f"/deadlines/{deadline.id}",
            )
            notification.created_at = context.get_instant((deadline.remind_on - context.get_date(0)).days, 9)
            notification.read_at = deadline.done_at
