import pytest


@pytest.fixture
def staff_client(client_for, staff):
    return client_for(staff)


@pytest.fixture
def check_phone(client):
    return lambda phone: client.post("/dnc/checks", json={"phone": phone}).json
