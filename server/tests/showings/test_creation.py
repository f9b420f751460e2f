from datetime import timedelta

import pytest

from tests.factories import update_record
from tests.showings.factories import WINDOW_START
from tests.showings.requests import get_error, post_showing
from tests.transactions.factories import TransactionFactory


def test_request_keeps_its_fee_when_the_office_price_changes(client, agent, showing_path):
    update_record(agent.office, showing_fee_cents=75_00)

    assert client.get(showing_path).json["feeCents"] == 50_00


def test_request_at_an_outdated_price_is_refused(client):
    assert get_error(post_showing(client, expectedFeeCents=45_00)) == (409, "fee_changed")


def test_request_copies_the_address_of_its_transaction(client, agent):
    transaction = TransactionFactory(owner=agent, address="905 Alder Court", city="St. Paul")

    showing = post_showing(client, transactionId=str(transaction.id), address=None).json

    assert (showing["address"], showing["city"]) == ("905 Alder Court", "St. Paul")


def test_transaction_of_a_colleague_is_not_found(client, colleague):
    transaction = TransactionFactory(owner=colleague)

    assert post_showing(client, transactionId=str(transaction.id)).status_code == 404


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"address": None}, "address"),
        ({"clientName": " "}, "clientName"),
        ({"clientPhone": "555"}, "clientPhone"),
        ({"window_start": WINDOW_START - timedelta(hours=5)}, "windowStart"),
        ({"window_start": WINDOW_START + timedelta(days=90)}, "windowStart"),
        ({"windowEnd": WINDOW_START.isoformat()}, "windowEnd"),
        ({"windowEnd": (WINDOW_START + timedelta(hours=9)).isoformat()}, "windowEnd"),
    ],
)
def test_invalid_input_names_its_field(client, values, expected_field):
    assert list(post_showing(client, **values).json["fields"]) == [expected_field]
