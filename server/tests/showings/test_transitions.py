import pytest

from tests.showings.factories import WINDOW_START
from tests.showings.requests import get_error, list_notification_titles, list_pending_names

COMPLETION = {"feedback": "They loved the kitchen.", "clientInterest": "high"}


def test_second_acceptance_is_already_taken(accepted_path, clients):
    assert get_error(clients["Ben"].post(f"{accepted_path}/accept")) == (409, "already_taken")


def test_repeated_acceptance_by_the_winner_succeeds(accepted_path, clients):
    assert clients["Ada"].post(f"{accepted_path}/accept").json["role"] == "assignee"


def test_taken_event_reaches_the_other_invited_agents(showing_path, agents, clients, read_socket_events):
    clients["Ada"].post(f"{showing_path}/accept")

    assert (f"user:{agents['Ben'].id}", "showing:taken") in read_socket_events()


def test_uninvited_agent_cannot_accept(showing_path, clients):
    assert clients["Dee"].post(f"{showing_path}/accept").status_code == 404


def test_requester_cannot_accept(client, showing_path):
    assert client.post(f"{showing_path}/accept").status_code == 403


def test_acceptance_at_the_window_start_is_refused(showing_path, clients, clock):
    clock.move_to(WINDOW_START)

    assert get_error(clients["Ada"].post(f"{showing_path}/accept")) == (409, "showing_closed")


def test_cancelled_request_cannot_be_accepted(client, showing_path, clients):
    client.post(f"{showing_path}/cancel")

    assert get_error(clients["Ada"].post(f"{showing_path}/accept")) == (409, "showing_closed")


def test_assignee_sees_the_client_and_access_notes(accepted_path, clients):
    showing = clients["Ada"].get(accepted_path).json

    assert showing["client"] == {"name": "Jordan Reyes", "phone": "+16125550142"}
    assert showing["accessNotes"] == "Lockbox 4417"


def test_invitee_sees_no_private_details(accepted_path, clients):
    showing = clients["Ben"].get(accepted_path).json

    assert (showing["client"], showing["accessNotes"], showing["routedTo"]) == (None, None, [])


def test_assignee_loses_the_access_notes_after_cancellation(client, accepted_path, clients):
    client.post(f"{accepted_path}/cancel")

    assert clients["Ada"].get(accepted_path).json["accessNotes"] is None


def test_cancellation_by_the_requester_notifies_the_assignee(client, accepted_path, clients):
    client.post(f"{accepted_path}/cancel")

    assert "The showing of 77 Harbor Lane is cancelled" in list_notification_titles(clients["Ada"])


def test_cancellation_by_the_assignee_resumes_routing_without_them(client, accepted_path, clients):
    clients["Ada"].post(f"{accepted_path}/cancel")

    assert list_pending_names(client, accepted_path) == ["Ben", "Dee", "Eli"]


def test_invitee_cannot_cancel(showing_path, clients):
    assert clients["Ben"].post(f"{showing_path}/cancel").status_code == 403


def test_feedback_reaches_the_requester(client, accepted_path, clients, clock):
    clock.move_to(WINDOW_START)

    clients["Ada"].post(f"{accepted_path}/complete", json=COMPLETION)

    assert client.get(accepted_path).json["feedback"] == "They loved the kitchen."
    assert list_notification_titles(client)[0] == "Ada showed 77 Harbor Lane"


def test_showing_cannot_be_completed_before_it_starts(accepted_path, clients):
    response = clients["Ada"].post(f"{accepted_path}/complete", json=COMPLETION)

    assert get_error(response) == (409, "showing_not_started")


def test_completed_showing_cannot_be_cancelled(client, accepted_path, clients, clock):
    clock.move_to(WINDOW_START)
    clients["Ada"].post(f"{accepted_path}/complete", json=COMPLETION)

    assert get_error(client.post(f"{accepted_path}/cancel")) == (409, "showing_closed")


def test_taken_request_moves_from_the_inbox_to_history(accepted_path, clients):
    history = clients["Ben"].get("/showings/history?role=invitee").json["items"]

    assert [showing["invitationStatus"] for showing in history] == ["taken"]
    assert clients["Ben"].get("/showings/overview").json["activeShowings"] == []


def test_upcoming_showing_is_not_in_the_history_of_its_assignee(accepted_path, clients):
    assert clients["Ada"].get("/showings/history?role=invitee").json["items"] == []


def test_declined_unassigned_request_is_in_history(showing_path, clients):
    clients["Ada"].post(f"{showing_path}/decline")

    history = clients["Ada"].get("/showings/history?role=invitee").json["items"]

    assert [showing["invitationStatus"] for showing in history] == ["declined"]


@pytest.mark.parametrize(("name", "expected_roles"), [("Ada", ["invitee"]), ("Dee", [])])
def test_home_lists_unanswered_invitations(showing_path, clients, name, expected_roles):
    showings = clients[name].get("/home").json["openShowings"]

    assert [showing["role"] for showing in showings] == expected_roles
