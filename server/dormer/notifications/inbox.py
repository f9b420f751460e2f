"""A member's in-app notifications."""

from uuid import UUID

from sqlalchemy import func, select, update

from dormer.core.clock import get_now
from dormer.core.database import db, insert_record
from dormer.core.pagination import Page, paginate
from dormer.core.realtime import emit_to_user
from dormer.notifications.kinds import NotificationKind
from dormer.notifications.models import Notification
from dormer.users.models import User


def add_inbox_notification(
    user: User, kind: NotificationKind, title: str, body: str, link_path: str | None
) -> Notification:
    notification = insert_record(
        Notification(
            brokerage_id=user.brokerage_id,
            user_id=user.id,
            kind=kind,
            title=title,
            body=body,
            link_path=link_path,
        )
    )
    emit_to_user(user.id, "notification:created", {"id": str(notification.id)})
    return notification


def list_notifications(user: User, cursor: str | None) -> Page[Notification]:
    statement = select(Notification).filter_by(user_id=user.id)
    return paginate(statement, [Notification.created_at, Notification.id], cursor, descending=True)


def count_unread_notifications(user: User) -> int:
    statement = select(func.count()).select_from(Notification).filter_by(user_id=user.id, read_at=None)
    return db.session.execute(statement).scalar_one()


def mark_notifications_read(user: User, notification_id: UUID | None = None) -> None:
    """Mark one notification read, or all of the member's if `notification_id` is None."""
    statement = update(Notification).filter_by(user_id=user.id, read_at=None).values(read_at=get_now())
    db.session.execute(statement.filter_by(id=notification_id) if notification_id else statement)
    emit_to_user(user.id, "notification:read")
