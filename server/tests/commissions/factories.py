import factory

from dormer.commissions.models import Commission
from dormer.core.clock import get_now
from tests.factories import ModelFactory, UserFactory


class CommissionFactory(ModelFactory):
    class Meta:
        model = Commission

    class Params:
        agent = factory.SubFactory(UserFactory)

    brokerage_id = factory.SelfAttribute("agent.brokerage_id")
    agent_id = factory.SelfAttribute("agent.id")
    external_id = factory.Sequence(lambda index: f"F-{index}")
    status = "pending"
    gross_cents = 11_670_00
    agent_net_cents = 9_168_00
    synced_at = factory.LazyFunction(get_now)
