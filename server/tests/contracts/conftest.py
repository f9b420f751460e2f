import pytest

from tests.contracts.api import accept_offer, record_offer
from tests.transactions.factories import PartyFactory, TransactionFactory


@pytest.fixture
def listing(agent):
    transaction = TransactionFactory(
        owner=agent, side="seller", address="26 O’Brien Road", price_cents=495_000_00, year_built=1994
    )
    PartyFactory(transaction=transaction, role="seller", name="Ellen Nguyễn", email="ellen@client.example")
    return transaction


@pytest.fixture
def contract(client, listing):
    """`listing` after accepting `FINANCED_TERMS` on Friday, January 8."""
    assert accept_offer(client, record_offer(client, listing).json).status_code == 204
    return listing
