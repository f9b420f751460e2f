import factory

from dormer.core.clock import get_now
from dormer.core.encryption import encrypt_secret
from dormer.integrations.mls.client import ListingStatus, MlsVendor
from dormer.listings.models import Listing, ListingDocument, ListingDocumentKind, MlsConnection, MlsMembership
from tests.factories import BrokerageFactory, ModelFactory, UserFactory
from tests.files.factories import StoredFileFactory

LISTING_DETAILS = {
    "status": ListingStatus.ACTIVE,
    "address": "218 Orchard Street",
    "city": "Minneapolis",
    "state_code": "MN",
    "postal_code": "55408",
    "county": "Hennepin",
    "list_price_cents": 485_000_00,
    "parcel_number": "04-028-24-11-0087",
    "legal_description": "Lot 7, Block 3, Orchard Park Addition",
    "owner_name": "Harold Jensen",
    "property_sub_type": "Single Family Residence",
    "year_built": 1994,
    "has_hoa": False,
    "has_well": False,
    "has_septic": False,
    "bedroom_count": 3,
    "bathroom_count": 2,
    "days_on_market": 9,
    "list_agent_name": "Nora Whitfield",
    "list_agent_email": "nora@bluestem.example",
    "list_agent_phone": "+16125550171",
    "list_agent_license_number": "40611204",
    "list_office_name": "Bluestem Realty",
}


class MlsConnectionFactory(ModelFactory):
    class Meta:
        model = MlsConnection

    brokerage_id = factory.LazyFunction(lambda: BrokerageFactory().id)
    name = factory.Sequence(lambda index: f"Lakes MLS {index}")
    vendor = MlsVendor.STANDARD
    base_url = "https://api.mls.example/odata"
    encrypted_secret = factory.LazyFunction(lambda: encrypt_secret("mls-token"))


class MlsMembershipFactory(ModelFactory):
    class Meta:
        model = MlsMembership


class _EmptyListingFactory(ModelFactory):
    class Meta:
        model = Listing

    class Params:
        owner = factory.SubFactory(UserFactory)

    brokerage_id = factory.SelfAttribute("owner.brokerage_id")
    mls_number = "6412087"
    mls_name = "Lakes MLS"
    fetched_at = factory.LazyFunction(get_now)
    cache_expires_at = factory.LazyFunction(get_now)


ListingFactory = factory.make_factory(Listing, FACTORY_CLASS=_EmptyListingFactory, **LISTING_DETAILS)


class ListingDocumentFactory(ModelFactory):
    class Meta:
        model = ListingDocument

    class Params:
        listing = factory.SubFactory(ListingFactory)

    brokerage_id = factory.SelfAttribute("listing.brokerage_id")
    listing_id = factory.SelfAttribute("listing.id")
    source_key = factory.Sequence(lambda index: f"media:{index}")
    sort_order = factory.Sequence(int)
    title = "Seller’s property disclosure"
    kind = ListingDocumentKind.SELLER_DISCLOSURE
    is_required = True
    reason = "Required by the MLS"
    file = factory.SubFactory(StoredFileFactory, brokerage_id=factory.SelfAttribute("..brokerage_id"))
