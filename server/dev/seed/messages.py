from sqlalchemy import select

from dev.seed.context import SeedContext
from dormer.core.database import db
from dormer.messages.models import MessageKind
from dormer.messages.schemas import ClientMessageInput, LoggedShowingInput
from dormer.messages.service import queue_message
from dormer.messages.showing_log import create_logged_showing
from dormer.notifications.models import OutboxChannel, OutboxFailure, OutboxMessage, OutboxStatus
from dormer.showings.models import ClientInterest
from dormer.transactions.models import Party

# Day offset, the showing agent, interest and feedback.
SHOWINGS = [
    (-9, "Open house", None, None),
    (-4, "Lena Hart, Summit Realty", ClientInterest.MEDIUM, "Liked the lot, but the kitchen felt dated."),
    (-1, "Sam Ortiz, Riverbend Homes", ClientInterest.HIGH, "They loved the porch and want a second look."),
]


def seed_messages(context: SeedContext) -> None:
    listing = context.transactions_by_address["26 Birch Hollow Road"]
    for day_offset, shown_by, client_interest, feedback in SHOWINGS:
        showing_input = LoggedShowingInput(
            shown_on=context.get_date(day_offset),
            shown_by=shown_by,
            client_interest=client_interest,
            feedback=feedback,
        )
        create_logged_showing(listing, showing_input)

    seller = db.session.scalars(
        select(Party).filter_by(transaction_id=listing.id, name="Ellen Thorsen")
    ).one()

    def queue_for_tomorrow(kind: MessageKind, note: str) -> OutboxMessage:
        message_input = ClientMessageInput(
            party_id=seller.id,
            kind=kind,
            channel=OutboxChannel.EMAIL,
            note=note,
            send_at=context.get_instant(1, 9),
        )
        return queue_message(context.agent, listing, message_input).outbox_message

    sent_report = queue_for_tomorrow(MessageKind.ACTIVITY_REPORT, "A strong week. Let’s talk on Friday.")
    sent_report.status, sent_report.sent_at = OutboxStatus.SENT, context.get_instant(-2, 16)
    failed_reminder = queue_for_tomorrow(MessageKind.REMINDER, "Please leave the garage unlocked.")
    failed_reminder.status, failed_reminder.failure = OutboxStatus.FAILED, OutboxFailure.NOT_ACCEPTED
    failed_reminder.due_at = context.get_instant(-1, 10)
    queue_for_tomorrow(MessageKind.REMINDER, "The second showing is at 4:00 PM today. Lights on, please!")
