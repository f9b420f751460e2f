from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page, PageQuery
from dormer.roster import referrals, service
from dormer.roster.access import get_roster_member
from dormer.roster.models import Referral
from dormer.roster.schemas import (
    ReferralInput,
    ReferralSchema,
    RosterMemberSchema,
    RosterProfileSchema,
    RosterQuery,
    RosterSearchInput,
    RosterSummary,
)
from dormer.users.access import get_current_user
from dormer.users.models import User

blueprint = ApiBlueprint("roster", __name__)


@blueprint.get("/roster")
@blueprint.query(RosterQuery)
@blueprint.returns_page(RosterMemberSchema)
def list_roster_members(query: RosterQuery) -> Page[User]:
    return service.list_members(get_current_user(), query)


@blueprint.post("/roster/search")
@blueprint.body(RosterSearchInput)
@blueprint.returns_page(RosterMemberSchema)
def search_roster_members(search_input: RosterSearchInput) -> Page[User]:
    """A POST, because the search text can be a phone number, which must stay out of URLs."""
    return service.list_members(get_current_user(), search_input, search_input.search)


@blueprint.get("/roster/summary")
@blueprint.returns(RosterSummary)
def get_roster_summary() -> RosterSummary:
    return RosterSummary(service.count_members(get_current_user()))


@blueprint.get("/roster/<uuid:user_id>")
@blueprint.returns(RosterProfileSchema)
def get_roster_profile(user_id: UUID) -> User:
    return get_roster_member(get_current_user(), user_id)


@blueprint.post("/roster/<uuid:user_id>/referrals")
@blueprint.body(ReferralInput)
@blueprint.returns(ReferralSchema, 201)
def refer_client(referral_input: ReferralInput, user_id: UUID) -> Referral:
    user = get_current_user()
    return referrals.refer_client(user, get_roster_member(user, user_id), referral_input)


@blueprint.get("/referrals")
@blueprint.query(PageQuery)
@blueprint.returns_page(ReferralSchema)
def list_referrals(query: PageQuery) -> Page[Referral]:
    return referrals.list_referrals(get_current_user(), query.cursor)
