from datetime import timedelta

from dormer.notifications.tasks import purge_notification_data
from tests.notifications.factories import NotificationFactory


def get_unread_count(client):
    return client.get("/notifications/unread-count").json["unreadCount"]


def list_titles(client):
    return [item["title"] for item in client.get("/notifications").json["items"]]


def test_inbox_lists_the_newest_first(client, agent, clock):
    NotificationFactory(user=agent, title="Older")
    clock.shift(timedelta(minutes=1))
    NotificationFactory(user=agent, title="Newer")

    assert list_titles(client) == ["Newer", "Older"]


def test_marking_one_read_leaves_the_others_unread(client, agent):
    notification, *_ = NotificationFactory.create_batch(3, user=agent)

    client.post(f"/notifications/{notification.id}/read")

    assert get_unread_count(client) == 2


def test_marking_all_read_affects_only_the_caller(client, client_for, agent, colleague):
    NotificationFactory(user=agent)
    NotificationFactory(user=colleague)

    client.post("/notifications/read")

    assert (get_unread_count(client), get_unread_count(client_for(colleague))) == (0, 1)


def test_admin_cannot_read_a_members_inbox(client_for, agent, admin):
    NotificationFactory(user=agent)

    assert list_titles(client_for(admin)) == []


def test_notifications_are_purged_after_180_days(client, agent, clock):
    NotificationFactory(user=agent, title="Old")
    clock.shift(timedelta(days=181))
    NotificationFactory(user=agent, title="Recent")

    purge_notification_data()

    assert list_titles(client) == ["Recent"]
