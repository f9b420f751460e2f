from datetime import date

import factory

from dormer.buyer_agreements.models import AgreementBuyer, BuyerAgreement
from tests.factories import ModelFactory, UserFactory


class BuyerAgreementFactory(ModelFactory):
    class Meta:
        model = BuyerAgreement

    owner = factory.SubFactory(UserFactory)
    brokerage_id = factory.SelfAttribute("owner.brokerage_id")
    buyers = factory.LazyFunction(lambda: [AgreementBuyer(name="Jordan Reyes", email="jordan@example.com")])
    state_code = "MN"
    compensation_cents = None
    compensation_basis_points = factory.LazyAttribute(
        lambda stub: 250 if stub.compensation_cents is None else None
    )
    starts_on = date(2027, 1, 4)
    expires_on = date(2027, 4, 4)
    is_exclusive = True
    protection_day_count = 0
