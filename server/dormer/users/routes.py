from sqlalchemy import select

from dormer.brokerages.models import Office
from dormer.brokerages.schemas import OfficeSchema
from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page, PageQuery, paginate
from dormer.users.access import get_current_user
from dormer.users.models import User
from dormer.users.schemas import CurrentUserSchema

blueprint = ApiBlueprint("users", __name__)


@blueprint.get("/me")
@blueprint.returns(CurrentUserSchema)
def get_me() -> User:
    return get_current_user()


@blueprint.get("/offices")
@blueprint.query(PageQuery)
@blueprint.returns_page(OfficeSchema)
def list_offices(query: PageQuery) -> Page[Office]:
    statement = select(Office).filter_by(brokerage_id=get_current_user().brokerage_id)
    return paginate(statement, [Office.name, Office.id], query.cursor)
