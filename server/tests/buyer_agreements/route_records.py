from tests.buyer_agreements.factories import BuyerAgreementFactory
from tests.files.factories import StoredFileFactory


def create_agreement_id(owner):
    return BuyerAgreementFactory(owner=owner, file=StoredFileFactory(brokerage_id=owner.brokerage_id)).id


OWNED_RECORDS = {"buyer_agreement_id": create_agreement_id}
