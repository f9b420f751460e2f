from datetime import date

import factory

from dormer.contracts.models import (
    AmendedTerms,
    Amendment,
    AmendmentSource,
    ComparisonExport,
    EarnestDisposition,
    ReceivedOffer,
    Termination,
    TerminationReason,
)
from dormer.contracts.received_terms import ReceivedTerms
from dormer.offers.models import PacketStatus
from dormer.offers.terms import FinancingType
from tests.factories import ModelFactory
from tests.transactions.factories import TransactionFactory


class TransactionRecordFactory(ModelFactory):
    class Meta:
        abstract = True

    class Params:
        parent = factory.SubFactory(TransactionFactory)

    brokerage_id = factory.SelfAttribute("parent.brokerage_id")
    transaction_id = factory.SelfAttribute("parent.id")


class ReceivedOfferFactory(TransactionRecordFactory):
    class Meta:
        model = ReceivedOffer

    terms = ReceivedTerms(
        buyer_names=["Priya Raman"],
        price_cents=500_000_00,
        earnest_cents=0,
        financing=FinancingType.CASH,
        close_date=date(2027, 2, 26),
    )


class ComparisonExportFactory(TransactionRecordFactory):
    class Meta:
        model = ComparisonExport

    requested_by_id = factory.SelfAttribute("parent.owner_id")


class AmendmentFactory(TransactionRecordFactory):
    class Meta:
        model = Amendment

    created_by_id = factory.SelfAttribute("parent.owner_id")
    number = 1
    source = AmendmentSource.GENERATED
    pdf_status = PacketStatus.PENDING
    terms = AmendedTerms(
        price_cents=490_000_00,
        seller_concession_cents=None,
        close_date=None,
        possession_on=None,
        deadlines=[],
        repairs=None,
        other_terms=None,
        changes=[],
    )


class TerminationFactory(TransactionRecordFactory):
    class Meta:
        model = Termination

    terminated_on = date(2027, 1, 11)
    reason = TerminationReason.INSPECTION
    earnest_disposition = EarnestDisposition.DISPUTED
    earnest_cents = 5_000_00
    buyer_names = "Priya Raman"
    price_cents = 500_000_00
