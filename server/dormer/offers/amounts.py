"""The money arithmetic of an offer, in integer cents."""

from dataclasses import dataclass

from dormer.offers.terms import CompensationPayer, OfferTerms, is_financed

BASIS_POINTS_PER_UNIT = 10_000
CENTS_PER_DOLLAR = 100


@dataclass(frozen=True, kw_only=True)
class OfferAmounts:
    """`earnest_cents + loan_cents + cash_at_closing_cents == price_cents`, before closing costs."""

    price_cents: int
    earnest_cents: int
    # Price minus loan, earnest money included. The whole price for a cash purchase.
    down_payment_cents: int
    loan_cents: int
    # Negative when the earnest money exceeds the down payment: the buyer is then credited.
    cash_at_closing_cents: int
    compensation_cents: int
    # The part of `compensation_cents` that the seller or the listing broker pays.
    seller_paid_compensation_cents: int


def apply_basis_points(amount_cents: int, basis_points: int) -> int:
    """Return `basis_points` of `amount_cents`, rounded half up to a cent."""
    return (amount_cents * basis_points + BASIS_POINTS_PER_UNIT // 2) // BASIS_POINTS_PER_UNIT


def calculate_loan_cents(terms: OfferTerms) -> int:
    price_cents = terms.price_cents or 0
    if not is_financed(terms):
        return 0
    if terms.down_payment_cents is not None:
        return max(price_cents - terms.down_payment_cents, 0)
    financed_basis_points = BASIS_POINTS_PER_UNIT - (terms.down_payment_basis_points or 0)
    # Lenders write whole dollars, and rounding down keeps the down payment at or above its rate.
    loan_dollars = price_cents * financed_basis_points // (BASIS_POINTS_PER_UNIT * CENTS_PER_DOLLAR)
    return loan_dollars * CENTS_PER_DOLLAR


def calculate_compensation_cents(price_cents: int, basis_points: int | None, amount_cents: int | None) -> int:
    return amount_cents if amount_cents is not None else apply_basis_points(price_cents, basis_points or 0)


def calculate_amounts(terms: OfferTerms) -> OfferAmounts:
    """Treats an empty price or earnest money as zero."""
    price_cents = terms.price_cents or 0
    earnest_cents = terms.earnest_cents or 0
    loan_cents = calculate_loan_cents(terms)
    compensation_cents = calculate_compensation_cents(
        price_cents, terms.compensation_basis_points, terms.compensation_cents
    )
    is_buyer_paid = terms.compensation_payer == CompensationPayer.BUYER
    return OfferAmounts(
        price_cents=price_cents,
        earnest_cents=earnest_cents,
        down_payment_cents=price_cents - loan_cents,
        loan_cents=loan_cents,
        cash_at_closing_cents=price_cents - loan_cents - earnest_cents,
        compensation_cents=compensation_cents,
        seller_paid_compensation_cents=0 if is_buyer_paid else compensation_cents,
    )
