"""Socket events and notifications about a request. They never hold client details or access notes."""

from dormer.core.formatting import format_cents, format_instant
from dormer.core.realtime import emit_to_user
from dormer.notifications.kinds import NotificationKind
from dormer.notifications.service import notify_user
from dormer.showings.models import ShowingRequest
from dormer.users.models import User


def publish_showing_event(showing: ShowingRequest, event_name: str = "showing:changed") -> None:
    """Send `event_name` to the requester and every invited agent."""
    for user_id in (showing.requester_id, *(invitation.agent_id for invitation in showing.invitations)):
        emit_to_user(user_id, event_name, {"showingId": str(showing.id)})


def notify_of_invitation(showing: ShowingRequest, agent: User) -> None:
    emit_to_user(agent.id, "showing:offered", {"showingId": str(showing.id)})
    notify_user(
        agent,
        NotificationKind.SHOWING_REQUEST,
        f"Can you show {showing.address}?",
        f"{showing.requester.name} needs help on {format_window_start(showing)}. "
        f"It pays {format_cents(showing.fee_cents)}, and the first to accept gets it.",
        f"/showings/{showing.id}",
    )


def notify_of_update(showing: ShowingRequest, user: User, title: str, body: str) -> None:
    notify_user(user, NotificationKind.SHOWING_UPDATE, title, body, f"/showings/{showing.id}")


def format_window_start(showing: ShowingRequest) -> str:
    return format_instant(showing.window_start, showing.timezone)
