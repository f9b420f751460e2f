import pytest

from tests.commissions.factories import CommissionFactory
from tests.commissions.queries import list_commissions
from tests.transactions.factories import TransactionFactory


def list_transaction_ids(client):
    return [item["transactionId"] for item in list_commissions(client)]


def link_first_commission(client, transaction_id):
    commission_id = list_commissions(client)[0]["id"]
    return client.put(f"/commissions/{commission_id}/transaction", json={"transactionId": transaction_id})


def test_external_id_is_matched_before_the_address(client, agent, sync_items, build_item):
    TransactionFactory(owner=agent, address="905 Alder Court")
    transaction = TransactionFactory(owner=agent, external_id="T-7")

    sync_items(build_item(transactionExternalId="T-7"))

    assert list_transaction_ids(client) == [str(transaction.id)]


@pytest.mark.parametrize(
    ("address", "is_match"),
    [
        ("905 ALDER CT. N #4", True),
        ("905 Alder Ct N, Apt 4, Saint Paul, MN 55105", True),
        ("905 Alder Ct N #5", False),
        ("905 Alder Ct N", False),
        ("905 Alder Ct N #4, Duluth, MN", False),
        (None, False),
    ],
)
def test_address_is_matched_whatever_its_spelling(address, is_match, client, agent, sync_items, build_item):
    transaction = TransactionFactory(owner=agent, address="905 Alder Court North, Unit 4", city="St. Paul")

    sync_items(build_item(address=address))

    assert list_transaction_ids(client) == [str(transaction.id) if is_match else None]


def test_address_does_not_match_a_transaction_of_another_agent(
    admin_client, colleague, sync_items, build_item
):
    TransactionFactory(owner=colleague, address="905 Alder Court")

    sync_items(build_item())

    assert list_transaction_ids(admin_client) == [None]


def test_pending_item_matches_the_open_one_of_two_sales(client, agent, sync_items, build_item):
    TransactionFactory(owner=agent, address="905 Alder Court", status="closed")
    transaction = TransactionFactory(owner=agent, address="905 Alder Court")

    sync_items(build_item())

    assert list_transaction_ids(client) == [str(transaction.id)]


def test_transaction_created_later_is_matched_by_the_next_sync(client, agent, sync_items, build_item):
    sync_items(build_item())
    transaction = TransactionFactory(owner=agent, address="905 Alder Court")

    sync_items(build_item())

    assert list_transaction_ids(client) == [str(transaction.id)]


def test_manual_link_survives_a_sync_and_serves_later_items_of_the_sale(
    client, agent, sync_items, build_item
):
    transaction = TransactionFactory(owner=agent)
    sync_items(build_item(transactionExternalId="T-7"))
    link_first_commission(client, transaction.id)

    sync_items(
        build_item(transactionExternalId="T-7", address="Lot 4"),
        build_item("bonus", transactionExternalId="T-7"),
    )

    assert list_transaction_ids(client) == [str(transaction.id)] * 2


def test_removed_link_is_not_matched_again(client, agent, sync_items, build_item):
    TransactionFactory(owner=agent, address="905 Alder Court")
    sync_items(build_item())
    link_first_commission(client, None)

    sync_items(build_item())

    assert list_transaction_ids(client) == [None]


def test_link_to_a_transaction_of_a_colleague_is_refused(client, agent, colleague):
    CommissionFactory(agent=agent)

    assert link_first_commission(client, TransactionFactory(owner=colleague).id).status_code == 404


def test_deleting_the_transaction_keeps_the_commission(client, agent):
    transaction = TransactionFactory(owner=agent)
    CommissionFactory(agent=agent, transaction_id=transaction.id)

    client.delete(f"/transactions/{transaction.id}")

    assert list_transaction_ids(client) == [None]
