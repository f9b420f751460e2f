import pytest

from dormer.buyer_agreements.tasks import enqueue_missing_buyer_agreement_pdfs
from dormer.signatures.tasks import finalize_signature_request, resume_signature_finalization
from tests.auth.helpers import post_password
from tests.buyer_agreements.factories import BuyerAgreementFactory
from tests.buyer_agreements.requests import create_agreement
from tests.documents.factories import TransactionDocumentFactory
from tests.factories import UserFactory, update_record
from tests.forms.reading import read_pages
from tests.offers.factories import OfferFactory
from tests.signatures.signing import build_position, sign_all_in_person
from tests.transactions.factories import TransactionFactory


@pytest.fixture
def deactivate(admin_client, agent):
    return lambda **body: admin_client.post(f"/admin/members/{agent.id}/deactivation", json=body)


@pytest.fixture
def list_colleague_ids(client_for, colleague):
    return lambda path: [item["id"] for item in client_for(colleague).get(path).json["items"]]


def test_deactivation_ends_access_and_sockets_at_once(client, deactivate, read_socket_events):
    login_session_id = client.get("/me/devices").json["items"][0]["id"]

    deactivate()

    assert client.get("/me").status_code == 401
    assert read_socket_events() == [(f"login:{login_session_id}", "login:ended")]


def test_reactivated_member_signs_in_anew(admin_client, anonymous_client, client, agent, deactivate):
    deactivate()

    admin_client.delete(f"/admin/members/{agent.id}/deactivation")

    assert client.get("/me").status_code == 401
    assert post_password(anonymous_client, agent.email).status_code == 200


def test_summary_counts_only_open_work(admin_client, agent):
    for status in ("listing", "under_contract", "closed", "cancelled"):
        TransactionFactory(owner=agent, status=status)
    BuyerAgreementFactory(owner=agent)

    open_work = admin_client.get(f"/admin/members/{agent.id}/account").json["openWork"]

    assert open_work == {"transactionCount": 2, "offerCount": 0, "buyerAgreementCount": 1}


def test_successor_gets_open_transactions_only(agent, colleague, deactivate, list_colleague_ids):
    open_transaction = TransactionFactory(owner=agent, status="under_contract")
    TransactionFactory(owner=agent, status="closed")

    deactivate(successorId=colleague.id)

    assert list_colleague_ids("/transactions") == [str(open_transaction.id)]


def test_successor_gets_current_buyer_agreements(agent, colleague, deactivate, list_colleague_ids):
    agreement = BuyerAgreementFactory(owner=agent)

    deactivate(successorId=colleague.id)

    assert list_colleague_ids("/buyer-agreements") == [str(agreement.id)]


def test_successor_gets_drafts_and_the_offers_of_open_transactions(
    agent, colleague, deactivate, list_colleague_ids
):
    draft = OfferFactory(owner=agent, transaction=None)
    accepted = OfferFactory(owner=agent, status="accepted", transaction=TransactionFactory(owner=agent))
    OfferFactory(owner=agent, status="accepted", transaction=TransactionFactory(owner=agent, status="closed"))

    deactivate(successorId=colleague.id)

    assert set(list_colleague_ids("/offers")) == {str(draft.id), str(accepted.id)}


def test_draft_offer_names_the_successor(client_for, agent, colleague, deactivate):
    draft = OfferFactory(owner=agent, transaction=None)

    deactivate(successorId=colleague.id)

    buyer_agent = client_for(colleague).get(f"/offers/{draft.id}/draft").json["terms"]["buyerAgent"]
    assert (buyer_agent["name"], buyer_agent["email"]) == (colleague.name, colleague.email)


def test_unsigned_buyer_agreement_names_the_successor(client, client_for, agent, colleague, deactivate):
    agreement_id = create_agreement(client).json["id"]

    deactivate(successorId=colleague.id)
    enqueue_missing_buyer_agreement_pdfs()

    text = " ".join(read_pages(client_for(colleague).get(f"/buyer-agreements/{agreement_id}/content").data))
    assert (colleague.name in text, agent.name in text) == (True, False)


def test_signatures_that_await_finalization_survive_reassignment(
    client, admin_client, agent, colleague, deactivate, monkeypatch
):
    document = TransactionDocumentFactory(transaction=TransactionFactory(owner=agent))
    body = {
        "subjectType": "document",
        "subjectId": document.id,
        "fileId": document.file_id,
        "signers": [{"role": "agent", "index": 0, "name": agent.name, "method": "in_person"}],
        "addedPositions": [build_position("signature", 0, 1, 0.1, 0.5, role="agent")],
    }
    signature_request = client.post("/signature-requests", json=body).json
    with monkeypatch.context() as patch:
        patch.setattr(finalize_signature_request, "delay", lambda _request_id: None)
        sign_all_in_person(client, signature_request)

    deactivate(successorId=colleague.id)
    resume_signature_finalization()

    assert admin_client.get(f"/signature-requests/{signature_request['id']}").json["status"] == "completed"


def test_successor_is_notified(client_for, colleague, deactivate):
    deactivate(successorId=colleague.id)

    notifications = client_for(colleague).get("/notifications").json["items"]

    assert [notification["title"] for notification in notifications] == ["You’re taking over from Maya Olson"]


def test_work_can_be_reassigned_later(admin_client, agent, colleague, deactivate, list_colleague_ids):
    transaction = TransactionFactory(owner=agent)
    deactivate()

    admin_client.post(f"/admin/members/{agent.id}/reassignment", json={"successorId": colleague.id})

    assert list_colleague_ids("/transactions") == [str(transaction.id)]


def test_deactivated_successor_is_refused_and_nothing_changes(client, colleague, deactivate):
    update_record(colleague, active=False)

    assert set(deactivate(successorId=colleague.id).json["fields"]) == {"successorId"}
    assert client.get("/me").status_code == 200


def test_successor_from_another_brokerage_is_not_found(deactivate):
    assert deactivate(successorId=UserFactory().id).status_code == 404
