import multiprocessing
import os
import signal
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from dormer.core.database import db
from dormer.messages import dispatch
from tests.dnc.factories import DncEntryFactory, load_area_code
from tests.factories import update_record
from tests.vendors.factories import VendorFactory


def test_reminder_waits_for_its_send_time(schedule_message, run_scheduler, sent_emails):
    schedule_message()

    run_scheduler(hours=0.9)

    assert sent_emails == []


def test_due_reminder_is_sent_once(schedule_message, run_scheduler, sent_emails, list_history):
    schedule_message()

    run_scheduler(hours=1)
    run_scheduler(hours=1)

    assert (len(sent_emails), list_history()[0]["status"]) == (1, "sent")


def test_repeated_request_sends_once(post_message, sent_emails):
    message_id = str(uuid4())
    post_message(id=message_id)

    response = post_message(id=message_id)

    assert (response.json["code"], len(sent_emails)) == ("already_exists", 1)


def test_cancelled_message_is_not_sent(client, schedule_message, run_scheduler, sent_emails, list_history):
    client.post(f"/messages/{schedule_message()}/cancel")

    run_scheduler(hours=1)

    assert (sent_emails, list_history()[0]["status"]) == ([], "cancelled")


def test_archiving_the_transaction_stops_its_messages(
    client, listing, schedule_message, run_scheduler, sent_emails
):
    schedule_message()

    response = client.delete(f"/transactions/{listing.id}")
    run_scheduler(hours=1)

    assert (response.status_code, sent_emails) == (204, [])


@pytest.mark.parametrize("action", ["cancel", "retry"])
def test_sent_message_cannot_change(client, post_message, action):
    assert client.post(f"/messages/{post_message().json['id']}/{action}").status_code == 409


def test_retry_uses_the_corrected_address(client, integrations, seller, post_message, sent_emails):
    integrations.mail_sender.is_available = False
    message_id = post_message().json["id"]
    integrations.mail_sender.is_available = True
    update_record(seller, email="ellen.t@mail.example")

    client.post(f"/messages/{message_id}/retry")

    assert [email.recipient for email in sent_emails] == ["ellen.t@mail.example"]


def test_text_to_a_national_number_is_refused(agent, post_message):
    load_area_code(agent.brokerage_id, 612, [5550100])

    assert post_message(channel="sms").json["fields"] == {
        "channel": "This number is on the national Do Not Call list."
    }


def test_number_listed_after_queueing_is_not_texted(
    agent, seller, schedule_message, run_scheduler, sent_texts, list_history
):
    schedule_message(channel="sms")
    DncEntryFactory(brokerage_id=agent.brokerage_id, phone_e164=seller.phone)

    run_scheduler(hours=1)

    assert sent_texts == []
    assert list_history()[0]["failureExplanation"] == "This number is on your brokerage’s Do Not Call list."


def test_vendor_hidden_after_queueing_is_left_out(agent, schedule_message, run_scheduler, sent_emails):
    vendors = [VendorFactory(creator=agent, name=name) for name in ("Alder Pipes", "Cedar Pipes")]
    schedule_message(kind="vendor_list", vendorIds=[str(vendor.id) for vendor in vendors])
    update_record(vendors[0], hidden=True)

    run_scheduler(hours=1)

    assert "Cedar Pipes" in sent_emails[0].html
    assert "Alder Pipes" not in sent_emails[0].html + sent_emails[0].text


def test_message_of_a_deactivated_sender_is_not_sent(agent, schedule_message, run_scheduler, sent_emails):
    schedule_message()
    update_record(agent, active=False)

    run_scheduler(hours=1)

    assert sent_emails == []


def test_message_to_a_removed_contact_fails(client, seller, schedule_message, run_scheduler, list_history):
    schedule_message()
    client.delete(f"/parties/{seller.id}")

    run_scheduler(hours=1)

    assert list_history()[0]["failureExplanation"] == "The contact was removed from this transaction."


@pytest.mark.parametrize(
    ("requested_at", "expected_at"),
    [
        ("2027-01-11T19:59-06:00", "2027-01-11T19:59-06:00"),
        ("2027-01-11T20:00-06:00", "2027-01-12T09:00-06:00"),
        ("2027-01-12T08:59-06:00", "2027-01-12T09:00-06:00"),
        ("2027-03-13T21:00-06:00", "2027-03-14T09:00-05:00"),
    ],
)
def test_text_is_deferred_past_quiet_hours(post_message, requested_at, expected_at):
    message = post_message(channel="sms", sendAt=requested_at).json

    assert datetime.fromisoformat(message["sendAt"]) == datetime.fromisoformat(expected_at)


def test_text_delayed_into_quiet_hours_waits_for_morning(
    schedule_message, run_scheduler, sent_texts, list_history
):
    schedule_message(channel="sms")

    run_scheduler(hours=11)

    assert sent_texts == []
    assert datetime.fromisoformat(list_history()[0]["sendAt"]) == datetime(2027, 1, 12, 15, tzinfo=UTC)


def kill_current_process(*_):
    os.kill(os.getpid(), signal.SIGKILL)


def run_worker_until_killed(patch_worker, run_scheduler):
    def run_worker():
        db.engine.dispose(close=False)
        patch_worker()
        run_scheduler(hours=1)

    worker = multiprocessing.get_context("fork").Process(target=run_worker)
    worker.start()
    worker.join(timeout=60)
    assert worker.exitcode == -signal.SIGKILL


@pytest.mark.filterwarnings("ignore:.*fork:DeprecationWarning")
def test_worker_killed_while_sending_sends_nothing_twice(
    integrations, monkeypatch, tmp_path, schedule_message, run_scheduler, list_history
):
    for index in range(3):
        schedule_message(note=f"Reminder {index}")
    delivery_log = tmp_path / "deliveries"

    def record_delivery(email):
        with delivery_log.open("a") as log_file:
            print(email.text.splitlines()[1], file=log_file)

    def record_delivery_and_kill_on_second(email):
        record_delivery(email)
        if len(delivery_log.read_text().splitlines()) == 2:
            kill_current_process()

    monkeypatch.setattr(integrations.mail_sender, "send_email", record_delivery)
    run_worker_until_killed(
        lambda: monkeypatch.setattr(
            integrations.mail_sender, "send_email", record_delivery_and_kill_on_second
        ),
        run_scheduler,
    )
    run_scheduler(hours=2)

    outcomes = sorted((message["status"], message["isOutcomeUnknown"]) for message in list_history())
    assert outcomes == [("failed", True), ("sent", False), ("sent", False)]
    assert sorted(delivery_log.read_text().splitlines()) == ["Reminder 0", "Reminder 1", "Reminder 2"]


@pytest.mark.filterwarnings("ignore:.*fork:DeprecationWarning")
def test_worker_killed_before_sending_leaves_the_message_queued(
    monkeypatch, schedule_message, run_scheduler, list_history
):
    schedule_message()

    run_worker_until_killed(
        lambda: monkeypatch.setattr(dispatch, "render_email", kill_current_process), run_scheduler
    )

    assert list_history()[0]["canCancel"] is True
