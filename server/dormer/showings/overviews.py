"""Lists of requests, and the one function that decides what each member sees of one."""

from datetime import datetime

from sqlalchemy import ColumnElement, or_

from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.encryption import decrypt_secret
from dormer.core.pagination import Page, paginate
from dormer.showings.access import match_invited_showings, select_showings
from dormer.showings.models import (
    ACTIVE_STATUSES,
    UNASSIGNED_STATUSES,
    ShowingInvitation,
    ShowingInvitationStatus,
    ShowingRequest,
    ShowingStatus,
)
from dormer.showings.schemas import (
    Showing,
    ShowingHistoryQuery,
    ShowingPerson,
    ShowingRecipient,
    ShowingRole,
)
from dormer.users.models import User


def list_active_showings(user: User) -> list[Showing]:
    """The user's unanswered invitations, active requests and accepted showings, soonest first."""
    is_participant = or_(ShowingRequest.requester_id == user.id, ShowingRequest.assignee_id == user.id)
    return _list_showings(
        user, ShowingRequest.status.in_(ACTIVE_STATUSES) & or_(is_participant, _match_answerable(user))
    )


def list_open_showings(user: User) -> list[Showing]:
    """The user's unanswered invitations and their own requests that nobody has accepted, soonest first."""
    is_involved = or_(ShowingRequest.requester_id == user.id, _match_answerable(user))
    return _list_showings(user, ShowingRequest.status.in_(UNASSIGNED_STATUSES) & is_involved)


def list_showing_history(user: User, query: ShowingHistoryQuery) -> Page[Showing]:
    """What `list_active_showings` omits for `query.role`, latest first."""
    is_finished = ShowingRequest.status.not_in(ACTIVE_STATUSES)
    is_upcoming = ShowingRequest.assignee_id.is_not_distinct_from(user.id) & ~is_finished
    condition = {
        ShowingRole.REQUESTER: (ShowingRequest.requester_id == user.id) & is_finished,
        ShowingRole.ASSIGNEE: (ShowingRequest.assignee_id == user.id) & is_finished,
        ShowingRole.INVITEE: match_invited_showings(user) & ~_match_answerable(user) & ~is_upcoming,
    }[query.role]
    sort_columns = [ShowingRequest.window_start, ShowingRequest.id]
    page = paginate(select_showings().where(condition), sort_columns, query.cursor, descending=True)
    return Page([describe_showing(showing, user) for showing in page.items], page.next_cursor)


def describe_showing(showing: ShowingRequest, user: User) -> Showing:
    role = get_showing_role(showing, user)
    is_requester = role == ShowingRole.REQUESTER
    is_participant = role != ShowingRole.INVITEE
    can_see_client = is_requester or (is_participant and showing.status == ShowingStatus.ACCEPTED)
    encrypted_access_notes = showing.encrypted_access_notes if can_see_client else None
    invitation = showing.find_invitation(user.id)
    return Showing(
        id=showing.id,
        role=role,
        status=showing.status,
        address=showing.address,
        city=showing.city,
        photo_listing_id=showing.photo_listing_id,
        timezone=showing.timezone,
        window_start=showing.window_start,
        window_end=showing.window_end,
        notes=showing.notes,
        fee_cents=showing.fee_cents,
        requester=_describe_member(showing.requester),
        invitation_status=invitation.status if invitation else None,
        reply_by=invitation.reply_by if invitation else None,
        assignee=_describe_member(showing.assignee) if is_participant and showing.assignee else None,
        client=ShowingPerson(name=showing.client_name, phone=showing.client_phone)
        if can_see_client
        else None,
        access_notes=decrypt_secret(encrypted_access_notes) if encrypted_access_notes else None,
        feedback=showing.feedback if is_participant else None,
        client_interest=showing.client_interest if is_participant else None,
        transaction_id=showing.transaction_id if is_requester else None,
        routed_to=_list_recipients(showing) if is_requester else [],
        next_batch_at=_get_next_batch_at(showing) if is_requester else None,
    )


def get_showing_role(showing: ShowingRequest, user: User) -> ShowingRole:
    if showing.requester_id == user.id:
        return ShowingRole.REQUESTER
    return ShowingRole.ASSIGNEE if showing.assignee_id == user.id else ShowingRole.INVITEE


def _list_showings(user: User, condition: ColumnElement[bool]) -> list[Showing]:
    statement = select_showings().where(condition).order_by(ShowingRequest.window_start, ShowingRequest.id)
    return [describe_showing(showing, user) for showing in db.session.scalars(statement)]


def _match_answerable(user: User) -> ColumnElement[bool]:
    is_invited = match_invited_showings(user, ShowingInvitation.status == ShowingInvitationStatus.PENDING)
    return (
        is_invited
        & (ShowingRequest.status == ShowingStatus.OFFERED)
        & (ShowingRequest.window_start > get_now())
    )


def _describe_member(user: User) -> ShowingPerson:
    return ShowingPerson(name=user.name, phone=user.phone)


def _list_recipients(showing: ShowingRequest) -> list[ShowingRecipient]:
    invitations = sorted(showing.invitations, key=lambda item: (item.batch_number, item.agent_name))
    return [
        ShowingRecipient(id=invitation.agent_id, name=invitation.agent_name, status=invitation.status)
        for invitation in invitations
    ]


def _get_next_batch_at(showing: ShowingRequest) -> datetime | None:
    is_last_batch = showing.is_routing_exhausted or showing.routing_due_at == showing.window_start
    return None if is_last_batch else showing.routing_due_at
