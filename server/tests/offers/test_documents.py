import pytest

from tests.files.contents import build_upload, make_pdf
from tests.listings.fakes import get_fake_mls, publish_listing
from tests.offers.requests import (
    create_draft,
    find_document,
    generate_version,
    get_draft,
    list_codes,
    open_packet,
    read_json,
    read_text,
    request_generation,
    save_draft,
    update_document,
    write_draft,
)

pytestmark = pytest.mark.usefixtures("listing")
LEAD_TITLE = "Lead-based paint disclosure"


def list_titles(draft):
    return [document["title"] for document in draft["documents"]]


def upload_file(client, draft, title, content):
    path = f"/offer-documents/{find_document(draft, title)['id']}/file"
    return client.post(path, data=build_upload(content))


def list_checklist(client, draft):
    items = client.get(f"/transactions/{get_draft(client, draft)['transactionId']}/time-of-sale-items").json[
        "items"
    ]
    return {item["label"]: item["status"] for item in items}


def test_required_document_cannot_be_removed(client):
    response = update_document(client, write_draft(client), "Seller Disclosure", isRemoved=True)

    assert (response.status_code, response.json["code"]) == (409, "document_required")


def test_removed_document_is_left_out_of_the_packet(client):
    draft = read_json(update_document(client, write_draft(client), "Floor plan", isRemoved=True))

    assert "Floor plan" not in read_text(open_packet(client, generate_version(client, draft)).pages[:1])


def test_removed_document_can_be_restored(client):
    draft = read_json(update_document(client, write_draft(client), "Floor plan", isRemoved=True))

    draft = read_json(update_document(client, draft, "Floor plan", isRemoved=False))

    assert find_document(draft, "Floor plan")["isRemoved"] is False


def test_year_built_zero_requires_the_lead_disclosure(client):
    document = find_document(write_draft(client, property={"yearBuilt": 0}), LEAD_TITLE)

    assert (document["isRequired"], document["reason"]) == (True, "Required: year built is unknown")


def test_rules_apply_to_manual_entry(client):
    draft = save_draft(
        client, create_draft(client), financing="va", property={"yearBuilt": 1950, "hasHoa": True}
    )

    assert list_titles(draft) == [LEAD_TITLE, "HOA documents", "VA escape clause", "Wire-fraud notice"]


def test_mls_lead_disclosure_satisfies_the_rule(client, agent):
    publish_listing(agent, year_built=1926, attachments={"Lead Base Paint Addendum": make_pdf(1)})

    assert list_titles(write_draft(client)) == ["Lead Base Paint Addendum", "Wire-fraud notice"]


def test_loan_clause_follows_the_financing(client):
    fha_draft = write_draft(client, financing="fha")
    cash_draft = save_draft(client, fha_draft, financing="cash")

    assert "FHA amendatory clause" in list_titles(fha_draft)
    assert "FHA amendatory clause" not in list_titles(cash_draft)


def test_upload_survives_a_half_typed_year(client):
    draft = write_draft(client, property={"yearBuilt": 1950})
    upload_file(client, draft, LEAD_TITLE, make_pdf(2))
    save_draft(client, draft, property={"yearBuilt": 1990})

    assert (
        find_document(save_draft(client, draft, property={"yearBuilt": 1950}), LEAD_TITLE)["pageCount"] == 2
    )


def test_upload_made_during_an_outage_stays_after_the_mls_answers(client, agent):
    publish_listing(agent, year_built=1926, disclosures=["Lead Paint Disclosure"])
    get_fake_mls().is_available = False
    draft = create_draft(client, mlsNumber="6412087")
    upload_file(client, draft, LEAD_TITLE, make_pdf(2))
    get_fake_mls().is_available = True

    draft = read_json(client.post(f"/offers/{draft['id']}/mls-check", json={}))

    assert "document_missing" not in list_codes(draft["findings"])


def test_required_document_without_a_file_blocks_generation(client):
    draft = write_draft(client, property={"yearBuilt": 1950})

    field_errors = request_generation(client, draft).json["fields"]

    assert list(field_errors) == [f"documents.{find_document(draft, LEAD_TITLE)['id']}"]


@pytest.fixture
def pending_draft(client):
    draft = write_draft(client, property={"yearBuilt": 1950})
    return read_json(update_document(client, draft, LEAD_TITLE, isPendingUpload=True))


def test_pending_document_is_listed_on_the_cover(client, pending_draft):
    cover_text = read_text(open_packet(client, generate_version(client, pending_draft)).pages[:1])

    assert LEAD_TITLE in cover_text.partition("To follow")[2]


def test_pending_document_is_an_open_item_on_the_transaction(client, pending_draft):
    generate_version(client, pending_draft)

    assert list_checklist(client, pending_draft)[f"To follow: {LEAD_TITLE}"] == "open"


def test_uploading_a_pending_document_closes_its_item(client, pending_draft):
    generate_version(client, pending_draft)

    upload_file(client, pending_draft, LEAD_TITLE, make_pdf(1))

    assert list_checklist(client, pending_draft)[f"To follow: {LEAD_TITLE}"] == "done"


def test_mls_attachment_that_cannot_be_read_is_reported(client, agent):
    publish_listing(agent, attachments={"Floor plan": b"%PDF-1.7 damaged"})

    assert "document_unreadable" in list_codes(write_draft(client)["findings"])


def test_damaged_upload_is_refused(client):
    response = upload_file(client, write_draft(client), "Seller Disclosure", b"%PDF-1.7 damaged")

    assert response.json["code"] == "file_damaged"


def test_document_has_page_previews(client):
    document = find_document(write_draft(client), "Seller Disclosure")

    assert client.get(f"/offer-documents/{document['id']}/pages/3").mimetype == "image/jpeg"
