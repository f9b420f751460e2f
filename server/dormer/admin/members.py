"""Changes that an admin makes to a member's role, email and access."""

from sqlalchemy import exists, func, select

from dormer.accounts.factors import delete_all_factors, revoke_all_access
from dormer.accounts.links import send_invitation
from dormer.admin.invitations import find_email_error, load_invitation_context
from dormer.admin.member_schemas import ManagedMemberQuery, MemberPatch
from dormer.auth.fresh_sign_in import require_fresh_sign_in
from dormer.auth.throttle import reset_sign_in_attempts
from dormer.brokerages.models import Office
from dormer.core.audit import record_audit_event
from dormer.core.database import db
from dormer.core.email_templates import EmailContent
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.core.pagination import Page, paginate
from dormer.core.realtime import emit_to_user
from dormer.core.search import match_search_terms
from dormer.notifications.outbox import queue_email
from dormer.showings.cleanup import release_member_showings
from dormer.sso.identities import delete_sso_identities
from dormer.users.access import get_visible_office
from dormer.users.models import MemberStatus, Role, User


def list_members(viewer: User, query: ManagedMemberQuery) -> Page[User]:
    statement = select(User).filter_by(brokerage_id=viewer.brokerage_id)
    statement = statement.where(match_search_terms(func.concat_ws(" ", User.name, User.email), query.search))
    if query.status is not None:
        statement = statement.where(User.status == query.status)
    return paginate(statement, [User.name, User.id], query.cursor)


def update_member(admin: User, user: User, patch: MemberPatch) -> None:
    if (name := patch.get("name", user.name)) != user.name:
        _record_change(admin, user, "member.renamed", f"Renamed {user.name} to {name}")
        user.name = name
    if (office_id := patch.get("office_id", user.office_id)) != user.office_id:
        _move_member(admin, user, get_visible_office(admin, office_id))
    if (role := patch.get("role", user.role)) != user.role:
        _change_role(admin, user, role)
    if (email := patch.get("email", user.email)) != user.email:
        _change_email(admin, user, email)
    db.session.flush()
    emit_to_user(user.id, "member:changed")


def deactivate_member(admin: User, user: User) -> None:
    if user.active:
        _require_another_admin(user)
        user.active = False
        revoke_all_access(user)
        release_member_showings(user)
        _record_change(admin, user, "member.deactivated", f"Deactivated {user.name}")


def reactivate_member(admin: User, user: User) -> None:
    if not user.active:
        user.active = True
        _record_change(admin, user, "member.reactivated", f"Reactivated {user.name}")


def reset_sign_in(admin: User | None, user: User) -> None:
    """Remove every factor and login, and invite the member again. `admin` is None for an operator."""
    if not user.active:
        raise ConflictError("member_deactivated", f"user_id={user.id} is deactivated")
    delete_all_factors(user)
    delete_sso_identities(user)
    revoke_all_access(user)
    reset_sign_in_attempts(user.email)
    user.last_signed_in_at = None
    send_invitation(user, admin)
    _record_change(admin, user, "member.sign_in_reset", f"Reset the sign-in of {user.name}")


def _move_member(admin: User, user: User, office: Office) -> None:
    user.office = office
    _record_change(admin, user, "member.moved", f"Moved {user.name} to {office.name}")


def _change_role(admin: User, user: User, role: Role) -> None:
    require_fresh_sign_in()
    _require_another_admin(user)
    _record_change(admin, user, "member.role_changed", f"Changed {user.name} from {user.role} to {role}")
    user.role = role


def _change_email(admin: User, user: User, email: str) -> None:
    context = load_invitation_context(admin)
    if error := find_email_error(email, context.email_domains, context.member_emails):
        raise InvalidFieldsError({"email": error})
    require_fresh_sign_in()
    previous_email, user.email = user.email, email
    revoke_all_access(user)
    if user.status == MemberStatus.INVITED:
        send_invitation(user, admin)
    elif user.status == MemberStatus.ACTIVE:
        content = EmailContent(
            heading="Your Dormer email changed", paragraphs=[f"{admin.name} changed it to {email}."]
        )
        queue_email(user.brokerage_id, previous_email, content.heading, content)
    summary = f"Changed the email of {user.name} from {previous_email} to {email}"
    _record_change(admin, user, "member.email_changed", summary)


def _require_another_admin(user: User) -> None:
    """Lock the brokerage, so that two admins cannot remove each other at the same time."""
    if user.role != Role.ADMIN:
        return
    db.session.refresh(user.brokerage, with_for_update={"key_share": True})
    other_admin = exists().where(
        User.brokerage_id == user.brokerage_id,
        User.role == Role.ADMIN,
        User.status == MemberStatus.ACTIVE,
        User.id != user.id,
    )
    if not db.session.scalar(select(other_admin)):
        raise ConflictError("last_admin", f"user_id={user.id} is the brokerage's only active admin")


def _record_change(admin: User | None, user: User, action: str, summary: str) -> None:
    record_audit_event(user.brokerage_id, admin.id if admin else None, action, summary, user_id=str(user.id))
