from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page
from dormer.transactions import utilities
from dormer.transactions.access import get_visible_transaction, get_visible_utility
from dormer.transactions.models import Utility
from dormer.transactions.schemas import UtilityInput, UtilitySchema
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("utilities", __name__)


@blueprint.get("/transactions/<uuid:transaction_id>/utilities")
@blueprint.returns_page(UtilitySchema)
def list_utilities(transaction_id: UUID) -> Page[Utility]:
    return Page(utilities.list_utilities(get_visible_transaction(get_current_user(), transaction_id)), None)


@blueprint.post("/transactions/<uuid:transaction_id>/utilities")
@blueprint.body(UtilityInput)
@blueprint.returns(UtilitySchema, 201)
def create_utility(utility_input: UtilityInput, transaction_id: UUID) -> Utility:
    user = get_current_user()
    return utilities.add_utility(get_visible_transaction(user, transaction_id), user, utility_input)


@blueprint.put("/utilities/<uuid:utility_id>")
@blueprint.body(UtilityInput)
@blueprint.returns(UtilitySchema)
def update_utility(utility_input: UtilityInput, utility_id: UUID) -> Utility:
    user = get_current_user()
    return utilities.update_utility(get_visible_utility(user, utility_id), user, utility_input)


@blueprint.delete("/utilities/<uuid:utility_id>")
@blueprint.returns_nothing()
def delete_utility(utility_id: UUID) -> None:
    user = get_current_user()
    utilities.remove_utility(get_visible_utility(user, utility_id), user)
