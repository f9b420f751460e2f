from datetime import timedelta

import pytest

from tests.files.contents import build_upload, make_pdf
from tests.offers.requests import (
    download_packet,
    generate_version,
    get_draft,
    open_packet,
    read_json,
    read_text,
    save_draft,
    write_draft,
)
from tests.signatures.signing import (
    get_link_path,
    get_signing_state,
    read_text_at,
    request_required_signatures,
    sign_all_in_person,
)

pytestmark = pytest.mark.usefixtures("listing")
BUYERS = [
    {"name": "Linh Nguyễn", "email": "linh@example.com"},
    {"name": "Sean O'Connor", "email": "sean@example.com"},
]


@pytest.fixture
def draft(client):
    return write_draft(client, buyers=BUYERS)


@pytest.fixture
def version(client, draft):
    return generate_version(client, draft)


@pytest.fixture
def link_path(client, version, sent_emails):
    read_json(request_required_signatures(client, "offer", version["id"], method="link"))
    return get_link_path(sent_emails[0])


@pytest.fixture
def signed_request(client, version):
    signature_request = read_json(request_required_signatures(client, "offer", version["id"]))
    sign_all_in_person(client, signature_request)
    return signature_request


def get_request_status(client, version):
    return get_signing_state(client, "offer", version["id"])["latestRequest"]["status"]


def test_each_buyer_signs_on_the_line_above_their_name(client, version, signed_request):
    content = download_packet(client, version)

    for signer in signed_request["signers"]:
        line = next(position for position in signer["positions"] if position["kind"] == "signature")
        caption = line | {"top": line["top"] + line["height"], "height": 0.02}
        assert read_text_at(content, line) == signer["name"]
        assert read_text_at(content, caption) == f"{signer['name']}, Buyer"


def test_the_listing_agent_gets_the_signed_packet(client, version, signed_request, sent_emails):
    client.post(f"/offer-versions/{version['id']}/emails", json={"recipientEmail": "dana@example.com"})

    assert sent_emails[-1].recipient == "dana@example.com"
    assert sent_emails[-1].attachments[0].content == download_packet(client, version)
    assert read_text(open_packet(client, version).pages[-1:]).startswith("Signing certificate")


def test_every_buyer_has_to_sign(client, version):
    subject = get_signing_state(client, "offer", version["id"])["subject"]
    body = {"subjectType": "offer", "subjectId": version["id"], "fileId": subject["file"]["id"]}
    signer = {"role": "buyer", "index": 0, "name": "Linh Nguyễn", "method": "in_person"}

    response = client.post("/signature-requests", json=body | {"signers": [signer]})

    assert response.json["fields"] == {"signers": "Sean O'Connor has to sign too."}


def test_a_trustee_signs_for_a_trust(client):
    buyer = {"name": "Reyes Family Trust", "entityType": "trust", "signerName": "Jordan Reyes"}
    version = generate_version(client, write_draft(client, buyers=[buyer]))

    signers = get_signing_state(client, "offer", version["id"])["subject"]["signers"]

    assert signers[0]["name"] == "Jordan Reyes for Reyes Family Trust"


def test_a_new_version_voids_the_open_request(client, anonymous_client, draft, version, link_path):
    generate_version(client, save_draft(client, get_draft(client, draft), priceCents=490_000_00))

    assert get_request_status(client, version) == "voided"
    assert anonymous_client.get(link_path).status_code == 410


def test_a_new_version_starts_unsigned(client, draft, signed_request):
    new_version = generate_version(
        client, save_draft(client, get_draft(client, draft), priceCents=490_000_00)
    )

    assert "Signing certificate" not in read_text(open_packet(client, new_version).pages)


def test_withdrawing_voids_the_open_request(client, draft, version, link_path):
    read_json(client.put(f"/offers/{draft['id']}/outcome", json={"outcome": "withdrawn"}))

    assert get_request_status(client, version) == "voided"


def test_deleting_the_offer_closes_its_links(client, anonymous_client, draft, link_path):
    assert client.delete(f"/offers/{draft['id']}").status_code == 204

    assert anonymous_client.get(link_path).status_code == 410


def test_an_expired_offer_cannot_be_signed(anonymous_client, link_path, clock):
    clock.shift(timedelta(days=2))

    assert anonymous_client.get(link_path).status_code == 410


def test_an_offer_signed_elsewhere_becomes_the_packet(client, version):
    file_id = get_signing_state(client, "offer", version["id"])["subject"]["file"]["id"]
    query = {"subjectType": "offer", "subjectId": version["id"], "fileId": file_id}

    client.post("/signature-subject/signed-copy", query_string=query, data=build_upload(make_pdf(text="Ink")))

    assert download_packet(client, version) == make_pdf(text="Ink")
