from typing import Any
from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page
from dormer.deadlines.timeline_schemas import ContractDates
from dormer.transactions.access import get_visible_transaction
from dormer.transactions.schemas import TransactionInput, TransactionPatchSchema
from dormer.users.access import get_current_user
from dormer.workflows import contract_dates, creation, deletion
from dormer.workflows.editing import edit_transaction
from dormer.workflows.overviews import TransactionOverview, count_by_status, get_overview, list_overviews
from dormer.workflows.prefill import find_matching_listing
from dormer.workflows.schemas import (
    StatusChangeInput,
    TransactionCounts,
    TransactionFilter,
    TransactionOverviewSchema,
    TransactionQuery,
    UnderContractInput,
)
from dormer.workflows.status import change_status

blueprint = ApiBlueprint("transactions", __name__)


@blueprint.get("/transactions")
@blueprint.query(TransactionQuery)
@blueprint.returns_page(TransactionOverviewSchema)
def list_transactions(query: TransactionQuery) -> Page[TransactionOverview]:
    return list_overviews(get_current_user(), query)


@blueprint.get("/transactions/counts")
@blueprint.query(TransactionFilter)
@blueprint.returns(TransactionCounts)
def count_transactions(transaction_filter: TransactionFilter) -> TransactionCounts:
    return count_by_status(get_current_user(), transaction_filter)


@blueprint.post("/transactions")
@blueprint.body(TransactionInput)
@blueprint.returns(TransactionOverviewSchema, 201)
def create_transaction(transaction_input: TransactionInput) -> TransactionOverview:
    user = get_current_user()
    listing = find_matching_listing(user, transaction_input.mls_number, transaction_input.address)
    return get_overview(user, creation.create_transaction(user, transaction_input, listing).id)


@blueprint.get("/transactions/<uuid:transaction_id>")
@blueprint.returns(TransactionOverviewSchema)
def get_transaction(transaction_id: UUID) -> TransactionOverview:
    return get_overview(get_current_user(), transaction_id)


@blueprint.patch("/transactions/<uuid:transaction_id>")
@blueprint.body(TransactionPatchSchema)
@blueprint.returns(TransactionOverviewSchema)
def update_transaction(values: dict[str, Any], transaction_id: UUID) -> TransactionOverview:
    user = get_current_user()
    transaction = get_visible_transaction(user, transaction_id)
    base_updated_at = values.pop("updated_at")
    edit_transaction(transaction, user, base_updated_at, values)
    return get_overview(user, transaction_id)


@blueprint.delete("/transactions/<uuid:transaction_id>")
@blueprint.returns_nothing()
def delete_transaction(transaction_id: UUID) -> None:
    user = get_current_user()
    deletion.delete_transaction(get_visible_transaction(user, transaction_id), user)


@blueprint.put("/transactions/<uuid:transaction_id>/status")
@blueprint.body(StatusChangeInput)
@blueprint.returns(TransactionOverviewSchema)
def change_transaction_status(change: StatusChangeInput, transaction_id: UUID) -> TransactionOverview:
    user = get_current_user()
    transaction = get_visible_transaction(user, transaction_id)
    change_status(
        transaction,
        user,
        change.status,
        closed_on=change.closed_on,
        allows_open_items=change.allows_open_items,
    )
    return get_overview(user, transaction_id)


@blueprint.post("/transactions/<uuid:transaction_id>/contract")
@blueprint.body(UnderContractInput)
@blueprint.returns(TransactionOverviewSchema)
def mark_under_contract(contract_input: UnderContractInput, transaction_id: UUID) -> TransactionOverview:
    user = get_current_user()
    transaction = get_visible_transaction(user, transaction_id)
    contract_dates.put_under_contract(transaction, user, contract_input, contract_input.price_cents)
    return get_overview(user, transaction_id)


@blueprint.put("/transactions/<uuid:transaction_id>/contract-dates")
@blueprint.body(ContractDates)
@blueprint.returns(TransactionOverviewSchema)
def move_contract_dates(dates: ContractDates, transaction_id: UUID) -> TransactionOverview:
    user = get_current_user()
    transaction = get_visible_transaction(user, transaction_id)
    contract_dates.move_contract_dates(transaction, user, dates.accepted_on, dates.close_date)
    return get_overview(user, transaction_id)
