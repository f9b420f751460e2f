from dormer.core.email_templates import EmailContent
from dormer.notifications.inbox import add_inbox_notification
from dormer.notifications.kinds import NotificationKind
from dormer.notifications.models import Notification
from dormer.notifications.outbox import queue_email, queue_sms
from dormer.notifications.preferences import get_notification_settings
from dormer.users.models import User

EMAIL_FOOTNOTE = "Open Dormer for the details. Choose what you’re emailed in Profile, under Notifications."


def notify_user(
    user: User, kind: NotificationKind, title: str, body: str, link_path: str | None = None
) -> Notification:
    """Add a notification to the member's inbox, and email or text it as their settings say."""
    notification = add_inbox_notification(user, kind, title, body, link_path)
    settings = get_notification_settings(user)
    channels = next((channels for channels in settings.kinds if channels.kind == kind), None)
    if channels is None or not user.active or not user.brokerage.subscription_active:
        return notification
    if channels.email_enabled:
        content = EmailContent(heading=title, paragraphs=[body], footnote=EMAIL_FOOTNOTE)
        queue_email(user.brokerage_id, user.email, title, content)
    if channels.sms_enabled and settings.is_sms_available and user.phone:
        queue_sms(user.brokerage_id, user.phone, f"Dormer: {title}\n{body}")
    return notification
