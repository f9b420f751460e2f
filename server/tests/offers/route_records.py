from tests.offers.factories import OfferDocumentFactory, OfferFactory, OfferVersionFactory

OWNED_RECORDS = {
    "offer_id": lambda owner: OfferFactory(owner=owner).id,
    "offer_version_id": lambda owner: OfferVersionFactory(offer=OfferFactory(owner=owner)).id,
    "offer_document_id": lambda owner: OfferDocumentFactory(offer=OfferFactory(owner=owner)).id,
}
BROKERAGE_RECORDS = {"office_id": lambda member: member.office_id}
