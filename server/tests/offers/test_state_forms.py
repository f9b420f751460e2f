"""Offers on a form that an admin mapped. `test_real_forms.py` covers the ready maps."""

import pytest

from dev.sample_forms import draw_addendum
from dormer.core.database import db
from dormer.forms.applicability import FormPurpose
from dormer.forms.office_answers import save_office_answers
from dormer.forms.value_catalog import get_value_definitions
from dormer.offers.compliance.findings import AgreedCompensation
from dormer.offers.form_values import build_form_values
from dormer.offers.models import OfferVersion
from dormer.offers.packet_tasks import build_packet
from dormer.offers.terms import OfferParty
from tests.factories import update_record
from tests.forms.factories import create_sample_form
from tests.forms.reading import read_pages
from tests.offers.factories import OfferFactory, OfferVersionFactory, build_terms
from tests.offers.requests import (
    download_packet,
    generate_version,
    get_draft,
    preview_acceptance,
    read_json,
    request_generation,
    save_draft,
    send_offer,
)

COLORADO_ANSWERS = {"co_time_of_day": "17:00", "co_weekend_extension": "yes", "co_resolution_days": "2"}


@pytest.fixture
def contract_form(admin):
    return create_sample_form(admin)


@pytest.fixture
def open_draft(client, agent):
    def open_with(state_code="WI", **values):
        terms = build_terms(property_values={"state_code": state_code}, **values)
        return get_draft(client, {"id": OfferFactory(owner=agent, terms=terms).id})

    return open_with


@pytest.fixture
def answered_draft(client, contract_form, open_draft):
    def answer(**values):
        draft = open_draft(**values)
        survey, _, location = draft["formQuestionnaire"]["questions"]
        answers = {survey["key"]: survey["options"][1]["value"], location["key"]: "Badger Title"}
        return save_draft(client, draft, formAnswers=answers)

    return answer


def list_errors(draft):
    return [(item["code"], item["field"]) for item in draft["findings"] if item["severity"] == "error"]


def read_packet(client, draft):
    return read_pages(download_packet(client, generate_version(client, draft)))


def test_form_of_another_state_leaves_the_offer_alone(contract_form, open_draft):
    draft = open_draft("MN")

    assert (draft["formQuestionnaire"], list_errors(draft)) == ({"formTitles": [], "questions": []}, [])


def test_disabled_form_is_not_used(contract_form, open_draft):
    update_record(contract_form, is_enabled=False)

    assert open_draft()["formQuestionnaire"]["formTitles"] == []


def test_unanswered_questions_block_generation(client, contract_form, open_draft):
    draft = open_draft()
    survey, _, location = draft["formQuestionnaire"]["questions"]

    response = request_generation(client, draft)

    assert set(response.json["fields"]) == {f"formAnswers.{survey['key']}", f"formAnswers.{location['key']}"}


def test_packet_has_each_term_in_its_field(client, answered_draft):
    buyers = [OfferParty(name="Linh Nguyễn"), OfferParty(name="Sean O'Connor")]

    page = read_packet(client, answered_draft(buyers=buyers))[1]

    expected_phrases = [
        "2. Buyer. «Linh Nguyễn and Sean O'Connor»",
        "3. Seller. «Harold Jensen»",
        "Price. $ «500,000.00» , of which $ «5,000.00» is earnest money",
        "Cash «X» Conventional FHA VA",
        "Provided by Seller «X» Buyer None",
        "Closing is on «February 26, 2027» at «Badger Title»",
        "expires on «January 12, 2027» at «6:00 PM CST»",
    ]
    assert [phrase for phrase in expected_phrases if phrase not in page] == []


def test_form_needs_no_approval_of_the_built_in_agreement(answered_draft):
    assert answered_draft()["summaryReason"] is None


def test_signer_positions_point_into_the_packet(client, answered_draft):
    version = generate_version(client, answered_draft())

    positions = db.session.get_one(OfferVersion, version["id"]).signer_positions_json

    assert [(item["kind"], item["page_number"]) for item in positions] == [("signature", 3), ("date", 3)]


def test_packet_keeps_the_wire_fraud_notice(client, answered_draft):
    assert "Wire-fraud notice" in read_packet(client, answered_draft())[-1]


def test_packet_adds_the_fha_clause_to_a_contract_that_may_lack_it(client, answered_draft):
    draft = save_draft(client, answered_draft(), financing="fha")

    assert "FHA amendatory clause" in read_packet(client, draft)[-1]


def test_term_without_a_field_blocks_at_that_term(answered_draft):
    draft = answered_draft(escalation_increment_cents=1_000_00, escalation_cap_cents=510_000_00)

    assert list_errors(draft) == [("form_missing", "escalationCapCents")]


def test_financing_without_a_checkbox_blocks(client, answered_draft):
    draft = save_draft(client, answered_draft(), financing="other", otherFinancing="usda")

    assert list_errors(draft) == [("form_missing", "financing")]


def test_version_keeps_the_office_default_that_it_was_generated_with(
    client, admin, contract_form, answered_draft
):
    draft = answered_draft()
    warranty_key = draft["formQuestionnaire"]["questions"][1]["key"]
    save_office_answers(admin, contract_form, admin.office, {warranty_key: "60000"})
    db.session.commit()

    assert generate_version(client, draft)["terms"]["formAnswers"][warranty_key] == "60000"


def test_addendum_follows_the_built_in_agreement(client, admin, approved_agreement, open_draft):
    create_sample_form(admin, draw_addendum(), FormPurpose.ADDENDUM, "Well addendum")

    pages = read_packet(client, open_draft())

    assert ("Purchase agreement" in pages[0], "made by «Jordan Reyes»" in pages[-1]) == (True, True)


def test_packet_fails_if_a_form_is_enabled_after_review(agent, contract_form):
    terms = build_terms(property_values={"state_code": "WI"})
    version = OfferVersionFactory(
        offer=OfferFactory(owner=agent), terms=terms, packet_status="pending", file=None
    )

    build_packet(version.id)

    db.session.refresh(version)
    assert version.failure_message.startswith("An admin has just changed the forms.")


def test_stored_colorado_answers_reach_the_timeline(client, open_draft):
    version = send_offer(client, open_draft("CO"))["versions"][0]
    stored_version = db.session.get_one(OfferVersion, version["id"])
    terms = build_terms(property_values={"state_code": "CO"}, form_answers=COLORADO_ANSWERS)
    update_record(stored_version, terms=terms)

    entries = read_json(preview_acceptance(client, version))["timeline"]["entries"]

    due_times = {entry["title"]: entry["dueAt"] for entry in entries}
    # Day 12 is Saturday, January 23, so it ends on Monday at 5:00 PM in Denver.
    assert due_times["Inspection resolution"] == "2027-01-26T00:00:00+00:00"


def test_every_value_of_an_offer_is_in_the_catalog():
    terms = build_terms(has_home_to_sell=True, property_values={"legal_description": "Lot 1, Block 2, Elm"})

    assert (
        build_form_values(terms, "UTC", None).keys() - get_value_definitions(FormPurpose.ADDENDUM).keys()
        == set()
    )


@pytest.mark.parametrize(
    ("legal_description", "expected_parts"),
    [
        ("Lot 12, Block C, Barton Hills Sec 2", ["12", "C", "Barton Hills Sec 2"]),
        ("LT 7 BLK 3 OAK PARK", ["7", "3", "OAK PARK"]),
        ("Lot 12 and the east 10 feet of Lot 13, Block C, Barton Hills", [None, None, None]),
        ("Lot 12, Block C and Lot 4, Block D, Barton Hills", [None, None, None]),
    ],
)
def test_only_a_simple_legal_description_is_split(legal_description, expected_parts):
    values = build_form_values(
        build_terms(property_values={"legal_description": legal_description}), "UTC", None
    )

    assert [values.get(f"legal_{part}") for part in ("lot", "block", "subdivision")] == expected_parts


def test_buyer_owes_what_the_seller_does_not_pay_of_the_agreed_compensation():
    agreed = AgreedCompensation(basis_points=300, amount_cents=None, is_signed=True)

    assert build_form_values(build_terms(), "UTC", agreed)["buyer_compensation_amount"] == "2,500.00"
