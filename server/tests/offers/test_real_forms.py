"""Offers on the agencies' PDFs. Every term has a distinct value, and is read among the form's own words."""

from dataclasses import replace
from datetime import UTC, date, datetime

import pytest

from dormer.offers.terms import (
    Contingencies,
    Contingency,
    ContingencyChoice,
    FinancingType,
    OfferAgent,
    OfferParty,
    OfferProperty,
    OfferTerms,
    OtherFinancingType,
    PropertyKind,
    TitleVesting,
)
from tests.factories import update_record
from tests.forms.factories import enable_real_forms
from tests.forms.reading import read_pages
from tests.offers.factories import OfferFactory
from tests.offers.requests import (
    download_packet,
    generate_version,
    get_draft,
    preview_acceptance,
    read_json,
    send_offer,
)
from tests.signatures.signing import build_typed_signature, request_required_signatures

pytestmark = pytest.mark.samples

WAIVED = Contingency(choice=ContingencyChoice.WAIVED)
TEXAS_FILE_STEMS = [
    "texas-20-19-contract",
    "texas-40-11-financing-addendum",
    "texas-56-0-lead-addendum",
    "texas-36-11-hoa-addendum",
]


def include(day_count):
    return Contingency(choice=ContingencyChoice.INCLUDED, day_count=day_count)


COLORADO_TERMS = OfferTerms(
    buyers=[
        OfferParty(
            name="Linh Nguyễn", email="linh@example.com", phone="3035550111", mailing_address="11 Elm Row"
        ),
        OfferParty(name="Sean O'Connor", email="sean@example.com", phone="3035550112"),
    ],
    sellers=[OfferParty(name="Maria Alvarez"), OfferParty(name="Tom Alvarez")],
    title_vesting=TitleVesting.JOINT_TENANTS,
    buyer_agent=OfferAgent(
        name="Avery Stone",
        license_number="FA1001",
        email="avery@example.com",
        phone="3035550131",
        brokerage_name="Northlake Realty",
        brokerage_license_number="EC1002",
    ),
    listing_agent=OfferAgent(
        name="Casey Brook",
        license_number="FA2001",
        email="casey@example.com",
        phone="3035550141",
        brokerage_name="Summit Homes",
        brokerage_license_number="EC2002",
    ),
    property=OfferProperty(
        address="740 Aspen Way",
        city="Arvada",
        state_code="CO",
        postal_code="80003",
        county="Jefferson",
        legal_description="Lot 12, Block C, Aspen Hills",
        kind=PropertyKind.SINGLE_FAMILY,
        year_built=1962,
        has_hoa=True,
        has_well=False,
        inclusions="Washer and dryer",
        exclusions="Hall mirror",
    ),
    price_cents=612_500_00,
    seller_concession_cents=4_250_00,
    compensation_basis_points=280,
    earnest_cents=7_500_00,
    earnest_holder="Front Range Title",
    earnest_day_count=2,
    financing=FinancingType.CONVENTIONAL,
    down_payment_basis_points=2000,
    loan_term_years=30,
    contingencies=Contingencies(
        inspection=include(9),
        lead_paint=include(11),
        appraisal=include(21),
        financing=include(27),
        title=include(15),
        hoa_review=include(16),
        insurance=include(19),
        sale_of_home=include(31),
    ),
    has_home_to_sell=True,
    home_to_sell_address="11 Elm Row, Denver",
    close_date=date(2027, 2, 26),
    possession_on=date(2027, 3, 1),
    # The evening before, in Colorado and Texas.
    expires_at=datetime(2027, 1, 14, 2, tzinfo=UTC),
    additional_terms="Seller leaves the paint cans.",
    form_answers={
        "co_funds_available": "yes",
        "co_principal_residence": "yes",
        "co_survey": "ilc",
        "co_survey_days": "14",
        "co_survey_objection_days": "17",
        "co_possession_time": "Noon",
        "co_occupancy_agreement": "yes",
        "co_time_of_day": "17:00",
        "co_weekend_extension": "yes",
        "co_disclosure_days": "4",
        "co_lead_disclosure_days": "3",
        "co_title_delivery_days": "7",
        "co_hoa_delivery_days": "6",
        "co_loan_application_days": "5",
        "co_diligence_delivery_days": "8",
        "co_diligence_objection_days": "10",
        "co_water_rights_days": "22",
        "co_mineral_rights_days": "23",
        "co_third_party_days": "25",
    },
)
TEXAS_TERMS = replace(
    COLORADO_TERMS,
    title_vesting=None,
    property=replace(
        COLORADO_TERMS.property,
        city="Austin",
        state_code="TX",
        postal_code="78704",
        county="Travis",
        inclusions=None,
    ),
    earnest_holder="Lone Star Escrow",
    earnest_day_count=3,
    option_fee_cents=350_00,
    option_day_count=8,
    rate_cap_basis_points=725,
    has_home_to_sell=False,
    possession_on=None,
    form_answers={
        "tx_escrow_address": "9 Congress Ave",
        "tx_title_company": "Capitol Title",
        "tx_survey_days": "12",
        "tx_disclosure": "not_received",
        "tx_disclosure_days": "4",
        "tx_water_disclosure": "not_received",
        "tx_water_disclosure_days": "6",
        "tx_service_contract": "65000",
        "tx_additional_earnest": "200000",
        "tx_additional_earnest_days": "13",
        "tx_origination_percent": "150",
        "tx_association": "Aspen Hills HOA, 512-555-0150",
        "tx_subdivision_days": "18",
        "tx_association_fee_cap": "42500",
        "tx_lead_records_received": "no",
        "tx_lead_pamphlet_received": "yes",
    },
)


@pytest.fixture
def colorado_form(admin, samples_directory):
    enable_real_forms(admin, samples_directory, "colorado-cbs1-contract")


@pytest.fixture
def texas_forms(admin, samples_directory):
    update_record(
        admin.brokerage, supervising_broker_name="Blake Hart", supervising_broker_license_number="SB3003"
    )
    enable_real_forms(admin, samples_directory, *TEXAS_FILE_STEMS)


@pytest.fixture
def open_draft(client, agent):
    def open_with(terms, **changes):
        timezone = "America/Denver" if terms.property.state_code == "CO" else "America/Chicago"
        offer = OfferFactory(owner=agent, timezone=timezone, terms=replace(terms, **changes))
        return get_draft(client, {"id": offer.id})

    return open_with


@pytest.fixture
def read_packet(client, open_draft, tmp_path):
    """The packet stays in pytest's temporary directory, to be looked at."""

    def read(terms, **changes):
        content = download_packet(client, generate_version(client, open_draft(terms, **changes)))
        (tmp_path / "packet.pdf").write_bytes(content)
        return " ".join(read_pages(content))

    return read


@pytest.fixture
def read_signed_packet(client, open_draft, tmp_path):
    """Everyone signs with their name and initials."""

    def read(terms):
        version = generate_version(client, open_draft(terms))
        for signer in read_json(request_required_signatures(client, "offer", version["id"]))["signers"]:
            initials = "".join(word[0] for word in signer["name"].split())
            signature = build_typed_signature(signer["name"], initials)
            read_json(client.post(f"/signers/{signer['id']}/signature", json=signature))
        content = download_packet(client, version)
        (tmp_path / "packet.pdf").write_bytes(content)
        return read_pages(content)

    return read


def find_missing(text, expected_phrases):
    return [phrase for phrase in expected_phrases if phrase not in text]


def list_error_messages(draft):
    return [finding["message"] for finding in draft["findings"] if finding["severity"] == "error"]


def test_colorado_contract_has_each_term_beside_its_wording(colorado_form, read_packet):
    expected_phrases = [
        "Date: «January 11, 2027»",
        "2.1. Buyer. «Linh Nguyễn and Sean O'Connor» (Buyer)",
        "as «X» Joint Tenants Tenants In Common Other .",
        "2.3. Seller. «Maria Alvarez and Tom Alvarez» (Seller)",
        "County of «Jefferson»",
        "«Lot 12, Block C, Aspen Hills»",
        "known as: «740 Aspen Way» «Arvada» «CO» «80003»",
        "Time of Day Deadline «5:00 PM»",
        "Alternative Earnest Money Deadline «2 days after MEC»",
        "(and Tax Certificate) «7 days after MEC»",
        "§8 Record Title Objection Deadline «15 days after MEC»",
        "Off-Record Title Deadline «7 days after MEC»",
        "Off-Record Title Objection Deadline «15 days after MEC»",
        "Title Resolution Deadline «18 days after MEC»",
        "Purchase/Approve Deadline «25 days after MEC»",
        "Association Documents Deadline «6 days after MEC»",
        "Association Documents Termination Deadline «16 days after MEC»",
        "Property Disclosure Deadline «4 days after MEC»",
        "Paint Disclosure Deadline «3 days after MEC»",
        "New Loan Application Deadline «5 days after MEC»",
        "New Loan Terms Deadline «27 days after MEC»",
        "New Loan Availability Deadline «27 days after MEC»",
        "Existing Loan Deadline «N/A»",
        "Appraisal Deadline «21 days after MEC»",
        "Appraisal Objection Deadline «21 days after MEC»",
        "Appraisal Resolution Deadline «24 days after MEC»",
        "New Survey Deadline «14 days after MEC»",
        "Survey Objection Deadline «17 days after MEC»",
        "Survey Resolution Deadline «20 days after MEC»",
        "Water Rights Examination Deadline «22 days after MEC»",
        "Mineral Rights Examination Deadline «23 days after MEC»",
        "Inspection Termination Deadline «9 days after MEC»",
        "Inspection Objection Deadline «9 days after MEC»",
        "Inspection Resolution Deadline «12 days after MEC»",
        "Insurance Termination Deadline «19 days after MEC»",
        "Documents Delivery Deadline «8 days after MEC»",
        "Documents Objection Deadline «10 days after MEC»",
        "Documents Resolution Deadline «13 days after MEC»",
        "Conditional Sale Deadline «31 days after MEC»",
        "Paint Termination Deadline «11 days after MEC»",
        "Closing Date «February 26, 2027»",
        "Possession Date «March 1, 2027»",
        "Possession Time «Noon»",
        "Acceptance Deadline Date «January 13, 2027»",
        "Acceptance Deadline Time «7:00 PM MST»",
        "deadline «X» Will Will Not be extended",
        "Purchase Price $ «612,500.00»",
        "Earnest Money $ «7,500.00»",
        "New Loan $ «490,000.00»",
        "Cash at Closing $ «115,000.00»",
        "TOTAL $ «612,500.00» $ «612,500.00»",
        "credit to Buyer $ «4,250.00»",
        "held by «Front Range Title»",
        "«X» Does Does Not have",
        "«X» Conventional FHA VA Bond Other",
        "(1) «X» New Improvement Location Certificate",
        "commonly known as «11 Elm Row, Denver»",
        "«X» There is No Well",
        "«X» One-Half by Buyer and One-Half by Seller Other",
        "payment of $ «300.00» per day",
        "«X» 29.1. «2.8» % of the Purchase Price or $ by Seller",
        "«Seller leaves the paint cans.»",
        "«X» 31.1.1. Post-Closing Occupancy Agreement",
        "Buyer’s Name: «Linh Nguyễn» Buyer’s Name: «Sean O'Connor»",
        "Phone No.: «(303) 555-0111» Phone No.: «(303) 555-0112»",
        "Email Address: «linh@example.com» Email Address: «sean@example.com»",
        "Seller’s Name: «Maria Alvarez» Seller’s Name: «Tom Alvarez»",
        "«Northlake Realty» Brokerage Firm’s License #: «EC1002» Broker’s Name: «Avery Stone»",
        "«Summit Homes» Brokerage Firm’s License #: «EC2002» Broker’s Name: «Casey Brook»",
    ]

    assert find_missing(read_packet(COLORADO_TERMS), expected_phrases) == []


def test_colorado_contract_is_signed_on_its_lines(colorado_form, read_signed_packet):
    expected_phrases = [
        "«Linh Nguyễn» «01/11/2027» «Sean O'Connor» «01/11/2027» Buyer’s Signature Date Buyer’s Signature",
        "«FA1001» «Avery Stone» «01/11/2027» Broker’s Signature Date",
    ]

    assert find_missing(" ".join(read_signed_packet(COLORADO_TERMS)), expected_phrases) == []


def test_colorado_waiver_is_written_as_not_applicable(colorado_form, read_packet):
    text = read_packet(COLORADO_TERMS, contingencies=replace(COLORADO_TERMS.contingencies, inspection=WAIVED))

    expected_phrases = [
        f"Inspection {name} Deadline «N/A»" for name in ("Termination", "Objection", "Resolution")
    ]
    assert find_missing(text, expected_phrases) == []


def test_colorado_fha_loan_uses_its_clause_in_place_of_the_appraisal_deadlines(colorado_form, read_packet):
    form_answers = COLORADO_TERMS.form_answers | {"co_nonallowable_costs": "50000"}

    text = read_packet(COLORADO_TERMS, financing=FinancingType.FHA, form_answers=form_answers)

    expected_phrases = [
        "Conventional «X» FHA VA",
        "Appraisal Objection Deadline «N/A»",
        "not less than $ «612,500.00»",
        "not to exceed $ «500.00»",
    ]
    assert find_missing(text, expected_phrases) == []


def test_colorado_asks_only_what_has_no_safe_default(colorado_form, open_draft):
    draft = open_draft(COLORADO_TERMS, possession_on=None, form_answers={})

    assert [finding["field"] for finding in draft["findings"] if finding["severity"] == "error"] == [
        "formAnswers.co_funds_available",
        "formAnswers.co_principal_residence",
        "formAnswers.co_survey",
    ]


def test_colorado_counting_choices_reach_the_timeline(client, colorado_form, open_draft):
    version = send_offer(client, open_draft(COLORADO_TERMS))["versions"][0]

    entries = read_json(preview_acceptance(client, version))["timeline"]["entries"]

    due_times = {entry["title"]: entry["dueAt"][:16] for entry in entries}
    # In UTC. Day 19 is a Saturday, so it ends on Monday at 5:00 PM. A delivery ends at 11:59 PM.
    assert (due_times["Insurance review ends"], due_times["Seller’s property disclosure due"]) == (
        "2027-02-02T00:00",
        "2027-01-16T06:59",
    )


def test_texas_packet_has_each_term_beside_its_wording(texas_forms, read_packet):
    expected_phrases = [
        "contract are «Maria Alvarez and Tom Alvarez» (Seller) and «Linh Nguyễn and Sean O'Connor» (Buyer)",
        "Lot «12» Block «C» , «Aspen Hills» Addition, City of «Austin» , County of «Travis»",
        "known as «740 Aspen Way, Austin, TX 78704»",
        "delivery of possession: «Hall mirror»",
        "$ «122,500.00» The term “Cash portion",
        "«X» Third Party Financing Addendum, Loan Assumption",
        "$ «490,000.00» C. Sales Price",
        "$ «612,500.00» 4.LEASES",
        "deliver to «Lone Star Escrow» (Escrow Agent) at «9 Congress Ave»",
        "$ «7,500.00» as earnest money and $ «350.00» as the option fee",
        "additional earnest money of $ «2,000.00» to Escrow Agent within «13» days",
        "«8» days after the Effective Date of this contract (Option Period)",
        "at «X» Seller’s Buyer’s expense an owner policy",
        "(Title Policy) issued by «Capitol Title»",
        "«X» (1) Within «12» days",
        "(ii) «15» days after Buyer receives the Commitment",
        "The Property «X» is is not subject",
        "«X» (2) Buyer has not received the Seller’s Disclosure Notice. Within «4» days",
        "«X» (1) Buyer accepts the Property As Is.",
        "not exceeding $ «650.00»",
        "«X» (2) Buyer has not received the Seller’s Water Disclosure. Within «6» days",
        "on or before «February 26» , 20 «27»",
        "«X» upon closing and funding",
        "attorney.) «Seller leaves the paint cans.»",
        "not to exceed $ «4,250.00» to be applied to Buyer’s Expenses",
        "«X» (1) Seller will pay (check one box only): $ or «X» «2.8» % of the Sales Price",
        "Email: «avery@example.com» Email: «casey@example.com»",
        "«X» Third Party Financing Addendum Addendum for Sale",
        "«X» Addendum for Seller’s Disclosure of Information on Lead-Based Paint",
        "«X» Addendum for Property Subject to Mandatory Membership",
        "«Summit Homes» (Broker Firm) represents Seller only",
        "«Northlake Realty» (Broker Firm) represents Buyer only",
        "Licensed Supervisor of Associate: «Blake Hart»",
        # TREC 40-11
        "«X» (1) A first mortgage loan in the principal amount of $ «490,000.00»",
        "due in full in «30» year(s), with interest not to exceed «7.25» % per annum",
        "for the first «30» year(s) of the loan",
        "not to exceed «1.5» % of the loan. (2) A second",
        "«X» This contract is subject to Buyer obtaining Buyer Approval",
        "within «27» days after the Effective Date",
        # TREC 36-11
        "«Aspen Hills HOA, 512-555-0150» (Name of Property Owners Association",
        "«X» 1. Within «18» days",
        "not to exceed $ «425.00» and Seller shall pay any excess",
        # TREC 56-0
        "(check one box only): (a) Known lead-based paint",
        "«X» 2. Within ten days",
        "listed above. «X» 2. Buyer has received the pamphlet",
    ]

    assert find_missing(read_packet(TEXAS_TERMS), expected_phrases) == []


def test_texas_packet_is_signed_and_initialed_on_its_lines(texas_forms, read_signed_packet):
    expected_page_numbers = {
        "identification by Buyer «LN» «SO» and Seller": [2, 3, 4, 5, 6, 7, 8, 9, 10, 16],
        "«Linh Nguyễn» Buyer Seller «Sean O'Connor» Buyer Seller": [11, 15, 17],
        "«Linh Nguyễn» «01/11/2027» Buyer Date Seller Date «Sean O'Connor» «01/11/2027» Buyer Date": [14],
        "«Avery Stone» «01/11/2027» Buyer’s Broker Date": [14],
    }

    pages = read_signed_packet(TEXAS_TERMS)

    assert {
        phrase: [page_number for page_number, text in enumerate(pages, 1) if phrase in text]
        for phrase in expected_page_numbers
    } == expected_page_numbers


@pytest.mark.parametrize(
    ("changes", "expected_phrase"),
    [
        (
            {"financing": FinancingType.FHA},
            "«X» C. FHA INSURED FINANCING: A Section «203(b)» FHA insured loan "
            "of not less than $ «490,000.00»",
        ),
        (
            {"financing": FinancingType.VA},
            "«X» D. VA GUARANTEED FINANCING: A VA guaranteed loan of not less than $ «490,000.00»",
        ),
        (
            {"financing": FinancingType.OTHER, "other_financing": OtherFinancingType.USDA},
            "«X» E. USDA GUARANTEED FINANCING: A USDA-guaranteed loan of not less than $ «490,000.00»",
        ),
    ],
)
def test_texas_loan_goes_in_the_paragraph_of_its_type(texas_forms, read_packet, changes, expected_phrase):
    text = read_packet(TEXAS_TERMS, **changes)

    assert (expected_phrase in text, text.count("«490,000.00»"), text.count("«7.25»")) == (True, 2, 1)


def test_texas_metes_and_bounds_continue_on_an_added_page(texas_forms, read_packet):
    legal_description = (
        "Beginning at an iron rod, " + "thence north 12 degrees east 140 feet, " * 60 + "the end."
    )

    text = read_packet(
        TEXAS_TERMS, property=replace(TEXAS_TERMS.property, legal_description=legal_description)
    )

    assert find_missing(text, ["(see added page, item 1)» Addition", legal_description]) == []


def test_texas_contract_alone_names_each_missing_addendum(admin, samples_directory, open_draft):
    enable_real_forms(admin, samples_directory, "texas-20-19-contract")

    messages = " ".join(list_error_messages(open_draft(TEXAS_TERMS)))

    assert find_missing(messages, ["(TREC 40-11)", "(TREC 56-0)", "(TREC 36-11)"]) == []


def test_texas_waived_hoa_review_still_needs_its_addendum(admin, samples_directory, open_draft):
    enable_real_forms(admin, samples_directory, *TEXAS_FILE_STEMS[:-1])

    draft = open_draft(TEXAS_TERMS, contingencies=replace(TEXAS_TERMS.contingencies, hoa_review=WAIVED))

    (message,) = list_error_messages(draft)
    assert "(TREC 36-11)" in message


def test_texas_sale_of_home_names_its_addendum(texas_forms, open_draft):
    (message,) = list_error_messages(open_draft(TEXAS_TERMS, has_home_to_sell=True))

    assert "That needs the Addendum for Sale of Other Property by Buyer." in message


def test_texas_inclusions_say_how_to_proceed(texas_forms, open_draft):
    draft = open_draft(TEXAS_TERMS, property=replace(TEXAS_TERMS.property, inclusions="Dishwasher"))

    (finding,) = [finding for finding in draft["findings"] if finding["severity"] == "error"]
    assert finding["field"] == "property.inclusions"
    assert find_missing(finding["message"], ["Non-Realty Items Addendum", "clear Included"]) == []


def test_texas_contract_is_not_used_for_a_condominium(texas_forms, open_draft):
    draft = open_draft(TEXAS_TERMS, property=replace(TEXAS_TERMS.property, kind=PropertyKind.CONDOMINIUM))

    assert draft["summaryReason"].startswith("Texas requires its own contract form")
