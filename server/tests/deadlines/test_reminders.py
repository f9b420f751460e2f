from datetime import datetime, timedelta

import pytest

from dormer.core.clock import get_now
from dormer.deadlines.tasks import send_deadline_reminders
from tests.factories import update_record


@pytest.fixture
def run_reminders_at(client, clock):
    """Run the scheduler at an ISO instant, and return the agent's inbox."""

    def run_scheduler(instant):
        clock.move_to(datetime.fromisoformat(instant))
        send_deadline_reminders.delay()
        return client.get("/notifications").json["items"]

    return run_scheduler


def list_reminder_times(client):
    return [item["remindAt"] for item in client.get("/deadlines/reminders").json["upcoming"]]


def test_reminder_is_not_sent_before_nine_in_the_office(add_deadline, run_reminders_at):
    add_deadline(remindDaysBefore=3)

    assert run_reminders_at("2027-01-19T08:59:00-06:00") == []


def test_reminder_reaches_the_inbox_at_nine_in_the_office(add_deadline, run_reminders_at):
    deadline = add_deadline(remindDaysBefore=3)

    [notification] = run_reminders_at("2027-01-19T09:00:00-06:00")

    assert (notification["title"], notification["body"], notification["linkPath"]) == (
        "Order home warranty: due in 3 days",
        "4128 Linden Avenue · Friday, January 22, 2027 at 5:00 PM CST",
        f"/deadlines/{deadline['id']}",
    )


def test_reminder_is_emailed(add_deadline, run_reminders_at, sent_emails):
    add_deadline()

    run_reminders_at("2027-01-21T09:00:00-06:00")

    assert [email.subject for email in sent_emails] == ["Order home warranty: due tomorrow"]


def test_reminder_is_sent_once(add_deadline, run_reminders_at):
    add_deadline()
    run_reminders_at("2027-01-21T09:00:00-06:00")

    assert len(run_reminders_at("2027-01-21T09:01:00-06:00")) == 1


def test_sent_reminder_does_not_conflict_with_a_queued_edit(add_deadline, edit_deadline, run_reminders_at):
    deadline = add_deadline()
    run_reminders_at("2027-01-21T09:00:00-06:00")

    assert edit_deadline(deadline, done=True)["done"] is True


def test_moved_deadline_is_reminded_again(add_deadline, edit_deadline, run_reminders_at):
    deadline = add_deadline()
    run_reminders_at("2027-01-21T09:00:00-06:00")
    edit_deadline(deadline, dueAt="2027-01-26T17:00:00-06:00")

    assert len(run_reminders_at("2027-01-25T09:00:00-06:00")) == 2


def test_done_deadline_is_not_reminded(add_deadline, edit_deadline, run_reminders_at):
    edit_deadline(add_deadline(), done=True)

    assert run_reminders_at("2027-01-21T09:00:00-06:00") == []


def test_cancelled_transaction_is_not_reminded(add_deadline, transaction, run_reminders_at):
    add_deadline()
    update_record(transaction, status="cancelled")

    assert run_reminders_at("2027-01-21T09:00:00-06:00") == []


def test_reminder_follows_a_change_of_the_office_time_zone(add_deadline, agent, run_reminders_at):
    add_deadline()
    update_record(agent.office, timezone="America/New_York")

    assert len(run_reminders_at("2027-01-21T09:00:00-05:00")) == 1


@pytest.mark.parametrize(
    ("due_at", "remind_days_before", "expected_remind_at"),
    [
        pytest.param("2027-03-16T17:00:00-05:00", 3, "2027-03-13T09:00:00-06:00", id="before daylight time"),
        pytest.param(
            "2027-03-16T17:00:00-05:00", 2, "2027-03-14T09:00:00-05:00", id="start of daylight time"
        ),
        pytest.param("2027-11-08T23:59:00-06:00", 1, "2027-11-07T09:00:00-06:00", id="end of daylight time"),
        pytest.param("2027-01-22T08:00:00-06:00", 0, "2027-01-21T09:00:00-06:00", id="due before nine"),
    ],
)
def test_phone_gets_nine_in_the_office(client, add_deadline, due_at, remind_days_before, expected_remind_at):
    add_deadline(dueAt=due_at, remindDaysBefore=remind_days_before)

    assert list_reminder_times(client) == [expected_remind_at]


def test_phone_gets_the_edited_reminder_day(client, add_deadline, edit_deadline):
    edit_deadline(add_deadline(), remindDaysBefore=7)

    assert list_reminder_times(client) == ["2027-01-15T09:00:00-06:00"]


def test_reminder_whose_time_has_passed_is_current(client, add_deadline):
    add_deadline(dueAt=(get_now() + timedelta(days=2)).isoformat(), remindDaysBefore=5)

    reminders = client.get("/deadlines/reminders").json

    assert [item["title"] for item in reminders["current"]] == ["Order home warranty: due in 2 days"]


def test_admin_is_not_reminded_of_the_deadlines_of_agents(client_for, admin, add_deadline):
    add_deadline()

    assert list_reminder_times(client_for(admin)) == []
