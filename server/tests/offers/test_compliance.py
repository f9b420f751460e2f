"""Each rule on either side of its boundary."""

from datetime import UTC, date, datetime, timedelta

import pytest

from dormer.offers.compliance.checks import run_checks
from dormer.offers.compliance.findings import AgreedCompensation, ComplianceContext, ListingState
from dormer.offers.documents import list_rule_documents
from dormer.offers.terms import (
    Contingency,
    ContingencyChoice,
    EntityType,
    FinancingType,
    OfferParty,
    OtherFinancingType,
    PropertyKind,
    TitleVesting,
)
from tests.offers.factories import build_terms

NOW = datetime(2027, 1, 11, 16, tzinfo=UTC)
WAIVED = Contingency(choice=ContingencyChoice.WAIVED)
TEXAS = {"property_values": {"state_code": "TX"}, "option_fee_cents": 200_00, "option_day_count": 7}
FHA = {"financing": FinancingType.FHA, "down_payment_basis_points": 350}
VA = {"financing": FinancingType.VA, "down_payment_basis_points": 0}
USDA = {"financing": FinancingType.OTHER, "other_financing": OtherFinancingType.USDA}


def list_findings(terms, **context_values):
    defaults = {
        "now": NOW,
        "listing": ListingState(
            inactive_status_label=None, list_price_cents=1, initial_list_price_cents=1, changed_fact_labels=[]
        ),
        "agreed_compensation": AgreedCompensation(basis_points=250, amount_cents=None, is_signed=True),
    }
    context = ComplianceContext(terms=terms, timezone="America/Chicago", **defaults | context_values)
    return run_checks(context).findings


def list_codes(terms, **context_values):
    return [finding.code for finding in list_findings(terms, **context_values)]


def test_valid_terms_have_no_findings():
    assert list_findings(build_terms()) == []


BOUNDARIES = [
    ("buyer_missing", {"buyers": [OfferParty(name="J")]}, {"buyers": [OfferParty(name="")]}),
    ("buyer_missing", {}, {"buyers": []}),
    (
        "buyer_email_invalid",
        {"buyers": [OfferParty(name="J", email="j@example.com")]},
        {"buyers": [OfferParty(name="J", email="j@")]},
    ),
    (
        "signer_missing",
        {
            "buyers": [
                OfferParty(name="Reyes Trust", entity_type=EntityType.TRUST, signer_name="Jordan Reyes")
            ]
        },
        {"buyers": [OfferParty(name="Reyes Trust", entity_type=EntityType.TRUST)]},
    ),
    (
        "title_vesting_mismatch",
        {"title_vesting": TitleVesting.SOLE_OWNER},
        {"title_vesting": TitleVesting.JOINT_TENANTS},
    ),
    ("buyer_is_seller", {}, {"buyers": [OfferParty(name="harold  JENSEN")]}),
    ("address_missing", {}, {"property_values": {"address": ""}}),
    (
        "hoa_unknown",
        {"property_values": {"kind": PropertyKind.CONDOMINIUM, "has_hoa": False}},
        {"property_values": {"kind": PropertyKind.CONDOMINIUM}},
    ),
    ("price_missing", {"price_cents": 1}, {"price_cents": 0}),
    ("earnest_missing", {"earnest_cents": 0}, {"earnest_cents": None}),
    ("earnest_above_price", {"earnest_cents": 500_000_00}, {"earnest_cents": 500_000_01}),
    ("earnest_due_missing", {"earnest_day_count": 1}, {"earnest_day_count": 0}),
    ("earnest_holder_missing", {"earnest_cents": 0, "earnest_holder": ""}, {"earnest_holder": ""}),
    (
        "concession_above_price",
        {"seller_concession_cents": 499_999_99},
        {"seller_concession_cents": 500_000_00},
    ),
    (
        "escalation_cap_too_low",
        {"escalation_increment_cents": 1_000_00, "escalation_cap_cents": 500_000_01},
        {"escalation_increment_cents": 1_000_00, "escalation_cap_cents": 500_000_00},
    ),
    ("escalation_incomplete", {}, {"escalation_cap_cents": 510_000_00}),
    (
        "escalation_not_allowed",
        TEXAS,
        TEXAS | {"escalation_increment_cents": 1_000_00, "escalation_cap_cents": 510_000_00},
    ),
    ("option_fee_missing", TEXAS, TEXAS | {"option_fee_cents": None}),
    ("option_days_missing", TEXAS, TEXAS | {"option_day_count": None}),
    ("option_outside_texas", TEXAS, {"option_fee_cents": 200_00}),
    ("financing_missing", USDA, {"financing": FinancingType.OTHER}),
    ("down_payment_missing", {"down_payment_basis_points": 0}, {"down_payment_cents": 50_000_00}),
    ("down_payment_too_high", {"down_payment_basis_points": 9999}, {"down_payment_basis_points": 10_000}),
    ("fha_down_payment_low", FHA, FHA | {"down_payment_basis_points": 349}),
    ("compensation_ambiguous", {}, {"compensation_cents": 12_500_00}),
    ("compensation_above_agreement", {"compensation_basis_points": 250}, {"compensation_basis_points": 251}),
    ("compensation_shortfall", {"compensation_basis_points": 250}, {"compensation_basis_points": 249}),
    ("contingency_undecided", {}, {"contingency_values": {"inspection": Contingency(day_count=10)}}),
    (
        "contingency_days_missing",
        {"contingency_values": {"title": WAIVED}},
        {"contingency_values": {"title": Contingency(choice=ContingencyChoice.INCLUDED)}},
    ),
    ("inspection_waived", {}, {"contingency_values": {"inspection": WAIVED}}),
    (
        "lead_paint_waived",
        {"property_values": {"year_built": 1978}, "contingency_values": {"lead_paint": WAIVED}},
        {"property_values": {"year_built": 1977}, "contingency_values": {"lead_paint": WAIVED}},
    ),
    (
        "appraisal_not_waivable",
        {"contingency_values": {"appraisal": WAIVED}},
        FHA | {"contingency_values": {"appraisal": WAIVED}},
    ),
    ("appraisal_not_waivable", VA, VA | {"contingency_values": {"appraisal": WAIVED}}),
    (
        "home_to_sell_missing",
        {"has_home_to_sell": True, "home_to_sell_address": "9 Elm Street"},
        {"has_home_to_sell": True},
    ),
    ("close_date_not_future", {"close_date": date(2027, 1, 12)}, {"close_date": date(2027, 1, 11)}),
    ("deadline_after_closing", {"close_date": date(2027, 2, 6)}, {"close_date": date(2027, 2, 5)}),
    ("possession_before_closing", {"possession_on": date(2027, 2, 26)}, {"possession_on": date(2027, 2, 25)}),
    ("expiry_not_future", {"expires_at": NOW + timedelta(seconds=1)}, {"expires_at": NOW}),
    (
        "expiry_after_closing",
        {"expires_at": datetime(2027, 2, 27, 5, 59, tzinfo=UTC)},
        {"expires_at": datetime(2027, 2, 27, 6, tzinfo=UTC)},
    ),
]


@pytest.mark.parametrize(
    ("code", "passing_values", "failing_values"), BOUNDARIES, ids=[row[0] for row in BOUNDARIES]
)
def test_rule_applies_only_past_its_boundary(code, passing_values, failing_values):
    assert code not in list_codes(build_terms(**passing_values))
    assert code in list_codes(build_terms(**failing_values))


@pytest.mark.parametrize(
    ("financing_values", "cap_cents"),
    [
        ({"down_payment_basis_points": 999}, 15_000_00),
        ({"down_payment_basis_points": 1000}, 30_000_00),
        ({"down_payment_basis_points": 2499}, 30_000_00),
        ({"down_payment_basis_points": 2500}, 45_000_00),
        (FHA, 30_000_00),
        (USDA, 30_000_00),
        (VA, 20_000_00),
    ],
)
def test_concession_warning_starts_above_the_loan_cap(financing_values, cap_cents):
    assert list_codes(build_terms(seller_concession_cents=cap_cents, **financing_values)) == []
    assert list_codes(build_terms(seller_concession_cents=cap_cents + 1, **financing_values)) == [
        "concession_above_cap"
    ]


def test_concession_warning_states_the_excess():
    [finding] = list_findings(build_terms(seller_concession_cents=21_250_00, **VA))

    assert "$1,250 over this loan’s limit of 4%" in finding.message


def test_cash_purchase_has_no_concession_cap():
    assert list_codes(build_terms(financing=FinancingType.CASH, seller_concession_cents=100_000_00)) == []


def test_shortfall_is_stated_in_dollars():
    [finding] = list_findings(build_terms(compensation_basis_points=200))

    assert finding.message.startswith("The buyer will owe $2,500 of your compensation.")


def test_missing_buyer_agreement_is_a_warning():
    [finding] = list_findings(build_terms(), agreed_compensation=None)

    assert (finding.code, finding.severity) == ("buyer_agreement_missing", "warning")


def test_unsigned_buyer_agreement_is_a_warning():
    unsigned = AgreedCompensation(basis_points=250, amount_cents=None, is_signed=False)

    assert list_codes(build_terms(), agreed_compensation=unsigned) == ["buyer_agreement_unsigned"]


def test_tomorrow_is_still_in_the_future_after_midnight_utc():
    evening = datetime(2027, 1, 12, 3, tzinfo=UTC)

    assert "close_date_not_future" not in list_codes(build_terms(close_date=date(2027, 1, 12)), now=evening)


@pytest.mark.parametrize(
    ("property_values", "expected_kinds"),
    [
        ({"year_built": 1978}, []),
        ({"year_built": 1977}, ["lead_disclosure"]),
        ({"year_built": None}, ["lead_disclosure"]),
        ({"year_built": 0}, ["lead_disclosure"]),
        ({"year_built": 9999}, ["lead_disclosure"]),
        ({"year_built": None, "kind": PropertyKind.LAND}, []),
        ({"has_hoa": False}, []),
        ({"has_hoa": True}, ["hoa"]),
    ],
)
def test_property_facts_decide_the_required_documents(property_values, expected_kinds):
    assert list(list_rule_documents(build_terms(property_values=property_values))) == expected_kinds
