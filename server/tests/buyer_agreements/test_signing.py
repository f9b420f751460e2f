from concurrent.futures import ThreadPoolExecutor

import pytest

from dormer.signatures import completion, service
from tests.buyer_agreements.requests import build_terms, create_agreement
from tests.files.contents import build_upload, make_pdf
from tests.locks import wait_until_blocked
from tests.signatures.signing import (
    get_signing_state,
    read_text_at,
    request_required_signatures,
    sign_all_in_person,
)


@pytest.fixture
def agreement_id(client):
    return create_agreement(client).json["id"]


@pytest.fixture
def signature_request(client, agreement_id):
    return request_required_signatures(client, "buyer_agreement", agreement_id).json


@pytest.fixture
def edit_during(client, agreement_id, monkeypatch):
    """Send an edit of the terms when `function_name` is called. Return a list that receives its future."""
    futures = []

    def patch_function(module, function_name):
        function = getattr(module, function_name)

        def call_after_edit(*arguments):
            terms = build_terms(compensationBasisPoints=300)
            futures.append(executor.submit(client.put, f"/buyer-agreements/{agreement_id}", json=terms))
            wait_until_blocked(futures[0])
            return function(*arguments)

        monkeypatch.setattr(module, function_name, call_after_edit)
        return futures

    with ThreadPoolExecutor() as executor:
        yield patch_function


def upload_signed_copy(client, agreement_id):
    file_id = get_signing_state(client, "buyer_agreement", agreement_id)["subject"]["file"]["id"]
    query = {"subjectType": "buyer_agreement", "subjectId": agreement_id, "fileId": file_id}
    client.post("/signature-subject/signed-copy", query_string=query, data=build_upload(make_pdf()))


def get_status(client, agreement_id):
    return client.get(f"/buyer-agreements/{agreement_id}").json["status"]


def test_the_last_signature_marks_the_agreement_signed(client, agreement_id, signature_request):
    sign_all_in_person(client, signature_request)

    assert get_status(client, agreement_id) == "signed"


def test_the_buyers_and_the_agent_sign_on_their_lines(client, agent, agreement_id, signature_request):
    sign_all_in_person(client, signature_request)

    content = client.get(f"/buyer-agreements/{agreement_id}/content").data

    assert [
        read_text_at(content, position)
        for signer in signature_request["signers"]
        for position in signer["positions"]
        if position["kind"] == "signature"
    ] == ["Jordan Reyes", "Linh Nguyễn", agent.name]


def test_changing_the_terms_voids_the_open_request(client, agreement_id, signature_request):
    client.put(f"/buyer-agreements/{agreement_id}", json=build_terms(compensationBasisPoints=300))

    assert client.get(f"/signature-requests/{signature_request['id']}").json["status"] == "voided"


def test_a_summary_cannot_be_signed(client):
    agreement_id = create_agreement(client, stateCode="TX").json["id"]

    response = request_required_signatures(client, "buyer_agreement", agreement_id)

    assert response.json["code"] == "signature_subject_unavailable"


def test_a_summary_takes_an_uploaded_signed_form(client):
    agreement_id = create_agreement(client, stateCode="TX").json["id"]

    upload_signed_copy(client, agreement_id)

    assert get_status(client, agreement_id) == "signed"


def test_an_edit_during_finalization_is_refused(client, signature_request, edit_during):
    futures = edit_during(completion, "build_signed_pdf")

    sign_all_in_person(client, signature_request)

    assert futures[0].result().json["code"] == "buyer_agreement_signed"


def test_an_edit_during_the_upload_of_a_signed_copy_is_refused(client, agreement_id, edit_during):
    futures = edit_during(service, "store_uploaded_parts")

    upload_signed_copy(client, agreement_id)

    assert futures[0].result().json["code"] == "buyer_agreement_signed"
