from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page
from dormer.transactions import parties
from dormer.transactions.access import get_visible_party, get_visible_transaction
from dormer.transactions.models import Party
from dormer.transactions.schemas import EarlierContactQuery, EarlierContactSchema, PartyInput, PartySchema
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("parties", __name__)


@blueprint.get("/transactions/<uuid:transaction_id>/parties")
@blueprint.returns_page(PartySchema)
def list_parties(transaction_id: UUID) -> Page[Party]:
    return Page(parties.list_parties(get_visible_transaction(get_current_user(), transaction_id)), None)


@blueprint.post("/transactions/<uuid:transaction_id>/parties")
@blueprint.body(PartyInput)
@blueprint.returns(PartySchema, 201)
def create_party(party_input: PartyInput, transaction_id: UUID) -> Party:
    user = get_current_user()
    return parties.add_party(get_visible_transaction(user, transaction_id), user, party_input)


@blueprint.put("/parties/<uuid:party_id>")
@blueprint.body(PartyInput)
@blueprint.returns(PartySchema)
def update_party(party_input: PartyInput, party_id: UUID) -> Party:
    user = get_current_user()
    return parties.update_party(get_visible_party(user, party_id), user, party_input)


@blueprint.delete("/parties/<uuid:party_id>")
@blueprint.returns_nothing()
def delete_party(party_id: UUID) -> None:
    user = get_current_user()
    parties.remove_party(get_visible_party(user, party_id), user)


@blueprint.get("/earlier-contacts")
@blueprint.query(EarlierContactQuery)
@blueprint.returns_page(EarlierContactSchema)
def list_earlier_contacts(query: EarlierContactQuery) -> Page[Party]:
    return Page(parties.list_earlier_contacts(get_current_user(), query.search), None)
