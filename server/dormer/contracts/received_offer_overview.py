"""A listing's offers as the app and the comparison PDF show them."""

from dormer.contracts.comparison import compare_offers
from dormer.contracts.models import ReceivedOffer, ReceivedOfferStatus
from dormer.contracts.net_proceeds import calculate_net_cents, get_seller_costs, list_deductions
from dormer.contracts.received_offer_schemas import ReceivedOfferDetail, ReceivedOfferOverview, SellerCosts
from dormer.contracts.received_offers import describe_buyers, list_received_offers
from dormer.contracts.received_terms import build_offer_property, convert_to_offer_terms
from dormer.contracts.term_checks import list_concession_warnings
from dormer.contracts.transaction_context import build_transaction_context
from dormer.core.clock import get_now
from dormer.offers.descriptions import describe_financing, describe_terms
from dormer.offers.terms import is_lead_paint_regulated
from dormer.transactions.models import Transaction

STATUS_RANKS = {
    ReceivedOfferStatus.ACCEPTED: 0,
    ReceivedOfferStatus.PENDING: 1,
    ReceivedOfferStatus.BACKUP: 2,
}
ENDED_RANK = len(STATUS_RANKS)


def build_overview(transaction: Transaction) -> ReceivedOfferOverview:
    costs = get_seller_costs(transaction)
    offers = sorted(
        (describe_received_offer(transaction, offer, costs) for offer in list_received_offers(transaction)),
        key=lambda offer: (STATUS_RANKS.get(offer.status, ENDED_RANK), -offer.net_cents),
    )
    return ReceivedOfferOverview(
        transaction=build_transaction_context(transaction),
        offers=offers,
        comparison=compare_offers(
            transaction, [offer for offer in offers if offer.status in STATUS_RANKS], costs
        ),
        seller_costs=costs,
        is_lead_paint_regulated=is_lead_paint_regulated(build_offer_property(transaction)),
    )


def describe_received_offer(
    transaction: Transaction, offer: ReceivedOffer, costs: SellerCosts
) -> ReceivedOfferDetail:
    terms = convert_to_offer_terms(transaction, offer.terms)
    has_passed_expiry = terms.expires_at is not None and terms.expires_at <= get_now()
    return ReceivedOfferDetail(
        id=offer.id,
        status=offer.status,
        is_expired=offer.status == ReceivedOfferStatus.PENDING and has_passed_expiry,
        buyer_label=describe_buyers(offer),
        financing_label=describe_financing(terms) or "",
        terms=offer.terms,
        term_lines=[
            line
            for line in describe_terms(terms, transaction.timezone)
            if line.text and not line.field.startswith("property.")
        ],
        deductions=list_deductions(terms, costs),
        net_cents=calculate_net_cents(terms, costs),
        warnings=list_concession_warnings(transaction, terms),
        document_id=offer.document_id,
        created_at=offer.created_at,
    )
