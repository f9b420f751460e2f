"""Amendments to a contract that began as the buyers' offer."""

from datetime import date, timedelta

import pytest

from tests.buyer_agreements.factories import BuyerAgreementFactory
from tests.contracts.api import mark_signed
from tests.offers.requests import (
    get_offer,
    list_codes,
    preview_acceptance,
    read_json,
    request_acceptance,
    send_offer,
    write_draft,
)

pytestmark = pytest.mark.usefixtures("listing")
SHORTFALL_WARNING = (
    "The buyer will owe $375 of your compensation. Confirm that you have told them in writing."
)


def accept_offer(client, **changes):
    """Return an offer of $485,000 that was accepted on Monday, January 11."""
    version = send_offer(client, write_draft(client, closeDate="2027-02-26", **changes))["versions"][-1]
    warning_codes = list_codes(preview_acceptance(client, version).json["warnings"])
    return read_json(request_acceptance(client, version, acknowledgedWarningCodes=warning_codes))


def list_warnings(client, offer, **amendment):
    path = f"/transactions/{offer['transactionId']}/amendments/preview"
    return read_json(client.post(path, json=amendment))["warnings"]


def create_amendment(client, offer, **amendment):
    return read_json(client.post(f"/transactions/{offer['transactionId']}/amendments", json=amendment))


@pytest.fixture
def flat_fee_offer(client, agent):
    """The seller pays $12,125, which is the agreed 2.5% of the accepted price."""
    BuyerAgreementFactory(owner=agent, compensation_basis_points=250, expires_on=date(2027, 1, 11))
    return accept_offer(client, compensationCents=12_125_00)


def test_higher_price_warns_of_the_compensation_shortfall(client, flat_fee_offer):
    assert list_warnings(client, flat_fee_offer, priceCents=500_000_00) == [SHORTFALL_WARNING]


def test_buyer_agreement_that_expired_after_acceptance_still_applies(client, clock, flat_fee_offer):
    clock.shift(timedelta(days=2))

    assert list_warnings(client, flat_fee_offer, priceCents=500_000_00) == [SHORTFALL_WARNING]


def test_amendment_records_its_warnings_in_the_activity(client, flat_fee_offer):
    create_amendment(client, flat_fee_offer, priceCents=500_000_00)

    activity = client.get(f"/transactions/{flat_fee_offer['transactionId']}/activities").json["items"]
    assert f"Warned about Amendment 1: {SHORTFALL_WARNING}" in [entry["summary"] for entry in activity]


@pytest.mark.parametrize(("price_cents", "expected_count"), [(484_999_00, 0), (485_001_00, 1)])
def test_higher_fha_price_needs_a_new_amendatory_clause(client, price_cents, expected_count):
    offer = accept_offer(client, financing="fha", downPaymentBasisPoints=350)

    warnings = list_warnings(client, offer, priceCents=price_cents)

    assert sum("amendatory clause" in warning for warning in warnings) == expected_count


def test_possession_before_the_new_closing_is_flagged(client):
    warnings = list_warnings(client, accept_offer(client), closeDate="2027-03-05", possessionOn="2027-03-01")

    assert "The buyer would take possession before closing." in warnings


def test_accepted_offer_shows_the_amended_deadline(client):
    offer = accept_offer(client)
    contract = client.get(f"/transactions/{offer['transactionId']}/contract").json["contract"]
    [inspection] = [item for item in contract["amendableDeadlines"] if "Inspection" in item["title"]]
    deadlines = [{"deadlineId": inspection["id"], "dueOn": "2027-01-28"}]

    mark_signed(client, create_amendment(client, offer, deadlines=deadlines))

    texts = {line["label"]: line["text"] for line in get_offer(client, offer)["currentTermLines"]}
    assert texts["Inspection"] == "Until Thursday, January 28, 2027"
