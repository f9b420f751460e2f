from datetime import date, timedelta

import pytest

from dormer.messages.tasks import dispatch_due_client_messages
from dormer.notifications.tasks import dispatch_outbox
from tests.transactions.factories import PartyFactory, TransactionFactory


@pytest.fixture
def listing(agent):
    return TransactionFactory(
        owner=agent, side="seller", address="26 Birch Road", on_market_on=date(2026, 12, 22)
    )


@pytest.fixture
def seller(listing):
    return PartyFactory(
        transaction=listing, name="Ellen Thorsen", email="ellen@mail.example", phone="+16125550100"
    )


@pytest.fixture
def sent_texts(integrations):
    return integrations.sms_sender.sent_messages


@pytest.fixture
def post_message(client, listing, seller):
    def post(resource="messages", **changes):
        body = {"partyId": str(seller.id), "kind": "reminder", "channel": "email", "note": "Bring your ID."}
        return client.post(f"/transactions/{listing.id}/{resource}", json=body | changes)

    return post


@pytest.fixture
def schedule_message(post_message):
    """Queue a message for one hour after the frozen time, and return its ID."""
    return lambda **changes: post_message(sendAt="2027-01-11T17:00:00Z", **changes).json["id"]


@pytest.fixture
def run_scheduler(clock):
    def run_after(hours):
        clock.shift(timedelta(hours=hours))
        dispatch_outbox.delay()
        dispatch_due_client_messages.delay()

    return run_after


@pytest.fixture
def list_history(client, listing):
    return lambda: client.get(f"/transactions/{listing.id}/messages").json["items"]
