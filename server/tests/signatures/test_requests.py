from uuid import uuid4

import pytest

from dormer.core.database import commit_session
from dormer.signatures.models import SubjectType
from dormer.signatures.service import void_open_requests
from tests.files.contents import build_upload, make_pdf
from tests.signatures.signing import build_position, get_signing_state, sign_all_in_person


def create_request(client, request_body, **changes):
    return client.post("/signature-requests", json=request_body | changes)


def upload_signed_copy(client, document, content):
    query = {"subjectType": "document", "subjectId": document.id, "fileId": document.file_id}
    return client.post("/signature-subject/signed-copy", query_string=query, data=build_upload(content))


def test_contacts_and_the_agent_can_sign_a_document(client, agent, document):
    signers = get_signing_state(client, "document", document.id)["subject"]["signers"]

    assert [(signer["role"], signer["index"], signer["name"]) for signer in signers] == [
        ("buyer", 0, "Linh Nguyễn"),
        ("buyer", 1, "Sean O'Connor"),
        ("agent", 0, agent.name),
    ]


def test_only_link_signers_are_emailed(signature_request, sent_emails, agent):
    assert [(email.recipient, email.subject, email.reply_to) for email in sent_emails] == [
        ("sean@example.com", "Please sign: Seller’s disclosure, 12 O'Hara Lane", agent.email)
    ]


def test_a_requested_document_is_retained(client, document, signature_request):
    assert client.get(f"/documents/{document.id}").json["isRetained"] is True


@pytest.mark.parametrize("path", ["/signature-subject", "/signature-subject/pages/1"])
def test_a_colleague_cannot_read_the_subject(client_for, colleague, document, path):
    query = {"subjectType": "document", "subjectId": document.id, "fileId": document.file_id}

    assert client_for(colleague).get(path, query_string=query).status_code == 404


def test_a_colleague_cannot_request_signatures(client_for, colleague, request_body):
    assert create_request(client_for(colleague), request_body).status_code == 404


def test_a_link_needs_an_email_address(client, request_body):
    request_body["signers"][1]["email"] = None

    assert create_request(client, request_body).json["fields"] == {
        "signers.1.email": "Enter an email address for the link."
    }


def test_every_signer_needs_a_place_to_sign(client, request_body):
    positions = [build_position("signature", 0, 1, 0.1, 0.5), build_position("date", 1, 1, 0.1, 0.6)]

    assert create_request(client, request_body, addedPositions=positions).json["fields"] == {
        "addedPositions": "Add a place for Sean O'Connor to sign."
    }


@pytest.mark.parametrize(("page_number", "left"), [(3, 0.1), (1, 0.8)])
def test_a_position_off_the_pages_is_refused(client, request_body, page_number, left):
    request_body["addedPositions"].append(build_position("signature", 0, page_number, left, 0.5))

    assert list(create_request(client, request_body).json["fields"]) == ["addedPositions"]


def test_a_signer_who_was_renamed_meanwhile_is_refused(client, request_body):
    request_body["signers"][0]["name"] = "Lynn Nguyen"

    assert create_request(client, request_body).json["code"] == "signature_subject_changed"


def test_an_outdated_file_is_refused(client, request_body):
    assert create_request(client, request_body, fileId=uuid4()).json["code"] == "signature_subject_changed"


def test_a_second_open_request_is_refused(client, request_body, signature_request):
    assert create_request(client, request_body).json["code"] == "signature_request_open"


def test_a_voided_request_can_be_replaced(client, request_body, signature_request, document):
    client.post(f"/signature-requests/{signature_request['id']}/void")

    new_request = create_request(client, request_body).json

    assert get_signing_state(client, "document", document.id)["latestRequest"]["id"] == new_request["id"]


def test_a_completed_request_cannot_be_voided(client, signature_request):
    sign_all_in_person(client, signature_request)

    response = client.post(f"/signature-requests/{signature_request['id']}/void")

    assert response.json["code"] == "signature_request_closed"


def test_voiding_a_subject_leaves_completed_requests(client, signature_request, document):
    sign_all_in_person(client, signature_request)

    void_open_requests(SubjectType.DOCUMENT, document.id)
    commit_session()

    assert get_signing_state(client, "document", document.id)["latestRequest"]["status"] == "completed"


def test_the_transaction_lists_the_latest_request_of_each_record(
    client, transaction, request_body, signature_request
):
    client.post(f"/signature-requests/{signature_request['id']}/void")
    create_request(client, request_body)

    items = client.get(f"/transactions/{transaction.id}/signature-requests").json["items"]

    assert [item["status"] for item in items] == ["open"]


def test_a_copy_signed_elsewhere_becomes_the_signed_file(client, document):
    signature_request = upload_signed_copy(client, document, make_pdf(text="Ink")).json

    assert (signature_request["status"], signature_request["isSignedElsewhere"]) == ("completed", True)
    assert client.get(f"/signature-requests/{signature_request['id']}/content").data == make_pdf(text="Ink")


def test_a_copy_signed_elsewhere_ends_open_links(client, anonymous_client, document, link_path):
    upload_signed_copy(client, document, make_pdf())

    assert anonymous_client.get(link_path).status_code == 410


def test_a_refused_signed_copy_leaves_links_open(client, anonymous_client, document, link_path):
    upload_signed_copy(client, document, b"not a document")

    assert anonymous_client.get(link_path).status_code == 200
