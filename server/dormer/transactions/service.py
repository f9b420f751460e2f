from uuid import uuid4

from dormer.core.database import insert_record
from dormer.core.pagination import Page, paginate
from dormer.core.search import match_search_terms
from dormer.transactions.access import select_visible_transactions
from dormer.transactions.models import Transaction
from dormer.transactions.schemas import TransactionInput, TransactionQuery
from dormer.users.models import User


def create_transaction(owner: User, transaction_input: TransactionInput) -> Transaction:
    transaction = Transaction(
        id=transaction_input.id or uuid4(),
        brokerage_id=owner.brokerage_id,
        owner_id=owner.id,
        office_id=owner.office_id,
        address=transaction_input.address,
        city=transaction_input.city,
        state_code=transaction_input.state_code or owner.office.state_code,
        postal_code=transaction_input.postal_code,
        timezone=owner.office.timezone,
        mls_number=transaction_input.mls_number,
        side=transaction_input.side,
        price_cents=transaction_input.price_cents,
    )
    return insert_record(transaction)


def list_transactions(user: User, query: TransactionQuery) -> Page[Transaction]:
    statement = select_visible_transactions(user).where(match_search_terms(Transaction.address, query.search))
    if query.status:
        statement = statement.where(Transaction.status == query.status)
    return paginate(statement, [Transaction.created_at, Transaction.id], query.cursor, descending=True)
