from dataclasses import replace

import pytest

from dev.mls.catalog import ENTRIES, UNREACHABLE_MLS_NUMBER
from dev.mls.client import ACCESS_TOKEN, BASE_URL, add_development_mls
from dormer.core.encryption import encrypt_secret
from dormer.listings.errors import ListingLookupError
from dormer.listings.service import fetch_listing
from tests.listings.fakes import connect_mls


@pytest.fixture(autouse=True)
def development_mls(app, integrations, agent):
    create_client = add_development_mls(integrations.create_mls_client)
    app.extensions["integrations"] = replace(integrations, create_mls_client=create_client)
    connect_mls(agent, base_url=BASE_URL, encrypted_secret=encrypt_secret(ACCESS_TOKEN))


def test_every_listing_has_a_photo_and_readable_documents(agent):
    listings = [fetch_listing(agent, entry.mls_number) for entry in ENTRIES]

    assert [listing.mls_number for listing in listings if not listing.has_photo] == []
    assert [
        document.title for listing in listings for document in listing.documents if document.read_error
    ] == []


def test_orchard_street_requires_both_disclosures(agent):
    documents = fetch_listing(agent, "6412087").documents

    assert [(document.kind, document.is_required) for document in documents] == [
        ("seller_disclosure", True),
        ("lead_disclosure", True),
        ("other", False),
    ]


def test_unreachable_number_fails(agent):
    with pytest.raises(ListingLookupError, match="unreachable"):
        fetch_listing(agent, UNREACHABLE_MLS_NUMBER)
