import factory

from dormer.documents.models import TransactionDocument
from tests.factories import ModelFactory
from tests.files.factories import StoredFileFactory
from tests.transactions.factories import TransactionFactory


class TransactionDocumentFactory(ModelFactory):
    class Meta:
        model = TransactionDocument

    class Params:
        transaction = factory.SubFactory(TransactionFactory)

    brokerage_id = factory.SelfAttribute("transaction.brokerage_id")
    transaction_id = factory.SelfAttribute("transaction.id")
    uploaded_by_id = factory.SelfAttribute("transaction.owner_id")
    uploaded_by_name = "Maya Okafor"
    file = factory.SubFactory(StoredFileFactory, brokerage_id=factory.SelfAttribute("..brokerage_id"))
    name = "Inspection report"
