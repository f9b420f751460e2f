from dormer.core.clock import get_now
from tests.transactions.factories import TransactionFactory

OWNED_RECORDS = {
    "archived_transaction_id": lambda owner: TransactionFactory(owner=owner, archived_at=get_now()).id
}
