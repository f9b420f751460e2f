from uuid import UUID

from sqlalchemy import case, func, select

from dormer.admin.schemas import AuditCategory, AuditEntry, AuditEntryQuery
from dormer.core.audit import AuditEvent
from dormer.core.database import db
from dormer.core.pagination import Page, paginate
from dormer.core.search import match_search_terms
from dormer.users.models import User

CATEGORIES_BY_ACTION = {
    "auth.signed_in": AuditCategory.SIGN_INS,
    "auth.recovery_code_used": AuditCategory.SIGN_INS,
    "auth.sign_in_failed": AuditCategory.FAILURES,
    "auth.refresh_token_reused": AuditCategory.FAILURES,
}


def list_audit_entries(brokerage_id: UUID, query: AuditEntryQuery) -> Page[AuditEntry]:
    statement = (
        select(AuditEvent)
        .filter_by(brokerage_id=brokerage_id)
        .outerjoin(User, User.id == AuditEvent.actor_id)
        .where(match_search_terms(func.concat_ws(" ", User.name, AuditEvent.summary), query.search))
    )
    if query.category is not None:
        category = case(CATEGORIES_BY_ACTION, value=AuditEvent.action, else_=AuditCategory.CHANGES)
        statement = statement.where(category == query.category)
    page = paginate(statement, [AuditEvent.created_at, AuditEvent.id], query.cursor, descending=True)
    actors = select(User.id, User.name).where(User.id.in_({event.actor_id for event in page.items}))
    names_by_user_id = {actor.id: actor.name for actor in db.session.execute(actors)}
    entries = [
        AuditEntry(
            id=event.id,
            created_at=event.created_at,
            actor_name=names_by_user_id[event.actor_id] if event.actor_id else None,
            category=CATEGORIES_BY_ACTION.get(event.action, AuditCategory.CHANGES),
            summary=event.summary,
            ip_address=event.ip_address,
        )
        for event in page.items
    ]
    return Page(entries, page.next_cursor)
