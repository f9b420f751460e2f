import pytest

from tests.showings.factories import CompletedShowingFactory
from tests.showings.requests import create_showing_path, list_pending_names
from tests.transactions.factories import TransactionFactory


@pytest.fixture
def deactivate_member(admin, client_for):
    return lambda user: client_for(admin).post(f"/admin/members/{user.id}/deactivation")


def test_deactivating_the_assignee_resumes_routing(client, accepted_path, agents, deactivate_member):
    deactivate_member(agents["Ada"])

    assert list_pending_names(client, accepted_path) == ["Ben", "Dee", "Eli"]


def test_deactivating_an_invitee_declines_for_them(client, showing_path, agents, deactivate_member):
    deactivate_member(agents["Ben"])

    assert list_pending_names(client, showing_path) == ["Ada", "Cy"]


def test_deactivating_the_requester_cancels_the_request(agent, accepted_path, clients, deactivate_member):
    deactivate_member(agent)

    assert clients["Ada"].get(accepted_path).json["status"] == "cancelled"


@pytest.mark.parametrize("requires_retention", [False, True])
def test_deleting_a_transaction_cancels_its_request(client, agent, agents, requires_retention):
    transaction = TransactionFactory(owner=agent, requires_retention=requires_retention)
    showing_path = create_showing_path(client, transactionId=str(transaction.id))

    client.delete(f"/transactions/{transaction.id}")

    assert client.get(showing_path).json["status"] == "cancelled"


def test_deleting_a_transaction_keeps_earned_fees(client, agent, agents, clients):
    transaction = TransactionFactory(owner=agent)
    CompletedShowingFactory(requester=agent, assignee=agents["Ada"], transaction_id=transaction.id)

    response = client.delete(f"/transactions/{transaction.id}")

    assert response.status_code == 204
    assert clients["Ada"].get("/showings/fees").json["earnedCents"] == 50_00
