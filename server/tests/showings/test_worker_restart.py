from datetime import timedelta

import pytest

from dormer.showings import routing
from dormer.showings.events import notify_of_invitation
from dormer.showings.tasks import route_due_showings
from tests.showings.factories import ActiveAgentFactory
from tests.showings.requests import list_notification_titles, list_pending_names


class WorkerTerminatedError(Exception):
    pass


def notify_and_terminate(showing, agent):
    notify_of_invitation(showing, agent)
    raise WorkerTerminatedError


def test_batch_interrupted_before_commit_is_invited_once(client, clients, showing_path, clock, monkeypatch):
    clock.shift(timedelta(minutes=30))
    monkeypatch.setattr(routing, "notify_of_invitation", notify_and_terminate)
    with pytest.raises(WorkerTerminatedError):
        route_due_showings.delay()
    monkeypatch.undo()

    route_due_showings.delay()

    assert list_pending_names(client, showing_path) == ["Ada", "Ben", "Cy", "Dee", "Eli"]
    assert list_notification_titles(clients["Dee"]) == ["Can you show 77 Harbor Lane?"]


def test_routing_resumes_with_one_batch_after_an_outage(client, agent, showing_path, clock):
    for name in ("Fay", "Gus"):
        ActiveAgentFactory(office=agent.office, name=name)
    clock.shift(timedelta(hours=2))

    route_due_showings.delay()
    route_due_showings.delay()

    assert list_pending_names(client, showing_path) == ["Ada", "Ben", "Cy", "Dee", "Eli", "Fay"]


def test_request_whose_window_started_during_an_outage_expires(client, showing_path, clock):
    clock.shift(timedelta(hours=7))

    route_due_showings.delay()

    assert list_notification_titles(client) == ["Your request for 77 Harbor Lane expired"]
