from tests.notifications.factories import NotificationFactory

OWNED_RECORDS = {"notification_id": lambda owner: NotificationFactory(user=owner).id}
