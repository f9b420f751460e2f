from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from dormer.core.clock import get_now
from dormer.deadlines.models import DeadlineAnchor, DeadlineType
from dormer.deadlines.timeline import create_timeline
from dormer.deadlines.timeline_schemas import TimelineInput, TimelinePeriod
from tests.deadlines.factories import DeadlineFactory
from tests.factories import update_record
from tests.transactions.factories import TransactionFactory


def list_deadlines(client, transaction):
    return client.get(f"/transactions/{transaction.id}/deadlines").json["items"]


def list_agenda_titles(client):
    return [item["title"] for item in client.get("/deadlines").json["items"]]


@pytest.fixture
def timeline(client, transaction):
    """The deadlines of a contract accepted on January 4, by type."""
    dates = {"accepted_on": date(2027, 1, 4), "close_date": date(2027, 2, 26)}
    periods = [
        TimelinePeriod(deadline_type=DeadlineType.INSPECTION, day_count=10),
        TimelinePeriod(
            deadline_type=DeadlineType.HOA_REVIEW,
            day_count=10,
            anchor=DeadlineAnchor.DOCUMENT,
            document_name="HOA documents",
        ),
    ]
    create_timeline(transaction, TimelineInput(**dates, periods=periods))
    update_record(transaction, **dates)
    return {item["deadlineType"]: item for item in list_deadlines(client, transaction)}


def test_created_deadline_keeps_the_id_of_the_client(client, transaction, add_deadline):
    deadline_id = str(uuid4())

    add_deadline(id=deadline_id)

    assert [item["id"] for item in list_deadlines(client, transaction)] == [deadline_id]


def test_create_deadline_never_overwrites_an_existing_id(add_deadline):
    assert add_deadline(id=str(DeadlineFactory().id))["code"] == "already_exists"


def test_create_deadline_names_each_invalid_field(add_deadline):
    assert add_deadline(title=" ", remindDaysBefore=15)["fields"] == {
        "title": "This can’t be blank.",
        "remindDaysBefore": "Choose 0 to 14 days.",
    }


def test_consecutive_edits_do_not_conflict(add_deadline, edit_deadline, clock):
    deadline = add_deadline()
    clock.shift(timedelta(seconds=1))
    completed_deadline = edit_deadline(deadline, done=True)

    reopened_deadline = edit_deadline(completed_deadline, done=False)

    assert (completed_deadline["done"], reopened_deadline["done"]) == (True, False)


def test_stale_edit_conflicts_and_keeps_the_server_version(client, add_deadline, edit_deadline, clock):
    deadline = add_deadline()
    clock.shift(timedelta(seconds=1))
    edit_deadline(deadline, title="From the laptop")

    response = edit_deadline(deadline, title="From the phone")

    assert response["code"] == "edit_conflict"
    assert client.get(f"/deadlines/{deadline['id']}").json["title"] == "From the laptop"


def test_deleted_deadline_leaves_the_list(client, transaction, add_deadline):
    client.delete(f"/deadlines/{add_deadline()['id']}")

    assert list_deadlines(client, transaction) == []


def test_edit_is_recorded_in_the_activity_history(client, transaction, add_deadline, edit_deadline):
    edit_deadline(add_deadline(), dueAt="2027-01-25T12:00:00-06:00")

    activities = client.get(f"/transactions/{transaction.id}/activities").json["items"]

    assert (
        activities[0]["summary"] == "Moved “Order home warranty” to Monday, January 25, 2027 at 12:00 PM CST"
    )


def test_change_is_published_to_the_devices_of_the_owner(add_deadline, agent, read_socket_events):
    add_deadline()

    assert (f"user:{agent.id}", "deadlines:changed") in read_socket_events()


def test_new_date_detaches_a_deadline_from_its_anchor(timeline, edit_deadline):
    assert edit_deadline(timeline["inspection"], dueAt="2027-01-15T17:00:00-06:00")["manuallyEdited"] is True


def test_new_time_of_day_moves_with_the_anchor(client, transaction, timeline, edit_deadline):
    edit_deadline(timeline["inspection"], dueAt="2027-01-14T17:00:00-06:00")

    body = {"acceptedOn": "2027-01-05", "closeDate": "2027-02-26"}
    preview = client.post(f"/transactions/{transaction.id}/timeline/move-preview", json=body).json

    assert preview["entries"][0]["dueAt"] == "2027-01-15T23:00:00+00:00"


def test_closing_cannot_move_to_another_day_without_its_dependents(timeline, edit_deadline):
    response = edit_deadline(timeline["closing"], dueAt="2027-03-01T10:00:00-06:00")

    assert response["fields"] == {"dueAt": "Use Move dates to change the day of closing."}


def test_receiving_the_document_starts_its_period(timeline, edit_deadline):
    deadline = edit_deadline(timeline["hoa_review"], documentReceivedOn="2027-01-08")

    assert deadline["dueAt"] == "2027-01-19T05:59:00+00:00"


def test_document_cannot_be_received_in_the_future(timeline, edit_deadline):
    response = edit_deadline(timeline["hoa_review"], documentReceivedOn="2027-01-12")

    assert response["fields"] == {"documentReceivedOn": "Choose today or an earlier day."}


def test_agenda_orders_open_deadlines_across_transactions(client, agent):
    DeadlineFactory(transaction__owner=agent, title="Later")
    DeadlineFactory(transaction__owner=agent, title="Past due", due_at=datetime(2027, 1, 8, tzinfo=UTC))

    assert list_agenda_titles(client) == ["Past due", "Later"]


def test_agenda_omits_what_needs_no_action(client, agent):
    DeadlineFactory(transaction__owner=agent, done_at=get_now())
    DeadlineFactory(transaction__owner=agent, cancelled_at=get_now())
    DeadlineFactory(transaction__owner=agent, due_at=None)
    DeadlineFactory(transaction=TransactionFactory(owner=agent, status="cancelled"))
    DeadlineFactory(transaction=TransactionFactory(owner=agent, archived_at=get_now()))

    assert list_agenda_titles(client) == []


def test_agenda_continues_on_the_next_page(client, transaction):
    DeadlineFactory.create_batch(26, transaction=transaction)
    cursor = client.get("/deadlines").json["nextCursor"]

    assert len(client.get("/deadlines", query_string={"cursor": cursor}).json["items"]) == 1
