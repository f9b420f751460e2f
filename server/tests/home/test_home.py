from datetime import UTC, datetime

from tests.deadlines.factories import DeadlineFactory
from tests.transactions.factories import TransactionFactory

PAST_DUE_AT = datetime(2027, 1, 8, 23, tzinfo=UTC)


def test_new_agent_has_no_transactions(client, colleague):
    TransactionFactory(owner=colleague)

    assert client.get("/home").json["hasTransactions"] is False


def test_agent_with_only_closed_transactions_is_not_new(client, agent):
    TransactionFactory(owner=agent, status="closed")

    home = client.get("/home").json

    assert (home["hasTransactions"], home["activeTransactionCount"]) == (True, 0)


def test_totals_cover_active_transactions(client, agent):
    TransactionFactory(owner=agent, status="listing", price_cents=715_000_00)
    TransactionFactory(owner=agent, status="under_contract", price_cents=389_000_00)
    TransactionFactory(owner=agent, status="cancelled", price_cents=405_000_00)

    home = client.get("/home").json

    assert (home["activeTransactionCount"], home["underContractCents"]) == (2, 389_000_00)


def test_past_due_deadline_comes_first_with_its_address(client, agent):
    DeadlineFactory(transaction__owner=agent)
    DeadlineFactory(transaction__owner=agent, transaction__address="905 Alder Court", due_at=PAST_DUE_AT)

    assert client.get("/home").json["deadlines"][0]["address"] == "905 Alder Court"


def test_home_reports_due_deadlines_that_it_left_out(client, agent):
    DeadlineFactory.create_batch(11, transaction__owner=agent, due_at=PAST_DUE_AT)

    home = client.get("/home").json

    assert (len(home["deadlines"]), home["hasMoreDueDeadlines"]) == (10, True)


def test_query_count_does_not_grow_with_the_data(client, agent, record_queries):
    DeadlineFactory(transaction__owner=agent)
    with record_queries() as first_statements:
        client.get("/home")
    DeadlineFactory.create_batch(9, transaction__owner=agent)

    with record_queries() as second_statements:
        client.get("/home")

    assert len(second_statements) == len(first_statements)
