from datetime import timedelta

import pytest

from dormer.core.database import db
from tests.factories import UserFactory
from tests.files.contents import make_image, make_pdf
from tests.listings.fakes import connect_mls, get_fake_mls, publish_listing


def look_up(client, mls_number="6412087", **query):
    return client.get("/listings/lookup", query_string={"mlsNumber": mls_number, **query})


def test_lookup_returns_the_listing(client, agent):
    publish_listing(agent, year_built=1926)

    listing = look_up(client).json

    assert (listing["address"], listing["listPriceCents"], listing["yearBuilt"]) == (
        "218 Orchard Street",
        485_000_00,
        1926,
    )


@pytest.mark.parametrize(
    "typed_number", [" 6412087 ", "#6412087", "MLS# 6412087", "mls: 641 2087", "nst6412087"]
)
def test_lookup_accepts_a_pasted_number(client, agent, typed_number):
    connect_mls(agent, listing_id_prefix="NST")
    publish_listing(agent)

    assert look_up(client, typed_number).json["mlsNumber"] == "6412087"


def test_lookup_rejects_a_blank_number(client):
    assert look_up(client, "#").json["fields"] == {"mlsNumber": "Enter an MLS number."}


def test_lookup_of_an_unknown_number_is_not_found(client, agent):
    publish_listing(agent)

    response = look_up(client, "1")

    assert (response.status_code, response.json["code"]) == (404, "listing_not_found")


def test_lookup_by_an_unlinked_member_is_not_connected(client_for, agent, colleague):
    publish_listing(agent)

    assert look_up(client_for(colleague)).json["code"] == "mls_not_connected"


def test_lookup_reports_an_unavailable_mls(client, agent):
    publish_listing(agent)
    get_fake_mls().is_available = False

    response = look_up(client)

    assert (response.status_code, response.json["code"]) == (503, "mls_unavailable")


def test_second_lookup_uses_the_cache(client, agent):
    publish_listing(agent)

    look_up(client)
    look_up(client)

    assert get_fake_mls().requested_numbers == ["6412087"]


def test_expired_listing_is_updated_under_the_same_id(client, agent, clock):
    publish_listing(agent)
    listing_id = look_up(client).json["id"]
    publish_listing(agent, list_price_cents=470_000_00)
    clock.shift(timedelta(minutes=5))

    listing = look_up(client).json

    assert (listing["id"], listing["listPriceCents"]) == (listing_id, 470_000_00)


def test_refresh_skips_the_cache(client, agent):
    publish_listing(agent)
    look_up(client)
    publish_listing(agent, list_price_cents=470_000_00)

    assert look_up(client, refresh="true").json["listPriceCents"] == 470_000_00


def test_brokerages_do_not_share_a_cached_listing(client, client_for, agent):
    other_agent = UserFactory()
    connect_mls(other_agent)
    publish_listing(agent)

    assert look_up(client).json["id"] != look_up(client_for(other_agent)).json["id"]


def test_required_documents_come_before_optional_ones(client, agent):
    publish_listing(agent, attachments={"Floor plan": make_pdf(), "Seller Disclosure": make_pdf()})

    documents = look_up(client).json["documents"]

    assert [(document["title"], document["isRequired"]) for document in documents] == [
        ("Seller Disclosure", True),
        ("Floor plan", False),
    ]


def test_copied_document_is_served_unchanged(client, agent):
    content = make_pdf()
    publish_listing(agent, attachments={"Seller Disclosure": content})
    document_id = look_up(client).json["documents"][0]["id"]

    assert client.get(f"/listing-documents/{document_id}/content").data == content


def test_document_page_is_served_as_an_image(client, agent):
    publish_listing(agent, attachments={"Seller Disclosure": make_pdf()})
    document_id = look_up(client).json["documents"][0]["id"]

    assert client.get(f"/listing-documents/{document_id}/pages/1").mimetype == "image/jpeg"


def test_photo_is_served_as_an_image(client, agent):
    publish_listing(agent, photo=make_image())
    listing_id = look_up(client).json["id"]

    assert client.get(f"/listings/{listing_id}/photo").mimetype == "image/jpeg"


def test_refetch_keeps_documents_without_downloading_them_again(client, agent):
    publish_listing(agent, attachments={"Seller Disclosure": make_pdf()}, photo=make_image())
    documents = look_up(client).json["documents"]

    assert look_up(client, refresh="true").json["documents"] == documents
    assert len(get_fake_mls().downloaded_urls) == 2


def test_refetch_drops_a_document_that_the_mls_removed(client, agent):
    publish_listing(agent, attachments={"Floor plan": make_pdf()})
    look_up(client)
    publish_listing(agent)

    assert look_up(client, refresh="true").json["documents"] == []


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (None, "The MLS took too long to send this file."),
        (b"<html>Sign in</html>", "The MLS’s file isn’t a PDF or a picture."),
        (b"%PDF-1.7 truncated", "The MLS’s file is damaged."),
    ],
)
def test_unreadable_document_stays_listed_with_its_error(client, agent, content, expected_error):
    publish_listing(agent, attachments={"Seller Disclosure": content})

    [document] = look_up(client).json["documents"]

    assert (document["isRequired"], document["file"], document["readError"]) == (True, None, expected_error)


def test_next_lookup_retries_an_unreadable_document(client, agent):
    publish_listing(agent, attachments={"Seller Disclosure": None})
    look_up(client)
    fake_mls = get_fake_mls()
    fake_mls.contents_by_url[fake_mls.downloaded_urls[0]] = make_pdf()

    [document] = look_up(client).json["documents"]

    assert (document["file"]["pageCount"], document["readError"]) == (1, None)


def test_connection_keeps_its_last_success_and_its_last_failure(client, agent, clock):
    connection = connect_mls(agent)
    look_up(client)
    clock.shift(timedelta(minutes=1))
    get_fake_mls().is_available = False

    look_up(client)

    db.session.refresh(connection)
    assert (connection.last_success_at.minute, connection.last_failure_at.minute) == (0, 1)
    assert connection.last_failure == "unreachable"
