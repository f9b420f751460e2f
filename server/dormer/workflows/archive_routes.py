from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page
from dormer.transactions.access import get_archived_transaction
from dormer.users.access import get_current_user, require_role
from dormer.users.models import Role
from dormer.workflows import deletion
from dormer.workflows.overviews import TransactionOverview, get_overview, list_archived_overviews
from dormer.workflows.schemas import ArchivedTransactionQuery, TransactionOverviewSchema

blueprint = ApiBlueprint("archived_transactions", __name__)


@blueprint.get("/archived-transactions")
@require_role(Role.ADMIN)
@blueprint.query(ArchivedTransactionQuery)
@blueprint.returns_page(TransactionOverviewSchema)
def list_archived_transactions(query: ArchivedTransactionQuery) -> Page[TransactionOverview]:
    return list_archived_overviews(get_current_user(), query)


@blueprint.post("/archived-transactions/<uuid:archived_transaction_id>/restore")
@require_role(Role.ADMIN)
@blueprint.returns(TransactionOverviewSchema)
def restore_transaction(archived_transaction_id: UUID) -> TransactionOverview:
    admin = get_current_user()
    deletion.restore_transaction(get_archived_transaction(admin, archived_transaction_id), admin)
    return get_overview(admin, archived_transaction_id)
