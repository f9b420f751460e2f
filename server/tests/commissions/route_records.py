from tests.commissions.factories import CommissionFactory

OWNED_RECORDS = {"commission_id": lambda owner: CommissionFactory(agent=owner).id}
