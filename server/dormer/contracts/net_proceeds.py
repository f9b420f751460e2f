"""The estimated net to the seller."""

from dataclasses import asdict

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dormer.contracts.models import SellerCostEstimate
from dormer.contracts.received_offer_schemas import SellerCosts, SellerDeduction
from dormer.core.database import db
from dormer.offers.amounts import apply_basis_points, calculate_amounts
from dormer.offers.terms import OfferTerms
from dormer.transactions.models import Transaction


def get_seller_costs(transaction: Transaction) -> SellerCosts:
    estimate = db.session.scalar(select(SellerCostEstimate).filter_by(transaction_id=transaction.id))
    if estimate is None:
        return SellerCosts()
    return SellerCosts(
        listing_fee_basis_points=estimate.listing_fee_basis_points,
        closing_cost_basis_points=estimate.closing_cost_basis_points,
        mortgage_payoff_cents=estimate.mortgage_payoff_cents,
        other_cost_cents=estimate.other_cost_cents,
    )


def save_seller_costs(transaction: Transaction, costs: SellerCosts) -> None:
    db.session.execute(
        insert(SellerCostEstimate)
        .values(brokerage_id=transaction.brokerage_id, transaction_id=transaction.id, **asdict(costs))
        .on_conflict_do_update(index_elements=["transaction_id"], set_=asdict(costs))
    )


def list_deductions(terms: OfferTerms, costs: SellerCosts) -> list[SellerDeduction]:
    """Return the same deductions in the same order for any `terms`, zero amounts included."""
    amounts = calculate_amounts(terms)
    listing_fee_cents = apply_basis_points(amounts.price_cents, costs.listing_fee_basis_points or 0)
    closing_cost_cents = apply_basis_points(amounts.price_cents, costs.closing_cost_basis_points or 0)
    return [
        SellerDeduction("Credit to the buyer", terms.seller_concession_cents or 0),
        SellerDeduction("Buyer’s broker", amounts.seller_paid_compensation_cents),
        SellerDeduction("Listing fee", listing_fee_cents),
        SellerDeduction("Closing costs", closing_cost_cents),
        SellerDeduction("Mortgage payoff", costs.mortgage_payoff_cents or 0),
        SellerDeduction("Other costs", costs.other_cost_cents or 0),
    ]


def calculate_net_cents(terms: OfferTerms, costs: SellerCosts) -> int:
    """Negative when the seller has to bring money to closing."""
    return (terms.price_cents or 0) - sum(
        deduction.amount_cents for deduction in list_deductions(terms, costs)
    )
