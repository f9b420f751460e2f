"""Invites agents in batches. All state is in the request's rows, and the caller holds their lock."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from dormer.core.clock import get_now
from dormer.showings.availability import list_next_agents
from dormer.showings.events import (
    format_window_start,
    notify_of_invitation,
    notify_of_update,
    publish_showing_event,
)
from dormer.showings.models import ShowingInvitation, ShowingInvitationStatus, ShowingRequest, ShowingStatus
from dormer.users.models import User

BATCH_SIZE = 3
BATCH_TIMEOUT = timedelta(minutes=30)


def advance_routing(showing: ShowingRequest) -> None:
    """Invite the next batch, or expire the request once its window has started."""
    publish_showing_event(showing)
    now = get_now()
    if now >= showing.window_start:
        _expire_showing(showing)
        return
    # Also set when nobody is left, because an agent can resume requests or become free.
    showing.routing_due_at = min(now + BATCH_TIMEOUT, showing.window_start)
    if agents := list_next_agents(showing, BATCH_SIZE):
        _invite_batch(showing, agents, showing.routing_due_at)
    else:
        _report_exhaustion(showing)


def _invite_batch(showing: ShowingRequest, agents: Sequence[User], reply_by: datetime) -> None:
    showing.status = ShowingStatus.OFFERED
    showing.is_routing_exhausted = False
    showing.batch_count += 1
    for agent in agents:
        invitation = showing.find_invitation(agent.id) or _add_invitation(showing, agent)
        invitation.status = ShowingInvitationStatus.PENDING
        invitation.batch_number = showing.batch_count
        invitation.reply_by = reply_by
    for agent in agents:
        notify_of_invitation(showing, agent)


def _add_invitation(showing: ShowingRequest, agent: User) -> ShowingInvitation:
    invitation = ShowingInvitation(brokerage_id=showing.brokerage_id, agent_id=agent.id)
    showing.invitations.append(invitation)
    return invitation


def _report_exhaustion(showing: ShowingRequest) -> None:
    """Notify the requester once when nobody is left to invite, and once when nobody is left to answer."""
    status = ShowingStatus.OFFERED if showing.pending_invitations else ShowingStatus.OPEN
    if showing.is_routing_exhausted and showing.status == status:
        return
    showing.status = status
    showing.is_routing_exhausted = True
    if status == ShowingStatus.OFFERED:
        title = f"Nobody has accepted {showing.address} yet"
        situation = "Every available agent has been asked"
    else:
        title = f"Nobody is available for {showing.address}"
        situation = "No agent in your office can take it right now"
    body = f"{situation}. Your request stays open until {format_window_start(showing)}."
    notify_of_update(showing, showing.requester, title, body)


def _expire_showing(showing: ShowingRequest) -> None:
    showing.status = ShowingStatus.EXPIRED
    showing.routing_due_at = None
    body = f"Nobody is covering the showing on {format_window_start(showing)}. You owe no fee."
    notify_of_update(showing, showing.requester, f"Your request for {showing.address} expired", body)
