from datetime import UTC, datetime

import factory

from dormer.deadlines.models import Deadline, OfficeCountingRule
from tests.factories import ModelFactory, OfficeFactory
from tests.transactions.factories import TransactionFactory


class DeadlineFactory(ModelFactory):
    class Meta:
        model = Deadline

    transaction = factory.SubFactory(TransactionFactory)
    brokerage_id = factory.SelfAttribute("transaction.brokerage_id")
    title = "Order home warranty"
    # Friday, January 22 at 5:00 PM in Minneapolis.
    due_at = datetime(2027, 1, 22, 23, 0, tzinfo=UTC)


class OfficeCountingRuleFactory(ModelFactory):
    class Meta:
        model = OfficeCountingRule

    class Params:
        office = factory.SubFactory(OfficeFactory)

    brokerage_id = factory.SelfAttribute("office.brokerage_id")
    office_id = factory.SelfAttribute("office.id")
    state_code = "MN"
