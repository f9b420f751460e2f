from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page, PageQuery
from dormer.transactions import service
from dormer.transactions.access import get_visible_transaction
from dormer.transactions.activity import list_activities
from dormer.transactions.models import Transaction, TransactionActivity
from dormer.transactions.schemas import (
    TransactionActivitySchema,
    TransactionInput,
    TransactionQuery,
    TransactionSchema,
)
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("transactions", __name__)


@blueprint.get("/transactions")
@blueprint.query(TransactionQuery)
@blueprint.returns_page(TransactionSchema)
def list_transactions(query: TransactionQuery) -> Page[Transaction]:
    return service.list_transactions(get_current_user(), query)


@blueprint.post("/transactions")
@blueprint.body(TransactionInput)
@blueprint.returns(TransactionSchema, 201)
def create_transaction(transaction_input: TransactionInput) -> Transaction:
    return service.create_transaction(get_current_user(), transaction_input)


@blueprint.get("/transactions/<uuid:transaction_id>")
@blueprint.returns(TransactionSchema)
def get_transaction(transaction_id: UUID) -> Transaction:
    return get_visible_transaction(get_current_user(), transaction_id)


@blueprint.get("/transactions/<uuid:transaction_id>/activities")
@blueprint.query(PageQuery)
@blueprint.returns_page(TransactionActivitySchema)
def list_transaction_activities(query: PageQuery, transaction_id: UUID) -> Page[TransactionActivity]:
    transaction = get_visible_transaction(get_current_user(), transaction_id)
    return list_activities(transaction, query.cursor)
