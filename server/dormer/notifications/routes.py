from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page, PageQuery
from dormer.notifications import inbox, preferences
from dormer.notifications.access import get_own_notification
from dormer.notifications.models import Notification
from dormer.notifications.schemas import (
    ChannelSettingsInput,
    InboxNotificationSchema,
    NotificationSettings,
    UnreadNotificationCount,
)
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("notifications", __name__)


@blueprint.get("/notifications")
@blueprint.query(PageQuery)
@blueprint.returns_page(InboxNotificationSchema)
def list_notifications(query: PageQuery) -> Page[Notification]:
    return inbox.list_notifications(get_current_user(), query.cursor)


@blueprint.get("/notifications/unread-count")
@blueprint.returns(UnreadNotificationCount)
def get_unread_notification_count() -> UnreadNotificationCount:
    return UnreadNotificationCount(inbox.count_unread_notifications(get_current_user()))


@blueprint.post("/notifications/<uuid:notification_id>/read")
@blueprint.returns_nothing()
def mark_notification_read(notification_id: UUID) -> None:
    user = get_current_user()
    inbox.mark_notifications_read(user, get_own_notification(user, notification_id).id)


@blueprint.post("/notifications/read")
@blueprint.returns_nothing()
def mark_all_notifications_read() -> None:
    inbox.mark_notifications_read(get_current_user())


@blueprint.get("/me/notification-settings")
@blueprint.returns(NotificationSettings)
def get_notification_settings() -> NotificationSettings:
    return preferences.get_notification_settings(get_current_user())


@blueprint.patch("/me/notification-settings")
@blueprint.body(ChannelSettingsInput)
@blueprint.returns(NotificationSettings)
def update_notification_settings(settings: ChannelSettingsInput) -> NotificationSettings:
    """Set the channels of one kind of notification."""
    user = get_current_user()
    preferences.save_channel_settings(user, settings)
    return preferences.get_notification_settings(user)
