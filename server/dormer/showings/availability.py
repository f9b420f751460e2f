"""Which agents can take a showing, and the order in which they are invited."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.showings.models import (
    ShowingInvitation,
    ShowingInvitationStatus,
    ShowingPause,
    ShowingRequest,
    ShowingStatus,
)
from dormer.users.models import MemberStatus, Role, User

WORKLOAD_PERIOD = timedelta(days=30)


def list_next_agents(showing: ShowingRequest, limit: int) -> Sequence[User]:
    """Fewest completed showings in `WORKLOAD_PERIOD` first; a tie goes to the least recently invited."""
    excluded_ids = [showing.requester_id] + [
        invitation.agent_id
        for invitation in showing.invitations
        if invitation.status != ShowingInvitationStatus.TAKEN
    ]
    completed_count = select(func.count()).where(
        ShowingRequest.assignee_id == User.id, ShowingRequest.completed_at >= get_now() - WORKLOAD_PERIOD
    )
    last_reply_by = select(func.max(ShowingInvitation.reply_by)).where(ShowingInvitation.agent_id == User.id)
    statement = (
        select(User)
        .where(
            User.office_id == showing.office_id,
            User.role == Role.AGENT,
            User.status == MemberStatus.ACTIVE,
            User.id.not_in(excluded_ids),
            ~exists().where(ShowingPause.agent_id == User.id),
            ~match_overlapping_showing(User.id, showing),
        )
        .order_by(
            completed_count.scalar_subquery(),
            last_reply_by.scalar_subquery().nulls_first(),
            User.name,
            User.id,
        )
    )
    return db.session.scalars(statement.limit(limit)).all()


def match_overlapping_showing(agent_id: UUID | SQLColumnExpression[UUID], showing: ShowingRequest) -> Exists:
    """Windows are half-open, so one showing can start as another ends."""
    return exists().where(
        ShowingRequest.assignee_id == agent_id,
        ShowingRequest.status.in_((ShowingStatus.ACCEPTED, ShowingStatus.COMPLETED)),
        ShowingRequest.window_start < showing.window_end,
        ShowingRequest.window_end > showing.window_start,
    )


def is_agent_paused(agent: User) -> bool:
    return db.session.scalars(select(exists().where(ShowingPause.agent_id == agent.id))).one()


def set_agent_paused(agent: User, is_paused: bool) -> None:
    if is_paused:
        statement = insert(ShowingPause).values(brokerage_id=agent.brokerage_id, agent_id=agent.id)
        db.session.execute(statement.on_conflict_do_nothing())
    else:
        db.session.execute(delete(ShowingPause).filter_by(agent_id=agent.id))
