from dev.seed.context import SeedContext
from dormer.contracts.amendments import create_amendment
from dormer.contracts.contract_schemas import AmendmentInput
from dormer.contracts.net_proceeds import save_seller_costs
from dormer.contracts.received_offer_schemas import ReceivedOfferInput, SellerCosts
from dormer.contracts.received_offers import record_received_offer
from dormer.contracts.received_terms import ContingencyDayCounts, ReceivedTerms
from dormer.offers.defaults import calculate_close_date
from dormer.offers.terms import FinancingType

SELLER_COSTS = SellerCosts(
    listing_fee_basis_points=275, closing_cost_basis_points=60, mortgage_payoff_cents=284_300_00
)
REPAIR_AMENDMENT = AmendmentInput(
    seller_concession_cents=3_500_00,
    repairs="Replace the water heater, and have a licensed electrician ground the kitchen outlets.",
)


def seed_contracts(context: SeedContext) -> None:
    listing = context.transactions_by_address["26 Birch Hollow Road"]
    save_seller_costs(listing, SELLER_COSTS)
    for terms in _list_received_terms(context):
        record_received_offer(listing, context.agent, ReceivedOfferInput(terms=terms))
    create_amendment(context.transactions_by_address["4128 Linden Avenue"], context.agent, REPAIR_AMENDMENT)


def _list_received_terms(context: SeedContext) -> list[ReceivedTerms]:
    today, state_code = context.get_date(0), context.office.state_code
    return [
        ReceivedTerms(
            buyer_names=["Priya Raman", "Dev Raman"],
            agent_name="Casey Lund",
            agent_brokerage_name="Harbor Point Realty",
            price_cents=728_000_00,
            seller_concession_cents=12_000_00,
            compensation_basis_points=270,
            earnest_cents=10_000_00,
            earnest_day_count=3,
            financing=FinancingType.CONVENTIONAL,
            down_payment_basis_points=1000,
            contingency_day_counts=ContingencyDayCounts(inspection=10, appraisal=17, financing=25),
            close_date=calculate_close_date(today, 45, state_code),
            expires_at=context.get_instant(2, 17),
        ),
        ReceivedTerms(
            buyer_names=["Grace Okafor"],
            agent_name="Tom Brandt",
            agent_brokerage_name="Elmwood Homes",
            price_cents=716_000_00,
            compensation_basis_points=200,
            earnest_cents=25_000_00,
            earnest_day_count=2,
            financing=FinancingType.CASH,
            contingency_day_counts=ContingencyDayCounts(inspection=5),
            close_date=calculate_close_date(today, 21, state_code),
            expires_at=context.get_instant(1, 18),
        ),
        ReceivedTerms(
            buyer_names=["Luis Ortega"],
            price_cents=710_000_00,
            compensation_basis_points=250,
            earnest_cents=7_500_00,
            earnest_day_count=3,
            financing=FinancingType.VA,
            down_payment_basis_points=500,
            contingency_day_counts=ContingencyDayCounts(inspection=7, appraisal=21, financing=30),
            close_date=calculate_close_date(today, 38, state_code),
            expires_at=context.get_instant(3, 12),
        ),
    ]
