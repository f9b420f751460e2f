from uuid import UUID

from dormer.commissions import service, summary, sync
from dormer.commissions.access import get_visible_commission, require_commissions_feature
from dormer.commissions.schemas import (
    CommissionEntry,
    CommissionLinkInput,
    CommissionPage,
    CommissionQuery,
    CommissionScopeQuery,
    CommissionSummary,
)
from dormer.core.api import ApiBlueprint
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("commissions", __name__)
blueprint.before_request(require_commissions_feature)


@blueprint.get("/commissions")
@blueprint.query(CommissionQuery)
@blueprint.returns(CommissionPage)
def list_commissions(query: CommissionQuery) -> CommissionPage:
    return service.list_commissions(get_current_user(), query)


@blueprint.get("/commissions/summary")
@blueprint.query(CommissionScopeQuery)
@blueprint.returns(CommissionSummary)
def get_commission_summary(query: CommissionScopeQuery) -> CommissionSummary:
    return summary.get_commission_summary(get_current_user(), only_own=query.only_own)


@blueprint.post("/commissions/sync")
@blueprint.returns_nothing()
def request_commission_sync() -> None:
    sync.request_sync(get_current_user())


@blueprint.put("/commissions/<uuid:commission_id>/transaction")
@blueprint.body(CommissionLinkInput)
@blueprint.returns(CommissionEntry)
def link_commission(link: CommissionLinkInput, commission_id: UUID) -> CommissionEntry:
    user = get_current_user()
    return service.link_transaction(user, get_visible_commission(user, commission_id), link.transaction_id)
