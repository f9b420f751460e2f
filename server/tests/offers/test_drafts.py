from datetime import timedelta
from uuid import uuid4

import pytest

from dormer.buyer_agreements.models import AgreementBuyer
from tests.buyer_agreements.factories import BuyerAgreementFactory
from tests.files.contents import make_pdf
from tests.listings.fakes import get_fake_mls, publish_listing
from tests.offers.requests import (
    add_document,
    create_draft,
    find_document,
    generate_version,
    get_draft,
    list_codes,
    read_json,
    save_draft,
    write_draft,
)
from tests.transactions.factories import PartyFactory, TransactionFactory

pytestmark = pytest.mark.usefixtures("listing")


def check_mls(client, draft, **body):
    return read_json(client.post(f"/offers/{draft['id']}/mls-check", json=body))


def test_mls_number_prefills_the_property_and_price(client):
    terms = create_draft(client, mlsNumber="6412087")["terms"]

    assert (terms["property"]["address"], terms["priceCents"]) == ("218 Orchard Street", 485_000_00)
    assert (terms["sellers"][0]["name"], terms["listingAgent"]["name"]) == ("Harold Jensen", "Nora Whitfield")


def test_defaults_and_a_buyer_name_leave_no_error(client):
    assert list_codes(write_draft(client)["findings"]) == ["buyer_agreement_missing"]


def test_default_closing_skips_a_holiday(client):
    # Day 35 is Washington's Birthday.
    assert create_draft(client, mlsNumber="6412087")["terms"]["closeDate"] == "2027-02-16"


def test_default_expiry_is_tomorrow_evening_at_the_property(client, agent):
    publish_listing(agent, "8841036", state_code="CO", postal_code="80205")

    assert create_draft(client, mlsNumber="8841036")["terms"]["expiresAt"] == "2027-01-12T18:00:00-07:00"


def test_office_defaults_apply_to_a_new_draft(client, client_for, staff):
    body = {"earnestBasisPoints": 200, "inspectionDayCount": 7}
    read_json(client_for(staff).put(f"/offices/{staff.office_id}/offer-defaults", json=body))

    terms = create_draft(client, mlsNumber="6412087")["terms"]

    assert (terms["earnestCents"], terms["contingencies"]["inspection"]["dayCount"]) == (9_500_00, 7)


def test_unknown_mls_number_creates_no_draft(client):
    response = client.post("/offers", json={"mlsNumber": "999"})

    assert response.json["code"] == "listing_not_found"
    assert client.get("/offers").json["items"] == []


def test_create_does_not_overwrite_an_existing_id(client):
    offer_id = create_draft(client, id=str(uuid4()), mlsNumber="6412087")["id"]

    assert client.post("/offers", json={"id": offer_id}).json["code"] == "already_exists"


def test_unreachable_mls_allows_manual_entry(client):
    get_fake_mls().is_available = False

    draft = create_draft(client, mlsNumber="6412087")

    assert draft["mlsCheckStatus"] == "unavailable"
    assert "mls_not_checked" in list_codes(draft["findings"])


def test_mls_retry_fills_empty_values_and_keeps_typed_ones(client):
    get_fake_mls().is_available = False
    draft = create_draft(client, mlsNumber="6412087")
    save_draft(client, draft, priceCents=470_000_00, property={"address": "218 Orchard St"})
    get_fake_mls().is_available = True

    terms = check_mls(client, draft)["terms"]

    assert (terms["priceCents"], terms["property"]["address"]) == (470_000_00, "218 Orchard St")
    assert terms["property"]["county"] == "Hennepin"


def test_mls_check_does_not_restore_a_value_that_was_cleared(client):
    draft = write_draft(client, property={"parcelNumber": None})

    assert check_mls(client, draft)["terms"]["property"]["parcelNumber"] is None


def test_new_list_price_is_flagged_and_leaves_the_offer_price(client, agent):
    draft = write_draft(client)
    publish_listing(agent, list_price_cents=499_000_00)

    draft = check_mls(client, draft)

    assert draft["terms"]["priceCents"] == 485_000_00
    assert "list_price_changed" in list_codes(draft["findings"])


def test_changed_listing_fact_is_flagged(client, agent):
    draft = write_draft(client)
    publish_listing(agent, exclusions="Dining room chandelier")

    messages = [finding["message"] for finding in check_mls(client, draft)["findings"]]

    assert "The listing changed since you started this offer: excluded." in messages


def test_transaction_prefills_its_price_buyers_and_listing(client, agent):
    transaction = TransactionFactory(owner=agent, address="218 Orchard St", mls_number="6412087")
    PartyFactory(transaction=transaction, name="Mei Tanaka")

    draft = create_draft(client, transactionId=str(transaction.id))

    assert (draft["terms"]["priceCents"], draft["terms"]["buyers"][0]["name"]) == (492_500_00, "Mei Tanaka")
    assert find_document(draft, "Seller Disclosure")["isRequired"] is True


def test_seller_side_transaction_is_refused(client, agent):
    transaction = TransactionFactory(owner=agent, side="seller")

    assert (
        "transactionId" in client.post("/offers", json={"transactionId": str(transaction.id)}).json["fields"]
    )


def test_colleague_transaction_is_not_found(client, colleague):
    transaction = TransactionFactory(owner=colleague)

    assert client.post("/offers", json={"transactionId": str(transaction.id)}).status_code == 404


def test_unfinished_draft_is_saved_as_typed(client):
    draft = write_draft(client, priceCents=None, buyers=[{"name": "Jordan", "email": "jordan@"}])

    assert get_draft(client, draft)["terms"]["buyers"][0]["email"] == "jordan@"


def test_saving_returns_the_derived_amounts(client):
    amounts = write_draft(client, priceCents=492_500_00, financing="fha", downPaymentBasisPoints=350)[
        "amounts"
    ]

    assert (amounts["downPaymentCents"], amounts["loanCents"]) == (17_238_00, 475_262_00)


def test_saturday_deadline_is_reported_as_saturday(client):
    draft = write_draft(client, contingencies={"inspection": {"dayCount": 5}})

    period_end = draft["contingencies"][0]["periodEnd"]
    assert (period_end["dueOn"], period_end["nonBusinessDayLabel"]) == ("2027-01-16", "a Saturday")


@pytest.mark.parametrize(
    ("close_date", "expected_label"),
    [("2027-02-26", None), ("2027-02-27", "a Saturday"), ("2027-05-31", "Memorial Day")],
)
def test_weekend_or_holiday_closing_is_flagged(client, close_date, expected_label):
    draft = write_draft(client, closeDate=close_date)

    assert draft["closingDayLabel"] == expected_label
    assert ("closing_not_business_day" in list_codes(draft["findings"])) == (expected_label is not None)


def test_buyer_agreement_prefills_buyers_and_compensation(client, agent):
    agreement = BuyerAgreementFactory(owner=agent, compensation_cents=9_500_00)

    terms = create_draft(client, mlsNumber="6412087", buyerAgreementId=str(agreement.id))["terms"]

    assert (terms["buyers"][0]["email"], terms["compensationCents"]) == ("jordan@example.com", 9_500_00)


def test_buyer_agreement_must_name_every_buyer(client, agent):
    BuyerAgreementFactory(owner=agent)

    draft = write_draft(client, buyers=[{"name": "Jordan Reyes"}, {"name": "Sam Reyes"}])

    assert "buyer_agreement_missing" in list_codes(draft["findings"])


@pytest.fixture
def earlier_offer(client):
    draft = write_draft(
        client,
        financing="fha",
        downPaymentBasisPoints=350,
        sellerConcessionCents=4_000_00,
        escalationIncrementCents=2_000_00,
        escalationCapCents=505_000_00,
        closeDate="2027-02-26",
        contingencies={"inspection": {"choice": "waived"}, "title": {"dayCount": 14}},
    )
    content = make_pdf(1)
    draft = add_document(client, draft, content, title="Pre-approval letter", kind="pre_approval")
    generate_version(client, draft)
    return draft


def prefill_buyers(client, draft, **body):
    return read_json(client.post(f"/offers/{draft['id']}/buyer-prefill", json=body))


def test_earlier_buyers_are_suggested(client, earlier_offer):
    [suggestion] = client.get("/offers/buyer-suggestions").json["items"]

    assert (suggestion["names"], suggestion["sourceOfferId"]) == (["Jordan Reyes"], earlier_offer["id"])


def test_earlier_offer_prefills_financing_but_no_waiver_or_escalation(client, earlier_offer):
    draft = create_draft(client, mlsNumber="6412087")

    terms = prefill_buyers(client, draft, sourceOfferId=earlier_offer["id"])["terms"]

    assert terms["financing"] == "fha"
    assert (terms["contingencies"]["inspection"]["choice"], terms["escalationCapCents"]) == ("included", None)


def test_choosing_other_buyers_drops_the_first_buyers_terms(client, agent, earlier_offer):
    agreement = BuyerAgreementFactory(owner=agent, buyers=[AgreementBuyer(name="Mei Tanaka")])

    draft = prefill_buyers(client, earlier_offer, buyerAgreementId=str(agreement.id))

    terms = draft["terms"]
    assert (terms["financing"], terms["escalationCapCents"]) == ("conventional", None)
    assert terms["contingencies"]["inspection"]["choice"] == "included"
    assert "Pre-approval letter" not in [document["title"] for document in draft["documents"]]


def test_typing_other_buyers_over_a_prefill_is_flagged(client, earlier_offer):
    draft = prefill_buyers(
        client, create_draft(client, mlsNumber="6412087"), sourceOfferId=earlier_offer["id"]
    )

    assert "buyers_replaced" in list_codes(
        save_draft(client, draft, buyers=[{"name": "Mei Tanaka"}])["findings"]
    )


@pytest.fixture
def copied_offer(client, agent, clock, earlier_offer):
    publish_listing(agent, "6412140", address="77 Cedar Ridge Circle", list_price_cents=430_000_00)
    clock.shift(timedelta(days=7))
    return create_draft(client, mlsNumber="6412140", sourceOfferId=earlier_offer["id"])


def test_copy_keeps_the_terms_at_the_new_list_price(copied_offer):
    terms = copied_offer["terms"]

    assert (terms["priceCents"], terms["financing"], terms["sellerConcessionCents"]) == (
        430_000_00,
        "fha",
        4_000_00,
    )
    assert terms["contingencies"]["title"]["dayCount"] == 14


def test_copy_recounts_the_dates(copied_offer):
    terms = copied_offer["terms"]

    assert (terms["closeDate"], terms["expiresAt"]) == ("2027-03-05", "2027-01-19T18:00:00-06:00")


def test_copy_asks_again_about_a_waiver(copied_offer):
    assert copied_offer["terms"]["contingencies"]["inspection"]["choice"] is None
    assert "contingency_undecided" in list_codes(copied_offer["findings"])


def test_copy_keeps_only_the_buyers_documents(copied_offer):
    titles = [document["title"] for document in copied_offer["documents"] if document["fileId"]]

    assert titles == ["Pre-approval letter"]


def test_saving_uses_a_fixed_number_of_queries(client, agent, record_queries):
    draft = write_draft(client)
    with record_queries() as few_document_statements:
        save_draft(client, draft, priceCents=490_000_00)
    publish_listing(agent, attachments={f"Survey {index}": make_pdf(1) for index in range(6)})
    draft = check_mls(client, draft)

    with record_queries() as many_document_statements:
        save_draft(client, draft, priceCents=491_000_00)

    assert len(many_document_statements) == len(few_document_statements)


def test_draft_can_be_deleted(client):
    draft = write_draft(client)

    client.delete(f"/offers/{draft['id']}")

    assert client.get(f"/offers/{draft['id']}").status_code == 404


def test_seller_is_validated_like_a_buyer(client):
    assert (
        write_draft(client, sellers=[{"name": "  Harold Jensen "}])["terms"]["sellers"][0]["name"]
        == "Harold Jensen"
    )


def test_picking_a_suggestion_after_a_partial_name_keeps_the_typed_terms(client, agent):
    agreement = BuyerAgreementFactory(owner=agent)
    draft = write_draft(client, buyers=[{"name": "Jor"}], financing="va", downPaymentBasisPoints=0)

    terms = prefill_buyers(client, draft, buyerAgreementId=str(agreement.id))["terms"]

    assert (terms["buyers"][0]["name"], terms["financing"]) == ("Jordan Reyes", "va")


def test_typing_other_buyers_names_the_first_buyers_documents(client, earlier_offer):
    draft = create_draft(client, mlsNumber="6412087", sourceOfferId=earlier_offer["id"])

    findings = save_draft(client, draft, buyers=[{"name": "Mei Tanaka"}])["findings"]

    [warning] = [finding for finding in findings if finding["code"] == "buyers_replaced"]
    assert "Remove “Pre-approval letter” unless it is theirs." in warning["message"]


def test_copy_is_refused_on_another_buyers_transaction(client, agent, earlier_offer):
    transaction = TransactionFactory(owner=agent, side="buyer", status="listing")
    PartyFactory(transaction=transaction, role="buyer", name="Mei Tanaka")

    body = {"transactionId": str(transaction.id), "sourceOfferId": earlier_offer["id"]}
    response = client.post("/offers", json=body)

    assert response.json["fields"] == {"transactionId": "That transaction is for Mei Tanaka."}


def test_copy_within_texas_keeps_the_option_period(client, agent):
    publish_listing(agent, "7001001", state_code="TX", city="Austin", postal_code="78704")
    source = write_draft(client, "7001001", optionFeeCents=500_00, optionDayCount=10)

    terms = create_draft(client, mlsNumber="7001001", sourceOfferId=source["id"])["terms"]

    assert (terms["optionFeeCents"], terms["optionDayCount"]) == (500_00, 10)


def test_buyer_agreement_of_the_propertys_state_is_preferred(client, agent, clock):
    BuyerAgreementFactory(owner=agent, state_code="MN", compensation_basis_points=250)
    clock.shift(timedelta(minutes=1))
    BuyerAgreementFactory(owner=agent, state_code="WI", compensation_basis_points=300)

    assert write_draft(client)["buyerAgreement"]["compensationBasisPoints"] == 250
