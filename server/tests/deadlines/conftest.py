import pytest

from tests.transactions.factories import TransactionFactory


@pytest.fixture
def transaction(agent):
    return TransactionFactory(owner=agent, address="4128 Linden Avenue")


@pytest.fixture
def add_deadline(client, transaction):
    """Create a deadline through the API, by default for Friday, January 22 at 5:00 PM."""

    def post_deadline(**values):
        body = {"title": "Order home warranty", "dueAt": "2027-01-22T17:00:00-06:00"} | values
        return client.post(f"/transactions/{transaction.id}/deadlines", json=body).json

    return post_deadline


@pytest.fixture
def edit_deadline(client):
    def patch_deadline(deadline, **changes):
        body = {"updatedAt": deadline["updatedAt"]} | changes
        return client.patch(f"/deadlines/{deadline['id']}", json=body).json

    return patch_deadline
