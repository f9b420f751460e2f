from dormer.core.realtime import emit_to_user
from dormer.offers.models import Offer


def publish_offer_change(offer: Offer) -> None:
    emit_to_user(offer.owner_id, "offer:updated", {"offerId": str(offer.id)})
