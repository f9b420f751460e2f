from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from io import BytesIO

import pdfplumber
import pytest

from dormer.signatures.tasks import finalize_signature_request, resume_signature_finalization
from tests.signatures.signing import (
    SIGNATURE_STROKES,
    build_typed_signature,
    read_text_at,
    sign_all_in_person,
)

LINH = build_typed_signature("Linh Nguyễn", "LN")
SEAN = build_typed_signature("Sean O'Connor", "SO")


@pytest.fixture
def sign_as_linh(client, signature_request):
    path = f"/signers/{signature_request['signers'][0]['id']}/signature"
    return lambda **changes: client.post(path, json=LINH | changes)


@pytest.fixture
def sign_as_sean(anonymous_client, link_path):
    return lambda: anonymous_client.post(
        f"{link_path}/signature", json=SEAN, environ_base={"REMOTE_ADDR": "203.0.113.9"}
    )


@pytest.fixture
def signed_content(client, signature_request, sign_as_linh, sign_as_sean, clock):
    sign_as_linh()
    # 9:30 PM on January 12 at the property.
    clock.move_to(datetime(2027, 1, 13, 3, 30, tzinfo=UTC))
    sign_as_sean()
    return client.get(f"/signature-requests/{signature_request['id']}/content").data


def reload_request(client, signature_request):
    return client.get(f"/signature-requests/{signature_request['id']}").json


def list_document_names(client, transaction):
    return sorted(
        item["name"] for item in client.get(f"/transactions/{transaction.id}/documents").json["items"]
    )


def test_the_agent_sees_who_has_signed(sign_as_linh):
    signature_request = sign_as_linh().json

    assert signature_request["status"] == "open"
    assert [signer["status"] for signer in signature_request["signers"]] == ["signed", "pending"]


def test_each_mark_and_local_date_is_in_its_position(signed_content, request_body):
    assert [read_text_at(signed_content, position) for position in request_body["addedPositions"]] == [
        "Linh Nguyễn",
        "01/11/2027",
        "LN",
        "Sean O'Connor",
        "01/12/2027",
        "SO",
    ]


def test_the_certificate_names_signers_times_addresses_and_the_hash(signed_content, document, agent):
    with pdfplumber.open(BytesIO(signed_content)) as pdf:
        lines = pdf.pages[2].extract_text().splitlines()

    assert document.file.sha256 in lines
    assert f"Method In person, on the phone of {agent.name}" in lines
    assert lines[lines.index("Sean O'Connor") + 3 :][:3] == [
        "Method Personal link, sent by email",
        "Consented and signed Tuesday, January 12, 2027 at 9:30 PM CST",
        "IP address 203.0.113.9",
    ]


def test_each_signer_gets_the_signed_pdf(signed_content, sent_emails):
    copies = {email.recipient: email.attachments[0].content for email in sent_emails if email.attachments}

    assert copies == {"linh@example.com": signed_content, "sean@example.com": signed_content}


def test_the_signed_pdf_is_filed_on_the_transaction(client, transaction, signed_content):
    assert list_document_names(client, transaction) == ["Seller’s disclosure", "Seller’s disclosure (signed)"]


def test_the_agent_is_told_of_a_signature_by_link(client, sign_as_sean):
    sign_as_sean()

    assert client.get("/notifications").json["items"][0]["title"] == "Sean O'Connor signed"


def test_a_drawn_signature_is_accepted(sign_as_linh):
    assert sign_as_linh(signature={"strokes": SIGNATURE_STROKES}).json["signers"][0]["status"] == "signed"


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"hasConsented": False}, {"hasConsented": "Agree to sign electronically, or decline."}),
        ({"initials": None}, {"initials": "Add your initials."}),
        ({"signature": {"strokes": [[]]}}, {"signature": "Add your signature."}),
        ({"signature": {"strokes": [[{"x": 5, "y": 5}]]}}, {"signature": "Draw your signature larger."}),
        (
            {"signature": {"text": "王芳"}},
            {"signature": "Some of these letters can’t be printed. Draw your signature instead."},
        ),
    ],
)
def test_an_incomplete_signature_is_refused(sign_as_linh, changes, expected_fields):
    assert sign_as_linh(**changes).json["fields"] == expected_fields


def test_a_signer_cannot_sign_twice(sign_as_linh):
    sign_as_linh()

    assert sign_as_linh().json["code"] == "signer_already_answered"


def test_a_decline_ends_the_request_for_the_others(anonymous_client, link_path, sign_as_linh):
    anonymous_client.post(f"{link_path}/decline", json={"reason": "The price is wrong"})

    assert sign_as_linh().json["code"] == "signature_request_closed"


def test_the_agent_reads_why_a_signer_declined(client, anonymous_client, link_path, signature_request):
    anonymous_client.post(f"{link_path}/decline", json={"reason": "The price is wrong"})

    assert reload_request(client, signature_request)["signers"][1]["declineReason"] == "The price is wrong"


def test_simultaneous_last_signatures_complete_once(client, transaction, sign_as_linh, sign_as_sean):
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda sign: sign(), [sign_as_linh, sign_as_sean]))

    assert list_document_names(client, transaction) == ["Seller’s disclosure", "Seller’s disclosure (signed)"]


def test_a_lost_finalization_task_is_resumed(client, signature_request, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(finalize_signature_request, "delay", lambda _request_id: None)
        sign_all_in_person(client, signature_request)
    assert reload_request(client, signature_request)["status"] == "finalizing"

    resume_signature_finalization()

    assert reload_request(client, signature_request)["status"] == "completed"
