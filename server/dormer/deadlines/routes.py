from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page, PageQuery
from dormer.deadlines import service
from dormer.deadlines.access import get_visible_deadline
from dormer.deadlines.models import Deadline
from dormer.deadlines.reminders import list_reminders
from dormer.deadlines.schemas import (
    DeadlineChanges,
    DeadlineChangesSchema,
    DeadlineInput,
    DeadlineReminders,
    DeadlineSchema,
)
from dormer.transactions.access import get_visible_transaction
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("deadlines", __name__)


@blueprint.get("/transactions/<uuid:transaction_id>/deadlines")
@blueprint.returns_page(DeadlineSchema)
def list_transaction_deadlines(transaction_id: UUID) -> Page[Deadline]:
    transaction = get_visible_transaction(get_current_user(), transaction_id)
    return Page(service.list_transaction_deadlines(transaction), next_cursor=None)


@blueprint.post("/transactions/<uuid:transaction_id>/deadlines")
@blueprint.body(DeadlineInput)
@blueprint.returns(DeadlineSchema, 201)
def create_deadline(deadline_input: DeadlineInput, transaction_id: UUID) -> Deadline:
    user = get_current_user()
    return service.create_deadline(get_visible_transaction(user, transaction_id), user, deadline_input)


@blueprint.get("/deadlines")
@blueprint.query(PageQuery)
@blueprint.returns_page(DeadlineSchema)
def list_agenda_deadlines(query: PageQuery) -> Page[Deadline]:
    return service.list_agenda_deadlines(get_current_user(), query.cursor)


@blueprint.get("/deadlines/reminders")
@blueprint.returns(DeadlineReminders)
def list_deadline_reminders() -> DeadlineReminders:
    return list_reminders(get_current_user())


@blueprint.get("/deadlines/<uuid:deadline_id>")
@blueprint.returns(DeadlineSchema)
def get_deadline(deadline_id: UUID) -> Deadline:
    return get_visible_deadline(get_current_user(), deadline_id)


@blueprint.patch("/deadlines/<uuid:deadline_id>")
@blueprint.body(DeadlineChangesSchema)
@blueprint.returns(DeadlineSchema)
def update_deadline(changes: DeadlineChanges, deadline_id: UUID) -> Deadline:
    user = get_current_user()
    return service.update_deadline(get_visible_deadline(user, deadline_id), user, changes)


@blueprint.delete("/deadlines/<uuid:deadline_id>")
@blueprint.returns_nothing()
def delete_deadline(deadline_id: UUID) -> None:
    user = get_current_user()
    service.delete_deadline(get_visible_deadline(user, deadline_id), user)
