"""Links each member to their MLS."""

from sqlalchemy import delete, exists, literal, select
from sqlalchemy.dialects.postgresql import insert

from dormer.core.audit import record_audit_event
from dormer.core.database import db
from dormer.core.pagination import Page, paginate
from dormer.core.search import match_search_terms
from dormer.listings.admin_schemas import MlsMember, MlsMemberQuery
from dormer.listings.models import MlsConnection, MlsMembership
from dormer.users.models import User


def list_members(admin: User, query: MlsMemberQuery) -> Page[MlsMember]:
    statement = select(User).filter_by(brokerage_id=admin.brokerage_id, active=True)
    page = paginate(
        statement.where(match_search_terms(User.name, query.search)), [User.name, User.id], query.cursor
    )
    memberships = db.session.scalars(
        select(MlsMembership).where(MlsMembership.user_id.in_([user.id for user in page.items]))
    )
    memberships_by_user_id = {membership.user_id: membership for membership in memberships}
    members = [_describe_member(user, memberships_by_user_id.get(user.id)) for user in page.items]
    return Page(members, page.next_cursor)


def link_member(
    admin: User, user: User, connection: MlsConnection | None, mls_member_id: str | None
) -> MlsMember:
    """Link `user` to `connection`, or unlink them if it is None."""
    user.mls_member_id = mls_member_id if connection else None
    if connection is None:
        db.session.execute(delete(MlsMembership).filter_by(user_id=user.id))
        record_audit_event(admin.brokerage_id, admin.id, "mls.unlink", f"Unlinked {user.name} from the MLS")
        return _describe_member(user, None)
    membership = db.session.merge(MlsMembership(user_id=user.id, connection_id=connection.id))
    record_audit_event(admin.brokerage_id, admin.id, "mls.link", f"Linked {user.name} to {connection.name}")
    return _describe_member(user, membership)


def link_unlinked_members(admin: User, connection: MlsConnection) -> None:
    unlinked_members = select(User.id, literal(connection.id)).where(
        User.brokerage_id == connection.brokerage_id,
        User.active,
        ~exists().where(MlsMembership.user_id == User.id),
    )
    statement = insert(MlsMembership).from_select(["user_id", "connection_id"], unlinked_members)
    db.session.execute(statement.on_conflict_do_nothing())
    db.session.expire(connection, ["member_count"])
    summary = f"Linked every unlinked member to {connection.name}"
    record_audit_event(admin.brokerage_id, admin.id, "mls.link", summary)


def _describe_member(user: User, membership: MlsMembership | None) -> MlsMember:
    return MlsMember(
        id=user.id,
        name=user.name,
        office_name=user.office.name,
        connection_id=membership.connection_id if membership else None,
        mls_member_id=user.mls_member_id,
    )
