from hypothesis import given, seed
from hypothesis import strategies as st

from dormer.offers.amounts import calculate_amounts
from dormer.offers.terms import CompensationPayer, FinancingType, OfferTerms


def test_percentage_down_payment_leaves_a_whole_dollar_loan():
    terms = OfferTerms(
        price_cents=492_500_00,
        earnest_cents=5_000_00,
        financing=FinancingType.FHA,
        down_payment_basis_points=350,
    )

    amounts = calculate_amounts(terms)

    assert (amounts.down_payment_cents, amounts.loan_cents) == (17_238_00, 475_262_00)
    assert amounts.cash_at_closing_cents == 12_238_00


def test_cash_purchase_ignores_a_stored_down_payment():
    terms = OfferTerms(price_cents=300_000_00, financing=FinancingType.CASH, down_payment_basis_points=2000)

    assert calculate_amounts(terms).loan_cents == 0


def test_buyer_paid_compensation_is_not_counted_as_seller_paid():
    terms = OfferTerms(
        price_cents=400_000_00, compensation_basis_points=250, compensation_payer=CompensationPayer.BUYER
    )

    amounts = calculate_amounts(terms)

    assert (amounts.compensation_cents, amounts.seller_paid_compensation_cents) == (10_000_00, 0)


@seed(1)
@given(st.integers(1, 10**11), st.integers(0, 10_000))
def test_down_payment_is_within_one_dollar_above_its_rate(price_cents, basis_points):
    terms = OfferTerms(
        price_cents=price_cents, financing=FinancingType.CONVENTIONAL, down_payment_basis_points=basis_points
    )

    excess = calculate_amounts(terms).down_payment_cents * 10_000 - price_cents * basis_points

    assert 0 <= excess < 100 * 10_000
