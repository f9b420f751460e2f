from dormer.core.api import ApiBlueprint
from dormer.home import service
from dormer.home.schemas import HomeSchema
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("home", __name__)


@blueprint.get("/home")
@blueprint.returns(HomeSchema)
def get_home() -> service.Home:
    return service.get_home(get_current_user())
