from tests.vendors.factories import VendorFactory

BROKERAGE_RECORDS = {"vendor_id": lambda member: VendorFactory(creator=member).id}
