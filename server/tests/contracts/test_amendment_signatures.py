import pytest

from tests.contracts.api import (
    create_amendment,
    get_contract_overview,
    get_transaction,
    mark_signed,
    terminate,
)
from tests.factories import update_record
from tests.signatures.signing import (
    build_typed_signature,
    get_signing_state,
    request_required_signatures,
    sign_all_in_person,
)
from tests.transactions.factories import PartyFactory


@pytest.fixture
def amendment(client, contract):
    return create_amendment(client, contract, priceCents=490_000_00).json


def request_signatures(client, amendment):
    return request_required_signatures(client, "amendment", amendment["id"])


def test_last_signature_puts_the_amendment_in_force(client, contract, amendment):
    sign_all_in_person(client, request_signatures(client, amendment).json)

    [signed] = get_contract_overview(client, contract)["amendments"]
    assert (signed["status"], signed["signedOn"]) == ("signed", "2027-01-11")
    assert get_transaction(client, contract)["priceCents"] == 490_000_00


def test_signatures_of_one_side_change_nothing(client, contract, amendment):
    signers = request_signatures(client, amendment).json["signers"]

    statuses = [
        client.post(
            f"/signers/{signer['id']}/signature", json=build_typed_signature(signer["name"])
        ).status_code
        for signer in signers
        if signer["role"] == "buyer"
    ]

    assert statuses == [200, 200]
    assert get_transaction(client, contract)["priceCents"] == 500_000_00


def test_termination_voids_the_open_request(client, contract, amendment):
    request_signatures(client, amendment)

    terminate(client, contract)

    assert get_signing_state(client, "amendment", amendment["id"])["latestRequest"]["status"] == "voided"


def test_marking_signed_voids_the_open_request(client, amendment):
    request_signatures(client, amendment)

    mark_signed(client, amendment)

    assert get_signing_state(client, "amendment", amendment["id"])["latestRequest"]["status"] == "voided"


def test_pdf_with_outdated_names_cannot_be_signed(client, contract, amendment):
    PartyFactory(transaction=contract, role="seller", name="Paul Nguyễn")

    assert request_signatures(client, amendment).json["code"] == "signature_subject_unavailable"


def test_summary_cannot_be_signed(client, contract):
    update_record(contract, state_code="TX")
    summary = create_amendment(client, contract, priceCents=490_000_00).json

    assert request_signatures(client, summary).json["code"] == "signature_subject_unavailable"
