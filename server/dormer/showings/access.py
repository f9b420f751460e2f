"""A request is visible to its requester and to the agents invited to it."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import joinedload, selectinload

from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.showings.models import ShowingInvitation, ShowingRequest
from dormer.users.models import User

MEMBER_LOADERS = (joinedload(ShowingRequest.requester), joinedload(ShowingRequest.assignee))


def select_showings() -> Select[ShowingRequest]:
    return select(ShowingRequest).options(*MEMBER_LOADERS, selectinload(ShowingRequest.invitations))


def match_invited_showings(user: User, *conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """`conditions` restrict the user's `ShowingInvitation`."""
    request_ids = select(ShowingInvitation.showing_request_id).filter_by(agent_id=user.id)
    return ShowingRequest.id.in_(request_ids.where(*conditions))


def get_visible_showing(user: User, showing_request_id: UUID) -> ShowingRequest:
    statement = select_showings().where(_match_visible_showing(user, showing_request_id))
    return require_found(db.session.scalar(statement), f"showing_request_id={showing_request_id}")


def lock_visible_showing(user: User, showing_request_id: UUID) -> ShowingRequest:
    showings = lock_showings(_match_visible_showing(user, showing_request_id))
    return require_found(next(iter(showings), None), f"showing_request_id={showing_request_id}")


def lock_showings(condition: ColumnElement[bool], *, skip_locked: bool = False) -> list[ShowingRequest]:
    """Every change to a request or its invitations holds this lock.

    A second statement loads the rows, because one that waited for a lock joins against its old snapshot.
    """
    locking_statement = (
        select(ShowingRequest.id)
        .where(condition)
        .order_by(ShowingRequest.id)
        .with_for_update(key_share=True, skip_locked=skip_locked)
    )
    request_ids = db.session.scalars(locking_statement).all()
    statement = select_showings().where(ShowingRequest.id.in_(request_ids))
    statement = statement.order_by(ShowingRequest.window_start).execution_options(populate_existing=True)
    return list(db.session.scalars(statement))


def _match_visible_showing(user: User, showing_request_id: UUID) -> ColumnElement[bool]:
    is_participant = or_(ShowingRequest.requester_id == user.id, match_invited_showings(user))
    return (ShowingRequest.id == showing_request_id) & is_participant
