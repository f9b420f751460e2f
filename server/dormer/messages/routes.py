from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page
from dormer.messages import history, service
from dormer.messages.access import lock_visible_message
from dormer.messages.eligibility import find_block_explanation
from dormer.messages.review_links import find_review_url
from dormer.messages.schemas import (
    ChannelAvailability,
    ClientMessageInput,
    ClientMessageOverview,
    ClientMessageQuery,
    MessagePreview,
    OwnReviewLink,
)
from dormer.notifications.models import OutboxChannel
from dormer.transactions.access import get_visible_party, get_visible_transaction
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("messages", __name__)


@blueprint.get("/transactions/<uuid:transaction_id>/messages")
@blueprint.query(ClientMessageQuery)
@blueprint.returns_page(ClientMessageOverview)
def list_client_messages(query: ClientMessageQuery, transaction_id: UUID) -> Page[ClientMessageOverview]:
    return history.list_messages(get_visible_transaction(get_current_user(), transaction_id), query)


@blueprint.post("/transactions/<uuid:transaction_id>/message-previews")
@blueprint.body(ClientMessageInput)
@blueprint.returns(MessagePreview)
def preview_client_message(message_input: ClientMessageInput, transaction_id: UUID) -> MessagePreview:
    """Validate and render a message. Nothing is saved."""
    user = get_current_user()
    return service.preview_message(user, get_visible_transaction(user, transaction_id), message_input)


@blueprint.post("/transactions/<uuid:transaction_id>/messages")
@blueprint.body(ClientMessageInput)
@blueprint.returns(ClientMessageOverview, 201)
def send_client_message(message_input: ClientMessageInput, transaction_id: UUID) -> ClientMessageOverview:
    user = get_current_user()
    return history.build_overview(
        service.queue_message(user, get_visible_transaction(user, transaction_id), message_input)
    )


@blueprint.post("/messages/<uuid:client_message_id>/cancel")
@blueprint.returns_nothing()
def cancel_client_message(client_message_id: UUID) -> None:
    service.cancel_message(lock_visible_message(get_current_user(), client_message_id))


@blueprint.post("/messages/<uuid:client_message_id>/retry")
@blueprint.returns_nothing()
def retry_client_message(client_message_id: UUID) -> None:
    service.retry_message(lock_visible_message(get_current_user(), client_message_id))


@blueprint.get("/parties/<uuid:party_id>/message-channels")
@blueprint.returns(ChannelAvailability)
def get_channel_availability(party_id: UUID) -> ChannelAvailability:
    party = get_visible_party(get_current_user(), party_id)
    return ChannelAvailability(
        email_block_explanation=find_block_explanation(party, OutboxChannel.EMAIL),
        sms_block_explanation=find_block_explanation(party, OutboxChannel.SMS),
    )


@blueprint.get("/me/review-link")
@blueprint.returns(OwnReviewLink)
def get_own_review_link() -> OwnReviewLink:
    """Return the link of the caller's latest review request."""
    return OwnReviewLink(find_review_url(get_current_user()))
