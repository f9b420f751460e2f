"""Adds members. An invited member has no password until they follow their link."""

from collections.abc import Collection, Sequence
from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import select

from dormer.accounts.links import send_invitation
from dormer.admin.member_schemas import Invitation
from dormer.auth.fresh_sign_in import require_fresh_sign_in
from dormer.brokerages.models import Office
from dormer.brokerages.service import get_email_domain, list_email_domains
from dormer.core.audit import record_audit_event
from dormer.core.database import db
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.users.models import MemberStatus, Role, User

EXISTING_MEMBER_ERROR = "Someone with this email is already a member."


@dataclass(frozen=True)
class InvitationContext:
    inviter: User
    email_domains: list[str]
    offices_by_id: dict[UUID, Office]
    member_emails: set[str]


def load_invitation_context(inviter: User) -> InvitationContext:
    offices = db.session.scalars(select(Office).filter_by(brokerage_id=inviter.brokerage_id))
    return InvitationContext(
        inviter=inviter,
        email_domains=list_email_domains(inviter.brokerage_id),
        offices_by_id={office.id: office for office in offices},
        member_emails=set(
            db.session.scalars(select(User.email).filter_by(brokerage_id=inviter.brokerage_id))
        ),
    )


def find_email_error(email: str, email_domains: Sequence[str], member_emails: Collection[str]) -> str | None:
    """Sign-in finds the brokerage by domain, so a member with another domain could never sign in."""
    if get_email_domain(email) not in email_domains:
        return f"Use an email that ends in {' or '.join(f'@{domain}' for domain in email_domains)}."
    return EXISTING_MEMBER_ERROR if email in member_emails else None


def list_invitation_errors(context: InvitationContext, invitation: Invitation) -> dict[str, str]:
    errors = {}
    if email_error := find_email_error(invitation.email, context.email_domains, context.member_emails):
        errors["email"] = email_error
    if invitation.office_id not in context.offices_by_id:
        errors["officeId"] = "Choose an office."
    if invitation.role != Role.AGENT and context.inviter.role != Role.ADMIN:
        errors["role"] = "Only an admin can invite staff or admins."
    return errors


def invite_member(context: InvitationContext, invitation: Invitation, field_prefix: str = "") -> User:
    inviter = context.inviter
    if errors := list_invitation_errors(context, invitation):
        raise InvalidFieldsError({f"{field_prefix}{name}": message for name, message in errors.items()})
    if invitation.role != Role.AGENT:
        require_fresh_sign_in()
    user = User(
        **asdict(invitation),
        brokerage_id=inviter.brokerage_id,
        brokerage=inviter.brokerage,
        office=context.offices_by_id[invitation.office_id],
    )
    db.session.add(user)
    db.session.flush()
    context.member_emails.add(user.email)
    send_invitation(user, inviter)
    summary = f"Invited {user.name} ({user.email}) as {user.role}"
    record_audit_event(inviter.brokerage_id, inviter.id, "member.invited", summary, user_id=str(user.id))
    return user


def invite_members(inviter: User, invitations: Sequence[Invitation]) -> int:
    """Invite all or none, and return how many. Existing members are skipped, so a retry is safe."""
    context = load_invitation_context(inviter)
    previous_count = len(context.member_emails)
    for index, invitation in enumerate(invitations):
        if invitation.email not in context.member_emails:
            invite_member(context, invitation, f"invitations.{index}.")
    return len(context.member_emails) - previous_count


def resend_invitation(inviter: User, user: User) -> None:
    if user.status != MemberStatus.INVITED:
        raise ConflictError("member_not_invited", f"user_id={user.id} has status={user.status}")
    send_invitation(user, inviter)
    record_audit_event(inviter.brokerage_id, inviter.id, "member.invited", f"Invited {user.name} again")
