from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.database import db
from dormer.messages import showing_log
from dormer.messages.access import get_visible_logged_showing
from dormer.messages.schemas import LoggedShowingInput, ShowingLog
from dormer.transactions.access import get_visible_transaction
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("showing_log", __name__)


@blueprint.get("/transactions/<uuid:transaction_id>/showing-log")
@blueprint.returns(ShowingLog)
def get_showing_log(transaction_id: UUID) -> ShowingLog:
    return showing_log.get_showing_log(get_visible_transaction(get_current_user(), transaction_id))


@blueprint.post("/transactions/<uuid:transaction_id>/showing-log")
@blueprint.body(LoggedShowingInput)
@blueprint.returns_nothing()
def create_logged_showing(showing_input: LoggedShowingInput, transaction_id: UUID) -> None:
    showing_log.create_logged_showing(
        get_visible_transaction(get_current_user(), transaction_id), showing_input
    )


@blueprint.put("/logged-showings/<uuid:logged_showing_id>")
@blueprint.body(LoggedShowingInput)
@blueprint.returns_nothing()
def update_logged_showing(showing_input: LoggedShowingInput, logged_showing_id: UUID) -> None:
    showing_log.update_logged_showing(
        get_visible_logged_showing(get_current_user(), logged_showing_id), showing_input
    )


@blueprint.delete("/logged-showings/<uuid:logged_showing_id>")
@blueprint.returns_nothing()
def delete_logged_showing(logged_showing_id: UUID) -> None:
    db.session.delete(get_visible_logged_showing(get_current_user(), logged_showing_id))
