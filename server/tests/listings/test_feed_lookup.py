"""Lookups through the API, the production adapter and a RESO server on loopback."""

import json

import pytest

from dormer.core.database import db
from dormer.integrations.mls.client import MlsVendor
from dormer.offers.approvals import approve_agreement
from tests.files.contents import make_image, make_pdf
from tests.listings.loopback_mls import connect_loopback_mls
from tests.offers.requests import generate_version, open_packet, read_row, update_document, write_draft


def look_up(client, mls_number):
    return client.get("/listings/lookup", query_string={"mlsNumber": mls_number})


def build_document(mls, title, name):
    return {"MediaCategory": "Document", "ShortDescription": title, "MediaURL": f"{mls.url}/media/{name}"}


def test_document_types_are_detected_from_their_bytes(app, client, agent, mls):
    connect_loopback_mls(app, agent, mls)
    mls.contents_by_name = {"1.pdf": make_image("PNG"), "2": make_pdf()}
    media = [build_document(mls, "Seller Disclosure", "1.pdf"), build_document(mls, "Survey", "2")]
    mls.records = [{"ListingId": "100", "Media": media}]

    documents = look_up(client, "100").json["documents"]

    assert [document["file"]["mimeType"] for document in documents] == ["image/png", "application/pdf"]


def test_missing_media_is_reported_on_its_document(app, client, agent, mls):
    connect_loopback_mls(app, agent, mls)
    mls.records = [{"ListingId": "100", "Media": [build_document(mls, "Seller Disclosure", "gone")]}]

    assert look_up(client, "100").json["documents"][0]["readError"] == "The MLS didn’t send this file."


@pytest.fixture
def sample_feed(app, agent, mls, samples_directory):
    """Serve every sample record, with its media host rewritten to loopback."""
    for path in sorted((samples_directory / "mls").glob("*.json")):
        body = json.loads(path.read_text().replace("https://media.example.test", f"{mls.url}/media"))
        mls.records += body.get("value", [body])
    mls.contents_by_name = {"TSTMEDIA0001.jpg": make_image()}

    def connect(**values):
        connect_loopback_mls(app, agent, mls, vendor=MlsVendor.MLS_GRID, **values)

    return connect


@pytest.mark.samples
def test_sample_with_comma_lists(client, sample_feed):
    sample_feed(originating_system_name="mred")
    expected_values = {
        "address": "1234 W 1st Place",
        "city": "Oak Lawn",
        "postalCode": "01234",
        "county": "Cook",
        "listPriceCents": 195_000_00,
        "parcelNumber": "24151160240000",
        "yearBuilt": 1965,
        "bathroomCount": 2,
        "hasHoa": None,
        "hasSeptic": False,
        "listAgentName": "Jane Doe",
        "listAgentPhone": "+15551234321",
    }

    listing = look_up(client, "11111").json

    assert {name: listing[name] for name in expected_values} == expected_values


@pytest.mark.samples
def test_sample_with_a_prefix_and_photos(client, sample_feed):
    sample_feed(originating_system_name="testmls", listing_id_prefix="TST")

    listing = look_up(client, "11111111").json

    assert (listing["address"], listing["bathroomCount"], listing["hasPhoto"]) == ("123 Example St", 3, True)


@pytest.mark.samples
@pytest.mark.parametrize(
    ("mls_number", "expected_status"),
    [("22222222", "closed"), ("33333333", "pending"), ("44444444", "active")],
)
def test_sample_without_an_address(client, sample_feed, mls_number, expected_status):
    sample_feed(originating_system_name="testmls", listing_id_prefix="TST")

    listing = look_up(client, mls_number).json

    assert (listing["status"], listing["address"]) == (expected_status, None)


@pytest.mark.samples
def test_sample_with_a_fractional_number(client, mls, sample_feed):
    sample_feed(originating_system_name="testmls")
    next(record for record in mls.records if record["ListingKey"] == "TSTQUIRK00001")["ListingId"] = "1"

    assert look_up(client, "1").json["daysOnMarket"] == 12


@pytest.mark.samples
def test_sample_listing_becomes_an_offer_packet(client, admin, sample_feed):
    sample_feed(originating_system_name="mred")
    approve_agreement(admin)
    db.session.commit()
    draft = write_draft(client, "11111")
    # The home was built in 1965, and the listing attaches no lead disclosure.
    draft = update_document(client, draft, "Lead-based paint disclosure", isPendingUpload=True).json

    pages = open_packet(client, generate_version(client, draft)).pages

    labels = ["Address", "Seller", "Buyer", "County", "Parcel number", "Purchase price"]
    assert {
        label: next(filter(None, (read_row(page, label) for page in pages)), None) for label in labels
    } == {
        "Address": "1234 W 1st Place, Oak Lawn, CA 01234",
        "Seller": "Bill",
        "Buyer": "Jordan Reyes",
        "County": "Cook",
        "Parcel number": "24151160240000",
        "Purchase price": "$195,000",
    }
