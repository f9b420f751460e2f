import pytest

from dormer.core.clock import get_now
from tests.auth.helpers import create_member
from tests.factories import UserFactory


@pytest.fixture
def agent(app):
    return create_member(name="Maya Olson")


@pytest.fixture
def admin(agent):
    return UserFactory(office=agent.office, role="admin", name="Grace Lindqvist", last_signed_in_at=get_now())


@pytest.fixture
def admin_client(client_for, admin):
    return client_for(admin)


@pytest.fixture
def staff_client(client_for, staff):
    return client_for(staff)


@pytest.fixture
def read_audit_log(admin_client):
    def read_entries(**query):
        entries = admin_client.get("/admin/audit-log", query_string=query).json["items"]
        return [(entry["actorName"], entry["summary"]) for entry in entries]

    return read_entries
