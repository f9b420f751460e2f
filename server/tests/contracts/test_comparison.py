from datetime import timedelta

import pytest

from dormer.contracts.tasks import resume_pending_contract_pdfs
from tests.contracts.api import get_offer_overview, read_pdf_lines, record_offer
from tests.contracts.factories import ComparisonExportFactory, ReceivedOfferFactory
from tests.factories import update_record

SELLER_COSTS = {
    "listingFeeBasisPoints": 300,
    "closingCostBasisPoints": 75,
    "mortgagePayoffCents": 210_000_00,
    "otherCostCents": 1_200_50,
}


@pytest.fixture
def offers(client, listing):
    return [
        record_offer(
            client, listing, buyerNames=["Ana"], priceCents=510_000_00, sellerConcessionCents=15_000_00
        ).json,
        record_offer(client, listing, buyerNames=["Bo"], financing="cash", contingencyDayCounts={}).json,
    ]


def get_rows(client, listing):
    sections = get_offer_overview(client, listing)["comparison"]["sections"]
    return {
        row["label"]: [(cell["text"], cell["isBest"]) for cell in row["cells"]]
        for section in sections
        for row in section["rows"]
    }


def export_pdf_lines(client, listing):
    export_id = client.post(f"/transactions/{listing.id}/comparison-exports").json["id"]
    document_id = client.get(f"/comparison-exports/{export_id}").json["documentId"]
    return read_pdf_lines(client.get(f"/documents/{document_id}/content").data)


def test_net_subtracts_the_offers_and_the_sellers_costs(client, listing):
    client.put(f"/transactions/{listing.id}/seller-costs", json=SELLER_COSTS)

    offer = record_offer(client, listing, sellerConcessionCents=4_000_00).json

    # 500,000 - 4,000 - 12,500 - 15,000 - 3,750 - 210,000 - 1,200.50
    assert offer["netCents"] == 253_549_50


def test_net_is_negative_when_the_seller_owes_more_than_the_price(client, listing):
    client.put(f"/transactions/{listing.id}/seller-costs", json={"mortgagePayoffCents": 500_000_00})

    assert record_offer(client, listing).json["netCents"] == -12_500_00


def test_offers_rank_by_net_and_not_by_price(client, listing, offers):
    summary = get_offer_overview(client, listing)["comparison"]["summary"]

    assert summary == "The offer from Bo nets the most, by $5,250, though its price isn’t the highest."


def test_rows_mark_the_term_that_favors_the_seller(client, listing, offers):
    rows = get_rows(client, listing)

    assert rows["Price"] == [("$500,000", False), ("$510,000", True)]
    assert rows["Inspection"] == [("None", True), ("10 days", False)]
    assert rows["Earnest money"] == [("$5,000", False), ("$5,000", False)]


def test_term_that_no_offer_has_is_left_out(client, listing, offers):
    assert "Title review" not in get_rows(client, listing)


def test_texas_offer_shows_the_periods_that_its_forms_fix(client, listing):
    update_record(listing, state_code="TX")
    record_offer(
        client, listing, optionFeeCents=200_00, optionDayCount=7, contingencyDayCounts={"appraisal": 17}
    )

    rows = get_rows(client, listing)

    assert rows["Inspection"] == [("Within the option period", False)]
    assert rows["Appraisal"] == [("Until 3 days before closing", False)]


def test_escalation_shows_the_net_at_its_cap(client, listing):
    record_offer(client, listing, escalationIncrementCents=2_000_00, escalationCapCents=520_000_00)

    assert get_rows(client, listing)["Net if fully escalated"] == [("$507,000", False)]


def test_rejected_offer_leaves_the_comparison(client, listing, offers):
    client.put(f"/received-offers/{offers[1]['id']}/status", json={"status": "rejected"})

    assert get_offer_overview(client, listing)["comparison"]["offerIds"] == [offers[0]["id"]]


def test_note_names_the_costs_that_are_not_entered(client, listing):
    client.put(f"/transactions/{listing.id}/seller-costs", json={"listingFeeBasisPoints": 300})

    note = get_offer_overview(client, listing)["comparison"]["netNote"]

    assert note == "Net is an estimate before closing costs, any mortgage payoff and prorated taxes."


def test_pdf_prints_each_net_in_its_buyers_column(client, listing, offers):
    lines = export_pdf_lines(client, listing)

    assert "Bo Ana" in lines
    assert "Estimated net $487,500 ✓ $482,250" in lines


def test_pdf_continues_with_a_second_table_after_four_offers(client, listing):
    for index in range(5):
        record_offer(client, listing, buyerNames=[f"B{index}"], priceCents=(510_000 - index * 1000) * 100)

    price_lines = [line for line in export_pdf_lines(client, listing) if line.startswith("Price")]

    assert price_lines == ["Price $510,000 ✓ $509,000 $508,000 $507,000", "Price $506,000"]


def test_export_needs_an_open_offer(client, listing):
    assert client.post(f"/transactions/{listing.id}/comparison-exports").json["code"] == "no_open_offers"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(1, "ready"), (16, "failed")])
def test_lost_export_is_resumed_until_its_timeout(client, listing, clock, elapsed_minutes, expected_status):
    ReceivedOfferFactory(parent=listing)
    export = ComparisonExportFactory(parent=listing)
    clock.shift(timedelta(minutes=elapsed_minutes))

    resume_pending_contract_pdfs()

    assert client.get(f"/comparison-exports/{export.id}").json["pdfStatus"] == expected_status
