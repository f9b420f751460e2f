from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from dormer.core.tasks import purge_idempotency_records

TRANSACTION_INPUT = {"address": "4128 Linden Avenue", "side": "buyer", "priceCents": 492_500_00}


def post_transaction(client, **changes):
    return client.post(
        "/transactions", json=TRANSACTION_INPUT | changes, headers={"Idempotency-Key": "key-1"}
    )


@pytest.fixture
def count_transactions(client):
    return lambda: len(client.get("/transactions").json["items"])


def test_retry_returns_the_first_response(client):
    first_response = post_transaction(client)

    retry_response = post_transaction(client)

    assert (retry_response.status_code, retry_response.json) == (201, first_response.json)


def test_concurrent_retries_write_once(client_for, agent, count_transactions):
    clients = [client_for(agent) for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        statuses = [response.status_code for response in executor.map(post_transaction, clients)]

    assert (statuses, count_transactions()) == ([201] * 4, 1)


def test_key_is_refused_for_another_request(client):
    post_transaction(client)

    assert post_transaction(client, priceCents=1).json["code"] == "idempotency_key_reused"


def test_key_is_scoped_to_its_user(client, client_for, colleague):
    first_id = post_transaction(client).json["id"]

    assert post_transaction(client_for(colleague)).json["id"] != first_id


def test_refused_request_leaves_its_key_unused(client):
    post_transaction(client, address="")

    assert post_transaction(client).status_code == 201


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 1), (31, 2)])
def test_key_is_kept_for_thirty_days(client, clock, count_transactions, day_count, expected_count):
    post_transaction(client)
    clock.shift(timedelta(days=day_count))
    purge_idempotency_records.delay()

    post_transaction(client)

    assert count_transactions() == expected_count
