from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.deadlines import timeline
from dormer.deadlines.counting_rules import CountingOverride, get_preset_description
from dormer.deadlines.office_rules import find_office_override
from dormer.deadlines.periods import suggest_periods
from dormer.deadlines.timeline_schemas import ContractDates, TimelineDefaults, TimelineInput, TimelinePreview
from dormer.transactions.access import get_visible_transaction
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("timelines", __name__)


@blueprint.get("/transactions/<uuid:transaction_id>/timeline/defaults")
@blueprint.returns(TimelineDefaults)
def get_timeline_defaults(transaction_id: UUID) -> TimelineDefaults:
    transaction = get_visible_transaction(get_current_user(), transaction_id)
    return TimelineDefaults(
        preset_description=get_preset_description(transaction.state_code),
        office_override=find_office_override(transaction.office_id, transaction.state_code)
        or CountingOverride(),
        periods=suggest_periods(transaction),
    )


@blueprint.post("/transactions/<uuid:transaction_id>/timeline/preview")
@blueprint.body(TimelineInput)
@blueprint.returns(TimelinePreview)
def preview_timeline(timeline_input: TimelineInput, transaction_id: UUID) -> TimelinePreview:
    transaction = get_visible_transaction(get_current_user(), transaction_id)
    return timeline.preview_timeline(transaction, timeline_input)


@blueprint.post("/transactions/<uuid:transaction_id>/timeline/move-preview")
@blueprint.body(ContractDates)
@blueprint.returns(TimelinePreview)
def preview_timeline_move(dates: ContractDates, transaction_id: UUID) -> TimelinePreview:
    return timeline.preview_timeline_move(get_visible_transaction(get_current_user(), transaction_id), dates)
