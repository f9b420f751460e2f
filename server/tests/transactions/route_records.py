from tests.transactions.factories import TransactionFactory

OWNED_RECORDS = {"transaction_id": lambda owner: TransactionFactory(owner=owner).id}
