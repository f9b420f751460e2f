from dormer.core.realtime import emit_to_user
from dormer.transactions.models import Transaction


def publish_contract_change(transaction: Transaction) -> None:
    """Tell the owner's devices that received offers, terms or amendments changed."""
    emit_to_user(transaction.owner_id, "contract:changed", {"transactionId": str(transaction.id)})
