"""Each request runs on its own thread and database connection."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from tests.showings.factories import ActiveAgentFactory
from tests.showings.requests import create_showing_path, list_pending_names


def post_concurrently(calls):
    barrier = Barrier(len(calls))

    def post(call):
        client, path = call
        barrier.wait()
        return client.post(path).json

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(post, calls))


def list_outcomes(bodies):
    return sorted(body.get("code") or body["status"] for body in bodies)


def test_concurrent_acceptances_have_one_winner(showing_path, clients):
    bodies = post_concurrently([(clients[name], f"{showing_path}/accept") for name in ("Ada", "Ben", "Cy")])

    assert list_outcomes(bodies) == ["accepted", "already_taken", "already_taken"]


def test_agent_cannot_accept_overlapping_showings_concurrently(client, agent, client_for):
    colleague = ActiveAgentFactory(office=agent.office)
    calls = [(client_for(colleague), f"{create_showing_path(client)}/accept") for _ in range(3)]

    assert list_outcomes(post_concurrently(calls)) == ["accepted", "showing_overlap", "showing_overlap"]


def test_concurrent_declines_start_the_next_batch(client, showing_path, clients):
    post_concurrently([(clients[name], f"{showing_path}/decline") for name in ("Ada", "Ben", "Cy")])

    assert list_pending_names(client, showing_path) == ["Dee", "Eli"]


def test_cancellation_concurrent_with_an_acceptance_ends_the_request(client, showing_path, clients):
    post_concurrently([(client, f"{showing_path}/cancel"), (clients["Ada"], f"{showing_path}/accept")])

    assert client.get(showing_path).json["status"] == "cancelled"
