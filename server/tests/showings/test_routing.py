from datetime import timedelta

import pytest

from dormer.core.clock import get_now
from dormer.showings.tasks import route_due_showings
from tests.factories import OfficeFactory, UserFactory, update_record
from tests.showings.factories import (
    WINDOW_START,
    ActiveAgentFactory,
    CompletedShowingFactory,
    ShowingRequestFactory,
)
from tests.showings.requests import (
    create_showing_path,
    list_notification_titles,
    list_pending_names,
    post_showing,
)


@pytest.fixture
def run_routing_after(clock):
    def run_routing(**duration):
        clock.shift(timedelta(**duration))
        route_due_showings.delay()

    return run_routing


def test_first_batch_has_three_agents(client, showing_path):
    assert list_pending_names(client, showing_path) == ["Ada", "Ben", "Cy"]


def test_agents_with_the_fewest_completed_showings_come_first(client, agent, agents):
    CompletedShowingFactory(requester=agent, assignee=agents["Ada"])
    CompletedShowingFactory(requester=agent, assignee=agents["Cy"])

    assert list_pending_names(client, create_showing_path(client)) == ["Ben", "Dee", "Eli"]


def test_showing_completed_over_30_days_ago_does_not_count(client, agent, agents):
    CompletedShowingFactory(
        requester=agent, assignee=agents["Ada"], completed_at=get_now() - timedelta(days=31)
    )

    assert "Ada" in list_pending_names(client, create_showing_path(client))


def test_tie_goes_to_the_least_recently_invited(client, showing_path):
    assert list_pending_names(client, create_showing_path(client)) == ["Ada", "Dee", "Eli"]


@pytest.mark.parametrize(
    ("offset_minutes", "is_invited"), [(-60, True), (-59, False), (59, False), (60, True)]
)
def test_agent_with_an_overlapping_showing_is_skipped(client, agent, agents, offset_minutes, is_invited):
    window_start = WINDOW_START + timedelta(minutes=offset_minutes)
    ShowingRequestFactory(
        requester=agent, assignee=agents["Ada"], status="accepted", window_start=window_start
    )

    assert ("Ada" in list_pending_names(client, create_showing_path(client))) is is_invited


def test_only_active_agents_of_the_office_are_invited(client, agent):
    ActiveAgentFactory(office=OfficeFactory(brokerage_id=agent.brokerage_id))
    ActiveAgentFactory(office=agent.office, role="staff")
    ActiveAgentFactory(office=agent.office, active=False)
    UserFactory(office=agent.office)

    assert post_showing(client).json["routedTo"] == []


def test_paused_agent_is_skipped(client, clients):
    clients["Ada"].put("/showings/pause", json={"isPaused": True})

    assert list_pending_names(client, create_showing_path(client)) == ["Ben", "Cy", "Dee"]


def test_agent_who_resumes_gets_a_request_that_nobody_could_take(
    client, agent, client_for, run_routing_after
):
    colleague_client = client_for(ActiveAgentFactory(office=agent.office, name="Ada"))
    colleague_client.put("/showings/pause", json={"isPaused": True})
    showing_path = create_showing_path(client)

    colleague_client.put("/showings/pause", json={"isPaused": False})
    run_routing_after(minutes=30)

    assert list_pending_names(client, showing_path) == ["Ada"]


@pytest.mark.parametrize(("minutes", "expected_count"), [(29, 3), (30, 5)])
def test_next_batch_is_invited_after_30_minutes(
    client, showing_path, run_routing_after, minutes, expected_count
):
    run_routing_after(minutes=minutes)

    assert len(list_pending_names(client, showing_path)) == expected_count


def test_earlier_batch_can_still_accept(showing_path, clients, run_routing_after):
    run_routing_after(minutes=30)

    assert clients["Ada"].post(f"{showing_path}/accept").json["status"] == "accepted"


def test_one_decline_does_not_start_the_next_batch(client, showing_path, clients):
    clients["Ada"].post(f"{showing_path}/decline")

    assert list_pending_names(client, showing_path) == ["Ben", "Cy"]


def test_next_batch_is_invited_once_a_whole_batch_declines(client, showing_path, clients):
    for name in ("Ada", "Ben", "Cy"):
        clients[name].post(f"{showing_path}/decline")

    assert list_pending_names(client, showing_path) == ["Dee", "Eli"]


def test_requester_is_notified_when_everyone_declines(client, showing_path, clients):
    for colleague_client in clients.values():
        colleague_client.post(f"{showing_path}/decline")

    assert list_notification_titles(client) == ["Nobody is available for 77 Harbor Lane"]


def test_requester_is_notified_once_when_nobody_answers(client, showing_path, run_routing_after):
    for _ in range(4):
        run_routing_after(minutes=30)

    assert list_notification_titles(client) == ["Nobody has accepted 77 Harbor Lane yet"]


def test_request_expires_when_its_window_starts(client, agents, run_routing_after):
    showing_path = create_showing_path(client, window_start=get_now() + timedelta(minutes=10))

    run_routing_after(minutes=10)

    assert client.get(showing_path).json["status"] == "expired"


def test_accepted_request_is_not_routed_again(client, accepted_path, run_routing_after):
    run_routing_after(hours=6)

    assert client.get(accepted_path).json["status"] == "accepted"


def test_invited_agent_gets_an_email_without_private_details(client, agents, sent_emails):
    post_showing(client)

    assert [email.subject for email in sent_emails] == ["Can you show 77 Harbor Lane?"] * 3
    assert not any("4417" in repr(email) or "Jordan" in repr(email) for email in sent_emails)


def test_invited_agent_who_turned_on_sms_gets_a_text(client, agents, clients, integrations):
    update_record(agents["Ada"], phone="+16125550111")
    clients["Ada"].patch(
        "/me/notification-settings",
        json={"kind": "showing_request", "emailEnabled": False, "smsEnabled": True},
    )

    post_showing(client)

    assert len(integrations.sms_sender.sent_messages) == 1


def test_offered_event_goes_to_the_room_of_each_invited_agent(client, agents, read_socket_events):
    post_showing(client)

    rooms = [room for room, event_name in read_socket_events() if event_name == "showing:offered"]

    assert rooms == [f"user:{agents[name].id}" for name in ("Ada", "Ben", "Cy")]
