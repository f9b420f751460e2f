from tests.documents.factories import TransactionDocumentFactory

OWNED_RECORDS = {"document_id": lambda owner: TransactionDocumentFactory(transaction__owner=owner).id}
