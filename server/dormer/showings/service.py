"""State transitions of a request. The caller holds its lock, except for `accept_showing`."""

from uuid import UUID

from sqlalchemy import select

from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.errors import ApiError, ConflictError
from dormer.showings.access import lock_visible_showing
from dormer.showings.availability import match_overlapping_showing
from dormer.showings.events import format_window_start, notify_of_update, publish_showing_event
from dormer.showings.models import (
    ACTIVE_STATUSES,
    UNASSIGNED_STATUSES,
    ShowingInvitation,
    ShowingInvitationStatus,
    ShowingRequest,
    ShowingStatus,
)
from dormer.showings.routing import advance_routing
from dormer.showings.schemas import ShowingCompletionInput
from dormer.users.models import User


def accept_showing(agent: User, showing_request_id: UUID) -> ShowingRequest:
    # The agent's lock serializes their acceptances of different requests, which could overlap.
    db.session.execute(select(User.id).filter_by(id=agent.id).with_for_update(key_share=True))
    showing = lock_visible_showing(agent, showing_request_id)
    invitation = _get_invitation(showing, agent)
    if showing.assignee_id == agent.id and showing.status == ShowingStatus.ACCEPTED:
        return showing
    _require_acceptable(showing, invitation)
    invitation.status = ShowingInvitationStatus.ACCEPTED
    for other_invitation in showing.pending_invitations:
        other_invitation.status = ShowingInvitationStatus.TAKEN
    showing.status = ShowingStatus.ACCEPTED
    showing.assignee = agent
    showing.routing_due_at = None
    publish_showing_event(showing, "showing:taken")
    body = f"They’ll meet your client on {format_window_start(showing)}."
    notify_of_update(showing, showing.requester, f"{agent.name} will show {showing.address}", body)
    return showing


def decline_showing(showing: ShowingRequest, agent: User) -> None:
    """Does nothing if the invitation is no longer pending."""
    invitation = _get_invitation(showing, agent)
    if invitation.status != ShowingInvitationStatus.PENDING or showing.status not in UNASSIGNED_STATUSES:
        return
    invitation.status = ShowingInvitationStatus.DECLINED
    if any(pending.batch_number == showing.batch_count for pending in showing.pending_invitations):
        publish_showing_event(showing)
    else:
        advance_routing(showing)


def cancel_showing(showing: ShowingRequest, user: User) -> None:
    """The requester's cancellation ends the request, and the assignee's resumes routing."""
    if user.id not in (showing.requester_id, showing.assignee_id):
        raise ApiError(403, "forbidden", f"user_id={user.id} is neither requester nor assignee")
    _require_status(showing, *ACTIVE_STATUSES)
    if user.id == showing.requester_id:
        cancel_request(showing)
    else:
        withdraw_assignee(showing, user)


def cancel_request(showing: ShowingRequest) -> None:
    showing.status = ShowingStatus.CANCELLED
    showing.routing_due_at = None
    publish_showing_event(showing)
    if showing.assignee:
        body = f"You’re no longer needed on {format_window_start(showing)}."
        notify_of_update(showing, showing.assignee, f"The showing of {showing.address} is cancelled", body)


def withdraw_assignee(showing: ShowingRequest, assignee: User) -> None:
    _get_invitation(showing, assignee).status = ShowingInvitationStatus.WITHDRAWN
    showing.status = ShowingStatus.OPEN
    showing.assignee = None
    showing.is_routing_exhausted = False
    title = f"{assignee.name} can no longer show {showing.address}"
    notify_of_update(showing, showing.requester, title, f"It was set for {format_window_start(showing)}.")
    advance_routing(showing)


def complete_showing(showing: ShowingRequest, assignee: User, completion: ShowingCompletionInput) -> None:
    if assignee.id != showing.assignee_id:
        raise ApiError(403, "forbidden", f"user_id={assignee.id} is not the assignee")
    _require_status(showing, ShowingStatus.ACCEPTED)
    if get_now() < showing.window_start:
        raise ConflictError("showing_not_started", f"window_start={showing.window_start} is in the future")
    showing.status = ShowingStatus.COMPLETED
    showing.completed_at = get_now()
    showing.feedback = completion.feedback
    showing.client_interest = completion.client_interest
    publish_showing_event(showing)
    title = f"{assignee.name} showed {showing.address}"
    notify_of_update(showing, showing.requester, title, completion.feedback)


def _get_invitation(showing: ShowingRequest, agent: User) -> ShowingInvitation:
    invitation = showing.find_invitation(agent.id)
    if invitation is None:
        raise ApiError(403, "forbidden", f"user_id={agent.id} has no invitation")
    return invitation


def _require_acceptable(showing: ShowingRequest, invitation: ShowingInvitation) -> None:
    if showing.status != ShowingStatus.CANCELLED and (
        showing.assignee_id or invitation.status == ShowingInvitationStatus.TAKEN
    ):
        raise ConflictError("already_taken", f"showing_request_id={showing.id} was accepted by another agent")
    _require_status(showing, *UNASSIGNED_STATUSES)
    if get_now() >= showing.window_start:
        raise ConflictError("showing_closed", f"window_start={showing.window_start} has passed")
    if invitation.status != ShowingInvitationStatus.PENDING:
        raise ConflictError("showing_closed", f"invitation status={invitation.status} is not pending")
    if db.session.scalar(select(match_overlapping_showing(invitation.agent_id, showing))):
        raise ConflictError("showing_overlap", f"agent_id={invitation.agent_id} has an overlapping showing")


def _require_status(showing: ShowingRequest, *statuses: ShowingStatus) -> None:
    if showing.status not in statuses:
        raise ConflictError("showing_closed", f"status={showing.status} is not one of {', '.join(statuses)}")
