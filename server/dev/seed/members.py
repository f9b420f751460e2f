"""Members in the states that only an admin sees. Each change also fills the audit log."""

from dev.seed.context import SeedContext
from dormer.admin.members import deactivate_member
from dormer.core.audit import record_audit_event
from dormer.core.database import insert_record
from dormer.users.models import Role, User


def seed_member_changes(context: SeedContext) -> None:
    _add_invited_member(context, "Noah Fischer", "noah")
    deactivate_member(context.admin, _add_invited_member(context, "Walter Briggs", "walter"))


def _add_invited_member(context: SeedContext, name: str, mailbox: str) -> User:
    """Queue no email: the inbox and the worker are not running yet."""
    email = f"{mailbox}@{context.domain}"
    summary = f"Invited {name} ({email}) as agent"
    record_audit_event(context.brokerage.id, context.admin.id, "member.invited", summary)
    return insert_record(
        User(brokerage=context.brokerage, office=context.office, role=Role.AGENT, name=name, email=email)
    )
