from datetime import timedelta

import pytest

from dormer.contracts.tasks import remind_of_expiring_received_offers
from tests.contracts.api import FINANCED_TERMS, get_offer_overview, get_offer_statuses, record_offer
from tests.documents.factories import TransactionDocumentFactory
from tests.transactions.factories import TransactionFactory


def list_notification_titles(client):
    return [item["title"] for item in client.get("/notifications").json["items"]]


def test_recorded_offer_is_pending_with_its_terms_in_words(client, listing):
    offer = record_offer(client, listing).json

    texts = {line["label"]: line["text"] for line in offer["termLines"]}
    assert (offer["status"], offer["buyerLabel"]) == ("pending", "Priya Raman and Dev Raman")
    assert (texts["Loan"], texts["Inspection"]) == ("$400,000", "10 days after acceptance")


@pytest.mark.parametrize(
    ("terms", "expected_field"),
    [
        ({"priceCents": 0}, "terms.priceCents"),
        ({"earnestCents": 500_000_01}, "terms.earnestCents"),
        ({"earnestDayCount": None}, "terms.earnestDayCount"),
        ({"sellerConcessionCents": 500_000_00}, "terms.sellerConcessionCents"),
        ({"downPaymentBasisPoints": None}, "terms.downPaymentBasisPoints"),
        ({"escalationCapCents": 510_000_00}, "terms.escalationIncrementCents"),
        ({"compensationCents": 10_000_00}, "terms.compensationCents"),
        ({"buyerNames": []}, "terms.buyerNames"),
    ],
)
def test_invalid_terms_name_their_field(client, listing, terms, expected_field):
    assert list(record_offer(client, listing, **terms).json["fields"]) == [expected_field]


def test_buyer_side_transaction_takes_no_received_offer(client, agent):
    assert record_offer(client, TransactionFactory(owner=agent)).json["code"] == "not_a_listing"


def test_document_of_another_transaction_is_refused(client, agent, listing):
    document = TransactionDocumentFactory(transaction=TransactionFactory(owner=agent))

    response = client.post(
        f"/transactions/{listing.id}/received-offers",
        json={"terms": FINANCED_TERMS, "documentId": str(document.id)},
    )

    assert response.status_code == 404


def test_editing_replaces_the_terms(client, listing):
    offer = record_offer(client, listing).json

    client.put(f"/received-offers/{offer['id']}", json={"terms": FINANCED_TERMS | {"priceCents": 505_000_00}})

    assert get_offer_overview(client, listing)["offers"][0]["terms"]["priceCents"] == 505_000_00


def test_offer_can_be_rejected(client, listing):
    offer = record_offer(client, listing, buyerNames=["Ana"]).json

    client.put(f"/received-offers/{offer['id']}/status", json={"status": "rejected"})

    assert get_offer_statuses(client, listing) == {"Ana": "rejected"}


def test_offer_can_be_deleted(client, listing):
    client.delete(f"/received-offers/{record_offer(client, listing).json['id']}")

    assert get_offer_statuses(client, listing) == {}


def test_accepted_offer_cannot_be_deleted(client, contract):
    [offer] = get_offer_overview(client, contract)["offers"]

    assert client.delete(f"/received-offers/{offer['id']}").json["code"] == "offer_already_accepted"


def test_pending_offer_is_expired_after_its_expiry(client, listing, clock):
    record_offer(client, listing)
    clock.shift(timedelta(days=2))

    assert get_offer_overview(client, listing)["offers"][0]["isExpired"] is True


def test_agent_is_reminded_once_three_hours_before_expiry(client, listing, clock):
    record_offer(client, listing)
    clock.move_to("2027-01-12T21:00:00Z")

    remind_of_expiring_received_offers()
    remind_of_expiring_received_offers()

    assert list_notification_titles(client) == ["An offer on 26 O’Brien Road expires soon"]


def test_rejected_offer_sends_no_reminder(client, listing, clock):
    offer = record_offer(client, listing).json
    client.put(f"/received-offers/{offer['id']}/status", json={"status": "rejected"})
    clock.move_to("2027-01-12T21:00:00Z")

    remind_of_expiring_received_offers()

    assert list_notification_titles(client) == []


def test_overview_query_count_does_not_grow_with_offers(client, listing, record_queries):
    record_offer(client, listing)
    with record_queries() as statements_for_one:
        get_offer_overview(client, listing)
    for _ in range(4):
        record_offer(client, listing)

    with record_queries() as statements_for_five:
        get_offer_overview(client, listing)

    assert len(statements_for_five) == len(statements_for_one)
