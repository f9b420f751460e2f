from sqlalchemy import select

from dormer.core.pagination import Page, paginate
from dormer.messages.content import MESSAGE_CONTENT_ADAPTER
from dormer.messages.eligibility import BLOCK_EXPLANATIONS
from dormer.messages.models import ClientMessage
from dormer.messages.schemas import ClientMessageOverview, ClientMessageQuery, MessageStatus
from dormer.notifications.delivery import FAILURE_EXPLANATIONS
from dormer.notifications.models import OutboxFailure, OutboxStatus
from dormer.transactions.models import Transaction


def list_messages(transaction: Transaction, query: ClientMessageQuery) -> Page[ClientMessageOverview]:
    statement = select(ClientMessage).filter_by(transaction_id=transaction.id)
    if query.kind:
        statement = statement.filter_by(kind=query.kind)
    page = paginate(statement, [ClientMessage.created_at, ClientMessage.id], query.cursor, descending=True)
    return Page([build_overview(message) for message in page.items], page.next_cursor)


def build_overview(message: ClientMessage) -> ClientMessageOverview:
    outbox_message = message.outbox_message
    is_sending = outbox_message.status == OutboxStatus.SENDING
    return ClientMessageOverview(
        id=message.id,
        party_id=message.party_id,
        party_name=message.party_name,
        kind=message.kind,
        channel=outbox_message.channel,
        recipient=outbox_message.recipient,
        content=MESSAGE_CONTENT_ADAPTER.validate_python(message.content),
        body=message.body,
        status=MessageStatus.QUEUED if is_sending else MessageStatus(outbox_message.status),
        send_at=outbox_message.sent_at or outbox_message.due_at,
        failure_explanation=_explain_failure(message),
        is_outcome_unknown=outbox_message.failure == OutboxFailure.OUTCOME_UNKNOWN,
        can_cancel=outbox_message.status == OutboxStatus.QUEUED,
    )


def _explain_failure(message: ClientMessage) -> str | None:
    if message.block_reason:
        return BLOCK_EXPLANATIONS[message.block_reason]
    failure = message.outbox_message.failure
    return FAILURE_EXPLANATIONS[failure] if failure else None
