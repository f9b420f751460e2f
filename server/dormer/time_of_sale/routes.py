"""A write returns the transaction's whole checklist."""

from typing import Any
from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page
from dormer.time_of_sale import service
from dormer.time_of_sale.access import get_visible_item
from dormer.time_of_sale.checklist import list_checklist_items
from dormer.time_of_sale.schemas import ChecklistItem, TimeOfSaleItemInput, TimeOfSaleItemPatchSchema
from dormer.transactions.access import get_visible_transaction
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("time_of_sale", __name__)


@blueprint.get("/transactions/<uuid:transaction_id>/time-of-sale-items")
@blueprint.returns_page(ChecklistItem)
def list_time_of_sale_items(transaction_id: UUID) -> Page[ChecklistItem]:
    return Page(list_checklist_items(get_visible_transaction(get_current_user(), transaction_id)), None)


@blueprint.post("/transactions/<uuid:transaction_id>/time-of-sale-items")
@blueprint.body(TimeOfSaleItemInput)
@blueprint.returns_page(ChecklistItem)
def create_time_of_sale_item(item_input: TimeOfSaleItemInput, transaction_id: UUID) -> Page[ChecklistItem]:
    user = get_current_user()
    transaction = get_visible_transaction(user, transaction_id)
    service.add_item(transaction, user, item_input)
    return Page(list_checklist_items(transaction), None)


@blueprint.patch("/time-of-sale-items/<uuid:time_of_sale_item_id>")
@blueprint.body(TimeOfSaleItemPatchSchema)
@blueprint.returns_page(ChecklistItem)
def update_time_of_sale_item(changes: dict[str, Any], time_of_sale_item_id: UUID) -> Page[ChecklistItem]:
    user = get_current_user()
    item = get_visible_item(user, time_of_sale_item_id)
    transaction = get_visible_transaction(user, item.transaction_id)
    service.update_item(transaction, item, user, changes)
    return Page(list_checklist_items(transaction), None)


@blueprint.delete("/time-of-sale-items/<uuid:time_of_sale_item_id>")
@blueprint.returns_page(ChecklistItem)
def delete_time_of_sale_item(time_of_sale_item_id: UUID) -> Page[ChecklistItem]:
    user = get_current_user()
    item = get_visible_item(user, time_of_sale_item_id)
    transaction = get_visible_transaction(user, item.transaction_id)
    service.remove_item(transaction, item, user)
    return Page(list_checklist_items(transaction), None)
