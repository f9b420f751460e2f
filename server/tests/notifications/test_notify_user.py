from dataclasses import replace

from dormer.core.database import commit_session
from dormer.notifications.kinds import NotificationKind
from dormer.notifications.service import notify_user
from tests.factories import update_record

SETTINGS_PATH = "/me/notification-settings"


def send_reminder(user):
    notify_user(user, NotificationKind.DEADLINE_REMINDER, "Inspection is due", "905 Alder Court", "/agenda")
    commit_session()


def set_channels(client, *, email, sms, kind="deadline_reminder"):
    return client.patch(SETTINGS_PATH, json={"kind": kind, "emailEnabled": email, "smsEnabled": sms})


def test_notification_reaches_the_inbox(client, agent):
    send_reminder(agent)

    [item] = client.get("/notifications").json["items"]
    assert (item["title"], item["linkPath"], item["readAt"]) == ("Inspection is due", "/agenda", None)


def test_notification_emits_a_socket_event(agent, read_socket_events):
    send_reminder(agent)

    assert read_socket_events() == [(f"user:{agent.id}", "notification:created")]


def test_reminder_is_emailed_by_default(agent, sent_emails):
    send_reminder(agent)

    assert [(email.recipient, email.subject) for email in sent_emails] == [(agent.email, "Inspection is due")]


def test_email_can_be_turned_off(client, agent, sent_emails):
    set_channels(client, email=False, sms=False)

    send_reminder(agent)

    assert sent_emails == []


def test_deactivated_member_is_not_emailed(agent, sent_emails):
    update_record(agent, active=False)

    send_reminder(agent)

    assert sent_emails == []


def test_sms_is_off_by_default(agent, integrations):
    update_record(agent, phone="+16125550142")

    send_reminder(agent)

    assert integrations.sms_sender.sent_messages == []


def test_time_critical_kind_is_texted_once_turned_on(client, agent, integrations):
    update_record(agent, phone="+16125550142")
    set_channels(client, email=False, sms=True)

    send_reminder(agent)

    [sms] = integrations.sms_sender.sent_messages
    assert (sms.phone_e164, sms.text) == ("+16125550142", "Dormer: Inspection is due\n905 Alder Court")


def test_other_kinds_cannot_be_texted(client):
    response = set_channels(client, email=True, sms=True, kind="offer_update")

    assert response.json["fields"] == {"smsEnabled": "Only time-critical notifications can be texted."}


def test_second_save_replaces_the_first(client):
    set_channels(client, email=False, sms=True)

    reminder_settings = set_channels(client, email=True, sms=False).json["kinds"][0]

    assert (reminder_settings["emailEnabled"], reminder_settings["smsEnabled"]) == (True, False)


def test_settings_report_a_missing_sms_gateway(app, client, integrations):
    app.extensions["integrations"] = replace(integrations, sms_sender=None)

    assert client.get(SETTINGS_PATH).json["isSmsAvailable"] is False
