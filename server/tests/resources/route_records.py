from tests.resources.factories import ResourceFactory

BROKERAGE_RECORDS = {"resource_id": lambda member: ResourceFactory(brokerage_id=member.brokerage_id).id}
