"""Finds a commission's transaction: by the accounting system's ID, then by agent and address."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import load_only

from dormer.addresses.spelling import build_search_text, split_words
from dormer.commissions.models import Commission
from dormer.core.database import db
from dormer.integrations.accounting.client import CommissionStatus
from dormer.transactions.models import Transaction, TransactionStatus

UNIT_DESIGNATORS = frozenset({"unit", "apt", "apartment", "suite", "ste"})


def match_transactions(brokerage_id: UUID, commissions: Sequence[Commission]) -> None:
    """Set `transaction_id` on each commission that exactly one of its agent's transactions matches."""
    transactions = db.session.scalars(
        select(Transaction)
        .options(
            load_only(
                Transaction.owner_id,
                Transaction.external_id,
                Transaction.address,
                Transaction.city,
                Transaction.status,
            )
        )
        .filter_by(brokerage_id=brokerage_id, archived_at=None)
        .where(Transaction.owner_id.in_({commission.agent_id for commission in commissions}))
    )
    transactions_by_external_id = defaultdict(list)
    transactions_by_house_number = defaultdict(list)
    for transaction in transactions:
        if transaction.external_id:
            transactions_by_external_id[transaction.owner_id, transaction.external_id].append(transaction)
        if transaction.status != TransactionStatus.CANCELLED:
            transactions_by_house_number[transaction.owner_id, _get_first_word(transaction.address)].append(
                transaction
            )

    for commission in commissions:
        address = commission.address or ""
        candidates = transactions_by_external_id[
            commission.agent_id, commission.transaction_external_id or ""
        ] or [
            transaction
            for transaction in transactions_by_house_number[commission.agent_id, _get_first_word(address)]
            if _is_same_address(address, transaction)
        ]
        commission.transaction_id = _choose_transaction_id(commission, candidates)


def _choose_transaction_id(commission: Commission, candidates: list[Transaction]) -> UUID | None:
    """An agent can sell the same home twice: a closed commission belongs to the closed transaction."""
    if len(candidates) > 1:
        is_closed = commission.status == CommissionStatus.CLOSED
        candidates = [
            transaction
            for transaction in candidates
            if (transaction.status == TransactionStatus.CLOSED) == is_closed
        ]
    return candidates[0].id if len(candidates) == 1 else None


def _is_same_address(address: str, transaction: Transaction) -> bool:
    """`address` is the transaction's street line, alone or followed by its city."""
    street_spellings = _list_word_spellings(transaction.address)
    if transaction.city is None:
        address = address.partition(",")[0]
    address_spellings = _list_word_spellings(address)
    if len(address_spellings) == len(street_spellings):
        return _starts_with(address_spellings, street_spellings)
    return transaction.city is not None and _starts_with(
        address_spellings, street_spellings + _list_word_spellings(transaction.city)
    )


def _starts_with(spellings: list[set[str]], prefix: list[set[str]]) -> bool:
    return len(spellings) >= len(prefix) and all(
        left & right for left, right in zip(spellings, prefix, strict=False)
    )


def _list_word_spellings(text: str) -> list[set[str]]:
    return [
        set(build_search_text(word).split()) for word in split_words(text) if word not in UNIT_DESIGNATORS
    ]


def _get_first_word(address: str) -> str:
    return next(iter(split_words(address)), "")
