import pytest

from tests.factories import OfficeFactory
from tests.showings.factories import ActiveAgentFactory
from tests.showings.requests import create_showing_path

AGENT_NAMES = ("Ada", "Ben", "Cy", "Dee", "Eli")


@pytest.fixture
def agent(app):
    return ActiveAgentFactory(office=OfficeFactory(showing_fee_cents=50_00), name="Maya Olson")


@pytest.fixture
def agents(agent):
    """The requester's colleagues by name. With equal workloads they are invited alphabetically."""
    return {name: ActiveAgentFactory(office=agent.office, name=name) for name in AGENT_NAMES}


@pytest.fixture
def clients(agents, client_for):
    return {name: client_for(colleague) for name, colleague in agents.items()}


@pytest.fixture
def showing_path(client, agents):
    """A request with Ada, Ben and Cy invited."""
    return create_showing_path(client)


@pytest.fixture
def accepted_path(showing_path, clients):
    """A request that Ada accepted."""
    clients["Ada"].post(f"{showing_path}/accept")
    return showing_path
