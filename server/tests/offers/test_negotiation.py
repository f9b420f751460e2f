import re
from datetime import UTC, datetime, timedelta

import pytest

from dormer.offers import sending
from dormer.offers.expiry_tasks import process_offer_expiry
from tests.buyer_agreements.factories import BuyerAgreementFactory
from tests.files.contents import build_upload, make_pdf
from tests.listings.fakes import publish_listing
from tests.offers.requests import (
    download_packet,
    generate_version,
    get_draft,
    get_offer,
    open_packet,
    read_json,
    read_row,
    record_counter,
    request_counter,
    save_draft,
    send_offer,
    write_draft,
)

pytestmark = pytest.mark.usefixtures("listing")
# The default expiry: Tuesday 6:00 PM in Minneapolis.
EXPIRES_AT = datetime(2027, 1, 13, 0, tzinfo=UTC)


@pytest.fixture
def version(client):
    return generate_version(client, write_draft(client))


@pytest.fixture
def offer(client):
    return send_offer(client, write_draft(client))


def email_version(client, version, **body):
    body = {"recipientEmail": "nora@bluestem.example"} | body
    return client.post(f"/offer-versions/{version['id']}/emails", json=body)


def list_notification_titles(client):
    return [notification["title"] for notification in client.get("/notifications").json["items"]]


def test_email_carries_the_packet_and_the_cover_note(client, agent, version, sent_emails):
    email_version(client, version, coverNote="They love the porch.")

    [email] = sent_emails
    assert (email.recipient, email.reply_to) == ("nora@bluestem.example", agent.email)
    assert "They love the porch." in email.text
    assert email.attachments[0].content == download_packet(client, version)


def test_sending_makes_it_the_sellers_turn(client, version):
    offer = email_version(client, version).json

    assert (offer["status"], offer["turn"]) == ("sent", "seller")


def test_apostrophe_in_the_street_is_sent(client, sent_emails):
    version = generate_version(client, write_draft(client, property={"address": "12 O'Malley Court"}))

    email_version(client, version)

    assert sent_emails[0].subject == "Offer on 12 O'Malley Court"


def test_expired_version_is_not_emailed(client, clock, version, sent_emails):
    clock.move_to(EXPIRES_AT)

    assert email_version(client, version).json["code"] == "version_expired"
    assert sent_emails == []


def test_superseded_version_is_not_emailed(client, version):
    generate_version(
        client, save_draft(client, get_draft(client, {"id": version["offerId"]}), priceCents=490_000_00)
    )

    assert email_version(client, version).json["code"] == "version_superseded"


@pytest.fixture
def link_path(client, version, sent_emails, monkeypatch):
    monkeypatch.setattr(sending, "MAX_ATTACHMENT_BYTES", 1000)
    email_version(client, version)
    return re.search(r"/public/offer-packets/\S+", sent_emails[0].text)[0]


def test_large_packet_is_sent_as_a_link(client, anonymous_client, version, link_path, sent_emails):
    assert list(sent_emails[0].attachments) == []
    assert anonymous_client.get(link_path).get_data() == download_packet(client, version)


def test_link_expires(anonymous_client, clock, link_path):
    clock.shift(timedelta(days=7, seconds=1))

    assert anonymous_client.get(link_path).status_code == 404


def test_link_stops_working_when_the_offer_is_withdrawn(client, anonymous_client, version, link_path):
    client.put(f"/offers/{version['offerId']}/outcome", json={"outcome": "withdrawn"})

    assert anonymous_client.get(link_path).status_code == 404


def test_sent_offer_cannot_be_deleted(client, offer):
    assert client.delete(f"/offers/{offer['id']}").json["code"] == "offer_retained"


def test_agent_is_reminded_once_before_expiry(client, clock, offer):
    clock.move_to(EXPIRES_AT - timedelta(hours=3))

    process_offer_expiry.delay()
    process_offer_expiry.delay()

    assert list_notification_titles(client) == ["Your offer on 218 Orchard Street expires soon"]


@pytest.mark.parametrize(("second_offset", "expected_status"), [(-1, "sent"), (0, "expired")])
def test_offer_expires_at_its_time(client, clock, offer, second_offset, expected_status):
    clock.move_to(EXPIRES_AT + timedelta(seconds=second_offset))

    process_offer_expiry.delay()

    assert get_offer(client, offer)["status"] == expected_status


def test_counter_is_not_in_force(client, offer):
    offer = record_counter(client, offer, priceCents=505_000_00)

    assert (offer["priceCents"], offer["counterPriceCents"], offer["turn"]) == (
        485_000_00,
        505_000_00,
        "buyer",
    )


def test_counter_lists_what_changed(client, offer):
    changes = record_counter(client, offer, closeDate="2027-03-05")["versions"][-1]["changes"]

    assert [(change["label"], change["newText"]) for change in changes] == [
        ("Closing", "Friday, March 5, 2027")
    ]


def test_counter_without_a_change_is_refused(client, offer):
    assert request_counter(client, offer, expiresAt="2027-01-14T18:00:00Z").status_code == 422


def test_counter_with_invalid_terms_names_the_field(client, offer):
    assert list(request_counter(client, offer, earnestCents=900_000_00).json["fields"]) == [
        "terms.earnestCents"
    ]


def test_counter_to_an_offer_that_was_shared_marks_it_sent(client, version):
    offer = record_counter(client, get_offer(client, {"id": version["offerId"]}), priceCents=505_000_00)

    assert offer["versions"][0]["exchangedAt"] is not None


def test_counter_pdf_cannot_be_replaced(client, offer):
    counter_id = record_counter(client, offer, priceCents=505_000_00)["openCounterId"]
    path = f"/offer-versions/{counter_id}/counter-file"
    read_json(client.post(path, data=build_upload(make_pdf(2))))

    assert client.post(path, data=build_upload(make_pdf(1))).json["code"] == "version_has_file"


def test_counter_that_lowers_compensation_shows_the_shortfall(client, agent):
    BuyerAgreementFactory(owner=agent)
    offer = send_offer(client, write_draft(client, compensationBasisPoints=250))

    [warning] = record_counter(client, offer, compensationBasisPoints=200)["counterWarnings"]

    assert warning["message"].startswith("The buyer will owe $2,425")


def test_draft_from_before_a_counter_cannot_overwrite_it(client, offer):
    draft = get_draft(client, offer)
    record_counter(client, offer, priceCents=505_000_00)

    body = {"terms": draft["terms"], "draftRevision": draft["draftRevision"]}

    assert client.put(f"/offers/{offer['id']}/draft", json=body).json["code"] == "draft_replaced"


def test_counteroffer_prints_the_terms_after_the_counter(client, offer):
    record_counter(client, offer, priceCents=505_000_00, closeDate="2027-03-05")

    version = generate_version(client, save_draft(client, get_draft(client, offer), priceCents=498_000_00))

    cover = open_packet(client, version).pages[0]
    assert (read_row(cover, "Price"), read_row(cover, "Closing")) == ("$498,000", "Friday, March 5, 2027")


def test_unsent_counteroffer_is_not_in_force(client, offer):
    record_counter(client, offer, priceCents=505_000_00)

    generate_version(client, save_draft(client, get_draft(client, offer), priceCents=498_000_00))

    offer = get_offer(client, offer)
    assert (offer["priceCents"], offer["turn"]) == (485_000_00, "buyer")


def test_rejection_offers_to_cancel_the_transaction(client, offer):
    offer = client.put(f"/offers/{offer['id']}/outcome", json={"outcome": "rejected"}).json

    assert (offer["status"], offer["canCancelTransaction"]) == ("rejected", True)


def test_offers_are_listed_and_counted_by_group(client, agent, offer):
    publish_listing(agent, "6412140")
    write_draft(client, "6412140")

    awaiting_ids = [item["id"] for item in client.get("/offers?group=awaiting_answer").json["items"]]

    assert awaiting_ids == [offer["id"]]
    assert client.get("/offers/counts").json == {"drafts": 1, "awaitingAnswer": 1, "accepted": 0, "ended": 0}


def test_list_uses_a_fixed_number_of_queries(client, offer, record_queries):
    with record_queries() as one_offer_statements:
        client.get("/offers")
    send_offer(client, write_draft(client))

    with record_queries() as two_offer_statements:
        client.get("/offers")

    assert len(two_offer_statements) == len(one_offer_statements)


def test_offer_is_hidden_with_its_archived_transaction(client, offer):
    client.delete(f"/transactions/{offer['transactionId']}")

    assert client.get(f"/offers/{offer['id']}").status_code == 404


def test_home_lists_the_offers_that_await_an_answer(client, offer):
    write_draft(client)

    assert [item["id"] for item in client.get("/home").json["awaitingOffers"]] == [offer["id"]]


def test_revision_after_a_rejection_is_the_version_that_awaits_an_answer(client, offer):
    client.put(f"/offers/{offer['id']}/outcome", json={"outcome": "rejected"})

    revision = generate_version(client, save_draft(client, get_draft(client, offer), priceCents=495_000_00))

    assert get_offer(client, offer)["acceptableVersionIds"][0] == revision["id"]


def test_counter_to_a_version_delivered_elsewhere_is_compared_with_that_version(client, offer):
    draft = save_draft(client, get_draft(client, offer), sellerConcessionCents=3_000_00)
    revision = generate_version(client, draft)

    body = {"terms": revision["terms"] | {"earnestCents": 9_000_00}, "answeredVersionId": revision["id"]}
    counter = read_json(client.post(f"/offers/{offer['id']}/counters", json=body))["versions"][-1]

    assert [change["label"] for change in counter["changes"]] == ["Earnest money"]
