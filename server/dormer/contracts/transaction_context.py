"""The facts of a transaction that its contract screens need, so that each loads with one request."""

from dataclasses import dataclass
from uuid import UUID

from dormer.transactions.models import Transaction, TransactionSide, TransactionStatus


@dataclass(frozen=True, kw_only=True)
class TransactionContext:
    id: UUID
    address: str
    state_code: str
    timezone: str
    side: TransactionSide
    status: TransactionStatus
    price_cents: int


def build_transaction_context(transaction: Transaction) -> TransactionContext:
    return TransactionContext(
        id=transaction.id,
        address=transaction.address,
        state_code=transaction.state_code,
        timezone=transaction.timezone,
        side=transaction.side,
        status=transaction.status,
        price_cents=transaction.price_cents,
    )
