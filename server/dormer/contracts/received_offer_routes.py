from uuid import UUID

from dormer.contracts import received_acceptance, received_offers
from dormer.contracts.access import get_visible_comparison_export, get_visible_received_offer
from dormer.contracts.comparison_export import request_comparison_export
from dormer.contracts.events import publish_contract_change
from dormer.contracts.models import ComparisonExport, ReceivedOffer
from dormer.contracts.net_proceeds import get_seller_costs, save_seller_costs
from dormer.contracts.received_offer_overview import build_overview, describe_received_offer
from dormer.contracts.received_offer_schemas import (
    ComparisonExportSchema,
    OfferDecisionInput,
    ReceivedAcceptanceInput,
    ReceivedAcceptancePreview,
    ReceivedOfferDetail,
    ReceivedOfferInput,
    ReceivedOfferOverview,
    SellerCosts,
)
from dormer.core.api import ApiBlueprint
from dormer.transactions.access import get_visible_transaction
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("received_offers", __name__)


def _describe_offer(offer: ReceivedOffer) -> ReceivedOfferDetail:
    return describe_received_offer(offer.transaction, offer, get_seller_costs(offer.transaction))


@blueprint.get("/transactions/<uuid:transaction_id>/received-offers")
@blueprint.returns(ReceivedOfferOverview)
def get_received_offer_overview(transaction_id: UUID) -> ReceivedOfferOverview:
    """Return every offer on the listing, with the open ones compared."""
    return build_overview(get_visible_transaction(get_current_user(), transaction_id))


@blueprint.post("/transactions/<uuid:transaction_id>/received-offers")
@blueprint.body(ReceivedOfferInput)
@blueprint.returns(ReceivedOfferDetail, 201)
def record_received_offer(offer_input: ReceivedOfferInput, transaction_id: UUID) -> ReceivedOfferDetail:
    user = get_current_user()
    transaction = get_visible_transaction(user, transaction_id)
    return _describe_offer(received_offers.record_received_offer(transaction, user, offer_input))


@blueprint.put("/received-offers/<uuid:received_offer_id>")
@blueprint.body(ReceivedOfferInput)
@blueprint.returns(ReceivedOfferDetail)
def update_received_offer(offer_input: ReceivedOfferInput, received_offer_id: UUID) -> ReceivedOfferDetail:
    user = get_current_user()
    offer = get_visible_received_offer(user, received_offer_id)
    received_offers.update_received_offer(offer, user, offer_input)
    return _describe_offer(offer)


@blueprint.delete("/received-offers/<uuid:received_offer_id>")
@blueprint.returns_nothing()
def delete_received_offer(received_offer_id: UUID) -> None:
    user = get_current_user()
    received_offers.delete_received_offer(get_visible_received_offer(user, received_offer_id), user)


@blueprint.put("/received-offers/<uuid:received_offer_id>/status")
@blueprint.body(OfferDecisionInput)
@blueprint.returns_nothing()
def set_received_offer_status(decision: OfferDecisionInput, received_offer_id: UUID) -> None:
    user = get_current_user()
    received_offers.record_decision(
        get_visible_received_offer(user, received_offer_id), user, decision.status
    )


@blueprint.post("/received-offers/<uuid:received_offer_id>/acceptance/preview")
@blueprint.body(ReceivedAcceptanceInput)
@blueprint.returns(ReceivedAcceptancePreview)
def preview_received_offer_acceptance(
    acceptance: ReceivedAcceptanceInput, received_offer_id: UUID
) -> ReceivedAcceptancePreview:
    offer = get_visible_received_offer(get_current_user(), received_offer_id)
    return received_acceptance.preview_acceptance(offer, acceptance)


@blueprint.post("/received-offers/<uuid:received_offer_id>/acceptance")
@blueprint.body(ReceivedAcceptanceInput)
@blueprint.returns_nothing()
def accept_received_offer(acceptance: ReceivedAcceptanceInput, received_offer_id: UUID) -> None:
    user = get_current_user()
    offer = get_visible_received_offer(user, received_offer_id)
    received_acceptance.accept_received_offer(offer, user, acceptance)


@blueprint.put("/transactions/<uuid:transaction_id>/seller-costs")
@blueprint.body(SellerCosts)
@blueprint.returns_nothing()
def update_seller_costs(costs: SellerCosts, transaction_id: UUID) -> None:
    transaction = get_visible_transaction(get_current_user(), transaction_id)
    save_seller_costs(transaction, costs)
    publish_contract_change(transaction)


@blueprint.post("/transactions/<uuid:transaction_id>/comparison-exports")
@blueprint.returns(ComparisonExportSchema, 202)
def create_comparison_export(transaction_id: UUID) -> ComparisonExport:
    user = get_current_user()
    return request_comparison_export(get_visible_transaction(user, transaction_id), user)


@blueprint.get("/comparison-exports/<uuid:comparison_export_id>")
@blueprint.returns(ComparisonExportSchema)
def get_comparison_export(comparison_export_id: UUID) -> ComparisonExport:
    return get_visible_comparison_export(get_current_user(), comparison_export_id)
