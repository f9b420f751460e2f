from io import BytesIO

import pdfplumber
import pytest

from dormer.buyer_agreements.models import AgreementBuyer
from dormer.buyer_agreements.pdf import render_buyer_agreement
from dormer.buyer_agreements.tasks import enqueue_missing_buyer_agreement_pdfs
from dormer.core.clock import get_now
from tests.buyer_agreements.factories import BuyerAgreementFactory
from tests.buyer_agreements.requests import build_terms, create_agreement
from tests.files.contents import make_pdf
from tests.files.factories import StoredFileFactory


def read_lines(client, agreement_id):
    """Return the PDF's text rows, so that a value is asserted beside its label."""
    with pdfplumber.open(BytesIO(client.get(f"/buyer-agreements/{agreement_id}/content").data)) as pdf:
        return [line for page in pdf.pages for line in page.extract_text().splitlines()]


@pytest.mark.parametrize(
    ("overrides", "expected_line"),
    [
        ({}, "Starts Monday, January 11, 2027"),
        ({}, "Ends Sunday, April 11, 2027 at 11:59 PM"),
        ({}, "Buyer Linh Nguyễn"),
        ({}, "Broker’s compensation: 2.5% of the purchase price"),
        ({}, "Broker fees and commissions are fully negotiable and are not set by law."),
        ({}, "Broker may not receive more than this compensation from any source."),
        (
            {"compensationBasisPoints": None, "compensationCents": 9_500_00},
            "Broker’s compensation: a flat fee of $9,500",
        ),
        (
            {"compensationBasisPoints": None, "compensationCents": 0},
            "Broker’s compensation: a flat fee of $0",
        ),
        ({"isExclusive": False}, "Representation Non-exclusive"),
        ({"additionalTerms": "<b>A & B</b> {{ 1 }}"}, "<b>A & B</b> {{ 1 }}"),
    ],
)
def test_pdf_states_the_term(client, overrides, expected_line):
    assert expected_line in read_lines(client, create_agreement(client, **overrides).json["id"])


def test_edit_replaces_the_pdf(client):
    agreement_id = create_agreement(client).json["id"]

    client.put(f"/buyer-agreements/{agreement_id}", json=build_terms(compensationBasisPoints=300))

    assert "Broker’s compensation: 3% of the purchase price" in read_lines(client, agreement_id)


def test_each_signature_position_is_above_its_signers_name(agent):
    buyers = [AgreementBuyer(name="Jordan Reyes"), AgreementBuyer(name="Sam Reyes")]
    agreement_pdf = render_buyer_agreement(BuyerAgreementFactory(owner=agent, buyers=buyers))

    captions = {}
    with pdfplumber.open(BytesIO(agreement_pdf.content)) as pdf:
        for position in (position for position in agreement_pdf.positions if position.kind == "signature"):
            page = pdf.pages[position.page_number - 1]
            top = (position.top + position.height) * page.height
            caption_box = (0, top, (position.left + position.width) * page.width, top + 16)
            captions[position.signer_role, position.signer_index] = page.crop(caption_box).extract_text()

    assert captions == {
        ("buyer", 0): "Jordan Reyes, Buyer",
        ("buyer", 1): "Sam Reyes, Buyer",
        ("agent", 0): f"{agent.name}, for Northlake Realty",
    }


@pytest.mark.parametrize("state_code", ["TX", "CO"])
def test_mandatory_form_state_gets_a_summary_without_signature_lines(agent, state_code):
    agreement_pdf = render_buyer_agreement(BuyerAgreementFactory(owner=agent, state_code=state_code))

    assert (agreement_pdf.is_summary, agreement_pdf.positions) == (True, [])


def test_signed_copy_is_served_in_place_of_the_unsigned_pdf(client, agent):
    content = make_pdf(text="Signed")
    agreement = BuyerAgreementFactory(
        owner=agent,
        file=StoredFileFactory(brokerage_id=agent.brokerage_id),
        signed_file=StoredFileFactory(brokerage_id=agent.brokerage_id, content=content),
        signed_at=get_now(),
    )

    assert client.get(f"/buyer-agreements/{agreement.id}/content").data == content


def test_scheduler_builds_a_pdf_whose_task_was_lost(client, agent):
    agreement = BuyerAgreementFactory(owner=agent)

    enqueue_missing_buyer_agreement_pdfs()

    assert client.get(f"/buyer-agreements/{agreement.id}").json["file"]["pageCount"] == 2
