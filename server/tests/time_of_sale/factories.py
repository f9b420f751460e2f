import factory

from dormer.time_of_sale.models import (
    Milestone,
    PropertyCondition,
    ResponsibleParty,
    TimeOfSaleItem,
    TimeOfSaleRule,
)
from tests.factories import ModelFactory
from tests.transactions.factories import TransactionFactory


class TimeOfSaleRuleFactory(ModelFactory):
    class Meta:
        model = TimeOfSaleRule

    label = "Well water test"
    state_code = "MN"
    condition = PropertyCondition.ALWAYS
    milestone = Milestone.BEFORE_CLOSING
    responsible_party = ResponsibleParty.SELLER
    required = True


class TimeOfSaleItemFactory(ModelFactory):
    class Meta:
        model = TimeOfSaleItem

    class Params:
        transaction = factory.SubFactory(TransactionFactory)

    brokerage_id = factory.SelfAttribute("transaction.brokerage_id")
    transaction_id = factory.SelfAttribute("transaction.id")
    label = "Smoke certificate"
    required = True
    milestone = Milestone.BEFORE_CLOSING
