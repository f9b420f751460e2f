from dataclasses import dataclass

from dormer.addresses.service import AddressSuggestion
from dormer.core.api import ApiBlueprint
from dormer.users.access import get_current_user
from dormer.workflows import address_suggestions

blueprint = ApiBlueprint("address_suggestions", __name__)


@dataclass(frozen=True, kw_only=True)
class AddressSuggestionQuery:
    search: str


@dataclass(frozen=True, kw_only=True)
class AddressSuggestionList:
    items: list[AddressSuggestion]


@blueprint.get("/addresses/suggestions")
@blueprint.query(AddressSuggestionQuery)
@blueprint.returns(AddressSuggestionList)
def list_address_suggestions(query: AddressSuggestionQuery) -> AddressSuggestionList:
    return AddressSuggestionList(
        items=address_suggestions.list_address_suggestions(get_current_user(), query.search)
    )
