import io
from datetime import UTC, datetime, timedelta

import pikepdf
import pytest
from sqlalchemy import select

from dormer.core.database import db
from dormer.files.models import StoredFile
from dormer.files.signer_positions import parse_positions
from dormer.integrations.mls.client import ListingStatus
from dormer.offers.models import OfferVersion, PacketStatus
from dormer.offers.packet_tasks import retry_pending_packets
from tests.files.contents import build_upload, make_image, make_pdf
from tests.listings.fakes import get_fake_mls, publish_listing
from tests.offers.factories import OfferFactory, OfferVersionFactory
from tests.offers.requests import (
    add_document,
    create_draft,
    download_packet,
    find_document,
    generate_version,
    get_draft,
    get_offer,
    list_codes,
    open_packet,
    read_json,
    read_row,
    read_text,
    request_generation,
    save_draft,
    write_draft,
)

pytestmark = pytest.mark.usefixtures("listing")


def generate_pages(client, **changes):
    return open_packet(client, generate_version(client, write_draft(client, **changes))).pages


def list_party_names(client, draft, role):
    parties = client.get(f"/transactions/{get_offer(client, draft)['transactionId']}/parties").json["items"]
    return [party["name"] for party in parties if party["role"] == role]


def test_earnest_above_price_generates_no_pdf(client):
    draft = write_draft(client, earnestCents=600_000_00)

    response = request_generation(client, draft)

    assert response.json["fields"] == {"earnestCents": "Earnest money can’t be more than the price."}
    assert get_offer(client, draft)["versions"] == []


def test_warning_must_be_acknowledged(client):
    response = client.post(f"/offers/{write_draft(client)['id']}/versions", json={})

    assert response.json["code"] == "warnings_unacknowledged"


def test_acknowledged_warning_is_recorded_on_the_version(client):
    version = generate_version(client, write_draft(client))

    assert version["acknowledgedWarnings"] == [
        "There is no current written buyer agreement with these buyers."
    ]


def test_listing_that_went_pending_returns_the_draft_for_review(client, agent, clock):
    draft = write_draft(client)
    publish_listing(agent, status=ListingStatus.PENDING)
    clock.shift(timedelta(minutes=10))

    result = read_json(request_generation(client, draft))

    assert result["version"] is None
    assert "listing_inactive" in list_codes(result["draft"]["findings"])


def test_mls_outage_does_not_block_a_checked_draft(client, clock):
    draft = write_draft(client)
    get_fake_mls().is_available = False
    clock.shift(timedelta(minutes=10))

    assert generate_version(client, draft)["packetStatus"] == "ready"


def test_generation_notifies_the_owner(client, agent, read_socket_events):
    generate_version(client, write_draft(client))

    assert (f"user:{agent.id}", "offer:updated") in read_socket_events()


def test_generation_creates_the_transaction(client):
    draft = write_draft(client, priceCents=492_500_00)
    generate_version(client, draft)

    transaction = client.get(f"/transactions/{get_offer(client, draft)['transactionId']}").json

    assert (transaction["address"], transaction["priceCents"]) == ("218 Orchard Street", 492_500_00)
    assert (transaction["side"], transaction["status"]) == ("buyer", "listing")


def test_manual_entry_generates_a_packet(client):
    draft = save_draft(
        client,
        create_draft(client),
        buyers=[{"name": "Jordan Reyes"}],
        property={"address": "9 Elm Street", "city": "Edina", "stateCode": "MN", "yearBuilt": 2001},
        priceCents=300_000_00,
        earnestCents=3_000_00,
    )

    assert (
        read_row(open_packet(client, generate_version(client, draft)).pages[1], "Seller")
        == "The owner of record"
    )


def test_packet_is_bookmarked_in_order(client):
    version = generate_version(client, write_draft(client))

    pdf = pikepdf.open(io.BytesIO(download_packet(client, version)))
    bookmarks = {item.title: pikepdf.Page(item.destination[0]).index for item in pdf.open_outline().root}
    last_index = version["pageCount"] - 1
    assert bookmarks == {
        "Cover": 0,
        "Purchase agreement": 1,
        "Seller Disclosure": last_index - 3,
        "Floor plan": last_index,
    }


def test_buyer_and_seller_are_in_their_own_rows(client):
    page = generate_pages(client, buyers=[{"name": "Linh Nguyễn"}, {"name": "Sean O'Connor"}])[1]

    assert read_row(page, "Buyer") == "Linh Nguyễn and Sean O'Connor"
    assert read_row(page, "Seller") == "Harold Jensen"


def test_each_amount_is_in_its_own_row_with_one_dollar_sign(client):
    page = generate_pages(client, priceCents=492_500_00, financing="fha", downPaymentBasisPoints=350)[1]

    labels = ["Earnest money", "FHA loan", "Cash at Closing, before closing costs", "Purchase price"]
    assert [read_row(page, label) for label in labels] == ["$5,000", "$475,262", "$12,238", "$492,500"]


def test_evening_offer_prints_the_dates_on_screen(client, clock):
    clock.move_to(datetime(2027, 1, 12, 5, 30, tzinfo=UTC))

    cover = generate_pages(client, closeDate="2027-02-26")[0]

    assert read_row(cover, "Closing") == "Friday, February 26, 2027"
    assert read_row(cover, "Expires") == "Tuesday, January 12, 2027 at 6:00 PM CST"


def test_waiver_is_printed(client):
    text = read_text(generate_pages(client, contingencies={"inspection": {"choice": "waived"}}))

    assert "Inspection. Waived. Buyer may not cancel because of an inspection." in text


def test_fha_clause_states_the_price(client):
    assert "not less than $485,000." in read_text(generate_pages(client, financing="fha"))


def test_every_packet_has_the_wire_fraud_notice(client):
    assert "Wire-fraud notice." in read_text(generate_pages(client, financing="cash"))


def test_agreement_states_the_counting_rule_of_the_state(client, agent):
    publish_listing(agent, state_code="WA", postal_code="98103")

    text = read_text(generate_pages(client))

    assert "Within 3 business days after the Acceptance Date" in text
    assert "A period ends at 9:00 PM on its last day, or on the next business day" in text


def test_typed_markup_is_printed_as_text(client):
    assert "<b>as is</b> & {{ 7 * 7 }}" in read_text(
        generate_pages(client, additionalTerms="<b>as is</b> & {{ 7 * 7 }}")
    )


def test_cover_formats_the_agents_phone_number(client):
    assert "(612) 555-0110" in read_text(generate_pages(client, buyerAgent={"phone": "+16125550110"}))


def test_photo_attachment_becomes_a_page(client):
    draft = write_draft(client)
    page_count = generate_version(client, draft)["pageCount"]
    content = make_image("PNG")

    draft = add_document(client, draft, content, title="Proof of funds", kind="proof_of_funds")

    assert generate_version(client, draft)["pageCount"] == page_count + 1


def test_buyer_signature_position_is_above_the_buyer_name(client):
    version = generate_version(client, write_draft(client))

    position = parse_positions(db.session.scalars(select(OfferVersion)).one().signer_positions_json)[0]
    page = open_packet(client, version).pages[position.page_number - 1]
    line_bottom = (position.top + position.height) * page.height
    caption = page.within_bbox((0, line_bottom, page.width / 2, line_bottom + 16)).extract_text()
    assert (position.signer_role, caption) == ("buyer", "Jordan Reyes, Buyer")


@pytest.mark.parametrize(("state_code", "postal_code"), [("TX", "78704"), ("CO", "80205")])
def test_state_with_a_mandatory_form_gets_a_summary(client, agent, state_code, postal_code):
    publish_listing(agent, state_code=state_code, postal_code=postal_code)

    version = generate_version(client, write_draft(client, earnestHolder="Capital Title"))

    assert version["isSummary"] is True
    assert "This is not a contract." in read_text(open_packet(client, version).pages[1:2])


def test_unapproved_agreement_gives_a_summary(client, client_for, admin):
    client_for(admin).delete("/purchase-agreement/approval")

    assert generate_version(client, write_draft(client))["isSummary"] is True


@pytest.fixture
def failed_draft(client, integrations):
    draft = write_draft(client)
    stored_file = db.session.get(StoredFile, find_document(draft, "Floor plan")["fileId"])
    integrations.storage.write_object(stored_file.storage_key, b"not a PDF")
    generate_version(client, draft)
    return draft


def test_unreadable_attachment_fails_the_packet_by_name(client, failed_draft):
    [version] = get_offer(client, failed_draft)["versions"]

    assert version["packetStatus"] == "failed"
    assert "“Floor plan” couldn’t be read" in version["failureMessage"]


def test_failed_version_gives_up_its_number(client, failed_draft):
    path = f"/offer-documents/{find_document(failed_draft, 'Floor plan')['id']}/file"
    draft = read_json(client.post(path, data=build_upload(make_pdf(1))))

    version = generate_version(client, draft)

    assert (version["number"], version["packetStatus"]) == (1, "ready")


@pytest.mark.parametrize(("minute_count", "expected_status"), [(1, "ready"), (6, "failed")])
def test_scheduler_handles_a_packet_whose_task_was_lost(client, agent, clock, minute_count, expected_status):
    version = OfferVersionFactory(
        offer=OfferFactory(owner=agent), packet_status=PacketStatus.PENDING, file=None
    )
    clock.shift(timedelta(minutes=minute_count))

    retry_pending_packets.delay()

    assert client.get(f"/offer-versions/{version.id}").json["packetStatus"] == expected_status


def test_editing_leaves_a_generated_version_unchanged(client):
    draft = write_draft(client)
    version = generate_version(client, draft)

    save_draft(client, draft, priceCents=490_000_00)

    assert client.get(f"/offer-versions/{version['id']}").json == version


def test_new_version_lists_what_changed(client):
    draft = write_draft(client, financing="cash")
    generate_version(client, draft)

    version = generate_version(client, save_draft(client, draft, priceCents=490_000_00))

    assert version["changes"] == [
        {"field": "priceCents", "label": "Price", "oldText": "$485,000", "newText": "$490,000"}
    ]


def test_attaching_twice_files_one_document(client):
    version = generate_version(client, write_draft(client))

    client.put(f"/offer-versions/{version['id']}/attachment")
    offer = client.put(f"/offer-versions/{version['id']}/attachment").json

    documents = client.get(f"/transactions/{offer['transactionId']}/documents").json["items"]
    assert [document["name"] for document in documents] == ["Offer, 218 Orchard Street, version 1"]


def test_name_corrected_in_the_offer_is_corrected_in_the_contacts(client):
    draft = write_draft(client, buyers=[{"name": "Jordon Reyes"}])
    generate_version(client, draft)

    generate_version(client, save_draft(client, draft, buyers=[{"name": "Jordan Reyes"}]))

    assert list_party_names(client, draft, "buyer") == ["Jordan Reyes"]


@pytest.mark.parametrize(
    ("name", "expected_email"), [("Jordan Reyes", "jr@mail.example"), ("Mei Tanaka", None)]
)
def test_renamed_contact_keeps_its_email_only_if_it_is_the_same_person(client, name, expected_email):
    draft = write_draft(client, buyers=[{"name": "Jordon Reyes", "email": "jr@mail.example"}])
    generate_version(client, draft)

    generate_version(client, save_draft(client, draft, buyers=[{"name": name}]))

    parties = client.get(f"/transactions/{get_offer(client, draft)['transactionId']}/parties").json["items"]
    assert [party["email"] for party in parties if party["role"] == "buyer"] == [expected_email]


def test_name_corrected_in_the_contacts_is_corrected_in_the_draft(client):
    draft = write_draft(client, buyers=[{"name": "Jordon Reyes"}])
    generate_version(client, draft)
    party = client.get(f"/transactions/{get_offer(client, draft)['transactionId']}/parties").json["items"][0]

    read_json(client.put(f"/parties/{party['id']}", json={"role": "buyer", "name": "Jordan Reyes"}))

    assert get_draft(client, draft)["terms"]["buyers"][0]["name"] == "Jordan Reyes"
