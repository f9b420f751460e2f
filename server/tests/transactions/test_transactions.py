from datetime import timedelta

from tests.transactions.factories import TransactionFactory

TRANSACTION_INPUT = {"address": "4128 Linden Avenue", "side": "buyer", "priceCents": 492_500_00}


def list_addresses(client, **query):
    return [item["address"] for item in client.get("/transactions", query_string=query).json["items"]]


def test_created_transaction_appears_in_the_list(client):
    client.post("/transactions", json=TRANSACTION_INPUT)

    assert list_addresses(client) == ["4128 Linden Avenue"]


def test_create_transaction_never_overwrites_an_existing_id(client):
    existing_transaction = TransactionFactory()

    response = client.post("/transactions", json=TRANSACTION_INPUT | {"id": str(existing_transaction.id)})

    assert (response.status_code, response.json["code"]) == (409, "already_exists")


def test_create_transaction_names_each_invalid_field(client):
    response = client.post("/transactions", json=TRANSACTION_INPUT | {"address": " ", "priceCents": -1})

    assert response.json["fields"] == {
        "address": "This can’t be blank.",
        "priceCents": "Enter an amount between $0 and $1 billion.",
    }


def test_list_filters_by_status(client, agent):
    TransactionFactory(owner=agent, address="1 Closed Court", status="closed")
    TransactionFactory(owner=agent, address="2 Listed Lane")

    assert list_addresses(client, status="closed") == ["1 Closed Court"]


def test_search_treats_percent_as_text(client, agent):
    TransactionFactory(owner=agent)

    assert list_addresses(client, search="%") == []


def test_admin_sees_every_transaction_of_the_brokerage(client_for, agent, admin):
    TransactionFactory(owner=agent, address="905 Alder Court")

    assert list_addresses(client_for(admin)) == ["905 Alder Court"]


def test_second_page_continues_after_the_first(client, agent, clock):
    for index in range(27):
        TransactionFactory(owner=agent, address=f"{index} Alder Court")
        clock.shift(timedelta(seconds=1))
    next_cursor = client.get("/transactions").json["nextCursor"]

    assert list_addresses(client, cursor=next_cursor) == ["1 Alder Court", "0 Alder Court"]
