"""A real listing, through the production MLS adapter, to a packet with real attachments."""

import json

import pytest

from dormer.integrations.mls.client import MlsVendor
from tests.files.contents import build_upload
from tests.listings.loopback_mls import connect_loopback_mls, serve_loopback_mls
from tests.offers.requests import (
    add_document,
    find_document,
    generate_version,
    open_packet,
    read_json,
    read_row,
    read_text,
    write_draft,
)

pytestmark = [pytest.mark.samples, pytest.mark.usefixtures("approved_agreement")]


@pytest.fixture
def draft(app, client, agent, samples_directory):
    """An offer on a home built in 1965, with the EPA's lead disclosure uploaded."""
    with serve_loopback_mls() as mls:
        body = json.loads((samples_directory / "mls" / "mlsgrid_v1_mred_comma_enums.json").read_text())
        mls.records = [{**record, "Media": []} for record in body.get("value", [body])]
        connect_loopback_mls(app, agent, mls, vendor=MlsVendor.MLS_GRID, originating_system_name="mred")
        draft = write_draft(client, "11111")
        content = (samples_directory / "uploads" / "epa_lead_encrypted_empty_password.pdf").read_bytes()
        path = f"/offer-documents/{find_document(draft, 'Lead-based paint disclosure')['id']}/file"
        yield read_json(client.post(path, data=build_upload(content)))


def test_sample_listing_fills_the_agreement(client, draft):
    page = open_packet(client, generate_version(client, draft)).pages[1]

    assert {
        label: read_row(page, label)
        for label in ["Address", "County", "Parcel number", "Year built", "Purchase price"]
    } == {
        "Address": "1234 W 1st Place, Oak Lawn, CA 01234",
        "County": "Cook",
        "Parcel number": "24151160240000",
        "Year built": "1965",
        "Purchase price": "$195,000",
    }


def test_encrypted_lead_disclosure_ends_the_packet(client, draft):
    page_count = find_document(draft, "Lead-based paint disclosure")["pageCount"]

    pages = open_packet(client, generate_version(client, draft)).pages

    assert "Lead Warning Statement" in read_text(pages[-page_count:])


@pytest.mark.parametrize("file_name", ["scanned_ccitt.pdf", "hud1_acroform.pdf", "iphone8plus_rotated.heic"])
def test_real_attachment_adds_all_its_pages(client, draft, samples_directory, file_name):
    page_count = generate_version(client, draft)["pageCount"]
    content = (samples_directory / "uploads" / file_name).read_bytes()
    draft = add_document(client, draft, content, title="Proof of funds")

    version = generate_version(client, draft)

    assert version["pageCount"] == page_count + find_document(draft, "Proof of funds")["pageCount"]
