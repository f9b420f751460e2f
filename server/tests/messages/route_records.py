from datetime import timedelta

from dormer.core.clock import get_now
from dormer.core.database import commit_session, insert_record
from dormer.messages.models import LoggedShowing, MessageKind
from dormer.messages.schemas import ClientMessageInput
from dormer.messages.service import queue_message
from dormer.notifications.models import OutboxChannel
from tests.transactions.factories import PartyFactory, TransactionFactory


def create_message(member):
    transaction = TransactionFactory(owner=member)
    party = PartyFactory(transaction=transaction, email="jordan@mail.example")
    message_input = ClientMessageInput(
        party_id=party.id,
        kind=MessageKind.REMINDER,
        channel=OutboxChannel.EMAIL,
        note="Bring your ID.",
        send_at=get_now() + timedelta(days=1),
    )
    message = queue_message(member, transaction, message_input)
    commit_session()
    return message.id


def create_logged_showing(member):
    transaction = TransactionFactory(owner=member, side="seller")
    showing = insert_record(
        LoggedShowing(
            brokerage_id=member.brokerage_id, transaction_id=transaction.id, shown_on=get_now().date()
        )
    )
    commit_session()
    return showing.id


OWNED_RECORDS = {"client_message_id": create_message, "logged_showing_id": create_logged_showing}
