from datetime import timedelta

import pytest

from tests.documents.factories import TransactionDocumentFactory
from tests.files.contents import make_pdf
from tests.signatures.signing import build_position, get_link_path
from tests.transactions.factories import PartyFactory, TransactionFactory


@pytest.fixture
def transaction(agent, clock):
    transaction = TransactionFactory(owner=agent, address="12 O'Hara Lane")
    PartyFactory(transaction=transaction, name="Linh Nguyễn", email="linh@example.com")
    clock.shift(timedelta(seconds=1))
    PartyFactory(transaction=transaction, name="Sean O'Connor", email="sean@example.com")
    return transaction


@pytest.fixture
def document(transaction):
    return TransactionDocumentFactory(
        transaction=transaction, name="Seller’s disclosure", file__content=make_pdf(page_count=2)
    )


@pytest.fixture
def request_body(document):
    """Linh signs in person and Sean by link."""
    return {
        "subjectType": "document",
        "subjectId": document.id,
        "fileId": document.file_id,
        "signers": [
            {
                "role": "buyer",
                "index": 0,
                "name": "Linh Nguyễn",
                "email": "linh@example.com",
                "method": "in_person",
            },
            {
                "role": "buyer",
                "index": 1,
                "name": "Sean O'Connor",
                "email": "sean@example.com",
                "method": "link",
            },
        ],
        "addedPositions": [
            build_position("signature", 0, 2, 0.1, 0.5),
            build_position("date", 0, 2, 0.6, 0.5),
            build_position("initials", 0, 1, 0.1, 0.9),
            build_position("signature", 1, 2, 0.1, 0.6),
            build_position("date", 1, 2, 0.6, 0.6),
            build_position("initials", 1, 1, 0.6, 0.9),
        ],
    }


@pytest.fixture
def signature_request(client, request_body):
    return client.post("/signature-requests", json=request_body).json


@pytest.fixture
def link_path(signature_request, sent_emails):
    return get_link_path(sent_emails[0])
