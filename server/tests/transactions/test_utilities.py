from tests.transactions.factories import TransactionFactory, UtilityFactory
from tests.transactions.queries import list_activity_summaries

UTILITY_INPUT = {
    "type": "gas",
    "provider": "Prairie Gas",
    "accountNote": "Account 4471",
    "transferOn": "2027-02-26",
}


def list_utilities(client, transaction_id):
    return client.get(f"/transactions/{transaction_id}/utilities").json["items"]


def test_created_utility_is_listed_with_its_values(client, agent):
    transaction = TransactionFactory(owner=agent)

    utility_id = client.post(f"/transactions/{transaction.id}/utilities", json=UTILITY_INPUT).json["id"]

    assert list_utilities(client, transaction.id) == [UTILITY_INPUT | {"id": utility_id}]


def test_update_utility_replaces_its_values(client, agent):
    utility = UtilityFactory(transaction__owner=agent)

    client.put(f"/utilities/{utility.id}", json=UTILITY_INPUT)

    assert list_utilities(client, utility.transaction_id) == [UTILITY_INPUT | {"id": str(utility.id)}]


def test_deleted_utility_remains_only_in_the_history(client, agent):
    utility = UtilityFactory(transaction__owner=agent)

    client.delete(f"/utilities/{utility.id}")

    assert list_utilities(client, utility.transaction_id) == []
    assert list_activity_summaries(client, utility.transaction_id) == ["Removed Northern Power (electric)"]
