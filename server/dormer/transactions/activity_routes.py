from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page, PageQuery
from dormer.transactions.access import get_visible_transaction
from dormer.transactions.activity import list_activities
from dormer.transactions.models import TransactionActivity
from dormer.transactions.schemas import TransactionActivitySchema
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("transaction_activities", __name__)


@blueprint.get("/transactions/<uuid:transaction_id>/activities")
@blueprint.query(PageQuery)
@blueprint.returns_page(TransactionActivitySchema)
def list_transaction_activities(query: PageQuery, transaction_id: UUID) -> Page[TransactionActivity]:
    transaction = get_visible_transaction(get_current_user(), transaction_id)
    return list_activities(transaction, query.cursor)
