import pytest

from dev.sample_forms import draw_buyer_agreement
from dormer.buyer_agreements.models import BuyerAgreement
from dormer.core.database import db
from dormer.forms.applicability import FormPurpose
from tests.buyer_agreements.requests import create_agreement
from tests.factories import update_record
from tests.forms.factories import create_sample_form, enable_real_forms
from tests.forms.reading import read_pages

COLORADO_ANSWERS = {
    "co_other_agreement": "no",
    "co_submitted_properties": "yes",
    "co_listing_services": "REcolorado",
}


@pytest.fixture
def lender_key(client, admin):
    form = create_sample_form(
        admin, draw_buyer_agreement(), FormPurpose.BUYER_AGREEMENT, "Buyer Agency Agreement"
    )
    update_record(form, printed_term_keys=["exclusive"])
    return list_questions(client, "WI")["questions"][0]["key"]


def list_questions(client, state_code):
    return client.post("/buyer-agreements/form-questions", json={"stateCode": state_code}).json


def create_wisconsin_agreement(client, **overrides):
    return create_agreement(
        client, **{"stateCode": "WI", "searchArea": None, "protectionDayCount": 0, **overrides}
    )


def read_agreement(client, agreement):
    return read_pages(client.get(f"/buyer-agreements/{agreement['id']}/content").data)


def test_form_of_another_state_asks_nothing(client, lender_key):
    assert list_questions(client, "MN") == {"formTitles": [], "questions": []}


def test_unanswered_question_is_a_field_error(client, lender_key):
    assert list(create_wisconsin_agreement(client).json["fields"]) == [f"formAnswers.{lender_key}"]


def test_form_replaces_the_built_in_agreement(client, lender_key):
    agreement = create_wisconsin_agreement(client, formAnswers={lender_key: "Badger Bank"}).json

    page = read_agreement(client, agreement)[0]

    assert "The fee is «2.5» % of the price or $ . Buyer’s lender is «Badger Bank»" in page


def test_form_supplies_the_signer_positions(client, lender_key):
    agreement = create_wisconsin_agreement(
        client, buyers=[{"name": "Mei Tanaka"}], formAnswers={lender_key: "Badger Bank"}
    ).json

    positions = db.session.get_one(BuyerAgreement, agreement["id"]).signer_positions_json

    assert [(position["kind"], position["page_number"]) for position in positions] == [
        ("signature", 1),
        ("date", 1),
    ]


def test_term_that_the_form_cannot_state_is_refused(client, lender_key):
    response = create_wisconsin_agreement(
        client, protectionDayCount=60, formAnswers={lender_key: "Badger Bank"}
    )

    assert "can’t state the protection period" in response.json["fields"]["protectionDayCount"]


@pytest.mark.samples
def test_colorado_agreement_has_each_term_beside_its_wording(client, agent, admin, samples_directory):
    update_record(agent, name="Sean O'Connor")
    enable_real_forms(admin, samples_directory, "colorado-bc60-buyer-agreement")
    agreement = create_agreement(
        client,
        stateCode="CO",
        startsOn="2027-01-12",
        expiresOn="2027-04-11",
        searchArea="A house in Arvada",
        protectionDayCount=45,
        formAnswers=COLORADO_ANSWERS,
    ).json

    text = " ".join(read_agreement(client, agreement))

    expected_phrases = [
        "«X» BUYER AGENCY TRANSACTION-BROKERAGE",
        "Date: «January 11, 2027»",
        "«X» 2.1. Multiple-Person Firm",
        "3.1. Buyer: «Jordan Reyes and Linh Nguyễn»",
        "3.2. Brokerage Firm: «Northlake Realty»",
        "3.3. Broker: «Sean O'Connor»",
        "«A house in Arvada»",
        "begins on «January 12, 2027» and continues",
        "or (2) «April 11, 2027»",
        "such deadline Will «X» Will Not be extended",
        "«X» 7.1.1. Success Fee",
        "A fee equal to «2.5» % of the purchase price, or $ «N/A»",
        "«X» 7.3.1. Seller’s Brokerage Firm or Seller May Pay",
        "«45» calendar days after the Listing Period",
        "Buyer Will «X» Will Not owe",
        "Buyer Is «X» Is Not currently a party",
        "«X» Has",
        "«REcolorado»",
        "Buyer Does «X» Does Not grant Broker permission",
    ]
    assert [phrase for phrase in expected_phrases if phrase not in text] == []


@pytest.mark.samples
def test_colorado_form_cannot_be_non_exclusive(client, admin, samples_directory):
    enable_real_forms(admin, samples_directory, "colorado-bc60-buyer-agreement")

    response = create_agreement(client, stateCode="CO", isExclusive=False, formAnswers=COLORADO_ANSWERS)

    assert "That needs a non-exclusive buyer agreement." in response.json["fields"]["isExclusive"]
