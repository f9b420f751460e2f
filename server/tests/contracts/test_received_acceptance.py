from concurrent.futures import ThreadPoolExecutor

from dormer.time_of_sale.checklist import list_outstanding_items
from tests.contracts.api import (
    accept_offer,
    build_acceptance,
    get_due_dates,
    get_offer_statuses,
    get_term_texts,
    get_transaction,
    record_offer,
)


def preview_acceptance(client, offer, **values):
    path = f"/received-offers/{offer['id']}/acceptance/preview"
    return client.post(path, json=build_acceptance(offer, **values)).json


def test_acceptance_builds_the_timeline_from_the_effective_date(contract):
    assert get_due_dates(contract) == {
        "Earnest money": "2027-01-11",
        "Inspection ends": "2027-01-18",
        "Appraisal": "2027-01-25",
        "Loan commitment": "2027-02-02",
        "Closing Disclosure": "2027-02-23",
        "Final walkthrough": "2027-02-25",
        "Closing": "2027-02-26",
    }


def test_acceptance_counts_days_as_the_signed_form_says(client, listing):
    offer = record_offer(client, listing, contingencyDayCounts={"inspection": 8}).json

    accept_offer(client, offer, formOverride={"rollsForward": True})

    # Day 8 is a Saturday, and the Monday after it is Martin Luther King Jr. Day.
    assert get_due_dates(listing)["Inspection ends"] == "2027-01-19"


def test_acceptance_uses_the_escalated_price(client, listing):
    offer = record_offer(
        client, listing, escalationIncrementCents=2_000_00, escalationCapCents=520_000_00
    ).json

    accept_offer(client, offer, priceCents=512_000_00)

    transaction = get_transaction(client, listing)
    assert (transaction["status"], transaction["priceCents"]) == ("under_contract", 512_000_00)


def test_acceptance_adds_the_buyers_beside_the_seller(client, contract):
    texts = get_term_texts(client, contract)

    assert (texts["Buyer"], texts["Seller"]) == ("Dev Raman and Priya Raman", "Ellen Nguyễn")


def test_missing_signed_copy_becomes_an_outstanding_item(contract):
    labels = [item.label for item in list_outstanding_items(contract)]

    assert "To follow: Signed purchase agreement" in labels


def test_other_offers_become_backup_or_rejected(client, listing):
    ana, bo, _ = [record_offer(client, listing, buyerNames=[name]).json for name in ("Ana", "Bo", "Cy")]

    accept_offer(client, ana, backupOfferIds=[bo["id"]])

    assert get_offer_statuses(client, listing) == {"Ana": "accepted", "Bo": "backup", "Cy": "rejected"}


def test_accepting_twice_changes_nothing(client, listing):
    offer = record_offer(client, listing).json
    accept_offer(client, offer)
    activity = client.get(f"/transactions/{listing.id}/activity").json

    assert accept_offer(client, offer).status_code == 204
    assert client.get(f"/transactions/{listing.id}/activity").json == activity


def test_second_offer_cannot_be_accepted_while_under_contract(client, contract):
    late_offer = record_offer(client, contract, buyerNames=["Bo"]).json

    assert accept_offer(client, late_offer).json["code"] == "invalid_transaction_status"


def test_concurrent_acceptances_have_one_winner(client, client_for, agent, listing):
    offers = [record_offer(client, listing, buyerNames=[f"B{index}"]).json for index in range(4)]
    clients = [client_for(agent) for _ in offers]

    with ThreadPoolExecutor(len(offers)) as executor:
        responses = list(executor.map(accept_offer, clients, offers))

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409]


def test_refused_acceptance_rejects_no_other_offer(client, listing):
    ana, _ = [record_offer(client, listing, buyerNames=[name]).json for name in ("Ana", "Bo")]

    response = accept_offer(client, ana, acceptedOn="2027-01-12")

    assert list(response.json["fields"]) == ["acceptedOn"]
    assert get_offer_statuses(client, listing) == {"Ana": "pending", "Bo": "pending"}


def test_preview_writes_nothing(client, listing):
    preview = preview_acceptance(client, record_offer(client, listing).json)

    assert (len(preview["timeline"]["entries"]), preview["warnings"]) == (7, [])
    assert get_due_dates(listing) == {}


def test_preview_warns_of_acceptance_after_expiry(client, listing):
    offer = record_offer(client, listing, expiresAt="2027-01-08T03:00:00Z").json

    assert preview_acceptance(client, offer)["warnings"] == [
        "This offer expired on Thursday, January 7, 2027. Confirm that the buyer renewed it."
    ]


def test_preview_warns_of_a_price_that_was_not_offered(client, listing):
    preview = preview_acceptance(client, record_offer(client, listing).json, priceCents=50_000_00)

    assert preview["warnings"] == ["$50,000 isn’t what the buyer offered. It needs a signed counter."]


def test_preview_warns_of_a_usual_contingency_without_a_deadline(client, listing):
    offer = record_offer(client, listing, contingencyDayCounts={"appraisal": 17, "financing": 25}).json

    assert preview_acceptance(client, offer)["warnings"] == [
        "No deadline is set for Inspection. If the offer has one, edit the offer first."
    ]
