from tests.contracts.factories import (
    AmendmentFactory,
    ComparisonExportFactory,
    ReceivedOfferFactory,
    TerminationFactory,
)

OWNED_RECORDS = {
    "received_offer_id": lambda owner: ReceivedOfferFactory(parent__owner=owner).id,
    "comparison_export_id": lambda owner: ComparisonExportFactory(parent__owner=owner).id,
    "amendment_id": lambda owner: AmendmentFactory(parent__owner=owner).id,
    "termination_id": lambda owner: TerminationFactory(parent__owner=owner).id,
}
