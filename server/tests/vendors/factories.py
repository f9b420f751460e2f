import factory

from dormer.vendors.categories import VendorTrade
from dormer.vendors.models import Vendor
from tests.factories import ModelFactory, UserFactory


class VendorFactory(ModelFactory):
    class Meta:
        model = Vendor

    class Params:
        creator = factory.SubFactory(UserFactory)

    brokerage_id = factory.SelfAttribute("creator.brokerage_id")
    created_by = factory.SelfAttribute("creator.id")
    name = "Birch Plumbing"
    category = VendorTrade.PLUMBING
    phone = "+16125550150"
