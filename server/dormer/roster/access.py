from uuid import UUID

from sqlalchemy import Select, or_, select

from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.roster.models import Referral
from dormer.users.models import User


def select_roster_members(user: User) -> Select[User]:
    return select(User).filter_by(brokerage_id=user.brokerage_id, active=True)


def get_roster_member(user: User, user_id: UUID) -> User:
    statement = select_roster_members(user).filter_by(id=user_id)
    return require_found(db.session.scalar(statement), f"user_id={user_id}")


def select_visible_referrals(user: User) -> Select[Referral]:
    return select(Referral).where(or_(Referral.sender_id == user.id, Referral.recipient_id == user.id))
