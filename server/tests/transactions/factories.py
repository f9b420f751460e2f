import factory

from dormer.transactions.models import Party, PartyRole, Transaction, TransactionSide, Utility, UtilityType
from tests.factories import ModelFactory, UserFactory


class TransactionFactory(ModelFactory):
    class Meta:
        model = Transaction

    class Params:
        owner = factory.SubFactory(UserFactory)

    brokerage_id = factory.SelfAttribute("owner.brokerage_id")
    owner_id = factory.SelfAttribute("owner.id")
    office_id = factory.SelfAttribute("owner.office_id")
    address = factory.Sequence(lambda index: f"{100 + index} Linden Avenue")
    city = "Minneapolis"
    state_code = "MN"
    timezone = "America/Chicago"
    side = TransactionSide.BUYER
    price_cents = 492_500_00


class PartyFactory(ModelFactory):
    class Meta:
        model = Party

    class Params:
        transaction = factory.SubFactory(TransactionFactory)

    brokerage_id = factory.SelfAttribute("transaction.brokerage_id")
    transaction_id = factory.SelfAttribute("transaction.id")
    role = PartyRole.BUYER
    name = "Jordan Reyes"


class UtilityFactory(ModelFactory):
    class Meta:
        model = Utility

    class Params:
        transaction = factory.SubFactory(TransactionFactory)

    brokerage_id = factory.SelfAttribute("transaction.brokerage_id")
    transaction_id = factory.SelfAttribute("transaction.id")
    type = UtilityType.ELECTRIC
    provider = "Northern Power"
