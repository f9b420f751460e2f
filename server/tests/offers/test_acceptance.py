from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from dormer.core.database import db
from dormer.deadlines.models import OfficeCountingRule
from dormer.offers.expiry_tasks import process_offer_expiry
from tests.buyer_agreements.factories import BuyerAgreementFactory
from tests.files.contents import build_upload, make_pdf
from tests.listings.fakes import publish_listing
from tests.offers.requests import (
    get_draft,
    get_offer,
    list_codes,
    preview_acceptance,
    read_json,
    record_counter,
    request_acceptance,
    save_draft,
    send_offer,
    update_document,
    write_draft,
)

pytestmark = pytest.mark.usefixtures("listing")


@pytest.fixture
def offer(client):
    return send_offer(client, write_draft(client, closeDate="2027-02-26"))


def accept_offer(client, offer, **body):
    return read_json(request_acceptance(client, offer["versions"][-1], **body))


def get_transaction(client, offer):
    return client.get(f"/transactions/{offer['transactionId']}").json


def list_items(client, offer, collection):
    return client.get(f"/transactions/{offer['transactionId']}/{collection}").json["items"]


def get_local_date(deadline):
    return (
        datetime.fromisoformat(deadline["dueAt"])
        .astimezone(ZoneInfo(deadline["timezone"]))
        .date()
        .isoformat()
    )


def get_due_dates(client, offer):
    return {
        deadline["deadlineType"]: get_local_date(deadline)
        for deadline in list_items(client, offer, "deadlines")
    }


def upload_executed_copy(client, offer):
    path = f"/offer-versions/{offer['versions'][-1]['id']}/executed-copy"
    return read_json(client.post(path, data=build_upload(make_pdf(5))))


def test_acceptance_counts_every_deadline(client, offer):
    accept_offer(client, offer)

    assert get_due_dates(client, offer) == {
        "earnest_money": "2027-01-14",
        "inspection": "2027-01-21",
        "insurance": "2027-01-21",
        "appraisal": "2027-01-28",
        "title": "2027-01-31",
        "financing": "2027-02-05",
        "closing_disclosure": "2027-02-23",
        "walkthrough": "2027-02-25",
        "closing": "2027-02-26",
    }


def test_waived_contingency_has_no_deadline(client):
    offer = send_offer(client, write_draft(client, contingencies={"inspection": {"choice": "waived"}}))

    accept_offer(client, offer)

    assert "inspection" not in get_due_dates(client, offer)


def test_texas_timeline_follows_the_periods_of_its_forms(client, agent):
    publish_listing(agent, state_code="TX", postal_code="78704")
    offer = send_offer(client, write_draft(client, earnestHolder="Capital Title", closeDate="2027-02-26"))

    accept_offer(client, offer)

    due_dates = get_due_dates(client, offer)
    assert (due_dates["option"], due_dates["appraisal"]) == ("2027-01-18", "2027-02-23")
    assert "inspection" not in due_dates


def test_timeline_counts_as_the_agreement_states_after_the_office_rule_changes(client, agent, offer):
    offer = record_counter(client, offer, priceCents=490_000_00)
    db.session.add(
        OfficeCountingRule(
            brokerage_id=agent.brokerage_id, office_id=agent.office_id, state_code="MN", rolls_forward=True
        )
    )
    db.session.commit()

    accept_offer(client, offer)

    # A Sunday, which the new rule would move to Monday.
    assert get_due_dates(client, offer)["title"] == "2027-01-31"


def test_preview_changes_nothing(client, offer):
    preview = read_json(preview_acceptance(client, offer["versions"][0]))

    assert preview["timeline"]["entries"][0]["dueOn"] == "2027-01-14"
    assert (get_transaction(client, offer)["status"], get_due_dates(client, offer)) == ("listing", {})


def test_accepting_twice_changes_nothing(client, offer):
    collections = ["deadlines", "documents", "parties", "activities", "time-of-sale-items"]
    accept_offer(client, offer)
    items_after_first = [list_items(client, offer, collection) for collection in collections]

    accept_offer(client, offer)

    assert [list_items(client, offer, collection) for collection in collections] == items_after_first


def test_accepting_after_two_counters_uses_the_last_terms(client, offer):
    record_counter(client, offer, priceCents=505_000_00, closeDate="2027-03-05")
    offer = send_offer(client, save_draft(client, get_draft(client, offer), priceCents=495_000_00))
    offer = record_counter(client, offer, priceCents=499_000_00)

    accept_offer(client, offer)

    transaction = get_transaction(client, offer)
    assert (transaction["status"], transaction["priceCents"]) == ("under_contract", 499_000_00)
    assert transaction["closeDate"] == "2027-03-05"


def test_countered_version_cannot_be_accepted(client, offer):
    record_counter(client, offer, priceCents=505_000_00)

    assert request_acceptance(client, offer["versions"][0]).json["code"] == "version_superseded"


@pytest.fixture
def expired_offer(clock, offer):
    clock.move_to(datetime(2027, 1, 13, 14, tzinfo=UTC))
    process_offer_expiry.delay()
    return offer


def test_acceptance_recorded_the_next_morning_counts_from_the_effective_date(client, expired_offer):
    accept_offer(client, expired_offer, acceptedOn="2027-01-12")

    assert get_due_dates(client, expired_offer)["inspection"] == "2027-01-22"


def test_effective_date_after_expiry_needs_acknowledgement(client, expired_offer):
    response = request_acceptance(client, expired_offer["versions"][0], acceptedOn="2027-01-13")

    assert response.json["code"] == "warnings_unacknowledged"
    assert get_transaction(client, expired_offer)["status"] == "listing"


def test_effective_date_cannot_be_in_the_future(client, offer):
    assert (
        "acceptedOn"
        in request_acceptance(client, offer["versions"][0], acceptedOn="2027-01-12").json["fields"]
    )


def test_price_cannot_differ_without_escalation(client, offer):
    response = request_acceptance(client, offer["versions"][0], finalPriceCents=486_000_00)

    assert "finalPriceCents" in response.json["fields"]


@pytest.fixture
def escalating_offer(client):
    return send_offer(
        client, write_draft(client, escalationIncrementCents=2_000_00, escalationCapCents=505_000_00)
    )


def test_escalated_price_becomes_the_contract_price(client, escalating_offer):
    offer = accept_offer(client, escalating_offer, finalPriceCents=505_000_00)

    assert (offer["priceCents"], get_transaction(client, offer)["priceCents"]) == (505_000_00, 505_000_00)


def test_escalated_price_cannot_exceed_the_cap(client, escalating_offer):
    response = request_acceptance(client, escalating_offer["versions"][0], finalPriceCents=505_000_01)

    assert response.json["fields"] == {"finalPriceCents": "Enter a price from $485,000 to $505,000."}


def test_preview_warns_of_a_required_document_to_follow(client):
    draft = write_draft(client, property={"yearBuilt": 1950})
    draft = read_json(update_document(client, draft, "Lead-based paint disclosure", isPendingUpload=True))

    preview = read_json(preview_acceptance(client, send_offer(client, draft)["versions"][0]))

    assert list_codes(preview["warnings"]) == ["documents_pending"]


def test_acknowledged_shortfall_is_recorded_on_the_transaction(client, agent):
    BuyerAgreementFactory(owner=agent)
    offer = send_offer(client, write_draft(client, compensationBasisPoints=250))
    offer = record_counter(client, offer, compensationBasisPoints=200)

    accept_offer(client, offer, acknowledgedWarningCodes=["compensation_shortfall"])

    summaries = [activity["summary"] for activity in list_items(client, offer, "activities")]
    assert any(
        summary.startswith("Acknowledged at acceptance: The buyer will owe $2,425") for summary in summaries
    )


def test_acceptance_files_the_signed_copy_and_the_documents(client, offer):
    upload_executed_copy(client, offer)

    accept_offer(client, offer)

    assert {document["name"] for document in list_items(client, offer, "documents")} == {
        "Offer, 218 Orchard Street, version 1",
        "Signed purchase agreement",
        "Seller Disclosure",
        "Floor plan",
    }


def test_missing_signed_copy_is_an_open_item_until_it_is_uploaded(client, offer):
    def get_item_status():
        statuses = {item["label"]: item["status"] for item in list_items(client, offer, "time-of-sale-items")}
        return statuses["To follow: Signed purchase agreement"]

    accept_offer(client, offer)
    status_before_upload = get_item_status()
    upload_executed_copy(client, offer)

    assert (status_before_upload, get_item_status()) == ("open", "done")


def test_acceptance_lists_only_the_same_buyers_other_offers(client, offer):
    same_buyer_offer = send_offer(client, write_draft(client))
    send_offer(client, write_draft(client, buyers=[{"name": "Mei Tanaka"}]))

    other_offers = accept_offer(client, offer)["otherOpenOffers"]

    assert [other["id"] for other in other_offers] == [same_buyer_offer["id"]]


def test_accepted_offer_cannot_be_edited(client, offer):
    draft = get_draft(client, offer)
    accept_offer(client, offer)

    body = {"terms": draft["terms"], "draftRevision": draft["draftRevision"]}

    assert client.put(f"/offers/{offer['id']}/draft", json=body).json["code"] == "offer_closed"


def test_accepted_offer_shows_a_closing_date_that_was_moved(client, offer):
    accept_offer(client, offer)

    dates = {"acceptedOn": "2027-01-11", "closeDate": "2027-03-12"}
    read_json(client.put(f"/transactions/{offer['transactionId']}/contract-dates", json=dates))

    assert get_offer(client, offer)["closeDate"] == "2027-03-12"


def test_cancelling_the_contract_terminates_the_offer(client, offer):
    accept_offer(client, offer)

    read_json(client.put(f"/transactions/{offer['transactionId']}/status", json={"status": "cancelled"}))

    assert get_offer(client, offer)["status"] == "terminated"
