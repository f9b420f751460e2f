from datetime import timedelta

import pytest

from dormer.core.clock import get_now
from dormer.core.database import commit_session
from dormer.core.email_templates import EmailContent
from dormer.notifications.outbox import queue_email
from dormer.notifications.tasks import dispatch_outbox
from tests.contracts.api import (
    accept_offer,
    create_amendment,
    get_contract_overview,
    get_due_dates,
    get_offer_statuses,
    get_term_texts,
    get_transaction,
    mark_signed,
    record_offer,
    terminate,
)


@pytest.fixture
def backup_offer(client, listing):
    """The backup to an offer from Ana that `listing` has accepted."""
    accepted = record_offer(client, listing, buyerNames=["Ana"]).json
    backup = record_offer(
        client,
        listing,
        buyerNames=["Bo"],
        priceCents=488_000_00,
        financing="cash",
        contingencyDayCounts={"inspection": 7},
    ).json
    accept_offer(client, accepted, backupOfferIds=[backup["id"]])
    return backup


def get_earnest_summary(client, transaction):
    return get_contract_overview(client, transaction)["terminations"][0]["earnestSummary"]


def test_listing_returns_to_active_at_its_list_price_with_its_backup(client, listing, backup_offer):
    terminate(client, listing)

    transaction = get_transaction(client, listing)
    assert (transaction["status"], transaction["priceCents"]) == ("listing", 495_000_00)
    assert get_offer_statuses(client, listing) == {"Bo": "backup", "Ana": "terminated"}


def test_termination_can_cancel_the_transaction(client, contract):
    terminate(client, contract, returnsToActive=False)

    assert get_transaction(client, contract)["status"] == "cancelled"


def test_termination_cancels_the_deadlines(client, contract):
    terminate(client, contract)

    assert get_due_dates(contract) == {}


def test_termination_cancels_queued_messages(client, contract, clock, sent_emails):
    content = EmailContent(heading="Closing is tomorrow", paragraphs=[])
    due_at = get_now() + timedelta(days=1)
    queue_email(
        contract.brokerage_id,
        "a@client.example",
        "Closing",
        content,
        due_at=due_at,
        transaction_id=contract.id,
    )
    commit_session()

    terminate(client, contract)
    clock.shift(timedelta(days=2))
    dispatch_outbox()

    assert sent_emails == []


def test_termination_withdraws_unsigned_amendments(client, contract):
    create_amendment(client, contract, priceCents=490_000_00)

    terminate(client, contract)

    assert get_contract_overview(client, contract)["amendments"][0]["status"] == "withdrawn"


def test_backup_contract_inherits_nothing_from_the_terminated_one(client, listing, backup_offer):
    mark_signed(
        client, create_amendment(client, listing, sellerConcessionCents=3_000_00, repairs="Roof").json
    )
    terminate(client, listing)

    accept_offer(client, backup_offer, acceptedOn="2027-01-11", closeDate="2027-03-05")

    texts = get_term_texts(client, listing)
    assert (texts["Buyer"], texts["Price"]) == ("Bo", "$488,000")
    assert not texts.keys() & {"Seller pays toward closing costs", "Repairs, from Amendment 1"}
    assert get_due_dates(listing) == {
        "Earnest money": "2027-01-14",
        "Inspection ends": "2027-01-18",
        "Final walkthrough": "2027-03-04",
        "Closing": "2027-03-05",
    }


def test_amendment_numbers_restart_with_the_next_contract(client, listing, backup_offer):
    mark_signed(client, create_amendment(client, listing, repairs="Roof").json)
    terminate(client, listing)
    accept_offer(client, backup_offer)

    assert create_amendment(client, listing, repairs="Gutters").json["title"] == "Amendment 1"


def test_plain_status_change_also_ends_the_accepted_offer(client, listing, backup_offer):
    client.put(f"/transactions/{listing.id}/status", json={"status": "listing"})

    assert get_offer_statuses(client, listing) == {"Bo": "backup", "Ana": "terminated"}


def test_split_earnest_money_adds_up(client, contract):
    terminate(client, contract, earnestDisposition="split", sellerShareCents=1_250_00)

    assert get_earnest_summary(client, contract) == (
        "The $5,000 earnest money is split: $3,750 to the buyer and $1,250 to the seller."
    )


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"earnestDisposition": "split"}, "sellerShareCents"),
        ({"earnestDisposition": "split", "sellerShareCents": 5_000_01}, "sellerShareCents"),
        ({"earnestCents": 0}, "earnestCents"),
        ({"terminatedOn": "2027-01-07"}, "terminatedOn"),
    ],
)
def test_invalid_termination_names_its_field(client, contract, values, expected_field):
    assert list(terminate(client, contract, **values).json["fields"]) == [expected_field]


def test_disputed_earnest_money_can_be_settled_later(client, contract):
    terminate(client, contract, earnestDisposition="disputed")
    [termination] = get_contract_overview(client, contract)["terminations"]

    client.put(
        f"/terminations/{termination['id']}/earnest-outcome",
        json={"earnestDisposition": "paid_to_seller", "earnestCents": 5_000_00},
    )

    assert get_earnest_summary(client, contract) == "The $5,000 earnest money goes to the seller."


def test_contract_cannot_be_terminated_twice(client, contract):
    terminate(client, contract)

    assert terminate(client, contract).json["code"] == "not_under_contract"
