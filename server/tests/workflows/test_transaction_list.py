from datetime import UTC, datetime, timedelta

from dormer.core.clock import get_now
from tests.deadlines.factories import DeadlineFactory
from tests.factories import OfficeFactory, UserFactory
from tests.transactions.factories import TransactionFactory


def list_addresses(client, **query):
    return [item["address"] for item in client.get("/transactions", query_string=query).json["items"]]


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


def test_active_transactions_come_before_newer_closed_ones(client, agent, clock):
    for status in ["under_contract", "listing", "closed", "cancelled"]:
        TransactionFactory(owner=agent, address=status, status=status)
        clock.shift(timedelta(seconds=1))

    assert list_addresses(client) == ["under_contract", "listing", "closed", "cancelled"]


def add_buyer(client, transaction, name):
    return client.post(f"/transactions/{transaction.id}/parties", json={"role": "buyer", "name": name}).json


def test_search_finds_a_client_name(client, agent):
    add_buyer(client, TransactionFactory(owner=agent, address="905 Alder Court"), "Sean O’Connor")
    TransactionFactory(owner=agent)

    assert list_addresses(client, search="o’connor sean") == ["905 Alder Court"]


def test_search_follows_a_corrected_name(client, agent):
    party = add_buyer(client, TransactionFactory(owner=agent, address="905 Alder Court"), "Jordan Rice")

    client.put(f"/parties/{party['id']}", json={"role": "buyer", "name": "Jordan Reyes"})

    assert list_addresses(client, search="reyes") == ["905 Alder Court"]


def test_search_does_not_find_a_removed_contact(client, agent):
    party = add_buyer(client, TransactionFactory(owner=agent), "Jordan Reyes")

    client.delete(f"/parties/{party['id']}")

    assert list_addresses(client, search="reyes") == []


def test_search_finds_a_street_with_its_city(client, agent):
    TransactionFactory(owner=agent, address="905 Alder Court", city="St. Paul")
    TransactionFactory(owner=agent, address="12 Alder Court", city="Edina")

    assert list_addresses(client, search="alder paul") == ["905 Alder Court"]


def test_admin_filters_by_agent(client_for, agent, colleague, admin):
    TransactionFactory(owner=agent)
    TransactionFactory(owner=colleague, address="905 Alder Court")

    assert list_addresses(client_for(admin), ownerId=colleague.id) == ["905 Alder Court"]


def test_admin_filters_by_office(client_for, agent, admin):
    second_office = OfficeFactory(brokerage_id=agent.brokerage_id)
    TransactionFactory(owner=agent)
    TransactionFactory(owner=UserFactory(office=second_office), address="905 Alder Court")

    assert list_addresses(client_for(admin), officeId=second_office.id) == ["905 Alder Court"]


def test_agent_filter_does_not_widen_an_agents_access(client, colleague):
    TransactionFactory(owner=colleague)

    assert list_addresses(client, ownerId=colleague.id) == []


def test_counts_cover_each_status_and_skip_archived_transactions(client, agent):
    TransactionFactory.create_batch(2, owner=agent)
    TransactionFactory(owner=agent, status="closed")
    TransactionFactory(owner=agent, status="closed", archived_at=get_now())

    counts = client.get("/transactions/counts").json

    assert counts == {"listing": 2, "underContract": 0, "closed": 1, "cancelled": 0}


def test_next_deadline_is_the_earliest_open_one_with_a_date(client, agent):
    transaction = TransactionFactory(owner=agent)
    DeadlineFactory(transaction=transaction, due_at=datetime(2027, 1, 5, tzinfo=UTC), done_at=get_now())
    DeadlineFactory(transaction=transaction, due_at=None)
    DeadlineFactory(transaction=transaction, due_at=datetime(2027, 1, 19, tzinfo=UTC), title="Appraisal")
    DeadlineFactory(transaction=transaction, due_at=datetime(2027, 1, 8, tzinfo=UTC), title="Inspection")

    assert client.get("/transactions").json["items"][0]["nextDeadlineTitle"] == "Inspection"


def test_progress_skips_cancelled_deadlines(client, agent):
    transaction = TransactionFactory(owner=agent)
    DeadlineFactory(transaction=transaction)
    DeadlineFactory(transaction=transaction, done_at=get_now())
    DeadlineFactory(transaction=transaction, done_at=get_now(), cancelled_at=get_now())

    overview = client.get(f"/transactions/{transaction.id}").json

    assert (overview["doneDeadlineCount"], overview["deadlineCount"]) == (1, 2)


def test_list_runs_one_query_after_authentication(client, agent, record_queries):
    DeadlineFactory.create_batch(5, transaction__owner=agent)

    with record_queries() as statements:
        client.get("/transactions")

    assert len(statements) == 2
