from uuid import UUID

from sqlalchemy import select

from dormer.core.database import db
from dormer.core.errors import require_found
from dormer.notifications.models import Notification
from dormer.users.models import User


def get_own_notification(user: User, notification_id: UUID) -> Notification:
    statement = select(Notification).filter_by(id=notification_id, user_id=user.id)
    return require_found(db.session.scalar(statement), f"notification_id={notification_id}")
